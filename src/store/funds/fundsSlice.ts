import {
  createSlice,
  freeze,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {FundSummary} from '@db/local/FundCache';
import type {Membership} from '@ledger/documents/people';
import type {Replica} from '@ledger/integrity/replica';
import {setUser} from '../session/sessionSlice';

/** A cached fund is a summary until its entries have been read from disk. */
export type FundState = FundSummary | Replica;

export interface SyncActivity {
  /** An audit is requested or running. */
  isAuditing: boolean;
  /** A listener reported something that a direct read has yet to confirm. */
  isConfirming: boolean;
  /** Share of the current download that has arrived, from 0 to 1. */
  progress: number;
  /** The last attempt failed and a retry is scheduled. */
  hasFailed: boolean;
  /** The server no longer has the fund, or the user's membership of it. */
  isMissing: boolean;
}

export const IDLE_ACTIVITY: SyncActivity = {
  isAuditing: false,
  isConfirming: false,
  progress: 0,
  hasFailed: false,
  isMissing: false,
};

interface FundsState {
  byId: Record<string, FundState>;
  activity: Record<string, SyncActivity>;
  /** The status of the user's own memberships. */
  access: Record<string, Membership['status']>;
  hasLoadedAccess: boolean;
}

const initialState: FundsState = {
  byId: {},
  activity: {},
  access: {},
  hasLoadedAccess: false,
};

export const fundsSlice = createSlice({
  name: 'funds',
  initialState,
  reducers: {
    setFundState(state, {payload}: PayloadAction<FundState>) {
      // A shallow freeze stops Immer from walking every entry.
      state.byId[payload.fund.id] = freeze(payload) as Draft<FundState>;
    },
    removeFundState(state, {payload: fundId}: PayloadAction<string>) {
      delete state.byId[fundId];
      delete state.activity[fundId];
    },
    updateActivity(
      state,
      {
        payload,
      }: PayloadAction<{fundId: string; changes: Partial<SyncActivity>}>,
    ) {
      const activity = state.activity[payload.fundId] ?? {...IDLE_ACTIVITY};
      state.activity[payload.fundId] = Object.assign(activity, payload.changes);
    },
    updateAccess(state, action: PayloadAction<FundsState['access']>) {
      Object.assign(state.access, action.payload);
      state.hasLoadedAccess = true;
    },
  },
  extraReducers: builder => builder.addCase(setUser, () => initialState),
});

export const {setFundState, removeFundState, updateActivity, updateAccess} =
  fundsSlice.actions;
