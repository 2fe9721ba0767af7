import {createSelector} from '@reduxjs/toolkit';
import {listSettingsChanges} from '@ledger/payloads';
import {applySettingsChange} from '@ledger/terms';
import {
  selectFundDrafts,
  selectPendingContents,
  selectPendingDrafts,
} from '../drafts/draftSelectors';
import type {RootState} from '../types';
import {selectFund} from './fundSelectors';

export function selectFailedDraftCount(
  state: RootState,
  fundId: string,
): number {
  return (
    selectFundDrafts(state, fundId).length -
    selectPendingDrafts(state, fundId).length
  );
}

export const selectTargetWithPending = createSelector(
  [selectFund, selectPendingContents],
  (fund, contents): number =>
    fund
      ? listSettingsChanges(contents).reduce(applySettingsChange, fund)
          .targetMinor
      : 0,
);
