import {
  listUsedCategories,
  suggestCategories,
  sumSpendingByCategory,
} from '@ledger/queries/categories';
import {buildChain} from './buildChain';

const createSpending = (amountMinor: number, category?: unknown) => ({
  type: 'spending' as const,
  amountMinor,
  payload: category === undefined ? null : {category},
});

test('merges spellings that differ in case and accents under the first', () => {
  const {entries} = buildChain([
    createSpending(10, 'Música'),
    createSpending(5, 'MUSICA'),
  ]);
  expect(sumSpendingByCategory(entries)).toEqual([
    {category: 'Música', amountMinor: 15},
  ]);
});

test('sorts by amount, with uncategorized spending as null', () => {
  const {entries} = buildChain([
    createSpending(1, 'Food'),
    createSpending(2),
    createSpending(3, 'Hall'),
    {type: 'contribution', amountMinor: 100},
  ]);
  expect(sumSpendingByCategory(entries)).toEqual([
    {category: 'Hall', amountMinor: 3},
    {category: null, amountMinor: 2},
    {category: 'Food', amountMinor: 1},
  ]);
});

test('omits reversed spending', () => {
  const {entries} = buildChain([
    createSpending(10, 'Food'),
    {type: 'reversal', reversesSeq: 1, amountMinor: 10},
  ]);
  expect(sumSpendingByCategory(entries)).toEqual([]);
});

test('treats a malformed category as absent', () => {
  const {entries} = buildChain([createSpending(10, 7)]);
  expect(sumSpendingByCategory(entries)).toEqual([
    {category: null, amountMinor: 10},
  ]);
});

test('used categories include those of pending drafts', () => {
  const {entries} = buildChain([createSpending(10, 'Food'), createSpending(9)]);
  const pendingContents = buildChain([createSpending(5, 'Hall')]).entries;
  expect(listUsedCategories(entries, pendingContents)).toEqual([
    'Food',
    'Hall',
  ]);
});

test.each([
  ['', ['Música', 'Hall']],
  ['musi', ['Música']],
  ['Hall', []],
])('the query %j suggests %j', (query, expected) => {
  expect(suggestCategories(['Música', 'Hall'], query)).toEqual(expected);
});
