import type * as v from 'valibot';
import {
  FUNCTIONS_REGION,
  type CallableName,
  type CallableResponse,
  type Refusal,
  type REQUEST_SCHEMAS,
} from '@ledger/api';
import {getLoopbackUrl, PROJECT_ID, type Ports} from '../ports';

interface ErrorBody {
  status: string;
  message: string;
  details?: Refusal;
}

class CallableError extends Error {
  /** An `HttpsError` code, such as `permission-denied`. */
  readonly code: string;
  readonly details?: Refusal;

  constructor(name: CallableName, {status, message, details}: ErrorBody) {
    super(`${name} failed with ${status}: ${message}`);
    this.code = status.toLowerCase().replaceAll('_', '-');
    this.details = details;
  }
}

export interface CallableClient {
  call<Name extends CallableName>(
    name: Name,
    request: v.InferInput<(typeof REQUEST_SCHEMAS)[Name]>,
  ): Promise<CallableResponse<Name>>;
  /** Sends any request, with optional extra HTTP headers. */
  callUnchecked<Name extends CallableName>(
    name: Name,
    request: unknown,
    headers?: Record<string, string>,
  ): Promise<CallableResponse<Name>>;
}

/** Speaks the callable HTTP protocol, so that one process can hold many sessions. */
export function createCallableClient(
  ports: Ports,
  idToken?: string,
): CallableClient {
  const call: CallableClient['callUnchecked'] = async (
    name,
    request,
    headers,
  ) => {
    const response = await fetch(
      `${getLoopbackUrl(ports.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`,
      {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(idToken && {Authorization: `Bearer ${idToken}`}),
          ...headers,
        },
        body: JSON.stringify({data: request}),
      },
    );
    const {result, error} = await response.json();
    if (error) {
      throw new CallableError(name, error);
    }
    return result;
  };
  return {call, callUnchecked: call};
}
