import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const remindersSlice = createSlice({
  name: 'reminders',
  // Assumed until the device answers, so that no warning flashes at startup.
  initialState: {hasPermission: true},
  reducers: {
    setNotificationPermission(state, action: PayloadAction<boolean>) {
      state.hasPermission = action.payload;
    },
  },
  selectors: {
    selectHasNotificationPermission: state => state.hasPermission,
  },
});

export const {setNotificationPermission} = remindersSlice.actions;
export const {selectHasNotificationPermission} = remindersSlice.selectors;
