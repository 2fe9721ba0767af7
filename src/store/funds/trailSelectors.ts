import {createSelector} from '@reduxjs/toolkit';
import {diagnoseFault, isChainForked, type FaultCause} from '@ledger/diagnosis';
import {listDifferences, type Difference} from '@ledger/differences';
import type {Fault} from '@ledger/faults';
import {createLinkStatusLookup, type LinkStatus} from '@ledger/trail';
import {selectReplica} from './fundSelectors';
import {selectFault} from './integritySelectors';

export interface Findings extends Fault {
  cause: FaultCause;
  differences: Difference[];
  isForked: boolean;
}

export const selectLinkStatusLookup = createSelector(
  [selectReplica],
  (replica): ((index: number) => LinkStatus) =>
    replica ? createLinkStatusLookup(replica) : () => 'unverified',
);

/** Null unless the fund is Broken and its entries are in memory. */
export const selectFindings = createSelector(
  [selectReplica, selectFault],
  (replica, fault): Findings | null =>
    replica && fault
      ? {
          kind: fault.kind,
          firstBadSeq: fault.firstBadSeq,
          cause: diagnoseFault(replica, fault),
          differences: listDifferences(replica),
          isForked: isChainForked(replica),
        }
      : null,
);
