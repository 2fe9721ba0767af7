import {selectOrphanedDrafts} from '@store/drafts/draftSelectors';
import {
  selectDownloadingFundIds,
  selectFunds,
} from '@store/funds/fundSelectors';
import {forgetFund} from '@store/funds/fundThunks';
import {awaitWithTimers, createContribution, startScenario} from './scenario';

describe.each([
  {name: 'document', changes: {isFundDeleted: true}},
  {
    name: 'document and memberships',
    changes: {isFundDeleted: true, memberships: []},
  },
])('forgetting a fund that has lost its $name', ({changes}) => {
  async function startWithVanishedFund() {
    const scenario = await startScenario();
    const {server, device, fundId} = scenario;
    const draft = createContribution();
    server.updateDocuments(fundId, changes);
    await scenario.saveOnDevice([draft]);
    return {
      ...scenario,
      draft,
      forgetVanishedFund: () =>
        awaitWithTimers(device.dispatch(forgetFund(fundId))),
    };
  }

  test('takes it off the list', async () => {
    const {device, forgetVanishedFund} = await startWithVanishedFund();

    await forgetVanishedFund();

    expect(selectFunds(device.state)).toEqual([]);
    expect(selectDownloadingFundIds(device.state)).toEqual([]);
  });

  test('leaves no cache or checkpoint for a restart to find', async () => {
    const {device, fundId, forgetVanishedFund, restartApp} =
      await startWithVanishedFund();

    await forgetVanishedFund();
    await restartApp({isOnline: true});

    expect(device.disk.listKeys(fundId)).toEqual([]);
    expect(selectFunds(device.state)).toEqual([]);
    expect(selectDownloadingFundIds(device.state)).toEqual([]);
  });

  test('keeps its unsent draft as Failed', async () => {
    const {device, draft, forgetVanishedFund, restartApp} =
      await startWithVanishedFund();

    await forgetVanishedFund();
    await restartApp({isOnline: true});

    expect(selectOrphanedDrafts(device.state)).toMatchObject([
      {draft, state: 'failed', refusal: 'vanished'},
    ]);
  });

  test('fails a draft that is being sent', async () => {
    const {device, forgetVanishedFund} = await startWithVanishedFund();
    device.app.services.enterForeground();
    expect(device.state.drafts).toMatchObject([{state: 'syncing'}]);

    await forgetVanishedFund();

    expect(device.state.drafts).toMatchObject([{state: 'failed'}]);
  });

  test('changes nothing on a full disk', async () => {
    const {device, forgetVanishedFund} = await startWithVanishedFund();
    device.disk.remainingWriteCount = 0;

    await expect(forgetVanishedFund()).rejects.toThrow('The disk is full');

    expect(selectFunds(device.state)).toHaveLength(1);
    expect(device.state.drafts).toMatchObject([{state: 'pending'}]);
  });
});

test('a fund that exists cannot be forgotten', async () => {
  const {device, fundId} = await startScenario();

  await expect(device.dispatch(forgetFund(fundId))).rejects.toThrow(
    'is not missing',
  );
});
