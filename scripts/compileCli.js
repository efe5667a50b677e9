// Compiles the expressway command to dist/cli.js, unless that was made from the sources as they now are.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const { join, relative } = require('node:path');

const project = join(__dirname, '..');
const OUTPUT = join(project, 'dist/cli.js');
/** All that the lint rules let the command import. */
const SOURCE_FOLDERS = ['cli', 'contract', 'src/domain'];
const SETTINGS = ['package.json', 'tsconfig.json', 'scripts/compileCli.js'];

function hashOfSources() {
  const sources = SOURCE_FOLDERS.flatMap((folder) =>
    fs.readdirSync(join(project, folder), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile() && /\.(ts|json)$/.test(entry.name))
    .map(({ parentPath, name }) => relative(project, join(parentPath, name)))
    .filter((file) => !file.includes('__tests__'));
  const hash = createHash('sha256');
  for (const file of [...SETTINGS, ...sources.sort()])
    hash.update(file).update(fs.readFileSync(join(project, file)));
  return hash.digest('hex');
}

function compile(stamp) {
  const { outputFiles } = require('esbuild').buildSync({
    absWorkingDir: project,
    entryPoints: ['cli/main.ts'],
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    banner: { js: stamp },
    write: false,
  });
  // Renamed into place, as another run of the command may be reading it.
  const draft = `${OUTPUT}.${process.pid}`;
  fs.mkdirSync(join(project, 'dist'), { recursive: true });
  fs.writeFileSync(draft, outputFiles[0].contents);
  fs.renameSync(draft, OUTPUT);
}

const stamp = `// Compiled from sources ${hashOfSources()}`;
if (!fs.existsSync(OUTPUT) || !fs.readFileSync(OUTPUT, 'utf8').startsWith(stamp)) compile(stamp);
