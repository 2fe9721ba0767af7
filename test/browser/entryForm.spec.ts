import {expect, test} from '../support/browser/fixtures';
import {
  expectTotals,
  getIntegrityBadge,
  getTotal,
  openDashboard,
  openNewFund,
} from '../support/browser/steps/dashboard';
import {
  fillEntryForm,
  getEntryField,
  getRecordButton,
  openEntryForm,
  recordEntry,
  submitEntryForm,
} from '../support/browser/steps/entryForm';
import {commitDrafts, createSharedFund, readEntries} from '../support/funds';

test('a member fills in their open pledge with one tap', async ({
  openDevice,
}) => {
  const {fundId, member} = await createSharedFund();
  await commitDrafts(member, fundId, [
    {type: 'pledge', memberId: member.userId, amountMinor: 200_00},
    {type: 'contribution', memberId: member.userId, amountMinor: 149_50},
  ]);
  const {page} = await openDevice({account: member});
  await openDashboard(page);
  await openEntryForm(page, 'contribution');

  await page
    .getByRole('button', {name: 'Fill in your open pledge: €50.50'})
    .click();
  await expect(page.getByText('Will be recorded as €50.50')).toBeVisible();
  await submitEntryForm(page);

  await expectTotals(page, {
    Collected: '€200.00',
    'Outstanding pledges': '€0.00',
  });
});

test('three taps on Record save one entry', async ({openDevice}) => {
  const {page, fundId} = await openNewFund(openDevice);
  await openEntryForm(page, 'contribution');
  await fillEntryForm(page, {amount: '40'});

  await getRecordButton(page).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
    button.click();
  });

  await expectTotals(page, {Collected: '€40.00'});
  await expect(getIntegrityBadge(page, 'Verified')).toBeVisible();
  expect(await readEntries(fundId)).toHaveLength(1);
});

test('a person added offline can be selected for the next entry', async ({
  openDevice,
}) => {
  const {page, device} = await openNewFund(openDevice);
  await device.goOffline();

  await recordEntry(page, 'pledge', {person: 'Rosa', amount: '50'});
  await recordEntry(page, 'contribution', {person: 'Rosa', amount: '20'});
  await device.goOnline();

  await expectTotals(page, {
    Collected: '€20.00',
    'Outstanding pledges': '€30.00',
  });
});

test('spending is stored with a suggested category and its receipt note', async ({
  openDevice,
}) => {
  const {page, fundId} = await openNewFund(openDevice, [
    {type: 'contribution', memberId: null, amountMinor: 500_00},
    {
      type: 'spending',
      recipient: 'Timber yard',
      category: 'Materials',
      amountMinor: 10_00,
    },
  ]);
  await openEntryForm(page, 'spending');

  await fillEntryForm(page, {
    amount: '99,90',
    recipient: 'Hardware shop',
    receiptNote: 'No. 114',
  });
  await page.getByRole('button', {name: 'Use Materials'}).click();
  await submitEntryForm(page);

  await expectTotals(page, {Spent: '€109.90'});
  expect((await readEntries(fundId))[2]).toMatchObject({
    recipient: 'Hardware shop',
    receiptNote: 'No. 114',
    payload: {category: 'Materials'},
  });
});

test('the overspend question counts pending drafts', async ({openDevice}) => {
  const {page, device} = await openNewFund(openDevice, [
    {type: 'contribution', memberId: null, amountMinor: 100_00},
  ]);
  await device.goOffline();
  await recordEntry(page, 'spending', {amount: '70', recipient: 'Roofer'});

  await openEntryForm(page, 'spending');
  await fillEntryForm(page, {amount: '50', recipient: 'Hardware shop'});
  await getRecordButton(page).click();

  await expect(page.getByRole('dialog')).toContainText(
    'After this entry: −€20.00',
  );
  await page.getByRole('button', {name: 'Record anyway'}).click();
  await expect(getTotal(page, 'Remaining')).toContainText(
    '−€20.00 incl. pending',
  );
});

test('cancelling the duplicate question keeps the form and saves nothing', async ({
  openDevice,
}) => {
  const {page} = await openNewFund(openDevice, [
    {type: 'contribution', memberId: null, amountMinor: 40_00},
  ]);
  await openEntryForm(page, 'contribution');
  await fillEntryForm(page, {person: 'Nobody in particular', amount: '40'});

  await getRecordButton(page).click();
  await page
    .getByRole('dialog', {name: 'Already recorded?'})
    .getByRole('button', {name: 'Cancel'})
    .click();
  await expect(getEntryField(page, 'Amount')).toHaveValue('40');
  await fillEntryForm(page, {amount: '5'});
  await submitEntryForm(page);

  await expectTotals(page, {Collected: '€45.00'});
});

test('a failed write to storage keeps the typed values', async ({
  openDevice,
}) => {
  const {page} = await openNewFund(openDevice);
  await openEntryForm(page, 'pledge');
  await fillEntryForm(page, {amount: '40', memo: 'After payday'});
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });

  await getRecordButton(page).click();

  await expect(page.getByRole('alert')).toContainText('nothing was saved');
  await expect(getEntryField(page, 'Amount')).toHaveValue('40');
  await expect(getEntryField(page, 'Memo')).toHaveValue('After payday');
});

test('archiving the fund disables a form that is open', async ({
  openDevice,
}) => {
  const {page, account, fundId} = await openNewFund(openDevice);
  await openEntryForm(page, 'pledge');

  await account.call('archiveFund', {fundId});

  await expect(page.getByRole('alert')).toContainText('has been archived');
  await expect(getRecordButton(page)).toBeDisabled();
});

test('spending is refused, and kept, if the role is lost while the form is open', async ({
  openDevice,
}) => {
  const {fundId, organizer, member} = await createSharedFund();
  await organizer.call('promoteMember', {fundId, userId: member.userId});
  const {page} = await openDevice({account: organizer});
  await openDashboard(page);
  await openEntryForm(page, 'spending');
  await fillEntryForm(page, {amount: '40', recipient: 'Roofer'});
  await organizer.call('stepDown', {fundId});
  await expect(page.getByText('Add spending')).toHaveCount(0);

  await getRecordButton(page).click();

  await expect(page.getByRole('alert')).toContainText('no longer an organizer');
  await expect(getEntryField(page, 'Recipient')).toHaveValue('Roofer');
});

test('a member who is removed while typing is told that nothing was recorded', async ({
  openDevice,
}) => {
  const {fundId, organizer, member} = await createSharedFund();
  const {page} = await openDevice({account: member});
  await openDashboard(page);
  await openEntryForm(page, 'pledge');
  await fillEntryForm(page, {amount: '40'});

  await organizer.call('removeMember', {fundId, userId: member.userId});

  await expect(page.getByRole('alert')).toContainText('was not recorded');
});
