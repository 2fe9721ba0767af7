import {createSelector} from '@reduxjs/toolkit';
import type {ImportTarget} from '@ledger/sheets/planImport';
import {selectPendingContents} from '../drafts/draftSelectors';
import type {RootState} from '../types';
import {selectEntries} from './fundSelectors';
import {selectPeople} from './peopleSelectors';
import {
  selectLinksWithPending,
  selectTotalsWithPending,
} from './totalsSelectors';

/** Failed drafts are left out, so that their rows can be imported again. */
export const selectImportTarget = createSelector(
  [
    (_state: RootState, fundId: string) => fundId,
    selectEntries,
    selectPendingContents,
    selectPeople,
    selectLinksWithPending,
    selectTotalsWithPending,
  ],
  (fundId, entries, pendingContents, people, links, totals): ImportTarget => ({
    fundId,
    clientIds: new Set(
      [...entries, ...pendingContents].map(({clientId}) => clientId),
    ),
    people: [...people.values()].map(({id, displayName}) => ({
      id,
      displayName: displayName ?? '',
    })),
    links,
    remainingMinor: totals.remaining,
  }),
);
