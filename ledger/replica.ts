import {isSameEntry, type Entry} from './entries';
import {isSameFault, type Alarm, type Checkpoint, type Fault} from './faults';
import type {Fund} from './funds';
import type {FundPeople} from './people';
import {listOrganizerIds} from './roles';
import {getValidPrefix, verifyFundInSlices} from './verify';

export interface Verdict {
  /** What this device found. It outranks the alarm. */
  fault: Fault | null;
  /** Remembered until `checkFund` answers that it has cleared. */
  alarm: Alarm | null;
  checkedAt: number;
  /** Null while an audit, with the server's check of the seal, is outstanding. */
  auditedAt: number | null;
}

export interface FundCopy {
  fund: Fund;
  entries: readonly Entry[];
}

/** A device's copy of a fund as the server last showed it, with its verdict. */
export interface Replica extends FundCopy {
  people: FundPeople;
  verdict: Verdict;
  /** The last copy that verified. While Broken, it holds the originals. */
  verified: FundCopy | null;
}

/** The fund with all of its entries from `fromSeq` on. */
export interface FundSnapshot extends FundCopy {
  fromSeq: number;
  people: FundPeople;
  /** False if a commit landed between the reads of `fund` and `people`. */
  arePeopleAtHead: boolean;
}

export function getFault({fault, alarm}: Verdict): Fault | null {
  return fault ?? alarm;
}

export function isVerified(verdict: Verdict): boolean {
  return getFault(verdict) === null && verdict.auditedAt !== null;
}

/** Whether `next` shows a new or cleared fault, or a new or deleted alarm. */
export function hasVerdictChanged(previous: Replica, next: Replica): boolean {
  return (
    !isSameFault(previous.verdict.fault, next.verdict.fault) ||
    (previous.verdict.alarm === null) !== (next.fund.alarm === null)
  );
}

/** Keeps the identity of unchanged entries, and of `known` itself if none changed. */
function mergeEntries(
  known: readonly Entry[],
  {entries, fromSeq}: FundSnapshot,
): readonly Entry[] {
  const windowIndex = known.findIndex(entry => entry.seq >= fromSeq);
  const startIndex = windowIndex === -1 ? known.length : windowIndex;
  const windowEntries = entries.map((entry, offset) => {
    const knownEntry = known[startIndex + offset];
    return knownEntry && isSameEntry(knownEntry, entry) ? knownEntry : entry;
  });
  const isUnchanged =
    startIndex + windowEntries.length === known.length &&
    windowEntries.every(
      (entry, offset) => entry === known[startIndex + offset],
    );
  return isUnchanged ? known : known.slice(0, startIndex).concat(windowEntries);
}

interface VerificationOptions {
  checkpoints: readonly Checkpoint[];
  /** An audit sets this to false, to rehash everything. */
  shouldReuseHashes: boolean;
  pause: () => Promise<void>;
}

/** Applies `snapshot` to `previous` and verifies the whole resulting chain. */
export async function verifySnapshot(
  previous: Replica | null,
  snapshot: FundSnapshot,
  {checkpoints, shouldReuseHashes, pause}: VerificationOptions,
): Promise<Replica> {
  const {fund, people} = snapshot;
  const entries = mergeEntries(previous?.entries ?? [], snapshot);
  const fault = await verifyFundInSlices(
    {
      fund,
      entries,
      checkpoints,
      organizerIds: snapshot.arePeopleAtHead
        ? listOrganizerIds(people.memberships)
        : null,
      alreadyHashed:
        previous && shouldReuseHashes
          ? {
              currency: previous.fund.currency,
              entries: getValidPrefix(previous.entries, previous.verdict.fault),
            }
          : undefined,
    },
    pause,
  );
  return {
    fund,
    entries,
    people,
    verified: previous?.verified ?? null,
    verdict: {
      fault,
      alarm: fund.alarm ?? previous?.verdict.alarm ?? null,
      checkedAt: Date.now(),
      auditedAt: previous?.verdict.auditedAt ?? null,
    },
  };
}

export function updateVerdict(
  replica: Replica,
  changes: Partial<Verdict>,
): Replica {
  return {...replica, verdict: {...replica.verdict, ...changes}};
}
