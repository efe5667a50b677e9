// Puts the web build into a package. npm also runs `prepare` after each install in a checkout, which needs none.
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
  execSync('npm run --silent --no-global build:web -- --demo', {
    cwd: project,
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
