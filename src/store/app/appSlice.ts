import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DevicePreferences} from '@db/local/preferences';

export type LanguagePreference = DevicePreferences['language'];

/** Where a link or a notification asked to go. It waits here until sign-in. */
export type NavigationIntent =
  {kind: 'join'; code: string} | {kind: 'openFund'; fundId: string};

interface AppState {
  isOnline: boolean;
  language: LanguagePreference;
  navigationIntent: NavigationIntent | null;
  /** Changes on each return to the foreground, when the date or device settings may differ. */
  foregroundCount: number;
}

const initialState: AppState = {
  isOnline: true,
  language: 'device',
  navigationIntent: null,
  foregroundCount: 0,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    setOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    setLanguage(state, action: PayloadAction<LanguagePreference>) {
      state.language = action.payload;
    },
    setNavigationIntent(state, action: PayloadAction<NavigationIntent | null>) {
      state.navigationIntent = action.payload;
    },
    enterForeground(state) {
      state.foregroundCount += 1;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectLanguagePreference: state => state.language,
    selectNavigationIntent: state => state.navigationIntent,
    selectForegroundCount: state => state.foregroundCount,
  },
});

export const {setOnline, setLanguage, setNavigationIntent, enterForeground} =
  appSlice.actions;
export const {
  selectIsOnline,
  selectLanguagePreference,
  selectNavigationIntent,
  selectForegroundCount,
} = appSlice.selectors;
