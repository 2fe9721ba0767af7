import type {ReactElement} from 'react';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FundTabBar} from '@components/organisms/FundTabBar';
import {useFund} from '@hooks/useFund';
import {TAB_ROUTES} from '../routes';

export function TabBar({
  state,
  navigation: tabNavigation,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fund, isArchived} = useFund();
  return (
    <FundTabBar
      tabs={TAB_ROUTES.map(({name, icon}) => ({
        key: name,
        icon,
        label: t(`navigation.tabs.${name}`),
      }))}
      activeKey={TAB_ROUTES[state.index]?.name ?? 'Dashboard'}
      onSelect={name => tabNavigation.navigate(name)}
      onAdd={
        isArchived
          ? undefined
          : () => navigation.navigate('AddEntry', {fundId: fund.id})
      }
    />
  );
}
