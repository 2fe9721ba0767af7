import {common} from './common';
import {createFund} from './createFund';
import {dashboard} from './dashboard';
import {entryDetail} from './entryDetail';
import {entryForm} from './entryForm';
import {errors} from './errors';
import {fundList} from './fundList';
import {integrity} from './integrity';
import {invite} from './invite';
import {join} from './join';
import {members} from './members';
import {navigation} from './navigation';
import {person} from './person';
import {profile} from './profile';
import {reminders} from './reminders';
import {reports} from './reports';
import {settings} from './settings';
import {sheetImport} from './sheetImport';
import {signIn} from './signIn';
import {trail} from './trail';
import {validation} from './validation';

export const en = {
  common,
  createFund,
  dashboard,
  entryDetail,
  entryForm,
  errors,
  fundList,
  integrity,
  invite,
  join,
  members,
  navigation,
  person,
  profile,
  reminders,
  reports,
  settings,
  sheetImport,
  signIn,
  trail,
  validation,
};
