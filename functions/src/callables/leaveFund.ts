import type {CallableResponse} from '@ledger/api';
import type {Dependencies} from '../dependencies';
import {
  readMembership,
  requireActiveFund,
  requireOtherOrganizer,
} from '../funds/access';
import {runFundTransaction} from '../funds/fundTransaction';
import {writeMembershipChange} from '../funds/writeMemberships';
import {requireUserId, type Caller} from '../requests/caller';
import {parseRequest} from '../requests/parseRequest';
import {createRefusal} from '../requests/refusals';

/** Does nothing if the caller has already left. */
export async function leaveFund(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<CallableResponse<'leaveFund'>> {
  const userId = requireUserId(caller);
  const {fundId} = parseRequest('leaveFund', data);
  await runFundTransaction(dependencies.firestore, fundId, async context => {
    const membership = await readMembership(context, userId);
    if (!membership) {
      throw createRefusal('permission-denied');
    }
    if (membership.status === 'removed') {
      return;
    }
    requireActiveFund(context.fund);
    if (membership.role === 'organizer') {
      await requireOtherOrganizer(context, userId);
    }
    writeMembershipChange(dependencies, context, userId, {
      kind: 'leave',
      personId: userId,
    });
  });
  return null;
}
