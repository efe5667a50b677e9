import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { dependencies, files } from '../../package.json';

const ROOT = join(__dirname, '../..');
const BIN = 'bin/expressway.js';

let folder;
beforeEach(() => (folder = fs.mkdtempSync(join(tmpdir(), 'compiled-'))));
afterEach(() => fs.rmSync(folder, { recursive: true }));

function placeFor(path) {
  fs.mkdirSync(dirname(join(folder, path)), { recursive: true });
  return join(folder, path);
}
const copy = (path) => fs.cpSync(join(ROOT, path), placeFor(path), { recursive: true });
const link = (name) =>
  fs.symlinkSync(join(ROOT, 'node_modules', name), placeFor(`node_modules/${name}`), 'junction');
const write = (path, text) => fs.writeFileSync(placeFor(path), text);
const run = () => spawnSync(process.execPath, [BIN], { cwd: folder, encoding: 'utf8' });

it('compiles a checkout at its first run and after each edit, and never runs the old code', () => {
  [BIN, 'scripts/compileCli.js'].forEach(copy);
  link('esbuild');
  for (const file of ['package.json', 'tsconfig.json', 'contract/unused.json']) write(file, '{}');
  write('cli/main.ts', "import { word } from '../src/domain/word'; console.log(word);");
  write('src/domain/word.ts', "export const word: string = 'one';");
  const compiledAt = () => fs.statSync(join(folder, 'dist/cli.js')).mtimeMs;

  expect(run().stdout).toBe('one\n');
  const first = compiledAt();
  expect([run().stdout, compiledAt()]).toEqual(['one\n', first]);

  write('src/domain/word.ts', "export const word: string = 'two';");
  expect(run().stdout).toBe('two\n');
  write('src/domain/word.ts', 'export const word =');
  expect(run()).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('word.ts') });
});

describe('the package', () => {
  beforeAll(() => spawnSync(process.execPath, [join(ROOT, 'scripts/compileCli.js')]));

  it('depends on what the command loads and nothing else; the app’s libraries are devDependencies', () => {
    const compiled = fs.readFileSync(join(ROOT, 'dist/cli.js'), 'utf8');
    const imported = [...compiled.matchAll(/\b(?:require|import)\("((?:@[^/"]+\/)?[^/":]+)["/]/g)].map(
      ([, name]) => name,
    );

    expect(imported).toContain('commander');
    expect(imported.filter((name) => !(name in dependencies))).toEqual([]);
    expect(Object.keys(dependencies).filter((name) => !new RegExp(`"${name}["/]`).test(compiled))).toEqual(
      [],
    );
  });

  it('serves the demo from its own files and dependencies alone', async () => {
    files.filter((path) => path !== 'dist/web').forEach(copy);
    Object.keys(dependencies).forEach(link);
    write('dist/web/index.html', 'The app');
    const demo = spawn(process.execPath, [BIN, 'demo', '--port', '0'], {
      cwd: folder,
      env: {},
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const ended = once(demo, 'close');
    try {
      const [printed] = await Promise.race([once(demo.stdout, 'data'), ended]);
      const page = new URL(String(printed).match(/Operator +(\S+)/)[1]);
      const loaded = [...(await (await fetch(page)).text()).matchAll(/src(?:=|: url\()"([^"]+)"/g)];

      expect(await (await fetch(page.origin)).text()).toBe('The app');
      expect(
        await Promise.all(loaded.map(async ([, path]) => (await fetch(new URL(path, page))).status)),
      ).toEqual([200, 200, 200]);
    } finally {
      demo.kill();
      await ended;
    }
  });
});
