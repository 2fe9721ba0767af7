import {combineSlices} from '@reduxjs/toolkit';
import {appSlice} from './app/appSlice';
import {draftsSlice} from './drafts/draftsSlice';
import {fundsSlice} from './funds/fundsSlice';
import {sessionSlice} from './session/sessionSlice';

export const rootReducer = combineSlices(
  appSlice,
  sessionSlice,
  fundsSlice,
  draftsSlice,
);
