import {LANGUAGES, TRANSLATIONS} from '@constants/languages';
import {readFixture, readText} from './readText';

describe('chat lists', () => {
  test('reads chat-list.txt', () => {
    expect(
      readFixture('chat-list.txt', {currency: 'KES', locale: 'en-KE'}),
    ).toMatchObject({
      rows: [
        {
          type: 'contribution',
          name: 'Choir group',
          amountMinor: 200000,
          memo: null,
        },
        {type: 'contribution', name: 'Shop 14', amountMinor: 50000},
        {type: 'contribution', name: 'Youth team', amountMinor: 150000},
        {type: 'contribution', name: 'Neighbours', amountMinor: 100000},
      ],
      skipped: [
        {line: 1, reason: 'heading'},
        {line: 7, reason: 'noAmount'},
        {line: 9, reason: 'total'},
      ],
    });
  });

  test.each([
    ['1.Ana-50', {name: 'Ana'}],
    ['1 Ana 50', {name: 'Ana'}],
    ['• *Ana*.....€50', {name: 'Ana'}],
    ['50 - Ana', {name: 'Ana'}],
    ['Ana, 50', {name: 'Ana'}],
    ['Bob 50', {name: 'Bob'}],
    ['Dr Ana-Maria 50 euros', {name: 'Dr Ana-Maria'}],
    ['Flat 2 50', {name: 'Flat 2'}],
    ['Ana 0712 345 678 - 50', {name: 'Ana'}],
    ['[13/12/2026, 10:15] Ben: Ana 50', {name: 'Ana'}],
    ['Piso 2 A 50', {name: 'Piso 2 A'}],
    ['Till El 50', {name: 'Till El'}],
    ['Ana - 50 - ES00 0000 1111 2222 3333 4444', {name: 'Ana'}],
    ['Ana paid 50', {name: 'Ana'}],
    ['Ana ha pagado 50', {name: 'Ana'}],
    ['Will Promise-Okoro 50', {name: 'Will Promise-Okoro'}],
    ['伊藤：50', {name: '伊藤'}],
    ['Ana 50 (paid by Ben)', {name: 'Ana', memo: 'paid by Ben'}],
    ['Ana 50 for flowers', {name: 'Ana', memo: 'for flowers'}],
    ['Ana pledged 50 (will pay soon)', {type: 'pledge', memo: 'will pay soon'}],
    ['Ana 50 (2 tickets)', {name: 'Ana', memo: '2 tickets'}],
    ['Ana - 50 - 13/12', {name: 'Ana', date: '2026-12-13'}],
    ['Ana pledged 50', {name: 'Ana', type: 'pledge'}],
    ['Spent 50 on tiles', {name: 'tiles', type: 'spending'}],
    ['Tiles -50', {name: 'Tiles', type: 'spending'}],
  ])('reads %s', (text, expected) => {
    expect(readText(text).rows).toMatchObject([
      {
        type: 'contribution',
        amountMinor: 5000,
        memo: null,
        date: null,
        ...expected,
      },
    ]);
  });

  test('does not split a list at thousands commas', () => {
    expect(readText('Ana 1,000\nBen 2,500').rows).toMatchObject([
      {amountMinor: 100000},
      {amountMinor: 250000},
    ]);
  });

  test.each([
    'Contributions received, names below',
    'Send your name, amount, date',
  ])('does not take %j for a header row', prose => {
    expect(readText(`${prose}\n1. Ana - 1,500\n2. Ben - 5`).rows).toHaveLength(
      2,
    );
  });

  test('skips prose around a numbered list', () => {
    expect(
      readText('1. Ana 5\n2. Ben 5\nThanks, 12 days to go').skipped,
    ).toMatchObject([{line: 3, reason: 'outsideList'}]);
  });

  test('takes the type from section headings', () => {
    expect(
      readText('Ana 5\n*Gastos:*\nTejas 3\nPledges\nBen 2').rows,
    ).toMatchObject([
      {type: 'contribution'},
      {type: 'spending'},
      {type: 'pledge'},
    ]);
  });

  test('reads an amount that is attached to the name', () => {
    expect(readText('Brian1000').rows).toMatchObject([
      {name: 'Brian', amountMinor: 1000_00},
    ]);
  });

  test.each(['Ana KD 5', 'Ana 5kd', 'Ana ٥ د.ك', 'Ana 5 dinars'])(
    'reads %s as five dinars',
    text => {
      expect(readText(text, {currency: 'KWD'}).rows).toMatchObject([
        {name: 'Ana', amountMinor: 5_000, memo: null},
      ]);
    },
  );

  test.each([
    ['Expenses', 'Contributions from friends', 'contribution'],
    ['Pledges', 'Paid via bank', 'contribution'],
    ['Contributions', 'Neighbours', 'contribution'],
    ['Contributions', 'Unpaid pledges', 'pledge'],
    ['Contributions', 'Expenses (week 1)', 'spending'],
  ])('below %j, reads a list headed %j as %s', (first, second, type) => {
    expect(
      readText(`${first}\n1. Ana 5\n${second}\n1. Ben 3`).rows[1],
    ).toMatchObject({name: 'Ben', type});
  });

  test.each([
    ['Expenses', 'Family', 'ambiguousHeading'],
    ['Expenses', 'Paid', 'ambiguousHeading'],
    ['Contributions', 'Pledges received', 'ambiguousHeading'],
    ['Contributions', 'Yet to pay', 'notPaid'],
  ])('below %j, skips a list headed %j as %s', (first, second, reason) => {
    expect(
      readText(`${first}\n1. Ana 5\n${second}\n1. Ben 3`).skipped.at(-1),
    ).toMatchObject({line: 4, reason});
  });

  test('takes the type from a styled heading in an unnumbered list', () => {
    expect(readText('Ana 5\nOther expenses:\nTiles 3').rows).toMatchObject([
      {type: 'contribution'},
      {type: 'spending'},
    ]);
  });

  test('takes no type from prose inside a list', () => {
    expect(
      readText('1. Ana 5\nThanks to all who pledged\n2. Ben 3').rows,
    ).toMatchObject([{type: 'contribution'}, {type: 'contribution'}]);
  });

  test('omits a line without a check mark when a legend defines the mark', () => {
    expect(readText('1. Ana 5 ✅\n2. Ben 3\n✅ = paid').rows).toMatchObject([
      {name: 'Ana'},
    ]);
  });

  test.each(['Funeral expenses', 'Class trip 2027'])(
    'takes neither type nor amount from the title %s',
    title => {
      expect(readText(`${title}\nAna 5`).rows).toMatchObject([
        {type: 'contribution', name: 'Ana'},
      ]);
    },
  );

  test.each([
    ['Shop 14 500', 'ambiguousAmount'],
    ['Ana pledged 100 paid 50', 'ambiguousAmount'],
    ['Ana -50', 'ambiguousSign'],
    ['Ana USD 50', 'otherCurrency'],
    ['Ana 50 not paid', 'notPaid'],
    ['Ana 50 ❌', 'notPaid'],
    ['~Ana 50~', 'reversed'],
    ['Target: 5,000', 'total'],
    ['Paybill 247247', 'paymentDetails'],
    ['We meet at 5', 'noAmount'],
    ['Ana 2 bags of rice', 'noAmount'],
    ['500', 'missingName'],
    ['Ana 2000 (paid 1000)', 'ambiguousAmount'],
    ['Ana 300 (falta 100)', 'ambiguousAmount'],
    ['Ana 1000 (500 ✅)', 'ambiguousAmount'],
    ['Ana 500 x2', 'ambiguousAmount'],
    ['Ana pledged 500 - paid', 'unknownStatus'],
    ['Ana 500 pledge paid', 'unknownStatus'],
    ['Ana 1, 500', 'ambiguousAmount'],
    ['Ana - 20 kg rice', 'ambiguousUnit'],
    ['Ana 50 chairs', 'ambiguousUnit'],
    ['Ana 20 mil', 'ambiguousUnit'],
    ['Ana €10 k', 'ambiguousUnit'],
    ['Ana 500 will send tomorrow', 'unknownStatus'],
    ['Ana 500 pledged by Friday', 'unknownStatus'],
    ['Ana pagará 300', 'unknownStatus'],
    ['Ana 300 no ha pagado', 'notPaid'],
    ['Ana 500 not yet received', 'unknownStatus'],
    ['Flat 12 -', 'noAmount'],
    ['Flat 12 - 5oo', 'noAmount'],
    ['Class of 2009', 'noAmount'],
    ['Trip2027', 'noAmount'],
    ['Equity acc 1234567890', 'paymentDetails'],
    ['So far 1500', 'total'],
  ])('skips %s as %s', (text, reason) => {
    expect(readText(`Ben - 5\n${text}`).skipped).toMatchObject([
      {line: 2, reason},
    ]);
  });
});

test.each(LANGUAGES)("reads the Import screen's example in %s", language => {
  const {rows} = readText(
    TRANSLATIONS[language].sheetImport.source.listPlaceholder,
  );
  expect(rows.map(({type, amountMinor}) => [type, amountMinor])).toEqual([
    ['contribution', 50_00],
    ['contribution', 20_00],
    ['pledge', 30_00],
  ]);
});
