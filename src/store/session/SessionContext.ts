import type {UnknownAction} from '@reduxjs/toolkit';
import type {Database, ServerApi} from '@db/Backend';
import type {UserStorage} from '@db/local/userStorage';
import type {ErrorContext} from '@services/crashReporter/CrashReporter';
import type {RootState} from '../types';

/** What the background work of one signed-in user may use. */
export interface SessionContext {
  userId: string;
  server: ServerApi;
  database: Database;
  storage: UserStorage;
  /** Does nothing once the session has ended. */
  dispatch(action: UnknownAction): void;
  /** Keeps returning this session's last state once it has ended. */
  getState(): RootState;
  reportError(error: unknown, context: ErrorContext): void;
}
