import path from 'node:path';
import {runVite, startViteServer} from '../../dev/process/vite';
import type {TestStack} from './testStack';

function getOutputOption({projectDirectory}: TestStack) {
  return `--outDir=${path.join(projectDirectory, 'app')}`;
}

function getBrowserSettings({ports}: TestStack) {
  return {ports, dataSetId: 'test'};
}

/** Makes a production build of the browser entry that connects to `stack`. */
export function buildApp(stack: TestStack) {
  return runVite(['build', getOutputOption(stack)], getBrowserSettings(stack));
}

/** Serves the output of `buildApp` until the command ends. */
export function serveApp(stack: TestStack) {
  return startViteServer(
    ['preview', getOutputOption(stack)],
    getBrowserSettings(stack),
  );
}
