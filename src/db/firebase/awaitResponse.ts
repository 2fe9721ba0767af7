import * as v from 'valibot';
import {refusalSchema} from '@ledger/api';
import {RequestError} from '@utils/RequestError';

const REQUEST_TIMEOUT_MS = 20_000;

const firebaseErrorSchema = v.object({
  code: v.string(),
  details: v.fallback(v.optional(refusalSchema), undefined),
});

function toRequestError(error: unknown): RequestError {
  const result = v.safeParse(firebaseErrorSchema, error);
  const {code, details} = result.success ? result.output : {};
  return new RequestError(details?.reason ?? 'unreachable', {
    code,
    retryAfterSeconds: details?.retryAfterSeconds,
  });
}

/** Rejects with a `RequestError`. A timeout does not cancel `request`. */
export function awaitResponse<Value>(
  request: Promise<Value>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new RequestError('unreachable', {code: 'deadline-exceeded'})),
      timeoutMs,
    );
    request
      .then(resolve, error => reject(toRequestError(error)))
      .finally(() => clearTimeout(timer));
  });
}
