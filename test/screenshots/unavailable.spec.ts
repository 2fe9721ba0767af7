import type {Page} from '@playwright/test';
import {createAccount} from '../support/accounts';
import {openDashboard, openNewFund} from '../support/browser/steps/dashboard';
import {createFund} from '../support/funds';
import {captureScreen, captureWhenVisible} from './captureScreen';
import {test} from './fixtures';
import {FIRESTORE_REQUESTS, pressButton, pressMatchingButton} from './steps';

function pressNotification(page: Page, fundId: string) {
  return page.evaluate(
    id => window.tallypotDev.notifications.pressNotification(id),
    fundId,
  );
}

test('removal while a form is open and a draft is unsent', async ({
  openDevice,
  t,
}) => {
  const organizer = await createAccount();
  const account = await createAccount('Ben');
  const {fundId} = await createFund(organizer, {members: [account]});
  const {page} = await openDevice({account});
  await page.route('**/commitEntry', route => route.abort());
  await openDashboard(page);
  await pressButton(page, t('common.addEntry'));
  await page
    .getByLabel(t('entryForm.fields.amount', {currency: 'EUR'}))
    .fill('40');
  await captureWhenVisible(page, t('entryForm.record'), 'entry-form-member');
  await pressMatchingButton(page, t('entryForm.record'));
  await pressButton(page, t('common.addEntry'));

  await organizer.call('removeMember', {fundId, userId: account.userId});
  await page
    .getByText(t('entryForm.saved', {summary: ''}))
    .waitFor({state: 'hidden'});
  await captureWhenVisible(
    page,
    t('navigation.fundUnavailable.formClosed'),
    'fund-removed',
  );
});

test('a fund that is not on the phone', async ({openDevice, t}) => {
  const {fundId} = await createFund(await createAccount());
  const device = await openDevice({account: await createAccount('Ben')});
  const {page} = device;
  await page.getByText(t('fundList.emptyTitle')).waitFor();
  await pressNotification(page, fundId);
  await captureWhenVisible(
    page,
    t('navigation.fundUnavailable.missingTitle'),
    'fund-missing',
  );

  await page.route(FIRESTORE_REQUESTS, route => route.abort());
  await device.restartApp();
  await page.getByText(t('fundList.loading')).waitFor();
  await pressNotification(page, fundId);
  await captureWhenVisible(
    page,
    t('navigation.fundUnavailable.loading'),
    'fund-downloading',
  );

  await device.goOffline();
  await captureWhenVisible(
    page,
    t('navigation.fundUnavailable.waitingTitle'),
    'fund-offline',
  );
});

test('a screen that fails to render', async ({openDevice, t}) => {
  const {page} = await openNewFund(openDevice);
  // The entry form generates its client id while it renders.
  await page.evaluate(() => {
    crypto.getRandomValues = () => {
      throw new Error('No random source');
    };
  });

  await pressButton(page, t('common.addEntry'));
  await page.getByText(t('errors.crash.title')).waitFor();
  // axe-core needs the original, which is on the prototype.
  await page.evaluate(() => Reflect.deleteProperty(crypto, 'getRandomValues'));
  await captureScreen(page, 'render-error');
});
