import {createSelector} from '@reduxjs/toolkit';
import {getFindings} from '@ledger/integrity/diagnosis';
import {createLinkStatusLookup, type LinkStatus} from '@ledger/queries/trail';
import {selectReplica} from './fundSelectors';

export const selectLinkStatusLookup = createSelector(
  [selectReplica],
  (replica): ((index: number) => LinkStatus) =>
    replica ? createLinkStatusLookup(replica) : () => 'unverified',
);

/** Null unless the fund is Broken and its entries are in memory. */
export const selectFindings = createSelector([selectReplica], replica =>
  replica ? getFindings(replica) : null,
);
