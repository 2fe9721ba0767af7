import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {APPEARANCE_BY_ENTRY_TYPE} from '@constants/entryAppearance';
import {useFocusedFundSelector} from '@hooks/useFocusedFundSelector';
import {useFormatters} from '@hooks/useFormatters';
import {useFund} from '@hooks/useFund';
import {useHasLargeText} from '@hooks/useHasLargeText';
import {selectFundWithPending} from '@store/drafts/draftSelectors';
import {
  selectTotals,
  selectTotalsWithPending,
} from '@store/funds/totalsSelectors';
import {useAppSelector} from '@store/hooks';
import {styles} from '../styles';
import {TotalTile} from './TotalTile';

const TILES = [
  {name: 'collected', ...APPEARANCE_BY_ENTRY_TYPE.contribution},
  {name: 'remaining', icon: 'wallet', tone: 'moneyIn'},
  {name: 'target', icon: 'bullseye', tone: 'accent'},
  {name: 'spent', ...APPEARANCE_BY_ENTRY_TYPE.spending},
  {name: 'pledged', ...APPEARANCE_BY_ENTRY_TYPE.pledge},
  {name: 'outstanding', icon: 'hourglassHalf', tone: 'accent'},
] as const;

// In half of a 320-point screen, a longer amount would wrap between its digits.
const MAX_HALF_WIDTH_LENGTH = 14;

export function TotalTiles({
  isUnverified,
}: {
  isUnverified: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {fund} = useFund();
  const {formatMoney} = useFormatters();
  const hasLargeText = useHasLargeText();
  const committed = {
    ...useFocusedFundSelector(selectTotals),
    target: fund.targetMinor,
  };
  const withPending = {
    ...useFocusedFundSelector(selectTotalsWithPending),
    target: useAppSelector(
      state => selectFundWithPending(state, fund).targetMinor,
    ),
  };
  const hasLongAmount = TILES.some(
    ({name}) =>
      formatMoney(committed[name], fund.currency).length >
      MAX_HALF_WIDTH_LENGTH,
  );
  return (
    <View style={styles.tiles}>
      {TILES.map(({name, icon, tone}) => (
        <TotalTile
          key={name}
          label={t(`dashboard.totals.${name}`)}
          icon={icon}
          tone={tone}
          fullWidth={hasLargeText || hasLongAmount}
          currency={fund.currency}
          amountMinor={committed[name]}
          amountWithPendingMinor={withPending[name]}
          isOverspent={name === 'remaining' && committed.remaining < 0}
          isUnverified={isUnverified}
        />
      ))}
    </View>
  );
}
