import {expect, test} from '../support/browser/fixtures';
import {openNewFund} from '../support/browser/steps/dashboard';
import {recordEntry} from '../support/browser/steps/entryForm';
import {commitDrafts} from '../support/funds';

test('the charts follow entries that arrive while it is open', async ({
  openDevice,
}) => {
  const {page, account, fundId} = await openNewFund(openDevice);
  await expect(page.getByText('Nothing collected yet')).toBeVisible();

  await commitDrafts(account, fundId, [
    {
      type: 'contribution',
      memberId: null,
      amountMinor: 90_00,
      paidOn: '2025-03-01',
    },
    {
      type: 'spending',
      recipient: 'Roofer',
      category: 'Labour',
      amountMinor: 25_00,
    },
  ]);

  await expect(
    page.getByText('€90.00 of €1,500.00 collected on Mar 1, 2025.'),
  ).toBeVisible();
  await expect(
    page.getByRole('listitem').filter({hasText: 'Labour'}),
  ).toContainText('€25.00');
});

test('the notice of a failed draft opens the trail', async ({openDevice}) => {
  const {page, device, account, fundId} = await openNewFund(openDevice);
  await device.goOffline();
  await recordEntry(page, 'contribution', {amount: '40'});
  await account.call('archiveFund', {fundId});
  await device.goOnline();

  await page
    .getByRole('button', {name: '1 entry couldn’t be recorded'})
    .click();

  await expect(
    page.getByRole('tab', {name: 'Trail', selected: true}),
  ).toBeVisible();
});
