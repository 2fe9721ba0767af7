import {listRelatedEntries} from '@ledger/queries/relatedEntries';
import {
  checkEntryHashes,
  createLinkStatusLookup,
  getEntryIndex,
  getSignedAmount,
} from '@ledger/queries/trail';
import {buildChain} from '../buildChain';
import {
  contribution,
  createContent,
  createReplica,
  pledge,
  spending,
} from './replicas';
import {original, tampered} from './tamperedCopies';

const {entries: correctedEntries} = buildChain([
  contribution,
  spending,
  createContent({type: 'reversal', reversesSeq: 2, amountMinor: 320_00}),
  {...spending, amountMinor: 230_00, payload: {correctsSeq: 2}},
  createContent({type: 'reversal', reversesSeq: 1, amountMinor: 400_00}),
  pledge,
  createContent({type: 'settings', payload: {kind: 'archive'}}),
]);

test('signs each amount by its effect', () => {
  expect(
    correctedEntries.map(entry => getSignedAmount(entry, correctedEntries)),
  ).toEqual([400_00, -320_00, 320_00, -230_00, -400_00, 500_00, null]);
});

test('finds the index of each entry when a seq repeats', () => {
  const {entries} = tampered.repeat;

  expect(entries.map(entry => getEntryIndex(entries, entry))).toEqual([
    0, 1, 2, 3,
  ]);
});

test.each([
  ['link', ['valid', 'failing', 'unverified']],
  ['gap', ['valid', 'failing']],
  ['rollback', ['valid', 'valid']],
  ['rewrite', ['failing', 'unverified', 'unverified']],
  ['target', ['valid', 'valid', 'valid']],
  ['unsealed', ['unverified', 'unverified', 'unverified', 'unverified']],
] as const)('gives the link statuses for %s', async (name, expected) => {
  const replica = await createReplica(original, tampered[name]);
  const getLinkStatus = createLinkStatusLookup(replica);

  expect([...replica.entries.keys()].map(getLinkStatus)).toEqual(expected);
});

test.each([
  ['amount', {isLinkValid: true, isContentValid: false}],
  ['gap', {isLinkValid: false, isContentValid: true}],
  ['target', {isLinkValid: true, isContentValid: true}],
] as const)('checks the hashes of the last entry for %s', (name, expected) => {
  const {entries} = tampered[name];

  expect(
    checkEntryHashes(entries[entries.length - 1], entries, 'EUR'),
  ).toMatchObject(expected);
});

test.each([
  [1, ['reversal 5']],
  [2, ['reversal 3', 'correction 4']],
  [3, ['original 2', 'correction 4']],
  [4, ['original 2']],
  [5, ['original 1']],
  [6, []],
])('lists the entries related to seq %i', (seq, expected) => {
  const related = listRelatedEntries(
    correctedEntries[seq - 1],
    correctedEntries,
  );

  expect(
    related.map(({relation, entry}) => `${relation} ${entry.seq}`),
  ).toEqual(expected);
});
