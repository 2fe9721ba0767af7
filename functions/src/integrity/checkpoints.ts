import {findEntry, type Entry} from '@ledger/entries';
import type {Checkpoint} from '@ledger/faults';
import {getHeadCheckpoint, type Fund} from '@ledger/funds';
import {hasValidSeal, type SealKeys} from './seal';

/** The head of `fund` and the checkpoints in its alarm. Their seals are not checked. */
export function listStoredCheckpoints(fund: Fund): Checkpoint[] {
  return [getHeadCheckpoint(fund), ...(fund.alarm?.checkpoints ?? [])];
}

/** The distinct, validly sealed checkpoints of `fund` and `reported`, highest seq first. */
export function listSealedCheckpoints(
  sealKeys: SealKeys,
  fund: Fund,
  reported: readonly Checkpoint[],
): Checkpoint[] {
  const checkpointsByHash = new Map(
    [...reported, ...listStoredCheckpoints(fund)]
      .filter(checkpoint => hasValidSeal(sealKeys, fund.id, checkpoint))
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
