import * as v from 'valibot';
import {toCalendarDate} from '@ledger/calendar';
import {
  getOverspentBalance,
  hasDuplicate,
  predictRefusal,
  type DraftContext,
} from '@ledger/recording/draftChecks';
import {draftSchema, type MoneyDraft} from '@ledger/recording/drafts';
import {EMPTY_CONTENT, type EntryContent} from '@ledger/documents/entries';
import type {Fund} from '@ledger/documents/funds';
import {createUuid} from '@ledger/ids';
import {LIMITS} from '@ledger/limits';
import type {Person} from '@ledger/documents/people';
import {indexReversals} from '@ledger/queries/totals';
import {buildChain, START_TIME} from './buildChain';

const CONTRIBUTION = {
  type: 'contribution',
  memberId: 'ben',
  amountMinor: 40,
} as const;
const SPENDING = {
  type: 'spending',
  recipient: 'Café Sol',
  amountMinor: 40,
} as const;
const REVERSAL = {type: 'reversal', reversesSeq: 1, amountMinor: 40} as const;

function createDraft(fields: object) {
  return v.parse(draftSchema, {
    clientId: createUuid(),
    createdAt: START_TIME,
    ...fields,
  }) as MoneyDraft;
}

function createPending(
  fields: Partial<EntryContent> & Pick<EntryContent, 'type'>,
) {
  return {
    ...EMPTY_CONTENT,
    clientId: createUuid(),
    actorId: 'ana',
    createdAt: START_TIME,
    ...fields,
  };
}

function createPeople(ids: string[]) {
  return new Map(
    ids.map((id): [string, Person] => [
      id,
      {id, displayName: id, kind: 'member', formerNames: []},
    ]),
  );
}

function createContext(
  contents: Partial<EntryContent>[],
  overrides: Partial<Omit<DraftContext, 'fund'>> & {fund?: Partial<Fund>} = {},
): DraftContext {
  const {fund, entries} = buildChain(contents);
  return {
    actor: {userId: 'ana', role: 'organizer'},
    entries,
    reversals: indexReversals(entries),
    pendingContents: [],
    people: createPeople(['ana', 'ben']),
    links: new Map(),
    remainingMinor: 0,
    ...overrides,
    fund: {...fund, ...overrides.fund},
  };
}

describe('hasDuplicate', () => {
  test('matches the same type, person, amount and date', () => {
    expect(
      hasDuplicate(createDraft(CONTRIBUTION), createContext([CONTRIBUTION])),
    ).toBe(true);
  });

  test.each([
    {type: 'pledge'},
    {memberId: 'ana'},
    {memberId: null},
    {amountMinor: 41},
    {paidOn: '2026-12-01'},
  ])('does not match a draft with %j', difference => {
    const draft = createDraft({...CONTRIBUTION, ...difference});
    expect(hasDuplicate(draft, createContext([CONTRIBUTION]))).toBe(false);
  });

  test('matches a later draft whose date of payment is the date of the entry', () => {
    const draft = createDraft({
      ...CONTRIBUTION,
      createdAt: Date.UTC(2027, 1, 1),
      paidOn: toCalendarDate(START_TIME),
    });
    expect(hasDuplicate(draft, createContext([CONTRIBUTION]))).toBe(true);
  });

  test('matches a pending draft', () => {
    const context = createContext([], {
      pendingContents: [createPending(CONTRIBUTION)],
    });
    expect(hasDuplicate(createDraft(CONTRIBUTION), context)).toBe(true);
  });

  test('matches the entry of a guest linked to the person', () => {
    const context = createContext([{...CONTRIBUTION, memberId: 'guest-1'}], {
      links: new Map([['guest-1', 'ben']]),
    });
    expect(hasDuplicate(createDraft(CONTRIBUTION), context)).toBe(true);
  });

  test.each([
    ['cafe sol', true],
    ['Roofer', false],
  ])('for spending to %j is %s', (recipient, expected) => {
    expect(
      hasDuplicate(
        createDraft({...SPENDING, recipient}),
        createContext([SPENDING]),
      ),
    ).toBe(expected);
  });

  test('ignores a reversed entry', () => {
    expect(
      hasDuplicate(
        createDraft(CONTRIBUTION),
        createContext([CONTRIBUTION, REVERSAL]),
      ),
    ).toBe(false);
  });

  test('ignores an entry with a pending reversal', () => {
    const context = createContext([CONTRIBUTION], {
      pendingContents: [createPending(REVERSAL)],
    });
    expect(hasDuplicate(createDraft(CONTRIBUTION), context)).toBe(false);
  });

  test('ignores the entry that the draft corrects', () => {
    const draft = createDraft({...CONTRIBUTION, correctsSeq: 1});
    expect(hasDuplicate(draft, createContext([CONTRIBUTION]))).toBe(false);
  });
});

