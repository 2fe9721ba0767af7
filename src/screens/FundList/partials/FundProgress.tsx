import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Money} from '@components/atoms/Money';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Text} from '@components/atoms/Text';
import {useFormatters} from '@hooks/useFormatters';
import type {FundDetails} from '@ledger/documents/funds';
import {
  selectTotals,
  selectTotalsWithPending,
} from '@store/funds/totalsSelectors';
import {useAppSelector} from '@store/hooks';
import {styles} from '../styles';

interface FundProgressProps {
  fund: FundDetails;
  unverified: boolean;
}

export function FundProgress({
  fund: {id, currency, targetMinor},
  unverified,
}: FundProgressProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatPercent} = useFormatters();
  const collected = useAppSelector(state => selectTotals(state, id).collected);
  const collectedWithPending = useAppSelector(
    state => selectTotalsWithPending(state, id).collected,
  );
  const progress = collected / targetMinor;
  return (
    <>
      <View>
        <View style={styles.figures}>
          <Money
            fullWidth
            variant="figure"
            amountMinor={collected}
            currency={currency}
          />
          <View style={[styles.row, styles.targetAndPercent]}>
            <Text color="muted" style={styles.target}>
              {t('fundList.ofTarget', {
                amount: formatMoney(targetMinor, currency),
              })}
            </Text>
            <Text variant="bodyStrong">{formatPercent(progress)}</Text>
          </View>
        </View>
        {collectedWithPending !== collected && (
          <Text variant="caption" color="muted">
            {t('dashboard.includingPending', {
              amount: formatMoney(collectedWithPending, currency),
            })}
          </Text>
        )}
        {unverified && (
          <Text variant="caption" color="alarm">
            {t('fundList.unverified')}
          </Text>
        )}
      </View>
      {/* The key stops a recycled card from animating from another fund's value. */}
      <ProgressBar
        key={id}
        progress={progress}
        label={t('dashboard.totals.collected')}
      />
    </>
  );
}
