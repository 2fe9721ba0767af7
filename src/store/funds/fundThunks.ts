import type {CallableRequest} from '@ledger/api';
import {RequestError} from '@utils/RequestError';
import {callServer} from '../callServer';
import type {AppThunk} from '../types';
import {selectSyncActivity} from './fundSelectors';

/** Resolves to the fund id. Retrying with the same request creates one fund. */
export function createFund(
  request: CallableRequest<'createFund'>,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, {sessions}) => {
    const {funds} = sessions.requireCurrent();
    const {fundId} = await dispatch(callServer('createFund', request));
    funds.applyAccess({[fundId]: 'active'});
    return fundId;
  };
}

/** After a successful preview, `already-member` means that an earlier reply was lost. */
function ignoreAlreadyMember(error: unknown): void {
  if (!(error instanceof RequestError && error.reason === 'already-member')) {
    throw error;
  }
}

/** `fundId` comes from the preview of `code`. Safe to retry. */
export function joinFund(
  fundId: string,
  code: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {sessions}) => {
    const {funds} = sessions.requireCurrent();
    await dispatch(callServer('joinFund', {code, step: 'confirm'})).catch(
      ignoreAlreadyMember,
    );
    funds.applyAccess({[fundId]: 'active'});
  };
}

export function leaveFund(fundId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {sessions}) => {
    const {funds} = sessions.requireCurrent();
    await dispatch(callServer('leaveFund', {fundId}));
    funds.applyRemoval(fundId);
  };
}

/**
 * Deletes this device's copy and checkpoint of a fund whose `isMissing` is set,
 * and rejects for any other. Its unsent drafts become Failed.
 */
export function forgetFund(fundId: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {sessions}) => {
    if (!selectSyncActivity(getState(), fundId).isMissing) {
      throw new Error(`Fund ${fundId} is not missing`);
    }
    await sessions.requireCurrent().funds.forgetFund(fundId);
  };
}

/** Reads the fund's cache ahead of its turn. */
export function loadFund(fundId: string): AppThunk {
  return (_dispatch, _getState, {sessions}) => {
    void sessions.current?.funds.getSync(fundId)?.start();
  };
}

/** Tells sync which fund is on screen. */
export function openFund(fundId: string): AppThunk {
  return (_dispatch, _getState, {sessions}) =>
    sessions.current?.funds.openFund(fundId);
}

/** Starts a full audit; follow it with `selectSyncActivity`. */
export function recheckFund(fundId: string): AppThunk {
  return (_dispatch, _getState, {sessions}) =>
    sessions.current?.funds.getSync(fundId)?.requestAudit();
}
