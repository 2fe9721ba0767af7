import {createSelector} from '@reduxjs/toolkit';
import {listReminders} from '@ledger/reminders';
import {selectForegroundCount, selectLanguagePreference} from '../app/appSlice';
import {selectFunds} from '../funds/fundSelectors';
import {selectSessionStatus} from '../session/sessionSlice';
import type {RootState} from '../types';
import {selectHasNotificationPermission} from './remindersSlice';

export const selectReminders = createSelector(
  [
    selectFunds,
    (state: RootState) => state.session.preferences.reminderOffsets,
  ],
  listReminders,
);

/**
 * Changes whenever the scheduled notifications may be out of date. A return to
 * the foreground counts, since the time zone, the device's language or the
 * permission may have changed meanwhile.
 */
export const selectScheduleKey = createSelector(
  [
    selectSessionStatus,
    selectReminders,
    selectLanguagePreference,
    selectHasNotificationPermission,
    selectForegroundCount,
  ],
  (...inputs) => JSON.stringify(inputs),
);
