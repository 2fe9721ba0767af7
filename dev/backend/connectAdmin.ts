import {initializeApp} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';
import {PROJECT_ID, type Ports} from '../ports';
import {getEmulatorEnvironment} from './settings';

interface AdminClients {
  adminAuth: Auth;
  adminFirestore: Firestore;
}

/** Initializes the default admin app on the emulators. It bypasses the rules. */
export function connectAdmin(ports: Ports): AdminClients {
  Object.assign(process.env, getEmulatorEnvironment(ports));
  const app = initializeApp({projectId: PROJECT_ID});
  return {adminAuth: getAuth(app), adminFirestore: getFirestore(app)};
}
