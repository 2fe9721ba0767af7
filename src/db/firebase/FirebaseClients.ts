import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {Firestore as FirestoreLite} from 'firebase/firestore/lite';
import type {Functions} from 'firebase/functions';

/** SDK instances of one Firebase app, initialized by the entry point. */
export interface FirebaseClients {
  projectId: string;
  auth: Auth;
  /** Serves listeners. */
  firestore: Firestore;
  /** Serves one-off reads: it has no cache, so every read reaches the server. */
  firestoreLite: FirestoreLite;
  functions: Functions;
}
