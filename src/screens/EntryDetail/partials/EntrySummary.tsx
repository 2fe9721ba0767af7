import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '@components/atoms/Card';
import {Chip} from '@components/atoms/Chip';
import {IconTile} from '@components/atoms/IconTile';
import {Money} from '@components/atoms/Money';
import {Text} from '@components/atoms/Text';
import {APPEARANCE_BY_ENTRY_TYPE} from '@constants/entryAppearance';
import {useEntryTextContext} from '@hooks/useEntryTextContext';
import {getSignedAmount} from '@ledger/queries/trail';
import {describeEntry} from '@utils/describeEntry';
import type {EntryProps, ReversalState} from '../useEntryDetail';

export function EntrySummary({
  entry,
  entries,
  reversalState,
}: EntryProps & {reversalState: ReversalState}): ReactElement {
  const textContext = useEntryTextContext();
  const {t, currency} = textContext;
  const appearance = APPEARANCE_BY_ENTRY_TYPE[entry.type];
  const amountMinor = getSignedAmount(entry, entries);
  return (
    <Card style={styles.card}>
      <IconTile {...appearance} size={48} />
      {amountMinor !== null && (
        <Money
          variant="heading"
          amountMinor={amountMinor}
          currency={currency}
          signed={entry.type !== 'pledge'}
          struckThrough={reversalState === 'reversed'}
          color={appearance.tone}
        />
      )}
      <Text variant="title" align="center" style={styles.title}>
        {describeEntry(entry, textContext)}
      </Text>
      {reversalState !== 'none' && (
        <Chip
          tone="muted"
          icon={reversalState === 'pending' ? 'clock' : 'rotateLeft'}
          label={t(`entryDetail.reversalState.${reversalState}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center'},
  title: {maxWidth: '100%'},
});
