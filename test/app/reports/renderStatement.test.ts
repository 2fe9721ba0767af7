import {parseEntry} from '@ledger/documents/entries';
import {renderStatement} from '@reports/statement/renderStatement';
import {extractText} from '../../support/extractText';
import {createReport} from './createReport';

async function renderText(options?: Parameters<typeof createReport>[0]) {
  return extractText(await renderStatement(createReport(options)));
}

test.each([
  ['the terms', 'Target €1,500.00 Deadline Feb 6, 2027 Currency Euro (EUR)'],
  [
    'the totals',
    'Collected €690.50 Spent €100.00 Remaining €590.50 Pledged €280.00 Outstanding pledges €130.00 Still to raise €809.50',
  ],
  ['a person', 'Ben Without the app €200.00 €150.00 €50.00'],
  [
    'the sum over people',
    'Other income €0.00 €40.50 €0.00 Total €280.00 €690.50 €130.00',
  ],
  ['spending by category', 'Materials €100.00 Total €100.00'],
  [
    'an entry under its date of payment',
    '3 Dec 13, 2026 Contribution from Ana recorded by Ana +€500.00 €500.00',
  ],
  ['the giver beside a memo', 'Contribution from Ben First part'],
  ['a reversed entry', 'reversed by #6 +€70.00 €720.00'],
  [
    'the details of spending',
    'Hardware shop Spending · Materials · Invoice 12 · recorded by Ana −€100.00 €590.50',
  ],
  ['lines to sign', 'Prepared by Signature Date Checked by Signature Date'],
])('shows %s', async (_subject, expected) => {
  expect(await renderText()).toContain(expected);
});

test('shows the full head hash', async () => {
  const report = createReport();

  expect(await renderStatement(report)).toContain(report.fund.headHash);
});

test('is written in Spanish', async () => {
  expect(await renderText({language: 'es'})).toContain(
    'Totales Recaudado 690,50 € Gastado 100,00 €',
  );
});

test('says that an empty fund has no entries', async () => {
  expect(await renderText({contents: []})).toContain(
    'Money trail No entries yet',
  );
});

test.each([
  ['en', /Broken: this fund.*Totals.*Status Broken/],
  ['es', /Alterado: el registro.*Totales.*Estado Alterado/],
] as const)(
  'warns of a Broken fund above the totals in %s',
  async (language, expected) => {
    expect(await renderText({language, status: 'broken'})).toMatch(expected);
  },
);

test('escapes markup in every field that a user can write', async () => {
  const text = '</title><script>&';
  const statement = await renderStatement(
    createReport({
      terms: {name: text, description: text},
      namesById: {ana: text, dora: text},
      contents: [
        {memberId: 'ana', amountMinor: 1, memo: text},
        {
          type: 'spending',
          amountMinor: 1,
          recipient: text,
          receiptNote: text,
          payload: {category: text},
        },
        {type: 'settings', payload: {kind: 'terms', name: text}},
        {
          type: 'settings',
          payload: {kind: 'link', personId: 'dora', targetId: 'ana'},
        },
      ],
    }),
  );

  expect(statement).not.toContain('<script');
  expect(statement).toContain('&lt;/title&gt;&lt;script&gt;&amp;');
});

test('renders a Broken chain with a malformed and a missing entry', async () => {
  const report = createReport({status: 'broken'});
  const entries = [parseEntry({seq: 'x'}), ...report.entries.slice(5)];

  expect(extractText(await renderStatement({...report, entries}))).toContain(
    'Reverses #5',
  );
});
