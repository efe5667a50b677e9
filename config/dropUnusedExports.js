// Metro bundles a package whole. These two load before the first screen, and the app uses a small part of each.
const { readdirSync, readFileSync } = require('node:fs');
const { join, normalize } = require('node:path');

const ENTRY_FILES = { valibot: 'dist/index.mjs', 'react-i18next': 'dist/es/index.js' };
const APP_FOLDERS = ['src', 'contract'].map((folder) => join(__dirname, '..', folder));

function appSources() {
  return APP_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
      .map((file) => readFileSync(join(folder, file), 'utf8')),
  );
}

function namesImported(source, packageName) {
  const imports = source.matchAll(new RegExp(`(?:\\* as (\\w+)|{([^}]*)}) from '${packageName}'`, 'g'));
  return [...imports].flatMap(
    ([, namespace, named]) =>
      (namespace ? source.match(new RegExp(`(?<=\\b${namespace}\\s*\\.)\\w+`, 'g')) : named.match(/\w+/g)) ??
      [],
  );
}

/** What the app's source takes from each of those packages. */
function exportsInUse(sources = appSources()) {
  return Object.fromEntries(
    Object.keys(ENTRY_FILES).map((name) => [
      name,
      [...new Set(sources.flatMap((source) => namesImported(source, name)))].sort(),
    ]),
  );
}

/** A Babel plugin. With the other exports gone, Metro leaves their files out and the minifier their functions. */
function dropUnusedExports() {
  function trim(program, { filename }) {
    const [name] =
      Object.entries(ENTRY_FILES).find((entry) => filename.endsWith(normalize(`/${entry.join('/')}`))) ?? [];
    if (!name) return;
    const inUse = exportsInUse()[name];
    for (const statement of program.get('body')) {
      if (!statement.isExportNamedDeclaration() || statement.node.declaration) continue;
      const kept = statement.node.specifiers.filter(({ exported }) => inUse.includes(exported.name));
      if (kept.length > 0) statement.node.specifiers = kept;
      else statement.remove();
    }
  }
  return { visitor: { Program: trim } };
}

module.exports = { dropUnusedExports, exportsInUse };
