import {RESEND_DELAY_SECONDS} from '@ledger/api';
import {fetchSignInCode} from '../../dev/inbox/mail';
import {createAccount} from '../support/accounts';
import {confirmDialog} from '../support/browser/steps/common';
import {createUniqueAddress} from '../support/createUniqueAddress';
import {createFund} from '../support/funds';
import {ports} from '../support/ports';
import {captureScreen, captureWhenVisible} from './captureScreen';
import {test} from './fixtures';
import {FIRESTORE_REQUESTS, pressButton} from './steps';

test('sign-in', async ({openDevice, t}) => {
  const email = createUniqueAddress();
  const device = await openDevice();
  const {page} = device;
  await page.getByLabel(t('signIn.emailLabel')).waitFor();
  await captureScreen(page, 'sign-in-empty');

  device.setBackendReachable(false);
  await page.getByLabel(t('signIn.emailLabel')).fill(email);
  await pressButton(page, t('signIn.sendCode'));
  await page.getByText(t('errors.request.unreachable')).waitFor();
  await captureScreen(page, 'sign-in-unreachable');

  device.setBackendReachable(true);
  await pressButton(page, t('signIn.sendCode'));
  const codeField = page.getByLabel(t('signIn.code.label'));
  await codeField.waitFor();
  await captureScreen(page, 'sign-in-code');

  await codeField.fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-wrong-code');

  await page
    .getByRole('button', {name: t('signIn.code.resend'), exact: true})
    .click({timeout: 2 * RESEND_DELAY_SECONDS * 1000});
  await page.getByText(t('signIn.code.resent')).waitFor();
  await captureScreen(page, 'sign-in-code-resent');

  await page.route(FIRESTORE_REQUESTS, route => route.abort());
  await codeField.fill(await fetchSignInCode(ports, email));
  await page.getByText(t('signIn.name.loading')).waitFor();
  await page.getByText(t('signIn.code.resent')).waitFor({state: 'hidden'});
  await captureScreen(page, 'choose-name-loading');

  await device.goOffline();
  await captureScreen(page, 'choose-name-offline');

  await page.unroute(FIRESTORE_REQUESTS);
  await device.goOnline();
  await page.getByLabel(t('profile.displayName')).waitFor();
  await captureScreen(page, 'choose-name-empty');
});

test('sign-in from an invite link', async ({openDevice, t}) => {
  const device = await openDevice();
  await device.restartApp('tallypot://join/042913');
  await captureWhenVisible(
    device.page,
    t('signIn.inviteWaiting'),
    'sign-in-invited',
  );
});

test('profile', async ({openDevice, t}) => {
  const account = await createAccount(
    'María de los Ángeles Fernández Etxeberri',
  );
  const {fundId} = await createFund(account);
  const {page} = await openDevice({account});
  await page.getByText(t('common.integrityStatus.verified')).waitFor();
  await pressButton(page, t('common.openMenu'));
  await pressButton(page, t('navigation.drawer.profile'));
  await captureScreen(page, 'profile-default');

  await pressButton(page, t('profile.deletion.action'));
  await captureScreen(page, 'profile-last-organizer');

  await pressButton(page, t('common.close'));
  await account.call('archiveFund', {fundId});
  await page.getByText(t('fundList.readOnly')).waitFor({state: 'attached'});
  await pressButton(page, t('profile.deletion.action'));
  await captureScreen(page, 'profile-delete');

  await pressButton(page, t('common.cancel'));
  await page.getByLabel(t('profile.displayName')).fill('María');
  await captureWhenVisible(page, t('profile.saveName'), 'profile-name-edited');

  // An unhandled route leaves the request pending.
  await page.route('**/deleteAccount', () => undefined);
  await pressButton(page, t('profile.deletion.action'));
  await confirmDialog(page, t('profile.deletion.action'));
  await captureWhenVisible(
    page,
    t('profile.deletion.inProgress'),
    'profile-deleting',
  );
});

test('fund list before its first load', async ({openDevice, t}) => {
  const {inviteCode} = await createFund(await createAccount());
  const device = await openDevice({account: await createAccount('Ben')});
  const {page} = device;
  await page.getByText(t('fundList.emptyTitle')).waitFor();
  await page.route(FIRESTORE_REQUESTS, route => route.abort());
  await device.restartApp();
  await page.getByText(t('fundList.loading')).waitFor();
  await captureScreen(page, 'fund-list-loading');
  await captureWhenVisible(
    page,
    t('errors.slowServer'),
    'fund-list-slow-server',
  );

  await device.goOffline();
  await captureScreen(page, 'fund-list-offline-empty');

  await device.goOnline();
  await page.evaluate(
    url => window.tallypotDev.links.openLink(url),
    `tallypot://join/${inviteCode}`,
  );
  await pressButton(page, t('common.confirm'));
  await page.getByLabel(t('invite.code')).waitFor({state: 'detached'});
  await pressButton(page, t('common.back'));
  await page.getByText(t('fundList.downloadWaiting')).waitFor();
  await captureScreen(page, 'fund-list-downloading');
});
