import {writeFileSync} from 'node:fs';
import Papa from 'papaparse';
import type {Device} from '../support/browser/Device';
import {expect, test} from '../support/browser/fixtures';
import {getDetailRow, goBack} from '../support/browser/steps/common';
import {
  expectTotals,
  getIntegrityBadge,
  openDashboard,
  openOverview,
} from '../support/browser/steps/dashboard';
import {recordEntry} from '../support/browser/steps/entryForm';
import {
  completeImport,
  getPreviewRow,
  openExport,
  openImport,
  pickSheet,
  previewList,
  takeExport,
} from '../support/browser/steps/exchange';
import {confirmAction} from '../support/browser/steps/settings';
import {getBrokenBanner} from '../support/browser/steps/trail';
import {extractText} from '../support/extractText';
import {
  commitDrafts,
  createSharedFund,
  getEntryReference,
  readEntries,
} from '../support/funds';
import {runVerify} from '../support/runVerify';

const EXPORT_NAMES = [
  'Share update',
  'Statement',
  'Spreadsheet',
  'Record file',
] as const;

const CHAT_LIST = `*Roof collection*
1. ben - 150 ✅
2. Shop 14 - 500
3. Chidi 30.50
Total 680.50`;

const SHEET = `Date;Type;Name;Amount;Memo;Category
2026-12-13;Pledge;Ben;200,00;;
2026-12-14;Contribution;chidi;20,00;=1+1;
2026-12-15;Spending;Hardware shop;320,25;Tiles;Materials`;

function verifyRecord(text: string) {
  const filePath = test.info().outputPath('record.json');
  writeFileSync(filePath, text);
  const {status, stdout, stderr} = runVerify(filePath, '--json');
  return {exitCode: status, stderr, ...JSON.parse(stdout)};
}

function sumCsvColumn(csv: string, header: string) {
  const {data} = Papa.parse<Record<string, string>>(csv, {
    header: true,
    skipEmptyLines: true,
  });
  return data.reduce((sum, row) => sum + Number(row[header]), 0);
}

async function createFundWithContribution() {
  const {fundId, member} = await createSharedFund();
  const [entry] = await commitDrafts(member, fundId, [
    {type: 'contribution', memberId: member.userId, amountMinor: 150_00},
  ]);
  return {member, entry};
}

test('The record goes out and comes in', async ({openDevice}) => {
  const {fundId, organizer} = await createSharedFund();
  const device = await openDevice({account: organizer});
  const {page} = device;
  await openDashboard(page);

  await test.step('paste a chat list', async () => {
    await openImport(page);
    await previewList(page, CHAT_LIST);
    await expect(getDetailRow(page, '3 contributions')).toContainText(
      '€680.50',
    );
    await expect(getPreviewRow(page, 'Shop 14')).toContainText('+€500.00');
    await expect(page.getByText('2 people will be added')).toBeVisible();
    await expect(page.getByText('Line 5 · A total')).toBeVisible();
    expect(await readEntries(fundId)).toEqual([]);
    await completeImport(page);
  });

  await test.step('import a sheet', async () => {
    await openImport(page);
    await pickSheet(page, SHEET);
    await expect(getDetailRow(page, '1 pledge')).toContainText('€200.00');
    await expect(getPreviewRow(page, 'Hardware shop')).toContainText(
      '−€320.25',
    );
    await expect(page.getByText('will be added')).toBeHidden();
    await completeImport(page);
  });

  await test.step('read the dashboard', async () => {
    await openOverview(page);
    await expectTotals(page, {
      Pledged: '€200.00',
      Collected: '€700.50',
      Spent: '€320.25',
      Remaining: '€380.25',
      'Outstanding pledges': '€50.00',
    });
  });

  await test.step('share an update', async () => {
    await openExport(page);
    const {text} = await takeExport(device, 'Share update');
    expect(text).toContain(
      'Pledged: €200.00\nCollected: €700.50\nSpent: €320.25\nRemaining: €380.25',
    );
    expect(text).toContain(
      '1. Ben: €150.00\n2. Shop 14: €500.00\n3. Chidi: €50.50',
    );
    await expect(page.getByRole('group', {name: 'Update for'})).toHaveText(
      text,
    );
  });

  await test.step('archive the fund', async () => {
    await goBack(page);
    await confirmAction(page, 'Archive fund');
    await expect(
      page.getByRole('status').filter({hasText: 'This fund is archived'}),
    ).toBeVisible();
    await openExport(page);
  });

  await test.step('export a statement', async () => {
    const statement = extractText((await takeExport(device, 'Statement')).text);
    const entries = await readEntries(fundId);
    expect(statement).toContain(
      'Collected €700.50 Spent €320.25 Remaining €380.25 Pledged €200.00 Outstanding pledges €50.00',
    );
    expect(statement).toContain('Status Verified');
    expect(statement).toContain(`Head hash: ${entries.at(-1)?.hash}`);
  });

  await test.step('export a CSV', async () => {
    const {text} = await takeExport(device, 'Spreadsheet');
    expect(
      ['Pledged', 'Collected', 'Spent'].map(name => sumCsvColumn(text, name)),
    ).toEqual([200, 700.5, 320.25]);
    expect(text).toContain(",'=1+1,");
  });

  await test.step('export and verify the record file', async () => {
    const {text} = await takeExport(device, 'Record file');
    expect(verifyRecord(text)).toMatchObject({
      exitCode: 0,
      totals: {
        pledged: 200_00,
        collected: 700_50,
        spent: 320_25,
        remaining: 380_25,
        outstanding: 50_00,
      },
    });
    const alteredText = text.replace(
      '"amountMinor": 32025',
      '"amountMinor": 32026',
    );
    expect(verifyRecord(alteredText)).toMatchObject({
      exitCode: 1,
      kind: 'content',
      firstBadSeq: 6,
    });
  });
});

test("leaves a member's pending draft out of every offline export", async ({
  openDevice,
}) => {
  const {member} = await createFundWithContribution();
  const device = await openDevice({account: member});
  const {page} = device;
  await openDashboard(page);
  await device.goOffline();
  await recordEntry(page, 'contribution', {amount: '40', memo: 'Unsent'});

  await openExport(page);

  await expect(page.getByText('1 entry hasn’t synced yet')).toBeVisible();
  for (const name of EXPORT_NAMES) {
    const {text} = await takeExport(device, name);
    expect(text, name).toMatch(/\b150\.?00\b/);
    expect(text, name).not.toMatch(/190\.00|Unsent/);
  }
});

test.describe('a Broken fund', () => {
  let device: Device;

  test.beforeEach(async ({openDevice}) => {
    const {member, entry} = await createFundWithContribution();
    device = await openDevice({account: member});
    await openDashboard(device.page);
    await expect(getIntegrityBadge(device.page, 'Verified')).toBeVisible();
    await openExport(device.page);
    await getEntryReference(entry).update({amountMinor: 15_00});
    await expect(getBrokenBanner(device.page)).toBeVisible();
  });

  test('is named as Broken in every export', async () => {
    for (const name of EXPORT_NAMES) {
      const {text} = await takeExport(device, name);
      expect(text, name).toContain('Broken: this fund’s record was altered');
    }
  });

  test('can be exported as it was last verified', async () => {
    const {text} = await takeExport(device, 'Last verified copy');

    expect(verifyRecord(text)).toMatchObject({
      exitCode: 0,
      stderr: expect.stringContaining('the fund was Broken'),
      totals: {collected: 150_00},
    });
  });
});
