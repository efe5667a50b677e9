// Everything that `npm test` checks, quickest first. It stops after the first stage that fails.
const { spawn } = require('node:child_process');
const { once } = require('node:events');

async function passes(command) {
  console.log(`> ${command}`);
  const startedAt = Date.now();
  const [status] = await once(spawn(command, { shell: true, stdio: 'inherit' }), 'exit');
  console.log(
    `${status === 0 ? 'Done' : 'FAILED'} in ${Math.round((Date.now() - startedAt) / 1000)} s: ${command}`,
  );
  return status === 0;
}

const allPass = async (running) => (await Promise.all(running)).every(Boolean);

async function main() {
  // Much of each build runs on one core, so only the browser tests wait for them.
  const builds = ['tsx scripts/checkBundles.ts', 'tsx e2e/support/setup.ts'].map(passes);
  const checks = ['prettier --check --log-level warn .', 'npm run -s lint', 'npm run -s typecheck'].map(
    passes,
  );
  const hasPassed =
    (await allPass(checks)) &&
    (await allPass([passes('jest --maxWorkers=100%'), ...builds])) &&
    (await passes('playwright test'));
  process.exitCode = hasPassed ? 0 : 1;
}

main();
