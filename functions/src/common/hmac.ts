import {createHmac, timingSafeEqual} from 'node:crypto';

/** HMAC-SHA-256, in hex, of `parts` as a JSON array. */
export function computeHmac(
  key: string,
  parts: readonly (string | number)[],
): string {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('hex');
}

/** Compares two digests of equal length in constant time. */
export function isSameHmac(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(first), Buffer.from(second));
}
