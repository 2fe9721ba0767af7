import type {Terms} from '@ledger/documents/funds';
import {LIMITS} from '@ledger/limits';
import {createAccount, type Account} from '../support/accounts';
import {openDashboard} from '../support/browser/steps/dashboard';
import {getFundCard} from '../support/browser/steps/funds';
import {commitDrafts, createFund, getEntryReference} from '../support/funds';
import {captureScreen, captureWhenVisible} from './captureScreen';
import {expect, test} from './fixtures';
import {openTab, pressButton, pressMatchingButton} from './steps';

const LONGEST_TERMS = {
  name: 'Restoration of the parish hall roof, gutters and bell towers',
  targetMinor: LIMITS.amountMinor,
};

async function createFundWithContribution(
  account: Account,
  terms: Partial<Terms>,
  amountMinor: number,
) {
  const {fundId} = await createFund(account, terms);
  const [entry] = await commitDrafts(account, fundId, [
    {type: 'contribution', amountMinor, memberId: null},
  ]);
  return entry;
}

test('fund list and drawer', async ({openDevice, t}) => {
  const account = await createAccount();
  const {page} = await openDevice({account});
  await page.getByText(t('fundList.emptyTitle')).waitFor();
  await captureScreen(page, 'fund-list-empty');

  const entry = await createFundWithContribution(
    account,
    {name: 'Clinic bill', currency: 'USD', targetMinor: 3000_00},
    2000_00,
  );
  await getEntryReference(entry).update({amountMinor: 2700_00});
  await createFundWithContribution(
    account,
    {name: 'Class 4B trip', currency: 'JPY', targetMinor: 240_000},
    84_000,
  );
  await createFundWithContribution(account, {}, 960_00);
  await expect(getFundCard(page)).toContainText('64');
  await captureScreen(page, 'fund-list-cards');

  await pressButton(page, t('common.openMenu'));
  await captureScreen(page, 'drawer-open');
});

test('fund list with the longest name and amounts', async ({openDevice, t}) => {
  const account = await createAccount();
  const {fundId} = await createFundWithContribution(
    account,
    LONGEST_TERMS,
    LIMITS.amountMinor - 1,
  );
  await account.call('archiveFund', {fundId});
  const {page} = await openDevice({account});
  await captureWhenVisible(
    page,
    t('common.integrityStatus.verified'),
    'fund-list-longest',
  );
});

test('create fund and invite', async ({openDevice, t}) => {
  const account = await createAccount();
  const device = await openDevice({account});
  const {page} = device;
  await pressButton(page, t('fundList.create'));
  await captureScreen(page, 'create-fund-empty');

  await pressButton(page, t('createFund.submit'));
  await captureScreen(page, 'create-fund-errors');

  await page.getByLabel(t('createFund.fields.name')).fill('Roof repair');
  await page.getByLabel(t('createFund.fields.target')).fill('1500');
  await page
    .getByRole('button', {name: t('createFund.fields.currency')})
    .click();
  await captureScreen(page, 'create-fund-currency');

  await page.getByRole('radio').first().click();
  await page
    .getByRole('button', {name: t('createFund.fields.deadline')})
    .click();
  await captureScreen(page, 'create-fund-deadline');

  await pressButton(page, t('common.calendar.nextYear'));
  await pressMatchingButton(page, /\b15\b/);
  await device.goOffline();
  await captureScreen(page, 'create-fund-offline');

  await device.goOnline();
  const creationReply = page.waitForResponse('**/createFund');
  await pressButton(page, t('createFund.submit'));
  const {result} = await (await creationReply).json();
  await page.getByRole('img', {name: t('invite.qrCode')}).waitFor();
  await captureScreen(page, 'invite-default');

  await pressButton(page, t('invite.regenerate.action'));
  await captureScreen(page, 'invite-regenerate');

  await pressButton(page, t('common.cancel'));
  await account.call('archiveFund', {fundId: result.fundId});
  await page.getByText(t('invite.archivedMessage')).waitFor();
  await captureScreen(page, 'invite-archived');
});

test('create fund after a lost reply', async ({openDevice, t}) => {
  const device = await openDevice({account: await createAccount()});
  const {page} = device;
  await pressButton(page, t('fundList.create'));
  await page.getByLabel(t('createFund.fields.name')).fill('Roof repair');
  await page.getByLabel(t('createFund.fields.target')).fill('1500');
  await pressMatchingButton(page, t('createFund.fields.deadline'));
  await pressButton(page, t('common.calendar.nextYear'));
  await pressMatchingButton(page, /\b15\b/);
  await device.dropNextReply('createFund');
  await pressButton(page, t('createFund.submit'));
  await captureWhenVisible(
    page,
    t('errors.request.unreachable'),
    'create-fund-unreachable',
  );

  // The fund list is mounted below the form.
  await page
    .getByText(t('common.integrityStatus.verified'))
    .waitFor({state: 'attached'});
  await page.getByLabel(t('createFund.fields.target')).fill('2000');
  await pressButton(page, t('createFund.submit'));
  await captureWhenVisible(
    page,
    t('createFund.secondFund.title'),
    'create-fund-second',
  );

  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.back'));
  await captureWhenVisible(
    page,
    t('navigation.discard.title'),
    'create-fund-discard',
  );
});

