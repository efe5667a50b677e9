import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(__dirname, '..', '..');
const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'config',
  'contract',
  'roads',
  'cli',
  'src/theme/tokens.ts',
];

/** A copy of what the config reads, so that prebuild never writes to the checkout or sees its .env. */
export function tempProject() {
  const folder = mkdtempSync(join(tmpdir(), 'expressway-prebuild-'));
  for (const name of CONFIG_INPUTS) cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');

  return {
    path: (file) => join(folder, file),
    read: (file) => readFileSync(join(folder, file), 'utf8'),
    remove: () => rmSync(folder, { recursive: true, force: true }),
    expo: (args, settings = {}) =>
      promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd: folder,
        env: {
          PATH: process.env.PATH,
          HOME: process.env.HOME,
          CI: '1',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          ...settings,
        },
      }),
  };
}
