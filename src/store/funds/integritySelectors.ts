import {createSelector} from '@reduxjs/toolkit';
import {getFindings} from '@ledger/integrity/diagnosis';
import type {Fault} from '@ledger/integrity/faults';
import {
  getFault,
  isVerified,
  type IntegrityStatus,
} from '@ledger/integrity/replica';
import {createLinkStatusLookup, type LinkStatus} from '@ledger/queries/trail';
import {selectPendingDrafts} from '../drafts/draftSelectors';
import type {RootState} from '../types';
import {
  selectFundState,
  selectReplica,
  selectSyncActivity,
} from './fundSelectors';

export function selectFault(state: RootState, fundId: string): Fault | null {
  const verdict = selectFundState(state, fundId)?.verdict;
  return verdict ? getFault(verdict) : null;
}

/** The status of the committed entries alone, as exports state it. */
export function selectChainStatus(
  state: RootState,
  fundId: string,
): IntegrityStatus {
  if (selectFault(state, fundId)) {
    return 'broken';
  }
  const verdict = selectFundState(state, fundId)?.verdict;
  const isSettled =
    verdict &&
    isVerified(verdict) &&
    !selectSyncActivity(state, fundId).isConfirming;
  return isSettled ? 'verified' : 'pending';
}

/** Broken outranks Pending sync, which outranks Verified. */
export function selectIntegrityStatus(
  state: RootState,
  fundId: string,
): IntegrityStatus {
  const status = selectChainStatus(state, fundId);
  return status === 'verified' && selectPendingDrafts(state, fundId).length > 0
    ? 'pending'
    : status;
}

export const selectLinkStatusLookup = createSelector(
  [selectReplica],
  (replica): ((index: number) => LinkStatus) =>
    replica ? createLinkStatusLookup(replica) : () => 'unverified',
);

/** Null unless the fund is Broken and its entries are in memory. */
export const selectFindings = createSelector([selectReplica], replica =>
  replica ? getFindings(replica) : null,
);
