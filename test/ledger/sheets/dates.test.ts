import {readText} from './readText';

function buildTable(...dates: string[]) {
  return ['Date;Name;Amount', ...dates.map(date => `${date};Ana;5`)].join('\n');
}

describe('dates in a sheet', () => {
  test.each([
    '2026-12-13',
    '2026/12/13',
    '20261213',
    '2026-12-13T23:30:00Z',
    '13/12/2026',
    '12/13/26 9:05 PM',
    '13.12.26',
    '13-Dec-26',
    'Sunday, December 13th, 2026',
    '13 de diciembre de 2026',
    '13 dic.',
    '١٣/١٢/٢٠٢٦',
    '46369',
  ])('reads %s', date => {
    expect(readText(buildTable(date)).rows).toMatchObject([
      {date: '2026-12-13'},
    ]);
  });

  test('takes the order from an unambiguous row', () => {
    expect(readText(buildTable('01/02/2026', '13/02/2026'))).toMatchObject({
      rows: [{date: '2026-02-01'}, {date: '2026-02-13'}],
      dateQuestion: null,
    });
  });

  test('asks when the dates fit both orders', () => {
    expect(readText(buildTable('01/02/2026'))).toMatchObject({
      rows: [],
      problem: 'ambiguousDates',
      dateQuestion: {
        line: 2,
        text: '01/02/2026',
        dayFirst: '2026-02-01',
        monthFirst: '2026-01-02',
      },
    });
  });

  test('asks when the rows disagree about the order', () => {
    expect(
      readText(buildTable('13/02/2026', '02/13/2026', '01/02/2026')).problem,
    ).toBe('ambiguousDates');
  });

  test('does not ask when day and month are equal', () => {
    expect(readText(buildTable('02/02/2026')).dateQuestion).toBeNull();
  });

  test('applies the answer', () => {
    expect(
      readText(buildTable('01/02/2026'), {dateOrder: 'monthFirst'}).rows,
    ).toMatchObject([{date: '2026-01-02'}]);
  });
});
