import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import {COLLECTIONS} from '@ledger/documents/collections';
import {LIMITS} from '@ledger/limits';
import {readExistingDocuments} from '../firestore/readExistingDocuments';
import {getUsersRef} from '../firestore/references';
import {createRefusal} from '../requests/refusals';

/**
 * The query runs outside `transaction`, so it takes no lock on the collection
 * group. Locking the user document is enough, because every join writes it.
 */
export async function readUserWithMemberships(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<{user: DocumentSnapshot; memberships: DocumentSnapshot[]}> {
  const user = await transaction.get(getUsersRef(firestore).doc(userId));
  const {docs} = await firestore
    .collectionGroup(COLLECTIONS.memberships)
    .where('userId', '==', userId)
    .get();
  // The query also matches another user's membership whose userId was tampered with.
  return {user, memberships: docs.filter(({id}) => id === userId)};
}

/** Serializes `transaction` with every other that calls `readUserWithMemberships`. */
export function incrementJoinCount(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): void {
  transaction.update(getUsersRef(firestore).doc(userId), {
    joinCount: FieldValue.increment(1),
  });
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
  const {user, memberships} = await readUserWithMemberships(
    firestore,
    transaction,
    userId,
  );
  // An ID token stays valid for up to an hour after its account is deleted.
  if (!user.exists) {
    throw createRefusal('unauthenticated');
  }
  if (memberships.length >= LIMITS.activeFundsPerUser) {
    const activeFundIds = await readActiveFundIds(transaction, memberships);
    if (activeFundIds.length >= LIMITS.activeFundsPerUser) {
      throw createRefusal('too-many-funds');
    }
  }
  return {displayName: user.get('displayName')};
}
