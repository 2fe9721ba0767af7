import {INVALID_SEQ, isSameEntry, type Entry} from '../documents/entries';
import {
  HEAD_FAULT,
  isSameFault,
  TERMS_FAULT,
  type Alarm,
  type Checkpoint,
  type Fault,
} from './faults';
import {findForbiddenEntry} from './forbiddenEntries';
import {getHeadCheckpoint, type Fund} from '../documents/funds';
import type {FundPeople} from '../documents/people';
import {listOrganizerIds} from '../recording/roles';
import {getValidPrefix, verifyFundInSlices} from './verify';

const RECENT_HEAD_COUNT = 4;

export type IntegrityStatus = 'verified' | 'pending' | 'broken';

export interface Verdict {
  /** What this device found. It outranks the alarm. */
  fault: Fault | null;
  /** Remembered until `checkFund` answers that it has cleared. */
  alarm: Alarm | null;
  checkedAt: number;
  /** Null while an audit, with the server's check of the seal, is outstanding. */
  auditedAt: number | null;
  /**
   * Heads seen since the last clean audit: the first and the most recent. Only
   * the server can tell which are sealed, so `checkFund` judges them.
   */
  witnessedHeads: readonly Checkpoint[];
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

/** Whether `next` shows a new, changed or cleared fault or alarm. */
export function hasVerdictChanged(previous: Replica, next: Replica): boolean {
  return (
    !isSameFault(previous.verdict.fault, next.verdict.fault) ||
    !isSameFault(previous.verdict.alarm, next.fund.alarm)
  );
}

/** The index in `known` from which `snapshot` replaces the entries. */
function findWindowIndex(
  known: readonly Entry[],
  {entries: [first], fromSeq}: FundSnapshot,
): number {
  if (fromSeq === 1) {
    return 0;
  }
  const index = known.findIndex(({seq, clientId}) =>
    seq === INVALID_SEQ ? clientId === first?.clientId : seq >= fromSeq,
  );
  return index === -1 ? known.length : index;
}

/** Keeps the identity of unchanged entries, and of `known` itself if none changed. */
function mergeEntries(
  known: readonly Entry[],
  snapshot: FundSnapshot,
): readonly Entry[] {
  const startIndex = findWindowIndex(known, snapshot);
  const windowEntries = snapshot.entries.map((entry, offset) => {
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

/** Keeps the identity of unchanged documents, so that they are neither drawn nor stored again. */
function reuseIfEqual<Value>(known: Value | undefined, latest: Value): Value {
  const isEqual =
    known === latest || JSON.stringify(known) === JSON.stringify(latest);
  return known && isEqual ? known : latest;
}

function addWitnessedHead(
  heads: readonly Checkpoint[],
  fund: Fund,
): readonly Checkpoint[] {
  const head = getHeadCheckpoint(fund);
  if (heads.some(({hash, seal}) => hash === head.hash && seal === head.seal)) {
    return heads;
  }
  const recentHeads = [...heads.slice(1), head].slice(-RECENT_HEAD_COUNT);
  return [...heads.slice(0, 1), ...recentHeads];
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
  const chainFault = await verifyFundInSlices(
    {
      fund,
      entries,
      checkpoints,
      organizerIds: snapshot.arePeopleAtHead
        ? listOrganizerIds(people.memberships)
        : null,
      validPrefix:
        previous && shouldReuseHashes
          ? {
              currency: previous.fund.currency,
              entries: getValidPrefix(previous.entries, previous.verdict.fault),
            }
          : undefined,
    },
    pause,
  );
  const fault =
    chainFault ??
    (findForbiddenEntry(fund.founding, entries) ? TERMS_FAULT : null);
  // A snapshot whose organizers were not compared cannot clear a fault in them.
  const isTermsFaultUnresolved =
    !snapshot.arePeopleAtHead &&
    isSameFault(previous?.verdict.fault ?? null, TERMS_FAULT);
  return {
    fund: reuseIfEqual(previous?.fund, fund),
    entries,
    people: {
      memberships: reuseIfEqual(
        previous?.people.memberships,
        people.memberships,
      ),
      guests: reuseIfEqual(previous?.people.guests, people.guests),
    },
    verified: previous?.verified ?? null,
    verdict: {
      fault: fault ?? (isTermsFaultUnresolved ? TERMS_FAULT : null),
      alarm: fund.alarm ?? previous?.verdict.alarm ?? null,
      checkedAt: Date.now(),
      auditedAt: previous?.verdict.auditedAt ?? null,
      witnessedHeads: addWitnessedHead(
        previous?.verdict.witnessedHeads ?? [],
        fund,
      ),
    },
  };
}

export function updateVerdict(
  replica: Replica,
  changes: Partial<Verdict>,
): Replica {
  return {...replica, verdict: {...replica.verdict, ...changes}};
}

/** Keeps whatever the device has of `fund`, which the server no longer holds. */
export function markVanished(previous: Replica | null, fund: Fund): Replica {
  return {
    fund,
    entries: [],
    people: {memberships: [], guests: []},
    verified: null,
    ...previous,
    verdict: {
      alarm: null,
      witnessedHeads: [],
      ...previous?.verdict,
      fault: HEAD_FAULT,
      checkedAt: Date.now(),
      auditedAt: null,
    },
  };
}
