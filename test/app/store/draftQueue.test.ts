import type {NewDraft} from '@ledger/recording/drafts';
import {createUuid} from '@ledger/ids';
import {LIMITS} from '@ledger/limits';
import {deleteFailedDrafts, saveDrafts} from '@store/drafts/draftThunks';
import {selectTotalsWithPending} from '@store/funds/totalsSelectors';
import {RequestError} from '@utils/RequestError';
import {
  awaitWithTimers,
  createContribution,
  createContributions,
  createSpending,
  startScenario,
} from './scenario';

const listClientIds = (drafts: NewDraft[]) =>
  drafts.map(({clientId}) => clientId);

describe('while every commit fails', () => {
  async function startFailingCommit(error = new RequestError('unreachable')) {
    const scenario = await startScenario();
    const attemptTimes: number[] = [];
    jest
      .spyOn(scenario.device.app.backend.server, 'call')
      .mockImplementation(async () => {
        attemptTimes.push(Date.now());
        throw error;
      });
    await scenario.saveOnDevice([createContribution()]);
    return {...scenario, attemptTimes};
  }

  test('the delay doubles from 2 s to 60 s', async () => {
    const {attemptTimes} = await startFailingCommit();

    await jest.advanceTimersByTimeAsync(200_000);

    const delays = attemptTimes
      .slice(1)
      .map((time, index) => (time - attemptTimes[index]!) / 1000);
    expect(delays).toEqual([2, 4, 8, 16, 32, 60, 60]);
  });

  test('a reconnect tries at once and restarts the back-off', async () => {
    const {device, attemptTimes} = await startFailingCommit();
    device.setOnline(false);
    await jest.advanceTimersByTimeAsync(100_000);
    const reconnectTime = Date.now();

    device.setOnline(true);
    await jest.advanceTimersByTimeAsync(2000);

    expect(attemptTimes.slice(-2)).toEqual([
      reconnectTime,
      reconnectTime + 2000,
    ]);
  });

  test('a return to the foreground tries at once', async () => {
    const {device, attemptTimes} = await startFailingCommit();
    await jest.advanceTimersByTimeAsync(100_000);

    device.app.services.enterForeground();

    expect(attemptTimes.at(-1)).toBe(Date.now());
  });

  test('the crash reporter gets one error, with the fund id', async () => {
    const error = new RequestError('unreachable');
    const {device, fundId} = await startFailingCommit(error);

    await jest.advanceTimersByTimeAsync(200_000);

    expect(device.app.services.capturedErrors).toEqual([
      {error, context: {operation: 'commit', fundId}},
    ]);
  });

  test.each([
    'unauthenticated',
    'permission-denied',
    'not-found',
    'invalid',
  ] as const)('a thrown "%s" leaves the draft pending', async reason => {
    const {device} = await startFailingCommit(new RequestError(reason));

    await jest.advanceTimersByTimeAsync(200_000);

    expect(device.state.drafts).toMatchObject([
      {state: 'pending', attempts: 8},
    ]);
  });
});

