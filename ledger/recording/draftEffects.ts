import {
  getReversedSeq,
  type Draft,
  type MoneyDraft,
  type SettingsDraft,
} from './drafts';
import {
  EMPTY_CONTENT,
  findEntry,
  type Entry,
  type EntryContent,
} from '../documents/entries';
import {deriveUuid, isGuestId} from '../ids';
import type {MoneyDetails, SettingsChange} from '../documents/payloads';
import type {Guest} from '../documents/people';

function toMoneyPayload(draft: MoneyDraft): MoneyDetails | null {
  const details: MoneyDetails = {};
  if (draft.paidOn !== null) {
    details.paidOn = draft.paidOn;
  }
  if (draft.type === 'spending' && draft.category !== null) {
    details.category = draft.category;
  }
  if (draft.correctsSeq !== null) {
    details.correctsSeq = draft.correctsSeq;
  }
  return Object.keys(details).length > 0 ? details : null;
}

function toSettingsPayload({change}: SettingsDraft): SettingsChange {
  return change.kind === 'rename'
    ? {kind: 'rename', personId: change.personId}
    : change;
}

/** The content of `draft` alone, without what a reversal copies from its original. */
export function toOwnContent(draft: Draft, actorId: string): EntryContent {
  const {clientId, createdAt, type} = draft;
  const content = {...EMPTY_CONTENT, clientId, createdAt, type, actorId};
  if (draft.type === 'settings') {
    return {...content, payload: toSettingsPayload(draft)};
  }
  if (draft.type === 'reversal') {
    return {...content, reversesSeq: draft.reversesSeq, memo: draft.memo};
  }
  const money = {
    ...content,
    amountMinor: draft.amountMinor,
    memo: draft.memo,
    payload: toMoneyPayload(draft),
  };
  return draft.type === 'spending'
    ? {...money, recipient: draft.recipient, receiptNote: draft.receiptNote}
    : {...money, memberId: draft.memberId};
}

/** The entries that `draft` yields, in order. The last has the draft's clientId. */
export function toEntryContents(
  draft: Draft,
  actorId: string,
  entries: readonly Entry[],
): [EntryContent] | [reversal: EntryContent, replacement: EntryContent] {
  const content = toOwnContent(draft, actorId);
  const reversedSeq = getReversedSeq(draft);
  const original =
    reversedSeq === null ? undefined : findEntry(entries, reversedSeq);
  if (!original) {
    return [content];
  }
  const reversal: EntryContent = {
    ...content,
    ...EMPTY_CONTENT,
    type: 'reversal',
    reversesSeq: original.seq,
    amountMinor: original.amountMinor,
    memberId: original.memberId,
  };
  return draft.type === 'reversal'
    ? [{...reversal, memo: draft.memo}]
    : [
        {...reversal, clientId: deriveUuid(draft.clientId, 'reversal')},
        content,
      ];
}

/** The guest that `draft` adds or renames, in its resulting state; null if none. */
export function getChangedGuest(
  draft: Draft,
  guests: ReadonlyMap<string, Guest>,
): Guest | null {
  if (draft.type === 'settings' && draft.change.kind === 'rename') {
    const {personId, displayName} = draft.change;
    const guest = guests.get(personId);
    return guest
      ? {
          id: personId,
          displayName,
          formerNames: [...guest.formerNames, guest.displayName],
        }
      : null;
  }
  if (draft.type !== 'pledge' && draft.type !== 'contribution') {
    return null;
  }
  const {memberId, guestName} = draft;
  const isNewGuest =
    memberId !== null && isGuestId(memberId) && !guests.has(memberId);
  return isNewGuest && guestName !== null
    ? {id: memberId, displayName: guestName, formerNames: []}
    : null;
}
