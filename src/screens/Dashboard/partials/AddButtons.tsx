import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {useFund} from '@hooks/useFund';
import {listRecordableTypes} from '@ledger/recording/roles';

export function AddButtons(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fund, role} = useFund();
  return (
    <ButtonRow>
      {listRecordableTypes(role).map(type => (
        <Button
          key={type}
          compact
          variant={type === 'contribution' ? 'primary' : 'outline'}
          label={t(`dashboard.add.${type}`)}
          onPress={() =>
            navigation.navigate('AddEntry', {fundId: fund.id, type})
          }
        />
      ))}
    </ButtonRow>
  );
}
