import {LIMITS} from '@ledger/limits';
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
};
const NAMESAKES = [
  {id: 'user-1', displayName: 'Ana'},
  {id: 'guest-1', displayName: 'Ana'},
];

function planText(text: string, overrides: Partial<ImportTarget> = {}) {
  return planImport(readText(text).rows, {...EMPTY_FUND, ...overrides});
}

function collectClientIds(rows: PlannedRow[]) {
  return new Set(rows.map(({draft}) => draft.clientId));
}

describe('planImport', () => {
  it('matches a person ignoring case and accents', () => {
    const {newRows} = planText('JOSE  nunez 5', {
      people: [{id: 'user-1', displayName: 'José Núñez'}],
    });
    expect(newRows).toMatchObject([
      {draft: {memberId: 'user-1', guestName: null}},
    ]);
  });

  it('adds one guest for all spellings of a new name', () => {
    const {newRows} = planText('José 5\njose 6');
    expect(summarizeImport(newRows, EMPTY_FUND).newPeople).toMatchObject([
      {displayName: 'José'},
    ]);
  });

  it('finds an imported guest after a rename', () => {
    const people = planText('Ana 5').newRows.flatMap(({person}) =>
      person ? {id: person.id, displayName: 'Ana Ruiz'} : [],
    );
    expect(planText('Ana 6', {people}).newRows).toMatchObject([
      {person: {displayName: 'Ana Ruiz', isNew: false}},
    ]);
  });

  it('skips a name that two people share', () => {
    expect(planText('Ana 5', {people: NAMESAKES})).toMatchObject({
      newRows: [],
      skipped: [{line: 1, reason: 'ambiguousName'}],
    });
  });

  it('treats linked namesakes as one person', () => {
    const {newRows} = planText('Ana 5', {
      people: NAMESAKES,
      links: new Map([['guest-1', 'user-1']]),
    });
    expect(newRows).toMatchObject([{draft: {memberId: 'user-1'}}]);
  });

  it('gives identical rows different clientIds', () => {
    expect(collectClientIds(planText('Ana 5\nAna 5').newRows).size).toBe(2);
  });

  it('adds nothing on a second import', () => {
    const clientIds = collectClientIds(planText('Ana 5\nAna 5').newRows);
    expect(planText('Ana 5\nAna 5', {clientIds})).toMatchObject({
      newRows: [],
      alreadyImported: [{line: 1}, {line: 2}],
    });
  });

  it('offers only the unticked row on a second import', () => {
    const clientIds = collectClientIds(
      planText('Ana 5\nAna 5').newRows.slice(1),
    );
    expect(planText('Ana 5\nAna 5', {clientIds}).newRows).toMatchObject([
      {row: {line: 1}},
    ]);
  });

  it('offers only the new lines of a list that has grown', () => {
    const clientIds = collectClientIds(planText('1. Ana 5').newRows);
    expect(
      planText('1. Ben 5\n2. ANA - 5 ✅', {clientIds}).newRows,
    ).toMatchObject([{row: {name: 'Ben'}}]);
  });
});

describe('summarizeImport', () => {
  it('totals the selected rows by type', () => {
    const {newRows} = planImport(readFixture('clean.csv').rows, EMPTY_FUND);
    expect(summarizeImport(newRows, EMPTY_FUND).totals).toEqual({
      pledge: {rowCount: 1, amountMinor: 60000},
      contribution: {rowCount: 2, amountMinor: 160050},
      spending: {rowCount: 1, amountMinor: 32025},
    });
  });

  it('refuses to exceed the people limit', () => {
    const people = Array.from({length: LIMITS.peoplePerFund}, (_, index) => ({
      id: `user-${index}`,
      displayName: `Flat ${index}`,
    }));
    expect(
      summarizeImport(planText('Ana 5').newRows, {...EMPTY_FUND, people})
        .problem,
    ).toBe('tooManyPeople');
  });

  it('refuses to exceed the entry limit', () => {
    const clientIds = new Set(
      Array.from({length: LIMITS.entriesPerFund}, (_, index) => String(index)),
    );
    expect(
      summarizeImport(planText('Ana 5').newRows, {...EMPTY_FUND, clientIds})
        .problem,
    ).toBe('fundFull');
  });
});
