import {expect, test} from '../support/browser/fixtures';
import {openDashboard, openNewFund} from '../support/browser/steps/dashboard';
import {recordEntry} from '../support/browser/steps/entryForm';
import {
  confirmAction,
  getActionRow,
  openSettings,
} from '../support/browser/steps/settings';
import {createSharedFund, readEntries} from '../support/funds';

test('the last organizer can step down only after promoting someone', async ({
  openDevice,
}) => {
  const {fundId, organizer, member} = await createSharedFund();
  const {page} = await openDevice({account: organizer});
  await openDashboard(page);
  await openSettings(page);
  await expect(getActionRow(page, 'Step down')).toBeDisabled();
  await expect(getActionRow(page, 'Leave fund')).toContainText(
    'You’re the only organizer',
  );

  await organizer.call('promoteMember', {fundId, userId: member.userId});
  await confirmAction(page, 'Step down');

  await expect(
    page.getByRole('heading', {name: 'You’re a member'}),
  ).toBeVisible();
  await expect(getActionRow(page, 'Archive fund')).toBeHidden();
});

test('leaving returns to the fund list', async ({openDevice}) => {
  const {member} = await createSharedFund();
  const {page} = await openDevice({account: member});
  await openDashboard(page);
  await openSettings(page);

  await confirmAction(page, 'Leave fund');

  await expect(page.getByRole('heading', {name: 'No funds yet'})).toBeVisible();
});

test('says that leaving needs a connection', async ({openDevice}) => {
  const {member} = await createSharedFund();
  const device = await openDevice({account: member});
  await openDashboard(device.page);
  await openSettings(device.page);

  await device.goOffline();

  const row = getActionRow(device.page, 'Leave fund');
  await expect(row).toContainText('Needs a connection');
  await expect(row).toBeDisabled();
});

test('warns about an unsent draft before leaving', async ({openDevice}) => {
  const {member} = await createSharedFund();
  const device = await openDevice({account: member});
  const {page} = device;
  await openDashboard(page);
  device.setBackendReachable(false);
  await recordEntry(page, 'contribution', {amount: '40'});
  await openSettings(page);

  await getActionRow(page, 'Leave fund').click();

  await expect(page.getByRole('dialog')).toContainText(
    '1 entry on this phone hasn’t synced',
  );
});

test('archives only after the organizer’s drafts have synced', async ({
  openDevice,
}) => {
  const {page, device, fundId} = await openNewFund(openDevice);
  await device.goOffline();
  await recordEntry(page, 'contribution', {amount: '40'});
  await openSettings(page);
  await expect(getActionRow(page, 'Archive fund')).toContainText(
    'once your pending entry has synced',
  );

  await device.goOnline();
  await confirmAction(page, 'Archive fund');

  await expect(
    page.getByRole('status').filter({hasText: 'This fund is archived'}),
  ).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
  expect(await readEntries(fundId)).toMatchObject([
    {amountMinor: 40_00},
    {payload: {kind: 'archive'}},
  ]);
});
