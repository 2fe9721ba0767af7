import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Money} from '@components/atoms/Money';
import type {RowProps} from '@components/atoms/Row';
import {ListRow} from '@components/molecules/ListRow';
import {
  APPEARANCE_BY_ENTRY_TYPE,
  APPEARANCE_BY_LINK_STATUS,
} from '@constants/entryAppearance';
import {SPACING} from '@constants/theme';
import {getEntryTime, type Entry} from '@ledger/documents/entries';
import type {LinkStatus} from '@ledger/queries/trail';
import {
  describeEntry,
  describeOrigin,
  type EntryTextContext,
} from '@utils/describeEntry';
import {joinParts} from '@utils/joinParts';
import {NewBadge} from './NewBadge';

/** What a row shows that follows from the fund's other entries. */
export interface ChainProps {
  /** See `getSignedAmount`. */
  signedAmountMinor: number | null;
  balanceMinor: number;
  linkStatus: LinkStatus;
  isReversed: boolean;
}

interface EntryRowProps extends ChainProps, Pick<RowProps, 'first' | 'last'> {
  entry: Entry;
  textContext: EntryTextContext;
  isNew: boolean;
  onPress: (entry: Entry) => void;
}

export const EntryRow = memo(function EntryRowView({
  entry,
  textContext,
  signedAmountMinor,
  balanceMinor,
  linkStatus,
  isReversed,
  isNew,
  onPress,
  ...rowProps
}: EntryRowProps): ReactElement {
  const {t, formatters, currency} = textContext;
  const appearance = APPEARANCE_BY_ENTRY_TYPE[entry.type];
  const link = APPEARANCE_BY_LINK_STATUS[linkStatus];
  const isSigned = entry.type !== 'pledge';
  const formatAmount = isSigned
    ? formatters.formatSignedMoney
    : formatters.formatMoney;
  const title = describeEntry(entry, textContext);
  const subtitle = joinParts([
    `#${entry.seq}`,
    describeOrigin(entry, getEntryTime(entry), textContext),
    isReversed && t('trail.row.reversed'),
  ]);
  const labelParts = [
    isNew && t('trail.row.new'),
    t(`trail.types.${entry.type}`),
    signedAmountMinor !== null && formatAmount(signedAmountMinor, currency),
    title,
    subtitle,
    t('trail.row.balance', {
      amount: formatters.formatMoney(balanceMinor, currency),
    }),
    t(`trail.linkStatus.${linkStatus}`),
  ];

  return (
    <ListRow
      {...rowProps}
      aria-label={joinParts(labelParts, ', ')}
      title={title}
      subtitle={subtitle}
      onPress={() => onPress(entry)}
      leading={
        <View>
          <IconTile {...appearance} />
          {isNew && <NewBadge label={t('trail.row.new')} />}
        </View>
      }
      trailing={
        <>
          {signedAmountMinor !== null && (
            <Money
              amountMinor={signedAmountMinor}
              currency={currency}
              signed={isSigned}
              struckThrough={isReversed}
              color={appearance.tone}
            />
          )}
          <View style={styles.balance}>
            <Money
              amountMinor={balanceMinor}
              currency={currency}
              variant="caption"
              color="muted"
            />
            <Icon name={link.icon} color={link.tone} size={13} />
          </View>
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  balance: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
