import {createUuid, toGuestId} from '@ledger/ids';
import {createAccount} from '../support/accounts';
import {expect, test} from '../support/browser/fixtures';
import {
  goBack,
  readLabelsInDisplayOrder,
} from '../support/browser/steps/common';
import {
  expectTotals,
  getIntegrityBadge,
  getTotal,
  openNewFund,
  openOverview,
} from '../support/browser/steps/dashboard';
import {
  correctEntry,
  fillEntryForm,
  getEntryField,
  getPersonPicker,
  openEntryForm,
  openPersonPicker,
  pickPerson,
  saveAndAddAnother,
  submitEntryForm,
} from '../support/browser/steps/entryForm';
import {joinByCode} from '../support/browser/steps/funds';
import {
  getPersonRow,
  getPersonRows,
  linkPerson,
  openMembers,
  sortByOutstanding,
} from '../support/browser/steps/members';
import {openEditTerms, openSettings} from '../support/browser/steps/settings';
import {
  getEntryRows,
  openTrail,
  searchTrail,
} from '../support/browser/steps/trail';
import {readEntries} from '../support/funds';

// Amounts are euros in multiples of 0.25, which floating point adds exactly.
const CONTRIBUTIONS: Record<string, number> = {
  Rosa: 20,
  Omar: 15,
  Zoë: 25,
  Chidi: 30.5,
  Mei: 10,
  Ivan: 50,
  Fatima: 40,
  Kofi: 12.25,
  Lena: 35,
  Diego: 5,
  Priya: 60,
  Tomás: 22,
  Yuki: 18,
  Amir: 45,
  Grace: 7.75,
  Noah: 20,
  Sofia: 55,
  Jamal: 16,
  Elif: 28,
  Pavel: 9.5,
  Hana: 32,
  Luca: 14,
  Nia: 70,
  Sven: 11,
  Leila: 26,
  Mateo: 38,
  Aiko: 6,
  Kwame: 48,
  Ines: 21,
  Viktor: 13,
};
const PLEDGES: Record<string, number> = {
  Rosa: 100,
  Zoë: 60,
  Ivan: 50,
  Noah: 30,
  Nia: 40,
};
const NAMES = Object.keys(CONTRIBUTIONS);
const ONLINE_NAMES = NAMES.slice(0, 15);
const OFFLINE_NAMES = NAMES.slice(15);
const TYPED_CONTRIBUTIONS: Record<string, number> = {
  ...CONTRIBUTIONS,
  Zoë: 250,
};
const RAISED_TARGET = 2000;

// The expected values use none of the app's arithmetic or formatting.
const formatEuros = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'EUR',
}).format;

