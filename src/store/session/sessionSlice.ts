import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  DEFAULT_USER_PREFERENCES,
  type UserPreferences,
} from '@db/local/preferences';
import type {Profile} from '@ledger/documents/people';

interface SessionState {
  /** `loading` lasts until device storage has been read. */
  status: 'loading' | 'signedOut' | 'signedIn';
  userId: string | null;
  /** Null until the cache or the server provides it. */
  profile: Profile | null;
  preferences: UserPreferences;
}

const initialState: SessionState = {
  status: 'loading',
  userId: null,
  profile: null,
  preferences: DEFAULT_USER_PREFERENCES,
};

const NO_OFFSETS: readonly number[] = [];

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Every slice that holds a user's data resets on this action. */
    setUser: (
      _state,
      {payload: userId}: PayloadAction<string | null>,
    ): SessionState => ({
      ...initialState,
      status: userId === null ? 'signedOut' : 'loading',
      userId,
    }),
    restoreSession(
      state,
      action: PayloadAction<Pick<SessionState, 'profile' | 'preferences'>>,
    ): SessionState {
      return {...state, ...action.payload, status: 'signedIn'};
    },
    setProfile(state, action: PayloadAction<Profile>) {
      state.profile = action.payload;
    },
    setPreferences(state, action: PayloadAction<UserPreferences>) {
      state.preferences = action.payload;
    },
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectUserId: state => state.userId,
    selectProfile: state => state.profile,
    selectReminderOffsets: (state, fundId: string): readonly number[] =>
      state.preferences.reminderOffsets[fundId] ?? NO_OFFSETS,
    /** Null until the user first opens the fund on this device. */
    selectLastSeenSeq: (state, fundId: string) =>
      state.preferences.lastSeenSeqs[fundId] ?? null,
  },
});

export const {setUser, restoreSession, setProfile, setPreferences} =
  sessionSlice.actions;
export const {
  selectSessionStatus,
  selectUserId,
  selectProfile,
  selectReminderOffsets,
  selectLastSeenSeq,
} = sessionSlice.selectors;
