import {createSelector} from '@reduxjs/toolkit';
import {
  buildRoster,
  getUnattributedTotals,
  type LinkedTotals,
  type TotalsPair,
} from '@ledger/queries/roster';
import {selectPeople} from './peopleSelectors';
import {
  selectLinks,
  selectLinksWithPending,
  selectPersonTotals,
  selectPersonTotalsWithPending,
  selectTotals,
  selectTotalsWithPending,
} from './totalsSelectors';

const selectLinkedTotals = createSelector(
  [selectLinks, selectPersonTotals],
  (links, totalsById): LinkedTotals => ({links, totalsById}),
);

const selectLinkedTotalsWithPending = createSelector(
  [selectLinksWithPending, selectPersonTotalsWithPending],
  (links, totalsById): LinkedTotals => ({links, totalsById}),
);

export const selectRoster = createSelector(
  [selectPeople, selectLinkedTotals, selectLinkedTotalsWithPending],
  buildRoster,
);

export const selectFundTotalsPair = createSelector(
  [selectTotals, selectTotalsWithPending],
  (totals, totalsWithPending): TotalsPair => ({totals, totalsWithPending}),
);

export const selectUnattributedTotals = createSelector(
  [selectFundTotalsPair, selectPersonTotals, selectPersonTotalsWithPending],
  (fund, totalsById, totalsWithPendingById): TotalsPair => ({
    totals: getUnattributedTotals(fund.totals.collected, totalsById),
    totalsWithPending: getUnattributedTotals(
      fund.totalsWithPending.collected,
      totalsWithPendingById,
    ),
  }),
);
