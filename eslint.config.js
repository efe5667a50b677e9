const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const hermesRules = require('./config/hermesRules');

// A layer may import only from itself and from the layers below it.
const LAYERS = [
  ['src/app'],
  ['src/navigation'],
  ['src/screens'],
  ['src/features'],
  ['src/components'],
  ['src/hooks'],
  ['src/core'],
  ['src/stores'],
  ['src/services'],
  ['src/helpers', 'src/lib', 'src/i18n', 'src/theme'],
  ['src/domain'],
  ['contract'],
];
const FEATURES = readdirSync(join(__dirname, 'src/features'));
const TESTS = ['**/__tests__/**', '__integration__/**', 'e2e/**', 'testing/**', 'bench/**'];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way; see docs/architecture.md.',
  })),
  ...FEATURES.map((name) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [`./${name}`],
    message: 'Features do not import each other; screens combine them.',
  })),
  {
    target: 'src/components/ui',
    from: '.',
    except: ['./src/components/ui', './src/theme', './node_modules'],
    message: 'components/ui knows only the theme.',
  },
  {
    target: 'cli',
    from: '.',
    except: ['./cli', './contract', './src/domain', './package.json', './node_modules'],
    message: 'The command uses only contract and domain.',
  },
  {
    target: ['src', 'contract'],
    from: '.',
    except: ['./src', './contract', './assets', './node_modules'],
    message: 'Only src, contract and assets go into the app.',
  },
];

const noDeviceModules = {
  regex:
    '^(expo-(audio|background-task|camera|clipboard|crypto|file-system|image-manipulator|image-picker|location|notifications|sms|speech|task-manager)|@react-native-async-storage/.*|@react-native-community/netinfo|react-native-maps|idb-keyval)(/|$)',
  message: 'Device modules belong in services/device, or in the map and camera components.',
};
const noReact = {
  regex: '^(react(-native|-dom|-i18next)?|@tanstack/react-query)$',
  message: 'This layer holds no React.',
};
const noOtherTranslation = { regex: '^react-i18next$', message: 'Translate with useFormat.' };
const noBareControls = {
  regex: '^react-native$',
  importNamePattern: '^(Button|Pressable|Switch|Touchable.*)$',
  message: 'Use Touchable or Toggle from components/ui, which take a double tap as one.',
};
const noAliases = {
  regex: '^(@/|@contract/)',
  message: 'Node runs this file without the app’s aliases, so its imports are relative.',
};
const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      // These parse every imported package, which takes minutes; tsc checks the same things.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: TESTS, rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  forbid(
    ['src/**'],
    [noDeviceModules, noOtherTranslation, noBareControls],
    ['src/services/device/**', 'src/components/{map,camera}/**', 'src/hooks/useFormat.ts'],
  ),
  forbid(
    ['src/components/ui/{Touchable,Toggle}.tsx', 'src/components/sheets/sheetParts.tsx'],
    [noDeviceModules, noOtherTranslation],
  ),
  forbid(['src/core/**'], [noDeviceModules, noReact]),
  forbid(['src/domain/**', 'contract/**', 'cli/**'], [noDeviceModules, noReact, noAliases]),
  {
    files: ['src/**'],
    ignores: [...TESTS, 'src/services/api/request.ts', 'src/services/device/**'],
    rules: { 'no-restricted-globals': ['error', { name: 'fetch', message: 'Use services/api.' }] },
  },
  {
    files: ['cli/**'],
    ignores: [...TESTS, 'cli/packageRoot.ts'],
    rules: { 'no-restricted-globals': ['error', { name: '__dirname', message: 'Use PACKAGE_ROOT.' }] },
  },
  { files: ['src/**', 'contract/**', 'index.ts'], ignores: [...TESTS, '**/*.web.*'], rules: hermesRules },
  { files: ['**/*.js', ...TESTS], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['cli/standIn/operator/page/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: TESTS,
    // Jest factories and isolated modules are loaded with require().
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
