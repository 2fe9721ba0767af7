import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';
import type {Refusal} from '@ledger/api';

const ERROR_CODES: Record<Refusal['reason'], FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  invalid: 'invalid-argument',
  'permission-denied': 'permission-denied',
  'not-found': 'not-found',
  'already-member': 'already-exists',
  archived: 'failed-precondition',
  'resource-exhausted': 'resource-exhausted',
  'wrong-code': 'invalid-argument',
  'expired-code': 'failed-precondition',
  'too-many-attempts': 'resource-exhausted',
  'mail-failed': 'unavailable',
  'last-organizer': 'failed-precondition',
  'fund-full': 'failed-precondition',
  'too-many-funds': 'failed-precondition',
};

export function createRefusal(
  reason: Refusal['reason'],
  details: Omit<Refusal, 'reason'> = {},
): HttpsError {
  return new HttpsError(ERROR_CODES[reason], `Call refused: ${reason}.`, {
    reason,
    ...details,
  });
}
