import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@ledger/api';
import {RequestError} from '@utils/RequestError';
import type {AppThunk, RootState} from './types';

export function assertOnline(state: RootState): void {
  if (!state.app.isOnline) {
    throw new RequestError('offline');
  }
}

/** For actions that need a connection. Rejects with a `RequestError`. */
export function callServer<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
): AppThunk<Promise<CallableResponse<Name>>> {
  return async (_dispatch, getState, {services}) => {
    assertOnline(getState());
    return services.server.call(name, request);
  };
}
