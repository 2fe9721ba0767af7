import {getFindings} from '@ledger/integrity/diagnosis';
import type {FundCopy} from '@ledger/integrity/replica';
import {buildReport} from '@screens/IntegrityReport/buildReport';
import {composeEvidence} from '@screens/IntegrityReport/composeEvidence';
import {buildChain} from '../../ledger/buildChain';
import {
  alterEntry,
  createContent,
  createReplica,
  spending,
} from '../../ledger/trail/replicas';
import {extended, original, tampered} from '../../ledger/trail/tamperedCopies';
import {textContext} from './entryTextContext';

async function createEvidence(verified: FundCopy | null, current: FundCopy) {
  const report = buildReport(
    {
      fund: current.fund,
      status: 'broken',
      chainStatus: 'broken',
      findings: getFindings(await createReplica(verified, current)),
      pendingCount: 0,
      checkedAt: 0,
    },
    textContext,
  );
  return composeEvidence(current.fund, report, textContext.t);
}

test('states both versions of a changed field', async () => {
  expect(await createEvidence(original, tampered.amount)).toContain(
    'What changed in #3 · Hardware shop\nAmount: This phone saw €320.00; it now says €520.00',
  );
});

test('states raw values when formatting would hide the change', async () => {
  const current = alterEntry(original, 1, {createdAt: 1_800_000_000_001});

  expect(await createEvidence(original, current)).toContain(
    'This phone saw 1800000000000; it now says 1800000000001',
  );
});

test('states the content of a deleted entry', async () => {
  expect(await createEvidence(original, tampered.rollback)).toContain(
    'Deleted, as this phone saw it: #3 · Hardware shop\nType: Spending\nAmount: €320.00',
  );
});

test('attributes the expected terms to the trail on a new device', async () => {
  expect(await createEvidence(null, tampered.target)).toContain(
    'Target: The trail says €1,500.00; it now says €900.00',
  );
});

test('says that a new device has no original', async () => {
  expect(await createEvidence(null, tampered.amount)).toContain(
    'This phone has no earlier copy',
  );
});

test('says when it omits differences', async () => {
  const longChain = buildChain(
    Array.from({length: 30}, (_, index) =>
      createContent({clientId: `entry-${index}`}),
    ),
  );

  expect(await createEvidence(longChain, buildChain([]))).toContain(
    'These are the first 25 of 30 differences.',
  );
});

test('names an entry that its actor was not allowed to record', async () => {
  const current = buildChain([{type: 'spending', actorId: 'ben'}]);

  expect(await createEvidence(null, current)).toContain(
    'Entry #1 wasn’t allowed.',
  );
});

test('states the content of a forbidden entry', async () => {
  const current = buildChain([{...spending, actorId: 'ben'}]);

  expect(await createEvidence(null, current)).toContain(
    'Not allowed: #1 · Hardware shop\nType: Spending\nAmount: €320.00',
  );
});

test.each([
  ['accepted it', extended],
  ['is new', null],
])(
  'states the entry at an unsealed head on a device that %s',
  async (_, verified) => {
    expect(await createEvidence(verified, tampered.unsealed)).toContain(
      'The newest entry: #4',
    );
  },
);
