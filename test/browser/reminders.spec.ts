import {createAccount} from '../support/accounts';
import {expect, test} from '../support/browser/fixtures';
import {openDashboard} from '../support/browser/steps/dashboard';
import {
  getReminderSwitch,
  openSettings,
} from '../support/browser/steps/settings';
import {createFund} from '../support/funds';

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
