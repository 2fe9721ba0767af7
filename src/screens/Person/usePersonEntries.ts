import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {useFund, useFundSelector} from '@hooks/useFund';
import {matchesDraft} from '@ledger/queries/entryFilter';
import type {Entry, EntryContent} from '@ledger/documents/entries';
import {getSubjectId} from '@ledger/queries/roster';
import {selectFundDrafts} from '@store/drafts/draftSelectors';
import type {QueuedDraft} from '@store/drafts/draftsSlice';
import {selectEntries} from '@store/funds/fundSelectors';
import {selectLinksWithPending} from '@store/funds/totalsSelectors';
import {useAppSelector} from '@store/hooks';

function isAboutAny(content: EntryContent, personIds: string[]): boolean {
  const subjectId = getSubjectId(content);
  return subjectId !== null && personIds.includes(subjectId);
}

/** The entries and drafts about a person and the guests linked to them. */
export function usePersonEntries(personId: string): {
  entries: readonly Entry[];
  drafts: readonly QueuedDraft[];
} {
  const {fund, userId} = useFund();
  const fundEntries = useFundSelector(selectEntries);
  const fundDrafts = useFundSelector(selectFundDrafts);
  // Compared by value, so that saving a draft does not filter the entries again.
  const personIds = useAppSelector(state => {
    const links = selectLinksWithPending(state, fund.id);
    const linkedIds = [...links.keys()].filter(
      id => links.get(id) === personId,
    );
    return [personId, ...linkedIds];
  }, shallowEqual);

  const entries = useMemo(
    () => fundEntries.filter(entry => isAboutAny(entry, personIds)),
    [fundEntries, personIds],
  );
  const drafts = useMemo(
    () =>
      fundDrafts.filter(({draft}) =>
        matchesDraft(
          content => isAboutAny(content, personIds),
          draft,
          userId,
          fundEntries,
        ),
      ),
    [fundDrafts, fundEntries, personIds, userId],
  );
  return {entries, drafts};
}
