import {HEAD_FAULT, type Checkpoint} from '@ledger/integrity/faults';
import type {Fund} from '@ledger/documents/funds';
import {computeHmac, isSameHmac} from '../common/hmac';

/** The first key signs; every key verifies. */
export type SealKeys = readonly [string, ...string[]];

type Head = Pick<Fund, 'id' | 'headSeq' | 'headHash'>;

/** Proves that the server committed every entry up to the head. */
function computeSeal(key: string, {id, headSeq, headHash}: Head): string {
  return computeHmac(key, [id, headSeq, headHash]);
}

/** Proves only that the server committed the entry at the head. */
function computePartialSeal(
  key: string,
  {id, headSeq, headHash}: Head,
): string {
  return computeHmac(key, [id, headSeq, headHash, 'partial']);
}

export function sealHead([signingKey]: SealKeys, head: Head): string {
  return computeSeal(signingKey, head);
}

export function isHeadSealed(keys: SealKeys, fund: Fund): boolean {
  return keys.some(key => isSameHmac(fund.headSeal, computeSeal(key, fund)));
}

/** Whether `seal` is a full or a partial seal of `seq` and `hash`. */
export function isAuthenticCheckpoint(
  keys: SealKeys,
  fundId: string,
  {seq, hash, seal}: Checkpoint,
): boolean {
  const head = {id: fundId, headSeq: seq, headHash: hash};
  return keys.some(
    key =>
      isSameHmac(seal, computeSeal(key, head)) ||
      isSameHmac(seal, computePartialSeal(key, head)),
  );
}

/**
 * Seals `fund`, which extends `previousFund`. A full seal on top of an unsealed
 * head would legitimize a forged chain, and with no seal the new entries could
 * be rolled back undetected.
 */
export function sealCommit(
  keys: SealKeys,
  previousFund: Fund,
  fund: Fund,
  now: number,
): Fund {
  if (isHeadSealed(keys, previousFund)) {
    return {...fund, headSeal: sealHead(keys, fund)};
  }
  const [signingKey] = keys;
  return {
    ...fund,
    headSeal: computePartialSeal(signingKey, fund),
    alarm: fund.alarm ?? {...HEAD_FAULT, raisedAt: now, checkpoints: []},
  };
}
