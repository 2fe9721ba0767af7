import {useDeferredValue, useMemo, useState} from 'react';
import {useFocusedFundSelector} from '@hooks/useFocusedFundSelector';
import {
  searchRoster,
  sortRoster,
  type RosterOrder,
  type RosterRow,
} from '@ledger/queries/roster';
import {selectRoster} from '@store/funds/rosterSelectors';

interface MembersState {
  rows: readonly RosterRow[];
  isOnlyPerson: boolean;
  query: string;
  setQuery(query: string): void;
  isSearching: boolean;
  order: RosterOrder;
  setOrder(order: RosterOrder): void;
}

export function useMembers(): MembersState {
  const roster = useFocusedFundSelector(selectRoster);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<RosterOrder>('name');
  const deferredQuery = useDeferredValue(query);

  const sortedRows = useMemo(() => sortRoster(roster, order), [roster, order]);
  const rows = useMemo(
    () => searchRoster(sortedRows, deferredQuery),
    [sortedRows, deferredQuery],
  );

  return {
    rows,
    isOnlyPerson: roster.length === 1,
    query,
    setQuery,
    isSearching: deferredQuery.trim() !== '',
    order,
    setOrder,
  };
}
