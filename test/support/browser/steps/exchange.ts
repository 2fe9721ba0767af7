import {expect, type Page} from '@playwright/test';
import type {Device} from '../Device';
import {confirmDialog} from './common';
import {openSettings} from './settings';

/** Starts on any tab of a fund. */
export async function openExport(page: Page) {
  await openSettings(page);
  await page.getByRole('button', {name: 'Share or export'}).click();
}

/** Starts on Export. The text of a statement is its HTML. */
export async function takeExport(
  device: Device,
  name:
    | 'Share update'
    | 'Statement'
    | 'Spreadsheet'
    | 'Record file'
    | 'Last verified copy',
) {
  await device.page.getByRole('button', {name: new RegExp(`^${name}`)}).click();
  return device.takeSharedItem();
}

/** Starts on any tab of a fund. */
export async function openImport(page: Page) {
  await openSettings(page);
  await page.getByRole('button', {name: /^Import/}).click();
}

export function getListField(page: Page) {
  return page.getByRole('textbox', {name: 'Names and amounts'});
}

export async function previewList(page: Page, text: string) {
  await getListField(page).fill(text);
  await page.getByRole('button', {name: 'Preview'}).click();
}

export async function pickSheet(
  page: Page,
  content: string | Buffer,
  buttonName = 'Choose a file',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: buttonName}).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'accounts.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

/** A row's accessible name reads "Chidi Line 3 · New person +€30.00 Contribution". */
export function getPreviewRow(page: Page, name: string) {
  return page.getByRole('checkbox', {name});
}

export function getImportButton(page: Page) {
  return page.getByRole('button', {name: /^Import($| \d)/});
}

/** Starts on the preview and ends on the progress step. */
export async function confirmImport(page: Page) {
  await getImportButton(page).click();
  await confirmDialog(page, 'Confirm');
}

/** Starts on the preview, waits until every row is recorded, and ends on the trail. */
export async function completeImport(page: Page) {
  await confirmImport(page);
  await expect(
    page.getByRole('heading', {name: 'Import complete'}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'See the trail'}).click();
}
