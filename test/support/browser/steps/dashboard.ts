import {expect, type Page} from '@playwright/test';
import type {DraftInput} from '../../../../dev/client/commitDrafts';
import {createAccount, type Account} from '../../accounts';
import {commitDrafts, createFund} from '../../funds';
import type {Device} from '../Device';
import {waitForFundListeners} from './common';

type TotalName =
  | 'Collected'
  | 'Remaining'
  | 'Target'
  | 'Spent'
  | 'Pledged'
  | 'Outstanding pledges'
  | 'Still to raise';

/** Starts on the fund list. Works in every language. */
export async function openDashboard(page: Page, fundName = 'Roof repair') {
  await page.getByRole('button', {name: fundName}).click();
  await expect(page.getByRole('heading', {name: fundName})).toBeVisible();
  await waitForFundListeners(page);
}

export async function openOverview(page: Page) {
  await page.getByRole('tab', {name: 'Overview'}).click();
}

/** Creates a fund that holds `drafts`, and opens its dashboard as the organizer. */
export async function openNewFund(
  openDevice: (options: {account: Account}) => Promise<Device>,
  drafts: DraftInput[] = [],
) {
  const account = await createAccount();
  const {fundId, inviteCode} = await createFund(account);
  await commitDrafts(account, fundId, drafts);
  const device = await openDevice({account});
  await openDashboard(device.page);
  return {account, fundId, inviteCode, device, page: device.page};
}

/** A tile, or the donut's legend item for the one total that has no tile. */
export function getTotal(page: Page, name: TotalName) {
  return name === 'Still to raise'
    ? page.getByRole('listitem').filter({hasText: name})
    : page.getByRole('group', {name: `${name}:`});
}

/** Takes formatted amounts, such as `{Collected: '€150.00'}`. */
export async function expectTotals(
  page: Page,
  totals: Partial<Record<TotalName, string>>,
) {
  for (const [name, amount] of Object.entries(totals)) {
    await expect(
      getTotal(page, name as TotalName).getByText(amount, {exact: true}),
    ).toBeVisible();
  }
}

export function getIntegrityBadge(
  page: Page,
  status: 'Verified' | 'Pending sync' | 'Broken',
) {
  return page.getByRole('button', {name: status, exact: true});
}
