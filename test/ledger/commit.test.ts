import {planCommit, type CommitInput} from '@ledger/recording/commit';
import {createUuid} from '@ledger/ids';
import {LIMITS} from '@ledger/limits';
import {parseMembership} from '@ledger/documents/people';
import {verifyFund} from '@ledger/integrity/verify';
import {buildChain, START_TIME} from './buildChain';

const {fund, entries} = buildChain([
  {type: 'contribution', amountMinor: 150, memberId: 'ben', actorId: 'ben'},
  {type: 'pledge', amountMinor: 70, memberId: 'ben'},
  {type: 'reversal', amountMinor: 70, memberId: 'ben', reversesSeq: 2},
]);
const memberships = [
  {userId: 'ana', role: 'organizer', status: 'active'},
  {userId: 'ben', role: 'member', status: 'active'},
  {userId: 'eve', role: 'member', status: 'removed'},
].map(parseMembership);
const guests = [{id: 'guest-1', displayName: 'Flat 1', formerNames: []}];

const CONTRIBUTION = {type: 'contribution', amountMinor: 40, memberId: 'ben'};
const SPENDING = {type: 'spending', amountMinor: 40, recipient: 'Shop'};
const REVERSAL = {type: 'reversal', reversesSeq: 1};
const NEW_GUEST = {...CONTRIBUTION, memberId: 'guest-2', guestName: 'Flat 2'};

const toSettings = (change: object) => ({type: 'settings', change});

function planDrafts(
  actorId: string,
  drafts: object[],
  overrides: Partial<CommitInput> = {},
) {
  return planCommit({
    actorId,
    fund,
    entries,
    memberships,
    guests,
    serverTime: START_TIME,
    drafts: drafts.map(draft => ({
      clientId: createUuid(),
      createdAt: START_TIME,
      ...draft,
    })),
    ...overrides,
  });
}

test.each([
  ['a member spending', 'ben', SPENDING, 'role'],
  ['a member reversing', 'ben', REVERSAL, 'role'],
  ['a member correcting', 'ben', {...CONTRIBUTION, correctsSeq: 1}, 'role'],
  [
    'a member recording for another',
    'ben',
    {...CONTRIBUTION, memberId: 'ana'},
    'role',
  ],
  [
    'a member recording for nobody',
    'ben',
    {...CONTRIBUTION, memberId: null},
    'role',
  ],
  ['a removed member', 'eve', {...CONTRIBUTION, memberId: 'eve'}, 'removed'],
  ['an unknown person', 'ana', {...CONTRIBUTION, memberId: 'zoe'}, 'invalid'],
  [
    'a new guest with no name',
    'ana',
    {...NEW_GUEST, guestName: null},
    'invalid',
  ],
  [
    'a pledge from nobody',
    'ana',
    {...CONTRIBUTION, type: 'pledge', memberId: null},
    'invalid',
  ],
  ['a fractional amount', 'ana', {...SPENDING, amountMinor: 1.5}, 'invalid'],
  [
    'an amount over the limit',
    'ana',
    {...SPENDING, amountMinor: LIMITS.amountMinor + 1},
    'invalid',
  ],
  [
    'a second reversal',
    'ana',
    {...REVERSAL, reversesSeq: 2},
    'already-reversed',
  ],
  ['reversing a reversal', 'ana', {...REVERSAL, reversesSeq: 3}, 'invalid'],
  [
    'a server-only settings kind',
    'ana',
    toSettings({kind: 'promote', personId: 'ben'}),
    'invalid',
  ],
  ['terms with no field', 'ana', toSettings({kind: 'terms'}), 'invalid'],
  [
    'a past deadline',
    'ana',
    toSettings({kind: 'terms', deadline: '2027-01-06'}),
    'invalid',
  ],
  [
    'linking a member',
    'ana',
    toSettings({kind: 'link', personId: 'ben', targetId: 'ana'}),
    'invalid',
  ],
])('refuses %s', (_title, actorId, draft, reason) => {
  expect(planDrafts(actorId, [draft])).toMatchObject({
    results: [{status: 'refused', reason}],
    newEntries: [],
    fund,
  });
});

test.each([
  ['entries', {headSeq: LIMITS.entriesPerFund}, CONTRIBUTION],
  [
    'entries, for both halves of a correction',
    {headSeq: LIMITS.entriesPerFund - 1},
    {...CONTRIBUTION, correctsSeq: 1},
  ],
  ['people', {peopleCount: LIMITS.peoplePerFund}, NEW_GUEST],
  [
    'summed amounts',
    {amountSumMinor: Number.MAX_SAFE_INTEGER - 39},
    CONTRIBUTION,
  ],
])('refuses a draft past the limit on %s', (_title, counters, draft) => {
  const {results} = planDrafts('ana', [draft], {fund: {...fund, ...counters}});

  expect(results).toMatchObject([{reason: 'fund-full'}]);
});

test('a refused draft does not block the next', () => {
  expect(planDrafts('ben', [SPENDING, CONTRIBUTION]).results).toMatchObject([
    {status: 'refused'},
    {entry: {seq: 4}},
  ]);
});

test('a retry returns the entry even after the fund is archived', () => {
  const plan = planDrafts('ben', [{clientId: entries[0].clientId}], {
    fund: {...fund, status: 'archived'},
  });

  expect(plan).toMatchObject({results: [{entry: entries[0]}], newEntries: []});
});

test("another actor's clientId is refused", () => {
  expect(
    planDrafts('ana', [{...CONTRIBUTION, clientId: entries[0].clientId}])
      .results,
  ).toMatchObject([{reason: 'invalid'}]);
});

test('a clientId repeated within a batch commits once', () => {
  const draft = {...CONTRIBUTION, clientId: createUuid()};

  expect(planDrafts('ben', [draft, draft]).newEntries).toHaveLength(1);
});

test('a correction yields the reversal and then its replacement', () => {
  expect(
    planDrafts('ana', [{...CONTRIBUTION, correctsSeq: 1}]).newEntries,
  ).toMatchObject([
    {
      seq: 4,
      type: 'reversal',
      reversesSeq: 1,
      amountMinor: 150,
      memberId: 'ben',
    },
    {seq: 5, type: 'contribution', amountMinor: 40, payload: {correctsSeq: 1}},
  ]);
});

test('two drafts for one new guest add one person', () => {
  expect(planDrafts('ana', [NEW_GUEST, NEW_GUEST])).toMatchObject({
    fund: {peopleCount: fund.peopleCount + 1},
    changedGuests: [{id: 'guest-2', displayName: 'Flat 2'}],
  });
});

test('a rename keeps both names out of the chain', () => {
  const plan = planDrafts('ana', [
    toSettings({kind: 'rename', personId: 'guest-1', displayName: 'Rosa'}),
  ]);

  expect(plan.newEntries[0].payload).toEqual({
    kind: 'rename',
    personId: 'guest-1',
  });
  expect(plan.changedGuests).toEqual([
    {id: 'guest-1', displayName: 'Rosa', formerNames: ['Flat 1']},
  ]);
});

test('the fund verifies after a mixed batch', () => {
  const plan = planDrafts('ana', [
    SPENDING,
    REVERSAL,
    NEW_GUEST,
    toSettings({kind: 'terms', description: '', targetMinor: 9}),
  ]);

  expect(plan.newEntries).toHaveLength(4);
  expect(
    verifyFund({
      fund: plan.fund,
      entries: [...entries, ...plan.newEntries],
      checkpoints: [],
      organizerIds: ['ana'],
    }),
  ).toBeNull();
});
