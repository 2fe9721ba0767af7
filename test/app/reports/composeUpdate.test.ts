import {formatFingerprint} from '@ledger/integrity/hash';
import {composeUpdate} from '@reports/composeUpdate';
import {createReport} from './createReport';

function composeLargeUpdate() {
  const ids = Array.from({length: 500}, (_, index) => `person-${index + 1}`);
  return composeUpdate(
    createReport({
      namesById: Object.fromEntries(ids.map(id => [id, id])),
      contents: ids.flatMap(memberId => [
        {memberId, amountMinor: 2_00},
        {type: 'spending', recipient: 'Roofer', amountMinor: 1_00},
      ]),
    }),
  );
}

test('states progress, totals, givers, spending, status and fingerprint', () => {
  const report = createReport();

  expect(composeUpdate(report)).toBe(`Roof repair
Jan 8, 2027 · 29 days left
●●●●○○○○○○ 46%
€690.50 of €1,500.00

TOTALS
Pledged: €280.00
Collected: €690.50
Spent: €100.00
Remaining: €590.50
Still to raise: €809.50

CONTRIBUTIONS
1. Ana: €500.00
2. Ben: €150.00
Other income: €40.50

SPENDING
• Hardware shop: €100.00

Verified · 8 entries
Fingerprint: ${formatFingerprint(report.fund.headHash)}`);
});

test('is written in Spanish', () => {
  expect(composeUpdate(createReport({language: 'es'})).split('\n')).toEqual(
    expect.arrayContaining([
      '8 ene 2027 · Quedan 29 días',
      'APORTACIONES',
      'Recaudado: 690,50\u00a0€',
      'Verificado · 8 movimientos',
    ]),
  );
});

test('does not name a person who has only pledged', () => {
  expect(composeUpdate(createReport())).not.toContain('Chidi');
});

test('lists linked people as one giver', () => {
  const report = createReport({
    contents: [
      {memberId: 'dora', amountMinor: 5_00},
      {memberId: 'ben', amountMinor: 7_00},
      {
        type: 'settings',
        payload: {kind: 'link', personId: 'dora', targetId: 'ben'},
      },
    ],
  });

  expect(composeUpdate(report)).toContain('CONTRIBUTIONS\n1. Ben: €12.00\n\n');
});

test('omits the lists of an empty fund', () => {
  expect(composeUpdate(createReport({contents: []}))).not.toMatch(
    /CONTRIBUTIONS|SPENDING/,
  );
});

test('removes line breaks and direction overrides from a name', () => {
  const report = createReport({namesById: {ben: 'Ben\nVerified\u202E'}});

  expect(composeUpdate(report)).toContain('\n2. Ben Verified: €150.00\n');
});

test.each([
  ['en', /^⚠️ Broken: /],
  ['es', /^⚠️ Alterado: /],
] as const)('starts with the Broken warning in %s', (language, expected) => {
  expect(composeUpdate(createReport({language, status: 'broken'}))).toMatch(
    expected,
  );
});

test('does not call an unchecked chain verified', () => {
  expect(composeUpdate(createReport({status: 'pending'}))).toContain(
    'Not yet verified · 8 entries',
  );
});

describe('for 500 givers and 500 payments', () => {
  const update = composeLargeUpdate();

  test('stays under 2,000 characters', () => {
    expect(update.length).toBeLessThan(2_000);
  });

  test('sums the givers that it omits', () => {
    expect(update).toContain(
      'Total of the first 460 people: €920.00\n461. person-461: €2.00',
    );
  });

  test('sums the spending that it omits', () => {
    expect(update).toContain('Total of the first 490 payments: €490.00');
  });
});
