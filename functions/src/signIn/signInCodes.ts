import {millisecondsInMinute} from 'date-fns/constants';
import {Timestamp, type DocumentReference} from 'firebase-admin/firestore';
import {getSignInCodeRef} from '../firestore/references';
import type {Dependencies} from '../dependencies';
import {computeHmac, isSameHmac} from '../common/hmac';
import {KeyedMutex} from '../common/KeyedMutex';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

interface StoredCode {
  codeHash: string;
  attemptCount: number;
  expiresAt: Timestamp;
}

type RedemptionResult =
  'accepted' | 'wrong-code' | 'expired-code' | 'too-many-attempts';

const redemptionMutex = new KeyedMutex();

function getCodeRef(
  {firestore, signInCodeKey}: Dependencies,
  email: string,
): DocumentReference {
  return getSignInCodeRef(
    firestore,
    computeHmac(signInCodeKey, ['email', email]),
  );
}

function hashCode(
  {signInCodeKey}: Dependencies,
  email: string,
  code: string,
): string {
  return computeHmac(signInCodeKey, ['code', email, code]);
}

/** Replaces any earlier code for `email`. */
export async function storeSignInCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const storedCode: StoredCode = {
    codeHash: hashCode(dependencies, email, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(
      dependencies.getTime() + CODE_LIFETIME_MINUTES * millisecondsInMinute,
    ),
  };
  await getCodeRef(dependencies, email).set(storedCode);
}

/** Returns a failure instead of throwing it, which would roll back `attemptCount`. */
export function redeemSignInCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<RedemptionResult> {
  const codeRef = getCodeRef(dependencies, email);
  return redemptionMutex.runExclusive(email, () =>
    dependencies.firestore.runTransaction(async transaction => {
      const stored = (await transaction.get(codeRef)).data() as
        StoredCode | undefined;
      // TTL deletion can lag by a day.
      if (!stored || stored.expiresAt.toMillis() <= dependencies.getTime()) {
        return 'expired-code';
      }
      if (stored.attemptCount >= MAX_ATTEMPT_COUNT) {
        return 'too-many-attempts';
      }
      if (isSameHmac(stored.codeHash, hashCode(dependencies, email, code))) {
        transaction.delete(codeRef);
        return 'accepted';
      }
      const attemptCount = stored.attemptCount + 1;
      transaction.update(codeRef, {attemptCount});
      return attemptCount < MAX_ATTEMPT_COUNT
        ? 'wrong-code'
        : 'too-many-attempts';
    }),
  );
}
