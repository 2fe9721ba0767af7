import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {getReactNativePersistence, initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFirestore as getFirestoreLite} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import {FUNCTIONS_REGION} from '@ledger/api';
import type {FirebaseClients} from './FirebaseClients';

export function createFirebaseClients(settings: {
  firebase: FirebaseOptions & {projectId: string};
}): FirebaseClients {
  const {projectId} = settings.firebase;
  const app = initializeApp(settings.firebase);

  return {
    projectId,
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(createAsyncStorage('auth')),
    }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    // The SDK recognizes a region by `new URL(region)` throwing. React Native's
    // URL accepts a bare region, which leaves the callable URLs without a host.
    functions: getFunctions(
      app,
      `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
    ),
  };
}
