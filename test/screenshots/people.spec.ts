import {addDays} from 'date-fns/addDays';
import {toCalendarDate} from '@ledger/calendar';
import {createUuid, toGuestId} from '@ledger/ids';
import {LIMITS} from '@ledger/limits';
import {createAccount} from '../support/accounts';
import {openDashboard} from '../support/browser/steps/dashboard';
import {
  commitDrafts,
  createFund,
  createSharedFund,
  getEntryReference,
} from '../support/funds';
import {captureScreen, captureWhenVisible} from './captureScreen';
import {test} from './fixtures';
import {openTab, pressButton, pressMatchingButton} from './steps';

const LONG_NAME = 'María de los Ángeles Fernández-Etxeberri';
const LONG_FUND_NAME =
  'Repair of the roof and gutters of the old neighbourhood hall';

function createGuest(guestName: string) {
  return {memberId: toGuestId(createUuid()), guestName};
}

async function createFundWithPeople() {
  const organizer = await createAccount('Ana Torres');
  const member = await createAccount('Ben Okafor');
  const removedMember = await createAccount('Dmitri');
  const {fundId} = await createFund(organizer, {
    members: [member, removedMember],
    description: 'New tiles and gutters for the hall before the spring rain.',
    deadline: toCalendarDate(addDays(Date.now(), 5)),
  });
  const carmen = createGuest('Carmen');
  const duplicate = createGuest('Benji');
  await commitDrafts(organizer, fundId, [
    {type: 'pledge', memberId: organizer.userId, amountMinor: 500_00},
    {type: 'contribution', memberId: organizer.userId, amountMinor: 500_00},
    {type: 'pledge', memberId: member.userId, amountMinor: 600_00},
    {type: 'contribution', ...duplicate, amountMinor: 350_00},
    {type: 'pledge', ...carmen, amountMinor: 120_00},
    {type: 'contribution', ...carmen, amountMinor: 40_00},
    {type: 'contribution', memberId: removedMember.userId, amountMinor: 30_00},
    {type: 'contribution', memberId: null, amountMinor: 64_50},
    {
      type: 'settings',
      change: {
        kind: 'link',
        personId: duplicate.memberId,
        targetId: member.userId,
      },
    },
  ]);
  await organizer.call('removeMember', {fundId, userId: removedMember.userId});
  return {organizer};
}

test('members and their pages', async ({openDevice, t}) => {
  const {organizer} = await createFundWithPeople();
  const device = await openDevice({account: organizer});
  const {page} = device;
  await openDashboard(page);
  await openTab(page, t('navigation.tabs.Members'));
  await captureScreen(page, 'members-by-name');
  await page.getByRole('radio', {name: t('members.order.outstanding')}).click();
  await captureScreen(page, 'members-who-owes');
  await page.getByRole('searchbox').fill('xyz');
  await captureScreen(page, 'members-no-matches');
  await pressMatchingButton(page, t('common.clearSearch'));

  await pressMatchingButton(page, /^Ben Okafor,/);
  await captureScreen(page, 'person-member');
  await pressMatchingButton(page, t('person.promote.title'));
  await captureScreen(page, 'person-promote');
  await pressButton(page, t('common.cancel'));
  await pressMatchingButton(page, t('person.remove.title'));
  await captureScreen(page, 'person-remove');
  device.setBackendReachable(false);
  await pressMatchingButton(page, t('person.remove.confirm'));
  await captureScreen(page, 'person-error', page.getByRole('alert'));
  await pressMatchingButton(page, t('common.back'));

  await device.goOffline();
  await pressMatchingButton(page, /^Carmen,/);
  await pressMatchingButton(page, t('person.rename.title'));
  await page.getByRole('textbox').fill('Carmen Ruiz');
  await captureScreen(page, 'person-rename');
  await page
    .getByRole('button', {name: t('common.close'), exact: true})
    .click({position: {x: 1, y: 1}});
  await captureWhenVisible(
    page,
    t('navigation.discard.title'),
    'person-rename-discard',
  );
  await pressButton(page, t('navigation.discard.cancel'));
  await pressMatchingButton(page, t('common.save'));
  await pressMatchingButton(page, t('person.record'));
  await page.getByRole('textbox').first().fill('30');
  await pressMatchingButton(page, /30[.,]00/);
  await captureScreen(page, 'person-guest-offline');
  await pressMatchingButton(page, t('person.link.title'));
  await captureScreen(page, 'person-link');
  await page.getByRole('radio', {name: 'Ben Okafor'}).click();
  await captureScreen(page, 'person-link-question');
  await page
    .getByRole('button', {name: t('person.link.confirm'), exact: true})
    .click();
  await captureScreen(page, 'person-linked');
  await pressMatchingButton(page, t('person.unlink.hint'));
  await captureScreen(page, 'person-unlink');
  await pressButton(page, t('common.cancel'));
  await pressMatchingButton(page, t('common.back'));
  await captureScreen(page, 'members-pending');
});

