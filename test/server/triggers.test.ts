import {FieldValue, type DocumentReference} from 'firebase-admin/firestore';
import {HEAD_FAULT, TERMS_FAULT} from '@ledger/integrity/faults';
import type {Session} from '../../dev/client/sessions';
import * as audits from '../../functions/src/integrity/auditFund';
import {checkEntryChange} from '../../functions/src/triggers/checkEntryChange';
import {checkFundChange} from '../../functions/src/triggers/checkFundChange';
import {checkMembershipChange} from '../../functions/src/triggers/checkMembershipChange';
import {copyDisplayName} from '../../functions/src/triggers/copyDisplayName';
import type {DocumentChange} from '../../functions/src/triggers/DocumentChange';
import {createDraft, createTestFund, type TestFund} from './support/funds';
import {clock, createUser, dependencies, firestore} from './support/host';
import {forgeEntry, prepareRollback} from './support/tampering';

type Write = (ref: DocumentReference) => Promise<unknown>;

const ROLLBACK_FAULT = {kind: 'headMismatch', firstBadSeq: 4};

let fund: TestFund;
let fundId: string;

beforeEach(async () => {
  fund = await createTestFund({entryCount: 3});
  ({fundId} = fund);
});

afterEach(() => jest.restoreAllMocks());

async function captureChange(ref: DocumentReference, write: Write) {
  const before = await ref.get();
  await write(ref);
  return {before, after: await ref.get()};
}

const deliverFundEvent = (change: DocumentChange) =>
  checkFundChange(dependencies, fundId, change);
const deliverMembershipEvent = (change: DocumentChange) =>
  checkMembershipChange(
    dependencies,
    {fundId, userId: change.after.id},
    change,
  );
const deliverEntryEvent = ({before, after}: DocumentChange) =>
  checkEntryChange(
    dependencies,
    fundId,
    after.exists ? [before, after] : [before],
  );

const changeFund = (write: Write) =>
  captureChange(fund.fundRef, write).then(deliverFundEvent);
const changeMembership = (user: Session, write: Write) =>
  captureChange(fund.getMembershipRef(user), write).then(
    deliverMembershipEvent,
  );
const changeEntry = (seq: number, write: Write) =>
  captureChange(fund.getEntryRef(seq), write).then(deliverEntryEvent);

const alterEntry = (seq: number) =>
  changeEntry(seq, ref => ref.update({memo: 'Altered'}));
const restoreEntry = (seq: number) =>
  changeEntry(seq, ref => ref.update({memo: null}));
const alterSeal = () =>
  changeFund(ref => ref.update({headSeal: 'f'.repeat(64)}));
const commitDraft = (overrides = {}) =>
  fund.sendDrafts(fund.organizer, createDraft(overrides));
const rejoinFund = async () =>
  fund.member.call('joinFund', {
    code: (await fund.readFund()).inviteCode,
    step: 'confirm',
  });
const readAlarm = async () => (await fund.readFund()).alarm;

describe('entries', () => {
  test('a deletion raises the alarm', async () => {
    await changeEntry(2, ref => ref.delete());
    expect(await readAlarm()).toMatchObject({kind: 'gap', firstBadSeq: 2});
  });

  test('the alarm names the first altered entry until all are restored', async () => {
    await alterEntry(1);
    await alterEntry(3);
    expect(await readAlarm()).toMatchObject({kind: 'content', firstBadSeq: 1});
    await restoreEntry(1);
    expect(await readAlarm()).toMatchObject({kind: 'content', firstBadSeq: 3});
    await restoreEntry(3);
    expect(await readAlarm()).toBeNull();
  });

  test('an altered entry cannot be reversed', async () => {
    await alterEntry(2);
    expect(await commitDraft({type: 'reversal', reversesSeq: 2})).toEqual([
      'invalid',
    ]);
  });

  test('an event that arrives after the restore raises nothing', async () => {
    const change = await captureChange(fund.getEntryRef(2), ref =>
      ref.update({memo: 'Altered'}),
    );
    await restoreEntry(2);
    await deliverEntryEvent(change);
    expect(await readAlarm()).toBeNull();
  });
});

