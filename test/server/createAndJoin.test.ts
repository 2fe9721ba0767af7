import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {toCalendarDate} from '@ledger/calendar';
import {createUuid} from '@ledger/ids';
import {LIMITS} from '@ledger/limits';
import type {Session} from '../../dev/client/sessions';
import * as codes from '../../functions/src/common/generateCode';
import {seedAttempts} from './support/attempts';
import {
  createFundRequest,
  createTestFund,
  type TestFund,
} from './support/funds';
import {clock, createUser, firestore} from './support/host';
import {countOutcomes, createArray, getOutcome} from './support/outcomes';

const UNUSED_CODE = '000000';

const previewFund = (session: Session, code: string) =>
  session.call('joinFund', {code, step: 'preview'});
const joinFund = (session: Session, code: string) =>
  session.call('joinFund', {code, step: 'confirm'});

let fund: TestFund;
let user: Session;

beforeEach(async () => {
  [fund, user] = await Promise.all([createTestFund(), createUser('Cleo')]);
});

afterEach(() => jest.restoreAllMocks());

describe('createFund', () => {
  test('a new fund passes an audit', async () => {
    expect(await fund.runAudit()).toBeNull();
  });

  test('a retry returns the same fund, even after its deadline', async () => {
    const request = createFundRequest({deadline: toCalendarDate(clock.time)});
    const created = await user.call('createFund', request);
    clock.time += 2 * millisecondsInDay;
    expect(await user.call('createFund', request)).toEqual(created);
  });

  test('a retry does not give a removed creator the new code', async () => {
    await fund.promoteMember();
    await fund.member.call('removeMember', {
      fundId: fund.fundId,
      userId: fund.organizer.userId,
    });
    const {founding} = await fund.readFund();
    expect(await getOutcome(fund.organizer.call('createFund', founding))).toBe(
      'permission-denied',
    );
  });

  test.each([
    {deadline: '2020-01-01'},
    {currency: 'KWD', targetMinor: 1001},
    {currency: 'XAU'},
    {targetMinor: 0},
    {name: 'ab'},
  ])('refuses %j', async terms => {
    expect(
      await getOutcome(user.call('createFund', createFundRequest(terms))),
    ).toBe('invalid');
  });

  test("skips an active fund's code", async () => {
    const generateCode = jest
      .spyOn(codes, 'generateCode')
      .mockReturnValueOnce(fund.inviteCode);
    const {inviteCode} = await user.call('createFund', createFundRequest());
    expect(generateCode).toHaveNthReturnedWith(1, fund.inviteCode);
    expect(inviteCode).not.toBe(fund.inviteCode);
  });
});

describe('active funds per user', () => {
  async function seedMemberships(fundCount: number, status = 'active') {
    const batch = firestore.batch();
    for (const fundId of createArray(fundCount, createUuid)) {
      batch.set(firestore.doc(`funds/${fundId}`), {status});
      batch.set(firestore.doc(`funds/${fundId}/memberships/${user.userId}`), {
        userId: user.userId,
        status: 'active',
      });
    }
    await batch.commit();
  }

  test('a parallel create and join cannot exceed the limit', async () => {
    await seedMemberships(LIMITS.activeFundsPerUser - 1);
    expect(
      await countOutcomes([
        user.call('createFund', createFundRequest()),
        joinFund(user, fund.inviteCode),
      ]),
    ).toEqual({ok: 1, 'too-many-funds': 1});
  });

  test('archived funds do not count', async () => {
    await seedMemberships(LIMITS.activeFundsPerUser, 'archived');
    expect(await getOutcome(user.call('createFund', createFundRequest()))).toBe(
      'ok',
    );
  });
});

