import type {Checkpoint} from '@ledger/integrity/faults';
import {getHeadCheckpoint} from '@ledger/documents/funds';
import {
  selectEntries,
  selectSyncActivity,
  selectUnavailableReason,
} from '@store/funds/fundSelectors';
import type {RootState} from '@store/types';
import {getFundReference} from '../support/funds';
import {
  startOfflinePhone,
  startPhone,
  startVerifiedPhone,
  stopPhones,
  type Phone,
} from './support/Phone';
import {readAlarm} from './support/tampering';
import {
  CONTRIBUTION,
  createTestFund,
  HEAD_SEQ,
  readFund,
  SPENDING,
  SPENDING_SEQ,
  type TestFund,
} from './support/testFund';

let fund: TestFund;
let fundId: string;

afterEach(stopPhones);

const selectHasFailed = (state: RootState, id: string) =>
  selectSyncActivity(state, id).hasFailed;

async function expectNoAlarm(...phones: Phone[]) {
  for (const phone of phones) {
    expect(phone.reportedStatuses).not.toContain('broken');
  }
  expect(await readAlarm(fund)).toBeNull();
}

/** Runs `action` inside the phone's next read, after the head and before the entries and people. */
function interleaveWithNextRead(
  {database}: Phone,
  action: () => Promise<unknown>,
) {
  const {fetchFund} = database;
  jest.spyOn(database, 'fetchFund').mockImplementationOnce(async id => {
    const fundBeforeAction = await fetchFund(id);
    await action();
    return fundBeforeAction;
  });
}

test('a download interrupted between two pages gives no verdict until it completes', async () => {
  fund = await createTestFund(510);
  const phone = await startPhone(fund, {isOnline: false});
  const {fetchEntries} = phone.database;
  const disconnectAfterPage = jest.fn(() => phone.setOnline(false));
  jest
    .spyOn(phone.database, 'fetchEntries')
    .mockImplementationOnce((id, fromSeq) =>
      fetchEntries(id, fromSeq, disconnectAfterPage),
    );

  await phone.setOnline(true);
  await phone.expectState(selectHasFailed, true);
  expect(disconnectAfterPage.mock.calls).toEqual([[500]]);
  expect(phone.reportedStatuses).toEqual(new Set(['pending']));

  await phone.setOnline(true);
  await phone.expectVerified(510);
  await expectNoAlarm(phone);
});

