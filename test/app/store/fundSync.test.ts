import {millisecondsInDay} from 'date-fns/constants';
import {selectEntries, selectFunds} from '@store/funds/fundSelectors';
import {
  joinFund,
  leaveFund,
  openFund,
  recheckFund,
} from '@store/funds/fundThunks';
import {selectIntegrityStatus} from '@store/funds/integritySelectors';
import {RequestError} from '@utils/RequestError';
import {buildChain, START_TIME} from '../../ledger/buildChain';
import type {SimulatedDevice} from '../../simulation/model/SimulatedDevice';
import {sleep} from '../../simulation/model/sleep';
import {
  awaitWithTimers,
  createContributions,
  finishPendingWork,
  startScenario,
} from './scenario';

/** Returns a function that lists the `fromSeq` of each download since this call. */
function spyOnDownloads({app}: SimulatedDevice) {
  const fetchEntries = jest.spyOn(app.backend.database, 'fetchEntries');
  return () => fetchEntries.mock.calls.map(([, fromSeq]) => fromSeq);
}

/** Returns a function that lists the `fromSeq` of each listener attached since this call. */
function spyOnListeners({app}: SimulatedDevice) {
  const watchFund = jest.spyOn(app.backend.database, 'watchFund');
  return () => watchFund.mock.calls.map(([, {fromSeq}]) => fromSeq);
}

describe('the listener', () => {
  test('starts after the checkpoint in a fund that is not open', async () => {
    const {device} = await startScenario(250);
    device.launchApp();
    const listFromSeqs = spyOnListeners(device);

    await finishPendingWork();

    expect(listFromSeqs()).toEqual([251]);
  });

  test('reconnects as soon as the device is online again', async () => {
    const {device, fundId, commitAsOrganizer} = await startScenario(3);
    device.setOnline(false);
    await commitAsOrganizer(createContributions(1));

    device.setOnline(true);
    await finishPendingWork();

    expect(selectEntries(device.app.store.getState(), fundId)).toHaveLength(4);
  });

  test('covers the last 200 entries of the open fund', async () => {
    const {device, fundId} = await startScenario(250);
    const listFromSeqs = spyOnListeners(device);

    device.dispatch(openFund(fundId));
    await finishPendingWork();

    expect(listFromSeqs()).toEqual([51]);
  });

  test('narrows again when another fund opens', async () => {
    const {server, device, fundId} = await startScenario();
    const otherFundId = server.addFund(buildChain([], {name: 'Other fund'}), [
      'ben',
    ]);
    device.dispatch(openFund(fundId));
    await finishPendingWork();
    const listFromSeqs = spyOnListeners(device);

    device.dispatch(openFund(otherFundId));
    await finishPendingWork();

    expect(listFromSeqs()).toEqual([4]);
  });

  test('delivers new entries without a download', async () => {
    const {device, fundId, commitAsOrganizer} = await startScenario();
    const listDownloads = spyOnDownloads(device);

    await commitAsOrganizer(createContributions(2));

    expect(selectEntries(device.state, fundId)).toHaveLength(5);
    expect(listDownloads()).toEqual([]);
  });

  test('gives way to a paged download from the checkpoint after a long absence', async () => {
    const {device, fundId, commitAsOrganizer} = await startScenario();
    device.setOnline(false);
    await commitAsOrganizer(createContributions(700));
    const listDownloads = spyOnDownloads(device);
    const listFromSeqs = spyOnListeners(device);

    device.setOnline(true);
    await finishPendingWork();

    expect(listDownloads()).toEqual([4]);
    expect(listFromSeqs()).toEqual([704]);
    expect(selectIntegrityStatus(device.state, fundId)).toBe('verified');
  });
});

