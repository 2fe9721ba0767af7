import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {FundDetails} from '@ledger/documents/funds';
import {listSettingsChanges} from '@ledger/documents/payloads';
import {toEntryContents, toOwnContent} from '@ledger/recording/draftEffects';
import {getReversedSeq} from '@ledger/recording/drafts';
import type {Entry, EntryContent} from '@ledger/documents/entries';
import {indexReversals} from '@ledger/queries/totals';
import {applySettingsChange} from '@ledger/terms';
import {selectEntries} from '../funds/fundSelectors';
import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../types';
import type {QueuedDraft} from './draftsSlice';

const NO_DRAFTS: readonly QueuedDraft[] = [];
const NO_CONTENTS: readonly EntryContent[] = [];

const selectAllDrafts = (state: RootState): QueuedDraft[] => state.drafts;
const selectFundIdArgument = (_state: RootState, fundId: string): string =>
  fundId;

const getClientIds = weakMapMemoize(
  (entries: readonly Entry[]) => new Set(entries.map(entry => entry.clientId)),
);

const getReversals = weakMapMemoize(indexReversals);

// An import's queue of up to 5,000 drafts changes several times for each batch.
const getOwnContent = weakMapMemoize(toOwnContent);

/** An entry is reversed at most once, so a later draft that reverses it again will be refused. */
function omitRepeatedReversals(
  drafts: readonly QueuedDraft[],
  entries: readonly Entry[],
): QueuedDraft[] {
  const pendingSeqs = new Set<number>();
  return drafts.filter(({draft}) => {
    const seq = getReversedSeq(draft);
    if (seq === null) {
      return true;
    }
    const isRepeated = pendingSeqs.has(seq) || getReversals(entries).has(seq);
    pendingSeqs.add(seq);
    return !isRepeated;
  });
}

/** The fund's drafts that its entries do not show yet, failed ones included. */
export const selectFundDrafts = createSelector(
  [selectAllDrafts, selectEntries, selectFundIdArgument],
  (drafts, entries, fundId): readonly QueuedDraft[] => {
    const unreplicated = drafts.filter(
      queued =>
        queued.fundId === fundId &&
        !getClientIds(entries).has(queued.draft.clientId),
    );
    return unreplicated.length > 0 ? unreplicated : NO_DRAFTS;
  },
);

export const selectPendingDrafts = createSelector(
  [selectFundDrafts],
  (drafts): readonly QueuedDraft[] =>
    drafts.filter(({state}) => state !== 'failed'),
);

/** The entries that the pending drafts will become. */
export const selectPendingContents = createSelector(
  [selectPendingDrafts, selectEntries, selectUserId],
  (drafts, entries, userId): readonly EntryContent[] =>
    drafts.length === 0
      ? NO_CONTENTS
      : omitRepeatedReversals(drafts, entries).flatMap(({draft}) =>
          getReversedSeq(draft) === null
            ? getOwnContent(draft, userId ?? '')
            : toEntryContents(draft, userId ?? '', entries),
        ),
);

/** Tests whether a clientId is among the fund's entries or pending drafts. */
export const selectHasClientId = createSelector(
  [selectPendingDrafts, selectEntries],
  (drafts, entries) => {
    const pendingIds = new Set(drafts.map(({draft}) => draft.clientId));
    return (clientId: string): boolean =>
      pendingIds.has(clientId) || getClientIds(entries).has(clientId);
  },
);

/** Drafts of every fund that the server has not accepted. */
export const selectUnsentDrafts = createSelector([selectAllDrafts], drafts =>
  drafts.filter(({state}) => state !== 'committed'),
);

/** Unsent drafts of funds that are not on the list, such as one the user was removed from. */
export const selectOrphanedDrafts = createSelector(
  [selectUnsentDrafts, (state: RootState) => state.funds.byId],
  (drafts, fundsById) => drafts.filter(({fundId}) => !fundsById[fundId]),
);

export function selectFailedDraftCount(
  state: RootState,
  fundId: string,
): number {
  return (
    selectFundDrafts(state, fundId).length -
    selectPendingDrafts(state, fundId).length
  );
}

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

/** Drafts that the server has not answered, and that a change of role or status could still fail. */
export function selectUnansweredDraftCount(
  state: RootState,
  fundId: string,
): number {
  return selectPendingDrafts(state, fundId).filter(
    queued => queued.state !== 'committed',
  ).length;
}
