import type {Database} from '@db/Backend';
import type {Observer} from '@utils/subscribeWithRetry';
import type {Unsubscribe} from '@utils/unsubscribe';

interface Listener {
  source: 'fund' | 'memberships';
  hasSnapshot: boolean;
}

export interface ListenerTracker {
  hasFundListener(): boolean;
  /** Whether every fund and membership listener has had its first snapshot. */
  areListenersAttached(): boolean;
}

/**
 * Wraps `database` so that a test can wait for its listeners. The Firestore
 * emulator never delivers a write that commits while a listener attaches.
 */
export function trackListeners(
  database: Database,
): ListenerTracker & {database: Database} {
  const listeners = new Set<Listener>();

  function subscribeTracked<Value>(
    source: Listener['source'],
    observer: Observer<Value>,
    subscribe: (trackedObserver: Observer<Value>) => Unsubscribe,
  ): Unsubscribe {
    const listener: Listener = {source, hasSnapshot: false};
    listeners.add(listener);
    const unsubscribe = subscribe({
      ...observer,
      next(value) {
        listener.hasSnapshot = true;
        observer.next(value);
      },
    });
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  }

  return {
    database: {
      ...database,
      watchFund: (fundId, window, observer) =>
        subscribeTracked('fund', observer, tracked =>
          database.watchFund(fundId, window, tracked),
        ),
      watchOwnMemberships: (userId, observer) =>
        subscribeTracked('memberships', observer, tracked =>
          database.watchOwnMemberships(userId, tracked),
        ),
    },
    hasFundListener: () => [...listeners].some(({source}) => source === 'fund'),
    areListenersAttached: () =>
      [...listeners].every(({hasSnapshot}) => hasSnapshot),
  };
}
