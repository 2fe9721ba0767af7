import {isMoneyType, type Entry} from '../documents/entries';
import type {Founding} from '../documents/funds';
import {getSettingsChange} from '../documents/payloads';
import {requiresOrganizer, updateOrganizerIds} from '../recording/roles';

function findUnauthorizedEntry(
  founding: Founding,
  entries: readonly Entry[],
): Entry | undefined {
  const organizerIds = new Set([founding.createdBy]);
  for (const entry of entries) {
    if (!organizerIds.has(entry.actorId) && requiresOrganizer(entry)) {
      return entry;
    }
    const change = getSettingsChange(entry);
    if (change) {
      updateOrganizerIds(organizerIds, change);
    }
  }
  return undefined;
}

function findEntryAfterArchive(entries: readonly Entry[]): Entry | undefined {
  const archiveIndex = entries.findIndex(
    entry => getSettingsChange(entry)?.kind === 'archive',
  );
  return archiveIndex === -1 ? undefined : entries[archiveIndex + 1];
}

function findInvalidReversal(entries: readonly Entry[]): Entry | undefined {
  const reversedSeqs = new Set<number>();
  for (const entry of entries) {
    if (entry.reversesSeq === null) {
      continue;
    }
    const original = entries[entry.reversesSeq - 1];
    const isValid =
      original !== undefined &&
      isMoneyType(original.type) &&
      original.amountMinor === entry.amountMinor &&
      original.memberId === entry.memberId &&
      !reversedSeqs.has(original.seq);
    if (!isValid) {
      return entry;
    }
    reversedSeqs.add(original.seq);
  }
  return undefined;
}

/**
 * Finds an entry that the server should have refused, given the entries before
 * it. The server decides from stored documents, so it seals such an entry if a
 * role, the status or a reversed entry is altered for the duration of a call.
 * `entries` must be a verified chain.
 */
export function findForbiddenEntry(
  founding: Founding,
  entries: readonly Entry[],
): Entry | undefined {
  return (
    findUnauthorizedEntry(founding, entries) ??
    findEntryAfterArchive(entries) ??
    findInvalidReversal(entries)
  );
}
