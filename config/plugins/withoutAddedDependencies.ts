import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

function dropRepeatedDependencies(projectRoot: string): void {
  const file = join(projectRoot, 'package.json');
  const manifest = JSON.parse(readFileSync(file, 'utf8'));
  const repeated = Object.keys(manifest.dependencies).filter((name) => name in manifest.devDependencies);
  if (repeated.length === 0) return;
  for (const name of repeated) delete manifest.dependencies[name];
  writeFileSync(file, `${JSON.stringify(manifest, null, 2)}\n`);
}

/**
 * Prebuild copies expo, react and react-native into `dependencies`, where everyone who installs the expressway
 * command would get them. The app's libraries are `devDependencies`, which Expo links just the same.
 */
export const withoutAddedDependencies: ConfigPlugin = (config) =>
  (['android', 'ios'] as const).reduce(
    (result, platform) =>
      withDangerousMod(result, [
        platform,
        (mod) => {
          dropRepeatedDependencies(mod.modRequest.projectRoot);
          return mod;
        },
      ]),
    config,
  );
