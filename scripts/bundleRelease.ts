// Checks every part of a release build that needs no platform SDK.
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {checkAutolinking, checkCodegen} from './bundle/checkNativeModules';
import {findBundleProblems} from './bundle/findBundleProblems';
import {runHermesCompiler, runReactNative} from './bundle/runTools';

const OUTPUT_DIRECTORY = 'build';
const BUNDLE_NAMES = {android: 'index.android.bundle', ios: 'main.jsbundle'};

function readSourcePaths(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

function buildBundle(platform: string, bundleName: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundleName);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);

  const problems = findBundleProblems(readSourcePaths(sourceMapPath));
  if (problems.length > 0) {
    throw new Error([`${bundlePath} is invalid:`, ...problems].join('\n  '));
  }

  runHermesCompiler(bundlePath, bytecodePath);
  console.log(`${bundlePath}: ${formatFileSize(bytecodePath)} of bytecode`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY);

checkAutolinking();
checkCodegen(path.join(OUTPUT_DIRECTORY, 'codegen'));
for (const [platform, bundleName] of Object.entries(BUNDLE_NAMES)) {
  buildBundle(platform, bundleName);
}
