import { join, sep } from 'node:path';

const ROOT = join(__dirname, '../..');
// The app, and those libraries that hold state of their own for one launch.
const ONE_LAUNCH = [
  'index.ts',
  `src${sep}`,
  'node_modules/@tanstack',
  'node_modules/sonner-native',
  'node_modules/@react-native-community/netinfo',
].map((path) => join(ROOT, path));

let endLaunch;

/** Has every launch share the libraries loaded so far. React Native takes far too long to load each time. */
export function keepLibraries() {
  for (const path of Object.keys(require.cache)) {
    if (ONE_LAUNCH.some((start) => path.startsWith(start))) continue;
    const library = require(path);
    jest.doMock(path, () => library);
  }
}

/** From here until the next call, the app's modules are loaded afresh. */
export async function forgetApp() {
  await endLaunch?.();
  let end;
  const launch = jest.isolateModulesAsync(() => new Promise((resolve) => (end = resolve)));
  endLaunch = () => (end(), launch);
}
