import {isSameDay} from 'date-fns/isSameDay';
import {getEntryTime, type Entry} from '@ledger/documents/entries';
import type {QueuedDraft} from '@store/drafts/draftsSlice';

export type ListItem = Entry | QueuedDraft;

/** A seq can repeat in a Broken fund; a clientId is a document id and cannot. */
export function getItemKey(item: ListItem): string {
  return 'draft' in item ? item.draft.clientId : item.clientId;
}

export function getItemType(item: ListItem): 'draft' | 'entry' {
  return 'draft' in item ? 'draft' : 'entry';
}

export function getItemTime(item: ListItem): number {
  return 'draft' in item ? item.draft.createdAt : getEntryTime(item);
}

export function areOnSameDay(
  item: ListItem,
  other: ListItem | undefined,
): boolean {
  return (
    other !== undefined && isSameDay(getItemTime(item), getItemTime(other))
  );
}
