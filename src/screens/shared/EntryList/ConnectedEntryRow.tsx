import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import {EntryRow, type ChainProps} from '@components/organisms/EntryRow';
import {useFund} from '@hooks/useFund';
import type {Entry} from '@ledger/documents/entries';
import {getEntryIndex, getSignedAmount} from '@ledger/queries/trail';
import {selectEntries} from '@store/funds/fundSelectors';
import {selectLinkStatusLookup} from '@store/funds/integritySelectors';
import {
  selectReversals,
  selectRunningBalances,
} from '@store/funds/totalsSelectors';
import {useAppSelector} from '@store/hooks';
import type {RootState} from '@store/types';
import type {EntryTextContext} from '@utils/describeEntry';

interface ConnectedEntryRowProps {
  entry: Entry;
  textContext: EntryTextContext;
  lastSeenSeq: number | null;
  first: boolean;
  last: boolean;
  onPress: (entry: Entry) => void;
}

function selectChainProps(
  state: RootState,
  fundId: string,
  entry: Entry,
): ChainProps {
  const entries = selectEntries(state, fundId);
  const index = getEntryIndex(entries, entry);
  return {
    signedAmountMinor: getSignedAmount(entry, entries),
    balanceMinor: selectRunningBalances(state, fundId)[index] ?? 0,
    linkStatus: selectLinkStatusLookup(state, fundId)(index),
    isReversed: selectReversals(state, fundId).has(entry.seq),
  };
}

export function ConnectedEntryRow({
  entry,
  lastSeenSeq,
  ...rowProps
}: ConnectedEntryRowProps): ReactElement {
  const {fund, userId} = useFund();
  const chainProps = useAppSelector(
    state => selectChainProps(state, fund.id, entry),
    shallowEqual,
  );
  const isUnseen = lastSeenSeq !== null && entry.seq > lastSeenSeq;
  return (
    <EntryRow
      {...rowProps}
      {...chainProps}
      entry={entry}
      isNew={isUnseen && entry.actorId !== userId}
    />
  );
}
