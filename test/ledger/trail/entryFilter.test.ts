import {
  createEntryPredicate,
  EMPTY_FILTER,
  matchesDraft,
  type EntryFilter,
} from '@ledger/queries/entryFilter';
import type {Person} from '@ledger/documents/people';
import {buildChain} from '../buildChain';
import {createContent} from './replicas';

const people: Person[] = [
  {id: 'ana', displayName: 'Ana', kind: 'organizer', formerNames: []},
  {id: 'jose', displayName: 'José Núñez', kind: 'member', formerNames: []},
  {id: 'pepe', displayName: 'Pepe', kind: 'guest', formerNames: []},
  {id: 'chidi', displayName: 'Chidi', kind: 'guest', formerNames: ['Okafor']},
];

const {entries} = buildChain([
  createContent({
    type: 'pledge',
    actorId: 'jose',
    memberId: 'jose',
    amountMinor: 1500_00,
  }),
  createContent({memberId: 'pepe', amountMinor: 20_50, memo: 'Café morning'}),
  createContent({memberId: 'chidi', amountMinor: 75_00}),
  createContent({
    type: 'spending',
    amountMinor: 320_00,
    recipient: 'Ferretería',
    receiptNote: 'Blue binder',
    payload: {category: 'Materials'},
  }),
  createContent({
    type: 'settings',
    payload: {kind: 'promote', personId: 'jose'},
  }),
]);

function listMatchingSeqs(filter: Partial<EntryFilter>) {
  const isMatch = createEntryPredicate(
    {...EMPTY_FILTER, ...filter},
    {
      people: new Map(people.map(person => [person.id, person])),
      links: new Map([['pepe', 'jose']]),
      currency: 'EUR',
      locale: 'en-US',
    },
  );
  return entries.filter(isMatch).map(({seq}) => seq);
}

test('filters by type', () => {
  expect(listMatchingSeqs({type: 'contribution'})).toEqual([2, 3]);
});

test('counts linked people as one', () => {
  expect(listMatchingSeqs({personId: 'jose'})).toEqual([1, 2, 5]);
});

test('omits entries that the person only recorded for others', () => {
  expect(listMatchingSeqs({personId: 'ana'})).toEqual([4]);
});

test('combines the filters', () => {
  expect(listMatchingSeqs({personId: 'jose', type: 'pledge'})).toEqual([1]);
});

test.each([
  ['a name, ignoring case and accents', 'NUNEZ', [1, 2, 5]],
  ['a former name', 'okafor', [3]],
  ['the actor', 'ana', [2, 3, 4, 5]],
  ['a memo', 'cafe', [2]],
  ['a recipient', 'ferreteria', [4]],
  ['a receipt note', 'binder', [4]],
  ['a category', 'materials', [4]],
  ['words from different fields', ' pepe  morning ', [2]],
  ['the leading digits of an amount', '32', [4]],
  ['an amount with a decimal comma', '20,5', [2]],
  ['an amount as the row shows it', '−€320.00', [4]],
  ['a grouped amount', '1,500', [1]],
  ['an amount with spaces', '1 500,00 €', [1]],
  ['a seq', '#3', [3]],
  ['pattern syntax as plain text', '.*', []],
])('searches for %s', (_description, query, expected) => {
  expect(listMatchingSeqs({query})).toEqual(expected);
});

test.each([{personId: 'ben'}, {query: '150'}])(
  'the filter %j matches a pending reversal by its original',
  filter => {
    const chain = buildChain([{memberId: 'ben', amountMinor: 150_00}]);
    const draft = {
      type: 'reversal',
      reversesSeq: 1,
      clientId: 'draft',
      createdAt: 0,
      memo: null,
    } as const;
    const predicate = createEntryPredicate(
      {...EMPTY_FILTER, ...filter},
      {people: new Map(), links: new Map(), currency: 'EUR', locale: 'en-US'},
    );

    expect(matchesDraft(predicate, draft, 'ana', chain.entries)).toBe(true);
  },
);
