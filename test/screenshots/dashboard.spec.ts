import type {Page} from '@playwright/test';
import {addDays} from 'date-fns/addDays';
import type {TFunction} from 'i18next';
import {toCalendarDate} from '@ledger/calendar';
import {LIMITS} from '@ledger/limits';
import {createAccount} from '../support/accounts';
import {openDashboard} from '../support/browser/steps/dashboard';
import {commitDrafts, createFund, getEntryReference} from '../support/funds';
import {captureScreen} from './captureScreen';
import {expect, test} from './fixtures';

function buildContribution(amountMinor: number, daysAgo = 0) {
  const paidOn = toCalendarDate(addDays(Date.now(), -daysAgo));
  return {type: 'contribution', memberId: null, amountMinor, paidOn} as const;
}

function buildSpending(amountMinor: number, category: string | null) {
  return {
    type: 'spending',
    recipient: 'Hardware shop',
    amountMinor,
    category,
  } as const;
}

async function captureWithCharts(page: Page, t: TFunction, name: string) {
  await captureScreen(page, name);
  // This heading is between the two charts.
  const heading = page.getByRole('heading', {
    name: t('dashboard.categories.title'),
  });
  await captureScreen(page, `${name}-charts`, heading);
}

test('dashboard of an empty fund, as a member', async ({openDevice, t}) => {
  const member = await createAccount('Ben');
  await createFund(await createAccount(), {members: [member]});
  const {page} = await openDevice({account: member});
  await openDashboard(page);
  await captureWithCharts(page, t, 'dashboard-empty');
});

test('dashboard in use, offline and archived', async ({openDevice, t}) => {
  const account = await createAccount();
  const {fundId} = await createFund(account, {
    description: 'New tiles and gutters for the hall before the rains.',
  });
  await commitDrafts(account, fundId, [
    {type: 'pledge', memberId: account.userId, amountMinor: 250_00},
    buildContribution(150_00, 20),
    buildContribution(350_00, 14),
    buildContribution(110_00, 9),
    buildContribution(350_00, 2),
    buildSpending(180_00, 'Materials'),
    buildSpending(100_00, 'Labour'),
    buildSpending(40_00, null),
  ]);
  const device = await openDevice({account});
  const {page} = device;
  await openDashboard(page);
  await captureWithCharts(page, t, 'dashboard-filled');
  await captureScreen(
    page,
    'dashboard-about',
    page.getByRole('button', {name: t('settings.record.inviteHint')}),
  );

  await device.goOffline();
  await page
    .getByRole('button', {name: t('dashboard.add.contribution')})
    .click();
  await page
    .getByLabel(t('entryForm.fields.amount', {currency: 'EUR'}))
    .fill('40');
  await page.getByRole('button', {name: t('entryForm.record')}).click();
  const toast = page.getByText(t('entryForm.saved', {summary: ''}));
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
  await captureScreen(page, 'dashboard-offline');

  await account.call('archiveFund', {fundId});
  await device.goOnline();
  await expect(page.getByText(t('dashboard.reviewFailedDrafts'))).toBeVisible();
  await page.getByText(t('dashboard.archivedNotice')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-archived');
});

test('dashboard of a Broken fund past its deadline', async ({
  openDevice,
  t,
}) => {
  const account = await createAccount();
  const {fundId} = await createFund(account);
  const [entry] = await commitDrafts(account, fundId, [
    buildContribution(400_00),
  ]);
  const {page} = await openDevice({account});
  await expect(
    page.getByText(t('common.integrityStatus.verified')),
  ).toBeVisible();
  await getEntryReference(entry!).update({amountMinor: 1650_00});
  await expect(
    page.getByText(t('common.integrityStatus.broken')).first(),
  ).toBeVisible();
  await page.clock.setSystemTime(addDays(Date.now(), 40));
  await openDashboard(page);
  await captureWithCharts(page, t, 'dashboard-broken');
});

test('dashboard overspent, with the longest name and amounts', async ({
  openDevice,
  t,
}) => {
  const name = 'Neighbourhood association of Santa Margarita: new hall roofs';
  const account = await createAccount();
  const {fundId} = await createFund(account, {name, currency: 'CHF'});
  await commitDrafts(account, fundId, [
    buildContribution(LIMITS.amountMinor),
    ...Array.from({length: 8}, (_, index) =>
      buildSpending(
        LIMITS.amountMinor - index * 1e13,
        `Scaffolding, transport and permits no. ${index}`,
      ),
    ),
  ]);
  const {page} = await openDevice({account});
  await openDashboard(page, name);
  await captureWithCharts(page, t, 'dashboard-extremes');
});
