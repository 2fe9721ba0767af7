import {createSelector} from '@reduxjs/toolkit';
import {listUsedCategories} from '@ledger/queries/categories';
import type {DraftContext} from '@ledger/recording/draftChecks';
import type {FundDetails} from '@ledger/documents/funds';
import {selectEntries, selectFund} from '../funds/fundSelectors';
import {selectOwnRole, selectPeople} from '../funds/peopleSelectors';
import {
  selectLinksWithPending,
  selectReversals,
  selectTotalsWithPending,
} from '../funds/totalsSelectors';
import type {RootState} from '../types';
import {selectPendingContents} from './draftSelectors';

export const selectUsedCategories = createSelector(
  [selectEntries, selectPendingContents],
  listUsedCategories,
);

/** Not memoised: read it when saving, not while rendering. */
export function selectDraftContext(
  state: RootState,
  fund: FundDetails,
  userId: string,
): DraftContext {
  return {
    // A fund that has left the store reads as empty, as its entries do.
    fund: selectFund(state, fund.id) ?? {
      ...fund,
      headSeq: 0,
      amountSumMinor: 0,
    },
    actor: {userId, role: selectOwnRole(state, fund.id)},
    entries: selectEntries(state, fund.id),
    reversals: selectReversals(state, fund.id),
    pendingContents: selectPendingContents(state, fund.id),
    people: selectPeople(state, fund.id),
    links: selectLinksWithPending(state, fund.id),
    remainingMinor: selectTotalsWithPending(state, fund.id).remaining,
  };
}
