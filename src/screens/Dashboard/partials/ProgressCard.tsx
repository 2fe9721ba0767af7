import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {Chip} from '@components/atoms/Chip';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Text} from '@components/atoms/Text';
import {DONUT_MAX_FONT_SCALE} from '@components/molecules/Donut';
import {useFormatters} from '@hooks/useFormatters';
import {useFocusedFundSelector} from '@hooks/useFocusedFundSelector';
import {useFund} from '@hooks/useFund';
import {getProgressShares} from '@ledger/queries/chartData';
import {selectTotals} from '@store/funds/totalsSelectors';
import {styles} from '../styles';
import {DonutWithLegend} from './DonutWithLegend';

interface ProgressCardProps {
  isPastDeadline: boolean;
  isUnverified: boolean;
}

const SLICES = [
  {name: 'remaining', color: 'leaf'},
  {name: 'spent', color: 'accent'},
  {name: 'stillToRaise', color: 'accentTint'},
] as const;

// A longer figure than ">999%" does not fit inside the donut.
const MAX_SHOWN_RATIO = 9.99;

export function ProgressCard({
  isPastDeadline,
  isUnverified,
}: ProgressCardProps): ReactElement {
  const {t} = useTranslation();
  const {currency, targetMinor} = useFund().fund;
  const {formatMoney, formatPercent} = useFormatters();
  const totals = useFocusedFundSelector(selectTotals);
  const ratio = totals.collected / targetMinor;
  const surplus = totals.collected - targetMinor;
  const isTargetReached = surplus >= 0;

  const slices = useMemo(() => {
    const shares = getProgressShares(totals);
    return SLICES.map(({name, color}) => ({
      color,
      label: t(`dashboard.totals.${name}`),
      value: shares[name],
      amountMinor: totals[name],
    }));
  }, [t, totals]);

  return (
    <Card>
      <DonutWithLegend
        label={t('dashboard.progress', {percent: formatPercent(ratio)})}
        slices={slices}
        currency={currency}>
        <Text
          variant={isTargetReached ? 'figure' : 'heading'}
          maxFontSizeMultiplier={DONUT_MAX_FONT_SCALE}>
          {ratio > MAX_SHOWN_RATIO
            ? `>${formatPercent(MAX_SHOWN_RATIO)}`
            : formatPercent(ratio)}
        </Text>
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={DONUT_MAX_FONT_SCALE}>
          {t('dashboard.collectedCaption')}
        </Text>
      </DonutWithLegend>
      <ProgressBar label={t('dashboard.progressLabel')} progress={ratio} />
      {(isUnverified || isPastDeadline || isTargetReached) && (
        <View style={styles.chips}>
          {isUnverified && (
            <Chip
              tone="alarm"
              icon="triangleExclamation"
              label={t('dashboard.unverified')}
            />
          )}
          {isPastDeadline && (
            <Chip
              tone="moneyOut"
              icon="calendarDay"
              label={t('common.deadlinePassed')}
            />
          )}
          {isTargetReached && (
            <Chip
              tone="moneyIn"
              icon="circleCheck"
              label={
                surplus === 0
                  ? t('dashboard.targetReached')
                  : t('dashboard.aboveTarget', {
                      amount: formatMoney(surplus, currency),
                    })
              }
            />
          )}
        </View>
      )}
    </Card>
  );
}
