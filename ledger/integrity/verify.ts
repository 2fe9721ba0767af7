import {INVALID_SEQ, isSameEntry, type Entry} from '../documents/entries';
import {TERMS_FAULT, type Checkpoint, type Fault} from './faults';
import type {FundHeader} from '../documents/funds';
import {computeFundId, GENESIS_HASH, hashEntry} from './hash';
import {replaySettings, SETTINGS_FIELDS} from '../terms';

const ENTRIES_PER_SLICE = 25;

type ChainPosition = Pick<Checkpoint, 'seq' | 'hash'>;

export interface VerificationInput {
  fund: FundHeader;
  /** In seq order. */
  entries: readonly Entry[];
  /** Heads seen earlier, which the chain must still contain. */
  checkpoints: readonly ChainPosition[];
  /** Null when unknown, or not read at the same head as `fund`. */
  organizerIds: readonly string[] | null;
  /** Leading entries that passed an earlier verification. Identical ones are not hashed again. */
  validPrefix?: {currency: string; entries: readonly Entry[]};
}

/** The index of the first entry that differs from `validPrefix` or follows it. */
function findStartIndex({
  fund,
  entries,
  validPrefix,
}: VerificationInput): number {
  if (validPrefix?.currency !== fund.currency) {
    return 0;
  }
  const changedIndex = entries.findIndex((entry, index) => {
    const validEntry = validPrefix.entries[index];
    return !validEntry || !isSameEntry(entry, validEntry);
  });
  return changedIndex === -1 ? entries.length : changedIndex;
}

function hasValidContent(entry: Entry, fund: FundHeader): boolean {
  return (
    !entry.isMalformed &&
    entry.fundId === fund.id &&
    hashEntry(entry, fund.currency) === entry.hash
  );
}

function getHashAt(entries: readonly Entry[], seq: number): string | undefined {
  return seq === 0 ? GENESIS_HASH : entries[seq - 1]?.hash;
}

function findEntryFault(
  input: VerificationInput,
  startIndex: number,
  endIndex: number,
): Fault | null {
  let expectedSeq = startIndex + 1;
  for (const entry of input.entries.slice(startIndex, endIndex)) {
    if (entry.seq === INVALID_SEQ) {
      return {kind: 'content', firstBadSeq: expectedSeq};
    }
    if (entry.seq !== expectedSeq) {
      return {kind: 'gap', firstBadSeq: Math.min(entry.seq, expectedSeq)};
    }
    if (entry.prevHash !== getHashAt(input.entries, expectedSeq - 1)) {
      return {kind: 'link', firstBadSeq: expectedSeq};
    }
    if (!hasValidContent(entry, input.fund)) {
      return {kind: 'content', firstBadSeq: expectedSeq};
    }
    expectedSeq += 1;
  }
  return null;
}

function findHeadFault({
  fund,
  entries,
  checkpoints,
}: VerificationInput): Fault | null {
  const positions = [{seq: fund.headSeq, hash: fund.headHash}, ...checkpoints];
  if (positions.some(({seq}) => seq > entries.length)) {
    return {kind: 'headMismatch', firstBadSeq: entries.length + 1};
  }
  if (entries.length > fund.headSeq) {
    return {kind: 'headMismatch', firstBadSeq: fund.headSeq + 1};
  }
  const mismatch = positions.find(
    ({seq, hash}) => getHashAt(entries, seq) !== hash,
  );
  return mismatch
    ? {kind: 'headMismatch', firstBadSeq: mismatch.seq || null}
    : null;
}

function findTermsFault({
  fund,
  entries,
  organizerIds,
}: VerificationInput): Fault | null {
  const expected = replaySettings(fund.founding, entries);
  const hasExpectedOrganizers =
    organizerIds === null ||
    (new Set(organizerIds).size === expected.organizerIds.size &&
      organizerIds.every(id => expected.organizerIds.has(id)));
  const isValid =
    !fund.isMalformed &&
    computeFundId(fund.founding) === fund.id &&
    SETTINGS_FIELDS.every(field => fund[field] === expected.settings[field]) &&
    hasExpectedOrganizers;
  return isValid ? null : TERMS_FAULT;
}

function findFundFault(input: VerificationInput): Fault | null {
  return findHeadFault(input) ?? findTermsFault(input);
}

/** Returns the first fault, or null when the fund verifies. Never throws. */
export function verifyFund(input: VerificationInput): Fault | null {
  return (
    findEntryFault(input, findStartIndex(input), input.entries.length) ??
    findFundFault(input)
  );
}

/** As `verifyFund`, awaiting `pause` between slices so that the screen can draw. */
export async function verifyFundInSlices(
  input: VerificationInput,
  pause: () => Promise<void>,
): Promise<Fault | null> {
  for (
    let index = findStartIndex(input);
    index < input.entries.length;
    index += ENTRIES_PER_SLICE
  ) {
    const fault = findEntryFault(input, index, index + ENTRIES_PER_SLICE);
    if (fault) {
      return fault;
    }
    await pause();
  }
  return findFundFault(input);
}

/** The leading entries that passed every check of a verification that found `fault`. */
export function getValidPrefix(
  entries: readonly Entry[],
  fault: Fault | null,
): readonly Entry[] {
  return fault?.firstBadSeq ? entries.slice(0, fault.firstBadSeq - 1) : entries;
}
