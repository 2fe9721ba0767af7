import {HEAD_FAULT, TERMS_FAULT} from '@ledger/integrity/faults';
import {selectEntries, selectReplica} from '@store/funds/fundSelectors';
import {selectIntegrityStatus} from '@store/funds/integritySelectors';
import {waitForValue} from '../support/waitForValue';
import {
  restartOffline,
  startPhone,
  startVerifiedPhone,
  stopPhones,
  type Phone,
} from './support/Phone';
import {
  alterAmount,
  ALTERED_AMOUNT_FAULT,
  appendForgedEntry,
  deleteEntry,
  LAST_ENTRY_FAULT,
  readAlarm,
  restoreChain,
  rollBackHead,
  spendWithAlteredRole,
  updateFund,
  updateMembership,
  waitForAlarm,
  writeEntry,
} from './support/tampering';
import {
  createTestFund,
  HEAD_SEQ,
  SPENDING_SEQ,
  type TestFund,
} from './support/testFund';

let fund: TestFund;
let phone: Phone;

beforeEach(async () => {
  fund = await createTestFund();
  phone = await startVerifiedPhone(fund);
});

afterEach(stopPhones);

describe('after an entry is altered', () => {
  const restoreEntry = () => writeEntry(fund.getEntry(SPENDING_SEQ));

  beforeEach(async () => {
    await alterAmount(fund);
    await phone.expectBroken(ALTERED_AMOUNT_FAULT);
  });

  test('an exact restore clears the status and the alarm', async () => {
    await restoreEntry();
    await phone.expectVerified(HEAD_SEQ);
    expect(await readAlarm(fund)).toBeNull();
  });

  test('an exact restore clears a phone that was offline during it', async () => {
    const restartedPhone = await restartOffline(fund, phone);
    await restoreEntry();
    await restartedPhone.setOnline(true);
    await restartedPhone.expectVerified(HEAD_SEQ);
  });

  test('an exact restore clears a phone on the fund list that never saw the original', async () => {
    const newPhone = await startPhone(fund, {isFundOpen: false});
    await newPhone.expectBroken(ALTERED_AMOUNT_FAULT);
    await restoreEntry();
    await newPhone.expectVerified(HEAD_SEQ);
  });

  test('an entry recorded while Broken verifies after the restore', async () => {
    await fund.commitDraft();
    await restoreEntry();
    await phone.expectVerified(HEAD_SEQ + 1);
  });

  test('an offline restart keeps the status and the original entries', async () => {
    const restartedPhone = await restartOffline(fund, phone);
    await restartedPhone.expectState(
      (state, fundId) => selectEntries(state, fundId).length,
      HEAD_SEQ,
    );
    expect(restartedPhone.select(selectReplica)?.verified?.entries).toEqual(
      fund.entries,
    );
    expect(restartedPhone.select(selectIntegrityStatus)).toBe('broken');
    expect(restartedPhone.reportedStatuses).not.toContain('verified');
  });
});

test('restoring a deleted entry clears the status', async () => {
  await deleteEntry(fund, 2);
  await phone.expectBroken({kind: 'gap', firstBadSeq: 2});
  await writeEntry(fund.getEntry(2));
  await phone.expectVerified(HEAD_SEQ);
});

test('undoing a rollback clears the status', async () => {
  await rollBackHead(fund);
  await phone.expectBroken(LAST_ENTRY_FAULT);
  await restoreChain(fund);
  await phone.expectVerified(HEAD_SEQ);
});

test('restoring a role that was not used clears the status', async () => {
  await updateMembership(fund, fund.member, {role: 'organizer'});
  await phone.expectBroken(TERMS_FAULT);
  await updateMembership(fund, fund.member, {role: 'member'});
  await phone.expectVerified(HEAD_SEQ);
});

test('restoring a role that was used clears nothing, even on Re-check', async () => {
  await spendWithAlteredRole(fund);
  await phone.recheckFund();
  await phone.expectBroken(TERMS_FAULT);
  expect(await readAlarm(fund)).toMatchObject(TERMS_FAULT);
});

test('removing a forged entry clears a phone that saw it only under the alarm', async () => {
  await phone.setOnline(false);
  await appendForgedEntry(fund);
  await waitForAlarm(fund);
  await phone.setOnline(true);
  await phone.expectBroken(HEAD_FAULT);
  await restoreChain(fund);
  await phone.expectVerified(HEAD_SEQ);
});

test('a restore that drops an entry recorded under an altered seal clears nothing', async () => {
  await updateFund(fund, {headSeal: 'f'.repeat(64)});
  await phone.expectBroken(HEAD_FAULT);
  await fund.commitDraft();
  await restoreChain(fund);
  await phone.expectBroken({kind: 'headMismatch', firstBadSeq: HEAD_SEQ + 1});
});

test('an alarm written on an unaltered fund is cleared', async () => {
  await updateFund(fund, {
    alarm: {...HEAD_FAULT, raisedAt: 1, checkpoints: []},
  });
  await waitForValue(() => readAlarm(fund), null);
  await phone.expectVerified(HEAD_SEQ);
});
