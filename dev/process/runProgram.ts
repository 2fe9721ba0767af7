import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../paths';
import {addCleanup, throwIfExiting} from './runCommand';

/** Runs a program from node_modules/.bin and resolves to whether it succeeded. */
export async function runProgram(
  name: string,
  programArguments: string[],
  environment: Record<string, string> = {},
): Promise<boolean> {
  const child = spawn(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin', name),
    programArguments,
    {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, METADATA_SERVER_DETECTION: 'none', ...environment},
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  addCleanup(async () => {
    child.kill('SIGINT');
    await exited;
  });
  const [exitCode] = await exited;
  throwIfExiting();
  return exitCode === 0;
}
