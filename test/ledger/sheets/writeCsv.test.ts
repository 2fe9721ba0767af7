import fc from 'fast-check';
import Papa from 'papaparse';
import * as v from 'valibot';
import {LANGUAGES, TRANSLATIONS} from '@constants/languages';
import {toEntryContents} from '@ledger/recording/draftEffects';
import {draftSchema} from '@ledger/recording/drafts';
import {isMoneyType, MONEY_TYPES, type Entry} from '@ledger/documents/entries';
import {deriveUuid} from '@ledger/ids';
import {identifyRows} from '@ledger/sheets/identifyRows';
import {planImport} from '@ledger/sheets/planImport';
import {writeCsv, type CsvOptions} from '@ledger/sheets/writeCsv';
import {computeTotals, indexReversals} from '@ledger/queries/totals';
import {readText} from './readText';

const NAMES: Record<string, string> = {
  'user-1': 'Ana',
  'guest-1': 'Ana',
  'guest-2': 'ANA',
  'guest-3': 'Total',
  'guest-4': '=SUM(A1); "x", y',
  'guest-5': '\u200B',
};
const CONTRIBUTION = {
  type: 'contribution',
  memberId: 'user-1',
  amountMinor: 125050,
};

/** Appends each draft's entries, leaving out reversals that the server would refuse. */
function buildEntries(drafts: object[]) {
  const entries: Entry[] = [];
  for (const [index, fields] of drafts.entries()) {
    const createdAt = Date.UTC(2026, 11, 1);
    const draft = v.parse(draftSchema, {
      clientId: deriveUuid(index),
      createdAt,
      ...fields,
    });
    if (draft.type === 'reversal') {
      const original = entries[draft.reversesSeq - 1];
      if (
        !original ||
        !isMoneyType(original.type) ||
        indexReversals(entries).has(original.seq)
      ) {
        continue;
      }
    }
    for (const content of toEntryContents(draft, 'user-1', entries)) {
      entries.push({
        ...content,
        fundId: 'source',
        seq: entries.length + 1,
        committedAt: createdAt,
        prevHash: '',
        hash: '',
      });
    }
  }
  return entries;
}

function exportCsv(drafts: object[], overrides: Partial<CsvOptions> = {}) {
  return writeCsv({
    entries: buildEntries(drafts),
    currency: 'EUR',
    locale: 'en-US',
    labels: TRANSLATIONS.en.sheetImport.csv,
    getPersonName: personId => NAMES[personId] ?? '',
    describeSettings: ({seq}) => `Settings change ${seq}`,
    pause: () => Promise.resolve(),
    ...overrides,
  });
}

function parseCsv(csv: string) {
  return Papa.parse(csv, {header: true, skipEmptyLines: true}).data;
}

describe('writeCsv', () => {
  test('starts with a byte order mark', async () => {
    expect(await exportCsv([])).toMatch(/^\uFEFFSeq,Date,/);
  });

  test('writes a reversal as a negative number', async () => {
    expect(
      parseCsv(
        await exportCsv([CONTRIBUTION, {type: 'reversal', reversesSeq: 1}]),
      ),
    ).toMatchObject([
      {Collected: '1250.50', Balance: '1250.50', Status: 'Reversed'},
      {Collected: '-1250.50', Balance: '0.00', Reverses: '1'},
    ]);
  });

  test('does not escape the date', async () => {
    expect(
      parseCsv(await exportCsv([{...CONTRIBUTION, paidOn: '2026-11-30'}])),
    ).toMatchObject([{Date: '2026-11-30'}]);
  });

  test('describes a settings entry in the Memo column', async () => {
    const change = {kind: 'terms', targetMinor: 2000_00};
    expect(
      parseCsv(await exportCsv([{type: 'settings', change}])),
    ).toMatchObject([{Memo: 'Settings change 1'}]);
  });

  test('uses semicolons where the decimal mark is a comma', async () => {
    expect(await exportCsv([CONTRIBUTION], {locale: 'es-ES'})).toContain(
      ';Ana;;"1250,50";',
    );
  });

  test('puts the notice above the header', async () => {
    expect(await exportCsv([], {notice: 'Broken'})).toMatch(
      /^\uFEFFBroken\r\nSeq,/,
    );
  });

  describe.each([
    '=1+1',
    '+34 600',
    '-2+3',
    '@SUM(A1)',
    "'=1",
    '0012',
    '2-1',
    '3/4',
    '1234567890123456',
  ])('the memo %s', memo => {
    const drafts = [{...CONTRIBUTION, memo}];

    test('is escaped', async () => {
      expect(parseCsv(await exportCsv(drafts))).toMatchObject([
        {Memo: `'${memo}`},
      ]);
    });

    test('is read back unchanged', async () => {
      expect(readText(await exportCsv(drafts)).rows).toMatchObject([{memo}]);
    });
  });
});

