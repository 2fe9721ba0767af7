import {parseEntry, type Entry} from './entries';
import {parseFund, type Fund} from './funds';
import {
  parseGuest,
  parseMembership,
  type Guest,
  type Membership,
} from './people';

/** What the document snapshots of every Firestore SDK have in common. */
interface StoredDocument {
  id: string;
  ref: {parent: {parent: {id: string} | null}};
  data(): Record<string, unknown> | undefined;
}

// Ids come from the document path, which an edit of the document cannot change.

export function toFund(document: StoredDocument): Fund | null {
  const data = document.data();
  return data ? parseFund(document.id, data) : null;
}

export function toEntry(document: StoredDocument): Entry {
  return parseEntry({...document.data(), clientId: document.id});
}

export function toMembership(document: StoredDocument): Membership {
  return parseMembership({
    ...document.data(),
    fundId: document.ref.parent.parent?.id,
    userId: document.id,
  });
}

export function toGuest(document: StoredDocument): Guest {
  return parseGuest({...document.data(), id: document.id});
}