describe('audits', () => {
  test.each([
    {dayCount: 6, expectedDownloads: []},
    {dayCount: 8, expectedDownloads: [1]},
    {dayCount: -8, expectedDownloads: [1]},
  ])(
    'opening a fund $dayCount days after its audit downloads from $expectedDownloads',
    async ({dayCount, expectedDownloads}) => {
      const {device, fundId} = await startScenario();
      const listDownloads = spyOnDownloads(device);
      jest.setSystemTime(START_TIME + dayCount * millisecondsInDay);

      device.dispatch(openFund(fundId));
      await finishPendingWork();

      expect(listDownloads()).toEqual(expectedDownloads);
    },
  );

  test('a fund that is not open is not audited by age', async () => {
    const {device} = await startScenario();
    jest.setSystemTime(START_TIME + 8 * millisecondsInDay);
    device.launchApp();
    const listDownloads = spyOnDownloads(device);

    await finishPendingWork();

    expect(listDownloads()).toEqual([]);
  });

  test('a fund left open for a week is audited on the return to the foreground', async () => {
    const {device, fundId} = await startScenario();
    device.dispatch(openFund(fundId));
    await jest.advanceTimersByTimeAsync(8 * millisecondsInDay);
    const listDownloads = spyOnDownloads(device);

    device.app.services.enterForeground();
    await finishPendingWork();

    expect(listDownloads()).toEqual([1]);
  });

  test('a failing server check is retried without another download', async () => {
    const {device, fundId} = await startScenario();
    jest
      .spyOn(device.app.backend.server, 'call')
      .mockRejectedValue(new RequestError('unreachable'));
    const listDownloads = spyOnDownloads(device);
    jest.setSystemTime(START_TIME + 8 * millisecondsInDay);

    device.dispatch(openFund(fundId));
    await jest.advanceTimersByTimeAsync(100_000);

    expect(listDownloads()).toEqual([1]);
  });

  test('Re-check during an audit downloads again', async () => {
    const {device, fundId} = await startScenario();
    const listDownloads = spyOnDownloads(device);
    device.dispatch(recheckFund(fundId));
    await jest.advanceTimersByTimeAsync(30);

    device.dispatch(recheckFund(fundId));
    await finishPendingWork();

    expect(listDownloads()).toEqual([1, 1]);
  });
});

test('a push message syncs a fund whose listener is silent', async () => {
  const {device, fundId, commitAsOrganizer} = await startScenario();
  device.launchApp();
  jest
    .spyOn(device.app.backend.database, 'watchFund')
    .mockReturnValue(() => {});
  await commitAsOrganizer(createContributions(1));
  expect(selectEntries(device.state, fundId)).toHaveLength(3);

  device.app.services.push.emitMessage({fundId});
  await finishPendingWork();

  expect(selectEntries(device.state, fundId)).toHaveLength(4);
});

test('a join that is retried after a lost reply loads the fund without the membership listener', async () => {
  const {server, device, fundId} = await startScenario();
  const {backend} = device.app;
  jest.spyOn(backend.database, 'watchOwnMemberships').mockReturnValue(() => {});
  await awaitWithTimers(device.dispatch(leaveFund(fundId)));
  server.joinFund(fundId, 'ben');
  jest
    .spyOn(backend.server, 'call')
    .mockRejectedValueOnce(new RequestError('already-member'));

  await awaitWithTimers(device.dispatch(joinFund(fundId, '123456')));

  expect(selectFunds(device.state)).toMatchObject([{id: fundId}]);
});

test('a late reply to leaving does not hide a fund that the user has rejoined', async () => {
  const {server, device, fundId} = await startScenario();
  jest
    .spyOn(device.app.backend.server, 'call')
    .mockImplementationOnce(async () => {
      server.changeMembership(fundId, 'ben', 'leave');
      server.joinFund(fundId, 'ben');
      await sleep(500);
      return null;
    });

  await awaitWithTimers(device.dispatch(leaveFund(fundId)));

  expect(selectFunds(device.state)).toMatchObject([{id: fundId}]);
});

test('a cache write that failed on a full disk is retried', async () => {
  const {device, fundId, commitAsOrganizer, restartApp} = await startScenario();
  device.disk.remainingWriteCount = 0;
  await commitAsOrganizer(createContributions(1));

  device.disk.remainingWriteCount = Infinity;
  await jest.advanceTimersByTimeAsync(2000);
  await restartApp({isOnline: false});

  expect(selectEntries(device.state, fundId)).toHaveLength(4);
});

describe('the crash reporter', () => {
  test('gets a sync failure once, with the fund id', async () => {
    const {device, fundId} = await startScenario();
    const error = new RequestError('unreachable');
    jest
      .spyOn(device.app.backend.database, 'fetchEntries')
      .mockRejectedValue(error);

    device.dispatch(recheckFund(fundId));
    await jest.advanceTimersByTimeAsync(100_000);

    expect(device.app.services.capturedErrors).toEqual([
      {error, context: {operation: 'sync', fundId}},
    ]);
  });

  test('gets nothing while the device is offline', async () => {
    const {device, fundId, saveOnDevice} = await startScenario();
    device.setOnline(false);

    device.dispatch(recheckFund(fundId));
    await saveOnDevice(createContributions(1));

    expect(device.app.services.capturedErrors).toEqual([]);
  });
});
