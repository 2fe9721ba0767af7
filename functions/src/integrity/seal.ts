import type {Checkpoint} from '@ledger/faults';
import {getHeadCheckpoint, type Fund} from '@ledger/funds';
import {computeHmac, isSameHmac} from '../common/hmac';

/** The first key signs; every key verifies. */
export type SealKeys = readonly [string, ...string[]];

export function sealHead(
  [signingKey]: SealKeys,
  {id, headSeq, headHash}: Pick<Fund, 'id' | 'headSeq' | 'headHash'>,
): string {
  return computeHmac(signingKey, [id, headSeq, headHash]);
}

export function hasValidSeal(
  keys: SealKeys,
  fundId: string,
  {seq, hash, seal}: Checkpoint,
): boolean {
  return keys.some(key =>
    isSameHmac(seal, computeHmac(key, [fundId, seq, hash])),
  );
}

export function isHeadSealed(keys: SealKeys, fund: Fund): boolean {
  return hasValidSeal(keys, fund.id, getHeadCheckpoint(fund));
}
