import type {ComponentType} from 'react';
import type {IconName} from '@icons/icons';
import {Dashboard} from '@screens/Dashboard';
import {FundSettings} from '@screens/FundSettings';
import {Members} from '@screens/Members';
import {Trail} from '@screens/Trail';
import type {FundTabParams} from './types';

interface TabRoute {
  name: keyof FundTabParams;
  icon: IconName;
  component: ComponentType;
}

export const TAB_ROUTES: readonly TabRoute[] = [
  {name: 'Dashboard', icon: 'chartPie', component: Dashboard},
  {name: 'Trail', icon: 'link', component: Trail},
  {name: 'Members', icon: 'users', component: Members},
  {name: 'FundSettings', icon: 'gear', component: FundSettings},
];
