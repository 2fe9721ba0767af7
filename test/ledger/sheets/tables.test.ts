import {readFixture, readText} from './readText';

const ANA = {
  type: 'contribution',
  name: 'Ana',
  amountMinor: 125050,
  memo: null,
};

describe('sample tables', () => {
  test('reads clean.csv', () => {
    expect(readFixture('clean.csv')).toMatchObject({
      rows: [
        {
          type: 'pledge',
          name: 'Flat 1',
          amountMinor: 60000,
          memo: 'Roof share',
          date: '2026-12-13',
        },
        {type: 'contribution', name: 'Flat 1', amountMinor: 35050},
        {type: 'contribution', name: 'Flat 2', amountMinor: 125000},
        {type: 'spending', name: 'Hardware shop', amountMinor: 32025},
      ],
      skipped: [],
    });
  });

  test('reads title-and-total.csv', () => {
    expect(readFixture('title-and-total.csv', {locale: 'es-ES'})).toMatchObject(
      {
        rows: [
          {
            type: 'contribution',
            name: 'Piso 1º A',
            amountMinor: 123450,
            date: '2026-12-13',
          },
          {
            type: 'contribution',
            name: 'Ático',
            amountMinor: 8000,
            date: '2026-12-14',
            memo: 'Tubo 20"; codo',
          },
        ],
        skipped: [
          {line: 1, reason: 'heading'},
          {line: 7, reason: 'total'},
        ],
      },
    );
  });

  test('reads bank-statement.csv', () => {
    expect(readFixture('bank-statement.csv').rows).toMatchObject([
      {
        type: 'contribution',
        name: '',
        amountMinor: 31040,
        memo: 'Choir collection',
        date: '2026-11-02',
      },
      {type: 'spending', name: 'CARD 02NOV Café Núñez', amountMinor: 1800},
      {type: 'spending', name: 'FEE USD 12', amountMinor: 35},
      {type: 'spending', name: 'Hall hire', amountMinor: 12000},
      {type: 'contribution', amountMinor: 7525, date: '2026-11-30'},
    ]);
  });
});

