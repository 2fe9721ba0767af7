import {readFileSync} from 'node:fs';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';

type Database = ReturnType<RulesTestContext['firestore']>;
type Operation = (database: Database) => Promise<unknown>;

const DOCUMENTS = {
  'users/member': {displayName: null, email: 'ben@example.test', createdAt: 1},
  'funds/roof': {name: 'Roof repair', alarm: null},
  'funds/roof/entries/first': {seq: 1},
  'funds/roof/guests/rosa': {displayName: 'Rosa'},
  'funds/roof/memberships/organizer': {
    userId: 'organizer',
    role: 'organizer',
    status: 'active',
  },
  'funds/roof/memberships/member': {
    userId: 'member',
    role: 'member',
    status: 'active',
  },
  'funds/roof/memberships/removed': {
    userId: 'removed',
    role: 'member',
    status: 'removed',
  },
  'funds/deleted/memberships/member': {
    userId: 'member',
    role: 'member',
    status: 'active',
  },
  'funds/other/memberships/stranger': {
    userId: 'stranger',
    role: 'organizer',
    status: 'active',
  },
  'inviteCodes/123456': {fundId: 'roof'},
  'signInCodes/hash': {attemptCount: 0},
  'rateLimits/hash': {attempts: []},
};
const ACTIVE_MEMBERS = ['organizer', 'member'];

let environment: RulesTestEnvironment;
let databases: Record<string, Database>;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-tallypot-rules',
    firestore: {rules: readFileSync('firestore.rules', 'utf8')},
  });
  await environment.withSecurityRulesDisabled(async context => {
    const database = context.firestore();
    await Promise.all(
      Object.entries(DOCUMENTS).map(([path, data]) =>
        database.doc(path).set(data),
      ),
    );
  });
  const connectUser = (
    userId: string,
    provider: 'custom' | 'password' = 'custom',
  ) =>
    environment
      .authenticatedContext(userId, {firebase: {sign_in_provider: provider}})
      .firestore();
  databases = {
    organizer: connectUser('organizer'),
    member: connectUser('member'),
    removed: connectUser('removed'),
    stranger: connectUser('stranger'),
    memberWithPassword: connectUser('member', 'password'),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

/** Runs `operation` in every session and returns those that the rules allow. */
async function listAllowedSessions(operation: Operation) {
  const results = await Promise.all(
    Object.entries(databases).map(([session, database]) =>
      operation(database).then(
        () => [session],
        error =>
          error.code === 'permission-denied' ? [] : Promise.reject(error),
      ),
    ),
  );
  return results.flat();
}

describe('reads', () => {
  test.each([
    ['users/member', ['member']],
    ['users/stranger', ['stranger']],
    ['funds/roof', ACTIVE_MEMBERS],
    ['funds/deleted', ['member']],
    ['funds/roof/entries/first', ACTIVE_MEMBERS],
    ['funds/roof/guests/rosa', ACTIVE_MEMBERS],
    ['funds/roof/memberships/member', ACTIVE_MEMBERS],
    ['funds/roof/memberships/removed', [...ACTIVE_MEMBERS, 'removed']],
    ['funds/unknown/memberships/member', ['member']],
    ['inviteCodes/123456', []],
    ['signInCodes/hash', []],
    ['rateLimits/hash', []],
  ])('get %s: %j', async (path, expected) => {
    expect(
      await listAllowedSessions(database => database.doc(path).get()),
    ).toEqual(expected);
  });

  test.each([
    ['funds/roof/guests', ACTIVE_MEMBERS],
    ['funds/roof/memberships', ACTIVE_MEMBERS],
    ['users', []],
    ['funds', []],
    ['inviteCodes', []],
    ['signInCodes', []],
    ['rateLimits', []],
  ])('list %s: %j', async (path, expected) => {
    expect(
      await listAllowedSessions(database => database.collection(path).get()),
    ).toEqual(expected);
  });

  test('active members page through entries', async () => {
    expect(
      await listAllowedSessions(database =>
        database
          .collection('funds/roof/entries')
          .where('seq', '>=', 1)
          .orderBy('seq')
          .limit(200)
          .get(),
      ),
    ).toEqual(ACTIVE_MEMBERS);
  });

  test.each(['member', 'removed'])(
    'only %s lists their own memberships across funds',
    async userId => {
      expect(
        await listAllowedSessions(database =>
          database
            .collectionGroup('memberships')
            .where('userId', '==', userId)
            .get(),
        ),
      ).toEqual([userId]);
    },
  );

  test.each(['memberships', 'entries', 'guests'])(
    'nobody lists the collection group %s',
    async name => {
      expect(
        await listAllowedSessions(database =>
          database.collectionGroup(name).get(),
        ),
      ).toEqual([]);
    },
  );
});

describe('writes', () => {
  const existingPaths = Object.keys(DOCUMENTS);

  test.each(existingPaths)(
    'nobody updates a server field of %s',
    async path => {
      expect(
        await listAllowedSessions(database =>
          database.doc(path).update({role: 'organizer', status: 'active'}),
        ),
      ).toEqual([]);
    },
  );

  test.each(existingPaths)('nobody deletes %s', async path => {
    expect(
      await listAllowedSessions(database => database.doc(path).delete()),
    ).toEqual([]);
  });

  test.each([
    'users/stranger',
    'funds/new',
    'funds/roof/entries/new',
    'funds/roof/guests/new',
    'funds/roof/memberships/stranger',
    'inviteCodes/654321',
    'signInCodes/new',
    'rateLimits/new',
  ])('nobody creates %s', async path => {
    expect(
      await listAllowedSessions(database =>
        database.doc(path).set({displayName: 'Cleo'}),
      ),
    ).toEqual([]);
  });
});

describe('the display name', () => {
  const updateUser = (update: object) =>
    listAllowedSessions(database =>
      database.doc('users/member').update(update),
    );

  test.each([
    ['one character', 'B'],
    ['40 accented letters', 'é'.repeat(40)],
    ['40 astral code points', '🌻'.repeat(40)],
  ])('only its owner can set %s', async (_, displayName) => {
    expect(await updateUser({displayName})).toEqual(['member']);
  });

  test.each([
    ['empty', {displayName: ''}],
    ['blank', {displayName: ' \u00a0\n'}],
    ['41 code points long', {displayName: 'a'.repeat(41)}],
    ['null', {displayName: null}],
    ['a list', {displayName: ['Ben']}],
    [
      'changed with the address',
      {displayName: 'Ben', email: 'ana@example.test'},
    ],
  ])('cannot be %s', async (_, update) => {
    expect(await updateUser(update)).toEqual([]);
  });
});
