import type {NewDraft} from '@ledger/recording/drafts';
import type {FundDetails} from '@ledger/documents/funds';
import type {AppThunk} from '../types';

/** Resolves once the drafts are on disk. On rejection, none of them is queued. */
export function saveDrafts(
  fund: FundDetails,
  drafts: readonly NewDraft[],
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {sessions}) =>
    sessions.requireCurrent().queue.add(fund, drafts);
}

export function deleteFailedDrafts(
  clientIds: readonly string[],
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {sessions}) =>
    sessions.requireCurrent().queue.deleteFailed(clientIds);
}
