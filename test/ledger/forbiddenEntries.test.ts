import type {EntryContent} from '@ledger/documents/entries';
import {findForbiddenEntry} from '@ledger/integrity/forbiddenEntries';
import {buildChain} from './buildChain';

type Content = Partial<EntryContent>;

const createRoleChange = (kind: string, actorId: string): Content => ({
  type: 'settings',
  actorId,
  payload: {kind, personId: 'ben'},
});

const PROMOTION = createRoleChange('promote', 'ana');
const ARCHIVE: Content = {type: 'settings', payload: {kind: 'archive'}};
const CONTRIBUTION: Content = {actorId: 'ben', memberId: 'ben', amountMinor: 5};
const SPENDING: Content = {type: 'spending', actorId: 'ben', amountMinor: 5};
const REVERSAL: Content = {
  type: 'reversal',
  reversesSeq: 1,
  memberId: 'ben',
  amountMinor: 5,
};

function findForbiddenSeq(contents: Content[]) {
  const {fund, entries} = buildChain(contents);
  return findForbiddenEntry(fund.founding, entries)?.seq;
}

test.each<[string, Content[]]>([
  ["a member's own contribution", [CONTRIBUTION]],
  ["a member's own pledge", [{...CONTRIBUTION, type: 'pledge'}]],
  ['a member leaving', [createRoleChange('leave', 'ben')]],
  [
    'spending by someone who later stepped down',
    [PROMOTION, SPENDING, createRoleChange('stepDown', 'ben')],
  ],
  ['a reversal that matches its original', [CONTRIBUTION, REVERSAL]],
  ['archiving as the last entry', [CONTRIBUTION, ARCHIVE]],
])('accepts %s', (_, contents) => {
  expect(findForbiddenSeq(contents)).toBeUndefined();
});

test.each<[string, Content[], number]>([
  ['spending before a promotion', [SPENDING, PROMOTION], 1],
  [
    'spending after stepping down',
    [PROMOTION, createRoleChange('stepDown', 'ben'), SPENDING],
    3,
  ],
  ['a self-promotion', [createRoleChange('promote', 'ben')], 1],
  [
    "a member's contribution for another",
    [{...CONTRIBUTION, memberId: 'ana'}],
    1,
  ],
  ["a member's reversal", [CONTRIBUTION, {...REVERSAL, actorId: 'ben'}], 2],
  ['an entry after archiving', [ARCHIVE, CONTRIBUTION], 2],
  [
    'a reversal of another amount',
    [CONTRIBUTION, {...REVERSAL, amountMinor: 6}],
    2,
  ],
  [
    'a reversal for another member',
    [CONTRIBUTION, {...REVERSAL, memberId: 'ana'}],
    2,
  ],
  ['a second reversal', [CONTRIBUTION, REVERSAL, REVERSAL], 3],
  [
    'a reversal of a reversal',
    [CONTRIBUTION, REVERSAL, {...REVERSAL, reversesSeq: 2}],
    3,
  ],
  ['a reversal of no entry', [{...REVERSAL, reversesSeq: 9}], 1],
])('finds %s', (_, contents, expectedSeq) => {
  expect(findForbiddenSeq(contents)).toBe(expectedSeq);
});
