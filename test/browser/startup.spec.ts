import {createAccount} from '../support/accounts';
import {expect, test} from '../support/browser/fixtures';
import {createFund} from '../support/funds';

test('lists a fund that the account has joined', async ({openDevice}) => {
  const member = await createAccount('Ben');
  await createFund(await createAccount('Ana'), {members: [member]});

  const {page} = await openDevice({account: member});

  await expect(page.getByText('Roof repair').first()).toBeVisible();
});

test('lists a cached fund after a cold start offline', async ({openDevice}) => {
  const account = await createAccount();
  await createFund(account);
  const device = await openDevice({account});
  await expect.poll(() => device.readStorageAsText()).toContain('Roof repair');

  await device.goOffline();
  await device.restartApp();

  await expect(device.page.getByText('Roof repair').first()).toBeVisible();
});