describe('joinFund', () => {
  test('a preview shows the terms and the organizer without joining', async () => {
    expect(await previewFund(user, fund.inviteCode)).toEqual({
      fundId: fund.fundId,
      name: 'Roof repair',
      targetMinor: 1500_00,
      currency: 'EUR',
      deadline: '2099-01-01',
      organizerName: 'Ana',
    });
    expect(await fund.readMembership(user)).toBeUndefined();
  });

  test('confirming adds a member and no entry', async () => {
    await joinFund(user, fund.inviteCode);
    expect(await fund.readMembership(user)).toMatchObject({
      displayName: 'Cleo',
      role: 'member',
      status: 'active',
    });
    expect(await fund.readFund()).toMatchObject({peopleCount: 3, headSeq: 0});
  });

  test('parallel confirmations join once', async () => {
    expect(
      await countOutcomes(
        createArray(3, () => joinFund(user, fund.inviteCode)),
      ),
    ).toEqual({ok: 1, 'already-member': 2});
  });

  test('20 users behind one IP address can join at once', async () => {
    const ipAddress = createUuid();
    const users = await Promise.all(
      createArray(20, () => createUser('Dev', ipAddress)),
    );
    await Promise.all(users.map(other => joinFund(other, fund.inviteCode)));
    expect(await fund.readFund()).toMatchObject({peopleCount: 22});
  });

  test("an archived fund's code answers archived", async () => {
    await fund.organizer.call('archiveFund', {fundId: fund.fundId});
    expect(await getOutcome(previewFund(user, fund.inviteCode))).toBe(
      'archived',
    );
  });

  test('a full fund admits only former members', async () => {
    await fund.member.call('leaveFund', {fundId: fund.fundId});
    await fund.fundRef.update({peopleCount: LIMITS.peoplePerFund});
    expect(await getOutcome(joinFund(user, fund.inviteCode))).toBe('fund-full');
    expect(await getOutcome(joinFund(fund.member, fund.inviteCode))).toBe('ok');
  });
});

describe('join lockout', () => {
  const guessCodes = (guessCount: number) =>
    countOutcomes(
      createArray(guessCount, () => previewFund(user, UNUSED_CODE)),
    );

  test('the fifth failure shows the lockout', async () => {
    expect(await guessCodes(4)).toEqual({'not-found': 4});
    await expect(previewFund(user, UNUSED_CODE)).rejects.toMatchObject({
      details: {reason: 'resource-exhausted', retryAfterSeconds: 600},
    });
  });

  test('lasts 10 minutes from the fifth failure', async () => {
    await guessCodes(4);
    clock.time += 9 * millisecondsInMinute;
    await guessCodes(1);
    clock.time += 10 * millisecondsInMinute - 1;
    expect(await getOutcome(previewFund(user, fund.inviteCode))).toBe(
      'resource-exhausted',
    );
    clock.time += 1;
    expect(await getOutcome(previewFund(user, fund.inviteCode))).toBe('ok');
  });

  test('a success neither counts nor resets the count', async () => {
    await guessCodes(3);
    await previewFund(user, fund.inviteCode);
    expect(await guessCodes(2)).toEqual({
      'not-found': 1,
      'resource-exhausted': 1,
    });
  });

  test('only five of many parallel guesses are looked up', async () => {
    const runTransaction = jest.spyOn(firestore, 'runTransaction');
    expect(await guessCodes(25)).toEqual({
      'not-found': 4,
      'resource-exhausted': 21,
    });
    expect(runTransaction).toHaveBeenCalledTimes(5);
  });

  test('an account gets 20 failures a day', async () => {
    await seedAttempts('failedJoinsPerUser', user.userId, 18);
    clock.time += millisecondsInDay / 2;
    expect(await guessCodes(2)).toEqual({
      'not-found': 1,
      'resource-exhausted': 1,
    });
  });

  test('an IP address gets 200 failures a day', async () => {
    const ipAddress = createUuid();
    await seedAttempts('failedJoinsPerIpAddress', ipAddress, 198);
    clock.time += millisecondsInDay / 2;
    user = await createUser('Dev', ipAddress);
    expect(await guessCodes(2)).toEqual({
      'not-found': 1,
      'resource-exhausted': 1,
    });
  });
});
