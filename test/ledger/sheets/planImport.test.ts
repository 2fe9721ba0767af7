import {LIMITS} from '@ledger/limits';
import {identifyRows} from '@ledger/sheets/identifyRows';
import {
  planImport,
  summarizeImport,
  type ImportTarget,
  type PlannedRow,
} from '@ledger/sheets/planImport';
import {readFixture, readText} from './readText';

const EMPTY_FUND: ImportTarget = {
  fundId: 'fund-1',
  people: [],
  links: new Map(),
  clientIds: new Set(),
  remainingMinor: 0,
};
const NAMESAKES = [
  {id: 'user-1', displayName: 'Ana'},
  {id: 'guest-1', displayName: 'Ana'},
];

function planText(text: string, overrides: Partial<ImportTarget> = {}) {
  const target = {...EMPTY_FUND, ...overrides};
  return planImport(identifyRows(readText(text).rows, target.fundId), target);
}

function collectClientIds(rows: PlannedRow[]) {
  return new Set(rows.map(({draft}) => draft.clientId));
}

describe('planImport', () => {
  test('matches a person ignoring case and accents', () => {
    const {newRows} = planText('JOSE  nunez 5', {
      people: [{id: 'user-1', displayName: 'José Núñez'}],
    });
    expect(newRows).toMatchObject([
      {draft: {memberId: 'user-1', guestName: null}},
    ]);
  });

  test('adds one guest for all spellings of a new name', () => {
    const {newRows} = planText('José 5\njose 6');
    expect(summarizeImport(newRows, EMPTY_FUND).newPeople).toMatchObject([
      {displayName: 'José'},
    ]);
  });

  test('finds an imported guest after a rename', () => {
    const people = planText('Ana 5').newRows.flatMap(({person}) =>
      person ? {id: person.id, displayName: 'Ana Ruiz'} : [],
    );
    expect(planText('Ana 6', {people}).newRows).toMatchObject([
      {person: {displayName: 'Ana Ruiz', isNew: false}},
    ]);
  });

  test('skips a name that two people share', () => {
    expect(planText('Ana 5', {people: NAMESAKES})).toMatchObject({
      newRows: [],
      skipped: [{line: 1, reason: 'ambiguousName'}],
    });
  });

  test('treats linked namesakes as one person', () => {
    const {newRows} = planText('Ana 5', {
      people: NAMESAKES,
      links: new Map([['guest-1', 'user-1']]),
    });
    expect(newRows).toMatchObject([{draft: {memberId: 'user-1'}}]);
  });

  test('gives identical rows different clientIds', () => {
    expect(collectClientIds(planText('Ana 5\nAna 5').newRows).size).toBe(2);
  });

  test('adds nothing on a second import', () => {
    const clientIds = collectClientIds(planText('Ana 5\nAna 5').newRows);
    expect(planText('Ana 5\nAna 5', {clientIds})).toMatchObject({
      newRows: [],
      alreadyImported: [{line: 1}, {line: 2}],
    });
  });

  test('offers only the unticked row on a second import', () => {
    const clientIds = collectClientIds(
      planText('Ana 5\nAna 5').newRows.slice(1),
    );
    expect(planText('Ana 5\nAna 5', {clientIds}).newRows).toMatchObject([
      {row: {line: 1}},
    ]);
  });

  test('offers only the new lines of a list that has grown', () => {
    const clientIds = collectClientIds(planText('1. Ana 5').newRows);
    expect(
      planText('1. Ben 5\n2. ANA - 5 ✅', {clientIds}).newRows,
    ).toMatchObject([{row: {name: 'Ben'}}]);
  });
});

describe('summarizeImport', () => {
  test('totals the selected rows by type', () => {
    const {newRows} = planImport(
      identifyRows(readFixture('clean.csv').rows, EMPTY_FUND.fundId),
      EMPTY_FUND,
    );
    expect(summarizeImport(newRows, EMPTY_FUND).totals).toEqual({
      pledge: {rowCount: 1, amountMinor: 60000},
      contribution: {rowCount: 2, amountMinor: 160050},
      spending: {rowCount: 1, amountMinor: 32025},
    });
  });

  test('refuses to exceed the people limit', () => {
    const people = Array.from({length: LIMITS.peoplePerFund}, (_, index) => ({
      id: `user-${index}`,
      displayName: `Flat ${index}`,
    }));
    expect(
      summarizeImport(planText('Ana 5').newRows, {...EMPTY_FUND, people})
        .problem,
    ).toBe('tooManyPeople');
  });

  test('refuses to exceed the entry limit', () => {
    const clientIds = new Set(
      Array.from({length: LIMITS.entriesPerFund}, (_, index) => String(index)),
    );
    expect(
      summarizeImport(planText('Ana 5').newRows, {...EMPTY_FUND, clientIds})
        .problem,
    ).toBe('fundFull');
  });
});

describe('overspentBalance', () => {
  test.each([
    {remainingMinor: 0, expected: -30_00},
    {remainingMinor: 30_00, expected: null},
    {remainingMinor: -5_00, expected: -35_00},
  ])(
    'is $expected when a net spend of 30.00 meets $remainingMinor',
    ({remainingMinor, expected}) => {
      const {newRows} = planText('Name,Amount\nAna,20\nRoofer,-50');
      expect(
        summarizeImport(newRows, {...EMPTY_FUND, remainingMinor})
          .overspentBalance,
      ).toBe(expected);
    },
  );

  test('is null when the import raises a negative Remaining', () => {
    const target = {...EMPTY_FUND, remainingMinor: -50_00};
    expect(
      summarizeImport(planText('Ana 20').newRows, target).overspentBalance,
    ).toBeNull();
  });
});
