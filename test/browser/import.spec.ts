import {createAccount, type Account} from '../support/accounts';
import type {Device} from '../support/browser/Device';
import {expect, test} from '../support/browser/fixtures';
import {confirmDialog, goBack} from '../support/browser/steps/common';
import {openDashboard} from '../support/browser/steps/dashboard';
import {
  completeImport,
  confirmImport,
  getImportButton,
  getListField,
  getPreviewRow,
  openImport,
  pickSheet,
  previewList,
} from '../support/browser/steps/exchange';
import {createFund, readEntries} from '../support/funds';

let organizer: Account;
let fundId: string;
let device: Device;
let page: Device['page'];

test.beforeEach(async ({openDevice}) => {
  organizer = await createAccount('Ana');
  ({fundId} = await createFund(organizer));
  device = await openDevice({account: organizer});
  page = device.page;
  await openDashboard(page);
  await openImport(page);
});

test('keeps a row unticked when the default type changes', async () => {
  await previewList(page, 'Ben 20\nChidi 30');

  await getPreviewRow(page, 'Ben').uncheck();
  await page.getByRole('radio', {name: 'Pledge'}).check();
  await completeImport(page);

  expect(await readEntries(fundId)).toMatchObject([
    {type: 'pledge', amountMinor: 30_00},
  ]);
});

test('records a column under the meaning that the user selects', async () => {
  await pickSheet(page, 'Name,Amount,Street\nBen,20,Mill Lane');

  await page.getByRole('button', {name: '3 columns'}).click();
  await page.getByRole('button', {name: 'Street'}).click();
  await page.getByRole('radio', {name: 'Memo'}).click();
  await completeImport(page);

  expect(await readEntries(fundId)).toMatchObject([{memo: 'Mill Lane'}]);
});

test('requires a date order for ambiguous dates', async () => {
  await pickSheet(page, 'Date,Name,Amount\n03/02/2026,Ben,20');
  await expect(page.getByText('03/02/2026 on line 2')).toBeVisible();
  await expect(getImportButton(page)).toBeDisabled();

  await page.getByRole('radio', {name: 'Feb 3, 2026'}).check();
  await completeImport(page);

  expect(await readEntries(fundId)).toMatchObject([
    {payload: {paidOn: '2026-02-03'}},
  ]);
});

test('adds only the new lines of a list that has grown', async () => {
  await previewList(page, 'Ben 20\nBen 20');
  await completeImport(page);

  await openImport(page);
  await previewList(page, 'Ben 20\nBen 20\nChidi 30');
  await expect(page.getByText('2 rows already imported')).toBeVisible();
  await completeImport(page);

  const entries = await readEntries(fundId);
  expect(entries.map(entry => entry.amountMinor)).toEqual([
    20_00, 20_00, 30_00,
  ]);
});

test('warns of an overspend before recording', async () => {
  await previewList(page, 'Name,Amount\nBen,20\nRoofer,-50');

  await getImportButton(page).click();

  await expect(page.getByRole('dialog')).toContainText('overspent by €30.00');
});

test('keeps the pasted text after a cancelled import', async () => {
  await previewList(page, 'Ben 20');
  await getImportButton(page).click();

  await confirmDialog(page, 'Cancel');
  await goBack(page);

  await expect(getListField(page)).toHaveValue('Ben 20');
});

test('queues rows offline and records them on reconnection', async () => {
  const lines = Array.from(
    {length: 120},
    (_, index) => `Flat ${index + 1} - 10`,
  );
  await device.goOffline();
  await previewList(page, lines.join('\n'));
  await confirmImport(page);
  await expect(
    page.getByRole('heading', {name: 'Saved on this phone'}),
  ).toBeVisible();

  await device.goOnline();

  await expect(page.getByText('120 of 120 recorded')).toBeVisible();
});

test('shows a refused row with its reason', async () => {
  await device.goOffline();
  await previewList(page, 'Ben 20');
  await confirmImport(page);

  await organizer.call('archiveFund', {fundId});
  await device.goOnline();

  await expect(page.getByText('Contribution from Ben')).toBeVisible();
  await expect(page.getByText('the fund was archived first')).toBeVisible();
});

test('refuses a file that is not UTF-8', async () => {
  await pickSheet(page, Buffer.from('Name,Amount\nJosé,20', 'latin1'));

  await expect(page.getByText('save it as CSV UTF-8')).toBeVisible();
});
