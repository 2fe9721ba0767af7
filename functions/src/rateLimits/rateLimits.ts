import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import {RESEND_DELAY_SECONDS} from '@ledger/api';

interface RateLimit {
  maxCount: number;
  windowMs: number;
  /** Counted from the attempt that reaches `maxCount`. Without it, the window slides. */
  lockoutMs?: number;
}

const RATE_LIMITS = {
  codesPerEmail: [
    {maxCount: 1, windowMs: RESEND_DELAY_SECONDS * millisecondsInSecond},
    {maxCount: 5, windowMs: millisecondsInHour},
    {maxCount: 20, windowMs: millisecondsInDay},
  ],
  codesPerIpAddress: [{maxCount: 300, windowMs: millisecondsInHour}],
  failedJoinsPerUser: [
    {
      maxCount: 5,
      windowMs: 10 * millisecondsInMinute,
      lockoutMs: 10 * millisecondsInMinute,
    },
    {maxCount: 20, windowMs: millisecondsInDay},
  ],
  failedJoinsPerIpAddress: [{maxCount: 200, windowMs: millisecondsInDay}],
  auditsPerMembership: [
    {maxCount: 20, windowMs: millisecondsInMinute},
    {maxCount: 200, windowMs: millisecondsInHour},
  ],
} satisfies Record<string, RateLimit[]>;

export type RateLimitName = keyof typeof RATE_LIMITS;

function getUnblockTime(
  {maxCount, windowMs, lockoutMs}: RateLimit,
  attemptTimes: readonly number[],
): number {
  if (attemptTimes.length < maxCount) {
    return 0;
  }
  const countedTimes = attemptTimes.slice(-maxCount);
  const firstTime = Math.min(...countedTimes);
  const lastTime = Math.max(...countedTimes);
  return lockoutMs !== undefined && lastTime - firstTime < windowMs
    ? lastTime + lockoutMs
    : firstTime + windowMs;
}

/** Returns 0 when another attempt is allowed. `attemptTimes` is oldest first. */
export function getRetryAfterSeconds(
  name: RateLimitName,
  attemptTimes: readonly number[],
  now: number,
): number {
  const unblockTimes = RATE_LIMITS[name].map(limit =>
    getUnblockTime(limit, attemptTimes),
  );
  return Math.ceil(
    (Math.max(now, ...unblockTimes) - now) / millisecondsInSecond,
  );
}

/** How long an attempt can affect the limit `name`. */
export function getRetentionMs(name: RateLimitName): number {
  return Math.max(...RATE_LIMITS[name].map(({windowMs}) => windowMs));
}