describe('table layouts', () => {
  test.each([
    ['tabs', 'Name\tAmount\nAna\t1,250.50'],
    ['semicolons and a decimal comma', 'NOMBRE;IMPORTE\rAna;1.250,5 €'],
    ['a space before a quoted cell', 'Name, Amount\nAna, "1,250.50"'],
    ['a separator hint', 'sep=;\nName;Amount\nAna;1250.50'],
    ['a code fence', '```csv\nName,Amount\nAna,1250.50\n```'],
    ['a Markdown table', '| Name | Amount |\n|---|---|\n| Ana | 1250.50 |'],
    [
      'metadata rows',
      'Account,12345\nBalance,90\n\nMember name,Amount (EUR)\nAna,1250.50',
    ],
    ['headers in another language', 'Nr,Mitglied,Betrag\n1,Ana,1250.50'],
    ['no header', '1,Ana,0712345678,1250.50'],
    ['scientific notation', 'Name,Amount\nAna,1.2505E+03'],
    [
      'amounts due beside amounts paid',
      'Name,Amount due,Amount paid\nAna,2000,1250.50',
    ],
    ['shares beside amounts paid', 'Name,Contribution,Paid\nAna,2000,1250.50'],
    ['a partial payment', 'Name,Due,Paid,Status\nAna,2000,1250.50,Pending'],
    [
      'dates under Paid',
      'Name,Amount,Paid\nAna,1250.50,2026-12-01\nBen,0,2026-12-02\nEva,5,no',
    ],
    ['costs beside amounts paid', 'Name,Cost,Paid\nAna,2000,1250.50'],
    ['the currency as a header', 'Student,Seat,Euros\nAna,12,1250.50'],
    [
      'a payment method in the status',
      'Name,Amount,Status\nAna,1250.50,Paid by cheque',
    ],
    [
      'a column for each currency',
      'Name,Amount USD,Amount EUR\nAna,1400,1250.50',
    ],
    [
      'a type column of payment methods',
      'Name,Type,Amount\nAna,Cheque,1250.50',
    ],
  ])('reads a table with %s', (_description, text) => {
    expect(readText(text).rows).toMatchObject([ANA]);
  });

  test('joins first and last names', () => {
    expect(
      readText('First name,Last name,Amount\nAna,Ruiz,5').rows,
    ).toMatchObject([{name: 'Ana Ruiz'}]);
  });

  test('reads a pledge and a contribution from one line', () => {
    expect(
      readText('Pledges\nName,Pledged,Paid,Balance\nAna,100,40,60').rows,
    ).toMatchObject([
      {type: 'pledge', amountMinor: 10000},
      {type: 'contribution', amountMinor: 4000},
    ]);
  });

  test('reads every month of a monthly grid', () => {
    expect(readText('Name,Jan,Feb,Mar\nAna,10,-,30').rows).toMatchObject([
      {amountMinor: 1000},
      {amountMinor: 3000},
    ]);
  });

  test('reads every instalment column', () => {
    expect(readText('Name,Payment 1,Payment 2\nAna,20,30').rows).toHaveLength(
      2,
    );
  });

  test('takes the number after the name as the amount when there is no header', () => {
    expect(readText('101\tAna\t1250.50').rows).toMatchObject([ANA]);
  });

  test.each([
    ['below', 'Name,Amount\nAna,1250.50\n\nItem,Cost\nTiles,30'],
    ['beside', 'Name,Amount,,Item,Cost\nAna,1250.50,,Tiles,30'],
  ])('skips a second table %s the first', (_position, text) => {
    expect(readText(text)).toMatchObject({
      rows: [ANA],
      skipped: expect.arrayContaining([
        expect.objectContaining({reason: 'otherTable'}),
      ]),
    });
  });

  test('skips a total that has no label', () => {
    expect(readText('Name,Amount\nAna,50\nBen,20\n,70').skipped).toMatchObject([
      {line: 4, reason: 'total'},
    ]);
  });

  test('does not record the payer as the recipient', () => {
    expect(readText('Item,Paid by,Cost\nTiles,Ana,30').rows).toMatchObject([
      {name: 'Tiles'},
    ]);
  });

  test('counts lines inside quoted cells', () => {
    expect(
      readText('Name,Amount\n"Ana\nRuiz",5\n\nBen,?').skipped,
    ).toMatchObject([{line: 5}]);
  });

  test('keeps nothing from unmapped columns', () => {
    expect(
      JSON.stringify(readFixture('bank-statement.csv').rows),
    ).not.toContain('IE00');
  });

  test('takes the decimal mark from an amount below one dinar', () => {
    expect(
      readText('Name;Amount\nAna;12,500\nBen;0,750', {currency: 'KWD'}).rows,
    ).toMatchObject([{amountMinor: 12_500}, {amountMinor: 750}]);
  });

  test("prefers the sheet's decimal mark to the locale's", () => {
    expect(readText('Name;Amount\nAna;1.500\nBen;12,50').rows).toMatchObject([
      {amountMinor: 150000},
      {amountMinor: 1250},
    ]);
  });
});

describe('types and overrides', () => {
  test.each(['氏名,出席番号,金額\n田中,12,300', 'Ana\t12\t300'])(
    'does not guess between two numeric columns in %j',
    text => {
      expect(readText(text).problem).toBe('noAmountColumn');
    },
  );

  test('reads a negative amount as spending', () => {
    expect(readText('Name,Amount\nShop,-5').rows).toMatchObject([
      {type: 'spending', amountMinor: 500},
    ]);
  });

  test('takes the type from a section heading', () => {
    expect(
      readText('Name,Amount\nAna,5\nExpenses,\nTiles,3').rows,
    ).toMatchObject([{type: 'contribution'}, {type: 'spending'}]);
  });

  test('takes the type from a longer heading between rows', () => {
    expect(
      readText(
        'Name,Amount\nAna,5\nExpenses for May,\nTiles,3\nOther income,\nRaffle,4',
      ).rows,
    ).toMatchObject([
      {type: 'contribution'},
      {type: 'spending'},
      {type: 'contribution'},
    ]);
  });

  test('applies defaultType only to rows that state no type', () => {
    const {rows} = readText('Name,Type,Amount\nAna,Pledge,5\nShop,,5', {
      defaultType: 'spending',
    });
    expect(rows).toMatchObject([{type: 'pledge'}, {type: 'spending'}]);
  });

  test('applies overridden column meanings', () => {
    const {rows} = readText('Details,Amount,Fee\nAna,5,2', {
      meanings: ['name', 'ignored', 'pledge'],
    });
    expect(rows).toMatchObject([
      {type: 'pledge', name: 'Ana', amountMinor: 200},
    ]);
  });

  test('reports a table without an amount column', () => {
    expect(readText('Name,Memo\nAna,Roof').problem).toBe('noAmountColumn');
  });

  test('reports a table without rows', () => {
    expect(readText('Name,Amount').problem).toBe('noRows');
  });
});

