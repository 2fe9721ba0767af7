import type {Dependencies} from '../dependencies';
import {getUsersRef} from '../firestore/references';
import {readUserMemberships} from '../funds/userFunds';

/**
 * Copies the user's name to their memberships, where other members can read it.
 * It copies the current name, so a late event cannot restore an old or erased one.
 */
export function copyDisplayName(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const user = await transaction.get(getUsersRef(firestore).doc(userId));
    const displayName: string | null = user.get('displayName') ?? null;
    const memberships = await readUserMemberships(
      firestore,
      transaction,
      userId,
    );
    for (const membership of memberships) {
      if (membership.get('displayName') !== displayName) {
        transaction.update(membership.ref, {displayName});
      }
    }
  });
}
