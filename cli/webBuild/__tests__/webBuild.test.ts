import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildWeb } from '../webBuild';

it('never replaces someone’s own files with a web build', () => {
  const folder = mkdtempSync(join(tmpdir(), 'web-build-'));
  writeFileSync(join(folder, 'notes.txt'), 'Mine');
  expect(() => buildWeb(folder)).toThrow('not a web build');
  expect(readdirSync(folder)).toEqual(['notes.txt']);
  rmSync(folder, { recursive: true });
});
