import {initializeApp} from 'firebase/app';
import {browserLocalPersistence, initializeAuth} from 'firebase/auth';
import {initializeFirestore, type FirestoreSettings} from 'firebase/firestore';
import {getFirestore as getFirestoreLite} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import type {FirebaseClients} from '@db/firebase/FirebaseClients';
import {connectEmulators, EMULATOR_FIREBASE_OPTIONS} from '../connectEmulators';
import {LOOPBACK_HOST, PROJECT_ID, type Ports} from '../ports';

// The default of the SDK's React Native build, which its public type omits.
// Listeners then use XMLHttpRequest and need no TextDecoder.
const FIRESTORE_SETTINGS: FirestoreSettings & {useFetchStreams: boolean} = {
  useFetchStreams: false,
};

export function createBrowserClients(
  storageScope: string,
  ports: Ports,
): FirebaseClients {
  // Auth persists its session under the app's name.
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, storageScope);
  const clients: FirebaseClients = {
    projectId: PROJECT_ID,
    auth: initializeAuth(app, {persistence: browserLocalPersistence}),
    firestore: initializeFirestore(app, FIRESTORE_SETTINGS),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
  };
  connectEmulators(clients, LOOPBACK_HOST, ports);
  return clients;
}
