import {expect, type Page} from '@playwright/test';

/** The row's accessible name holds its amount, title, balance and link status. */
export function getEntryRow(page: Page, seq: number) {
  return page.getByRole('button', {name: `, #${seq} · `});
}

/** The list recycles its rows, so their DOM order is not their display order. */
export function getEntryRows(page: Page) {
  return page.getByRole('button', {name: /, #\d+ · /});
}

export function getPendingRows(page: Page) {
  return page
    .getByRole('group')
    .filter({has: page.getByText('Pending', {exact: true})});
}

/** Takes the formatted running balance of every row, in seq order. */
export async function expectBalances(page: Page, balances: string[]) {
  await expect(getEntryRows(page)).toHaveCount(balances.length);
  for (const [index, balance] of balances.entries()) {
    const row = getEntryRow(page, index + 1);
    await expect(row).toContainText(balance);
    await expect(
      row.and(page.getByLabel(`Balance ${balance}, `)),
    ).toBeVisible();
  }
}

export async function openTrail(page: Page) {
  await page.getByRole('tab', {name: 'Trail'}).click();
}

export async function searchTrail(page: Page, query: string) {
  await page.getByRole('button', {name: 'Search the trail'}).click();
  await page.getByRole('searchbox', {name: 'Search the trail'}).fill(query);
}

export async function filterTrail(
  page: Page,
  filter: 'Type' | 'Person',
  option: string,
) {
  await page.getByRole('button', {name: `${filter}: `}).click();
  await page.getByRole('radio', {name: option}).click();
}

/** Starts on Entry Detail. */
export async function reverseEntry(page: Page, reason: string) {
  await page.getByRole('button', {name: 'Reverse', exact: true}).click();
  await page.getByRole('textbox', {name: 'Reason'}).fill(reason);
  await page.getByRole('button', {name: 'Record reversal'}).click();
}

export function getBrokenBanner(page: Page) {
  return page.getByRole('button', {name: 'record was altered'});
}

/** Starts on the Integrity Report, and waits for the result. */
export async function recheckFund(page: Page) {
  await page.getByRole('button', {name: 'Re-check'}).click();
  await page.getByText('Re-check finished.').waitFor();
}
