const TOOLING = ['**/dev/**', '**/test/**', '**/scripts/**'];
const SERVER = ['**/functions/src/**', 'firebase-admin', 'firebase-functions'];

const matchLayers = (...layers) =>
  layers.flatMap(layer => [`@${layer}/*`, `../**/${layer}/**`]);

const UI_LAYERS = matchLayers(
  'screens',
  'navigation',
  'components',
  'hooks',
  'context',
);
const APP_LAYERS = [
  ...UI_LAYERS,
  ...matchLayers('store', 'db', 'services', 'reports', 'constants', 'utils'),
];

const RAW_TEXT_SELECTORS = [
  'JSXText[value=/\\S/]',
  'JSXExpressionContainer > Literal[value=type(string)]',
];

const forbidImports = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', {patterns: [...TOOLING, ...patterns]}],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'functions/dist/'],
  rules: {
    'no-console': 'error',
    // react-native/no-raw-text ignores the {' '} that Prettier can insert.
    'no-restricted-syntax': [
      'error',
      ...RAW_TEXT_SELECTORS.map(selector => ({
        selector: `JSXElement[openingElement.name.name!='Text'] > ${selector}`,
        message: 'React Native renders a string only inside <Text>.',
      })),
    ],
    'no-void': ['error', {allowAsStatement: true}],
    'react/react-in-jsx-scope': 'off',
    'react-native/no-inline-styles': 'error',
  },
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['dev/**', 'scripts/**', 'test/**'],
      env: {node: true, browser: true},
      rules: {'no-console': 'off', 'no-restricted-syntax': 'off'},
    },
    // Calls go one way: screens -> store -> db and services -> ledger.
    forbidImports(['App.tsx', './index.js', 'src/**'], SERVER),
    forbidImports(
      ['src/screens/**', 'src/navigation/**', 'src/hooks/**'],
      [...SERVER, ...matchLayers('db'), 'firebase/*'],
    ),
    forbidImports(
      ['src/components/**'],
      [
        ...SERVER,
        ...matchLayers('screens', 'navigation', 'store', 'db', 'services'),
      ],
    ),
    forbidImports(['src/store/**'], [...SERVER, ...UI_LAYERS, 'firebase/*']),
    forbidImports(
      ['src/db/**', 'src/services/**', 'src/reports/**', 'src/utils/**'],
      [...SERVER, ...UI_LAYERS, ...matchLayers('store')],
    ),
    forbidImports(['functions/**'], APP_LAYERS),
    forbidImports(
      ['ledger/**'],
      [...SERVER, ...APP_LAYERS, 'react*', 'firebase/*'],
    ),
  ],
};
