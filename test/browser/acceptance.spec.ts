import {addDays} from 'date-fns/addDays';
import {toCalendarDate} from '@ledger/calendar';
import {createUuid} from '@ledger/ids';
import {createAccount} from '../support/accounts';
import {expect, test} from '../support/browser/fixtures';
import {selectDrawerItem} from '../support/browser/steps/account';
import {
  getDetailRow,
  goBack,
  readLabelsInDisplayOrder,
} from '../support/browser/steps/common';
import {
  expectTotals,
  getIntegrityBadge,
  getTotal,
  openDashboard,
  openNewFund,
  openOverview,
} from '../support/browser/steps/dashboard';
import {recordEntry} from '../support/browser/steps/entryForm';
import {
  fillNewFund,
  getFundCard,
  getFundCards,
  openJoinFund,
  selectCalendarDate,
  submitInviteCode,
  submitNewFund,
} from '../support/browser/steps/funds';
import {getPersonRow, openMembers} from '../support/browser/steps/members';
import {
  getReminderSwitch,
  openEditTerms,
  openSettings,
} from '../support/browser/steps/settings';
import {
  recordSharedEntries,
  SHARED_ENTRY_TOTALS,
} from '../support/browser/steps/sharedFund';
import {
  expectBalances,
  getBrokenBanner,
  getEntryRow,
  getEntryRows,
  getPendingRows,
  openTrail,
  recheckFund,
  reverseEntry,
} from '../support/browser/steps/trail';
import {
  commitDrafts,
  createFundWithEntries,
  createSharedFund,
  getEntryReference,
  getFundReference,
  readEntries,
} from '../support/funds';

test('Check 1: Create a fund', async ({openDevice}) => {
  const {page} = await openDevice({account: await createAccount()});
  await expect(page.getByRole('heading', {name: 'No funds yet'})).toBeVisible();

  await fillNewFund(page, {
    name: 'Roof repair',
    target: '1,500.00',
    currency: 'EUR',
    daysAhead: 30,
  });
  await expect(page.getByText('The target will be €1,500.00')).toBeVisible();
  const inviteCode = await submitNewFund(page);

  expect(inviteCode).toMatch(/^\d{6}$/);
  await goBack(page);
  await selectDrawerItem(page, 'All funds');
  await expect(getFundCards(page)).toHaveCount(1);
  for (const text of ['0%', 'of €1,500.00', 'EUR', '30 days left']) {
    await expect(
      getFundCard(page, 'Roof repair').getByText(text, {exact: true}),
    ).toBeVisible();
  }
});

test('Check 2: Join by code', async ({openDevice}) => {
  const {page: organizerPage, inviteCode} = await openNewFund(openDevice, [
    {type: 'contribution', memberId: null, amountMinor: 300_00},
    {type: 'spending', recipient: 'Roofer', amountMinor: 120_00},
  ]);
  const {page: memberPage} = await openDevice({
    account: await createAccount('Ben'),
  });

  await openJoinFund(memberPage);
  await submitInviteCode(memberPage, inviteCode);
  await expect(getDetailRow(memberPage, 'Target')).toContainText('€1,500.00');
  await expect(getDetailRow(memberPage, 'Organizer')).toContainText('Ana');
  await memberPage.getByRole('button', {name: 'Confirm'}).click();

  for (const page of [memberPage, organizerPage]) {
    await expectTotals(page, {
      Target: '€1,500.00',
      Pledged: '€0.00',
      Collected: '€300.00',
      Spent: '€120.00',
      Remaining: '€180.00',
      'Outstanding pledges': '€0.00',
      'Still to raise': '€1,200.00',
    });
    await expect(getIntegrityBadge(page, 'Verified')).toBeVisible();
    await openMembers(page);
  }
  await expect(getPersonRow(organizerPage, 'Ben')).toHaveAccessibleName(
    /, Member, /,
  );
  await expect(getPersonRow(memberPage, 'Ben (you)')).toHaveAccessibleName(
    /, Member, /,
  );
});

test('Check 3: Bad code', async ({openDevice}) => {
  const {page} = await openDevice({account: await createAccount('Ben')});
  await openJoinFund(page);

  for (let attempt = 1; attempt < 5; attempt++) {
    await submitInviteCode(page, '000000');
    await expect(page.getByRole('alert')).toContainText('Code not found');
  }
  await submitInviteCode(page, '000000');

  await expect(page.getByRole('alert')).toHaveText(
    'Too many tries. Try again in 10 minutes.',
  );
});

