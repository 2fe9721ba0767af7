import {createUuid, toGuestId} from '@ledger/ids';
import {expect, test} from '../support/browser/fixtures';
import {goBack} from '../support/browser/steps/common';
import {openDashboard} from '../support/browser/steps/dashboard';
import {
  fillEntryForm,
  submitEntryForm,
} from '../support/browser/steps/entryForm';
import {
  getPersonRow,
  getPersonRows,
  linkPerson,
  openMembers,
  openPerson,
  renamePerson,
  searchPeople,
} from '../support/browser/steps/members';
import {confirmAction, getActionRow} from '../support/browser/steps/settings';
import {getEntryRows} from '../support/browser/steps/trail';
import {commitDrafts, createSharedFund} from '../support/funds';

/** Ana organizes, Ben owes 50, the guest Zoë owes 80, and 25 came from nobody. */
async function createFundWithPeople() {
  const {fundId, organizer, member} = await createSharedFund();
  const guest = {memberId: toGuestId(createUuid()), guestName: 'Zoë'};
  await commitDrafts(organizer, fundId, [
    {type: 'pledge', memberId: member.userId, amountMinor: 200_00},
    {type: 'contribution', memberId: member.userId, amountMinor: 150_00},
    {type: 'pledge', ...guest, amountMinor: 100_00},
    {type: 'contribution', ...guest, amountMinor: 20_00},
    {type: 'contribution', memberId: null, amountMinor: 25_00},
  ]);
  return {organizer, member};
}

test('accounts for everything that was collected', async ({openDevice}) => {
  const {member} = await createFundWithPeople();
  const {page} = await openDevice({account: member});
  await openDashboard(page);

  await openMembers(page);

  await expect(
    page.getByRole('group', {name: 'Collected', exact: true}),
  ).toContainText('€195.00');
  await expect(getPersonRow(page, 'Ana')).toHaveAccessibleName(
    'Ana, Organizer, Collected €0.00',
  );
  await expect(getPersonRow(page, 'Ben (you)')).toHaveAccessibleName(
    'Ben (you), Member, Pledged €200.00, Collected €150.00, Owes €50.00',
  );
  await expect(getPersonRow(page, 'Zoë')).toHaveAccessibleName(
    'Zoë, Without the app, Pledged €100.00, Collected €20.00, Owes €80.00',
  );
  await expect(
    page.getByRole('group', {name: 'Nobody in particular'}),
  ).toContainText('€25.00');
});

test('records for a person found by search', async ({openDevice}) => {
  const {organizer} = await createFundWithPeople();
  const {page} = await openDevice({account: organizer});
  await openDashboard(page);
  await openMembers(page);
  await searchPeople(page, 'zoe');
  await expect(getPersonRows(page)).toHaveCount(1);
  await getPersonRows(page).click();

  await page.getByRole('button', {name: 'Record for this person'}).click();
  await fillEntryForm(page, {amount: '30'});
  await submitEntryForm(page);

  await expect(getEntryRows(page)).toHaveCount(3);
  await expect(page.getByRole('group', {name: 'Outstanding'})).toHaveText(
    'Outstanding€50.00',
  );
});

test('a member can manage people only once promoted', async ({openDevice}) => {
  const {organizer, member} = await createFundWithPeople();
  const {page: memberPage} = await openDevice({account: member});
  await openDashboard(memberPage);
  await openPerson(memberPage, 'Ana');
  await expect(memberPage.getByText('No entries yet')).toBeVisible();
  await expect(getActionRow(memberPage, 'Remove from fund')).toBeHidden();
  const {page} = await openDevice({account: organizer});
  await openDashboard(page);
  await openPerson(page, 'Ben');

  await confirmAction(page, 'Make organizer');

  await expect(getActionRow(memberPage, 'Remove from fund')).toBeVisible();
});

test('keeps a removed member listed with their totals', async ({
  openDevice,
}) => {
  const {organizer} = await createFundWithPeople();
  const {page} = await openDevice({account: organizer});
  await openDashboard(page);
  await openPerson(page, 'Ben');

  await confirmAction(page, 'Remove from fund');
  await goBack(page);

  await expect(getPersonRow(page, 'Ben')).toHaveAccessibleName(
    'Ben, No longer in the fund, Pledged €200.00, Collected €150.00, Owes €50.00',
  );
});

test('renames a guest offline and syncs the change later', async ({
  openDevice,
}) => {
  const {organizer} = await createFundWithPeople();
  const device = await openDevice({account: organizer});
  const {page} = device;
  await openDashboard(page);
  await openPerson(page, 'Zoë');
  await device.goOffline();

  await renamePerson(page, 'Zoë Adams');
  await expect(page.getByRole('heading', {name: 'Zoë Adams'})).toBeVisible();
  await device.goOnline();

  await expect(getEntryRows(page)).toHaveCount(3);
  await expect(page.getByText('Former nameZoë', {exact: true})).toBeVisible();
});

test('merges the totals of a guest into a member until unlinked', async ({
  openDevice,
}) => {
  const {organizer} = await createFundWithPeople();
  const {page} = await openDevice({account: organizer});
  await openDashboard(page);
  await openPerson(page, 'Zoë');

  await linkPerson(page, 'Ben');
  await goBack(page);

  await expect(getPersonRow(page, 'Ben')).toHaveAccessibleName(
    'Ben, Member, Pledged €300.00, Collected €170.00, Owes €130.00, Also Zoë',
  );
  await expect(getPersonRow(page, 'Zoë')).toBeHidden();

  await getPersonRow(page, 'Ben').click();
  await page.getByRole('button', {name: 'Linked name'}).click();
  await confirmAction(page, 'Unlink');

  await expect(page.getByRole('group', {name: 'Outstanding'})).toHaveText(
    'Outstanding€80.00',
  );
});
