import type {CallableRequest} from '@ledger/api';
import {assertOnline, callServer} from '../callServer';
import type {AppThunk} from '../types';
import {setProfile} from './sessionSlice';

export function signIn(
  request: CallableRequest<'confirmSignInCode'>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const {token} = await dispatch(callServer('confirmSignInCode', request));
    await services.auth.signInWithToken(token);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {services}) => services.auth.signOut();
}

export function updateDisplayName(
  displayName: string,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {sessions}) => {
    assertOnline(getState());
    const {context} = sessions.requireCurrent();
    await context.database.updateDisplayName(context.userId, displayName);
    const {profile} = context.getState().session;
    if (profile) {
      context.dispatch(setProfile({...profile, displayName}));
    }
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {sessions}) => {
    assertOnline(getState());
    await sessions.requireCurrent().deleteAccount();
  };
}
