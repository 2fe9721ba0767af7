import type {Page} from '@playwright/test';
import {createAccount} from '../support/accounts';
import {expect, test} from '../support/browser/fixtures';
import {
  confirmDialog,
  selectDrawerItem,
} from '../support/browser/steps/account';
import {
  fillEntryForm,
  submitEntryForm,
} from '../support/browser/steps/entryForm';
import {getFundCard} from '../support/browser/steps/funds';
import {
  filterTrail,
  getBrokenBanner,
  getDetailRow,
  getEntryRow,
  getEntryRows,
  openTrail,
  recheckFund,
  reverseEntry,
  searchTrail,
} from '../support/browser/steps/trail';
import {
  commitDrafts,
  createFund,
  getEntryReference,
  getFundReference,
} from '../support/funds';

const gift = {type: 'contribution', memberId: null, amountMinor: 5_00} as const;

async function seedFund() {
  const ana = await createAccount('Ana');
  const ben = await createAccount('Ben');
  const {fundId} = await createFund(ana, {members: [ben]});
  const entries = await commitDrafts(ana, fundId, [
    {type: 'pledge', memberId: ben.userId, amountMinor: 200_00},
    {type: 'contribution', memberId: ben.userId, amountMinor: 150_00},
    {type: 'spending', recipient: 'Ferretería', amountMinor: 100_00},
  ]);
  return {ana, ben, fundId, entries};
}

async function openVerifiedTrail(page: Page) {
  await getFundCard(page).filter({hasText: 'Verified'}).click();
  await openTrail(page);
}

test('a long trail opens at its newest row and follows new ones', async ({
  openDevice,
}) => {
  const {ana, ben, fundId} = await seedFund();
  await commitDrafts(ana, fundId, Array(97).fill(gift));
  const {page} = await openDevice({account: ben});

  await openVerifiedTrail(page);
  await expect(getEntryRow(page, 100)).toBeInViewport({ratio: 1});

  await commitDrafts(ana, fundId, [gift, gift, gift]);
  await expect(getEntryRow(page, 103)).toBeInViewport({ratio: 1});
});

test('the filters narrow the trail', async ({openDevice}) => {
  const {ben} = await seedFund();
  const {page} = await openDevice({account: ben});
  await openVerifiedTrail(page);

  await filterTrail(page, 'Person', 'Ben');
  await expect(getEntryRows(page)).toHaveCount(2);

  await filterTrail(page, 'Type', 'Pledge');
  await expect(getEntryRows(page)).toHaveText([/#1/]);
});

test('a search result keeps its running balance', async ({openDevice}) => {
  const {ben} = await seedFund();
  const {page} = await openDevice({account: ben});
  await openVerifiedTrail(page);

  await searchTrail(page, 'FERRETERIA');

  await expect(getEntryRows(page)).toHaveCount(1);
  await expect(getEntryRow(page, 3)).toHaveAccessibleName(/Balance €50.00/);
});

test('an entry is marked as new for one visit', async ({openDevice}) => {
  const {ana, ben, fundId} = await seedFund();
  const {page} = await openDevice({account: ben});
  const newRows = page.getByRole('button', {name: /^New, /});
  await getFundCard(page).click();
  await commitDrafts(ana, fundId, [gift]);

  await openTrail(page);
  await getEntryRow(page, 4).click();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(newRows).toHaveText([/#4/]);

  await page.getByRole('tab', {name: 'Overview'}).click();
  await openTrail(page);
  await expect(getEntryRow(page, 4)).toHaveAccessibleName(/^Contribution/);
});

test("a visit to the trail clears the card's count", async ({openDevice}) => {
  const {ana, ben, fundId} = await seedFund();
  const {page} = await openDevice({account: ben});
  await openVerifiedTrail(page);
  await selectDrawerItem(page, 'All funds');
  await commitDrafts(ana, fundId, [gift]);
  await expect(getFundCard(page)).toContainText('1 new');

  await openVerifiedTrail(page);
  await selectDrawerItem(page, 'All funds');

  await expect(getFundCard(page)).not.toContainText('1 new');
});

test('a reversal and its original point at each other', async ({
  openDevice,
}) => {
  const {ana} = await seedFund();
  const {page} = await openDevice({account: ana});
  await openVerifiedTrail(page);
  await getEntryRow(page, 2).click();

  await reverseEntry(page, 'Recorded twice');
  await page.getByRole('button', {name: 'Reversed by #4'}).click();

  await expect(getDetailRow(page, 'Reason')).toContainText('Recorded twice');
  await expect(
    page.getByRole('button', {name: 'Original entry #2'}),
  ).toBeVisible();
});

test('Correct leads back to the original, which points at its replacement', async ({
  openDevice,
}) => {
  const {ana} = await seedFund();
  const {page} = await openDevice({account: ana});
  await openVerifiedTrail(page);
  await getEntryRow(page, 3).click();

  await page.getByRole('button', {name: 'Correct', exact: true}).click();
  await fillEntryForm(page, {amount: '90'});
  await submitEntryForm(page);

  await expect(
    page.getByRole('button', {name: 'Correction in #5'}),
  ).toContainText('€90.00');
});

test('an entry with a queued reversal offers no action', async ({
  openDevice,
}) => {
  const {ana} = await seedFund();
  const device = await openDevice({account: ana});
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
  const {ana, fundId} = await seedFund();
  const device = await openDevice({account: ana});
  const {page} = device;
  const refusal = page.getByText('that entry was already reversed');
  await openVerifiedTrail(page);
  await getEntryRow(page, 2).click();
  await device.goOffline();
  await reverseEntry(page, 'Recorded twice');
  await page.getByRole('button', {name: 'Back'}).click();

  await commitDrafts(ana, fundId, [{type: 'reversal', reversesSeq: 2}]);
  await device.goOnline();
  await expect(refusal).toBeVisible();

  await page.getByRole('button', {name: 'Delete draft'}).click();
  await confirmDialog(page, 'Delete');
  await expect(refusal).toBeHidden();
});

test('an altered entry shows a failing link and a hash mismatch', async ({
  openDevice,
}) => {
  const {ben, entries} = await seedFund();
  const {page} = await openDevice({account: ben});
  await openVerifiedTrail(page);

  await getEntryReference(entries[1]).update({amountMinor: 'junk'});

  await expect(getEntryRow(page, 2)).toHaveAccessibleName(/Link failing/);
  await getEntryRow(page, 2).click();
  await expect(getDetailRow(page, 'Recomputed hash')).toContainText('Mismatch');
});

test('the report shares what changed as evidence', async ({openDevice}) => {
  const {ben, entries} = await seedFund();
  const device = await openDevice({account: ben});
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
  const {ben, fundId} = await seedFund();
  const {page} = await openDevice({account: ben});
  await openVerifiedTrail(page);
  await getFundReference(fundId).delete();

  await getBrokenBanner(page).click();
  await page.getByRole('button', {name: 'Remove from this phone'}).click();
  await confirmDialog(page, 'Remove');

  await expect(page.getByRole('heading', {name: 'No funds yet'})).toBeVisible();
});
