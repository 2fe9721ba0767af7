import type {ReactElement} from 'react';
import {EntryRow} from '@components/organisms/EntryRow';
import {useFund, useFundSelector} from '@hooks/useFund';
import {useOpenEntry} from '@hooks/useOpenEntry';
import type {Entry} from '@ledger/documents/entries';
import {getEntryIndex, getSignedAmount} from '@ledger/queries/trail';
import {selectEntries} from '@store/funds/fundSelectors';
import {selectLinkStatusLookup} from '@store/funds/integritySelectors';
import {
  selectReversals,
  selectRunningBalances,
} from '@store/funds/totalsSelectors';
import type {EntryTextContext} from '@utils/describeEntry';

interface ConnectedEntryRowProps {
  entry: Entry;
  textContext: EntryTextContext;
  lastSeenSeq: number | null;
  first: boolean;
  last: boolean;
}

export function ConnectedEntryRow({
  entry,
  lastSeenSeq,
  ...rowProps
}: ConnectedEntryRowProps): ReactElement {
  const {userId} = useFund();
  const openEntry = useOpenEntry();
  const entries = useFundSelector(selectEntries);
  const balances = useFundSelector(selectRunningBalances);
  const reversals = useFundSelector(selectReversals);
  const getLinkStatus = useFundSelector(selectLinkStatusLookup);
  const index = getEntryIndex(entries, entry);
  const isUnseen = lastSeenSeq !== null && entry.seq > lastSeenSeq;
  return (
    <EntryRow
      {...rowProps}
      entry={entry}
      signedAmountMinor={getSignedAmount(entry, entries)}
      balanceMinor={balances[index] ?? 0}
      linkStatus={getLinkStatus(index)}
      isReversed={reversals.has(entry.seq)}
      isNew={isUnseen && entry.actorId !== userId}
      onPress={openEntry}
    />
  );
}
