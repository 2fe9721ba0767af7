import {Timestamp} from 'firebase-admin/firestore';
import {HEAD_FAULT, TERMS_FAULT, type Fault} from '@ledger/integrity/faults';
import {hashEntry, type HashedEntryField} from '@ledger/integrity/hash';
import {selectReplica} from '@store/funds/fundSelectors';
import {getFundReference} from '../support/funds';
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
  deleteEntry,
  deleteFundRecursively,
  forgeEntry,
  LAST_ENTRY_FAULT,
  recomputeChain,
  rollBackHead,
  spendWithAlteredRole,
  swapEntries,
  updateEntry,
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

type Tampering = (fund: TestFund) => Promise<unknown>;
type TamperingCase = [title: string, tamper: Tampering, expectedFault: Fault];

const OTHER_HASH = 'f'.repeat(64);

const FIELD_CHANGES: Record<
  HashedEntryField | 'hash',
  {value: unknown; kind: Fault['kind']}
> = {
  fundId: {value: 'f'.repeat(32), kind: 'content'},
  seq: {value: 9, kind: 'gap'},
  prevHash: {value: OTHER_HASH, kind: 'link'},
  type: {value: 'contribution', kind: 'content'},
  amountMinor: {value: 520_00, kind: 'content'},
  memberId: {value: 'other', kind: 'content'},
  actorId: {value: 'other', kind: 'content'},
  recipient: {value: 'Plumber', kind: 'content'},
  receiptNote: {value: 'Invoice 18', kind: 'content'},
  memo: {value: 'Tiles', kind: 'content'},
  reversesSeq: {value: 1, kind: 'content'},
  payload: {value: {category: 'Materials'}, kind: 'content'},
  createdAt: {value: 1, kind: 'content'},
  hash: {value: OTHER_HASH, kind: 'content'},
};

const CHAIN_CASES: TamperingCase[] = [
  ...Object.entries(FIELD_CHANGES).map(
    ([field, {value, kind}]): TamperingCase => [
      `changing an entry's ${field}`,
      fund => updateEntry(fund, SPENDING_SEQ, {[field]: value}),
      {kind, firstBadSeq: SPENDING_SEQ},
    ],
  ),
  [
    'deleting the first entry',
    fund => deleteEntry(fund, 1),
    {kind: 'gap', firstBadSeq: 1},
  ],
  [
    'deleting a middle entry',
    fund => deleteEntry(fund, 2),
    {kind: 'gap', firstBadSeq: 2},
  ],
  [
    'deleting the last entry',
    fund => deleteEntry(fund, HEAD_SEQ),
    LAST_ENTRY_FAULT,
  ],
  ['a rollback', rollBackHead, LAST_ENTRY_FAULT],
  [
    'a rollback with a commit on top',
    async fund => {
      await rollBackHead(fund);
      await fund.commitDraft();
    },
    LAST_ENTRY_FAULT,
  ],
  [
    'swapping two entries',
    fund => swapEntries(fund, 2, 3),
    {kind: 'link', firstBadSeq: 2},
  ],
  [
    'duplicating an entry',
    fund => writeEntry({...fund.getEntry(2), clientId: 'duplicate'}),
    {kind: 'gap', firstBadSeq: 2},
  ],
  [
    'appending a well-hashed entry past the head',
    fund => writeEntry(forgeEntry(fund).entry),
    {kind: 'headMismatch', firstBadSeq: HEAD_SEQ + 1},
  ],
  [
    'appending a well-hashed entry and moving the head',
    appendForgedEntry,
    HEAD_FAULT,
  ],
  ['recomputing the whole chain', recomputeChain, LAST_ENTRY_FAULT],
  [
    'altering an entry and deleting the alarm',
    async fund => {
      await alterAmount(fund);
      await deleteAlarm(fund);
    },
    ALTERED_AMOUNT_FAULT,
  ],
];

const TERMS_CASES: TamperingCase[] = [
  [
    'changing the target',
    fund => updateFund(fund, {targetMinor: 900_00}),
    TERMS_FAULT,
  ],
  [
    'changing the target and the founding target',
    fund =>
      updateFund(fund, {targetMinor: 900_00, 'founding.targetMinor': 900_00}),
    TERMS_FAULT,
  ],
  // Every entry's hash covers the currency, and entries are checked before terms.
  [
    'changing the currency',
    fund => updateFund(fund, {currency: 'USD'}),
    {kind: 'content', firstBadSeq: 1},
  ],
  [
    'changing the deadline',
    fund => updateFund(fund, {deadline: '2099-01-01'}),
    TERMS_FAULT,
  ],
  [
    'changing a role',
    fund => updateMembership(fund, fund.member, {role: 'organizer'}),
    TERMS_FAULT,
  ],
];

