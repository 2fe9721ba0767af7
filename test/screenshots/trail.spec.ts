import type {Page} from '@playwright/test';
import {subDays} from 'date-fns/subDays';
import type {TFunction} from 'i18next';
import {createUuid, toGuestId} from '@ledger/ids';
import {LIMITS} from '@ledger/limits';
import {createAccount} from '../support/accounts';
import {getEntryRow} from '../support/browser/steps/trail';
import {
  commitDrafts,
  createFund,
  getEntryReference,
  getFundReference,
  readEntries,
} from '../support/funds';
import {
  appendForgedEntry,
  spendWithAlteredRole,
} from '../tampering/support/tampering';
import {createTestFund} from '../tampering/support/testFund';
import {captureScreen, captureWhenVisible} from './captureScreen';
import {test} from './fixtures';
import {openTab, pressMatchingButton} from './steps';

async function seedFund() {
  const ana = await createAccount('Ana');
  const ben = await createAccount('Ben');
  const {fundId} = await createFund(ana, {members: [ben]});
  const createdAt = subDays(Date.now(), 4).getTime();
  const chidi = {
    memberId: toGuestId(createUuid()),
    guestName: 'Chidi',
    memo: 'Cash',
  };
  await commitDrafts(ana, fundId, [
    {
      type: 'settings',
      change: {kind: 'terms', targetMinor: 1800_00},
      createdAt,
    },
    {type: 'pledge', memberId: ana.userId, amountMinor: 500_00, createdAt},
    {
      type: 'contribution',
      memberId: ana.userId,
      amountMinor: 500_00,
      memo: 'Paid at the meeting',
      createdAt,
    },
    {
      type: 'contribution',
      memberId: ben.userId,
      amountMinor: 350_00,
      createdAt,
    },
    {
      type: 'spending',
      recipient: 'Hardware shop',
      amountMinor: 320_00,
      category: 'Materials',
      receiptNote: 'Receipt 4471, in the blue binder',
    },
    {type: 'contribution', ...chidi, amountMinor: 120_00},
    {type: 'contribution', ...chidi, amountMinor: 110_00, correctsSeq: 6},
  ]);
  return {ana, ben, fundId, entries: await readEntries(fundId)};
}

async function openFundTrail(page: Page, t: TFunction) {
  await pressMatchingButton(page, 'Roof repair');
  await openTab(page, t('navigation.tabs.Trail'));
}

test('trail', async ({openDevice, t}) => {
  const {ana, ben, fundId} = await seedFund();
  const {page} = await openDevice({account: ana});
  await openFundTrail(page, t);
  await commitDrafts(ben, fundId, [
    {
      type: 'contribution',
      memberId: ben.userId,
      amountMinor: 40_00,
      memo: 'Bake sale',
    },
  ]);
  await captureWhenVisible(page, 'Bake sale', 'trail-entries');

  await pressMatchingButton(page, t('trail.filters.person'));
  await captureScreen(page, 'trail-person-filter');
  await page.getByRole('radio', {name: 'Chidi'}).click();
  await pressMatchingButton(page, t('trail.search'));
  await page.getByRole('searchbox').fill('cash');
  await captureScreen(page, 'trail-search');
  await page.getByRole('searchbox').fill('tiles');
  await captureWhenVisible(page, t('trail.noMatchTitle'), 'trail-no-match');
});

test('empty trail and longest values', async ({openDevice, t}) => {
  const account = await createAccount(
    'María Guadalupe Fernández de Santamarina',
  );
  const {fundId} = await createFund(account);
  const {page} = await openDevice({account});
  await openFundTrail(page, t);
  await captureWhenVisible(page, t('trail.emptyTitle'), 'trail-empty');

  const {amountMinor} = LIMITS;
  await commitDrafts(account, fundId, [
    {
      type: 'pledge',
      memberId: toGuestId(createUuid()),
      guestName: 'W'.repeat(40),
      amountMinor,
    },
    {
      type: 'spending',
      recipient: 'Builders '.repeat(9),
      receiptNote: 'Tiles. '.repeat(40),
      amountMinor,
    },
  ]);
  await captureWhenVisible(page, 'Builders', 'trail-longest');
  await getEntryRow(page, 2).click();
  await captureScreen(page, 'entry-detail-longest');
});

test('drafts', async ({openDevice, t}) => {
  const {ana, fundId} = await seedFund();
  const device = await openDevice({account: ana});
  const {page} = device;
  await openFundTrail(page, t);
  await getEntryRow(page, 8).waitFor();
  await device.goOffline();
  for (const seq of [4, 5]) {
    await getEntryRow(page, seq).click();
    await pressMatchingButton(page, t('entryDetail.reverse'));
    await page.getByRole('textbox').fill('Recorded twice');
    await pressMatchingButton(page, t('entryDetail.reverseConfirm'));
    await pressMatchingButton(page, t('common.back'));
    await commitDrafts(ana, fundId, [{type: 'reversal', reversesSeq: seq}]);
  }
  await page
    .getByText(t('entryDetail.reversalSaved'))
    .waitFor({state: 'hidden'});
  await captureScreen(page, 'trail-pending');
  await getEntryRow(page, 5).click();
  await captureWhenVisible(
    page,
    t('entryDetail.reversalState.pending'),
    'entry-detail-reversal-pending',
  );
  await pressMatchingButton(page, t('common.back'));

  await openTab(page, t('navigation.tabs.Dashboard'));
  await page
    .getByRole('button', {
      name: t('common.integrityStatus.pending'),
      exact: true,
    })
    .click();
  await captureScreen(page, 'integrity-pending');
  await pressMatchingButton(page, t('common.back'));

  await openTab(page, t('navigation.tabs.Trail'));
  await device.goOnline();
  await captureWhenVisible(page, t('trail.drafts.delete'), 'trail-failed');
  await pressMatchingButton(page, t('trail.drafts.deleteAll', {count: 2}));
  await captureScreen(page, 'trail-delete-drafts');
});