test('join a fund twice, and an archived fund', async ({openDevice, t}) => {
  const organizer = await createAccount();
  const account = await createAccount('Ben');
  const joinedFund = await createFund(organizer, {members: [account]});
  const archivedFund = await createFund(organizer, {name: 'Class 4B trip'});
  await organizer.call('archiveFund', {fundId: archivedFund.fundId});
  const {page} = await openDevice({account});
  await pressButton(page, t('fundList.join'));

  for (const [refusal, {inviteCode}] of [
    ['already-member', joinedFund],
    ['archived', archivedFund],
  ] as const) {
    await page.getByLabel(t('invite.code')).fill(inviteCode);
    await pressButton(page, t('join.find'));
    await captureWhenVisible(
      page,
      t(`join.refusals.${refusal}.message`),
      `join-${refusal}`,
    );
  }
});

test('join fund', async ({openDevice, t}) => {
  const {inviteCode} = await createFund(await createAccount(), LONGEST_TERMS);
  const account = await createAccount('Ben');
  const {page} = await openDevice({account});
  await pressButton(page, t('fundList.join'));
  await captureScreen(page, 'join-empty');

  await page.getByLabel(t('invite.code')).fill('000000');
  await pressButton(page, t('join.find'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'join-not-found');

  await page.getByLabel(t('invite.code')).fill(inviteCode);
  await pressButton(page, t('join.find'));
  await page.getByText(t('join.notice')).waitFor();
  await captureScreen(page, 'join-preview');

  await Promise.allSettled(
    Array.from({length: 3}, () =>
      account.call('joinFund', {code: '000000', step: 'preview'}),
    ),
  );
  await page.getByLabel(t('invite.code')).fill('000000');
  await pressButton(page, t('join.find'));
  await page.getByText(t('errors.retryInMinutes', {count: 10})).waitFor();
  await captureScreen(page, 'join-lockout');
});

test('fund list with unsent drafts', async ({openDevice, t}) => {
  const organizer = await createAccount();
  const account = await createAccount('Ben');
  const roof = await createFund(organizer, {members: [account]});
  const trip = await createFund(organizer, {
    name: 'Class 4B trip',
    currency: 'JPY',
    members: [account],
  });
  const device = await openDevice({account});
  const {page} = device;
  await page.route('**/commitEntry', route => route.abort());
  for (const [name, currency] of [
    ['Roof repair', 'EUR'],
    ['Class 4B trip', 'JPY'],
  ]) {
    await openDashboard(page, name);
    await pressButton(page, t('common.addEntry'));
    await page.getByLabel(t('entryForm.fields.amount', {currency})).fill('40');
    await page.getByRole('button', {name: t('entryForm.record')}).click();
    await pressButton(page, t('common.openMenu'));
    await pressButton(page, t('navigation.drawer.allFunds'));
  }
  await commitDrafts(organizer, roof.fundId, [
    {type: 'contribution', amountMinor: 500_00, memberId: null},
  ]);
  await page.getByText(t('fundList.newEntries', {count: 1})).waitFor();
  await device.goOffline();
  await expect(
    page.getByText(t('entryForm.saved', {summary: ''})),
  ).toBeHidden();
  await captureScreen(page, 'fund-list-offline');

  await organizer.call('archiveFund', {fundId: trip.fundId});
  await organizer.call('removeMember', {
    fundId: roof.fundId,
    userId: account.userId,
  });
  await page.unroute('**/commitEntry');
  await device.goOnline();
  await expect(getFundCard(page, 'Class 4B trip')).toContainText(
    t('fundList.failedDrafts', {count: 1}),
  );
  await page.getByRole('button', {name: t('trail.drafts.delete')}).waitFor();
  await captureScreen(page, 'fund-list-failed-drafts');

  await pressButton(page, t('common.openMenu'));
  await pressButton(page, t('profile.signOut.action'));
  await captureScreen(page, 'sign-out-unsent-drafts');
});

test('edit terms', async ({openDevice, t}) => {
  const account = await createAccount();
  const member = await createAccount('Ben');
  const {fundId} = await createFund(account, {
    ...LONGEST_TERMS,
    members: [member],
  });
  const {page} = await openDevice({account});
  await openDashboard(page, LONGEST_TERMS.name);
  await openTab(page, t('navigation.tabs.FundSettings'));
  await page.getByRole('button', {name: t('settings.terms.edit')}).click();
  await captureScreen(page, 'edit-terms-default');

  await account.call('promoteMember', {fundId, userId: member.userId});
  await account.call('stepDown', {fundId});
  await captureWhenVisible(
    page,
    t('createFund.edit.organizersOnly'),
    'edit-terms-role-lost',
  );

  await member.call('archiveFund', {fundId});
  await page.getByText(t('createFund.edit.archived')).waitFor();
  await captureScreen(page, 'edit-terms-archived');
});