describe('funds', () => {
  test.each([
    [{targetMinor: 1}, TERMS_FAULT],
    [{deadline: 7}, TERMS_FAULT],
    [{status: 'archived'}, TERMS_FAULT],
    [{'founding.nonce': 'other'}, TERMS_FAULT],
    [{currency: 'USD'}, {kind: 'content', firstBadSeq: 1}],
    [{headSeal: 'f'.repeat(64)}, HEAD_FAULT],
    [{headHash: 'f'.repeat(64)}, {kind: 'headMismatch', firstBadSeq: 3}],
    [{headSeq: 2}, {kind: 'headMismatch', firstBadSeq: 3}],
    [{headSeq: 9}, {kind: 'headMismatch', firstBadSeq: 4}],
  ])(
    'the update %j raises the alarm until it is undone',
    async (update, fault) => {
      const original = await fund.readFund();
      await changeFund(ref => ref.update(update));
      const alarm = await readAlarm();
      expect(alarm).toMatchObject(fault);
      await changeFund(ref => ref.set({...original, alarm}));
      expect(await readAlarm()).toBeNull();
    },
  );

  test('a forged entry raises the alarm', async () => {
    await changeFund(() => forgeEntry(fund));
    expect(await readAlarm()).toMatchObject(HEAD_FAULT);
  });

  test('a rollback raises the alarm until it is undone', async () => {
    const {rollBack, restoreHead} = await prepareRollback(fund);
    await changeFund(rollBack);
    expect(await readAlarm()).toMatchObject(ROLLBACK_FAULT);
    await changeFund(restoreHead);
    expect(await readAlarm()).toBeNull();
  });

  test('altering the seal first does not hide a rollback', async () => {
    const {rollBack} = await prepareRollback(fund);
    await alterSeal();
    await changeFund(rollBack);
    expect(await readAlarm()).toMatchObject(ROLLBACK_FAULT);
  });

  test('forging an entry first does not hide a rollback under an alarm', async () => {
    const {rollBack} = await prepareRollback(fund, alterSeal);
    await changeFund(() => forgeEntry(fund));
    await changeFund(rollBack);
    expect(await readAlarm()).toMatchObject(ROLLBACK_FAULT);
  });

  test('rolling back a commit on top of an altered seal raises the alarm', async () => {
    const {rollBack} = await prepareRollback(fund, alterSeal);
    await changeFund(rollBack);
    expect(await readAlarm()).toMatchObject(ROLLBACK_FAULT);
  });

  test.each([
    ['deleted', {alarm: FieldValue.delete()}],
    ['replaced with a malformed value', {alarm: 'malformed'}],
    ['stripped of its checkpoints', {'alarm.checkpoints': []}],
  ])("a rollback's alarm returns when it is %s", async (_, update) => {
    await changeFund((await prepareRollback(fund)).rollBack);
    await changeFund(ref => ref.update(update));
    expect(await readAlarm()).toMatchObject({
      firstBadSeq: 4,
      checkpoints: [{seq: 4}],
    });
  });

  test('a fund deleted and created again with an older head raises the alarm', async () => {
    const {rollBack} = await prepareRollback(fund);
    const deletion = await captureChange(fund.fundRef, ref => ref.delete());
    await rollBack();
    await deliverFundEvent(deletion);
    expect(await readAlarm()).toMatchObject(ROLLBACK_FAULT);
  });

  test('a deleted fund stays deleted', async () => {
    await changeFund(ref => ref.delete());
    await alterEntry(1);
    expect(await fund.readFund()).toBeUndefined();
  });

  test('a fund deleted during an audit ends the audit without an error', async () => {
    await fund.getEntryRef(2).delete();
    const runTransaction = firestore.runTransaction.bind(firestore);
    jest
      .spyOn(firestore, 'runTransaction')
      .mockImplementationOnce(async (...parameters) => {
        const state = await runTransaction(...parameters);
        await fund.fundRef.delete();
        return state;
      });
    expect(await fund.runAudit()).toBeNull();
  });

  test("the event of an alarm's own write causes no further write", async () => {
    const change = await captureChange(fund.fundRef, () => alterEntry(2));
    clock.time += 1000;
    await deliverFundEvent(change);
    expect((await fund.fundRef.get()).updateTime).toEqual(
      change.after.updateTime,
    );
  });

  test.each([
    ['a healthy fund', async () => {}],
    ['a fund with an alarm', () => alterEntry(2)],
  ])('a commit to %s costs no read', async (_, prepareFund) => {
    await prepareFund();
    const change = await captureChange(fund.fundRef, () => commitDraft());
    const runTransaction = jest.spyOn(firestore, 'runTransaction');
    await deliverFundEvent(change);
    expect(runTransaction).not.toHaveBeenCalled();
  });
});

