import type {Page} from '@playwright/test';
import {openNewFund} from '../support/browser/steps/dashboard';
import {captureScreen, captureWhenVisible} from './captureScreen';
import {expect, test} from './fixtures';
import {openTab, pressMatchingButton} from './steps';

/** From the next start, reads of cached entries never complete. */
function blockCachedEntryReads(page: Page) {
  return page.addInitScript(() => {
    const {get} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      return String(key).includes('/verified/')
        ? ({} as IDBRequest)
        : get.call(this, key);
    };
  });
}

test('screens of a fund whose entries are still being read', async ({
  openDevice,
  t,
}) => {
  const {page, device} = await openNewFund(openDevice, [
    {type: 'contribution', memberId: null, amountMinor: 960_00},
  ]);
  await expect.poll(() => device.readStorageAsText()).toContain('verifiedFund');
  await blockCachedEntryReads(page);
  await device.restartApp();
  await pressMatchingButton(page, 'Roof repair');
  await captureScreen(
    page,
    'dashboard-loading',
    page.getByText(t('dashboard.loadingCharts')),
  );

  await openTab(page, t('navigation.tabs.Trail'));
  await captureWhenVisible(page, t('common.loading'), 'trail-loading');
  await openTab(page, t('navigation.tabs.Members'));
  await captureWhenVisible(page, t('common.loading'), 'members-loading');
  await openTab(page, t('navigation.tabs.FundSettings'));
  await pressMatchingButton(page, t('settings.record.integrity'));
  await captureWhenVisible(page, t('common.loading'), 'integrity-loading');
  await pressMatchingButton(page, t('common.back'));

  await pressMatchingButton(page, t('settings.record.exportHint'));
  await captureScreen(page, 'export-loading');
  await pressMatchingButton(page, t('common.back'));

  await pressMatchingButton(page, t('settings.record.importHint'));
  await page.getByRole('textbox').fill('1. Ana - 150');
  await pressMatchingButton(page, t('sheetImport.source.preview'));
  await captureWhenVisible(
    page,
    t('sheetImport.preview.reading'),
    'import-loading',
  );
});
