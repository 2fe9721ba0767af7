import {toEntryContents} from '../recording/draftEffects';
import type {Draft} from '../recording/drafts';
import {findEntry, type Entry, type EntryContent} from '../documents/entries';
import {GENESIS_HASH, hashEntry} from '../integrity/hash';
import {getFault, type Replica} from '../integrity/replica';
import {getMoneyEffect} from './totals';

export type LinkStatus = 'valid' | 'failing' | 'unverified';

/** Negative for spending and for the reversal of a pledge or contribution; null without a money effect. */
export function getSignedAmount(
  content: EntryContent,
  entries: readonly Entry[],
): number | null {
  const effect = getMoneyEffect(content, entries);
  if (effect === null) {
    return null;
  }
  return effect.type === 'spending' ? -effect.amountMinor : effect.amountMinor;
}

/** For a correction, the amount of the replacement. */
export function getSignedDraftAmount(
  draft: Draft,
  entries: readonly Entry[],
): number | null {
  const contents = toEntryContents(draft, '', entries);
  const content = contents.at(-1);
  return content ? getSignedAmount(content, entries) : null;
}

/** Constant time unless tampering has made seq and index disagree. */
export function getEntryIndex(entries: readonly Entry[], entry: Entry): number {
  const index = entry.seq - 1;
  return entries[index] === entry ? index : entries.indexOf(entry);
}

/** Returns a function that gives the link status at an index of `replica.entries`. */
export function createLinkStatusLookup({
  entries,
  verdict,
  verified,
}: Replica): (index: number) => LinkStatus {
  const fault = getFault(verdict);
  if (fault === null) {
    return () => 'valid';
  }
  // A rehashed chain fails only at its head, but differs from the verified copy earlier.
  const rehashedEntry = verified?.entries.find(
    ({hash}, index) => entries[index]?.hash !== hash,
  );
  const failingSeqs = [
    fault.firstBadSeq ?? [],
    rehashedEntry?.seq ?? [],
  ].flat();
  if (failingSeqs.length === 0) {
    // Altered terms leave the chain intact; a bad seal puts all of it in doubt.
    return () => (fault.kind === 'content' ? 'valid' : 'unverified');
  }
  const failingIndex = Math.min(...failingSeqs) - 1;
  return index => {
    if (index === failingIndex) {
      return 'failing';
    }
    return index < failingIndex ? 'valid' : 'unverified';
  };
}

interface HashCheck {
  recomputedHash: string;
  isLinkValid: boolean;
  isContentValid: boolean;
}

/** Checks one entry against its own content and its predecessor. */
export function checkEntryHashes(
  entry: Entry,
  entries: readonly Entry[],
  currency: string,
): HashCheck {
  const recomputedHash = hashEntry(entry, currency);
  const expectedPrevHash =
    entry.seq === 1 ? GENESIS_HASH : findEntry(entries, entry.seq - 1)?.hash;
  return {
    recomputedHash,
    isLinkValid: entry.prevHash === expectedPrevHash,
    isContentValid: !entry.isMalformed && recomputedHash === entry.hash,
  };
}
