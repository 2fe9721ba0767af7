import fc from 'fast-check';
import type {EntryContent} from '@ledger/documents/entries';
import {replayLinks} from '@ledger/queries/links';
import type {Person} from '@ledger/documents/people';
import {
  buildRoster,
  getSubjectId,
  getUnattributedTotals,
  listLinkTargets,
  PERSON_TOTAL_NAMES,
  searchRoster,
  sortRoster,
  type RosterRow,
} from '@ledger/queries/roster';
import {
  computeTotals,
  getPersonTotals,
  sumEntries,
} from '@ledger/queries/totals';
import {buildChain} from './buildChain';

type Content = Partial<EntryContent>;

const PEOPLE: Person[] = [
  {id: 'ben', displayName: 'ben', kind: 'member', formerNames: []},
  {id: 'deleted', displayName: null, kind: 'removed', formerNames: []},
  {id: 'zoe', displayName: 'Zoe', kind: 'removed', formerNames: []},
  {id: 'alvaro', displayName: 'Álvaro Ruiz', kind: 'guest', formerNames: []},
  {id: 'carmen', displayName: 'Carmen', kind: 'guest', formerNames: ['Mamen']},
];

function createPledge(memberId: string, amountMinor: number): Content {
  return {type: 'pledge', memberId, amountMinor};
}

function createContribution(
  memberId: string | null,
  amountMinor: number,
): Content {
  return {type: 'contribution', memberId, amountMinor};
}

function createLink(personId: string, targetId: string): Content {
  return {type: 'settings', payload: {kind: 'link', personId, targetId}};
}

function createUnlink(personId: string): Content {
  return {type: 'settings', payload: {kind: 'unlink', personId}};
}

function summarizeContents(contents: Content[]) {
  const {entries} = buildChain(contents);
  const links = replayLinks(entries);
  return {
    links,
    totalsById: getPersonTotals(sumEntries(entries), links),
    fundTotals: computeTotals(entries, 1),
  };
}

function createRoster(committed: Content[] = [], pending: Content[] = []) {
  return buildRoster(
    new Map(PEOPLE.map(person => [person.id, person])),
    summarizeContents(committed),
    summarizeContents([...committed, ...pending]),
  );
}

function getIds(rows: readonly RosterRow[]) {
  return rows.map(({person}) => person.id);
}

function findRow(rows: RosterRow[], id: string) {
  return rows.find(({person}) => person.id === id);
}

describe('buildRoster', () => {
  test('lists people without entries, removed members and deleted accounts', () => {
    expect(getIds(createRoster())).toEqual(PEOPLE.map(({id}) => id));
  });

  test('merges a linked guest into the target', () => {
    const rows = createRoster([
      createPledge('carmen', 200),
      createContribution('ben', 150),
      createLink('carmen', 'ben'),
    ]);

    expect(getIds(rows)).not.toContain('carmen');
    expect(findRow(rows, 'ben')).toMatchObject({
      linkedPeople: [{id: 'carmen'}],
      totals: {pledged: 200, collected: 150, outstanding: 50},
    });
  });

  test('keeps the row of a guest whose link is pending', () => {
    const rows = createRoster(
      [createContribution('carmen', 40)],
      [createLink('carmen', 'ben')],
    );

    expect(findRow(rows, 'carmen')).toMatchObject({
      totals: {collected: 40},
      totalsWithPending: {collected: 0},
    });
  });

  test('lists an id that has entries and no document', () => {
    const rows = createRoster([createContribution('unknown', 40)]);

    expect(findRow(rows, 'unknown')).toMatchObject({
      person: {displayName: null},
      totals: {collected: 40},
    });
  });

  test('adds up to the fund totals, with and without pending drafts', () => {
    const personId = fc.constantFrom(...PEOPLE.map(({id}) => id));
    const amount = fc.integer({min: 1, max: 500});
    const contents = fc.array(
      fc.oneof(
        fc.tuple(personId, amount).map(input => createPledge(...input)),
        fc
          .tuple(fc.option(personId), amount)
          .map(input => createContribution(...input)),
        fc.tuple(personId, personId).map(input => createLink(...input)),
        personId.map(createUnlink),
      ),
    );

    function expectColumnSums(
      rows: RosterRow[],
      column: 'totals' | 'totalsWithPending',
      counted: Content[],
    ) {
      const {fundTotals, totalsById} = summarizeContents(counted);
      const cells = [
        ...rows.map(row => row[column]),
        getUnattributedTotals(fundTotals.collected, totalsById),
      ];
      for (const name of PERSON_TOTAL_NAMES) {
        expect(cells.reduce((sum, cell) => sum + cell[name], 0)).toBe(
          fundTotals[name],
        );
      }
    }

    fc.assert(
      fc.property(contents, contents, (committed, pending) => {
        const rows = createRoster(committed, pending);
        expectColumnSums(rows, 'totals', committed);
        expectColumnSums(rows, 'totalsWithPending', [...committed, ...pending]);
      }),
      {seed: 1, numRuns: 60},
    );
  });
});

describe('sortRoster', () => {
  test('orders names without regard to case or accents, deleted accounts last', () => {
    expect(getIds(sortRoster(createRoster(), 'name'))).toEqual([
      'alvaro',
      'ben',
      'carmen',
      'zoe',
      'deleted',
    ]);
  });

  test('orders by outstanding pledge, counting pending drafts', () => {
    const rows = createRoster(
      [
        createPledge('ben', 300),
        createPledge('zoe', 200),
        createPledge('carmen', 100),
      ],
      [createContribution('ben', 250)],
    );

    expect(getIds(sortRoster(rows, 'outstanding'))).toEqual([
      'zoe',
      'carmen',
      'ben',
      'alvaro',
      'deleted',
    ]);
  });
});

describe('searchRoster', () => {
  test.each([
    ['words in any order, case and accents', ' RUIZ  alva', ['alvaro']],
    ['a former name', 'mamen', ['carmen']],
    ['nobody for an absent name', 'null', []],
  ])('matches %s', (_, query, expectedIds) => {
    expect(getIds(searchRoster(createRoster(), query))).toEqual(expectedIds);
  });

  test('finds the target by a linked name', () => {
    const rows = createRoster([createLink('carmen', 'ben')]);

    expect(getIds(searchRoster(rows, 'carmen'))).toEqual(['ben']);
  });
});

test('listLinkTargets omits the guest, linked guests and deleted accounts', () => {
  const pending = [createLink('alvaro', 'carmen')];

  const targets = listLinkTargets(
    createRoster([], pending),
    summarizeContents(pending).links,
    'carmen',
  );

  expect(targets.map(({id}) => id)).toEqual(['ben', 'zoe']);
});

test('getSubjectId returns the giver or the subject of a change, never the actor', () => {
  const {entries} = buildChain([
    createPledge('ben', 10),
    createLink('carmen', 'ben'),
    createContribution(null, 10),
  ]);

  expect(entries.map(getSubjectId)).toEqual(['ben', 'carmen', null]);
});