const WRONG_TYPE_CASES: TamperingCase[] = [
  [
    'wrong types in an entry',
    fund =>
      updateEntry(fund, SPENDING_SEQ, {
        amountMinor: '32000',
        memo: [1],
        payload: {category: NaN},
        createdAt: Timestamp.now(),
      }),
    {kind: 'content', firstBadSeq: SPENDING_SEQ},
  ],
  [
    'a seq stored as text',
    fund => updateEntry(fund, 2, {seq: '2'}),
    {kind: 'gap', firstBadSeq: 2},
  ],
  [
    'wrong types in the fund',
    fund => updateFund(fund, {name: 7, targetMinor: null, founding: []}),
    TERMS_FAULT,
  ],
  [
    'a head seq stored as text',
    fund => updateFund(fund, {headSeq: '4'}),
    {kind: 'headMismatch', firstBadSeq: 1},
  ],
  [
    'a wrong type in a membership',
    fund => updateMembership(fund, fund.member, {role: 7}),
    TERMS_FAULT,
  ],
];

// The server seals these entries, and every document ends with its original value.
const TEMPORARY_CHANGE_CASES: TamperingCase[] = [
  [
    'spending under a role that is then restored',
    spendWithAlteredRole,
    TERMS_FAULT,
  ],
  [
    'recording in an archived fund whose status is then restored',
    async fund => {
      await fund.organizer.call('archiveFund', {fundId: fund.fundId});
      await updateFund(fund, {status: 'active'});
      await fund.commitDraft();
      await updateFund(fund, {status: 'archived'});
    },
    TERMS_FAULT,
  ],
  [
    'reversing a rehashed entry that is then restored',
    async fund => {
      const original = fund.getEntry(SPENDING_SEQ);
      const altered = {...original, amountMinor: 1_00};
      await writeEntry({...altered, hash: hashEntry(altered, 'EUR')});
      await fund.commitDraft({type: 'reversal', reversesSeq: SPENDING_SEQ});
      await writeEntry(original);
    },
    TERMS_FAULT,
  ],
];

afterEach(stopPhones);

async function expectDetection(
  fund: TestFund,
  tamper: Tampering,
  expectedFault: Fault,
) {
  const watchingPhone = await startVerifiedPhone(fund);
  const offlinePhone = await startVerifiedPhone(fund, {
    storageItems: watchingPhone.copyStorage(),
    isOnline: false,
  });

  await tamper(fund);
  await watchingPhone.expectBroken(expectedFault);

  await offlinePhone.setOnline(true);
  const newPhone = await startPhone(fund);
  await offlinePhone.expectBroken(expectedFault);
  await newPhone.expectBroken(expectedFault);
  expect(newPhone.reportedStatuses).not.toContain('verified');
  // The first check can pass on an intermediate state of a tampering with several writes.
  await watchingPhone.expectBroken(expectedFault);
}

describe('a watching, an offline and a new phone end Broken after', () => {
  test.each([
    ...CHAIN_CASES,
    ...TERMS_CASES,
    ...WRONG_TYPE_CASES,
    ...TEMPORARY_CHANGE_CASES,
  ])('%s', async (_, tamper, expectedFault) => {
    await expectDetection(await createTestFund(), tamper, expectedFault);
  });

  test('altering an entry older than the live window of 200', async () => {
    await expectDetection(
      await createTestFund(210),
      alterAmount,
      ALTERED_AMOUNT_FAULT,
    );
  });
});

describe.each<[string, Tampering]>([
  ['the fund document', ({fundId}) => getFundReference(fundId).delete()],
  ['the fund with its entries and memberships', deleteFundRecursively],
])('after deleting %s', (_, deleteFund) => {
  test.each([
    ['a watching phone', startVerifiedPhone],
    ['a phone that was offline', startOfflinePhone],
  ])('%s ends Broken and keeps its copy', async (_title, startWitnessPhone) => {
    const fund = await createTestFund();
    const phone = await startWitnessPhone(fund);
    await deleteFund(fund);
    await phone.setOnline(true);

    await phone.expectBroken(HEAD_FAULT);
    expect(phone.select(selectReplica)?.verified?.entries).toEqual(
      fund.entries,
    );
  });
});

test('a phone on the fund list ends Broken without opening the fund', async () => {
  const fund = await createTestFund();
  const phone = await startVerifiedPhone(fund, {isFundOpen: false});
  await alterAmount(fund);
  await phone.expectBroken(ALTERED_AMOUNT_FAULT);
});

test('a running app that lost its network ends Broken when it reconnects', async () => {
  const fund = await createTestFund();
  const phone = await startVerifiedPhone(fund);
  await phone.setOnline(false);
  await fund.commitDraft();
  await alterAmount(fund);
  await phone.setOnline(true);
  await phone.expectBroken(ALTERED_AMOUNT_FAULT);
});

test('an app that was closed during the tampering ends Broken at its next start', async () => {
  const fund = await createTestFund();
  const storageItems = await (await startVerifiedPhone(fund)).stop();
  await alterAmount(fund);
  await waitForAlarm(fund);
  const phone = await startPhone(fund, {storageItems, isFundOpen: false});
  await phone.expectBroken(ALTERED_AMOUNT_FAULT);
});

test('a rollback that no phone witnessed ends Broken on a new phone', async () => {
  const fund = await createTestFund();
  await rollBackHead(fund);
  await waitForAlarm(fund);
  const phone = await startPhone(fund);
  await phone.expectBroken(LAST_ENTRY_FAULT);
});
