import {getRetryDelayMs} from './RetryingTask';
import type {Unsubscribe} from './unsubscribe';

export interface Observer<Value> {
  next(value: Value): void;
  error(error: unknown): void;
}

/** A Firestore listener ends at its first error; this attaches it again with back-off. */
export function subscribeWithRetry<Value>(
  subscribe: (observer: Observer<Value>) => Unsubscribe,
  observer: Observer<Value>,
): Unsubscribe {
  let failureCount = 0;
  let cancel: Unsubscribe;

  function attachListener(): void {
    cancel = subscribe({
      next(value) {
        failureCount = 0;
        observer.next(value);
      },
      error(error) {
        cancel();
        failureCount += 1;
        const timer = setTimeout(attachListener, getRetryDelayMs(failureCount));
        cancel = () => clearTimeout(timer);
        observer.error(error);
      },
    });
  }

  attachListener();
  return () => cancel();
}
