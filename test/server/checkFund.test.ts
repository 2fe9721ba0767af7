import {millisecondsInMinute} from 'date-fns/constants';
import {FieldValue} from 'firebase-admin/firestore';
import {HEAD_FAULT, type Checkpoint} from '@ledger/integrity/faults';
import {getHeadCheckpoint} from '@ledger/documents/funds';
import {createDraft, createTestFund, type TestFund} from './support/funds';
import {clock} from './support/host';
import {countOutcomes, createArray, getOutcome} from './support/outcomes';
import {forgeEntry, prepareRollback} from './support/tampering';

let fund: TestFund;

beforeEach(async () => {
  fund = await createTestFund({entryCount: 3});
});

async function checkFund({
  checkpoints = [] as Checkpoint[],
  hasFault = false,
} = {}) {
  const {alarm} = await fund.member.call('checkFund', {
    fundId: fund.fundId,
    checkpoints,
    hasFault,
  });
  return alarm;
}

test('a fabricated report changes nothing', async () => {
  const expected = await fund.readFund();
  const checkpoints = [{...getHeadCheckpoint(expected), seq: 9}];
  expect(await checkFund({checkpoints, hasFault: true})).toBeNull();
  expect(await fund.readFund()).toEqual(expected);
});

test("another fund's checkpoint is ignored", async () => {
  const otherFund = await createTestFund({entryCount: 5});
  expect(
    await checkFund({
      checkpoints: [getHeadCheckpoint(await otherFund.readFund())],
    }),
  ).toBeNull();
});

test('commits during audits raise no alarm', async () => {
  const [alarms] = await Promise.all([
    Promise.all(createArray(8, () => checkFund({hasFault: true}))),
    Promise.all(
      createArray(20, () => fund.sendDrafts(fund.organizer, createDraft())),
    ),
  ]);
  expect(alarms).toEqual(createArray(8, () => null));
});

test.each([
  ['an altered amount', {amountMinor: 1}, 'content'],
  ['an amount of the wrong type', {amountMinor: NaN}, 'content'],
  ['an altered link', {prevHash: 'f'.repeat(64)}, 'link'],
  ['a missing seq', {seq: FieldValue.delete()}, 'gap'],
])('a report of %s is confirmed and stored', async (_, update, kind) => {
  await fund.getEntryRef(2).update(update);
  const alarm = await checkFund({hasFault: true});
  expect(alarm).toMatchObject({kind, firstBadSeq: 2, raisedAt: clock.time});
  expect(await fund.readFund()).toMatchObject({alarm});
});

test('a forged entry is found with no checkpoint and no report', async () => {
  await forgeEntry(fund);
  expect(await checkFund()).toMatchObject(HEAD_FAULT);
});

describe('a rollback that one checkpoint contradicts', () => {
  let rollback: Awaited<ReturnType<typeof prepareRollback>>;

  beforeEach(async () => {
    rollback = await prepareRollback(fund);
    await rollback.rollBack();
    await checkFund({checkpoints: [getHeadCheckpoint(rollback.latestFund)]});
  });

  test('is reported to a caller with no checkpoint', async () => {
    expect(await checkFund()).toMatchObject({
      kind: 'headMismatch',
      firstBadSeq: 4,
    });
  });

  test('is still reported after a commit on top', async () => {
    await fund.sendDrafts(
      fund.organizer,
      createDraft({amountMinor: 1}),
      createDraft(),
    );
    expect(await checkFund()).toMatchObject({
      kind: 'headMismatch',
      firstBadSeq: 4,
    });
  });

  test('clears once the chain holds the checkpoint again', async () => {
    await rollback.restoreHead();
    expect(await checkFund()).toBeNull();
    expect(await fund.readFund()).toMatchObject({alarm: null});
  });
});

test('an alarm keeps the ten highest contradicted checkpoints', async () => {
  const earlierFund = await fund.readFund();
  const checkpoints: Checkpoint[] = [];
  while (checkpoints.length < 12) {
    await fund.sendDrafts(fund.organizer, createDraft());
    checkpoints.unshift(getHeadCheckpoint(await fund.readFund()));
  }
  await fund.fundRef.set(earlierFund);
  await checkFund({checkpoints: checkpoints.slice(0, 2)});
  const alarm = await checkFund({checkpoints: checkpoints.slice(2)});
  expect(alarm?.checkpoints).toEqual(checkpoints.slice(0, 10));
});

test('a member gets 20 audits a minute', async () => {
  expect(
    await countOutcomes(createArray(21, () => checkFund({hasFault: true}))),
  ).toEqual({ok: 20, 'resource-exhausted': 1});
  clock.time += millisecondsInMinute;
  expect(await getOutcome(checkFund({hasFault: true}))).toBe('ok');
});

test('quick checks do not count as audits', async () => {
  expect(await countOutcomes(createArray(25, () => checkFund()))).toEqual({
    ok: 25,
  });
});
