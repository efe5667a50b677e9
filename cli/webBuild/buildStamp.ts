import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { PACKAGE_ROOT } from '../packageRoot';

const SOURCE_FILES = [
  'app.config.ts',
  'config',
  '.env',
  '.env.local',
  '.env.production',
  '.env.production.local',
  'index.ts',
  'src',
  'contract',
  'assets',
  'public',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

export function filesUnder(path: string): string[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => name !== '__tests__')
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/** A hash of all that goes into a web build. */
export function buildStamp(env: NodeJS.ProcessEnv, roadFile: string): string {
  const inlined = Object.entries(env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(inlined.sort()));
  for (const file of [...SOURCE_FILES, roadFile].flatMap((path) => filesUnder(resolve(PACKAGE_ROOT, path)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}
