import {spawnSync} from 'node:child_process';

export function runVerify(...commandArguments: string[]) {
  return spawnSync('npm', ['run', '-s', 'verify', '--', ...commandArguments], {
    encoding: 'utf8',
  });
}
