import {
  collection,
  collectionGroup,
  disableNetwork,
  doc,
  enableNetwork,
  limit,
  onSnapshot,
  onSnapshotsInSync,
  orderBy,
  query,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import {COLLECTIONS} from '@ledger/documents/collections';
import {parseProfile} from '@ledger/documents/people';
import {
  toEntry,
  toFund,
  toGuest,
  toMembership,
} from '@ledger/documents/snapshots';
import type {Observer} from '@utils/subscribeWithRetry';
import type {Unsubscribe} from '@utils/unsubscribe';
import type {Database, EntryWindow, FundView} from '../Backend';

// Without metadata events, a listener is not told when cached data is confirmed.
const WITH_METADATA = {includeMetadataChanges: true};

export type Listeners = Pick<
  Database,
  Extract<keyof Database, `watch${string}`> | 'reconnectListeners'
>;

interface QueryMirror<Value> {
  values: readonly Value[];
  isFromServer: boolean;
  unsubscribe: Unsubscribe;
}

/** Mirrors the results of `source`, parsing only the documents that change. */
function mirrorQuery<Value>(
  source: Query,
  parse: (document: DocumentSnapshot) => Value,
  observer: Observer<void>,
): QueryMirror<Value> {
  const mirror: QueryMirror<Value> = {
    values: [],
    isFromServer: false,
    unsubscribe: onSnapshot(source, WITH_METADATA, {
      next(snapshot) {
        const changes = snapshot.docChanges();
        const values = [...mirror.values];
        for (const change of changes) {
          if (change.type !== 'added') {
            values.splice(change.oldIndex, 1);
          }
          if (change.type !== 'removed') {
            values.splice(change.newIndex, 0, parse(change.doc));
          }
        }
        mirror.values = changes.length > 0 ? values : mirror.values;
        mirror.isFromServer = !snapshot.metadata.fromCache;
        observer.next();
      },
      error: observer.error,
    }),
  };
  return mirror;
}

function watchFund(
  firestore: Firestore,
  fundId: string,
  window: EntryWindow,
  observer: Observer<FundView>,
): Unsubscribe {
  const fundRef = doc(firestore, COLLECTIONS.funds, fundId);
  let fundSnapshot: DocumentSnapshot | null = null;
  let hasChanged = false;
  const changeObserver: Observer<void> = {
    next() {
      hasChanged = true;
    },
    error: observer.error,
  };

  const unsubscribeFund = onSnapshot(fundRef, WITH_METADATA, {
    next(snapshot) {
      fundSnapshot = snapshot;
      hasChanged = true;
    },
    error: observer.error,
  });
  const entriesQuery = query(
    collection(fundRef, COLLECTIONS.entries),
    where('seq', '>=', window.fromSeq),
    orderBy('seq'),
    limit(window.limit),
  );
  const entries = mirrorQuery(entriesQuery, toEntry, changeObserver);
  const memberships = mirrorQuery(
    collection(fundRef, COLLECTIONS.memberships),
    toMembership,
    changeObserver,
  );
  const guests = mirrorQuery(
    collection(fundRef, COLLECTIONS.guests),
    toGuest,
    changeObserver,
  );
  const mirrors = [entries, memberships, guests];

  // The four listeners fire separately for one commit, and from the cache while offline.
  const unsubscribeSync = onSnapshotsInSync(firestore, () => {
    if (
      hasChanged &&
      fundSnapshot &&
      !fundSnapshot.metadata.fromCache &&
      mirrors.every(mirror => mirror.isFromServer)
    ) {
      hasChanged = false;
      observer.next({
        fund: toFund(fundSnapshot),
        entries: entries.values,
        people: {memberships: memberships.values, guests: guests.values},
      });
    }
  });

  return () => {
    unsubscribeSync();
    unsubscribeFund();
    mirrors.forEach(mirror => mirror.unsubscribe());
  };
}

export function createListeners(firestore: Firestore): Listeners {
  return {
    // On React Native the SDK is not told of network changes. It would wait for
    // a dead connection to time out, or for a back-off of about a minute.
    async reconnectListeners() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },

    watchFund: (fundId, window, observer) =>
      watchFund(firestore, fundId, window, observer),

    watchProfile: (userId, observer) =>
      onSnapshot(doc(firestore, COLLECTIONS.users, userId), WITH_METADATA, {
        next(snapshot) {
          if (!snapshot.metadata.fromCache) {
            observer.next(
              snapshot.exists() ? parseProfile(snapshot.data()) : null,
            );
          }
        },
        error: observer.error,
      }),

    watchOwnMemberships: (userId, observer) =>
      onSnapshot(
        query(
          collectionGroup(firestore, COLLECTIONS.memberships),
          where('userId', '==', userId),
        ),
        WITH_METADATA,
        {
          next(snapshot) {
            if (!snapshot.metadata.fromCache) {
              observer.next(snapshot.docs.map(toMembership));
            }
          },
          error: observer.error,
        },
      ),
  };
}
