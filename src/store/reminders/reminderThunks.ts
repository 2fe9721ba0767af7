import {saveReminderOffsets} from '../session/preferenceThunks';
import {selectReminderOffsets} from '../session/sessionSlice';
import type {AppThunk} from '../types';
import {setNotificationPermission} from './remindersSlice';

/** The choice is kept if permission is denied, and takes effect once it is granted. */
export function setReminderEnabled(
  fundId: string,
  offsetDays: number,
  isEnabled: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services: {notifications}}) => {
    const otherOffsets = selectReminderOffsets(getState(), fundId).filter(
      offset => offset !== offsetDays,
    );
    const offsets = isEnabled ? [...otherOffsets, offsetDays] : otherOffsets;
    await dispatch(saveReminderOffsets(fundId, offsets));
    if (isEnabled && !(await notifications.hasPermission())) {
      const hasPermission = await notifications.requestPermission();
      dispatch(setNotificationPermission(hasPermission));
    }
  };
}
