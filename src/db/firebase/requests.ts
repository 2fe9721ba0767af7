import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  updateDoc,
  where,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import {COLLECTIONS} from '@ledger/documents/collections';
import type {Entry} from '@ledger/documents/entries';
import {
  toEntry,
  toFund,
  toGuest,
  toMembership,
} from '@ledger/documents/snapshots';
import type {Database} from '../Backend';
import {awaitResponse} from './awaitResponse';
import type {Listeners} from './listeners';

const PAGE_SIZE = 500;
const PAGE_TIMEOUT_MS = 60_000;

type Requests = Omit<Database, keyof Listeners>;

/**
 * Uses the Lite SDK: the full SDK answers a one-off read from an active listener,
 * so it could not confirm what that listener reported.
 */
export function createRequests(firestore: Firestore): Requests {
  const getFundRef = (fundId: string) =>
    doc(firestore, COLLECTIONS.funds, fundId);

  return {
    async fetchFund(fundId) {
      return toFund(await awaitResponse(getDoc(getFundRef(fundId))));
    },

    async fetchMembership(fundId, userId) {
      const snapshot = await awaitResponse(
        getDoc(doc(getFundRef(fundId), COLLECTIONS.memberships, userId)),
      );
      return snapshot.exists() ? toMembership(snapshot) : null;
    },

    async fetchPeople(fundId) {
      const [memberships, guests] = await awaitResponse(
        Promise.all([
          getDocs(collection(getFundRef(fundId), COLLECTIONS.memberships)),
          getDocs(collection(getFundRef(fundId), COLLECTIONS.guests)),
        ]),
      );
      return {
        memberships: memberships.docs.map(toMembership),
        guests: guests.docs.map(toGuest),
      };
    },

    async fetchEntries(fundId, fromSeq, onProgress) {
      const firstPage = query(
        collection(getFundRef(fundId), COLLECTIONS.entries),
        where('seq', '>=', fromSeq),
        orderBy('seq'),
        limit(PAGE_SIZE),
      );
      const entries: Entry[] = [];
      // A document cursor, unlike a seq, does not skip a repeated seq.
      let cursor: QueryDocumentSnapshot | undefined;
      do {
        const page = cursor ? query(firstPage, startAfter(cursor)) : firstPage;
        const {docs} = await awaitResponse(getDocs(page), PAGE_TIMEOUT_MS);
        entries.push(...docs.map(toEntry));
        onProgress(entries.length);
        cursor = docs[PAGE_SIZE - 1];
      } while (cursor);
      return entries;
    },

    updateDisplayName: (userId, displayName) =>
      awaitResponse(
        updateDoc(doc(firestore, COLLECTIONS.users, userId), {displayName}),
      ),
  };
}
