import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {disableNetwork, enableNetwork, getFirestore} from 'firebase/firestore';
import {
  getFirestore as getFirestoreLite,
  setLogLevel,
} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import {createFirebaseBackend} from '@db/firebase/createFirebaseBackend';
import {
  connectEmulators,
  EMULATOR_FIREBASE_OPTIONS,
} from '../../../dev/connectEmulators';
import {getLoopbackUrl, LOOPBACK_HOST, PROJECT_ID} from '../../../dev/ports';
import {trackListeners} from '../../../dev/trackListeners';
import {startProxy} from '../../support/network/startProxy';
import {ports} from '../../support/ports';

// The SDK logs an error for each request that fails while a phone is offline.
setLogLevel('silent');

/** One phone's Firebase client SDK, connected to the emulators. */
export async function connectBackend() {
  let isBackendReachable = true;
  const startEmulatorProxy = (port: number) =>
    startProxy(path =>
      isBackendReachable ? getLoopbackUrl(port) + path : null,
    );
  const firestoreProxy = await startEmulatorProxy(ports.firestore);
  const functionsProxy = await startEmulatorProxy(ports.functions);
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
    firestore: firestoreProxy.port,
    functions: functionsProxy.port,
  });

  const backend = createFirebaseBackend(clients);
  const {database, areListenersAttached} = trackListeners(backend.database);

  return {
    backend: {...backend, database},
    areListenersAttached,
    async setReachable(isReachable: boolean) {
      isBackendReachable = isReachable;
      if (isReachable) {
        await enableNetwork(firestore);
      } else {
        await disableNetwork(firestore);
        firestoreProxy.closeConnections();
        functionsProxy.closeConnections();
      }
    },
    async close() {
      await deleteApp(app);
      await firestoreProxy.close();
      await functionsProxy.close();
    },
  };
}

export type BackendConnection = Awaited<ReturnType<typeof connectBackend>>;
