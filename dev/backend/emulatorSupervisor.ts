// Forked by startEmulators.ts. Runs `firebase` with this process's arguments
// and stops it when the parent disconnects, which also happens when the parent
// is killed. The CLI needs exactly one signal, after startup: an earlier or a
// second one orphans the Firestore emulator or loses the exported data.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';

const READY_MESSAGE = 'All emulators ready';

// The hub locator lives in TMPDIR, so concurrent suites need one each. It is
// outside the checkout because it also holds sockets, whose paths must be short.
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tallypot-'));

const firebase = spawn('firebase', process.argv.slice(2), {
  env: {...process.env, TMPDIR: temporaryDirectory},
  stdio: ['ignore', 'pipe', 'inherit'],
});

firebase.on('exit', exitCode => {
  rmSync(temporaryDirectory, {recursive: true, force: true});
  process.exit(exitCode ?? 1);
});

const ready = new Promise<void>(resolve => {
  createInterface(firebase.stdout).on('line', line => {
    console.log(line);
    if (line.includes(READY_MESSAGE)) {
      resolve();
    }
  });
});

void ready.then(async () => {
  if (process.connected) {
    process.send?.('ready');
    await once(process, 'disconnect');
  }
  firebase.kill('SIGINT');
});
