import {combineSlices} from '@reduxjs/toolkit';
import {appSlice} from './app/appSlice';
import {draftsSlice} from './drafts/draftsSlice';
import {fundsSlice} from './funds/fundsSlice';
import {remindersSlice} from './reminders/remindersSlice';
import {sessionSlice} from './session/sessionSlice';

export const rootReducer = combineSlices(
  appSlice,
  sessionSlice,
  fundsSlice,
  draftsSlice,
  remindersSlice,
);
