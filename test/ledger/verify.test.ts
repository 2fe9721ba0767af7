import fc from 'fast-check';
import {MONEY_TYPES, parseEntry, type Entry} from '@ledger/documents/entries';
import {TERMS_FAULT} from '@ledger/integrity/faults';
import {parseFundHeader} from '@ledger/documents/funds';
import {HASHED_ENTRY_FIELDS, hashEntry} from '@ledger/integrity/hash';
import {
  verifyFund,
  verifyFundInSlices,
  type VerificationInput,
} from '@ledger/integrity/verify';
import {buildChain} from './buildChain';

const PROPERTY_OPTIONS = {seed: 7, numRuns: 200};

const chain = buildChain([
  {type: 'pledge', amountMinor: 200, memberId: 'ben'},
  {type: 'contribution', amountMinor: 150, memberId: 'ben'},
  {type: 'settings', payload: {kind: 'promote', personId: 'ben'}},
]);
const [first, second, third] = chain.entries;

function toInput(overrides: Partial<VerificationInput>): VerificationInput {
  return {...chain, checkpoints: [], organizerIds: null, ...overrides};
}

function verifyWith(overrides: Partial<VerificationInput>) {
  return verifyFund(toInput(overrides));
}

const chainArbitrary = fc
  .array(
    fc.record({
      type: fc.constantFrom(...MONEY_TYPES),
      amountMinor: fc.integer({min: 1, max: 1e9}),
      memo: fc.string({unit: 'grapheme'}),
    }),
    {minLength: 1, maxLength: 8},
  )
  .map(contents => buildChain(contents));

const editArbitrary = fc.record({
  index: fc.nat(),
  field: fc.constantFrom(
    ...HASHED_ENTRY_FIELDS,
    'hash',
    'clientId',
    'committedAt',
  ),
  value: fc.oneof(fc.nat(9), fc.string(), fc.anything()),
});

function applyEdit(
  entries: Entry[],
  {index, field, value}: {index: number; field: string; value: unknown},
) {
  return entries.map((entry, position) =>
    parseEntry(
      position === index % entries.length ? {...entry, [field]: value} : entry,
    ),
  );
}

test('an unaltered chain verifies', () => {
  fc.assert(
    fc.property(chainArbitrary, original => {
      expect(verifyWith(original)).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

test('reusing computed hashes gives the verdict of recomputing every hash', () => {
  fc.assert(
    fc.property(
      chainArbitrary,
      fc.array(editArbitrary, {maxLength: 2}),
      fc.constantFrom('EUR', 'EUR', 'USD'),
      (original, edits, currency) => {
        const tampered = {
          fund: {...original.fund, currency},
          entries: edits.reduce(applyEdit, original.entries),
        };
        const validPrefix = {currency: 'EUR', entries: original.entries};

        expect(verifyWith({...tampered, validPrefix})).toEqual(
          verifyWith(tampered),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('arbitrary documents give a fault, never an exception', () => {
  fc.assert(
    fc.property(fc.anything(), fc.array(fc.anything()), (fund, entries) => {
      expect(
        verifyWith({
          fund: parseFundHeader(fund),
          entries: entries.map(parseEntry),
        }),
      ).not.toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([1, 25, 26, 60])(
  'verification in slices finds an edit at seq %i',
  async seq => {
    const long = buildChain(Array(60).fill({amountMinor: 5}));
    const entries = applyEdit(long.entries, {
      index: seq - 1,
      field: 'amountMinor',
      value: 6,
    });

    const fault = await verifyFundInSlices(
      toInput({fund: long.fund, entries}),
      async () => {},
    );

    expect(fault).toEqual({kind: 'content', firstBadSeq: seq});
  },
);

test('a repeated seq is a gap at that seq', () => {
  expect(verifyWith({entries: [first, second, second, third]})).toEqual({
    kind: 'gap',
    firstBadSeq: 2,
  });
});

test('an entry past the head is a head mismatch', () => {
  const fund = {...chain.fund, headSeq: 2, headHash: second.hash};

  expect(verifyWith({fund})).toEqual({kind: 'headMismatch', firstBadSeq: 3});
});

test('a well-hashed entry of another fund is a content fault', () => {
  const foreign = {...first, fundId: 'f'.repeat(32)};
  const entries = [{...foreign, hash: hashEntry(foreign, 'EUR')}];

  expect(verifyWith({entries})).toEqual({kind: 'content', firstBadSeq: 1});
});

test('a payload with no JSON form is a content fault', () => {
  const entries = applyEdit(chain.entries, {
    index: 0,
    field: 'payload',
    value: {amount: NaN},
  });

  expect(verifyWith({entries})).toEqual({kind: 'content', firstBadSeq: 1});
});

test('archiving with no entry is a terms fault', () => {
  expect(verifyWith({fund: {...chain.fund, status: 'archived'}})).toEqual(
    TERMS_FAULT,
  );
});

test.each([
  [['ana', 'ben'], null],
  [['ana'], TERMS_FAULT],
  [['ana', 'eve'], TERMS_FAULT],
  [['ana', 'ben', 'eve'], TERMS_FAULT],
])('organizers %j give %j', (organizerIds, expected) => {
  expect(verifyWith({organizerIds})).toEqual(expected);
});
