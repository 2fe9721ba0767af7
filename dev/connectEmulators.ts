import type {FirebaseOptions} from 'firebase/app';
import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFirestoreEmulator as connectFirestoreLiteEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {FirebaseClients} from '@db/firebase/FirebaseClients';
import {PROJECT_ID, type Ports} from './ports';

/** The Auth emulator requires an API key and accepts any value. */
export const EMULATOR_FIREBASE_OPTIONS = {
  projectId: PROJECT_ID,
  apiKey: 'emulator',
} satisfies FirebaseOptions;

/** Must be called before the first request of any client. */
export function connectEmulators(
  clients: FirebaseClients,
  host: string,
  ports: Pick<Ports, 'auth' | 'firestore' | 'functions'>,
): void {
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFirestoreLiteEmulator(clients.firestoreLite, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
}
