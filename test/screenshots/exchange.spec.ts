import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {createAccount} from '../support/accounts';
import {confirmDialog} from '../support/browser/steps/common';
import {openDashboard} from '../support/browser/steps/dashboard';
import {pickSheet} from '../support/browser/steps/exchange';
import {commitDrafts, createFund, getEntryReference} from '../support/funds';
import {captureScreen, captureWhenVisible} from './captureScreen';
import {expect, test} from './fixtures';
import {openTab, pressMatchingButton} from './steps';

const CHAT_LIST =
  '1. Ana - 150 ✅\n2. Shop 14 - 500\n3. Chidi pledged 30\nTotal 680';

const EXTREME_SHEET = `Date,Name,Amount,Memo,Account number
03/02/2026,Maximiliana Featherstonehaugh de la Cruz,20,${'A long memo. '.repeat(10)},IE29AIBK93115212345678
04/02/2026,Hardware shop,-999999999999.99,Tiles,
05/02/2026,Ben,20 USD,,`;

async function openFromSettings(
  page: Page,
  t: TFunction,
  screen: 'import' | 'export',
) {
  await openTab(page, t('navigation.tabs.FundSettings'));
  await pressMatchingButton(page, t(`settings.record.${screen}Hint`));
}

async function previewChatList(page: Page, t: TFunction) {
  await page.getByRole('textbox').fill(CHAT_LIST);
  await pressMatchingButton(page, t('sheetImport.source.preview'));
  await page.getByText(t('sheetImport.source.pastedList')).waitFor();
}

async function confirmChatList(page: Page, t: TFunction) {
  await pressMatchingButton(page, t('sheetImport.preview.import', {count: 3}));
  await confirmDialog(page, t('common.confirm'));
}

test('export, with drafts left out and when Broken', async ({
  openDevice,
  t,
}) => {
  const account = await createAccount('Ana');
  const {fundId} = await createFund(account);
  const [entry] = await commitDrafts(account, fundId, [
    {type: 'contribution', memberId: account.userId, amountMinor: 960_00},
    {type: 'spending', recipient: 'Hardware shop', amountMinor: 320_00},
  ]);
  const device = await openDevice({account});
  const {page} = device;
  await openDashboard(page);
  await openFromSettings(page, t, 'export');
  await captureScreen(page, 'export-filled');

  await getEntryReference(entry).update({amountMinor: 96_00});
  await expect(
    page.getByText(t('reports.files.verifiedRecord.title')),
  ).toBeVisible();
  await captureScreen(page, 'export-broken');

  await device.goOffline();
  await pressMatchingButton(page, t('common.back'));
  await openFromSettings(page, t, 'import');
  await previewChatList(page, t);
  await confirmChatList(page, t);
  await pressMatchingButton(page, t('sheetImport.progress.openTrail'));
  await openFromSettings(page, t, 'export');
  await captureScreen(page, 'export-offline');
});

test('import of a chat list, twice', async ({openDevice, t}) => {
  const account = await createAccount('Ana');
  await createFund(account);
  const {page} = await openDevice({account});
  await openDashboard(page);
  await openFromSettings(page, t, 'import');
  await captureScreen(page, 'import-empty');

  await previewChatList(page, t);
  await captureScreen(page, 'import-preview');
  await pressMatchingButton(
    page,
    t('sheetImport.preview.sectionHints.people', {count: 2}),
  );
  await captureScreen(
    page,
    'import-rows',
    page.getByRole('checkbox', {name: 'Chidi'}),
  );

  await page.route(
    '**/commitEntry',
    async route => {
      await captureWhenVisible(
        page,
        t('sheetImport.progress.sending.message'),
        'import-sending',
      );
      await route.continue();
    },
    {times: 1},
  );
  await confirmChatList(page, t);
  await page.getByText(t('sheetImport.progress.complete.message')).waitFor();
  await captureScreen(page, 'import-complete');

  await pressMatchingButton(page, t('common.back'));
  await openFromSettings(page, t, 'import');
  await previewChatList(page, t);
  await pressMatchingButton(
    page,
    t('sheetImport.preview.sectionHints.imported', {count: 3}),
  );
  await captureScreen(page, 'import-repeated');
});

test('import of a sheet with problems and the longest values', async ({
  openDevice,
  t,
}) => {
  const account = await createAccount('Ana');
  await createFund(account);
  const {page} = await openDevice({account});
  const buttonName = t('sheetImport.source.chooseFile');
  await openDashboard(page);
  await openFromSettings(page, t, 'import');
  await pickSheet(page, Buffer.from('José,20', 'latin1'), buttonName);
  await captureScreen(
    page,
    'import-error',
    page.getByText(t('sheetImport.problems.undecodable')),
  );

  await pickSheet(page, EXTREME_SHEET, buttonName);
  await pressMatchingButton(
    page,
    t('sheetImport.preview.sectionHints.columns', {count: 5}),
  );
  await captureScreen(page, 'import-dates');

  await page.getByRole('radio').first().click();
  await page
    .getByText(t('sheetImport.preview.totals.contribution', {count: 1}))
    .waitFor();
  await captureScreen(page, 'import-overspend');

  await pressMatchingButton(
    page,
    t('sheetImport.preview.sectionHints.columns', {count: 5}),
  );
  await captureScreen(page, 'import-longest', page.getByText('Hardware shop'));

  await pressMatchingButton(page, t('sheetImport.preview.import', {count: 2}));
  await captureScreen(page, 'import-confirm');
});

test('import offline, then refused', async ({openDevice, t}) => {
  const account = await createAccount('Ana');
  const {fundId} = await createFund(account);
  const device = await openDevice({account});
  const {page} = device;
  await openDashboard(page);
  await openFromSettings(page, t, 'import');
  await device.goOffline();
  await previewChatList(page, t);
  await confirmChatList(page, t);
  await page.getByText(t('sheetImport.progress.waiting.message')).waitFor();
  await captureScreen(page, 'import-offline');

  await account.call('archiveFund', {fundId});
  await device.goOnline();
  await page.getByText(t('sheetImport.progress.failed.message')).waitFor();
  await captureScreen(page, 'import-failed');
});

test('import into a fund that is archived meanwhile', async ({
  openDevice,
  t,
}) => {
  const account = await createAccount('Ana');
  const {fundId} = await createFund(account);
  const {page} = await openDevice({account});
  await openDashboard(page);
  await openFromSettings(page, t, 'import');
  await pickSheet(
    page,
    'Name,Memo,Account number\nBen,Cash,IE29AIBK93115212345678',
    t('sheetImport.source.chooseFile'),
  );
  await page.getByText(t('sheetImport.problems.noAmountColumn')).waitFor();
  await captureScreen(page, 'import-columns');
  await pressMatchingButton(page, 'Account number');
  await captureScreen(page, 'import-column-meaning');
  await pressMatchingButton(page, t('common.close'));

  await account.call('archiveFund', {fundId});
  await page.getByText(t('sheetImport.notAllowed.title')).waitFor();
  await captureScreen(page, 'import-archived');
});