test('entry detail', async ({openDevice, t}) => {
  const {ana, entries} = await seedFund();
  const {page} = await openDevice({account: ana});
  await openFundTrail(page, t);
  for (const [seq, state] of [
    [1, 'settings'],
    [6, 'corrected'],
    [7, 'reversal'],
  ] as const) {
    await getEntryRow(page, seq).click();
    await captureScreen(page, `entry-detail-${state}`);
    await pressMatchingButton(page, t('common.back'));
  }
  await getEntryRow(page, 5).click();
  await captureScreen(page, 'entry-detail-spending');
  await pressMatchingButton(page, t('entryDetail.reverse'));
  await captureScreen(page, 'entry-detail-reverse');
  await pressMatchingButton(page, t('common.close'));

  await getEntryReference(entries[4]).update({amountMinor: 520_00});
  await captureScreen(
    page,
    'entry-detail-mismatch',
    page.getByText(t('entryDetail.mismatch')),
  );
  await getEntryReference(entries[4]).delete();
  await captureWhenVisible(
    page,
    t('entryDetail.missingTitle'),
    'entry-detail-deleted',
  );
});

test('report of an intact fund', async ({openDevice, t}) => {
  const {ana} = await seedFund();
  const device = await openDevice({account: ana});
  const {page} = device;
  await pressMatchingButton(page, 'Roof repair');
  await page
    .getByRole('button', {
      name: t('common.integrityStatus.verified'),
      exact: true,
    })
    .click();
  await captureWhenVisible(page, t('integrity.verified'), 'integrity-verified');

  const runningCapture = captureWhenVisible(
    page,
    t('integrity.recheckState.running'),
    'integrity-rechecking',
  );
  await device.delayFirestoreUntil(runningCapture);
  await pressMatchingButton(page, t('integrity.recheck'));
  await runningCapture;
  await captureWhenVisible(
    page,
    t('integrity.recheckState.finished'),
    'integrity-rechecked',
  );

  await device.setBackendReachable(false);
  await pressMatchingButton(page, t('integrity.recheck'));
  await captureWhenVisible(
    page,
    t('integrity.recheckState.failed'),
    'integrity-recheck-failed',
  );
  await device.goOffline();
  await captureWhenVisible(
    page,
    t('integrity.recheckState.offline'),
    'integrity-offline',
  );
});

test('report of a Broken fund', async ({openDevice, t}) => {
  const {ana, ben, fundId, entries} = await seedFund();
  const {page} = await openDevice({account: ana});
  await page
    .getByRole('button', {name: t('common.integrityStatus.verified')})
    .waitFor();
  await openFundTrail(page, t);

  await getEntryReference(entries[4]).update({amountMinor: 520_00});
  await captureWhenVisible(page, t('navigation.broken'), 'trail-broken');
  await pressMatchingButton(page, t('navigation.broken'));
  await captureWhenVisible(page, t('integrity.current'), 'integrity-changed');

  const {page: newPage} = await openDevice({account: ben});
  await pressMatchingButton(newPage, 'Roof repair');
  await pressMatchingButton(newPage, t('navigation.broken'));
  await captureWhenVisible(
    newPage,
    t('integrity.noOriginal'),
    'integrity-new-phone',
  );

  await getEntryReference(entries[4]).delete();
  await captureWhenVisible(page, t('integrity.kinds.gap'), 'integrity-deleted');

  await getFundReference(fundId).update({
    targetMinor: 900_00,
    status: 'archived',
  });
  await getEntryReference(entries[4]).set(entries[4]);
  await captureWhenVisible(
    page,
    t('integrity.causes.terms'),
    'integrity-terms',
  );

  await getFundReference(fundId).update({
    targetMinor: 1800_00,
    status: 'active',
  });
  await page.getByText(t('integrity.verified')).waitFor();
  await getFundReference(fundId).delete();
  await captureWhenVisible(
    page,
    t('integrity.causes.vanished'),
    'integrity-vanished',
  );
  await pressMatchingButton(page, t('integrity.forget.action'));
  await captureScreen(page, 'integrity-forget');
});

test('report of a forbidden entry', async ({openDevice, t}) => {
  const fund = await createTestFund();
  await spendWithAlteredRole(fund);
  const {page} = await openDevice({account: fund.organizer});
  await pressMatchingButton(page, 'Roof repair');
  await pressMatchingButton(page, t('navigation.broken'));
  await captureWhenVisible(
    page,
    t('integrity.advice.forbidden'),
    'integrity-forbidden',
  );
});

test('report of a forged entry', async ({openDevice, t}) => {
  const fund = await createTestFund();
  await appendForgedEntry(fund);
  const {page} = await openDevice({account: fund.organizer});
  await pressMatchingButton(page, 'Roof repair');
  await pressMatchingButton(page, t('navigation.broken'));
  await captureWhenVisible(
    page,
    t('integrity.advice.unsealed'),
    'integrity-forged',
  );
});
