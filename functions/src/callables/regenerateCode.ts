import type {CallableResponse} from '@ledger/api';
import type {Dependencies} from '../dependencies';
import {requireActiveFund, requireOrganizer} from '../funds/access';
import {runFundTransaction} from '../funds/fundTransaction';
import {replaceInviteCode} from '../funds/inviteCodes';
import {requireUserId, type Caller} from '../requests/caller';
import {parseRequest} from '../requests/parseRequest';

export async function regenerateCode(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<CallableResponse<'regenerateCode'>> {
  const userId = requireUserId(caller);
  const {fundId} = parseRequest('regenerateCode', data);
  return runFundTransaction(dependencies.firestore, fundId, async context => {
    await requireOrganizer(context, userId);
    requireActiveFund(context.fund);
    return {inviteCode: await replaceInviteCode(context)};
  });
}
