import {LIMITS} from '@ledger/limits';
import type {Session} from '../../dev/client/sessions';
import {
  createFundRequest,
  createTestFund,
  type TestFund,
} from './support/funds';
import {auth, createUser, firestore} from './support/host';
import {countOutcomes, getOutcome} from './support/outcomes';

let fund: TestFund;
let fundId: string;
let organizer: Session;
let member: Session;

beforeEach(async () => {
  fund = await createTestFund({entryCount: 1});
  ({fundId, organizer, member} = fund);
});

async function readSettingsChanges() {
  return (await fund.readEntries()).flatMap(({payload}) => payload ?? []);
}

describe('a repeated call writes one verifiable entry', () => {
  afterEach(async () => expect(await fund.runAudit()).toBeNull());

  test.each([
    ['promoteMember', 'promote', {role: 'organizer', status: 'active'}],
    ['removeMember', 'remove', {role: 'member', status: 'removed'}],
  ] as const)('%s', async (name, kind, expected) => {
    await organizer.call(name, {fundId, userId: member.userId});
    await organizer.call(name, {fundId, userId: member.userId});
    expect(await fund.readMembership(member)).toMatchObject(expected);
    expect(await readSettingsChanges()).toEqual([
      {kind, personId: member.userId},
    ]);
  });

  test.each([
    ['stepDown', 'stepDown', {role: 'member', status: 'active'}],
    ['leaveFund', 'leave', {role: 'member', status: 'removed'}],
  ] as const)('%s', async (name, kind, expected) => {
    await fund.promoteMember();
    await organizer.call(name, {fundId});
    await organizer.call(name, {fundId});
    expect(await fund.readMembership(organizer)).toMatchObject(expected);
    expect((await readSettingsChanges()).slice(1)).toEqual([
      {kind, personId: organizer.userId},
    ]);
  });

  test('archiveFund', async () => {
    await organizer.call('archiveFund', {fundId});
    await organizer.call('archiveFund', {fundId});
    expect(await fund.readFund()).toMatchObject({status: 'archived'});
    expect(await readSettingsChanges()).toEqual([{kind: 'archive'}]);
  });
});

describe('a fund keeps an organizer', () => {
  test.each(['leaveFund', 'stepDown', 'removeMember'] as const)(
    '%s refuses the last one',
    async name => {
      expect(
        await getOutcome(
          organizer.call(name, {fundId, userId: organizer.userId}),
        ),
      ).toBe('last-organizer');
    },
  );

  test.each([
    ['removeMember', 'permission-denied'],
    ['leaveFund', 'last-organizer'],
    ['stepDown', 'last-organizer'],
  ] as const)('when two call %s at once', async (name, reason) => {
    await fund.promoteMember();
    expect(
      await countOutcomes([
        organizer.call(name, {fundId, userId: member.userId}),
        member.call(name, {fundId, userId: organizer.userId}),
      ]),
    ).toEqual({ok: 1, [reason]: 1});
  });
});

test.each(['regenerateCode', 'removeMember'] as const)(
  '%s replaces the invite code',
  async name => {
    await organizer.call(name, {fundId, userId: member.userId});
    const stranger = await createUser();
    const previewFund = (code: string) =>
      getOutcome(stranger.call('joinFund', {code, step: 'preview'}));
    expect(await previewFund(fund.inviteCode)).toBe('not-found');
    expect(await previewFund((await fund.readFund()).inviteCode)).toBe('ok');
  },
);

test('a removed organizer rejoins as a member', async () => {
  await fund.promoteMember();
  await fund.removeMember();
  await member.call('joinFund', {
    code: (await fund.readFund()).inviteCode,
    step: 'confirm',
  });
  expect(await fund.readMembership(member)).toMatchObject({
    role: 'member',
    status: 'active',
  });
  expect(await fund.runAudit()).toBeNull();
});

test('a removed member cannot be promoted', async () => {
  await fund.removeMember();
  expect(await getOutcome(fund.promoteMember())).toBe('not-found');
});

