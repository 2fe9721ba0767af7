import type {Dependencies} from '../dependencies';
import {readUserWithMemberships} from '../funds/userFunds';
import type {DocumentChange} from './DocumentChange';

/**
 * Copies the user's name to their memberships, where other members can read it.
 * It copies the current name, so a late event cannot restore an old or erased one.
 */
export async function copyDisplayName(
  {firestore}: Dependencies,
  {before, after}: DocumentChange,
): Promise<void> {
  if (before.get('displayName') === after.get('displayName')) {
    return;
  }
  await firestore.runTransaction(async transaction => {
    const {user, memberships} = await readUserWithMemberships(
      firestore,
      transaction,
      after.id,
    );
    const displayName: string | null = user.get('displayName') ?? null;
    for (const membership of memberships) {
      transaction.update(membership.ref, {displayName});
    }
  });
}
