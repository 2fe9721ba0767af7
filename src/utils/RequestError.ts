import type {Refusal} from '@ledger/api';

export type RequestFailure = Refusal['reason'] | 'offline' | 'unreachable';

/** A server request that was refused, or that got no usable answer. */
export class RequestError extends Error {
  readonly reason: RequestFailure;
  readonly retryAfterSeconds: number | undefined;
  /** The Firebase error code, such as `functions/internal`. */
  readonly code: string | undefined;

  constructor(
    reason: RequestFailure,
    details: {retryAfterSeconds?: number; code?: string} = {},
  ) {
    super(`Request failed with reason "${reason}"`);
    this.name = 'RequestError';
    this.reason = reason;
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.code = details.code;
  }
}
