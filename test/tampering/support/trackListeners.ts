import type {Database} from '@db/Backend';
import type {Observer} from '@utils/subscribeWithRetry';
import type {Unsubscribe} from '@utils/unsubscribe';

/**
 * Tracks the listeners of `database` that await their first snapshot. On the
 * emulator, such a listener can miss a concurrent write.
 */
export function trackListeners(database: Database) {
  const attachingObservers = new Set<unknown>();

  function subscribeTracked<Value>(
    observer: Observer<Value>,
    subscribe: (trackedObserver: Observer<Value>) => Unsubscribe,
  ) {
    attachingObservers.add(observer);
    const unsubscribe = subscribe({
      ...observer,
      next(value) {
        attachingObservers.delete(observer);
        observer.next(value);
      },
    });
    return () => {
      attachingObservers.delete(observer);
      unsubscribe();
    };
  }

  const trackedDatabase: Database = {
    ...database,
    watchFund: (fundId, window, observer) =>
      subscribeTracked(observer, tracked =>
        database.watchFund(fundId, window, tracked),
      ),
    watchOwnMemberships: (userId, observer) =>
      subscribeTracked(observer, tracked =>
        database.watchOwnMemberships(userId, tracked),
      ),
  };
  return {
    database: trackedDatabase,
    areListenersAttached: () => attachingObservers.size === 0,
  };
}
