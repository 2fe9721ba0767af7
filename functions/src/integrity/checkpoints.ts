import {findEntry, type Entry} from '@ledger/documents/entries';
import type {Checkpoint} from '@ledger/integrity/faults';
import {getHeadCheckpoint, type Fund} from '@ledger/documents/funds';
import type {FundCopy} from '@ledger/integrity/replica';
import {isAuthenticCheckpoint, type SealKeys} from './seal';

const MAX_ALARM_CHECKPOINT_COUNT = 10;

/** The head of `fund` and the checkpoints in its alarm. Their seals are not checked. */
export function listStoredCheckpoints(fund: Fund): Checkpoint[] {
  return [getHeadCheckpoint(fund), ...(fund.alarm?.checkpoints ?? [])];
}

export function isHeadAuthentic(sealKeys: SealKeys, fund: Fund): boolean {
  return isAuthenticCheckpoint(sealKeys, fund.id, getHeadCheckpoint(fund));
}

/** The distinct, authentic checkpoints of `fund` and `reported`, highest seq first. */
export function listAuthenticCheckpoints(
  sealKeys: SealKeys,
  fund: Fund,
  reported: readonly Checkpoint[],
): Checkpoint[] {
  const checkpointsByHash = new Map(
    [...reported, ...listStoredCheckpoints(fund)]
      .filter(checkpoint =>
        isAuthenticCheckpoint(sealKeys, fund.id, checkpoint),
      )
      .map(checkpoint => [checkpoint.hash, checkpoint]),
  );
  return [...checkpointsByHash.values()].sort(
    (first, second) =>
      second.seq - first.seq || first.hash.localeCompare(second.hash),
  );
}

export function listContradictedCheckpoints(
  fund: Fund,
  entries: readonly Entry[],
  checkpoints: readonly Checkpoint[],
): Checkpoint[] {
  return checkpoints.filter(
    ({seq, hash}) =>
      seq > fund.headSeq || (seq > 0 && findEntry(entries, seq)?.hash !== hash),
  );
}

/**
 * The authentic checkpoints that `fund` no longer proves: those that the chain
 * contradicts and, if the head is not authentic, the highest. Without that
 * one, altering the seal first would hide a later rollback.
 */
export function listAlarmCheckpoints(
  sealKeys: SealKeys,
  {fund, entries}: FundCopy,
  reported: readonly Checkpoint[],
): Checkpoint[] {
  const authentic = listAuthenticCheckpoints(sealKeys, fund, reported);
  const contradicted = listContradictedCheckpoints(fund, entries, authentic);
  const checkpoints = isHeadAuthentic(sealKeys, fund)
    ? contradicted
    : [...new Set([...contradicted, ...authentic.slice(0, 1)])];
  return checkpoints.slice(0, MAX_ALARM_CHECKPOINT_COUNT);
}
