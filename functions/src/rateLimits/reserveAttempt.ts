import {randomUUID} from 'node:crypto';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
} from 'firebase-admin/firestore';
import {getRateLimitRef} from '../firestore/references';
import type {Dependencies} from '../dependencies';
import {computeHmac} from '../common/hmac';
import {createRefusal} from '../requests/refusals';
import {
  getRetentionMs,
  getRetryAfterSeconds,
  type RateLimitName,
} from './rateLimits';

interface Attempt {
  id: string;
  time: number;
}

interface AttemptLog {
  limit: RateLimitName;
  ref: DocumentReference;
}

interface Reservation {
  /** The delay before the next attempt, if this one stays counted. */
  retryAfterSeconds: number;
  /** Stops counting this attempt. */
  release: () => Promise<void>;
}

async function readAttempts({ref}: AttemptLog): Promise<Attempt[]> {
  return (await ref.get()).get('attempts') ?? [];
}

async function removeAttempts(
  {ref}: AttemptLog,
  attempts: Attempt[],
): Promise<void> {
  if (attempts.length > 0) {
    await ref.update({attempts: FieldValue.arrayRemove(...attempts)});
  }
}

/** Appends `attempt` and returns the attempts that precede it. */
async function appendAttempt(
  log: AttemptLog,
  attempt: Attempt,
): Promise<Attempt[]> {
  const retentionMs = getRetentionMs(log.limit);
  await log.ref.set(
    {
      attempts: FieldValue.arrayUnion(attempt),
      expiresAt: Timestamp.fromMillis(attempt.time + retentionMs),
    },
    {merge: true},
  );
  const attempts = await readAttempts(log);
  await removeAttempts(
    log,
    attempts.filter(({time}) => time + retentionMs < attempt.time),
  );
  return attempts.slice(
    0,
    attempts.findIndex(({id}) => id === attempt.id),
  );
}

/**
 * Counts one attempt against each limit, or refuses with `resource-exhausted`.
 *
 * Call it before the attempt's outcome is known, or a correct guess could
 * overtake the wrong ones sent with it. Firestore orders concurrent appends to
 * an array, so each attempt is judged by those before it with no transaction,
 * and callers who share an IP address do not contend for a lock.
 */
export async function reserveAttempt(
  {firestore, signInCodeKey, getTime}: Dependencies,
  counters: readonly {limit: RateLimitName; subject: string}[],
): Promise<Reservation> {
  const attempt: Attempt = {id: randomUUID(), time: getTime()};
  const logs: AttemptLog[] = counters.map(({limit, subject}) => ({
    limit,
    ref: getRateLimitRef(
      firestore,
      computeHmac(signInCodeKey, [limit, subject]),
    ),
  }));
  const getLongestDelay = (attemptsByLog: Attempt[][]): number =>
    Math.max(
      ...logs.map(({limit}, index) =>
        getRetryAfterSeconds(
          limit,
          (attemptsByLog[index] ?? []).map(({time}) => time),
          attempt.time,
        ),
      ),
    );
  const release = async (): Promise<void> => {
    await Promise.all(logs.map(log => removeAttempts(log, [attempt])));
  };

  // A caller who is already blocked costs no write.
  const currentDelay = getLongestDelay(
    await Promise.all(logs.map(readAttempts)),
  );
  if (currentDelay > 0) {
    throw createRefusal('resource-exhausted', {
      retryAfterSeconds: currentDelay,
    });
  }

  const precedingAttempts = await Promise.all(
    logs.map(log => appendAttempt(log, attempt)),
  );
  const retryAfterSeconds = getLongestDelay(precedingAttempts);
  if (retryAfterSeconds > 0) {
    await release();
    throw createRefusal('resource-exhausted', {retryAfterSeconds});
  }
  return {
    retryAfterSeconds: getLongestDelay(
      precedingAttempts.map(attempts => [...attempts, attempt]),
    ),
    release,
  };
}
