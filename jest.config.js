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
  'react-native-gifted-charts',
  'react-native-paper',
  'react-native-svg',
  'react-redux',
  'uuid',
].join('|');

const transform = {
  [`node_modules/(${ES_MODULE_PACKAGES})/.*\\.m?js$`]: ESBUILD_TRANSFORMER,
  '\\.(js|mjs|ts|tsx)$': 'babel-jest',
};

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
  transform,
  transformIgnorePatterns: ['node_modules/(?!crypto-es/)'],
});

module.exports = {
  // The first call of each emulated function starts a process.
  testTimeout: 60_000,
  projects: [
    {
      ...defineNodeProject('unit', ['ledger', 'app', 'simulation', 'scripts']),
      transform: {'\\.(js|mjs|ts)$': ESBUILD_TRANSFORMER},
      moduleNameMapper: pathAliases,
    },
    defineNodeProject('server', ['rules', 'server']),
    defineNodeProject('tampering', ['tampering']),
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
      transform,
      transformIgnorePatterns: [
        `node_modules/(?!(@?react-native[^/]*|${ES_MODULE_PACKAGES})/)`,
      ],
    },
  ],
};
