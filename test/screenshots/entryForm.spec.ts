import {createUuid, toGuestId} from '@ledger/ids';
import {LIMITS} from '@ledger/limits';
import {createAccount} from '../support/accounts';
import {openDashboard, openNewFund} from '../support/browser/steps/dashboard';
import {getEntryField} from '../support/browser/steps/entryForm';
import {getEntryRow} from '../support/browser/steps/trail';
import {commitDrafts, createFund} from '../support/funds';
import {captureScreen} from './captureScreen';
import {expect, test} from './fixtures';
import {openTab, pressMatchingButton} from './steps';

test('entry form for a contribution', async ({openDevice, t}) => {
  const account = await createAccount();
  const member = await createAccount('Ben');
  const {fundId} = await createFund(account, {members: [member]});
  const guestName = 'María de los Ángeles Fernández de Toledo';
  await commitDrafts(account, fundId, [
    {type: 'pledge', memberId: member.userId, amountMinor: 250_00},
    {
      type: 'pledge',
      memberId: toGuestId(createUuid()),
      guestName,
      amountMinor: LIMITS.amountMinor - 1,
    },
  ]);
  const {page} = await openDevice({account});
  const amountField = getEntryField(
    page,
    t('entryForm.fields.amount', {currency: 'EUR'}),
  );
  await openDashboard(page);
  await pressMatchingButton(page, t('dashboard.add.contribution'));
  await captureScreen(page, 'entry-form-empty');

  await pressMatchingButton(page, t('entryForm.fields.person'));
  await page.getByRole('radio', {name: /^Ben/}).click();
  await expect(amountField).toBeFocused();
  await amountField.fill('250');
  await getEntryField(page, t('entryForm.fields.memo')).fill('Second part');
  await captureScreen(page, 'entry-form-filled');

  await pressMatchingButton(page, t('entryForm.saveAndAddAnother'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'entry-form-next-person');

  await page.getByRole('radio', {name: guestName}).click();
  await pressMatchingButton(page, '999');
  await captureScreen(page, 'entry-form-extremes');

  await pressMatchingButton(page, t('entryForm.fields.person'));
  await page.getByRole('searchbox').fill('Chidi');
  await captureScreen(page, 'entry-form-add-person');
  await page.getByText(t('common.addNamed', {name: 'Chidi'})).click();
  await page
    .getByRole('radio', {name: t('trail.types.pledge'), exact: true})
    .click();
  await captureScreen(page, 'entry-form-pledge');
});

test('entry form for spending', async ({openDevice, t}) => {
  const {page, account, fundId} = await openNewFund(openDevice, [
    {
      type: 'spending',
      recipient: 'Roofer',
      category: 'Labour',
      amountMinor: 80_00,
    },
    {
      type: 'spending',
      recipient: 'Timber yard',
      category: 'Materials',
      amountMinor: 30_00,
    },
  ]);
  await pressMatchingButton(page, t('dashboard.add.spending'));
  await pressMatchingButton(page, t('entryForm.record'));
  await captureScreen(page, 'entry-form-errors');

  await getEntryField(
    page,
    t('entryForm.fields.amount', {currency: 'EUR'}),
  ).fill('80');
  await getEntryField(page, t('entryForm.fields.recipient')).fill('Roofer');
  await pressMatchingButton(page, t('entryForm.showOptionalFields.spending'));
  await captureScreen(page, 'entry-form-optional-fields');

  await pressMatchingButton(page, t('entryForm.record'));
  await captureScreen(page, 'entry-form-duplicate');
  await pressMatchingButton(page, t('entryForm.duplicate.confirm'));
  await captureScreen(page, 'entry-form-overspend');

  await pressMatchingButton(page, t('common.cancel'));
  await account.call('archiveFund', {fundId});
  await expect(page.getByText(t('entryForm.refusal.archived'))).toBeVisible();
  await captureScreen(page, 'entry-form-archived');
});

test('entry form for a correction, offline', async ({openDevice, t}) => {
  const {page, device} = await openNewFund(openDevice, [
    {
      type: 'contribution',
      memberId: null,
      amountMinor: 120_50,
      paidOn: '2025-03-01',
    },
  ]);
  await device.goOffline();
  await openTab(page, t('navigation.tabs.Trail'));
  await getEntryRow(page, 1).click();
  await pressMatchingButton(page, t('entryDetail.correct'));
  await captureScreen(page, 'entry-form-correction');
});
