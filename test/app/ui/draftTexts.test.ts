import {describeDraftDetails} from '@components/organisms/DraftRow/draftTexts';
import {textContext} from './entryTextContext';

test.each([
  ['Reason: Recorded twice', {type: 'reversal', memo: 'Recorded twice'}],
  [
    'Name: Benji',
    {type: 'settings', change: {kind: 'rename', displayName: 'Benji'}},
  ],
  [
    'New description: Tiles',
    {type: 'settings', change: {kind: 'terms', description: 'Tiles'}},
  ],
  [
    'Date of payment: Jan 4, 2027',
    {type: 'contribution', paidOn: '2027-01-04'},
  ],
  [
    'Category: Materials\nReceipt note: 4471',
    {type: 'spending', category: 'Materials', memo: null, receiptNote: '4471'},
  ],
  ['', {type: 'pledge', paidOn: null}],
])('describeDraftDetails returns %j', (expected, draft) => {
  expect(describeDraftDetails(draft, textContext)).toBe(expected);
});
