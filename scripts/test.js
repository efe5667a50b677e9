// Everything that `npm test` checks, quickest first. It stops at the first stage that fails.
const { spawn } = require('node:child_process');
const { once } = require('node:events');

// The commands of one stage run side by side.
const STAGES = [
  ['prettier --check --log-level warn .', 'npm run -s lint', 'npm run -s typecheck'],
  ['jest --maxWorkers=100%'],
  // Playwright first makes the web build, so its tests share the machine only with the end of the export.
  ['tsx scripts/checkBundles.ts', 'playwright test'],
];

async function passes(command) {
  console.log(`> ${command}`);
  const startedAt = Date.now();
  const [status] = await once(spawn(command, { shell: true, stdio: 'inherit' }), 'exit');
  console.log(
    `${status === 0 ? 'Done' : 'FAILED'} in ${Math.round((Date.now() - startedAt) / 1000)} s: ${command}`,
  );
  return status === 0;
}

async function main() {
  for (const stage of STAGES) {
    if (!(await Promise.all(stage.map(passes))).every(Boolean)) process.exit(1);
  }
}

main();
