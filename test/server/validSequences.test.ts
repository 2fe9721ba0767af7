import {createUuid, toGuestId} from '@ledger/ids';
import {LIMITS} from '@ledger/limits';
import {commitDrafts, type DraftInput} from '../../dev/client/commitDrafts';
import type {Session} from '../../dev/client/sessions';
import {auditFund} from '../../functions/src/integrity/auditFund';
import {createTestFund, type TestFund} from './support/funds';
import {createClient, dependencies} from './support/host';

// The server's audit includes every check that a device makes.

type Step = () => Promise<unknown>;
type UserName = 'ana' | 'ben';

const GUEST_ID = toGuestId(createUuid());
const GUEST_PLEDGE = {
  type: 'pledge',
  memberId: GUEST_ID,
  guestName: 'Chidi',
  amountMinor: 20_00,
} as const;
const SPENDING = {
  type: 'spending',
  recipient: 'Roofer',
  amountMinor: 5_00,
} as const;

let fund: TestFund;

beforeEach(async () => {
  fund = await createTestFund();
});

afterEach(() => jest.restoreAllMocks());

const getSession = (name: UserName): Session =>
  name === 'ana' ? fund.organizer : fund.member;

const callOnFund = (
  actor: UserName,
  callable: 'stepDown' | 'leaveFund' | 'archiveFund' | 'regenerateCode',
) => getSession(actor).call(callable, {fundId: fund.fundId});

const callOnMember = (
  actor: UserName,
  callable: 'promoteMember' | 'removeMember',
  subject: UserName,
) =>
  getSession(actor).call(callable, {
    fundId: fund.fundId,
    userId: getSession(subject).userId,
  });

const rejoinFund = async (actor: UserName) =>
  getSession(actor).call('joinFund', {
    code: (await fund.readFund()).inviteCode,
    step: 'confirm',
  });

const deleteAccount = (actor: UserName) =>
  getSession(actor).call('deleteAccount', {});

const commitAs = (actor: UserName, ...drafts: DraftInput[]) =>
  commitDrafts(getSession(actor), fund.fundId, drafts);

const commitOwnContribution = (actor: UserName) =>
  commitAs(actor, {
    type: 'contribution',
    memberId: getSession(actor).userId,
    amountMinor: 10_00,
    paidOn: '2030-01-14',
  });

const SEQUENCES: Record<string, Step[]> = {
  'the founder steps down and is promoted again': [
    () => callOnMember('ana', 'promoteMember', 'ben'),
    () => callOnFund('ana', 'stepDown'),
    () => commitOwnContribution('ana'),
    () => callOnMember('ben', 'promoteMember', 'ana'),
    () => commitAs('ana', SPENDING),
  ],
  'the founder spends, leaves and rejoins': [
    () => commitAs('ana', SPENDING),
    () => callOnMember('ana', 'promoteMember', 'ben'),
    () => callOnFund('ana', 'leaveFund'),
    () => rejoinFund('ana'),
    () => commitOwnContribution('ana'),
  ],
  'an organizer removes themselves': [
    () => callOnMember('ana', 'promoteMember', 'ben'),
    () => callOnMember('ben', 'removeMember', 'ben'),
  ],
  'an organizer removes the founder, who returns and removes them': [
    () => callOnMember('ana', 'promoteMember', 'ben'),
    () => callOnMember('ben', 'removeMember', 'ana'),
    () => rejoinFund('ana'),
    () => callOnMember('ben', 'promoteMember', 'ana'),
    () => callOnMember('ana', 'removeMember', 'ben'),
  ],
  'a member leaves twice with no other entry between': [
    () => callOnFund('ben', 'leaveFund'),
    () => callOnFund('ana', 'regenerateCode'),
    () => rejoinFund('ben'),
    () => callOnFund('ben', 'leaveFund'),
  ],
  "an organizer corrects a deleted account's contribution": [
    () => commitOwnContribution('ben'),
    () => deleteAccount('ben'),
    () => commitAs('ana', {...GUEST_PLEDGE, correctsSeq: 1}),
  ],
  'the founder deletes their account': [
    () => callOnMember('ana', 'promoteMember', 'ben'),
    () => deleteAccount('ana'),
    () => commitAs('ben', SPENDING),
  ],
  'a former member deletes their account': [
    () => callOnFund('ben', 'leaveFund'),
    () => deleteAccount('ben'),
  ],
  'everyone deletes their account after archiving twice': [
    () => callOnFund('ana', 'archiveFund'),
    () => callOnFund('ana', 'archiveFund'),
    () => deleteAccount('ben'),
    () => deleteAccount('ana'),
  ],
  'one batch records, corrects twice and reverses': [
    () =>
      commitAs(
        'ana',
        GUEST_PLEDGE,
        {...SPENDING, correctsSeq: 1},
        {type: 'contribution', memberId: null, amountMinor: 1, correctsSeq: 3},
        {type: 'reversal', reversesSeq: 5},
      ),
  ],
  'a guest is renamed, linked to a member who leaves, and unlinked': [
    () =>
      commitAs('ana', GUEST_PLEDGE, GUEST_PLEDGE, {
        type: 'settings',
        change: {kind: 'rename', personId: GUEST_ID, displayName: 'Ben'},
      }),
    () =>
      commitAs('ana', {
        type: 'settings',
        change: {
          kind: 'link',
          personId: GUEST_ID,
          targetId: fund.member.userId,
        },
      }),
    () => callOnFund('ben', 'leaveFund'),
    () =>
      commitAs('ana', GUEST_PLEDGE, {
        type: 'settings',
        change: {kind: 'unlink', personId: GUEST_ID},
      }),
  ],
  'the description is set to ill-formed text, then emptied': [
    () =>
      commitAs('ana', {
        type: 'settings',
        change: {kind: 'terms', description: ' \uD83D\u0000\uFFFF 🏠\r\n'},
      }),
    () =>
      commitAs('ana', {
        type: 'settings',
        change: {kind: 'terms', description: ' '},
      }),
  ],
};

test.each(Object.entries(SEQUENCES))(
  'no step raises the alarm when %s',
  async (_, steps) => {
    for (const runStep of steps) {
      await runStep();
      expect(await fund.runAudit()).toBeNull();
    }
  },
);

test('no alarm is raised by the entries that a full fund still accepts', async () => {
  jest.replaceProperty<{entriesPerFund: number}, 'entriesPerFund'>(
    LIMITS,
    'entriesPerFund',
    1,
  );
  await commitOwnContribution('ben');
  await expect(commitOwnContribution('ben')).rejects.toThrow('fund-full');

  await callOnFund('ben', 'leaveFund');
  await rejoinFund('ben');
  await callOnMember('ana', 'removeMember', 'ben');
  await callOnFund('ana', 'archiveFund');

  expect(await fund.runAudit()).toBeNull();
});

test('no alarm is raised while instances sign with different keys of a rotation', async () => {
  const [oldKey] = dependencies.sealKeys;
  const firstDeploy = {sealKeys: [oldKey, 'new-key']} as const;
  const secondDeploy = {sealKeys: ['new-key', oldKey]} as const;

  for (const [committer, auditor] of [
    [secondDeploy, firstDeploy],
    [firstDeploy, secondDeploy],
  ]) {
    await commitDrafts(
      {...fund.organizer, ...createClient(fund.organizer, committer)},
      fund.fundId,
      [SPENDING],
    );
    expect(
      await auditFund({...dependencies, ...auditor}, fund.fundId),
    ).toBeNull();
  }
});