function sumAmounts(amounts: number[]) {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

function formatTypedTotal(names: string[]) {
  return formatEuros(sumAmounts(names.map(name => TYPED_CONTRIBUTIONS[name])));
}

function computeOutstanding(name: string) {
  return Math.max(0, (PLEDGES[name] ?? 0) - CONTRIBUTIONS[name]);
}

function computeExpectedTotals() {
  const collected = sumAmounts(Object.values(CONTRIBUTIONS));
  return {
    Target: formatEuros(RAISED_TARGET),
    Pledged: formatEuros(sumAmounts(Object.values(PLEDGES))),
    Collected: formatEuros(collected),
    Spent: formatEuros(0),
    Remaining: formatEuros(collected),
    'Outstanding pledges': formatEuros(
      sumAmounts(NAMES.map(computeOutstanding)),
    ),
    'Still to raise': formatEuros(RAISED_TARGET - collected),
  };
}

function formatPersonTotals(name: string) {
  const outstanding = computeOutstanding(name);
  return [
    name in PLEDGES && `Pledged ${formatEuros(PLEDGES[name])}`,
    `Collected ${formatEuros(CONTRIBUTIONS[name])}`,
    outstanding > 0 && `Owes ${formatEuros(outstanding)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function formatGuestLabel(name: string) {
  return `${name}, Without the app, ${formatPersonTotals(name)}`;
}

test("A treasurer's day", async ({openDevice}) => {
  test.slow();
  const {page, device, fundId, inviteCode} = await openNewFund(
    openDevice,
    Object.entries(PLEDGES).map(([guestName, amount]) => ({
      type: 'pledge',
      memberId: toGuestId(createUuid()),
      guestName,
      amountMinor: amount * 100,
    })),
  );

  async function enterContribution(name: string) {
    await pickPerson(page, name);
    await expect(getEntryField(page, 'Amount')).toBeFocused();
    await fillEntryForm(page, {amount: String(TYPED_CONTRIBUTIONS[name])});
  }

  async function recordContributions(names: string[]) {
    for (const name of names) {
      await enterContribution(name);
      await saveAndAddAnother(page);
      await expect(getPersonPicker(page)).toContainText(
        `Saved: ${formatEuros(TYPED_CONTRIBUTIONS[name])} from ${name}`,
      );
    }
  }

  await test.step('take 15 contributions', async () => {
    await openEntryForm(page, 'contribution');
    await openPersonPicker(page);
    await recordContributions(ONLINE_NAMES);
    // The form hides the dashboard, so the sync is observed in storage.
    const headSeq = Object.keys(PLEDGES).length + ONLINE_NAMES.length;
    await expect
      .poll(() => device.readStorageAsText())
      .toContain(`"headSeq":${headSeq}`);
  });

  await test.step('lose the network and take 15 more', async () => {
    await device.goOffline();
    await recordContributions(OFFLINE_NAMES.slice(0, -1));
    await enterContribution(OFFLINE_NAMES.at(-1)!);
    await submitEntryForm(page);

    await expect(getIntegrityBadge(page, 'Pending sync')).toBeVisible();
    await expect(getTotal(page, 'Collected')).toHaveAccessibleName(
      `Collected: ${formatTypedTotal(ONLINE_NAMES)}, ${formatTypedTotal(NAMES)} incl. pending`,
    );
  });

  await test.step('correct the mistyped amount, then reconnect', async () => {
    await openTrail(page);
    await searchTrail(page, 'zoe');
    await getEntryRows(page).filter({hasText: '+€250.00'}).click();
    await correctEntry(page, {amount: '25'});
    await device.goOnline();

    await expect(
      page.getByRole('button', {name: 'Correction in #37'}),
    ).toContainText('€25.00');
    const entries = await readEntries(fundId);
    const {seq, memberId} = entries.find(
      entry => entry.amountMinor === 250_00,
    )!;
    expect(entries.slice(-2)).toMatchObject([
      {type: 'reversal', reversesSeq: seq},
      {amountMinor: 25_00, memberId, payload: {correctsSeq: seq}},
    ]);
    await goBack(page);
  });

  await test.step('raise the target', async () => {
    await openSettings(page);
    await openEditTerms(page);
    await page.getByLabel('Target amount').fill('2 000');
    await page.getByRole('button', {name: 'Save changes'}).click();
    await openOverview(page);

    await expectTotals(page, computeExpectedTotals());
    expect((await readEntries(fundId)).at(-1)?.payload).toEqual({
      kind: 'terms',
      targetMinor: RAISED_TARGET * 100,
    });
  });

  await test.step('find who still owes, and remind the first', async () => {
    await openMembers(page);
    await sortByOutstanding(page);

    await expect(page.getByText('3 people still owe')).toBeVisible();
    await expect
      .poll(async () =>
        (await readLabelsInDisplayOrder(getPersonRows(page))).slice(0, 3),
      )
      .toEqual(['Rosa', 'Zoë', 'Noah'].map(formatGuestLabel));
    await getPersonRow(page, 'Rosa').click();
    await page.getByRole('button', {name: 'Send a reminder'}).click();
    expect((await device.takeSharedItem()).text).toMatch(
      /^Hi Rosa, .* €80\.00 is still open/,
    );
  });

  // Tall enough for Members to render every row.
  const {page: memberPage} = await openDevice({
    account: await createAccount('Rosa Díaz'),
    height: 3200,
  });

  await test.step('link a giver to the account with which she joins', async () => {
    await joinByCode(memberPage, inviteCode);
    await expect(getIntegrityBadge(memberPage, 'Verified')).toBeVisible();
    const earlierEntries = await readEntries(fundId);

    await linkPerson(page, 'Rosa Díaz');

    await expect
      .poll(() => readEntries(fundId))
      .toMatchObject([...earlierEntries, {payload: {kind: 'link'}}]);
    await goBack(page);
    await openOverview(page);
  });

  await test.step('her device shows the totals of every person', async () => {
    await openMembers(memberPage);

    await expect
      .poll(async () =>
        (await readLabelsInDisplayOrder(getPersonRows(memberPage))).sort(),
      )
      .toEqual(
        [
          'Ana, Organizer, Collected €0.00',
          `Rosa Díaz (you), Member, ${formatPersonTotals('Rosa')}, Also Rosa`,
          ...NAMES.filter(name => name !== 'Rosa').map(formatGuestLabel),
        ].sort(),
      );
    await openOverview(memberPage);
  });

  await test.step('both devices show the same verified totals', async () => {
    for (const devicePage of [page, memberPage]) {
      await expectTotals(devicePage, computeExpectedTotals());
      await expect(getIntegrityBadge(devicePage, 'Verified')).toBeVisible();
    }
  });
});
