import {FirebaseAuthError, type Auth} from 'firebase-admin/auth';
import {getUsersRef} from '../firestore/references';
import type {Dependencies} from '../dependencies';

function ignoreMissingUser(error: unknown): null {
  if (
    error instanceof FirebaseAuthError &&
    error.code === 'auth/user-not-found'
  ) {
    return null;
  }
  throw error;
}

export async function deleteAuthUser(
  auth: Auth,
  userId: string,
): Promise<void> {
  await auth.deleteUser(userId).catch(ignoreMissingUser);
}

/**
 * Returns the user id for a proven `email`. The user document decides who owns
 * an address, because a client can put any address on a Firebase Auth account.
 */
export async function findOrCreateAccount(
  {firestore, auth, getTime}: Dependencies,
  email: string,
): Promise<string> {
  const usersRef = getUsersRef(firestore);
  const [user] = (await usersRef.where('email', '==', email).limit(1).get())
    .docs;
  if (user) {
    return user.id;
  }

  // A new uid leaves the unproven account's credentials and sessions useless.
  const unprovenAccount = await auth
    .getUserByEmail(email)
    .catch(ignoreMissingUser);
  if (unprovenAccount) {
    await deleteAuthUser(auth, unprovenAccount.uid);
  }
  const {uid} = await auth.createUser({email, emailVerified: true});
  await usersRef
    .doc(uid)
    .create({displayName: null, email, createdAt: getTime()});
  return uid;
}
