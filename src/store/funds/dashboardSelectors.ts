import {selectFundDrafts, selectPendingDrafts} from '../drafts/draftSelectors';
import type {RootState} from '../types';

export function selectFailedDraftCount(
  state: RootState,
  fundId: string,
): number {
  return (
    selectFundDrafts(state, fundId).length -
    selectPendingDrafts(state, fundId).length
  );
}
