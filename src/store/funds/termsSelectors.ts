import {createSelector} from '@reduxjs/toolkit';
import type {FundDetails} from '@ledger/documents/funds';
import {listSettingsChanges} from '@ledger/documents/payloads';
import {applySettingsChange} from '@ledger/terms';
import {selectPendingContents} from '../drafts/draftSelectors';
import type {RootState} from '../types';

/** Returns `fund` as it will be once this device's pending settings drafts have synced. */
export const selectFundWithPending = createSelector(
  [
    (_state: RootState, fund: FundDetails) => fund,
    (state: RootState, fund: FundDetails) =>
      selectPendingContents(state, fund.id),
  ],
  (fund, contents): FundDetails =>
    listSettingsChanges(contents).reduce(applySettingsChange, fund),
);
