import type {UserPreferences} from '@db/local/preferences';
import {setLanguage, type LanguagePreference} from '../app/appSlice';
import {selectFund} from '../funds/fundSelectors';
import type {AppThunk} from '../types';
import {setPreferences} from './sessionSlice';

export function changeLanguage(
  language: LanguagePreference,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {sessions}) => {
    dispatch(setLanguage(language));
    return sessions.saveDevicePreferences();
  };
}

function updatePreferences(
  changes: Partial<UserPreferences>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {sessions}) => {
    const preferences = {...getState().session.preferences, ...changes};
    dispatch(setPreferences(preferences));
    await sessions
      .requireCurrent()
      .context.storage.preferences.write(preferences);
  };
}

export function saveReminderOffsets(
  fundId: string,
  offsets: number[],
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const {reminderOffsets} = getState().session.preferences;
    return dispatch(
      updatePreferences({
        reminderOffsets: {...reminderOffsets, [fundId]: offsets},
      }),
    );
  };
}

export function markFundSeen(fundId: string): AppThunk {
  return (dispatch, getState, {services}) => {
    const {lastSeenSeqs} = getState().session.preferences;
    const headSeq = selectFund(getState(), fundId)?.headSeq;
    if (headSeq !== undefined && headSeq !== lastSeenSeqs[fundId]) {
      dispatch(
        updatePreferences({lastSeenSeqs: {...lastSeenSeqs, [fundId]: headSeq}}),
      ).catch(error =>
        services.crashReporter.captureError(error, {
          operation: 'storage',
          fundId,
        }),
      );
    }
  };
}
