import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { dependencies, devDependencies } from '../../package.json';
import { ROOT, tempProject } from './tempProject';

const folderOf = (name) => join(ROOT, 'node_modules', name);
const HAS_NATIVE_CODE = {
  android: (folder) =>
    ['build.gradle', 'build.gradle.kts'].some((file) => existsSync(join(folder, 'android', file))),
  ios: (folder) =>
    [folder, join(folder, 'ios')]
      .filter(existsSync)
      .some((place) => readdirSync(place).some((file) => file.endsWith('.podspec'))),
};

async function autolinking(command, platform) {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse((await promisify(execFile)(process.execPath, args, { cwd: ROOT })).stdout);
}

it.each([
  ['android', 'android'],
  ['ios', 'apple'],
])(
  'links every library that has native code for %s, though it is a devDependency',
  async (platform, expoPlatform) => {
    const [expo, reactNative] = await Promise.all([
      autolinking('resolve', expoPlatform),
      autolinking('react-native-config', platform),
    ]);
    const linked = [
      ...expo.modules.map(({ packageName }) => packageName),
      ...Object.keys(reactNative.dependencies),
    ];
    // React Native itself is what they are linked into.
    const native = Object.keys({ ...dependencies, ...devDependencies }).filter(
      (name) => name !== 'react-native' && HAS_NATIVE_CODE[platform](folderOf(name)),
    );

    expect(native).toEqual(expect.arrayContaining(['expo-location', 'react-native-maps']));
    expect(native.filter((name) => !linked.includes(name))).toEqual([]);
  },
);

it('leaves package.json as it was after a prebuild', async () => {
  const project = tempProject();
  try {
    await project.expo(['prebuild', '--no-install', '--platform', 'android']);
    expect(project.read('package.json')).toBe(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  } finally {
    project.remove();
  }
});
