import {getFindings} from '@ledger/integrity/diagnosis';
import {HEAD_FAULT} from '@ledger/integrity/faults';
import {updateVerdict} from '@ledger/integrity/replica';
import {buildChain} from '../buildChain';
import {alterFund, createReplica} from './replicas';
import {original, tampered} from './tamperedCopies';

test.each([
  ['amount', 'changed'],
  ['link', 'unlinked'],
  ['gap', 'deleted'],
  ['rollback', 'deleted'],
  ['repeat', 'repeated'],
  ['fork', 'rewritten'],
  ['rewrite', 'rewritten'],
  ['pastHead', 'pastHead'],
  ['unsealed', 'unsealed'],
  ['target', 'terms'],
  ['currency', 'terms'],
] as const)('diagnoses %s as %s', async (name, expected) => {
  const replica = await createReplica(original, tampered[name]);

  expect(getFindings(replica)?.cause).toBe(expected);
});

test("diagnoses the device's own HEAD_FAULT as a vanished fund", async () => {
  const replica = updateVerdict(await createReplica(original, original), {
    fault: HEAD_FAULT,
  });

  expect(getFindings(replica)?.cause).toBe('vanished');
});

test.each([
  ['fork', true],
  ['rollback', false],
  ['rewrite', false],
  ['repeat', false],
] as const)('isForked for %s is %s', async (name, expected) => {
  expect(
    getFindings(await createReplica(original, tampered[name]))?.isForked,
  ).toBe(expected);
});

test('names spending that a member recorded', async () => {
  const copy = buildChain([{}, {type: 'spending', actorId: 'ben'}]);

  expect(getFindings(await createReplica(null, copy))).toMatchObject({
    cause: 'forbidden',
    firstBadSeq: 2,
  });
});

test('names no entry when the founder was altered', async () => {
  const copy = alterFund(original, {
    founding: {...original.fund.founding, createdBy: 'ben'},
  });

  expect(getFindings(await createReplica(original, copy))).toMatchObject({
    cause: 'terms',
    firstBadSeq: null,
  });
});

test('has no findings for a fund that verifies', async () => {
  expect(getFindings(await createReplica(original, original))).toBeNull();
});
