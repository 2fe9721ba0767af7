import type {Page} from '@playwright/test';
import {addDays} from 'date-fns/addDays';
import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {toCalendarDate} from '@ledger/calendar';
import {normalizeCode} from '@ledger/text';
import {waitForFundListeners, waitForListeners} from './common';

export function getFundCards(page: Page) {
  return page.getByRole('button').filter({hasText: '%'});
}

export function getFundCard(page: Page, name = 'Roof repair') {
  return getFundCards(page).filter({hasText: name});
}

/** Selects `date` in an open calendar that shows the month of `visibleDate`. */
export async function selectCalendarDate(
  page: Page,
  date: Date,
  visibleDate = new Date(),
) {
  const monthOffset = differenceInCalendarMonths(date, visibleDate);
  const name = monthOffset > 0 ? 'Next month' : 'Previous month';
  for (let step = 0; step < Math.abs(monthOffset); step++) {
    await page.getByRole('button', {name, exact: true}).click();
  }
  await page.getByTestId(`calendar-day-${toCalendarDate(date)}`).click();
}

async function selectCurrency(page: Page, query: string) {
  await page.getByRole('button', {name: 'Currency:'}).click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('radio').first().click();
}

/** Opens Create Fund from the fund list and fills it in without submitting. */
export async function fillNewFund(
  page: Page,
  {
    name = 'Roof repair',
    target = '1,500.00',
    currency = 'EUR',
    daysAhead = 30,
  } = {},
) {
  await page.getByRole('button', {name: 'Create', exact: true}).click();
  await page.getByLabel('Fund name').fill(name);
  await page.getByLabel('Target amount').fill(target);
  await selectCurrency(page, currency);
  await page.getByRole('button', {name: 'Deadline:'}).click();
  await selectCalendarDate(page, addDays(Date.now(), daysAhead));
  await waitForListeners(page);
}

export async function readInviteCode(page: Page) {
  return normalizeCode(
    await page.getByRole('group', {name: 'Invite code'}).innerText(),
  );
}

/** Ends on Invite and returns the code. */
export async function submitNewFund(page: Page) {
  await page.getByRole('button', {name: 'Create fund'}).click();
  await waitForFundListeners(page);
  return readInviteCode(page);
}

export async function openJoinFund(page: Page) {
  await page.getByRole('button', {name: 'Join', exact: true}).click();
  await waitForListeners(page);
}

/** Submits `code` on Join Fund and waits for the server's reply. */
export async function submitInviteCode(page: Page, code: string) {
  await page.getByRole('textbox', {name: 'Invite code'}).fill(code);
  const reply = page.waitForResponse('**/joinFund');
  await page.getByRole('button', {name: 'Find fund'}).click();
  await reply;
}

/** Starts on the fund list and ends in the fund. */
export async function joinByCode(page: Page, code: string) {
  await openJoinFund(page);
  await submitInviteCode(page, code);
  await page.getByRole('button', {name: 'Confirm'}).click();
  await waitForFundListeners(page);
}
