export const sheetImport = {
  problems: {
    empty: 'There is nothing to import. Paste a list or choose another file.',
    undecodable:
      'This file’s text can’t be read. In your spreadsheet, save it as CSV UTF-8 and try again.',
    tooLarge: 'This is larger than 2 MB. Split it and import each part.',
    tooManyRows:
      'This has more than 5,000 rows. Split it and import each part.',
    malformedQuotes:
      'Line {{line}} has a stray or unclosed quotation mark. Remove it and try again.',
    noAmountColumn:
      'No column of amounts was found. Choose which column holds them, or head it “Amount”.',
    ambiguousDates:
      'The date {{text}} on line {{line}} can be read two ways. Does the day or the month come first?',
    noRows:
      'No row can be imported. Each needs a name and an amount, such as “Flat 1 - 50”.',
    tooManyPeople:
      'A fund holds at most 1,000 people. Untick some of the rows with new names.',
    fundFull:
      'The fund has no room for all of these rows. Untick some, or start a new fund.',
  },
  skipReasons: {
    heading: 'A title or heading',
    total: 'A total, balance or target',
    paymentDetails: 'Payment details, which are never stored',
    outsideList:
      'Not part of the list. Give it a number or a bullet to include it.',
    otherTable: 'Part of another table. Import that one separately.',
    extraCells:
      'More cells than columns. Put quotation marks around a value that contains the separator.',
    noAmount: 'No amount found',
    invalidAmount: 'The amount is not a number',
    ambiguousAmount:
      'More than one number could be the amount. Write it like “Shop 14 - 500”.',
    ambiguousSign:
      'A minus sign on what may not be spending. Remove it, or mark the row as spending.',
    tooManyDecimals:
      'Too many decimals for this currency. If it means thousands, remove the separator.',
    amountTooLarge: 'The amount is too large',
    otherCurrency: 'Not in this fund’s currency',
    unknownType: 'The type is not pledge, contribution or spending',
    notPaid: 'Not marked as paid',
    reversed: 'Reversed or cancelled, so it adds nothing to the totals',
    invalidDate: 'The date can’t be read',
    missingName: 'No name',
    ambiguousName:
      'Several people have this name. Rename one, or add this entry by hand.',
    nameTooLong: 'The name is longer than 40 characters',
    recipientTooLong: 'The recipient is longer than 80 characters',
    memoTooLong: 'The memo is longer than 140 characters',
    categoryTooLong: 'The category is longer than 40 characters',
    receiptNoteTooLong: 'The receipt note is longer than 280 characters',
  },
  // An exported CSV is imported by these words: see ledger/sheets/vocabulary.ts.
  csv: {
    columns: {
      seq: 'Seq',
      date: 'Date',
      type: 'Type',
      name: 'Name',
      pledge: 'Pledged',
      contribution: 'Collected',
      spending: 'Spent',
      balance: 'Balance',
      currency: 'Currency',
      memo: 'Memo',
      category: 'Category',
      receiptNote: 'Receipt note',
      status: 'Status',
      reversesSeq: 'Reverses',
      actor: 'Recorded by',
      entryId: 'Entry ID',
      personId: 'Person ID',
    },
    types: {
      pledge: 'Pledge',
      contribution: 'Contribution',
      spending: 'Spending',
      reversal: 'Reversal',
      settings: 'Settings',
    },
    reversed: 'Reversed',
  },
} as const;
