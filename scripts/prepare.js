// Puts the web build and the compiled command into a package. npm also runs `prepare` after each install in a
// checkout, which needs neither.
const { execSync } = require('node:child_process');
const { realpathSync } = require('node:fs');
const { join } = require('node:path');

const project = join(__dirname, '..');
const command = process.env.npm_command;
const installingInto = process.env.npm_config_local_prefix ?? project;

const isPacking = command === 'pack' || command === 'publish';
// An install from git never runs `prepack`. It shows only in that npm is working for another folder.
const isDependency = realpathSync(installingInto) !== realpathSync(project);

if (isPacking || isDependency) {
  for (const script of ['build:web -- --demo', 'build:cli']) {
    execSync(`npm run --silent --no-global ${script}`, {
      cwd: project,
      stdio: ['ignore', process.stderr, process.stderr],
    });
  }
}
