import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Entry} from '@ledger/documents/entries';
import type {Fund, FundDetails} from '@ledger/documents/funds';
import type {Replica} from '@ledger/integrity/replica';
import {selectLastSeenSeq, selectUserId} from '../session/sessionSlice';
import type {RootState} from '../types';
import {IDLE_ACTIVITY, type FundState, type SyncActivity} from './fundsSlice';

const NO_ENTRIES: readonly Entry[] = [];

export function selectFundState(
  state: RootState,
  fundId: string,
): FundState | undefined {
  return state.funds.byId[fundId];
}

export function selectFund(state: RootState, fundId: string): Fund | undefined {
  return selectFundState(state, fundId)?.fund;
}

function getFundDetails(fund: Fund): FundDetails {
  return {
    id: fund.id,
    name: fund.name,
    description: fund.description,
    targetMinor: fund.targetMinor,
    currency: fund.currency,
    deadline: fund.deadline,
    status: fund.status,
    inviteCode: fund.inviteCode,
  };
}

export const selectFundDetails = createSelector(
  [selectFund],
  fund => fund && getFundDetails(fund),
);

export function selectFundByNonce(
  state: RootState,
  nonce: string,
): Fund | undefined {
  return Object.values(state.funds.byId).find(
    ({fund}) => fund.founding.nonce === nonce,
  )?.fund;
}

/** Undefined until the fund's entries are in memory. */
export function selectReplica(
  state: RootState,
  fundId: string,
): Replica | undefined {
  const fundState = selectFundState(state, fundId);
  return fundState && 'entries' in fundState ? fundState : undefined;
}

export function selectEntries(
  state: RootState,
  fundId: string,
): readonly Entry[] {
  return selectReplica(state, fundId)?.entries ?? NO_ENTRIES;
}

export function selectSyncActivity(
  state: RootState,
  fundId: string,
): SyncActivity {
  return state.funds.activity[fundId] ?? IDLE_ACTIVITY;
}

/** Why the device has no copy of a fund to show. */
export function selectUnavailableReason(
  state: RootState,
  fundId: string,
): 'removed' | 'missing' | 'waiting' | 'loading' {
  const access = state.funds.access[fundId];
  const {isMissing, hasFailed} = selectSyncActivity(state, fundId);
  if (access === 'removed') {
    return 'removed';
  }
  if (isMissing || (access === undefined && state.funds.hasLoadedAccess)) {
    return 'missing';
  }
  return hasFailed || !state.app.isOnline ? 'waiting' : 'loading';
}

function areSameFunds(first: FundDetails[], second: FundDetails[]): boolean {
  return (
    first.length === second.length &&
    first.every((fund, index) => shallowEqual(fund, second[index]))
  );
}

/** Every fund that the device can show, newest first. */
export const selectFunds = createSelector(
  [(state: RootState) => state.funds.byId],
  fundsById =>
    Object.values(fundsById)
      .map(({fund}) => fund)
      .sort((first, second) => second.createdAt - first.createdAt)
      .map(getFundDetails),
  // A new entry must not redraw the list and the drawer, or replan the reminders.
  {memoizeOptions: {resultEqualityCheck: areSameFunds}},
);

/** Whether the server has listed the user's funds since the app started. */
export function selectHasLoadedFundList(state: RootState): boolean {
  return state.funds.hasLoadedAccess;
}

/** Funds that the user belongs to and whose first download is unfinished. */
export const selectDownloadingFundIds = createSelector(
  [(state: RootState) => state.funds],
  ({access, byId, activity}) =>
    Object.keys(access).filter(
      fundId =>
        access[fundId] === 'active' &&
        !byId[fundId] &&
        !activity[fundId]?.isMissing,
    ),
);

/** Entries that other people added since the user last looked. */
export const selectNewEntryCount = createSelector(
  [selectEntries, selectLastSeenSeq, selectUserId],
  (entries, lastSeenSeq, userId) =>
    lastSeenSeq === null
      ? 0
      : entries.slice(lastSeenSeq).filter(({actorId}) => actorId !== userId)
          .length,
);
