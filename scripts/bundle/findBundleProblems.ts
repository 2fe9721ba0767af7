const UNSHIPPED_PATH =
  /^(dev|test|scripts|functions|node_modules\/(react-native-web|firebase-admin))\//;
const FIREBASE_APP_PATH = /node_modules\/@firebase\/app\/dist\//;
const NATIVE_AUTH_PATH = /node_modules\/@firebase\/auth\/dist\/rn\//;

/** `sourcePaths` lists a bundle's modules, relative to the repository root. */
export function findBundleProblems(sourcePaths: string[]): string[] {
  const findMatches = (pattern: RegExp): string[] =>
    sourcePaths.filter(sourcePath => pattern.test(sourcePath));

  const problems = findMatches(UNSHIPPED_PATH).map(
    sourcePath => `${sourcePath} must not be shipped`,
  );
  if (!sourcePaths.includes('index.js')) {
    problems.push('index.js is missing');
  }
  // Each copy has its own service registry, so a second one hides services.
  const firebaseAppCount = findMatches(FIREBASE_APP_PATH).length;
  if (firebaseAppCount !== 1) {
    problems.push(
      `expected 1 copy of @firebase/app, found ${firebaseAppCount}`,
    );
  }
  if (findMatches(NATIVE_AUTH_PATH).length === 0) {
    problems.push('the React Native build of @firebase/auth is missing');
  }
  return problems;
}
