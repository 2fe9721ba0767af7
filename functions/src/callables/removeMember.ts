import type {CallableResponse} from '@ledger/api';
import type {Dependencies} from '../dependencies';
import {
  readMembership,
  requireActiveFund,
  requireOrganizer,
  requireOtherOrganizer,
} from '../funds/access';
import {runFundTransaction} from '../funds/fundTransaction';
import {replaceInviteCode} from '../funds/inviteCodes';
import {writeMembershipChange} from '../funds/writeMemberships';
import {requireUserId, type Caller} from '../requests/caller';
import {parseRequest} from '../requests/parseRequest';
import {createRefusal} from '../requests/refusals';

/** Also replaces the invite code. Does nothing if the member is already removed. */
export async function removeMember(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<CallableResponse<'removeMember'>> {
  const actorId = requireUserId(caller);
  const {fundId, userId} = parseRequest('removeMember', data);
  await runFundTransaction(dependencies.firestore, fundId, async context => {
    await requireOrganizer(context, actorId);
    requireActiveFund(context.fund);
    const membership = await readMembership(context, userId);
    if (!membership) {
      throw createRefusal('not-found');
    }
    if (membership.status === 'removed') {
      return;
    }
    if (userId === actorId) {
      await requireOtherOrganizer(context, userId);
    }
    await replaceInviteCode(context);
    writeMembershipChange(dependencies, context, actorId, {
      kind: 'remove',
      personId: userId,
    });
  });
  return null;
}
