import {getFindings} from '@ledger/diagnosis';
import {HEAD_FAULT} from '@ledger/faults';
import {updateVerdict} from '@ledger/replica';
import {createReplica} from './replicas';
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

test('has no findings for a fund that verifies', async () => {
  expect(getFindings(await createReplica(original, original))).toBeNull();
});
