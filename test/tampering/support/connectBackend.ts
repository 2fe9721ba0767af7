import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {disableNetwork, enableNetwork, getFirestore} from 'firebase/firestore';
import {
  connectFirestoreEmulator as connectFirestoreLiteEmulator,
  getFirestore as getFirestoreLite,
  setLogLevel,
} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import {createFirebaseBackend} from '@db/firebase/createFirebaseBackend';
import {
  connectEmulators,
  EMULATOR_FIREBASE_OPTIONS,
} from '../../../dev/connectEmulators';
import {LOOPBACK_HOST, PROJECT_ID} from '../../../dev/ports';
import {ports} from '../../support/ports';
import {startTcpProxy} from './startTcpProxy';
import {trackListeners} from './trackListeners';

// The SDK logs an error for each request that fails while a phone is offline.
setLogLevel('silent');

/** One phone's Firebase client SDK, connected to the emulators. */
export async function connectBackend() {
  const firestoreProxy = await startTcpProxy(ports.firestore);
  const functionsProxy = await startTcpProxy(ports.functions);
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
  const firestore = getFirestore(app);
  const clients = {
    projectId: PROJECT_ID,
    auth: initializeAuth(app),
    firestore,
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
  };
  connectEmulators(clients, LOOPBACK_HOST, {
    ...ports,
    functions: functionsProxy.port,
  });
  // Listeners bypass the proxy: after a failed connection they would back off.
  connectFirestoreLiteEmulator(
    clients.firestoreLite,
    LOOPBACK_HOST,
    firestoreProxy.port,
  );

  const backend = createFirebaseBackend(clients);
  const {database, areListenersAttached} = trackListeners(backend.database);

  return {
    backend: {...backend, database},
    areListenersAttached,
    async setReachable(isReachable: boolean) {
      firestoreProxy.setReachable(isReachable);
      functionsProxy.setReachable(isReachable);
      await (isReachable
        ? enableNetwork(firestore)
        : disableNetwork(firestore));
    },
    async close() {
      await deleteApp(app);
      firestoreProxy.close();
      functionsProxy.close();
    },
  };
}

export type BackendConnection = Awaited<ReturnType<typeof connectBackend>>;
