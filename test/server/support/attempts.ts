import {createUuid} from '@ledger/ids';
import {computeHmac} from '../../../functions/src/common/hmac';
import {getRateLimitRef} from '../../../functions/src/firestore/references';
import type {RateLimitName} from '../../../functions/src/rateLimits/rateLimits';
import {clock, dependencies} from './host';
import {createArray} from './outcomes';

/** Stores `attemptCount` attempts in one write, in place of hundreds of calls. */
export async function seedAttempts(
  limit: RateLimitName,
  subject: string,
  attemptCount: number,
  {firestore = dependencies.firestore, time = clock.time} = {},
) {
  const subjectHash = computeHmac(dependencies.signInCodeKey, [limit, subject]);
  await getRateLimitRef(firestore, subjectHash).set({
    attempts: createArray(attemptCount, () => ({id: createUuid(), time})),
  });
}
