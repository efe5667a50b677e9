// Everything that `npm test` checks, quickest first. It stops after the first stage that fails.
const { spawn } = require('node:child_process');
const { once } = require('node:events');

// The commands of one stage run side by side.
const STAGES = [
  [
    'prettier --check --log-level warn .',
    'npm run -s lint',
    'npm run -s typecheck',
    'tsx e2e/support/setup.ts',
  ],
  ['jest --maxWorkers=100%'],
  ['playwright test'],
];
// Much of it runs on one core, so no stage waits for it.
const MEANWHILE = 'tsx scripts/checkBundles.ts';

async function passes(command) {
  console.log(`> ${command}`);
  const startedAt = Date.now();
  const [status] = await once(spawn(command, { shell: true, stdio: 'inherit' }), 'exit');
  console.log(
    `${status === 0 ? 'Done' : 'FAILED'} in ${Math.round((Date.now() - startedAt) / 1000)} s: ${command}`,
  );
  return status === 0;
}

async function stagesPass() {
  for (const stage of STAGES) {
    if (!(await Promise.all(stage.map(passes))).every(Boolean)) return false;
  }
  return true;
}

Promise.all([stagesPass(), passes(MEANWHILE)]).then((results) => {
  if (!results[1]) console.log(`FAILED, above: ${MEANWHILE}`);
  process.exitCode = results.every(Boolean) ? 0 : 1;
});
