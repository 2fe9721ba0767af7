import {createHash} from 'node:crypto';
import fc from 'fast-check';
import {formatFingerprint, hashEntry, hashText} from '@ledger/hash';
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
