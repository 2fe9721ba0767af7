import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {replayLinks} from '@ledger/queries/links';
import {
  addToSums,
  computeRunningBalances,
  getPersonTotals,
  getTotals,
  indexReversals,
  sumEntries,
  type Totals,
} from '@ledger/queries/totals';
import {selectPendingContents} from '../drafts/draftSelectors';
import type {RootState} from '../types';
import {
  selectEntries,
  selectFund,
  selectFundState,
  selectReplica,
} from './fundSelectors';

const selectTargetMinor = (state: RootState, fundId: string): number =>
  selectFund(state, fundId)?.targetMinor ?? 0;

const selectSums = createSelector([selectEntries], sumEntries);

const selectSettingsEntries = createSelector(
  [selectEntries],
  entries => entries.filter(({type}) => type === 'settings'),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export const selectLinks = createSelector([selectSettingsEntries], replayLinks);
export const selectRunningBalances = createSelector(
  [selectEntries],
  computeRunningBalances,
);
export const selectReversals = createSelector([selectEntries], indexReversals);
export const selectPersonTotals = createSelector(
  [selectSums, selectLinks],
  getPersonTotals,
);

const selectEntryTotals = createSelector(
  [selectSums, selectLinks, selectTargetMinor],
  getTotals,
);

/** Totals of committed entries. */
export function selectTotals(state: RootState, fundId: string): Totals {
  const fundState = selectFundState(state, fundId);
  return fundState && 'totals' in fundState
    ? fundState.totals
    : selectEntryTotals(state, fundId);
}

const selectSumsWithPending = createSelector(
  [selectSums, selectPendingContents, selectEntries],
  addToSums,
);

export const selectLinksWithPending = createSelector(
  [selectSettingsEntries, selectPendingContents],
  (entries, contents) => replayLinks([...entries, ...contents]),
);

export const selectPersonTotalsWithPending = createSelector(
  [selectSumsWithPending, selectLinksWithPending],
  getPersonTotals,
);

const selectEntryTotalsWithPending = createSelector(
  [selectSumsWithPending, selectLinksWithPending, selectTargetMinor],
  getTotals,
);

export function selectTotalsWithPending(
  state: RootState,
  fundId: string,
): Totals {
  // Until the entries are read, a draft might already be in the cached totals.
  return selectReplica(state, fundId)
    ? selectEntryTotalsWithPending(state, fundId)
    : selectTotals(state, fundId);
}
