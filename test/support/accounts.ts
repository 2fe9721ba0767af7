import {COLLECTIONS} from '@ledger/documents/collections';
import {createCallableClient} from '../../dev/client/createCallableClient';
import {openSession, type Session} from '../../dev/client/sessions';
import {adminAuth, adminFirestore} from './admin';
import {createUniqueAddress} from './createUniqueAddress';
import {ports} from './ports';

export interface Account extends Session {
  email: string;
  displayName: string;
}

export const signedOutClient = createCallableClient(ports);

/** Mints the custom token that `confirmSignInCode` would return. */
export function createSessionToken(userId: string) {
  return adminAuth.createCustomToken(userId);
}

/** Creates a signed-in account with a display name, without sending mail. */
export async function createAccount(displayName = 'Ana'): Promise<Account> {
  const email = createUniqueAddress();
  const {uid} = await adminAuth.createUser({email, emailVerified: true});
  await adminFirestore
    .collection(COLLECTIONS.users)
    .doc(uid)
    .set({displayName, email, createdAt: Date.now()});
  const session = await openSession(ports, await createSessionToken(uid));
  return {...session, email, displayName};
}
