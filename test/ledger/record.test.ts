import {readFileSync} from 'node:fs';
import {parseRecord, serializeRecord} from '@ledger/integrity/record';
import {computeTotals} from '@ledger/queries/totals';
import {verifyFund} from '@ledger/integrity/verify';
import cases from '../fixtures/records/expected.json';
import {buildChain} from './buildChain';

// The fixtures were hashed by a separate implementation.
test.each(cases)(
  '$file is $expected.status',
  ({file, checkpoint, expected}) => {
    const {fund, entries} = parseRecord(
      readFileSync(`test/fixtures/records/${file}`, 'utf8'),
    );
    const [seq, hash] = checkpoint?.split(':') ?? [];
    const checkpoints = checkpoint ? [{seq: Number(seq), hash}] : [];

    const fault = verifyFund({fund, entries, checkpoints, organizerIds: null});

    expect({
      status: fault ? 'broken' : 'verified',
      kind: null,
      firstBadSeq: null,
      ...fault,
      totals: computeTotals(entries, fund.targetMinor),
    }).toMatchObject(expected);
  },
);

describe('serializeRecord', () => {
  const chain = buildChain([{amountMinor: 100, memo: 'Cash'}]);
  const text = serializeRecord({...chain, people: []});

  test('writes a record that verifies', () => {
    expect(
      verifyFund({...parseRecord(text), checkpoints: [], organizerIds: null}),
    ).toBeNull();
  });

  test.each(['inviteCode', 'headSeal'])('leaves out %s', field => {
    expect(text).not.toContain(field);
  });
});
