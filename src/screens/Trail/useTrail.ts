import {useDeferredValue, useMemo, useState} from 'react';
import {useFormatters} from '@hooks/useFormatters';
import {useFund, useFundSelector} from '@hooks/useFund';
import {useIsLoadingEntries} from '@hooks/useIsLoadingEntries';
import type {Entry} from '@ledger/documents/entries';
import {
  createEntryPredicate,
  EMPTY_FILTER,
  isFilterActive,
  matchesDraft,
  type EntryFilter,
} from '@ledger/queries/entryFilter';
import {selectFundDrafts} from '@store/drafts/draftSelectors';
import type {QueuedDraft} from '@store/drafts/draftsSlice';
import {selectEntries} from '@store/funds/fundSelectors';
import {selectPeople} from '@store/funds/peopleSelectors';
import {selectLinksWithPending} from '@store/funds/totalsSelectors';

interface Matches {
  entries: readonly Entry[];
  drafts: readonly QueuedDraft[];
  /** Null when no filter is active. */
  matchCount: number | null;
  /** The fund has no entry or draft, whatever the filter. */
  isEmpty: boolean;
}

interface TrailState extends Matches {
  isLoading: boolean;
  isSearchOpen: boolean;
  filter: EntryFilter;
  /** Changes with the applied filter, so that each result opens at its newest row. */
  listKey: string;
  updateFilter: (changes: Partial<EntryFilter>) => void;
  clearFilter: () => void;
  toggleSearch: () => void;
}

function useMatches(filter: EntryFilter): Matches {
  const {fund, userId} = useFund();
  const {currency} = fund;
  const {locale} = useFormatters();
  const allEntries = useFundSelector(selectEntries);
  const allDrafts = useFundSelector(selectFundDrafts);
  const people = useFundSelector(selectPeople);
  const links = useFundSelector(selectLinksWithPending);

  return useMemo(() => {
    const isEmpty = allEntries.length + allDrafts.length === 0;
    if (!isFilterActive(filter)) {
      return {
        entries: allEntries,
        drafts: allDrafts,
        matchCount: null,
        isEmpty,
      };
    }
    const isMatch = createEntryPredicate(filter, {
      people,
      links,
      currency,
      locale,
    });
    const entries = allEntries.filter(isMatch);
    const drafts = allDrafts.filter(({draft}) =>
      matchesDraft(isMatch, draft, userId, allEntries),
    );
    const matchCount = entries.length + drafts.length;
    return {entries, drafts, matchCount, isEmpty};
  }, [filter, allEntries, allDrafts, people, links, currency, locale, userId]);
}

export function useTrail(): TrailState {
  const isLoading = useIsLoadingEntries();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const appliedFilter = useDeferredValue(filter);
  const matches = useMatches(appliedFilter);

  function updateFilter(changes: Partial<EntryFilter>): void {
    setFilter(current => ({...current, ...changes}));
  }

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    updateFilter({query: ''});
  }

  return {
    ...matches,
    isLoading,
    isSearchOpen,
    filter,
    listKey: JSON.stringify(appliedFilter),
    updateFilter,
    clearFilter: () => setFilter(EMPTY_FILTER),
    toggleSearch,
  };
}
