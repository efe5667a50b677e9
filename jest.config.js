const ALIASES = { '^@/(.*)$': '<rootDir>/src/$1', '^@contract/(.*)$': '<rootDir>/contract/$1' };
const SHIPPED_AS_SOURCE = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'sonner-native',
  'cheap-ruler',
];
const shared = {
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const SAME_ON_BOTH_PHONES = ['<rootDir>/src/(helpers|i18n|theme)/', '/(unbroken|afterSubmit).test'];

const phone = (platform, leftOut = []) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,__integration__}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/src/domain/', '<rootDir>/__integration__/(queue|road)/', ...leftOut],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { ...ALIASES, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/phone/setup.ts'],
});

module.exports = {
  // With a cold cache, the first test of the whole app also waits for Babel.
  testTimeout: 240_000,
  testSequencer: '<rootDir>/testing/sequencer.js',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{contract,src/domain,cli,config,scripts,__integration__/queue,__integration__/road}/**/*.test.ts',
      ],
      moduleNameMapper: ALIASES,
    },
    phone('ios', SAME_ON_BOTH_PHONES),
    phone('android'),
  ],
};