describe('importing an exported CSV', () => {
  const personId = fc.constantFrom(...Object.keys(NAMES));
  const locale = fc.constantFrom('en-US', 'es-ES', 'ar-KW');
  const text = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: fc.constantFrom(...'",;\t\n\r|\'=- 1\0\uFFFD')}),
    fc.constantFrom('Total', '250'),
  );
  const moneyDraft = fc.record({
    type: fc.constantFrom(...MONEY_TYPES),
    amountMinor: fc.oneof(
      fc.integer({min: 1, max: 999_999}),
      fc.integer({min: 1, max: 1e14}),
    ),
    memberId: personId,
    recipient: fc.constantFrom(...Object.values(NAMES)),
    memo: text,
    category: text,
    receiptNote: text,
  });
  const draft = fc.oneof(
    {weight: 5, arbitrary: moneyDraft},
    fc.constant({...CONTRIBUTION, memberId: null}),
    fc.record({
      type: fc.constant('reversal'),
      reversesSeq: fc.integer({min: 1, max: 6}),
    }),
    fc.record({
      type: fc.constant('settings'),
      change: fc.record({
        kind: fc.constantFrom('link', 'unlink'),
        personId,
        targetId: personId,
      }),
    }),
  );
  const scenario = fc
    .record({
      drafts: fc.array(draft, {maxLength: 25, size: 'max'}),
      currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
      language: fc.constantFrom(...LANGUAGES),
      exportLocale: locale,
      importLocale: locale,
      notice: fc.constantFrom(
        undefined,
        'Broken: entry 2, its amount; "totals" are unverified',
      ),
    })
    .map(
      async ({
        drafts,
        currency,
        language,
        exportLocale,
        importLocale,
        notice,
      }) => {
        const labels = TRANSLATIONS[language].sheetImport.csv;
        const csv = await exportCsv(drafts, {
          currency,
          locale: exportLocale,
          labels,
          notice,
        });
        return {
          entries: buildEntries(drafts),
          rows: identifyRows(
            readText(csv, {currency, locale: importLocale}).rows,
            'target',
          ),
        };
      },
    );
  const target = {
    fundId: 'target',
    people: [],
    links: new Map(),
    remainingMinor: 0,
  };
  const propertyOptions = {seed: 4180, numRuns: 150};

  test('gives a new fund the same totals', async () => {
    await fc.assert(
      fc.asyncProperty(scenario, async roundTrip => {
        const {entries, rows} = await roundTrip;
        const {newRows} = planImport(rows, {...target, clientIds: new Set()});
        const importedEntries = buildEntries(newRows.map(row => row.draft));
        expect(computeTotals(importedEntries, 1)).toEqual(
          computeTotals(entries, 1),
        );
      }),
      propertyOptions,
    );
  });

  test('adds nothing to the fund that it came from', async () => {
    await fc.assert(
      fc.asyncProperty(scenario, async roundTrip => {
        const {entries, rows} = await roundTrip;
        const clientIds = new Set(entries.map(({clientId}) => clientId));
        expect(planImport(rows, {...target, clientIds}).newRows).toEqual([]);
      }),
      propertyOptions,
    );
  });
});
