// After each install in a checkout, applies patches/ to the libraries. For a package, also puts the web build and the
// compiled command into it.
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

// Standard output is kept for npm, which prints a tarball's name there.
const run = (script) => execSync(script, { cwd: project, stdio: ['ignore', process.stderr, process.stderr] });

if (existsSync(join(project, 'node_modules/patch-package')))
  run('node node_modules/patch-package --error-on-fail');

if (isPacking || isDependency) {
  for (const script of ['build:web -- --demo', 'build:cli']) run(`npm run --silent --no-global ${script}`);
}
