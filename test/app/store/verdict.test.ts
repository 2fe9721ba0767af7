import {INVALID_SEQ} from '@ledger/documents/entries';
import {selectEntries, selectReplica} from '@store/funds/fundSelectors';
import {openFund, recheckFund} from '@store/funds/fundThunks';
import {
  selectFault,
  selectIntegrityStatus,
} from '@store/funds/integritySelectors';
import {
  createContributions,
  finishPendingWork,
  startScenario,
} from './scenario';

/** The in-memory server has no triggers, so the device is the only witness. */
async function startWithOpenFund() {
  const scenario = await startScenario();
  scenario.device.dispatch(openFund(scenario.fundId));
  await finishPendingWork();
  return {...scenario, backup: scenario.server.getDocuments(scenario.fundId)};
}

async function startWithAlteredEntry() {
  const scenario = await startWithOpenFund();
  scenario.alterEntry(1, {amountMinor: 999});
  await finishPendingWork();
  return scenario;
}

describe('after an entry was altered', () => {
  test('restoring it clears the status and keeps later entries', async () => {
    const {device, fundId, alterEntry, commitAsOrganizer} =
      await startWithAlteredEntry();
    await commitAsOrganizer(createContributions(1));

    alterEntry(1, {amountMinor: 100});
    await finishPendingWork();

    expect(selectIntegrityStatus(device.state, fundId)).toBe('verified');
    expect(selectEntries(device.state, fundId)).toHaveLength(4);
  });

  test('a restore that drops an entry recorded meanwhile stays Broken', async () => {
    const {server, device, fundId, backup, commitAsOrganizer, restartApp} =
      await startWithAlteredEntry();
    await commitAsOrganizer(createContributions(1));

    server.updateDocuments(fundId, backup);
    await restartApp({isOnline: true});

    expect(selectFault(device.state, fundId)).toMatchObject({
      kind: 'headMismatch',
      firstBadSeq: 4,
    });
  });

  test('losing the cached altered copy keeps the verdict and the originals', async () => {
    const {device, fundId, backup, restartApp} = await startWithAlteredEntry();
    const [disputedKey] = device.disk.listKeys('/disputed/');

    expect(device.disk.items.delete(disputedKey!)).toBe(true);
    await restartApp({isOnline: false});

    expect(selectIntegrityStatus(device.state, fundId)).toBe('broken');
    expect(selectReplica(device.state, fundId)?.verified?.entries).toEqual(
      backup.entries,
    );
  });
});

describe('a first entry with a malformed seq', () => {
  async function startWithMalformedSeq() {
    const scenario = await startWithOpenFund();
    scenario.alterEntry(0, {seq: 1.5});
    await finishPendingWork();
    return scenario;
  }

  test('is held once', async () => {
    const {device, fundId} = await startWithMalformedSeq();

    expect(selectEntries(device.state, fundId).map(({seq}) => seq)).toEqual([
      INVALID_SEQ,
      2,
      3,
    ]);
  });

  test('clears once it is restored', async () => {
    const {device, fundId, alterEntry} = await startWithMalformedSeq();

    alterEntry(0, {seq: 1});
    await finishPendingWork();

    expect(selectIntegrityStatus(device.state, fundId)).toBe('verified');
  });
});

test('an altered seal does not stop the device from proving a rollback', async () => {
  const {server, fundId, backup, alterFund, commitAsOrganizer} =
    await startWithOpenFund();
  await commitAsOrganizer(createContributions(1));
  alterFund({headSeal: 'f'.repeat(64)});
  await finishPendingWork();

  server.updateDocuments(fundId, backup);
  await finishPendingWork();

  expect(server.getDocuments(fundId).fund.alarm).toMatchObject({
    kind: 'headMismatch',
    firstBadSeq: 4,
  });
});

test('deleting an entry that was recorded under an altered seal stays Broken', async () => {
  const {server, device, fundId, backup, alterFund, commitAsOrganizer} =
    await startWithOpenFund();
  alterFund({headSeal: 'f'.repeat(64)});
  await commitAsOrganizer(createContributions(1));

  server.updateDocuments(fundId, backup);
  await finishPendingWork();

  expect(selectIntegrityStatus(device.state, fundId)).toBe('broken');
});

test('an alarm that names another entry starts a new audit', async () => {
  const {server, device, fundId, alterEntry} = await startScenario();
  alterEntry(2, {amountMinor: 999});
  server.auditFund(fundId);
  await finishPendingWork();

  alterEntry(0, {amountMinor: 999});
  server.auditFund(fundId);
  await finishPendingWork();

  expect(selectFault(device.state, fundId)).toEqual({
    kind: 'content',
    firstBadSeq: 1,
  });
});

test('a commit during an audit does not clear an altered role', async () => {
  const {server, device, fundId, backup} = await startWithOpenFund();
  const {database, server: serverApi} = device.app.backend;
  jest
    .spyOn(serverApi, 'call')
    .mockRejectedValueOnce(new Error('checkFund failed'));
  server.updateDocuments(fundId, {
    memberships: backup.memberships.map(membership => ({
      ...membership,
      role: 'organizer',
    })),
  });
  await finishPendingWork();
  const statuses = new Set<string>();
  device.storeChanges.subscribe(() =>
    statuses.add(selectIntegrityStatus(device.state, fundId)),
  );
  jest.spyOn(database, 'fetchPeople').mockImplementationOnce(() => {
    server.archiveFund(fundId);
    return database.fetchPeople(fundId);
  });

  device.dispatch(recheckFund(fundId));
  await finishPendingWork();

  expect([...statuses]).toEqual(['broken']);
});

test('a damaged checkpoint raises no alarm', async () => {
  const {device, fundId, restartApp} = await startScenario();
  const {items} = device.disk;
  const [key] = device.disk.listKeys('/checkpoints/');
  items.set(key!, items.get(key!)!.replace('"headSeq":3', '"headSeq":9'));

  await restartApp({isOnline: true});

  expect(selectIntegrityStatus(device.state, fundId)).toBe('verified');
});
