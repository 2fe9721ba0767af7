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
  plugins: [
    ['module-resolver', {alias}],
    // @formatjs/intl-pluralrules uses static blocks, which the preset rejects.
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
