import {selectReplica} from '@store/funds/fundSelectors';
import {selectFault} from '@store/funds/integritySelectors';
import {deleteAccount, signOut} from '@store/session/accountThunks';
import {saveReminderOffsets} from '@store/session/preferenceThunks';
import {RequestError} from '@utils/RequestError';
import type {SimulatedDevice} from '../../simulation/model/SimulatedDevice';
import {sleep} from '../../simulation/model/sleep';
import {
  awaitWithTimers,
  createContribution,
  createContributions,
  createSpending,
  finishPendingWork,
  startScenario,
} from './scenario';

const USER_SCOPE = '/users/ben/';

function listUserKeys({disk}: SimulatedDevice) {
  return disk
    .listKeys(USER_SCOPE)
    .map(key => key.split(USER_SCOPE)[1])
    .sort();
}

async function changeUser(device: SimulatedDevice, userId: string) {
  await awaitWithTimers(device.dispatch(signOut()));
  await awaitWithTimers(device.auth.signInWithToken(userId));
}

function runAfterNextWrite({disk}: SimulatedDevice, action: () => void) {
  const unsubscribe = disk.writes.subscribe(() => {
    unsubscribe();
    action();
  });
}

describe('signing out', () => {
  test('keeps only drafts, checkpoints and preferences', async () => {
    const {device, fundId, saveOnDevice} = await startScenario();
    const draft = createContribution();
    device.setOnline(false);
    await saveOnDevice([draft]);
    await awaitWithTimers(device.dispatch(saveReminderOffsets(fundId, [1])));

    await awaitWithTimers(device.dispatch(signOut()));

    expect(listUserKeys(device)).toEqual([
      `checkpoints/${fundId}`,
      `drafts/${draft.clientId}`,
      'drafts/lastCreatedAt',
      'preferences',
    ]);
  });

  test('hides a draft from the next user, who does not send it', async () => {
    const {device, saveOnDevice, restartApp, listNewClientIds} =
      await startScenario();
    device.setOnline(false);
    await saveOnDevice([createContribution()]);

    await changeUser(device, 'ana');
    await restartApp({isOnline: true});

    expect(device.state.drafts).toEqual([]);
    expect(listNewClientIds()).toEqual([]);
  });

  test('sends a draft when its author returns', async () => {
    const {device, saveOnDevice, listNewClientIds} = await startScenario();
    const draft = createContribution();
    device.setOnline(false);
    await saveOnDevice([draft]);
    await changeUser(device, 'ana');
    device.setOnline(true);

    await changeUser(device, 'ben');

    expect(listNewClientIds()).toEqual([draft.clientId]);
  });

  test('does not hide a rollback made in the meantime', async () => {
    const {server, device, fundId, commitAsOrganizer} = await startScenario();
    const backup = server.getDocuments(fundId);
    await commitAsOrganizer(createContributions(1));
    await awaitWithTimers(device.dispatch(signOut()));

    server.updateDocuments(fundId, backup);
    await changeUser(device, 'ben');

    expect(selectFault(device.state, fundId)).toEqual({
      kind: 'headMismatch',
      firstBadSeq: 4,
    });
  });

  test('keeps the originals of a Broken fund', async () => {
    const {server, device, fundId, alterEntry} = await startScenario();
    const {entries} = server.getDocuments(fundId);
    alterEntry(1, {amountMinor: 999});
    server.auditFund(fundId);
    await finishPendingWork();

    await changeUser(device, 'ben');

    expect(selectReplica(device.state, fundId)?.verified?.entries).toEqual(
      entries,
    );
  });

  test('removes a cache that is being written', async () => {
    const {device, commitAsOrganizer} = await startScenario();
    runAfterNextWrite(device, () => device.auth.setUser(null));

    await commitAsOrganizer(createContributions(2000));

    expect(device.disk.listKeys('/cache/')).toEqual([]);
  });

  test('removes a cache whose manifest is damaged', async () => {
    const {device} = await startScenario();
    const [manifestKey] = device.disk.listKeys('/manifests/');
    device.disk.items.set(manifestKey!, '{');

    await awaitWithTimers(device.dispatch(signOut()));

    expect(device.disk.listKeys('/cache/')).toEqual([]);
  });

  test('leaves no invite code on the device', async () => {
    const {server, device, fundId} = await startScenario();

    await awaitWithTimers(device.dispatch(signOut()));

    expect([...device.disk.items.values()].join()).not.toContain(
      server.getDocuments(fundId).fund.inviteCode,
    );
  });

  test('removes the profile even on a full disk', async () => {
    const {device, fundId} = await startScenario();
    device.disk.remainingWriteCount = 0;

    await awaitWithTimers(device.dispatch(signOut()));

    expect(listUserKeys(device)).toEqual([`checkpoints/${fundId}`]);
  });

  test('is finished by the next start if the app is killed', async () => {
    const {device, fundId} = await startScenario();
    runAfterNextWrite(device, () => device.launchApp());

    await awaitWithTimers(device.dispatch(signOut()));

    expect(listUserKeys(device)).toEqual([`checkpoints/${fundId}`]);
  });
});

describe('deleting the account', () => {
  test('signs out and erases all of its data', async () => {
    const {device, saveOnDevice} = await startScenario();
    await saveOnDevice([createSpending()]);

    await awaitWithTimers(device.dispatch(deleteAccount()));

    expect(device.state.session.status).toBe('signedOut');
    expect(listUserKeys(device)).toEqual([]);
  });

  test('keeps the data of other users of the device', async () => {
    const {device, fundId} = await startScenario();
    await changeUser(device, 'ana');

    await awaitWithTimers(device.dispatch(deleteAccount()));

    expect(listUserKeys(device)).toEqual([`checkpoints/${fundId}`]);
  });

  test('erases its data even if the reply is lost', async () => {
    const {server, device} = await startScenario();
    jest
      .spyOn(device.app.backend.server, 'call')
      .mockImplementation(async () => {
        server.deleteProfile('ben');
        throw new Error('The reply was lost');
      });

    await expect(
      awaitWithTimers(device.dispatch(deleteAccount())),
    ).rejects.toThrow('The reply was lost');

    expect(listUserKeys(device)).toEqual([]);
  });

  test('leaves the next user signed in if the reply is late', async () => {
    const {server, device} = await startScenario();
    jest
      .spyOn(device.app.backend.server, 'call')
      .mockImplementationOnce(async () => {
        server.deleteProfile('ben');
        await sleep(1500);
        return null;
      });
    const deletion = device.dispatch(deleteAccount());
    await finishPendingWork();

    device.auth.setUser('ana');
    await awaitWithTimers(deletion);

    expect(device.state.session.userId).toBe('ana');
  });

  test('erases nothing later if it was refused', async () => {
    const {server, device, fundId} = await startScenario();
    jest
      .spyOn(device.app.backend.server, 'call')
      .mockRejectedValueOnce(new RequestError('last-organizer'));
    await Promise.allSettled([device.dispatch(deleteAccount())]);

    server.deleteProfile('ben');
    await finishPendingWork();

    expect(listUserKeys(device)).toEqual([`checkpoints/${fundId}`]);
  });

  test('from elsewhere only signs this device out', async () => {
    const {server, device, fundId} = await startScenario();

    server.deleteProfile('ben');
    await finishPendingWork();

    expect(device.state.session.status).toBe('signedOut');
    expect(listUserKeys(device)).toEqual([`checkpoints/${fundId}`]);
  });
});
