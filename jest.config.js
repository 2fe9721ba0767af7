// These packages publish only ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@?firebase',
  '@fortawesome',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'crypto-es',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'uuid',
];

const transform = {'\\.(js|mjs|ts|tsx)$': 'babel-jest'};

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
    defineNodeProject('unit', ['ledger', 'app', 'simulation', 'scripts']),
    defineNodeProject('server', ['rules', 'server']),
    defineNodeProject('tampering', ['tampering']),
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      modulePathIgnorePatterns: [
        '<rootDir>/.cache',
        '<rootDir>/functions/dist',
      ],
      transform,
      transformIgnorePatterns: [
        `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
      ],
    },
  ],
};