test('an archived fund is read-only', async () => {
  await organizer.call('archiveFund', {fundId});
  const names = [
    'regenerateCode',
    'promoteMember',
    'removeMember',
    'leaveFund',
    'stepDown',
  ] as const;
  expect(
    await countOutcomes(
      names.map(name => organizer.call(name, {fundId, userId: member.userId})),
    ),
  ).toEqual({archived: names.length});
});

test('a fund at its entry limit refuses promotion but allows removal and archiving', async () => {
  await fund.fundRef.update({headSeq: LIMITS.entriesPerFund});
  expect(await getOutcome(fund.promoteMember())).toBe('fund-full');
  expect(await getOutcome(fund.removeMember())).toBe('ok');
  expect(await getOutcome(organizer.call('archiveFund', {fundId}))).toBe('ok');
});

describe('deleteAccount', () => {
  test('erases the sign-in and the user document', async () => {
    await auth.createUser({uid: member.userId});
    await member.call('deleteAccount', {});
    await expect(auth.getUser(member.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    expect((await firestore.doc(`users/${member.userId}`).get()).exists).toBe(
      false,
    );
  });

  test.each([
    ['an active fund', async () => {}, 'removed'],
    [
      'a fund already left',
      () => member.call('leaveFund', {fundId}),
      'removed',
    ],
    [
      'an archived fund',
      () => organizer.call('archiveFund', {fundId}),
      'active',
    ],
  ])(
    'erases the name in %s, which still verifies',
    async (_, prepareFund, status) => {
      await prepareFund();
      await member.call('deleteAccount', {});
      expect(await fund.readMembership(member)).toMatchObject({
        displayName: null,
        status,
      });
      expect(await fund.runAudit()).toBeNull();
    },
  );

  test('refuses a last organizer without leaving any other fund', async () => {
    await member.call('createFund', createFundRequest());
    expect(await getOutcome(member.call('deleteAccount', {}))).toBe(
      'last-organizer',
    );
    expect(await fund.readMembership(member)).toMatchObject({
      displayName: 'Ben',
      status: 'active',
    });
  });

  test('accepts the last organizer of an archived fund', async () => {
    await organizer.call('archiveFund', {fundId});
    expect(await getOutcome(organizer.call('deleteAccount', {}))).toBe('ok');
  });

  test("ignores another user's membership that claims the same userId", async () => {
    await fund.getMembershipRef(organizer).update({userId: member.userId});
    await member.call('deleteAccount', {});
    expect(await fund.readMembership(organizer)).toMatchObject({
      displayName: 'Ana',
    });
  });

  test('a concurrent join leaves no copy of the name', async () => {
    const user = await createUser('Cleo');
    await Promise.all([
      getOutcome(
        user.call('joinFund', {code: fund.inviteCode, step: 'confirm'}),
      ),
      user.call('deleteAccount', {}),
    ]);
    expect((await fund.readMembership(user))?.displayName).not.toBe('Cleo');
  });

  test('keeps the user document when deleting the sign-in fails', async () => {
    jest
      .spyOn(auth, 'deleteUser')
      .mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(member.call('deleteAccount', {})).rejects.toThrow(
      'Auth is unavailable',
    );
    expect((await firestore.doc(`users/${member.userId}`).get()).exists).toBe(
      true,
    );
  });

  test('a retry writes nothing more', async () => {
    await member.call('deleteAccount', {});
    await member.call('deleteAccount', {});
    expect(await readSettingsChanges()).toEqual([
      {kind: 'leave', personId: member.userId},
    ]);
  });

  test('a surviving session cannot create or join a fund', async () => {
    await member.call('deleteAccount', {});
    expect(
      await countOutcomes([
        member.call('createFund', createFundRequest()),
        member.call('joinFund', {code: fund.inviteCode, step: 'confirm'}),
      ]),
    ).toEqual({unauthenticated: 2});
  });
});