describe('skipped rows', () => {
  test.each([
    ['otherCurrency', 'Name,Amount\nAna,$5'],
    ['otherCurrency', 'Name,Amount,Currency\nAna,5,USD'],
    ['otherCurrency', 'Name,Amount (USD)\nAna,5'],
    ['noAmount', 'Name,Amount\nAna,0'],
    ['invalidAmount', 'Name,Amount\nAna,#REF!\nBen,5'],
    ['tooManyDecimals', 'Name,Amount\nAna,1.500'],
    ['amountTooLarge', 'Name,Amount\nAna,99999999999999999'],
    ['extraCells', 'Name,Amount\nAna,1,250.00'],
    ['extraCells', 'Name,Amount,Memo\nAna,1,250.00'],
    ['extraCells', 'Name,Amount,Memo\nAna,12,50'],
    ['ambiguousSign', 'Name,Type,Amount\nAna,Pledge,-5'],
    ['unknownType', 'Name,Type,Amount\nAna,Loan,5\nBen,Pledge,5'],
    ['notPaid', 'Name,Amount,Paid?\nAna,5,No\nBen,5,Yes'],
    ['notPaid', 'Name,Amount,Paid\nAna,5,\nBen,5,x'],
    ['notPaid', 'Name,Amount,Paid\nAna,5,0\nBen,5,1'],
    ['notPaid', 'Name,Amount,Notes\nAna,5,Not paid yet'],
    ['unknownStatus', 'Name,Amount,Status\nAna,5,Partial\nBen,5,Paid'],
    ['ambiguousSign', 'Item,Spent\nRefund,-5\nTiles,30'],
    ['total', 'Concepto;Ingresos\nSuma y sigue;800'],
    ['reversed', 'Name,Amount,Status\nAna,5,Cancelled'],
    ['invalidDate', 'Name,Amount,Date\nAna,5,31/02/2026'],
    ['missingName', 'Name,Type,Amount\n,Pledge,5'],
    ['total', 'Name,Amount\nTotal for March,5'],
    ['nameTooLong', `Name,Amount\n${'a'.repeat(41)},5`],
    ['recipientTooLong', `Name,Amount\n${'a'.repeat(81)},-5`],
    ['memoTooLong', `Name,Amount,Memo\nAna,5,${'a'.repeat(141)}`],
    ['categoryTooLong', `Name,Amount,Category\nShop,-5,${'a'.repeat(41)}`],
    ['receiptNoteTooLong', `Name,Amount,Receipt\nShop,-5,${'a'.repeat(281)}`],
  ])('reports %s (case %#)', (reason, text) => {
    expect(readText(text).skipped).toMatchObject([{line: 2, reason}]);
  });

  test.each([
    'Name,Amount,Paid\nAna,5,Yes\nBen,5,\nEva,5,No',
    'Name,Amount,Paid\nAna,5,Yes\nBen,5,Half\nEva,5,Soon',
  ])('keeps only the row marked as paid in %j', text => {
    expect(readText(text).rows).toMatchObject([{name: 'Ana'}]);
  });

  test.each([
    'Date,Name,Amount\n2026-12-01,Total Energies,-5',
    'Name,Amount,Memo\nAna,5,Balance',
  ])('does not take %j for a total', text => {
    expect(readText(text).rows).toHaveLength(1);
  });
});
