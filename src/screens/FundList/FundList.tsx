import type {ReactElement} from 'react';
import {Button} from '@components/atoms/Button';
import {useOpenFund} from '@hooks/useOpenFund';
import {selectFunds} from '@store/funds/fundSelectors';
import {useAppSelector} from '@store/hooks';
import {AppScreen} from '../shared/AppScreen';

export function FundList(): ReactElement {
  const funds = useAppSelector(selectFunds);
  const openFund = useOpenFund();
  return (
    <AppScreen leading="menu" title="Funds">
      {funds.map(({id, name}) => (
        <Button key={id} label={name} onPress={() => openFund(id)} />
      ))}
    </AppScreen>
  );
}
