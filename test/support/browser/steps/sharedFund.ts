import type {Page} from '@playwright/test';
import {expectTotals} from './dashboard';
import {recordEntry} from './entryForm';

/** The member pledges 200 and gives 150, and the organizer spends 100. Starts and ends on both dashboards. */
export async function recordSharedEntries(
  organizerPage: Page,
  memberPage: Page,
) {
  await recordEntry(memberPage, 'pledge', {amount: '200'});
  await recordEntry(memberPage, 'contribution', {amount: '150'});
  // Until the contribution arrives, the form would ask about an overspend.
  await expectTotals(organizerPage, {Remaining: '€150.00'});
  await recordEntry(organizerPage, 'spending', {
    amount: '100',
    recipient: 'Hardware shop',
  });
}

/** The dashboard after `recordSharedEntries`, with a target of 1,500.00 EUR. */
export const SHARED_ENTRY_TOTALS = {
  Pledged: '€200.00',
  Collected: '€150.00',
  Spent: '€100.00',
  Remaining: '€50.00',
  'Outstanding pledges': '€50.00',
  'Still to raise': '€1,350.00',
};