test('Check 4: Reconcile totals', async ({openDevice}) => {
  const {organizer, member} = await createSharedFund();
  const {page: organizerPage} = await openDevice({account: organizer});
  const {page: memberPage} = await openDevice({account: member});
  await openDashboard(organizerPage);
  await openDashboard(memberPage);

  await recordSharedEntries(organizerPage, memberPage);

  for (const page of [organizerPage, memberPage]) {
    await expectTotals(page, SHARED_ENTRY_TOTALS);
  }
});

test('Check 5: Member restriction', async ({openDevice}) => {
  const {fundId, member} = await createSharedFund();
  const {page} = await openDevice({account: member});
  await openDashboard(page);
  await expect(
    page.getByRole('button', {name: /^Add (pledge|contribution|spending)$/}),
  ).toHaveText(['Add pledge', 'Add contribution']);

  await page.getByRole('button', {name: 'Add entry'}).click();
  const {results} = await member.call('commitEntry', {
    fundId,
    actorId: member.userId,
    drafts: [
      {
        clientId: createUuid(),
        createdAt: Date.now(),
        type: 'spending',
        recipient: 'Hardware shop',
        amountMinor: 100_00,
      },
    ],
  });

  await expect(
    page.getByRole('radiogroup', {name: 'Type of entry'}).getByRole('radio'),
  ).toHaveText(['Pledge', 'Contribution']);
  expect(results).toMatchObject([{status: 'refused', reason: 'role'}]);
  expect(await readEntries(fundId)).toEqual([]);
});

test('Check 6: Reversal', async ({openDevice}) => {
  const {fundId, organizer, entries} = await createFundWithEntries();
  const {page} = await openDevice({account: organizer});
  await openDashboard(page);
  await expectTotals(page, {Collected: '€150.00'});
  await openTrail(page);
  await getEntryRow(page, 2).click();

  await reverseEntry(page, 'Recorded twice');

  await expect(
    page.getByRole('button', {name: 'Reversed by #4'}),
  ).toBeVisible();
  await goBack(page);
  await expect(getEntryRow(page, 2)).toHaveAccessibleName(
    /^Contribution, \+€150\.00, .*reversed/,
  );
  await expect(getEntryRow(page, 4)).toHaveAccessibleName(
    /^Reversal, −€150\.00, Reverses #2/,
  );
  await getEntryRow(page, 4).click();
  await expect(getDetailRow(page, 'Reason')).toContainText('Recorded twice');
  await expect(
    page.getByRole('button', {name: 'Original entry #2'}),
  ).toBeVisible();
  await goBack(page);
  await openOverview(page);
  await expectTotals(page, {Collected: '€0.00'});
  await expect(getTotal(page, 'Remaining')).toHaveAccessibleName(
    'Remaining: −€100.00, Overspent',
  );
  expect(await readEntries(fundId)).toMatchObject([
    ...entries,
    {seq: 4, type: 'reversal', reversesSeq: 2, amountMinor: 150_00},
  ]);
});

test('Check 7: Running balance', async ({openDevice}) => {
  const {member} = await createFundWithEntries();
  const {page} = await openDevice({account: member});
  await openDashboard(page);

  await openTrail(page);

  await expectBalances(page, ['€0.00', '€150.00', '€50.00']);
  expect(await readLabelsInDisplayOrder(getEntryRows(page))).toEqual([
    expect.stringContaining('Pledge, €200.00'),
    expect.stringContaining('Contribution, +€150.00'),
    expect.stringContaining('Spending, −€100.00, Hardware shop'),
  ]);
});

test('Check 8: Tamper detection', async ({openDevice}) => {
  const {organizer, member, entries} = await createFundWithEntries();
  const {page: organizerPage} = await openDevice({account: organizer});
  const {page: memberPage} = await openDevice({account: member});
  await openDashboard(organizerPage);
  await openDashboard(memberPage);
  await expect(getIntegrityBadge(memberPage, 'Verified')).toBeVisible();
  await getIntegrityBadge(organizerPage, 'Verified').click();

  await getEntryReference(entries[1]).update({amountMinor: 15_00});
  await recheckFund(organizerPage);

  await expect(
    getDetailRow(organizerPage, 'First failing entry'),
  ).toContainText('#2');
  await expect(getDetailRow(organizerPage, 'Kind')).toContainText(
    'Content mismatch',
  );
  await goBack(organizerPage);
  for (const page of [organizerPage, memberPage]) {
    await expect(getIntegrityBadge(page, 'Broken')).toBeVisible();
    await expect(getBrokenBanner(page)).toBeVisible();
  }
  for (const openTab of [openTrail, openMembers, openSettings]) {
    await openTab(memberPage);
    await expect(getBrokenBanner(memberPage)).toBeVisible();
  }
});

