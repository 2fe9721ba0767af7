import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {INVALID_SEQ, parseEntry, type Entry} from '@ledger/entries';
import {parseFund, type Fund} from '@ledger/funds';
import {
  parseGuest,
  parseMembership,
  type Guest,
  type Membership,
} from '@ledger/people';

// Ids come from the document's path: no hash covers their stored copies.

export function toFund(snapshot: DocumentSnapshot): Fund | null {
  const document = snapshot.data();
  return document ? parseFund(snapshot.id, document) : null;
}

export function toEntry(snapshot: DocumentSnapshot): Entry {
  return {...parseEntry(snapshot.data()), clientId: snapshot.id};
}

/**
 * Sorts by seq, with invalid values last. A query ordered by seq would omit a
 * document that lacks the field.
 */
export function toSortedEntries(
  snapshots: readonly DocumentSnapshot[],
): Entry[] {
  const getSortKey = ({seq}: Entry): number =>
    seq === INVALID_SEQ ? Number.MAX_SAFE_INTEGER : seq;
  return snapshots
    .map(toEntry)
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

export function toMembership(snapshot: DocumentSnapshot): Membership {
  return parseMembership({
    ...snapshot.data(),
    fundId: snapshot.ref.parent.parent?.id,
    userId: snapshot.id,
  });
}

export function toGuest(snapshot: DocumentSnapshot): Guest {
  return parseGuest({...snapshot.data(), id: snapshot.id});
}
