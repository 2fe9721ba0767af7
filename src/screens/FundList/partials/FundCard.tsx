import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {Text} from '@components/atoms/Text';
import {IntegrityBadge} from '@components/molecules/IntegrityBadge';
import {useHasLargeText} from '@hooks/useHasLargeText';
import {useOpenFund} from '@hooks/useOpenFund';
import {useToday} from '@hooks/useToday';
import type {FundDetails} from '@ledger/documents/funds';
import {selectIntegrityStatus} from '@store/funds/integritySelectors';
import {useAppSelector} from '@store/hooks';
import {describeDeadline} from '@utils/describeDeadline';
import {styles} from '../styles';
import {ActivityChips} from './ActivityChips';
import {FundProgress} from './FundProgress';

export const FundCard = memo(function FundCardView({
  fund,
}: {
  fund: FundDetails;
}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const openFund = useOpenFund();
  const status = useAppSelector(state => selectIntegrityStatus(state, fund.id));
  return (
    <Card style={styles.card} onPress={() => openFund(fund.id)}>
      <View style={styles.row}>
        <Text
          variant="title"
          style={[styles.name, hasLargeText && styles.fullWidth]}>
          {fund.name}
        </Text>
        <IntegrityBadge status={status} />
      </View>
      <FundProgress fund={fund} unverified={status === 'broken'} />
      <View style={styles.row}>
        <Text color="muted">
          {fund.status === 'archived'
            ? t('fundList.readOnly')
            : describeDeadline(fund.deadline, today, t)}
        </Text>
        <Text color="muted">{fund.currency}</Text>
      </View>
      <ActivityChips fundId={fund.id} />
    </Card>
  );
});