test('Check 9: Deleted record', async ({openDevice}) => {
  const {fundId, organizer, member} = await createSharedFund();
  await commitDrafts(member, fundId, [
    {type: 'pledge', memberId: member.userId, amountMinor: 200_00},
    {type: 'contribution', memberId: member.userId, amountMinor: 150_00},
  ]);
  // The whole document, so that the restored head has a valid seal.
  const fundAtSeq2 = (await getFundReference(fundId).get()).data()!;
  const [lastEntry] = await commitDrafts(organizer, fundId, [
    {type: 'spending', recipient: 'Hardware shop', amountMinor: 100_00},
  ]);
  const device = await openDevice({account: member});
  const {page} = device;
  await expect(getFundCard(page)).toContainText('Verified');
  await expect
    .poll(() => device.readStorageAsText())
    .toContain(lastEntry.clientId);
  await device.closeApp();

  await getEntryReference(lastEntry).delete();
  await getFundReference(fundId).set(fundAtSeq2);
  await device.restartApp();
  await openDashboard(page);

  await expect(getIntegrityBadge(page, 'Broken')).toBeVisible();
  await getBrokenBanner(page).click();
  // The report's word for the kind `headMismatch`.
  await expect(getDetailRow(page, 'Kind')).toContainText('Missing');
  await expect(getDetailRow(page, 'First failing entry')).toContainText('#3');
});

test('Check 10: Offline recording', async ({openDevice}) => {
  const {page, device, fundId} = await openNewFund(openDevice);
  await device.goOffline();

  await recordEntry(page, 'contribution', {amount: '40'});

  await expect(getIntegrityBadge(page, 'Pending sync')).toBeVisible();
  await expectTotals(page, {Collected: '€0.00'});
  await expect(getTotal(page, 'Collected')).toContainText(
    '€40.00 incl. pending',
  );
  await openTrail(page);
  await expect(getPendingRows(page)).toHaveText([/\+€40\.00/]);
  expect(await readEntries(fundId)).toEqual([]);

  await device.goOnline();

  await expect(getEntryRow(page, 1)).toContainText('+€40.00');
  await expect(getPendingRows(page)).toHaveCount(0);
  await openOverview(page);
  await expect(getIntegrityBadge(page, 'Verified')).toBeVisible();
  await expect(getTotal(page, 'Collected')).toHaveAccessibleName(
    'Collected: €40.00',
  );
  expect(await readEntries(fundId)).toMatchObject([
    {seq: 1, type: 'contribution', amountMinor: 40_00},
  ]);
});

test('Check 11: Duplicate sync', async ({openDevice}) => {
  const {page, device, fundId} = await openNewFund(openDevice);
  await device.goOffline();
  await recordEntry(page, 'contribution', {amount: '40'});

  const replies: unknown[] = [];
  await device.dropNextReply('commitEntry', reply => replies.push(reply));
  const secondResponse = page.waitForResponse('**/commitEntry');
  // A listener would deliver the entry, and the app would not send it again.
  await device.delayFirestoreUntil(secondResponse);
  await device.goOnline();
  replies.push(await (await secondResponse).json());

  await expect(getIntegrityBadge(page, 'Verified')).toBeVisible();
  await expect(getTotal(page, 'Collected')).toHaveAccessibleName(
    'Collected: €40.00',
  );
  const entries = await readEntries(fundId);
  expect(entries).toMatchObject([{seq: 1, amountMinor: 40_00}]);
  const expectedReply = {result: {results: [{entry: entries[0]}]}};
  expect(replies).toMatchObject([expectedReply, expectedReply]);
});

test('Check 12: Reminders', async ({openDevice}) => {
  const today = new Date();
  const getDate = (daysAhead: number) =>
    toCalendarDate(addDays(today, daysAhead));
  const {fundId, organizer} = await createSharedFund({deadline: getDate(7)});
  const device = await openDevice({account: organizer});
  const {page} = device;
  await openDashboard(page);
  await openSettings(page);

  await getReminderSwitch(page, '1 day before').check();
  await expect
    .poll(() => device.getScheduledNotifications())
    .toMatchObject([{fundId, timestamp: Date.parse(`${getDate(6)}T09:00Z`)}]);
  const [oldNotification] = await device.getScheduledNotifications();
  await openEditTerms(page);
  await page.getByRole('button', {name: 'Deadline:'}).click();
  await selectCalendarDate(page, addDays(today, 9), addDays(today, 7));
  await page.getByRole('button', {name: 'Save changes'}).click();

  await expect
    .poll(() => device.getScheduledNotifications())
    .toMatchObject([{fundId, timestamp: Date.parse(`${getDate(8)}T09:00Z`)}]);
  const [newNotification] = await device.getScheduledNotifications();
  expect(newNotification.id).not.toBe(oldNotification.id);
});
