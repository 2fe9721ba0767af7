import {httpsCallable, type Functions} from 'firebase/functions';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@ledger/api';
import type {ServerApi} from '../Backend';
import {awaitResponse} from './awaitResponse';

// These may read a whole chain, or write to every fund of the user.
const LONG_TIMEOUTS_MS: Partial<Record<CallableName, number>> = {
  checkFund: 65_000,
  deleteAccount: 65_000,
};

export function createServerApi(functions: Functions): ServerApi {
  return {
    call<Name extends CallableName>(
      name: Name,
      request: CallableRequest<Name>,
    ) {
      const callable = httpsCallable<
        CallableRequest<Name>,
        CallableResponse<Name>
      >(functions, name);
      return awaitResponse(
        callable(request).then(({data}) => data),
        LONG_TIMEOUTS_MS[name],
      );
    },
  };
}
