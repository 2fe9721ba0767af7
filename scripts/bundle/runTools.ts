import {execFileSync} from 'node:child_process';
import path from 'node:path';

const HERMESC_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the command's standard output. */
export function runReactNative(args: string[]): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {encoding: 'utf8'},
  );
}

export function runHermesCompiler(
  bundlePath: string,
  bytecodePath: string,
): void {
  const executable = HERMESC_BY_PLATFORM[process.platform];
  if (!executable) {
    throw new Error(`hermesc is not available for ${process.platform}`);
  }
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', executable),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}
