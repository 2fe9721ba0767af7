import * as v from 'valibot';
import {toCalendarDate} from '@ledger/calendar';
import {toEntryContents} from '@ledger/recording/draftEffects';
import type {EntryContent} from '@ledger/documents/entries';
import {
  createEntryFormSchema,
  EMPTY_ENTRY_FORM,
  getNextEntryValues,
  NOBODY_ID,
  toCorrectionValues,
  toMoneyDraft,
  type EntryFormValues,
} from '@ledger/forms/entryForm';
import {createUuid} from '@ledger/ids';
import type {Person} from '@ledger/documents/people';
import {buildChain, START_TIME} from './buildChain';

const AMOUNT_OPTIONS = {currency: 'EUR', locale: 'de-DE'};
const START_DATE = toCalendarDate(START_TIME);
const VALID_VALUES = {...EMPTY_ENTRY_FORM, amount: '40', personId: 'ana'};
const ROSA: Person = {
  id: 'guest-rosa',
  displayName: 'Rosa',
  kind: 'guest',
  formerNames: [],
};
const schema = createEntryFormSchema(AMOUNT_OPTIONS);

function listErrors(values: Partial<EntryFormValues>) {
  const {issues = []} = v.safeParse(schema, {...VALID_VALUES, ...values});
  return issues.map(issue => `${v.getDotPath(issue)}: ${issue.message}`);
}

function buildDraft(
  values: Partial<EntryFormValues>,
  correctsSeq: number | null = null,
) {
  return toMoneyDraft(
    v.parse(schema, {...VALID_VALUES, ...values}),
    {clientId: createUuid(), createdAt: START_TIME, correctsSeq},
    {
      people: new Map([[ROSA.id, ROSA]]),
      links: new Map([['guest-linked', 'ben']]),
    },
  );
}

test.each<[Partial<EntryFormValues>, string]>([
  [{amount: ''}, 'amount: empty'],
  [{personId: ''}, 'personId: person'],
  [{type: 'pledge', personId: NOBODY_ID}, 'personId: person'],
  [{type: 'spending', recipient: ' '}, 'recipient: recipient'],
  [{memo: 'x'.repeat(141)}, 'memo: memo'],
])('rejects invalid values, case %#', (values, expected) => {
  expect(listErrors(values)).toEqual([expected]);
});

test('does not validate the fields of another type', () => {
  expect(listErrors({receiptNote: 'x'.repeat(281)})).toEqual([]);
});

test('does not save the fields of another type', () => {
  expect(buildDraft({category: 'Food'})).not.toHaveProperty('category');
});

test.each([
  ['a member', {personId: 'ana'}, {memberId: 'ana', guestName: null}],
  ['nobody', {personId: NOBODY_ID}, {memberId: null, guestName: null}],
  [
    'a known guest',
    {personId: ROSA.id},
    {memberId: ROSA.id, guestName: 'Rosa'},
  ],
  [
    'a new guest',
    {personId: 'guest-new', newGuestName: 'Omar'},
    {memberId: 'guest-new', guestName: 'Omar'},
  ],
  [
    'a linked guest',
    {personId: 'guest-linked'},
    {memberId: 'ben', guestName: null},
  ],
])('sets memberId and guestName for %s', (_person, values, expected) => {
  expect(buildDraft(values)).toMatchObject(expected);
});

test('a correction keeps the memberId of a linked guest', () => {
  expect(buildDraft({personId: 'guest-linked'}, 1)).toMatchObject({
    memberId: 'guest-linked',
  });
});

test('a correction on a later day keeps the date of the original', () => {
  const [entry] = buildChain([{type: 'contribution', amountMinor: 1}]).entries;
  expect(toCorrectionValues(entry!, AMOUNT_OPTIONS, '2030-01-01').paidOn).toBe(
    START_DATE,
  );
});

test.each<Partial<EntryContent>>([
  {type: 'pledge', memberId: 'ben', amountMinor: 1_500_05, memo: 'In March'},
  {type: 'contribution', memberId: null, amountMinor: 1_000_00},
  {
    type: 'spending',
    amountMinor: 1,
    recipient: 'Roofer',
    receiptNote: 'No. 114',
    payload: {paidOn: '2027-01-02', category: 'Labour'},
  },
])('the correction form round-trips a $type entry', content => {
  const [entry] = buildChain([content]).entries;
  const draft = buildDraft(
    toCorrectionValues(entry!, AMOUNT_OPTIONS, START_DATE),
  );
  expect(toEntryContents(draft, 'ana', [])).toMatchObject([content]);
});

describe('getNextEntryValues', () => {
  test('keeps the type and date, and clears the text', () => {
    const kept = {
      type: 'pledge',
      paidOn: '2027-01-02',
      personId: 'ana',
    } as const;
    expect(
      getNextEntryValues({...VALID_VALUES, ...kept, memo: 'Cash'}, 'ana'),
    ).toEqual({...EMPTY_ENTRY_FORM, ...kept});
  });

  test.each([
    ['ana', 'ana'],
    [NOBODY_ID, NOBODY_ID],
    ['ben', ''],
  ])('for user ana, maps personId %j to %j', (personId, expected) => {
    expect(
      getNextEntryValues({...VALID_VALUES, personId}, 'ana').personId,
    ).toBe(expected);
  });
});
