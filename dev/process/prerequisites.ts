import {spawnSync} from 'node:child_process';
import getPort from 'get-port';
import which from 'which';
import {LOOPBACK_HOST, type Ports} from '../ports';
import {CommandError} from './runCommand';

export function assertEmulatorsInstalled(): void {
  if (!which.sync('firebase', {nothrow: true})) {
    throw new CommandError(
      'The Firebase CLI is not on PATH: install it with `npm install --global firebase-tools`.',
    );
  }
  // macOS has a `java` stub on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new CommandError(
      'Java is not on PATH: install JDK 21 or later, which the Firestore emulator runs on.',
    );
  }
}

export async function assertPortsFree(ports: Ports): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({port, host: LOOPBACK_HOST})) !== port) {
      throw new CommandError(
        `Port ${port} (${name}) is in use: stop the program that holds it, or change the port in dev/ports.ts.`,
      );
    }
  }
}
