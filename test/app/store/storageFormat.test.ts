import {
  selectFundDrafts,
  selectOrphanedDrafts,
} from '@store/drafts/draftSelectors';
import {selectReplica} from '@store/funds/fundSelectors';
import {selectChainStatus, selectFault} from '@store/funds/integritySelectors';
import {
  selectTotals,
  selectTotalsWithPending,
} from '@store/funds/totalsSelectors';
// Phones hold this format. Never regenerate it: a new format needs a migration and its own fixture.
import storedValues from '../../fixtures/deviceStorage/format-1.json';
import {buildChain} from '../../ledger/buildChain';
import {NO_FAULTS} from '../../simulation/model/FaultInjector';
import {MemoryServer} from '../../simulation/model/MemoryServer';
import {SimulatedDevice} from '../../simulation/model/SimulatedDevice';
import {finishPendingWork, startScenario} from './scenario';

const VERIFIED_FUND_ID = 'a09ca4022b082fe8e64c4bf8bccf61ca';
const BROKEN_FUND_ID = '4078bf773e85388cd47b39cb1cb39365';
const FORMER_FUND_ID = 'd6274c530b90f106b2ba9304ec03a95d';

async function openStoredValues(server = new MemoryServer()) {
  const device = new SimulatedDevice(server, 'ana', NO_FAULTS);
  for (const [key, value] of Object.entries(storedValues)) {
    device.disk.items.set(key, JSON.stringify(value));
  }
  device.setOnline(false);
  device.launchApp();
  await finishPendingWork();
  return device;
}

describe('device storage of format 1', () => {
  test('yields the session and preferences', async () => {
    const {state} = await openStoredValues();

    expect(state.app.language).toBe('es');
    expect(state.session).toMatchObject({
      userId: 'ana',
      profile: {displayName: 'ana', email: 'ana@example.test'},
      preferences: {
        reminderOffsets: {[VERIFIED_FUND_ID]: [7, 1]},
        lastSeenSeqs: {[VERIFIED_FUND_ID]: 3},
      },
    });
  });

  test('yields a Verified fund with its entries and people', async () => {
    const {state} = await openStoredValues();

    expect(selectChainStatus(state, VERIFIED_FUND_ID)).toBe('verified');
    expect(selectTotals(state, VERIFIED_FUND_ID)).toMatchObject({
      pledged: 200_00,
      collected: 150_00,
      spent: 100_00,
    });
    expect(selectReplica(state, VERIFIED_FUND_ID)?.people).toMatchObject({
      memberships: [{userId: 'ana', role: 'organizer'}, {userId: 'ben'}],
      guests: [{displayName: 'Dora'}],
    });
  });

  test('yields a Broken fund with its alarm and both versions of the entry', async () => {
    const {state} = await openStoredValues();

    expect(selectReplica(state, BROKEN_FUND_ID)).toMatchObject({
      verdict: {fault: {kind: 'content'}, alarm: {firstBadSeq: 1}},
      entries: [{amountMinor: 520_00}],
      verified: {entries: [{amountMinor: 320_00}]},
    });
  });

  test('yields a pending draft of every kind, in order', async () => {
    const {state} = await openStoredValues();

    const drafts = selectFundDrafts(state, VERIFIED_FUND_ID);
    expect(drafts.map(({draft}) => draft)).toMatchObject([
      {type: 'pledge', memberId: 'guest-2', guestName: 'Eva'},
      {type: 'contribution', memo: 'Raffle', paidOn: '2027-01-07'},
      {
        type: 'spending',
        category: 'Tiles',
        receiptNote: 'No. 17',
        correctsSeq: 3,
      },
      {type: 'reversal', reversesSeq: 1, memo: 'Withdrawn'},
      {change: {kind: 'terms', name: 'New roof', deadline: '2027-03-01'}},
      {change: {kind: 'link', targetId: 'ben'}},
      {change: {kind: 'unlink', personId: 'guest-1'}},
      {change: {kind: 'rename', displayName: 'Dorotea'}},
    ]);
    expect(selectTotalsWithPending(state, VERIFIED_FUND_ID)).toMatchObject({
      pledged: 50_00,
      collected: 190_00,
      spent: 90_00,
    });
  });

  test('yields a Failed draft with its reason', async () => {
    const {state} = await openStoredValues();

    expect(selectOrphanedDrafts(state)).toMatchObject([
      {fundName: 'Farewell gift', state: 'failed', refusal: 'removed'},
    ]);
  });

  test('yields a checkpoint that exposes a rollback', async () => {
    const server = new MemoryServer();
    server.addFund(
      buildChain([{amountMinor: 500}], {name: 'Farewell gift'}),
      [],
    );
    const device = await openStoredValues(server);

    device.setOnline(true);
    await finishPendingWork();

    expect(selectFault(device.state, FORMER_FUND_ID)).toEqual({
      kind: 'headMismatch',
      firstBadSeq: 2,
    });
  });

  test('holds 250 entries in a chunk', async () => {
    const {disk} = (await startScenario(251)).device;

    const chunks = disk
      .listKeys('/verified/')
      .map(key => JSON.parse(disk.items.get(key)!));

    expect(chunks.map(chunk => chunk.length)).toEqual([250, 1]);
  });
});
