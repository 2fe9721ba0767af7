import {createHash} from 'node:crypto';
import fc from 'fast-check';
import {
  computeFundId,
  formatFingerprint,
  GENESIS_HASH,
  hashEntry,
  hashText,
} from '@ledger/integrity/hash';
import {buildChain} from './buildChain';

const [entry] = buildChain([{amountMinor: 100}]).entries;

test('hashText equals the SHA-256 of the UTF-8 bytes', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), text => {
      expect(hashText(text)).toBe(
        createHash('sha256').update(text).digest('hex'),
      );
    }),
    {seed: 1},
  );
});

test.each([{memo: ''}, {memo: undefined}, {payload: {}}])(
  '%j hashes as null',
  change => {
    expect(hashEntry({...entry, ...change}, 'EUR')).toBe(entry.hash);
  },
);

test('zero does not hash as null', () => {
  expect(hashEntry({...entry, reversesSeq: 0}, 'EUR')).not.toBe(entry.hash);
});

test('key order in a nested payload does not change the hash', () => {
  expect(hashEntry({...entry, payload: {a: {x: 1, y: 2}, b: 1}}, 'EUR')).toBe(
    hashEntry({...entry, payload: {b: 1, a: {y: 2, x: 1}}}, 'EUR'),
  );
});

test('the currency is hashed', () => {
  expect(hashEntry(entry, 'USD')).not.toBe(entry.hash);
});

test('the fingerprint is the first 16 digits in groups of four', () => {
  expect(formatFingerprint('9f3a61c0d27e48b5ffff')).toBe('9f3a 61c0 d27e 48b5');
});

describe('the worked example in docs/integrity.md', () => {
  const fundId = '79f488c05d12234f77c968e71c762c22';

  test('has the documented fund id', () => {
    expect(
      computeFundId({
        name: 'Roof repair',
        description: '',
        targetMinor: 1500_00,
        currency: 'EUR',
        deadline: '2027-02-06',
        createdBy: 'ana',
        nonce: '7b1f6c52-3d0e-4a8b-9c47-2e5d8f0a1b63',
      }),
    ).toBe(fundId);
  });

  test('has the documented entry hash', () => {
    const spending = {
      fundId,
      seq: 1,
      prevHash: GENESIS_HASH,
      type: 'spending',
      amountMinor: 320_00,
      memberId: null,
      actorId: 'ana',
      recipient: 'Roofer',
      receiptNote: 'Invoice 17',
      memo: null,
      reversesSeq: null,
      payload: {paidOn: '2027-01-07', category: 'Labour'},
      createdAt: 1_799_409_600_000,
    };

    expect(hashEntry(spending, 'EUR')).toBe(
      '5a5076a2fa8041f0cb8767318a2e27164070a8071be0286036d73c018677250a',
    );
  });
});
