import {planCommit, type CommitInput} from '@ledger/recording/commit';
import {NETWORK_FAULTS} from './model/FaultInjector';
import {runSchedule} from './schedule/runSchedule';
import {listSeeds, runSchedules, type Summary} from './schedule/runSchedules';

const SCHEDULE_COUNT = 200;
const TIMEOUT_MS = 300_000;

describe(`${SCHEDULE_COUNT} schedules`, () => {
  let summary: Summary;

  beforeAll(async () => {
    summary = await runSchedules(listSeeds(SCHEDULE_COUNT));
  }, TIMEOUT_MS);

  test('keep every invariant', () => {
    expect(summary.failures).toEqual([]);
  });

  test.each([
    ...NETWORK_FAULTS,
    'archive',
    'clockJump',
    'damagedCache',
    'disconnect',
    'expiredSession',
    'fullDisk',
    'killBetweenWrites',
    'leave',
    'rejoin',
    'removal',
    'roleChange',
    'tampering',
    'userChange',
  ])('include the event %s', event => {
    expect(summary.eventCounts[event]).toBeGreaterThan(10);
  });
});

test('a seed replays the same trace', async () => {
  const first = await runSchedule(7);
  const second = await runSchedule(7);

  expect(second.trace).toEqual(first.trace);
});

test('a server without idempotency violates an invariant', async () => {
  const planCommitWithoutIdempotency = (input: CommitInput) =>
    planCommit({
      ...input,
      entries: input.entries.map(entry => ({...entry, clientId: ''})),
    });

  const {failures} = await runSchedules(
    listSeeds(10),
    planCommitWithoutIdempotency,
  );

  expect(failures.map(({violation}) => violation)).toContain(
    'A draft was committed twice',
  );
});
