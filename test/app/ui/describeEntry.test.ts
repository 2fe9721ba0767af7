import {describeEntry, describeOrigin} from '@utils/describeEntry';
import {
  contribution,
  createContent,
  pledge,
  spending,
} from '../../ledger/trail/replicas';
import {textContext} from './entryTextContext';

test.each([
  ['Pledge from Ben', pledge],
  ['Cash', {...contribution, memo: 'Cash'}],
  ['Contribution', {...contribution, memberId: null}],
  ['Hardware shop', spending],
  ['Reverses #6', createContent({type: 'reversal', reversesSeq: 6})],
])('titles an entry "%s"', (expected, content) => {
  expect(describeEntry(content, textContext)).toBe(expected);
});

test.each([
  ['Deadline moved to Jun 3, 2030', {kind: 'terms', deadline: '2030-06-03'}],
  [
    'Fund renamed to “New roof” · Target changed to €2,000.00',
    {kind: 'terms', name: 'New roof', targetMinor: 2000_00},
  ],
  ['Description changed', {kind: 'terms', description: ''}],
  ['Ben linked to Ana', {kind: 'link', personId: 'ben', targetId: 'ana'}],
  ['Ben is no longer linked', {kind: 'unlink', personId: 'ben'}],
  ['Ben was renamed', {kind: 'rename', personId: 'ben'}],
  ['Ben became an organizer', {kind: 'promote', personId: 'ben'}],
  ['Ben stepped down as organizer', {kind: 'stepDown', personId: 'ben'}],
  ['Ben was removed', {kind: 'remove', personId: 'ben'}],
  ['Ben left the fund', {kind: 'leave', personId: 'ben'}],
  ['Fund archived', {kind: 'archive'}],
  ['Settings', {kind: 'unknown'}],
])('titles a settings entry "%s"', (expected, payload) => {
  expect(
    describeEntry(createContent({type: 'settings', payload}), textContext),
  ).toBe(expected);
});

test('names both people when an entry is recorded on behalf of another', () => {
  expect(describeOrigin(pledge, 0, textContext)).toMatch(/^Ana for Ben · /);
});