describe('no phone ever reports Broken after', () => {
  const changeMember = (name: 'promoteMember' | 'removeMember') =>
    fund.organizer.call(name, {fundId, userId: fund.member.userId});

  beforeEach(async () => {
    fund = await createTestFund();
    ({fundId} = fund);
  });

  test.each<[string, () => Promise<Checkpoint[]>]>([
    ['no checkpoint', async () => []],
    [
      'a later seq under a copied seal',
      async () => [{...getHeadCheckpoint(fund.originalFund), seq: 9}],
    ],
    [
      'another hash under a copied seal',
      async () => [
        {...getHeadCheckpoint(fund.originalFund), hash: 'f'.repeat(64)},
      ],
    ],
    [
      "another fund's sealed head",
      async () => [getHeadCheckpoint((await createTestFund()).originalFund)],
    ],
  ])("a member's false report with %s", async (_, createCheckpoints) => {
    const phone = await startVerifiedPhone(fund, {account: fund.organizer});
    const {updateTime} = await getFundReference(fundId).get();

    const reply = await fund.member.call('checkFund', {
      fundId,
      checkpoints: await createCheckpoints(),
      hasFault: true,
    });

    expect(reply).toEqual({alarm: null});
    expect((await getFundReference(fundId).get()).updateTime).toEqual(
      updateTime,
    );
    await expectNoAlarm(phone);
  });

  test('a start offline, with a commit before the network returns', async () => {
    const phone = await startOfflinePhone(fund);
    await fund.commitDraft();
    await phone.setOnline(true);
    await phone.expectVerified(HEAD_SEQ + 1);
    await expectNoAlarm(phone);
  });

  test('a network loss during an audit', async () => {
    const phone = await startVerifiedPhone(fund);
    interleaveWithNextRead(phone, () => phone.setOnline(false));
    const audit = phone.recheckFund();
    await phone.expectState(selectHasFailed, true);
    await phone.setOnline(true);
    await audit;
    await phone.expectVerified(HEAD_SEQ);
    await expectNoAlarm(phone);
  });

  test.each<[string, () => Promise<unknown>]>([
    ['a contribution', () => fund.commitDraft()],
    [
      'a new target',
      () =>
        fund.commitDraft({
          type: 'settings',
          change: {kind: 'terms', targetMinor: 900_00},
        }),
    ],
    ['a promotion', () => changeMember('promoteMember')],
  ])("%s during a phone's audit", async (_, commit) => {
    const phone = await startVerifiedPhone(fund);
    interleaveWithNextRead(phone, commit);
    await phone.recheckFund();
    await phone.expectVerified(HEAD_SEQ + 1);
    await expectNoAlarm(phone);
  });

  test("commits concurrent with the server's audits", async () => {
    const commitCount = 5;
    const phone = await startVerifiedPhone(fund);
    for (let count = 0; count < commitCount; count += 1) {
      await Promise.all([
        fund.commitDraft(),
        fund.member.call('checkFund', {
          fundId,
          checkpoints: [],
          hasFault: true,
        }),
      ]);
    }
    await phone.expectVerified(HEAD_SEQ + commitCount);
    await expectNoAlarm(phone);
  });

  test('the removal of a watching member', async () => {
    const organizerPhone = await startVerifiedPhone(fund, {
      account: fund.organizer,
    });
    const memberPhone = await startVerifiedPhone(fund);
    await changeMember('removeMember');
    await memberPhone.expectState(selectUnavailableReason, 'removed');
    await organizerPhone.expectVerified(HEAD_SEQ + 1);
    await expectNoAlarm(organizerPhone, memberPhone);
  });

  test('the removal of a member who is offline', async () => {
    const phone = await startOfflinePhone(fund);
    await changeMember('removeMember');
    await phone.setOnline(true);
    await phone.expectState(selectUnavailableReason, 'removed');
    await expectNoAlarm(phone);
  });

  test('spending by an organizer who is then removed and rejoins', async () => {
    const phone = await startVerifiedPhone(fund);
    await changeMember('promoteMember');
    await fund.commitDraft(SPENDING, fund.member);
    await changeMember('removeMember');
    await phone.expectState(selectUnavailableReason, 'removed');
    const {inviteCode} = await readFund(fundId);
    await fund.member.call('joinFund', {code: inviteCode, step: 'confirm'});
    await phone.expectVerified(HEAD_SEQ + 3);
    await expectNoAlarm(phone);
  });

  test.each<[string, () => Promise<unknown>, number]>([
    ['archiving', () => fund.organizer.call('archiveFund', {fundId}), 1],
    [
      'a correction',
      () =>
        fund.commitDraft({
          ...SPENDING,
          amountMinor: 230_00,
          correctsSeq: SPENDING_SEQ,
        }),
      2,
    ],
    [
      'a memo with a lone surrogate, control characters and a combining mark',
      () =>
        fund.commitDraft({
          ...CONTRIBUTION,
          memo: 'a\ud83d \u0000\u2028\ufeff e\u0301 😀 "\\',
        }),
      1,
    ],
  ])('%s', async (_, commit, newEntryCount) => {
    const watchingPhone = await startVerifiedPhone(fund);
    await commit();
    const newPhone = await startPhone(fund);
    await watchingPhone.expectVerified(HEAD_SEQ + newEntryCount);
    await newPhone.expectVerified(HEAD_SEQ + newEntryCount);
    await expectNoAlarm(watchingPhone, newPhone);
  });

  test.each<[string, RegExp, (value: string) => string]>([
    [
      'an amount',
      /\/verified\/0$/,
      value => value.replace(':32000,', ':52000,'),
    ],
    ['the JSON of the entries', /\/verified\/0$/, value => value.slice(0, -9)],
    ['the target', /\/manifests\//, value => value.replace(':150000,', ':1,')],
    [
      'a role',
      /\/memberships$/,
      value => value.replace('"member"', '"organizer"'),
    ],
    [
      'the checkpoint',
      /\/checkpoints\//,
      value => value.replace('"headSeq":4', '"headSeq":9'),
    ],
  ])(
    'corruption of %s in local storage',
    async (_, keyPattern, corruptValue) => {
      const storageItems = await (await startVerifiedPhone(fund)).stop();
      const [key, value] = [...storageItems].find(([name]) =>
        keyPattern.test(name),
      )!;
      expect(corruptValue(value)).not.toBe(value);
      storageItems.set(key, corruptValue(value));

      const phone = await startVerifiedPhone(fund, {storageItems});
      const newEntries = await fund.commitDraft();

      await phone.expectVerified(HEAD_SEQ + 1);
      expect(phone.select(selectEntries)).toEqual([
        ...fund.entries,
        ...newEntries,
      ]);
      await expectNoAlarm(phone);
    },
  );
});
