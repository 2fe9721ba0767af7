import type {CallableResponse} from '@ledger/api';
import type {Dependencies} from '../dependencies';
import {requireOtherOrganizer} from '../funds/access';
import {readFundConsistently} from '../funds/fundTransaction';
import {readActiveFundIds, readUserWithMemberships} from '../funds/userFunds';
import {requireUserId, type Caller} from '../requests/caller';
import {parseRequest} from '../requests/parseRequest';
import {deleteAuthUser} from '../signIn/accounts';
import {leaveFund} from './leaveFund';

/**
 * Deletes the sign-in, the user document and every copy of the name, unless the
 * user is in an active fund. Returns the ids of the funds that blocked it. Creating
 * and joining read the user document, so neither can interleave with this.
 */
function tryEraseAccount(
  {firestore, auth}: Dependencies,
  userId: string,
): Promise<string[]> {
  return firestore.runTransaction(async transaction => {
    const {user, memberships} = await readUserWithMemberships(
      firestore,
      transaction,
      userId,
    );
    const activeFundIds = await readActiveFundIds(transaction, memberships);
    if (activeFundIds.length === 0) {
      // First, because the app signs out, and cannot retry, once the user document is deleted.
      await deleteAuthUser(auth, userId);
      for (const membership of memberships) {
        transaction.update(membership.ref, {displayName: null});
      }
      transaction.delete(user.ref);
    }
    return activeFundIds;
  });
}

/** Every step is idempotent, so a retry completes an interrupted deletion. */
export async function deleteAccount(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<CallableResponse<'deleteAccount'>> {
  const {firestore} = dependencies;
  const userId = requireUserId(caller);
  parseRequest('deleteAccount', data);

  let blockingFundIds = await tryEraseAccount(dependencies, userId);
  while (blockingFundIds.length > 0) {
    // Every fund is checked before any is left, so that a refusal changes nothing.
    await Promise.all(
      blockingFundIds.map(fundId =>
        readFundConsistently(firestore, fundId, context =>
          requireOtherOrganizer(context, userId),
        ),
      ),
    );
    for (const fundId of blockingFundIds) {
      await leaveFund(dependencies, caller, {fundId});
    }
    blockingFundIds = await tryEraseAccount(dependencies, userId);
  }
  return null;
}
