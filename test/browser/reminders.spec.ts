import {createAccount} from '../support/accounts';
import {expect, test} from '../support/browser/fixtures';
import {openDashboard} from '../support/browser/steps/dashboard';
import {
  getReminderSwitch,
  openSettings,
} from '../support/browser/steps/settings';
import {commitDrafts, createFund} from '../support/funds';

test('reschedules a member’s reminder when the organizer moves the deadline', async ({
  openDevice,
}) => {
  const organizer = await createAccount('Ana');
  const member = await createAccount('Ben');
  const {fundId} = await createFund(organizer, {
    members: [member],
    deadline: '2099-02-06',
  });
  const device = await openDevice({account: member, timezoneId: 'Asia/Tokyo'});
  await openDashboard(device.page);
  await openSettings(device.page);
  await getReminderSwitch(device.page, '1 day before').check();
  await expect
    .poll(() => device.getScheduledNotifications())
    .toMatchObject([{timestamp: Date.parse('2099-02-05T09:00+09:00')}]);

  await commitDrafts(organizer, fundId, [
    {type: 'settings', change: {kind: 'terms', deadline: '2099-02-08'}},
  ]);

  await expect
    .poll(() => device.getScheduledNotifications())
    .toMatchObject([{timestamp: Date.parse('2099-02-07T09:00+09:00')}]);
});

test('cancels the reminders of a removed member', async ({openDevice}) => {
  const organizer = await createAccount('Ana');
  const member = await createAccount('Ben');
  const {fundId} = await createFund(organizer, {members: [member]});
  const device = await openDevice({account: member});
  await openDashboard(device.page);
  await openSettings(device.page);
  await getReminderSwitch(device.page, 'On the day').check();
  await expect.poll(() => device.getScheduledNotifications()).toHaveLength(1);

  await organizer.call('removeMember', {fundId, userId: member.userId});

  await expect.poll(() => device.getScheduledNotifications()).toEqual([]);
});

test('shows that notifications are off until permission is granted', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await createFund(account);
  const device = await openDevice({account});
  const {page} = device;
  const warning = page.getByRole('button', {
    name: 'Notifications off – open settings',
  });
  await page.evaluate(() =>
    window.tallypotDev.notifications.setPermission('denied'),
  );
  await openDashboard(page);
  await openSettings(page);
  await getReminderSwitch(page, '7 days before').check();
  await warning.click();
  expect(
    await page.evaluate(() => window.tallypotDev.notifications.getState()),
  ).toMatchObject({settingsOpenCount: 1, scheduled: []});

  await page.evaluate(() => {
    window.tallypotDev.notifications.setPermission('granted');
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(warning).toBeHidden();
  await expect.poll(() => device.getScheduledNotifications()).toHaveLength(1);
});

test('opens the fund of a pressed reminder from inside another fund', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await createFund(account);
  const {fundId} = await createFund(account, {name: 'Class trip'});
  const {page} = await openDevice({account});
  await openDashboard(page);
  await openSettings(page);

  await page.evaluate(
    id => window.tallypotDev.notifications.pressNotification(id),
    fundId,
  );

  await expect(page.getByRole('heading', {name: 'Class trip'})).toBeVisible();
});
