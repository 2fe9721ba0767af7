import {useFund, useFundSelector} from '@hooks/useFund';
import {useIsLoadingEntries} from '@hooks/useIsLoadingEntries';
import {useRouteParams} from '@hooks/useRouteParams';
import {getReversedSeq} from '@ledger/recording/drafts';
import {findEntry, isMoneyType, type Entry} from '@ledger/documents/entries';
import {selectPendingDrafts} from '@store/drafts/draftSelectors';
import {selectEntries} from '@store/funds/fundSelectors';
import {selectReversals} from '@store/funds/totalsSelectors';

export type ReversalState = 'none' | 'pending' | 'reversed';

export interface EntryProps {
  entry: Entry;
  /** All entries of the fund. */
  entries: readonly Entry[];
}

interface EntryDetailState {
  seq: number;
  /** Undefined while loading, and once the entry has been deleted from the record. */
  entry: Entry | undefined;
  entries: readonly Entry[];
  isLoading: boolean;
  reversalState: ReversalState;
  canReverse: boolean;
}

function useReversalState(seq: number): ReversalState {
  const reversals = useFundSelector(selectReversals);
  const drafts = useFundSelector(selectPendingDrafts);
  if (reversals.has(seq)) {
    return 'reversed';
  }
  return drafts.some(({draft}) => getReversedSeq(draft) === seq)
    ? 'pending'
    : 'none';
}

export function useEntryDetail(): EntryDetailState {
  const {seq, clientId} = useRouteParams<'EntryDetail'>();
  const {canManage} = useFund();
  const isLoading = useIsLoadingEntries();
  const entries = useFundSelector(selectEntries);
  const reversalState = useReversalState(seq);
  const entry =
    clientId === undefined
      ? findEntry(entries, seq)
      : entries.find(candidate => candidate.clientId === clientId);
  const isReversible =
    entry !== undefined && isMoneyType(entry.type) && reversalState === 'none';
  return {
    seq,
    entry,
    entries,
    isLoading,
    reversalState,
    canReverse: canManage && isReversible,
  };
}
