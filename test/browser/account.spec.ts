import {Timestamp} from 'firebase-admin/firestore';
import {DEVELOPMENT_KEYS} from '../../dev/backend/settings';
import {fetchMail, fetchSignInCode} from '../../dev/inbox/mail';
import {computeHmac} from '../../functions/src/common/hmac';
import {getSignInCodeRef} from '../../functions/src/firestore/references';
import {createAccount} from '../support/accounts';
import {adminAuth, adminFirestore} from '../support/admin';
import {expect, test} from '../support/browser/fixtures';
import {
  requestSignInCode,
  selectDrawerItem,
  signIn,
} from '../support/browser/steps/account';
import {confirmDialog} from '../support/browser/steps/common';
import {openDashboard} from '../support/browser/steps/dashboard';
import {recordEntry} from '../support/browser/steps/entryForm';
import {createUniqueAddress} from '../support/createUniqueAddress';
import {createFund, readEntries} from '../support/funds';
import {ports} from '../support/ports';

function expireSignInCode(email: string) {
  const emailHash = computeHmac(DEVELOPMENT_KEYS.SIGN_IN_CODE_KEY, [
    'email',
    email,
  ]);
  return getSignInCodeRef(adminFirestore, emailHash).update({
    expiresAt: Timestamp.fromMillis(0),
  });
}

test('a refused code shows its reason inline', async ({openDevice}) => {
  const email = createUniqueAddress();
  const {page} = await openDevice();
  await requestSignInCode(page, email);
  const code = await fetchSignInCode(ports, email);

  await page.getByLabel('Sign-in code').fill('000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');

  await expireSignInCode(email);
  await page.getByLabel('Sign-in code').fill(code);
  await expect(page.getByRole('alert')).toContainText('That code has expired');
});

test('resend unlocks after 30 seconds', async ({openDevice}) => {
  const sentAt = Date.now();
  const {page} = await openDevice({fixedTime: sentAt});
  await requestSignInCode(page, createUniqueAddress());

  await page.clock.setFixedTime(sentAt + 29_000);
  await expect(
    page.getByRole('button', {name: 'Resend code in 1 s'}),
  ).toBeDisabled();

  await page.clock.setFixedTime(sentAt + 30_000);
  await expect(page.getByRole('button', {name: 'Resend code'})).toBeEnabled();
});

test('the chosen language survives a restart and applies to the sign-in mail', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const device = await openDevice({account});
  const {page} = device;
  await selectDrawerItem(page, 'Profile');
  await page.getByRole('radio', {name: 'Español'}).click();
  await page.getByRole('button', {name: 'Cerrar sesión'}).click();
  await confirmDialog(page, 'Cerrar sesión');
  await page.getByLabel('Correo electrónico').waitFor();
  await device.restartApp();

  await page.getByLabel('Correo electrónico').fill(account.email);
  await page.getByRole('button', {name: 'Enviar código'}).click();
  await page.getByLabel('Código de acceso').waitFor();

  const [mail] = await fetchMail(ports, account.email);
  expect(mail.subject).toContain('código');
});

test('a new display name reaches the join preview', async ({openDevice}) => {
  const account = await createAccount('Ana');
  const invitee = await createAccount('Ben');
  const {inviteCode} = await createFund(account);
  const {page} = await openDevice({account});
  await selectDrawerItem(page, 'Profile');

  await page.getByLabel('Your name').fill(' Ana Ruiz ');
  await page.getByRole('button', {name: 'Save name'}).click();

  await expect
    .poll(() => invitee.call('joinFund', {code: inviteCode, step: 'preview'}))
    .toMatchObject({organizerName: 'Ana Ruiz'});
});

test('account deletion leads a last organizer to the members of that fund', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await createFund(account);
  const {page} = await openDevice({account});
  await page.getByText('Verified').waitFor();
  await selectDrawerItem(page, 'Profile');

  await page.getByRole('button', {name: 'Delete account'}).click();
  await page.getByRole('button', {name: 'Roof repair'}).click();

  await expect(
    page.getByRole('tab', {name: 'Members', selected: true}),
  ).toBeVisible();
});

test('account deletion warns about memos, then erases the sign-in', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const {page} = await openDevice({account});
  await selectDrawerItem(page, 'Profile');

  await page.getByRole('button', {name: 'Delete account'}).click();
  await expect(page.getByRole('dialog')).toContainText('memos stay');
  await confirmDialog(page, 'Delete account');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect(adminAuth.getUser(account.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('a draft that is unsent at sign-out is sent when the account returns', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const {fundId} = await createFund(account);
  const device = await openDevice({account});
  const {page} = device;
  await openDashboard(page);
  await device.goOffline();
  await recordEntry(page, 'pledge', {amount: '40', person: 'Ana'});

  await selectDrawerItem(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('stays on this phone');
  await confirmDialog(page, 'Sign out');
  await page.getByLabel('E-mail address').waitFor();
  await device.goOnline();
  await signIn(page, account.email);

  await expect
    .poll(() => readEntries(fundId))
    .toMatchObject([{amountMinor: 40_00}]);
});
