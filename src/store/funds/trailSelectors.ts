import {createSelector} from '@reduxjs/toolkit';
import {createLinkStatusLookup, type LinkStatus} from '@ledger/trail';
import {selectReplica} from './fundSelectors';

export const selectLinkStatusLookup = createSelector(
  [selectReplica],
  (replica): ((index: number) => LinkStatus) =>
    replica ? createLinkStatusLookup(replica) : () => 'unverified',
);