describe('getOverspentBalance', () => {
  test.each([
    [40, null],
    [39, -1],
    [-10, -50],
  ])('for spending 40 with %d remaining is %s', (remainingMinor, expected) => {
    expect(
      getOverspentBalance(
        createDraft(SPENDING),
        createContext([], {remainingMinor}),
      ),
    ).toBe(expected);
  });

  test('is null for a contribution to an overspent fund', () => {
    expect(
      getOverspentBalance(
        createDraft(CONTRIBUTION),
        createContext([], {remainingMinor: -100}),
      ),
    ).toBeNull();
  });

  test.each([
    [50, 10, null],
    [55, 10, -5],
    [35, -10, null],
  ])(
    'for correcting 40 to %d with %d remaining is %s',
    (amountMinor, remainingMinor, expected) => {
      const draft = createDraft({...SPENDING, amountMinor, correctsSeq: 1});
      expect(
        getOverspentBalance(draft, createContext([SPENDING], {remainingMinor})),
      ).toBe(expected);
    },
  );

  test('deducts a contribution that is corrected into spending', () => {
    const draft = createDraft({...SPENDING, correctsSeq: 1});
    expect(
      getOverspentBalance(
        draft,
        createContext([CONTRIBUTION], {remainingMinor: 40}),
      ),
    ).toBe(-40);
  });
});

describe('predictRefusal', () => {
  const maxPeople = createPeople([
    'ben',
    ...Array.from(
      {length: LIMITS.peoplePerFund - 1},
      (_, index) => `user-${index}`,
    ),
  ]);

  test('refuses a draft for an archived fund', () => {
    expect(
      predictRefusal(
        createDraft(CONTRIBUTION),
        createContext([], {fund: {status: 'archived'}}),
      ),
    ).toBe('archived');
  });

  test('refuses spending by a member', () => {
    const context = createContext([], {actor: {userId: 'ben', role: 'member'}});
    expect(predictRefusal(createDraft(SPENDING), context)).toBe('role');
  });

  test('refuses to correct an entry with a pending reversal', () => {
    const context = createContext([CONTRIBUTION], {
      pendingContents: [createPending(REVERSAL)],
    });
    expect(
      predictRefusal(createDraft({...CONTRIBUTION, correctsSeq: 1}), context),
    ).toBe('already-reversed');
  });

  test.each([
    [LIMITS.entriesPerFund - 2, null],
    [LIMITS.entriesPerFund - 1, 'fund-full'],
  ])(
    'with %d entries and one pending draft returns %s',
    (headSeq, expected) => {
      const context = createContext([], {
        fund: {headSeq},
        pendingContents: [createPending(SPENDING)],
      });
      expect(predictRefusal(createDraft(CONTRIBUTION), context)).toBe(expected);
    },
  );

  test('counts pending amounts towards the safe integer limit', () => {
    const context = createContext([], {
      fund: {amountSumMinor: Number.MAX_SAFE_INTEGER - 79},
      pendingContents: [createPending(SPENDING)],
    });
    expect(predictRefusal(createDraft(CONTRIBUTION), context)).toBe(
      'fund-full',
    );
  });

  test.each([
    ['ben', null],
    ['guest-new', 'fund-full'],
  ])('at the people limit, a draft for %s returns %s', (memberId, expected) => {
    const draft = createDraft({...CONTRIBUTION, memberId, guestName: 'Rosa'});
    expect(predictRefusal(draft, createContext([], {people: maxPeople}))).toBe(
      expected,
    );
  });
});
