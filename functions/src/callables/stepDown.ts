import type {CallableResponse} from '@ledger/api';
import type {Dependencies} from '../dependencies';
import {
  requireActiveFund,
  requireMember,
  requireOtherOrganizer,
} from '../funds/access';
import {runFundTransaction} from '../funds/fundTransaction';
import {writeMembershipChange} from '../funds/writeMemberships';
import {requireUserId, type Caller} from '../requests/caller';
import {parseRequest} from '../requests/parseRequest';

/** Does nothing if the caller is already an ordinary member. */
export async function stepDown(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<CallableResponse<'stepDown'>> {
  const userId = requireUserId(caller);
  const {fundId} = parseRequest('stepDown', data);
  await runFundTransaction(dependencies.firestore, fundId, async context => {
    const {role} = await requireMember(context, userId);
    requireActiveFund(context.fund);
    if (role === 'organizer') {
      await requireOtherOrganizer(context, userId);
      writeMembershipChange(dependencies, context, userId, {
        kind: 'stepDown',
        personId: userId,
      });
    }
  });
  return null;
}
