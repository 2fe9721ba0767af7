import {findEntry, type Entry} from '../documents/entries';
import {getMoneyDetails} from '../documents/payloads';

interface RelatedEntry {
  relation: 'original' | 'reversal' | 'correction';
  entry: Entry;
}

/** A correction is committed directly after the reversal of its original. */
function findCorrection(
  reversal: Entry,
  entries: readonly Entry[],
): Entry | undefined {
  const next = findEntry(entries, reversal.seq + 1);
  return next && getMoneyDetails(next).correctsSeq === reversal.reversesSeq
    ? next
    : undefined;
}

/** The entry that `entry` reverses or corrects, and those that reverse or replace it. */
export function listRelatedEntries(
  entry: Entry,
  entries: readonly Entry[],
): RelatedEntry[] {
  const originalSeq = entry.reversesSeq ?? getMoneyDetails(entry).correctsSeq;
  const original =
    originalSeq === undefined ? undefined : findEntry(entries, originalSeq);
  const reversal = entries.find(({reversesSeq}) => reversesSeq === entry.seq);
  const candidates: Partial<RelatedEntry>[] = [
    {relation: 'original', entry: original},
    {relation: 'reversal', entry: reversal},
    {relation: 'correction', entry: findCorrection(reversal ?? entry, entries)},
  ];
  return candidates.filter(
    (candidate): candidate is RelatedEntry => candidate.entry !== undefined,
  );
}
