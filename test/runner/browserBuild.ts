import path from 'node:path';
import {VITE_CONFIG_FILE} from '../../dev/paths';
import {LOOPBACK_HOST} from '../../dev/ports';
import {CommandError} from '../../dev/process/runCommand';
import {getViteEnvironment} from '../../dev/viteEnvironment';
import {runProgram} from './runProgram';
import type {TestStack} from './testStack';

function getOutputDirectory(stack: TestStack) {
  return path.join(stack.projectDirectory, 'app');
}

/** Makes a production build of the browser entry that connects to `stack`. */
export async function buildApp(stack: TestStack) {
  const hasSucceeded = await runProgram(
    'vite',
    [
      'build',
      `--config=${VITE_CONFIG_FILE}`,
      `--outDir=${getOutputDirectory(stack)}`,
      '--emptyOutDir',
      '--logLevel=error',
    ],
    {
      ...getViteEnvironment({ports: stack.ports, dataSetId: 'test'}),
      NODE_ENV: 'production',
    },
  );
  if (!hasSucceeded) {
    throw new CommandError('The browser build failed.');
  }
}

/** Serves the output of `buildApp` on `stack.ports.app` until the command ends. */
export async function serveApp(stack: TestStack) {
  const {preview} = await import('vite');
  await preview({
    configFile: false,
    logLevel: 'error',
    build: {outDir: getOutputDirectory(stack)},
    preview: {host: LOOPBACK_HOST, port: stack.ports.app, strictPort: true},
  });
}
