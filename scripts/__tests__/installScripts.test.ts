import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

// A tiny project with the real scripts, run by the real npm. Its one dependency is a folder, so no network is used.
let project;
const MANIFEST = {
  name: 'tiny',
  version: '1.0.0',
  scripts: {
    prepare: 'node scripts/prepare.js',
    'build:web': 'echo web > built.txt',
    'build:cli': 'echo cli >> built.txt',
  },
};

function write(path, json) {
  mkdirSync(dirname(join(project, path)), { recursive: true });
  writeFileSync(join(project, path), JSON.stringify(json));
}

function run(command) {
  const inherited = Object.entries(process.env).filter(([name]) => !/^npm_/i.test(name));
  const env = {
    ...Object.fromEntries(inherited),
    npm_config_install_links: 'true',
    npm_config_offline: 'true',
    npm_config_audit: 'false',
  };
  return spawnSync(command, { cwd: project, env, shell: true, encoding: 'utf8' });
}

const install = () => run('node scripts/install.js');
const has = (path) => existsSync(join(project, path));
const INSTALLED = { status: 0, stdout: '', stderr: expect.stringContaining('Installing dependencies') };

beforeEach(() => {
  project = mkdtempSync(join(tmpdir(), 'tiny-project-'));
  for (const script of ['scripts/install.js', 'scripts/prepare.js']) {
    cpSync(join(__dirname, '../..', script), join(project, script));
  }
  write('part/package.json', { name: 'part', version: '1.0.0' });
  write('package.json', { ...MANIFEST, devDependencies: { part: 'file:part' } });
  run('npm install --package-lock-only --ignore-scripts');
});
afterEach(() => rmSync(project, { recursive: true }));

it('installs once, and again only when what is installed differs from the lockfile', () => {
  expect(install()).toMatchObject(INSTALLED);
  expect(has('node_modules/part')).toBe(true);
  expect(install()).toMatchObject({ status: 0, stdout: '', stderr: '' });

  write('node_modules/part/package.json', { name: 'part', version: '0.9.0' });
  expect(install()).toMatchObject(INSTALLED);
});

it('builds the demo’s web app and the command for a package, and not for a plain install', () => {
  expect(run('npm ci').status).toBe(0);
  expect(has('built.txt')).toBe(false);
  expect(run('npm pack').status).toBe(0);
  expect(readFileSync(join(project, 'built.txt'), 'utf8')).toMatch(/--demo\s+cli/);
});

it('installs globally from git, or says how to, and never leaves a dead link', () => {
  write('package.json', MANIFEST);
  run(
    'git init && git add package.json scripts && git -c user.name=test -c user.email=test@example.org commit -m Tiny',
  );
  const prefix = `--prefix "${join(project, 'global')}"`;
  const installWith = (flag) => run(`npm install -g ${prefix} ${flag} "git+${pathToFileURL(project)}"`);

  const plain = installWith('--no-install-links');
  if (plain.status !== 0) {
    expect(plain.stderr).toContain('without --install-links');
    installWith('--install-links');
  }
  expect(readFileSync(join(run(`npm root -g ${prefix}`).stdout.trim(), 'tiny/built.txt'), 'utf8')).toContain(
    'cli',
  );
});