test('a new fund', async ({openDevice, t}) => {
  const account = await createAccount('Ana');
  await createFund(account);
  const {page} = await openDevice({account});
  await openDashboard(page);
  await openTab(page, t('navigation.tabs.Members'));
  await captureScreen(page, 'members-empty');
  await pressMatchingButton(page, t('members.ownName', {name: 'Ana'}));
  await captureScreen(page, 'person-empty');
});

test('the longest names and amounts in a Broken fund', async ({
  openDevice,
  t,
}) => {
  const account = await createAccount('Ana');
  const {fundId} = await createFund(account, {
    name: LONG_FUND_NAME,
    targetMinor: LIMITS.amountMinor,
  });
  const guest = createGuest(LONG_NAME);
  const [pledge] = await commitDrafts(account, fundId, [
    {type: 'pledge', ...guest, amountMinor: LIMITS.amountMinor},
    {type: 'contribution', ...guest, amountMinor: LIMITS.amountMinor / 4},
  ]);
  await getEntryReference(pledge).update({memo: 'Altered'});
  const {page} = await openDevice({account});
  await openDashboard(page, LONG_FUND_NAME);
  await openTab(page, t('navigation.tabs.FundSettings'));
  await captureScreen(page, 'settings-longest');
  await openTab(page, t('navigation.tabs.Members'));
  await captureScreen(page, 'members-longest');
  await pressMatchingButton(page, LONG_NAME);
  await captureScreen(page, 'person-longest');
});

test('fund settings of a member, who is then promoted', async ({
  openDevice,
  t,
}) => {
  const {organizer, member, fundId} = await createSharedFund();
  const {page} = await openDevice({account: member});
  await openDashboard(page);
  await openTab(page, t('navigation.tabs.FundSettings'));
  await page.getByText(t('settings.leave.hint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-member');
  await pressMatchingButton(page, t('settings.leave.title'));
  await captureScreen(page, 'settings-leave');
  await pressButton(page, t('common.cancel'));

  await organizer.call('promoteMember', {fundId, userId: member.userId});
  await pressMatchingButton(page, t('settings.stepDown.hint'));
  await captureScreen(page, 'settings-step-down');
});

test('fund settings', async ({openDevice, t}) => {
  const {organizer} = await createFundWithPeople();
  const device = await openDevice({account: organizer});
  const {page} = device;
  await openDashboard(page);
  await openTab(page, t('navigation.tabs.FundSettings'));
  await captureScreen(page, 'settings-organizer');

  await device.goOffline();
  await pressMatchingButton(page, t('settings.terms.edit'));
  await page.getByLabel(t('createFund.fields.target')).fill('1800');
  await pressMatchingButton(page, t('createFund.edit.submit'));
  await captureScreen(page, 'settings-pending-terms');
  await page.evaluate(() =>
    window.tallypotDev.notifications.setPermission('denied'),
  );
  await page.getByRole('switch', {name: t('reminders.onTheDay')}).check();
  await captureScreen(
    page,
    'settings-unavailable-actions',
    page.getByRole('button', {name: t('settings.archive.title')}),
  );

  await device.goOnline();
  await pressMatchingButton(page, t('settings.archive.title'));
  await captureScreen(page, 'settings-archive');
  await pressMatchingButton(page, t('settings.archive.confirm'));
  await page
    .getByText(t('dashboard.archivedNotice'))
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-archived');
});
