import type {ReactElement} from 'react';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {StatusAnnouncer} from './partials/StatusAnnouncer';
import {TabBar} from './partials/TabBar';
import {TAB_ROUTES} from './routes';
import type {FundTabParams} from './types';

const Tabs = createBottomTabNavigator<FundTabParams>();

const SCREEN_OPTIONS: BottomTabNavigationOptions = {headerShown: false};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function FundTabs(): ReactElement {
  return (
    <>
      <StatusAnnouncer />
      <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
        {TAB_ROUTES.map(({name, component}) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </>
  );
}
