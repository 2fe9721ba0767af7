// Makes the Firebase emulators reachable on the Android device's own loopback.
import {execFileSync} from 'node:child_process';
import {DEVELOPMENT_PORTS} from '../ports';

const {auth, firestore, functions} = DEVELOPMENT_PORTS;

for (const port of [auth, firestore, functions]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
