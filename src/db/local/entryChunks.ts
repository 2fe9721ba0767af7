import {parseEntry, type Entry} from '@ledger/documents/entries';
import type {ScopedStorage} from './ScopedStorage';

// About 130 kB of usual entries, and under 1 MB with the longest text allowed.
const CHUNK_SIZE = 250;

/** Returns null if a chunk is missing or incomplete. */
export async function readEntryChunks(
  storage: ScopedStorage,
  entryCount: number,
): Promise<Entry[] | null> {
  const entries: Entry[] = [];
  for (let start = 0; start < entryCount; start += CHUNK_SIZE) {
    const chunk = await storage.read(String(start / CHUNK_SIZE));
    if (!Array.isArray(chunk)) {
      return null;
    }
    entries.push(...chunk.map(parseEntry));
  }
  // An interrupted save can leave more entries than the summary counts.
  return entries.length >= entryCount ? entries.slice(0, entryCount) : null;
}

/** Writes only the chunks in which `entries` differs from `storedEntries`. */
export async function writeEntryChunks(
  storage: ScopedStorage,
  entries: readonly Entry[],
  storedEntries: readonly Entry[],
): Promise<void> {
  for (let start = 0; start < entries.length; start += CHUNK_SIZE) {
    const chunk = entries.slice(start, start + CHUNK_SIZE);
    if (
      chunk.some((entry, offset) => entry !== storedEntries[start + offset])
    ) {
      await storage.write({[start / CHUNK_SIZE]: chunk});
    }
  }
}
