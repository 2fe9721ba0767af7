import {initializeApp} from 'firebase/app';
import {browserLocalPersistence, initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFirestore as getFirestoreLite} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import type {FirebaseClients} from '@db/firebase/FirebaseClients';
import {connectEmulators, EMULATOR_FIREBASE_OPTIONS} from '../connectEmulators';
import {LOOPBACK_HOST, PROJECT_ID, type Ports} from '../ports';

export function createBrowserClients(
  storageScope: string,
  ports: Ports,
): FirebaseClients {
  // Auth persists its session under the app's name.
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, storageScope);
  const clients: FirebaseClients = {
    projectId: PROJECT_ID,
    auth: initializeAuth(app, {persistence: browserLocalPersistence}),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
  };
  connectEmulators(clients, LOOPBACK_HOST, ports);
  return clients;
}
