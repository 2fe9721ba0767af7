import {selectFunds, selectReplica} from '@store/funds/fundSelectors';
import {openFund} from '@store/funds/fundThunks';
import {selectChainStatus} from '@store/funds/integritySelectors';
import {selectSessionStatus} from '@store/session/sessionSlice';
import {buildChain} from '../../ledger/buildChain';
import {finishPendingWork, startScenario} from './scenario';

async function advanceTimersUntil(predicate: () => boolean) {
  while (!predicate()) {
    await jest.advanceTimersByTimeAsync(1);
  }
}

/** Restarts a device that has cached three funds, and stops when it lists them. */
async function restartToFundList() {
  const {server, device} = await startScenario();
  for (const name of ['Picnic', 'Choir trip']) {
    server.addFund(buildChain([{amountMinor: 100}], {name}), ['ben']);
  }
  await finishPendingWork();
  device.launchApp();
  await advanceTimersUntil(
    () => selectSessionStatus(device.state) === 'signedIn',
  );
  const fundIds = selectFunds(device.state).map(({id}) => id);
  const listLoadedIds = () =>
    fundIds.filter(id => selectReplica(device.state, id));
  return {server, device, fundIds, listLoadedIds};
}

test('cached funds load one at a time in list order', async () => {
  const {fundIds, listLoadedIds} = await restartToFundList();

  for (const count of [1, 2, 3]) {
    await advanceTimersUntil(() => listLoadedIds().length >= count);
    expect(listLoadedIds()).toEqual(fundIds.slice(0, count));
  }
});

test('an opened fund loads before the funds that are waiting', async () => {
  const {device, fundIds, listLoadedIds} = await restartToFundList();

  device.dispatch(openFund(fundIds[2]!));
  await advanceTimersUntil(() => listLoadedIds().includes(fundIds[2]!));

  expect(listLoadedIds()).not.toContain(fundIds[1]);
});

test('a fund rolled back while it waits to load becomes Broken', async () => {
  const {server, device, fundIds} = await restartToFundList();
  const {fund, entries} = server.getDocuments(fundIds[2]!);

  server.updateDocuments(fund.id, {
    fund: {...fund, headSeq: 0, headHash: entries[0]!.prevHash},
    entries: [],
  });
  await finishPendingWork();

  expect(selectChainStatus(device.state, fund.id)).toBe('broken');
});
