import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Unsubscribe} from '@utils/unsubscribe';
import type {rootReducer} from './rootReducer';
import type {Services} from './Services';
import type {SessionManager} from './session/SessionManager';

export interface ThunkContext {
  services: Services;
  sessions: SessionManager;
  /** Calls `listener` after each action. */
  subscribe(listener: () => void): Unsubscribe;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
