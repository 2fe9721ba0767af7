const {compilerOptions} = require('./tsconfig.json');

const ESBUILD_TRANSFORMER = '<rootDir>/test/runner/esbuildTransformer.js';

// These packages publish ES modules that need none of React Native's Babel
// plugins, and esbuild converts them in a fraction of the time.
const ES_MODULE_PACKAGES = [
  '@?firebase',
  '@fortawesome',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'crypto-es',
  'gifted-charts-core',
  'immer',
  'react-native-gesture-handler',
  'react-native-gifted-charts',
  'react-native-paper',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
  'react-redux',
  'uuid',
].join('|');

const pathAliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    `<rootDir>/${target.replace('*', '$1')}`,
  ]),
);

const defineNodeProject = (displayName, directories) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: directories.map(name => `<rootDir>/test/${name}/**/*.test.ts`),
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/functions/dist'],
  moduleNameMapper: pathAliases,
  transform: {'\\.(js|mjs|ts)$': ESBUILD_TRANSFORMER},
  transformIgnorePatterns: ['node_modules/(?!crypto-es/)'],
});

module.exports = {
  // The first call of each emulated function starts a process.
  testTimeout: 60_000,
  projects: [
    defineNodeProject('unit', ['ledger', 'app', 'simulation', 'scripts']),
    {
      ...defineNodeProject('server', ['rules', 'server']),
      // These tests spy on exports, which esbuild makes read-only.
      transform: {'\\.(js|mjs|ts)$': 'babel-jest'},
    },
    {
      ...defineNodeProject('tampering', ['tampering']),
      // Without the `node` condition, Firestore's listeners use WebChannel as on
      // a phone. The emulator corrupts a gRPC stream under concurrent writes.
      testEnvironmentOptions: {customExportConditions: []},
      transformIgnorePatterns: [
        'node_modules/(?!(.*/node_modules/)?(@?firebase|crypto-es|uuid)/)',
      ],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/test/native/support/setup.ts'],
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      modulePathIgnorePatterns: [
        '<rootDir>/.cache',
        '<rootDir>/functions/dist',
      ],
      transform: {
        [`node_modules/(${ES_MODULE_PACKAGES})/.*\\.(m?js|tsx?)$`]:
          ESBUILD_TRANSFORMER,
        '\\.(js|mjs|ts|tsx)$': 'babel-jest',
      },
      transformIgnorePatterns: [
        `node_modules/(?!(@?react-native[^/]*|${ES_MODULE_PACKAGES})/)`,
      ],
    },
  ],
};
