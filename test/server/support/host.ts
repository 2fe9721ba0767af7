import {randomUUID} from 'node:crypto';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {CallableName} from '@ledger/api';
import {DEVELOPMENT_KEYS} from '../../../dev/backend/settings';
import type {Session} from '../../../dev/client/sessions';
import {CALLABLE_HANDLERS} from '../../../functions/src/callables';
import type {Dependencies} from '../../../functions/src/dependencies';
import {parseKeys} from '../../../functions/src/keys';
import type {MailMessage} from '../../../functions/src/mail/Mailer';
import type {Caller} from '../../../functions/src/requests/caller';
// Throws unless the test runner has pointed this process at the emulators.
import '../../support/ports';

// No trigger fires in this project, so each test delivers its own events.
const app = initializeApp({projectId: 'demo-tallypot-handlers'}, 'handlers');

export const firestore = getFirestore(app);
export const auth = getAuth(app);
export const clock = {time: new Date(2030, 0, 15, 12).getTime()};
export const sentMail: MailMessage[] = [];

export const dependencies: Dependencies = {
  ...parseKeys(DEVELOPMENT_KEYS),
  firestore,
  auth,
  mailer: {
    async sendMail(message) {
      sentMail.push(message);
    },
  },
  getTime: () => clock.time,
};

/** Calls the real handlers in this process. Each client has its own IP address by default. */
export function createClient(
  {userId = null, ipAddress = randomUUID()}: Partial<Caller> = {},
  overrides: Partial<Dependencies> = {},
) {
  const call = <Name extends CallableName>(name: Name, data: unknown) =>
    CALLABLE_HANDLERS[name](
      {...dependencies, ...overrides},
      {userId, ipAddress},
      data,
    );
  return {call, callUnchecked: call};
}

export function createSession(userId: string, ipAddress?: string): Session {
  return {userId, idToken: '', ...createClient({userId, ipAddress})};
}

export async function createUser(displayName = 'Ana', ipAddress?: string) {
  const userId = randomUUID();
  await firestore
    .doc(`users/${userId}`)
    .set({displayName, email: `${userId}@example.test`, createdAt: clock.time});
  return createSession(userId, ipAddress);
}
