import type {
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import {COLLECTIONS} from '@ledger/collections';
import {LIMITS} from '@ledger/limits';
import {createRefusal} from '../calls/refusals';
import {getUsersRef} from '../firestore/references';
import {readExistingDocuments} from '../firestore/readExistingDocuments';

export async function readUserMemberships(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<DocumentSnapshot[]> {
  const {docs} = await transaction.get(
    firestore
      .collectionGroup(COLLECTIONS.memberships)
      .where('userId', '==', userId),
  );
  // The query also matches another user's membership whose userId was tampered with.
  return docs.filter(({id}) => id === userId);
}

/** Returns the ids of the active funds in which one of `memberships` is active. */
export async function readActiveFundIds(
  transaction: Transaction,
  memberships: readonly DocumentSnapshot[],
): Promise<string[]> {
  const fundRefs = memberships
    .filter(membership => membership.get('status') === 'active')
    .flatMap(membership => membership.ref.parent.parent ?? []);
  const funds = await readExistingDocuments(transaction, fundRefs);
  return funds
    .filter(fund => fund.get('status') !== 'archived')
    .map(fund => fund.id);
}

/** Returns the profile of a user who may create or join one more fund, or refuses. */
export async function requireEligibleUser(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<{displayName: string | null}> {
  const user = await transaction.get(getUsersRef(firestore).doc(userId));
  // An ID token stays valid for up to an hour after its account is deleted.
  if (!user.exists) {
    throw createRefusal('unauthenticated');
  }
  const memberships = await readUserMemberships(firestore, transaction, userId);
  if (memberships.length >= LIMITS.activeFundsPerUser) {
    const activeFundIds = await readActiveFundIds(transaction, memberships);
    if (activeFundIds.length >= LIMITS.activeFundsPerUser) {
      throw createRefusal('too-many-funds');
    }
  }
  return {displayName: user.get('displayName')};
}
