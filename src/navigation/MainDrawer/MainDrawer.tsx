import type {ReactElement} from 'react';
import {
  createDrawerNavigator,
  type DrawerScreenProps,
} from '@react-navigation/drawer';
import {FundList} from '@screens/FundList';
import {FundProvider} from '@screens/shared/FundProvider';
import {FundTabs} from '../FundTabs';
import type {MainDrawerParams} from './types';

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

export function MainDrawer(): ReactElement {
  return (
    <Drawer.Navigator screenOptions={{headerShown: false}}>
      <Drawer.Screen name="FundList" component={FundList} />
      <Drawer.Screen
        name="Fund"
        component={FundRoute}
        getId={({params}) => params?.fundId}
      />
    </Drawer.Navigator>
  );
}
