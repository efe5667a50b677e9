// Puts the web build and the compiled command into a package. npm also runs `prepare` after each install in a
// checkout, which needs neither.
const { execSync } = require('node:child_process');
const { existsSync, realpathSync } = require('node:fs');
const { basename, join } = require('node:path');
const { name } = require('../package.json');

const project = join(__dirname, '..');
const command = process.env.npm_command;
const installingInto = process.env.npm_config_local_prefix ?? project;

const isPacking = command === 'pack' || command === 'publish';
// An install from git never runs `prepack`. It shows only in that npm is working for another folder.
const isDependency = realpathSync(installingInto) !== realpathSync(project);

// `npm install -g GIT_URL` links the command to npm's own temporary clone, deletes the clone, and reports success.
const isLinkedToDoomedClone =
  basename(project).startsWith('git-clone') &&
  ['lib/node_modules', 'node_modules']
    .map((folder) => join(process.env.npm_config_global_prefix ?? '', folder, name))
    .some((installed) => existsSync(installed) && realpathSync(installed) === realpathSync(project));

if (isLinkedToDoomedClone) {
  console.error(
    'npm cannot install this globally from git without --install-links. Add that, and run it again.',
  );
  process.exit(1);
}

if (isPacking || isDependency) {
  for (const script of ['build:web -- --demo', 'build:cli']) {
    execSync(`npm run --silent --no-global ${script}`, {
      cwd: project,
      stdio: ['ignore', process.stderr, process.stderr],
    });
  }
}
