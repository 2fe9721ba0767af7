import {REQUEST_SCHEMAS, type CallableName} from '@ledger/api';
import {GENESIS_HASH} from '@ledger/integrity/hash';
import type {Session} from '../../dev/client/sessions';
import {parseKeys} from '../../functions/src/keys';
import {parseForwardedFor} from '../../functions/src/requests/caller';
import {
  createDraft,
  createFundRequest,
  createTestFund,
  type TestFund,
} from './support/funds';
import {createUser} from './support/host';
import {createArray, getOutcome} from './support/outcomes';

const CALLABLES = Object.keys(REQUEST_SCHEMAS) as CallableName[];
const REQUEST_FIELDS = CALLABLES.flatMap(name =>
  Object.keys(REQUEST_SCHEMAS[name].entries).map(
    field => [name, field] as const,
  ),
);
const ORGANIZER_CALLABLES = [
  'regenerateCode',
  'archiveFund',
  'promoteMember',
  'removeMember',
] as const;

let fund: TestFund;
let stranger: Session;
let formerOrganizer: Session;

beforeAll(async () => {
  [fund, stranger, formerOrganizer] = await Promise.all([
    createTestFund(),
    createUser(),
    createUser(),
  ]);
  await formerOrganizer.call('joinFund', {
    code: fund.inviteCode,
    step: 'confirm',
  });
  const request = {fundId: fund.fundId, userId: formerOrganizer.userId};
  await fund.organizer.call('promoteMember', request);
  await fund.organizer.call('removeMember', request);
});

/** Without `overrides`, the request is valid for every callable. */
function sendRequest(session: Session, name: CallableName, overrides = {}) {
  return getOutcome(
    session.callUnchecked(name, {
      ...createFundRequest(),
      email: 'ana@example.test',
      code: '000000',
      step: 'preview',
      fundId: fund.fundId,
      userId: fund.organizer.userId,
      actorId: session.userId,
      drafts: [createDraft()],
      checkpoints: [],
      hasFault: false,
      ...overrides,
    }),
  );
}

describe('roles', () => {
  test.each(ORGANIZER_CALLABLES)('%s refuses a member', async name => {
    expect(await sendRequest(fund.member, name)).toBe('permission-denied');
  });

  test.each([...ORGANIZER_CALLABLES, 'checkFund', 'stepDown'] as const)(
    '%s refuses a removed organizer',
    async name => {
      expect(await sendRequest(formerOrganizer, name)).toBe(
        'permission-denied',
      );
    },
  );

  test.each([
    ...ORGANIZER_CALLABLES,
    'checkFund',
    'stepDown',
    'leaveFund',
  ] as const)('%s refuses a stranger', async name => {
    expect(await sendRequest(stranger, name)).toBe('permission-denied');
  });
});

describe.each(CALLABLES)('%s', name => {
  test('parses the unmodified request', async () => {
    expect(await sendRequest(await createUser(), name)).not.toBe('invalid');
  });

  test.each([null, 7, 'text'])('refuses the request %j', async request => {
    expect(await getOutcome(stranger.callUnchecked(name, request))).toBe(
      'invalid',
    );
  });
});

test.each(REQUEST_FIELDS.filter(([, field]) => field.endsWith('Id')))(
  '%s refuses a %s that holds slashes',
  async (name, field) => {
    const path = `${fund.fundId}/memberships/${fund.member.userId}`;
    expect(await sendRequest(fund.organizer, name, {[field]: path})).toBe(
      'invalid',
    );
  },
);

describe.each(REQUEST_FIELDS)('%s refuses a %s', (name, field) => {
  test.each([
    ['of the wrong type', {nested: true}],
    ['that is a fraction', 1.5],
    ['of a megabyte', '1'.repeat(2 ** 20)],
  ])('%s', async (_, value) => {
    expect(await sendRequest(fund.organizer, name, {[field]: value})).toBe(
      'invalid',
    );
  });
});

test.each([
  ['commitEntry', '51 drafts', {drafts: createArray(51, () => createDraft())}],
  ['commitEntry', 'no drafts', {drafts: []}],
  [
    'commitEntry',
    'a clientId with slashes',
    {drafts: [createDraft({clientId: 'a/b/c'})]},
  ],
  [
    'checkFund',
    '11 checkpoints',
    {
      checkpoints: createArray(11, seq => ({
        seq,
        hash: GENESIS_HASH,
        seal: GENESIS_HASH,
      })),
    },
  ],
  [
    'requestSignInCode',
    'two addresses',
    {email: 'a@example.test, b@example.test'},
  ],
  [
    'requestSignInCode',
    'a mail header',
    {email: 'a@example.test\r\nBcc: b@example.test'},
  ],
] as const)('%s refuses %s', async (name, _, overrides) => {
  expect(await sendRequest(fund.organizer, name, overrides)).toBe('invalid');
});

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 198.51.100.2,203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:0:1:aaaa::1', '2001:db8:0:1::/64'],
  ['2001:0DB8::1:bbbb:0:0:2', '2001:db8:0:1::/64'],
  ['203.0.113.7, malformed', 'unknown'],
  [undefined, 'unknown'],
])('X-Forwarded-For %j is counted as %s', (header, expected) => {
  expect(parseForwardedFor(header)).toBe(expected);
});

test('an empty seal key is a configuration error', () => {
  const key = 'k'.repeat(32);
  expect(() =>
    parseKeys({SIGN_IN_CODE_KEY: key, SEAL_KEYS: `${key},`}),
  ).toThrow('SEAL_KEYS holds a key of 0 characters');
});
