import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {SealKeys} from './integrity/seal';
import type {Mailer} from './mail/Mailer';

/** Everything that a handler uses outside its own process. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  mailer: Mailer;
  /** Keys the stored hashes of sign-in codes and of rate-limit subjects. */
  signInCodeKey: string;
  sealKeys: SealKeys;
  /** Returns epoch milliseconds. */
  getTime: () => number;
}
