import type {CallableResponse} from '@ledger/api';
import type {Dependencies} from '../dependencies';
import {
  readMembership,
  requireActiveFund,
  requireOrganizer,
} from '../funds/access';
import {runFundTransaction} from '../funds/fundTransaction';
import {writeMembershipChange} from '../funds/writeMemberships';
import {requireUserId, type Caller} from '../requests/caller';
import {parseRequest} from '../requests/parseRequest';
import {createRefusal} from '../requests/refusals';

/** Does nothing if the member is already an organizer. */
export async function promoteMember(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<CallableResponse<'promoteMember'>> {
  const actorId = requireUserId(caller);
  const {fundId, userId} = parseRequest('promoteMember', data);
  await runFundTransaction(dependencies.firestore, fundId, async context => {
    await requireOrganizer(context, actorId);
    requireActiveFund(context.fund);
    const membership = await readMembership(context, userId);
    if (membership?.status !== 'active') {
      throw createRefusal('not-found');
    }
    if (membership.role === 'member') {
      writeMembershipChange(dependencies, context, actorId, {
        kind: 'promote',
        personId: userId,
      });
    }
  });
  return null;
}
