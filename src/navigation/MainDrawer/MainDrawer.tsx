import type {ReactElement} from 'react';
import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
  type DrawerScreenProps,
} from '@react-navigation/drawer';
import {FundList} from '@screens/FundList';
import {FundProvider} from '@screens/shared/FundProvider';
import {FundTabs} from '../FundTabs';
import {DrawerContent} from './partials/DrawerContent';
import type {MainDrawerParams} from './types';
import {useDrawerOptions} from './useDrawerOptions';
import {useNavigationIntent} from './useNavigationIntent';

const Drawer = createDrawerNavigator<MainDrawerParams>();

function FundRoute({
  route,
}: DrawerScreenProps<MainDrawerParams, 'Fund'>): ReactElement {
  const {fundId} = route.params;
  return (
    <FundProvider key={fundId} fundId={fundId}>
      <FundTabs />
    </FundProvider>
  );
}

function renderDrawerContent({
  state,
  navigation,
}: DrawerContentComponentProps): ReactElement {
  const params = state.routes[state.index]?.params;
  const openFundId =
    params && 'fundId' in params ? String(params.fundId) : null;
  return (
    <DrawerContent openFundId={openFundId} drawerNavigation={navigation} />
  );
}

export function MainDrawer(): ReactElement {
  const screenOptions = useDrawerOptions();
  useNavigationIntent();
  return (
    <Drawer.Navigator
      backBehavior="firstRoute"
      screenOptions={screenOptions}
      drawerContent={renderDrawerContent}>
      <Drawer.Screen name="FundList" component={FundList} />
      <Drawer.Screen
        name="Fund"
        component={FundRoute}
        getId={({params}) => params?.fundId}
      />
    </Drawer.Navigator>
  );
}
