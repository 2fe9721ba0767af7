import type {ComponentType} from 'react';
import {AddEntry} from '@screens/AddEntry';
import {CreateFund} from '@screens/CreateFund';
import {EditTerms} from '@screens/EditTerms';
import {EntryDetail} from '@screens/EntryDetail';
import {Export} from '@screens/Export';
import {Import} from '@screens/Import';
import {IntegrityReport} from '@screens/IntegrityReport';
import {Invite} from '@screens/Invite';
import {JoinFund} from '@screens/JoinFund';
import {Person} from '@screens/Person';
import {Profile} from '@screens/Profile';
import {MainDrawer} from '../MainDrawer';
import type {AccountRouteParams, FundRouteParams} from './types';

interface Route<Params> {
  name: keyof Params;
  component: ComponentType;
}

export const ACCOUNT_ROUTES: readonly Route<AccountRouteParams>[] = [
  {name: 'Main', component: MainDrawer},
  {name: 'CreateFund', component: CreateFund},
  {name: 'JoinFund', component: JoinFund},
  {name: 'Profile', component: Profile},
];

export const FUND_ROUTES: readonly Route<FundRouteParams>[] = [
  {name: 'AddEntry', component: AddEntry},
  {name: 'EditTerms', component: EditTerms},
  {name: 'EntryDetail', component: EntryDetail},
  {name: 'Export', component: Export},
  {name: 'Import', component: Import},
  {name: 'IntegrityReport', component: IntegrityReport},
  {name: 'Invite', component: Invite},
  {name: 'Person', component: Person},
];
