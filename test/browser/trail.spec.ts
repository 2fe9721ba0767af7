import type {Page} from '@playwright/test';
import {expect, test} from '../support/browser/fixtures';
import {selectDrawerItem} from '../support/browser/steps/account';
import {
  confirmDialog,
  getDetailRow,
  goBack,
  waitForFundListeners,
} from '../support/browser/steps/common';
import {openDashboard, openOverview} from '../support/browser/steps/dashboard';
import {getFundCard} from '../support/browser/steps/funds';
import {
  filterTrail,
  getBrokenBanner,
  getEntryRow,
  getEntryRows,
  openTrail,
  recheckFund,
  reverseEntry,
  searchTrail,
} from '../support/browser/steps/trail';
import {
  commitDrafts,
  createFundWithEntries,
  getEntryReference,
  getFundReference,
} from '../support/funds';

const CONTRIBUTION = {
  type: 'contribution',
  memberId: null,
  amountMinor: 5_00,
} as const;

async function openVerifiedTrail(page: Page) {
  await getFundCard(page).filter({hasText: 'Verified'}).click();
  await openTrail(page);
  await waitForFundListeners(page);
}

test('a long trail opens at its newest row and follows new ones', async ({
  openDevice,
}) => {
  const {organizer, member, fundId} = await createFundWithEntries();
  await commitDrafts(organizer, fundId, Array(97).fill(CONTRIBUTION));
  const {page} = await openDevice({account: member});

  await openVerifiedTrail(page);
  await expect(getEntryRow(page, 100)).toBeInViewport({ratio: 1});

  await commitDrafts(organizer, fundId, [
    CONTRIBUTION,
    CONTRIBUTION,
    CONTRIBUTION,
  ]);
  await expect(getEntryRow(page, 103)).toBeInViewport({ratio: 1});
});

test('the filters narrow the trail', async ({openDevice}) => {
  const {member} = await createFundWithEntries();
  const {page} = await openDevice({account: member});
  await openVerifiedTrail(page);

  await filterTrail(page, 'Person', 'Ben');
  await expect(getEntryRows(page)).toHaveCount(2);

  await filterTrail(page, 'Type', 'Pledge');
  await expect(getEntryRows(page)).toHaveText([/#1/]);
});

test('a search result keeps its running balance', async ({openDevice}) => {
  const {member} = await createFundWithEntries();
  const {page} = await openDevice({account: member});
  await openVerifiedTrail(page);

  await searchTrail(page, 'HARDWARE');

  await expect(getEntryRows(page)).toHaveCount(1);
  await expect(getEntryRow(page, 3)).toHaveAccessibleName(/Balance €50.00/);
});

test('an entry is marked as new for one visit', async ({openDevice}) => {
  const {organizer, member, fundId} = await createFundWithEntries();
  const {page} = await openDevice({account: member});
  const newRows = page.getByRole('button', {name: /^New, /});
  await openDashboard(page);
  await commitDrafts(organizer, fundId, [CONTRIBUTION]);

  await openTrail(page);
  await getEntryRow(page, 4).click();
  await goBack(page);
  await expect(newRows).toHaveText([/#4/]);

  await openOverview(page);
  await openTrail(page);
  await expect(getEntryRow(page, 4)).toHaveAccessibleName(/^Contribution/);
});

test("a visit to the trail clears the card's count", async ({openDevice}) => {
  const {organizer, member, fundId} = await createFundWithEntries();
  const {page} = await openDevice({account: member});
  await openVerifiedTrail(page);
  await selectDrawerItem(page, 'All funds');
  await commitDrafts(organizer, fundId, [CONTRIBUTION]);
  await expect(getFundCard(page)).toContainText('1 new');

  await openVerifiedTrail(page);
  await selectDrawerItem(page, 'All funds');

  await expect(getFundCard(page)).not.toContainText('1 new');
});

test('an entry with a queued reversal offers no action', async ({
  openDevice,
}) => {
  const {organizer} = await createFundWithEntries();
  const device = await openDevice({account: organizer});
  const {page} = device;
  await openVerifiedTrail(page);
  await getEntryRow(page, 2).click();
  await device.goOffline();

  await reverseEntry(page, 'Recorded twice');

  await expect(page.getByText('Reversal pending')).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^(Reverse|Correct)$/}),
  ).toHaveCount(0);
});

test('a refused draft shows its reason until it is deleted', async ({
  openDevice,
}) => {
  const {organizer, fundId} = await createFundWithEntries();
  const device = await openDevice({account: organizer});
  const {page} = device;
  const refusal = page.getByText('that entry was already reversed');
  await openVerifiedTrail(page);
  await getEntryRow(page, 2).click();
  await device.goOffline();
  await reverseEntry(page, 'Recorded twice');
  await goBack(page);

  await commitDrafts(organizer, fundId, [{type: 'reversal', reversesSeq: 2}]);
  await device.goOnline();
  await expect(refusal).toBeVisible();

  await page.getByRole('button', {name: 'Delete draft'}).click();
  await confirmDialog(page, 'Delete');
  await expect(refusal).toBeHidden();
});

test('an altered entry shows a failing link and a hash mismatch', async ({
  openDevice,
}) => {
  const {member, entries} = await createFundWithEntries();
  const {page} = await openDevice({account: member});
  await openVerifiedTrail(page);

  await getEntryReference(entries[1]).update({amountMinor: 'malformed'});

  await expect(getEntryRow(page, 2)).toHaveAccessibleName(/Link failing/);
  await getEntryRow(page, 2).click();
  await expect(getDetailRow(page, 'Recomputed hash')).toContainText('Mismatch');
});

test('the report shares what changed as evidence', async ({openDevice}) => {
  const {member, entries} = await createFundWithEntries();
  const device = await openDevice({account: member});
  const {page} = device;
  await openVerifiedTrail(page);
  await getEntryReference(entries[2]).update({amountMinor: 520_00});

  await getBrokenBanner(page).click();
  await recheckFund(page);
  await page.getByRole('button', {name: 'Share evidence'}).click();

  expect((await device.takeSharedItem()).text).toContain(
    'Amount: This phone saw €100.00; it now says €520.00',
  );
});

test('the report removes a vanished fund from the device', async ({
  openDevice,
}) => {
  const {member, fundId} = await createFundWithEntries();
  const {page} = await openDevice({account: member});
  await openVerifiedTrail(page);
  await getFundReference(fundId).delete();

  await getBrokenBanner(page).click();
  await page.getByRole('button', {name: 'Remove from this phone'}).click();
  await confirmDialog(page, 'Remove');

  await expect(page.getByRole('heading', {name: 'No funds yet'})).toBeVisible();
});

test('a typed reason stays if the entry is reversed elsewhere', async ({
  openDevice,
}) => {
  const {organizer, fundId} = await createFundWithEntries();
  const {page} = await openDevice({account: organizer});
  await openVerifiedTrail(page);
  await getEntryRow(page, 2).click();
  await page.getByRole('button', {name: 'Reverse', exact: true}).click();
  const reasonField = page.getByRole('textbox', {name: 'Reason'});
  await reasonField.fill('Counted twice');

  await commitDrafts(organizer, fundId, [{type: 'reversal', reversesSeq: 2}]);

  await expect(page.getByRole('alert')).toContainText('already been reversed');
  await expect(reasonField).toHaveValue('Counted twice');
  await expect(
    page.getByRole('button', {name: 'Record reversal'}),
  ).toBeDisabled();
});
