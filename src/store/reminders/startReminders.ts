import {planReminders} from '@ledger/reminders';
import {createI18n, resolveLanguage} from '@utils/i18n';
import {RetryingTask} from '@utils/RetryingTask';
import type {Unsubscribe} from '@utils/unsubscribe';
import {selectLanguagePreference} from '../app/appSlice';
import {selectSessionStatus} from '../session/sessionSlice';
import type {AppThunk} from '../types';
import {composeNotification} from './composeNotification';
import {selectReminders, selectScheduleKey} from './reminderSelectors';
import {setNotificationPermission} from './remindersSlice';

function reconcileReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services: {notifications, locale}}) => {
    const hasPermission = await notifications.hasPermission();
    dispatch(setNotificationPermission(hasPermission));

    const state = getState();
    // Until the session is restored, the store has no funds although the user does.
    if (selectSessionStatus(state) === 'loading') {
      return;
    }
    const expected = planReminders(selectReminders(state), Date.now());

    // Cancelling first keeps the count within the device's limit.
    const staleIds = (await notifications.getScheduledIds()).filter(
      id => !expected.some(reminder => reminder.id === id),
    );
    if (staleIds.length > 0) {
      await notifications.cancel(staleIds);
    }
    if (!hasPermission || expected.length === 0) {
      return;
    }

    const {t} = createI18n(
      resolveLanguage(
        selectLanguagePreference(state),
        locale.getLanguageTags(),
      ),
    );
    // Scheduling an existing id replaces its text and time.
    for (const reminder of expected) {
      await notifications.schedule(composeNotification(reminder, t));
    }
  };
}

/** Keeps the device's scheduled notifications equal to the store's reminders. Returns the function that stops it. */
export function startReminders(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {services, subscribe}) => {
    const task = new RetryingTask(
      () => dispatch(reconcileReminders()),
      error =>
        services.crashReporter.captureError(error, {operation: 'reminders'}),
    );
    let previousKey = selectScheduleKey(getState());
    const unsubscribe = subscribe(() => {
      const key = selectScheduleKey(getState());
      if (key !== previousKey) {
        previousKey = key;
        task.run();
      }
    });
    task.run();
    return () => {
      unsubscribe();
      task.stop();
    };
  };
}
