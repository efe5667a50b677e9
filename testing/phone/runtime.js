const { join, sep } = require('node:path');
const Runtime = require('jest-runtime').default;

const ROOT = join(__dirname, '../..');
// The app, and those libraries that hold state of their own for one launch.
const ONE_LAUNCH = [
  'index.ts',
  `src${sep}`,
  'node_modules/@tanstack',
  'node_modules/sonner-native',
  'node_modules/@react-native-community/netinfo',
].map((path) => join(ROOT, path));

/** Has jest.resetModules() forget the app but keep React Native, which takes far too long to load at every launch. */
module.exports = class extends Runtime {
  resetModules() {
    for (const path of this._moduleRegistry.keys()) {
      if (ONE_LAUNCH.some((start) => path.startsWith(start))) this._moduleRegistry.delete(path);
    }
  }
};
