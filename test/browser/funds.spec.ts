import {COLLECTIONS} from '@ledger/documents/collections';
import {createAccount} from '../support/accounts';
import {adminFirestore} from '../support/admin';
import type {Device} from '../support/browser/Device';
import {expect, test} from '../support/browser/fixtures';
import {selectDrawerItem, signIn} from '../support/browser/steps/account';
import {confirmDialog} from '../support/browser/steps/common';
import {openDashboard} from '../support/browser/steps/dashboard';
import {recordEntry} from '../support/browser/steps/entryForm';
import {
  fillNewFund,
  getFundCard,
  openJoinFund,
  readInviteCode,
  submitInviteCode,
  submitNewFund,
} from '../support/browser/steps/funds';
import {createUniqueAddress} from '../support/createUniqueAddress';
import {
  commitDrafts,
  createFund,
  createSharedFund,
  getFundReference,
} from '../support/funds';

async function createFundWithLostReply(device: Device) {
  const {page} = device;
  await fillNewFund(page);
  await device.dropNextReply('createFund');
  await page.getByRole('button', {name: 'Create fund'}).click();
  await expect(page.getByRole('alert')).toContainText('try again');
}

test('retrying after a lost reply creates one fund', async ({openDevice}) => {
  const account = await createAccount();
  const device = await openDevice({account});
  await createFundWithLostReply(device);

  await submitNewFund(device.page);

  const funds = await adminFirestore
    .collection(COLLECTIONS.funds)
    .where('createdBy', '==', account.userId)
    .get();
  expect(funds.size).toBe(1);
});

test('retrying with edited terms asks before creating a second fund', async ({
  openDevice,
}) => {
  const device = await openDevice({account: await createAccount()});
  const {page} = device;
  await createFundWithLostReply(device);
  // The fund list is mounted below the form.
  await expect(page.getByText('of €1,500.00')).toBeAttached();
  await page.getByLabel('Target amount').fill('2,000');

  await page.getByRole('button', {name: 'Create fund'}).click();

  await expect(page.getByText('Create a second fund?')).toBeVisible();
});

test('Copy and Share use the regenerated code', async ({openDevice}) => {
  const device = await openDevice({account: await createAccount()});
  const {page} = device;
  await fillNewFund(page);
  const oldCode = await submitNewFund(page);

  await page.getByRole('button', {name: 'Regenerate code'}).click();
  await confirmDialog(page, 'Regenerate');
  await page.getByText('New code ready').waitFor();
  const newCode = await readInviteCode(page);
  await page.getByRole('button', {name: 'Copy'}).click();
  await page.getByRole('button', {name: 'Share'}).click();

  const {text} = await device.takeSharedItem();
  expect(newCode).not.toBe(oldCode);
  expect(await device.readClipboard()).toBe(newCode);
  expect(text).toContain(`tallypot://join/${newCode}`);
  expect(text).toContain(`code ${newCode}`);
});

test('a refused invite code shows its reason', async ({openDevice}) => {
  const account = await createAccount();
  const activeFund = await createFund(account);
  const {fundId, inviteCode: archivedCode} = await createFund(account);
  await account.call('archiveFund', {fundId});
  const {page} = await openDevice({account});
  await openJoinFund(page);

  for (const [code, expected] of [
    [activeFund.inviteCode, 'Already a member'],
    [archivedCode, 'Fund archived'],
  ]) {
    await submitInviteCode(page, code);
    await expect(page.getByRole('alert')).toContainText(expected);
  }
});

test('an invite link opens the preview after sign-in without joining', async ({
  openDevice,
}) => {
  const {fundId, inviteCode} = await createFund(await createAccount());
  const device = await openDevice();
  const {page} = device;

  await device.restartApp(`tallypot://join/${inviteCode}`);
  await signIn(page, createUniqueAddress(), 'Ben');

  await expect(page.getByRole('heading', {name: 'Roof repair'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Confirm'})).toBeEnabled();
  expect((await getFundReference(fundId).get()).get('peopleCount')).toBe(1);
});

test('the drawer switches between funds', async ({openDevice}) => {
  const account = await createAccount();
  await createFund(account);
  await createFund(account, {name: 'Class trip'});
  const {page} = await openDevice({account});
  await openDashboard(page);

  await selectDrawerItem(page, 'Class trip');

  await expect(page.getByRole('heading', {name: 'Class trip'})).toBeVisible();
});

test('a cold start offline shows the cached card', async ({openDevice}) => {
  const account = await createAccount();
  const {fundId} = await createFund(account);
  await commitDrafts(account, fundId, [
    {type: 'contribution', amountMinor: 960_00, memberId: null},
  ]);
  const device = await openDevice({account});
  const card = getFundCard(device.page);
  await expect(card).toContainText('Verified');
  await expect.poll(() => device.readStorageAsText()).toContain('Roof repair');

  await device.goOffline();
  await device.restartApp();

  await expect(card).toContainText(/Verified.*€960\.00.*of €1,500\.00.*64%/);
  await expect(device.page.getByText('You’re offline')).toBeVisible();
});

test('a removed member can read and delete an unsent draft', async ({
  openDevice,
}) => {
  const {fundId, organizer, member} = await createSharedFund();
  const device = await openDevice({account: member});
  const {page} = device;
  await openDashboard(page);
  await device.goOffline();
  await recordEntry(page, 'contribution', {amount: '40'});
  await selectDrawerItem(page, 'All funds');
  await expect(getFundCard(page)).toContainText('€40.00 incl. pending');

  await organizer.call('removeMember', {fundId, userId: member.userId});
  await device.goOnline();

  await expect(page.getByText('Not recorded in Roof repair')).toBeVisible();
  await expect(page.getByText('+€40.00')).toBeVisible();
  await page.getByRole('button', {name: 'Delete draft'}).click();
  await confirmDialog(page, 'Delete');
  await expect(page.getByText('No funds yet')).toBeVisible();
});
