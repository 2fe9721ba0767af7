import {HEAD_FAULT, TERMS_FAULT} from '@ledger/integrity/faults';
import {setTriggersEnabled} from '../../dev/backend/setTriggersEnabled';
import {ports} from '../support/ports';
import {
  startOfflinePhone,
  startPhone,
  startVerifiedPhone,
  stopPhones,
} from './support/Phone';
import {
  alterAmount,
  ALTERED_AMOUNT_FAULT,
  appendForgedEntry,
  deleteAlarm,
  LAST_ENTRY_FAULT,
  readAlarm,
  recomputeChain,
  rollBackHead,
  spendWithAlteredRole,
  waitForAlarm,
} from './support/tampering';
import {createTestFund, HEAD_SEQ, type TestFund} from './support/testFund';

let fund: TestFund;

// Switched once for the file, because enabling restarts every emulated function.
beforeAll(() => setTriggersEnabled(ports, false));
afterAll(() => setTriggersEnabled(ports, true));

beforeEach(async () => {
  fund = await createTestFund();
});

afterEach(stopPhones);

test('the only phone that can witness a rollback warns another member', async () => {
  const witnessPhone = await startOfflinePhone(fund);
  await rollBackHead(fund);
  const organizerPhone = await startPhone(fund, {account: fund.organizer});
  await organizerPhone.expectVerified(HEAD_SEQ - 1);

  await witnessPhone.setOnline(true);

  await witnessPhone.expectBroken(LAST_ENTRY_FAULT);
  await organizerPhone.expectBroken(LAST_ENTRY_FAULT);
});

test('the only witness of a rollback with a commit on top warns a new phone', async () => {
  const witnessPhone = await startOfflinePhone(fund);
  await rollBackHead(fund);
  await fund.commitDraft();
  await fund.commitDraft();

  await witnessPhone.setOnline(true);
  await witnessPhone.expectBroken(LAST_ENTRY_FAULT);
  await witnessPhone.stop();

  const newPhone = await startPhone(fund, {account: fund.organizer});
  await newPhone.expectBroken(LAST_ENTRY_FAULT);
});

test("a witness raises a rollback's alarm again when it is deleted", async () => {
  const witnessPhone = await startVerifiedPhone(fund);
  await rollBackHead(fund);
  await witnessPhone.expectBroken(LAST_ENTRY_FAULT);

  await deleteAlarm(fund);

  await waitForAlarm(fund);
  expect(await readAlarm(fund)).toMatchObject(LAST_ENTRY_FAULT);
});

test('a phone with the fund open warns a phone on the fund list', async () => {
  const [fundListPhone] = await Promise.all([
    startVerifiedPhone(fund, {isFundOpen: false}),
    startVerifiedPhone(fund, {account: fund.organizer}),
  ]);
  await alterAmount(fund);
  await fundListPhone.expectBroken(ALTERED_AMOUNT_FAULT);
});

test('a commit on top of a forged entry warns a watching phone', async () => {
  const phone = await startVerifiedPhone(fund);
  await appendForgedEntry(fund);
  await fund.commitDraft();
  await phone.expectBroken(HEAD_FAULT);
});

test.each([
  ['a forged entry', appendForgedEntry, HEAD_FAULT],
  ['a recomputed chain', recomputeChain, HEAD_FAULT],
  [
    'spending under a role that was then restored',
    spendWithAlteredRole,
    TERMS_FAULT,
  ],
])(
  'a new phone, with no witness, never verifies %s',
  async (_, tamper, expectedFault) => {
    await tamper(fund);
    const phone = await startPhone(fund);
    await phone.expectBroken(expectedFault);
    expect(phone.reportedStatuses).not.toContain('verified');
  },
);
