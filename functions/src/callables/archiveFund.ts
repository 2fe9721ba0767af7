import type {CallableResponse} from '@ledger/api';
import type {Dependencies} from '../dependencies';
import {requireOrganizer} from '../funds/access';
import {runFundTransaction} from '../funds/fundTransaction';
import {writeSettingsEntry} from '../funds/writeEntries';
import {requireUserId, type Caller} from '../requests/caller';
import {parseRequest} from '../requests/parseRequest';

/** Does nothing if the fund is already archived. */
export async function archiveFund(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<CallableResponse<'archiveFund'>> {
  const userId = requireUserId(caller);
  const {fundId} = parseRequest('archiveFund', data);
  await runFundTransaction(dependencies.firestore, fundId, async context => {
    await requireOrganizer(context, userId);
    if (context.fund.status === 'active') {
      writeSettingsEntry(dependencies, context, userId, {kind: 'archive'});
    }
  });
  return null;
}
