import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {INVALID_SEQ, type Entry} from '@ledger/documents/entries';
import {toEntry} from '@ledger/documents/snapshots';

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
