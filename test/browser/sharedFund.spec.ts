import {expect, test} from '../support/browser/fixtures';
import {signIn} from '../support/browser/steps/account';
import {goBack} from '../support/browser/steps/common';
import {
  expectTotals,
  getIntegrityBadge,
} from '../support/browser/steps/dashboard';
import {
  fillNewFund,
  joinByCode,
  submitNewFund,
} from '../support/browser/steps/funds';
import {
  recordSharedEntries,
  SHARED_ENTRY_TOTALS,
} from '../support/browser/steps/sharedFund';
import {expectBalances, openTrail} from '../support/browser/steps/trail';
import {createUniqueAddress} from '../support/createUniqueAddress';

test('Two people sign in, share a fund and see one verified trail', async ({
  openDevice,
}) => {
  // Other tests run with reduced motion.
  const {page: organizerPage} = await openDevice({
    reducedMotion: 'no-preference',
  });
  const {page: memberPage} = await openDevice();

  await test.step('both sign in with mailed codes', async () => {
    await signIn(organizerPage, createUniqueAddress(), 'Ana');
    await signIn(memberPage, createUniqueAddress(), 'Ben');
  });

  const inviteCode = await test.step('Ana creates the fund', async () => {
    await fillNewFund(organizerPage, {
      name: 'Roof repair',
      target: '1,500.00',
      currency: 'EUR',
    });
    const code = await submitNewFund(organizerPage);
    await goBack(organizerPage);
    return code;
  });

  await test.step('Ben joins with the code, pasted with spaces', async () => {
    await joinByCode(memberPage, [...inviteCode].join(' '));
  });

  await test.step('Ben pledges and contributes, and Ana spends', async () => {
    await recordSharedEntries(organizerPage, memberPage);
  });

  await test.step('both see the same record without reloading', async () => {
    for (const page of [organizerPage, memberPage]) {
      await expectTotals(page, SHARED_ENTRY_TOTALS);
      await expect(getIntegrityBadge(page, 'Verified')).toBeVisible();
      await openTrail(page);
      await expectBalances(page, ['€0.00', '€150.00', '€50.00']);
    }
  });
});
