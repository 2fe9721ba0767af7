import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {Chip} from '@components/atoms/Chip';
import {Money} from '@components/atoms/Money';
import {Text} from '@components/atoms/Text';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {useFund, useFundSelector} from '@hooks/useFund';
import {PERSON_TOTAL_NAMES, type TotalsPair} from '@ledger/queries/roster';
import {selectChainStatus} from '@store/funds/integritySelectors';

const COLOR_BY_TOTAL = {
  pledged: 'accent',
  collected: 'moneyIn',
  outstanding: 'moneyOut',
} as const;

export function PledgeTotalsCard({
  totals,
  totalsWithPending,
}: TotalsPair): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {currency} = useFund().fund;
  const isBroken = useFundSelector(selectChainStatus) === 'broken';
  return (
    <Card>
      <View style={styles.totals}>
        {PERSON_TOTAL_NAMES.map(name => (
          <View
            key={name}
            role="group"
            aria-label={t(`members.totals.${name}`)}
            style={styles.total}>
            <Text variant="caption" color="muted">
              {t(`members.totals.${name}`)}
            </Text>
            <Money
              amountMinor={totals[name]}
              currency={currency}
              variant="button"
              color={totals[name] === 0 ? 'text' : COLOR_BY_TOTAL[name]}
            />
            {totalsWithPending[name] !== totals[name] && (
              <Text variant="caption" color="muted">
                {t('members.amountWithPending', {
                  amount: formatMoney(totalsWithPending[name], currency),
                })}
              </Text>
            )}
          </View>
        ))}
      </View>
      {isBroken && (
        <Chip
          icon="triangleExclamation"
          tone="alarm"
          label={t('dashboard.unverified')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  total: {flexGrow: 1, maxWidth: '100%'},
});
