import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {IntegrityBadge} from '@components/molecules/IntegrityBadge';
import {useFund, useFundSelector} from '@hooks/useFund';
import {selectIntegrityStatus} from '@store/funds/integritySelectors';

export function StatusBadge(): ReactElement {
  const navigation = useNavigation();
  const {fund} = useFund();
  const status = useFundSelector(selectIntegrityStatus);
  return (
    <IntegrityBadge
      status={status}
      onPress={() => navigation.navigate('IntegrityReport', {fundId: fund.id})}
    />
  );
}