describe('memberships', () => {
  test.each<[string, Write]>([
    ['a promotion', ref => ref.update({role: 'organizer'})],
    ['a removal', ref => ref.update({status: 'removed'})],
    ['a malformed status', ref => ref.update({status: 7})],
    ['a changed userId', ref => ref.update({userId: 'other'})],
    ['a deletion', ref => ref.delete()],
  ])(
    '%s with no entry raises the alarm until it is undone',
    async (_, write) => {
      const original = await fund.readMembership(fund.member);
      await changeMembership(fund.member, write);
      expect(await readAlarm()).toMatchObject(TERMS_FAULT);
      await changeMembership(fund.member, ref => ref.set(original!));
      expect(await readAlarm()).toBeNull();
    },
  );

  test('an organizer created with no entry raises the alarm', async () => {
    const stranger = await createUser();
    const membership = {
      ...(await fund.readMembership(fund.organizer)),
      userId: stranger.userId,
    };
    await changeMembership(stranger, ref => ref.set(membership));
    expect(await readAlarm()).toMatchObject(TERMS_FAULT);
  });

  test('a role that is used and restored before its events arrive raises the alarm', async () => {
    await fund.getMembershipRef(fund.member).update({role: 'organizer'});
    await fund.sendDrafts(fund.member, createDraft());
    await changeMembership(fund.member, ref => ref.update({role: 'member'}));
    expect(await readAlarm()).toMatchObject(TERMS_FAULT);
  });

  test('a valid promotion raises no alarm', async () => {
    await changeMembership(fund.member, fund.promoteMember);
    expect(await readAlarm()).toBeNull();
  });

  test('an entry from before a rejoin does not account for a later removal', async () => {
    await fund.removeMember();
    await rejoinFund();
    await changeMembership(fund.member, ref => ref.update({status: 'removed'}));
    expect(await readAlarm()).toMatchObject(TERMS_FAULT);
  });
});

test('valid events that change no role start no audit when delivered late, twice and in reverse', async () => {
  const actions = [
    () =>
      commitDraft({
        type: 'settings',
        change: {kind: 'terms', name: 'New roof'},
      }),
    fund.removeMember,
    rejoinFund,
    () => fund.organizer.call('regenerateCode', {fundId}),
    () => fund.member.call('deleteAccount', {}),
    () => fund.organizer.call('archiveFund', {fundId}),
  ];
  const deliveries: (() => Promise<void>)[] = [];
  for (const action of actions) {
    const fundChange = await captureChange(fund.fundRef, async () => {
      const change = await captureChange(
        fund.getMembershipRef(fund.member),
        action,
      );
      deliveries.unshift(() => deliverMembershipEvent(change));
    });
    deliveries.unshift(() => deliverFundEvent(fundChange));
  }

  const auditFund = jest.spyOn(audits, 'auditFund');
  for (const deliverEvent of [...deliveries, ...deliveries]) {
    await deliverEvent();
  }
  expect(auditFund).not.toHaveBeenCalled();
  expect(await fund.runAudit()).toBeNull();
});

describe('display names', () => {
  const renameMember = () =>
    captureChange(firestore.doc(`users/${fund.member.userId}`), ref =>
      ref.update({displayName: 'Benito'}),
    );

  test('a new name also reaches a fund that the user has left', async () => {
    await fund.removeMember();
    await copyDisplayName(dependencies, await renameMember());
    expect(await fund.readMembership(fund.member)).toMatchObject({
      displayName: 'Benito',
    });
  });

  test('a late event does not restore an erased name', async () => {
    const change = await renameMember();
    await fund.member.call('deleteAccount', {});
    await copyDisplayName(dependencies, change);
    expect(await fund.readMembership(fund.member)).toMatchObject({
      displayName: null,
    });
  });
});
