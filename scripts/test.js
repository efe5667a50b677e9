// Everything that `npm test` checks, quickest first. It stops at the first step that fails.
const { spawnSync } = require('node:child_process');

const STEPS = [
  'prettier --check --log-level warn .',
  'npm run -s lint',
  'npm run -s typecheck',
  'jest --maxWorkers=100%',
  'tsx scripts/checkBundles.ts',
  'tsx scripts/buildWeb.ts',
  'playwright test',
];

for (const step of STEPS) {
  console.log(`\n> ${step}`);
  const startedAt = Date.now();
  const { status } = spawnSync(step, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
  console.log(`Passed in ${Math.round((Date.now() - startedAt) / 1000)} s`);
}
