import type {Terms} from '@ledger/funds';
import {LIMITS} from '@ledger/limits';
import {createAccount, type Account} from '../support/accounts';
import {getFundCard, selectCalendarDate} from '../support/browser/steps/funds';
import {addDays} from 'date-fns/addDays';
import {commitDrafts, createFund, getEntryReference} from '../support/funds';
import {captureScreen} from './captureScreen';
import {expect, test} from './fixtures';
import {pressButton} from './pressButton';

const LONGEST_TERMS = {
  name: 'Restoration of the parish hall roof, gutters and bell towers',
  targetMinor: LIMITS.amountMinor,
};

async function createFundWithContribution(
  account: Account,
  terms: Partial<Terms>,
  amountMinor: number,
) {
  const {fundId} = await createFund(account, terms);
  const [entry] = await commitDrafts(account, fundId, [
    {type: 'contribution', amountMinor, memberId: null},
  ]);
  return entry;
}

test('fund list and drawer', async ({openDevice, t}) => {
  const account = await createAccount();
  const {page} = await openDevice({account});
  await page.getByText(t('fundList.emptyTitle')).waitFor();
  await captureScreen(page, 'fund-list-empty');

  const {fundId} = await createFundWithContribution(
    account,
    LONGEST_TERMS,
    LIMITS.amountMinor - 1,
  );
  await account.call('archiveFund', {fundId});
  const entry = await createFundWithContribution(
    account,
    {name: 'Clinic bill', currency: 'USD', targetMinor: 3000_00},
    2000_00,
  );
  await getEntryReference(entry).update({amountMinor: 2700_00});
  await createFundWithContribution(account, {}, 960_00);
  await expect(getFundCard(page)).toContainText('64');
  await captureScreen(page, 'fund-list-cards');

  await pressButton(page, t('common.openMenu'));
  await captureScreen(page, 'drawer-open');
});

test('create fund and invite', async ({openDevice, t}) => {
  const device = await openDevice({account: await createAccount()});
  const {page} = device;
  await pressButton(page, t('fundList.create'));
  await captureScreen(page, 'create-fund-empty');

  await pressButton(page, t('createFund.submit'));
  await captureScreen(page, 'create-fund-errors');

  await page.getByLabel(t('createFund.fields.name')).fill('Roof repair');
  await page.getByLabel(t('createFund.fields.target')).fill('1500');
  await page
    .getByRole('button', {name: t('createFund.fields.currency')})
    .click();
  await captureScreen(page, 'create-fund-currency');

  await page.getByRole('radio').first().click();
  await page
    .getByRole('button', {name: t('createFund.fields.deadline')})
    .click();
  await captureScreen(page, 'create-fund-deadline');

  await selectCalendarDate(page, addDays(Date.now(), 1));
  await device.goOffline();
  await captureScreen(page, 'create-fund-offline');

  await device.goOnline();
  await pressButton(page, t('createFund.submit'));
  await page.getByRole('img', {name: t('invite.qrCode')}).waitFor();
  await captureScreen(page, 'invite-default');

  await pressButton(page, t('invite.regenerate.action'));
  await captureScreen(page, 'invite-regenerate');
});

test('join fund', async ({openDevice, t}) => {
  const {inviteCode} = await createFund(await createAccount(), LONGEST_TERMS);
  const {page} = await openDevice({account: await createAccount('Ben')});
  await pressButton(page, t('fundList.join'));
  await captureScreen(page, 'join-empty');

  await page.getByLabel(t('invite.code')).fill('000000');
  await pressButton(page, t('join.find'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'join-not-found');

  await page.getByLabel(t('invite.code')).fill(inviteCode);
  await pressButton(page, t('join.find'));
  await page.getByText(t('join.notice')).waitFor();
  await captureScreen(page, 'join-preview');
});
