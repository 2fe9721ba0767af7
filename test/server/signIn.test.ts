import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import * as logger from 'firebase-functions/logger';
import {createUuid} from '@ledger/ids';
import {createUniqueAddress} from '../support/createUniqueAddress';
import {seedAttempts} from './support/attempts';
import {auth, clock, createClient, firestore, sentMail} from './support/host';
import {countOutcomes, createArray, getOutcome} from './support/outcomes';

jest.mock('firebase-functions/logger');

const WRONG_CODE = '000000';

let email: string;

beforeEach(() => {
  email = createUniqueAddress();
});

const requestCode = (client = createClient()) =>
  client.call('requestSignInCode', {email});
const confirmCode = (code: string) =>
  createClient().call('confirmSignInCode', {email, code});
const getLastCode = () => sentMail.at(-1)!.text.match(/\d{6}/)![0];

async function signIn(): Promise<string> {
  clock.time += millisecondsInMinute;
  await requestCode();
  const {token} = await confirmCode(getLastCode());
  return JSON.parse(Buffer.from(token.split('.')[1]!, 'base64url').toString())
    .uid;
}

describe('accounts', () => {
  test('the first sign-in creates a user document with no name', async () => {
    const user = await firestore.doc(`users/${await signIn()}`).get();
    expect(user.data()).toEqual({
      displayName: null,
      email,
      createdAt: clock.time,
    });
  });

  test('an address reaches the same account in any case or padding', async () => {
    const userId = await signIn();
    email = ` ${email.toUpperCase()} `;
    expect(await signIn()).toBe(userId);
  });

  test.each([false, true])(
    'a password account (emailVerified: %s) is replaced, not adopted',
    async emailVerified => {
      const {uid} = await auth.createUser({
        email,
        emailVerified,
        password: 'registered-first',
      });
      const userId = await signIn();
      expect(userId).not.toBe(uid);
      expect(await auth.getUserByEmail(email)).toMatchObject({
        uid: userId,
        passwordHash: undefined,
      });
    },
  );

  test("a user who puts another's address on their Auth account does not receive that sign-in", async () => {
    const firstUserId = await signIn();
    email = createUniqueAddress();
    await auth.updateUser(firstUserId, {email});
    expect(await signIn()).not.toBe(firstUserId);
  });
});

describe('codes', () => {
  test('the mail is in the requested language', async () => {
    await createClient().call('requestSignInCode', {email, language: 'es'});
    expect(sentMail.at(-1)).toMatchObject({
      to: email,
      subject: `${getLastCode()} es tu código de Tallypot`,
    });
  });

  test('neither the code nor the address is stored in plain text', async () => {
    await requestCode();
    const {docs} = await firestore.collection('signInCodes').get();
    const stored = JSON.stringify(docs.map(code => [code.id, code.data()]));
    expect(docs).not.toHaveLength(0);
    expect(stored).not.toMatch(new RegExp(`\\b${getLastCode()}\\b|${email}`));
  });

  test('a code works once, even in parallel', async () => {
    await requestCode();
    expect(
      await countOutcomes(createArray(4, () => confirmCode(getLastCode()))),
    ).toEqual({ok: 1, 'expired-code': 3});
  });

  test.each([
    [10 * millisecondsInMinute - 1, 'ok'],
    [10 * millisecondsInMinute, 'expired-code'],
  ])('a code aged %d ms gives %s', async (ageMs, expected) => {
    await requestCode();
    clock.time += ageMs;
    expect(await getOutcome(confirmCode(getLastCode()))).toBe(expected);
  });

  test('a new code replaces the previous one', async () => {
    await requestCode();
    const previousCode = getLastCode();
    clock.time += millisecondsInMinute;
    await requestCode();
    expect(await getOutcome(confirmCode(previousCode))).toBe('wrong-code');
  });

  test('the fifth attempt can still succeed', async () => {
    await requestCode();
    await countOutcomes(createArray(4, () => confirmCode(WRONG_CODE)));
    expect(await getOutcome(confirmCode(getLastCode()))).toBe('ok');
  });

  test('parallel guesses get five attempts in total', async () => {
    await requestCode();
    const guesses = [...createArray(11, () => WRONG_CODE), getLastCode()];
    expect(await countOutcomes(guesses.map(confirmCode))).toEqual({
      'wrong-code': 4,
      'too-many-attempts': 8,
    });
  });
});

describe('send limits', () => {
  test('a resend within 30 s is refused with the remaining delay', async () => {
    await requestCode();
    clock.time += 12_000;
    await expect(requestCode()).rejects.toMatchObject({
      details: {reason: 'resource-exhausted', retryAfterSeconds: 18},
    });
  });

  test('parallel requests send one mail', async () => {
    expect(await countOutcomes(createArray(10, () => requestCode()))).toEqual({
      ok: 1,
      'resource-exhausted': 9,
    });
    expect(sentMail.filter(({to}) => to === email)).toHaveLength(1);
  });

  test.each([
    [5, 30_000],
    [20, millisecondsInHour],
  ])(
    'an address gets %d codes at intervals of %d ms',
    async (maxCount, intervalMs) => {
      for (let count = 0; count < maxCount; count += 1) {
        await requestCode();
        clock.time += intervalMs;
      }
      expect(await getOutcome(requestCode())).toBe('resource-exhausted');
    },
  );

  test('an IP address gets 300 codes an hour, even in parallel', async () => {
    const ipAddress = createUuid();
    await seedAttempts('codesPerIpAddress', ipAddress, 297);
    const calls = createArray(8, () =>
      createClient({ipAddress}).call('requestSignInCode', {
        email: createUniqueAddress(),
      }),
    );
    expect(await countOutcomes(calls)).toEqual({
      ok: 3,
      'resource-exhausted': 5,
    });
  });
});

describe('when the mail server refuses', () => {
  const failingClient = createClient(
    {},
    {
      mailer: {
        async sendMail(message) {
          sentMail.push(message);
          throw Object.assign(new Error(`Rejected ${message.to}`), {
            code: 'EENVELOPE',
            responseCode: 550,
          });
        },
      },
    },
  );

  test('the caller is told and may retry at once', async () => {
    expect(await getOutcome(requestCode(failingClient))).toBe('mail-failed');
    expect(await getOutcome(requestCode())).toBe('ok');
  });

  test('the unsent code is not valid', async () => {
    await getOutcome(requestCode(failingClient));
    expect(await getOutcome(confirmCode(getLastCode()))).toBe('expired-code');
  });

  test('the log omits the address', async () => {
    await getOutcome(requestCode(failingClient));
    expect(logger.error).toHaveBeenLastCalledWith(
      'Sending the sign-in mail failed.',
      {code: 'EENVELOPE', responseCode: 550},
    );
  });
});
