import { transformFileSync } from '@babel/core';
import { join } from 'node:path';
import { dropUnusedExports, exportsInUse } from '../dropUnusedExports';
import { ROOT } from './tempProject';

function exportsLeftIn(file) {
  const options = { configFile: false, plugins: [dropUnusedExports], ast: true, code: false };
  const { body } = transformFileSync(join(ROOT, 'node_modules', file), options).ast.program;
  return body
    .filter(({ type }) => type === 'ExportNamedDeclaration')
    .flatMap(({ specifiers }) => specifiers.map(({ exported }) => exported.name));
}

test('finds a name however it is imported', () => {
  const sources = [
    "import * as v from 'valibot';\nv.pipe(v\n  .string(), nav.email());",
    "import { useState } from 'react';\nimport {\n  number,\n  parse,\n} from 'valibot';",
    "import { Trans } from 'react-i18next';",
  ];
  expect(exportsInUse(sources)).toEqual({
    valibot: ['number', 'parse', 'pipe', 'string'],
    'react-i18next': ['Trans'],
  });
});

test('leaves each package the exports that the app uses, and no others', () => {
  expect(exportsLeftIn('react-i18next/dist/es/index.js')).toEqual(['useTranslation', 'initReactI18next']);
  // The rest are types.
  const values = exportsInUse().valibot.filter((name) => /^[a-z]/.test(name));
  expect(exportsLeftIn('valibot/dist/index.mjs').sort()).toEqual(values);
});
