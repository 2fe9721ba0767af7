const {compilerOptions} = require('./tsconfig.json');

const stripWildcard = pattern => pattern.replace('/*', '');

const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([name, [directory]]) => [
    stripWildcard(name),
    stripWildcard(directory),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be last.
  plugins: [['module-resolver', {alias}], 'react-native-worklets/plugin'],
};
