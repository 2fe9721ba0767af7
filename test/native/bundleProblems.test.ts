import {findBundleProblems} from '../../scripts/bundle/findBundleProblems';

const FIREBASE_APP = 'node_modules/@firebase/app/dist/index.cjs.js';
const NATIVE_AUTH = 'node_modules/@firebase/auth/dist/rn/index.js';
const RELEASE_SOURCES = ['index.js', FIREBASE_APP, NATIVE_AUTH];

test("a library's own dev directory is accepted", () => {
  expect(
    findBundleProblems([
      ...RELEASE_SOURCES,
      'node_modules/library/dev/index.js',
    ]),
  ).toEqual([]);
});

test.each([
  'dev/ports.ts',
  'test/fixtures/amounts.json',
  'node_modules/react-native-web/dist/index.js',
])('%s is reported', sourcePath => {
  expect(findBundleProblems([...RELEASE_SOURCES, sourcePath])).toEqual([
    `${sourcePath} must not be shipped`,
  ]);
});

test('a second copy of @firebase/app is reported', () => {
  expect(
    findBundleProblems([
      ...RELEASE_SOURCES,
      'node_modules/@firebase/app/dist/esm/index.esm.js',
    ]),
  ).toEqual(['expected 1 copy of @firebase/app, found 2']);
});

test('a bundle without the React Native build of Auth is reported', () => {
  expect(findBundleProblems(['index.js', FIREBASE_APP])).toEqual([
    'the React Native build of @firebase/auth is missing',
  ]);
});

test('a bundle without the release entry is reported', () => {
  expect(findBundleProblems([FIREBASE_APP, NATIVE_AUTH])).toEqual([
    'index.js is missing',
  ]);
});