describe('sending', () => {
  test('uses batches of 50, in order', async () => {
    const {server, saveOnDevice} = await startScenario();
    const commitEntry = jest.spyOn(server, 'commitEntry');
    const drafts = createContributions(120);

    await saveOnDevice(drafts);

    expect(
      commitEntry.mock.calls.map(([request]) => request.drafts),
    ).toMatchObject([
      drafts.slice(0, 50),
      drafts.slice(50, 100),
      drafts.slice(100),
    ]);
  });

  test('a refused draft holds up no other', async () => {
    const {device, saveOnDevice, listNewClientIds} = await startScenario();
    const contribution = createContribution();

    await saveOnDevice([createSpending(), contribution]);

    expect(device.state.drafts).toMatchObject([
      {state: 'failed', refusal: 'role'},
    ]);
    expect(listNewClientIds()).toEqual([contribution.clientId]);
  });

  test('a refusal that a full disk cannot store holds up no later batch', async () => {
    const {device, saveOnDevice, listNewClientIds} = await startScenario();
    device.setOnline(false);
    await saveOnDevice([createSpending(), ...createContributions(60)]);
    device.disk.remainingWriteCount = 0;

    device.setOnline(true);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(listNewClientIds()).toHaveLength(60);
  });

  test('a Failed draft is not sent again after a promotion and a restart', async () => {
    const {server, fundId, saveOnDevice, restartApp, listNewClientIds} =
      await startScenario();
    await saveOnDevice([createSpending()]);

    server.changeMembership(fundId, 'ben', 'promote');
    await restartApp({isOnline: true});

    expect(listNewClientIds()).toHaveLength(1);
  });

  test('only a Failed draft can be deleted', async () => {
    const {device, saveOnDevice, restartApp} = await startScenario();
    const [failed, pending] = [createSpending(), createContribution()];
    await saveOnDevice([failed]);
    device.setOnline(false);
    await saveOnDevice([pending]);

    await awaitWithTimers(
      device.dispatch(deleteFailedDrafts(listClientIds([failed, pending]))),
    );
    await restartApp({isOnline: false});

    expect(device.state.drafts).toMatchObject([{draft: pending}]);
  });
});

describe('saving', () => {
  test('three taps make one draft', async () => {
    const {device, fundId, server} = await startScenario();
    device.setOnline(false);
    const save = saveDrafts(server.getDocuments(fundId).fund, [
      createContribution(),
    ]);

    await awaitWithTimers(
      Promise.all([
        device.dispatch(save),
        device.dispatch(save),
        device.dispatch(save),
      ]),
    );

    expect(device.state.drafts).toHaveLength(1);
  });

  test('a failed save queues nothing', async () => {
    const {device, saveOnDevice, listNewClientIds} = await startScenario();
    device.disk.remainingWriteCount = 0;

    await expect(saveOnDevice([createContribution()])).rejects.toThrow(
      'The disk is full',
    );

    expect(device.state.drafts).toEqual([]);
    expect(listNewClientIds()).toEqual([]);
  });

  test('the largest import survives a restart', async () => {
    const {device, saveOnDevice, restartApp} = await startScenario();
    const drafts = createContributions(LIMITS.sheetRows);
    device.setOnline(false);

    await saveOnDevice(drafts);
    await restartApp({isOnline: false});

    expect(device.state.drafts.map(({draft}) => draft.clientId)).toEqual(
      listClientIds(drafts),
    );
  });

  test('an import that fills the disk partway leaves no draft', async () => {
    const {device, saveOnDevice, restartApp} = await startScenario();
    device.disk.remainingWriteCount = 1;

    await expect(saveOnDevice(createContributions(1500))).rejects.toThrow(
      'The disk is full',
    );
    await restartApp({isOnline: false});

    expect(device.state.drafts).toEqual([]);
  });

  test('createdAt rises after a restart with the clock set back', async () => {
    const {server, fundId, saveOnDevice, restartApp} = await startScenario(0);
    await saveOnDevice([createContribution()]);

    jest.setSystemTime(0);
    await restartApp({isOnline: true});
    await saveOnDevice([createContribution()]);

    const [first, second] = server.getDocuments(fundId).entries;
    expect(second!.createdAt).toBe(first!.createdAt + 1);
  });
});

test('a pending reversal is not counted once another organizer has reversed the entry', async () => {
  const {device, fundId, saveOnDevice, commitAsOrganizer} =
    await startScenario();
  jest
    .spyOn(device.app.backend.server, 'call')
    .mockRejectedValue(new RequestError('unreachable'));
  await saveOnDevice([
    {clientId: createUuid(), type: 'reversal', reversesSeq: 1},
  ]);

  await commitAsOrganizer([
    {clientId: createUuid(), type: 'reversal', reversesSeq: 1},
  ]);

  expect(selectTotalsWithPending(device.state, fundId).collected).toBe(200);
});
