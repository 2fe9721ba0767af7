import {trail} from './trail';

export const sheetImport = {
  title: 'Import',
  subtitles: {
    source: 'a list or a sheet',
    preview: 'check the rows first',
    progress: 'into {{name}}',
  },
  notAllowed: {
    title: 'You can’t import here',
    message: 'Only an organizer can import a list or a sheet.',
  },
  source: {
    chooseFile: 'Choose a file',
    chooseFileHint: 'CSV or TSV, from a spreadsheet or a bank',
    pasteHeading: 'Paste from a chat or a spreadsheet',
    fileHeading: 'Or use a file',
    list: 'Names and amounts',
    listPlaceholder:
      'For example:\n1. Ana - 50\n2. Ben 20 ✅\n3. Chidi pledged 30',
    listHint: 'One person on each line',
    notice: 'Nothing is recorded until you confirm.',
    preview: 'Preview',
    pastedList: 'Pasted list',
  },
  preview: {
    reading: 'Reading the rows…',
    saving: 'Saving the rows…',
    overspend:
      'This would leave the fund overspent by {{amount}}, counting any entries waiting to sync.',
    defaultType: 'Record rows without a type as',
    dateOrder: 'The date {{text}} means',
    dateOrders: {
      dayFirst: 'Day first',
      monthFirst: 'Month first',
    },
    totals: {
      pledge_one: '{{count}} pledge',
      pledge_other: '{{count, number}} pledges',
      contribution_one: '{{count}} contribution',
      contribution_other: '{{count, number}} contributions',
      spending_one: '{{count}} spending entry',
      spending_other: '{{count, number}} spending entries',
    },
    sections: {
      columns_one: '{{count}} column',
      columns_other: '{{count}} columns',
      people_one: '{{count}} person will be added',
      people_other: '{{count, number}} people will be added',
      imported_one: '{{count}} row already imported',
      imported_other: '{{count, number}} rows already imported',
      skipped_one: '{{count}} row skipped',
      skipped_other: '{{count, number}} rows skipped',
    },
    sectionHints: {
      columns_one: 'Check or change what it means',
      columns_other: 'Check or change what each one means',
      people_one: 'As a person without the app',
      people_other: 'As people without the app',
      imported_one: 'It won’t be added again',
      imported_other: 'These won’t be added again',
      skipped_one: 'It won’t be recorded',
      skipped_other: 'These won’t be recorded',
    },
    column: 'Column {{number}}',
    columnQuestion: 'What is in “{{name}}”?',
    line: 'Line {{line}}',
    newPerson: 'New person',
    allRows: 'Rows to record',
    selectedCount: '{{selected}} of {{total}} ticked',
    nothingNew:
      'These rows are already in the fund, so there is nothing to add.',
    import_one: 'Import {{count}} entry',
    import_other: 'Import {{count, number}} entries',
    confirmTitle_one: 'Record {{count}} entry?',
    confirmTitle_other: 'Record {{count, number}} entries?',
    confirmMessage:
      'Everyone in {{name}} will see what you import. Entries can be reversed one by one, but never edited or deleted.',
  },
  meanings: {
    name: 'Name',
    amount: 'Amount',
    date: 'Date',
    type: 'Type',
    memo: 'Memo',
    pledge: 'Amount pledged',
    contribution: 'Amount collected',
    spending: 'Amount spent',
    recipient: 'Recipient',
    category: 'Category',
    receiptNote: 'Receipt note',
    currency: 'Currency',
    status: 'Paid or not',
    entryId: 'Entry ID',
    personId: 'Person ID',
    ignored: 'Not imported',
  },
  progress: {
    sending: {
      title: 'Recording…',
      message: 'You can leave this screen. The rest will keep syncing.',
    },
    waiting: {
      title: 'Saved on this phone',
      message:
        'The entries will sync as soon as Tallypot can reach the server.',
    },
    complete: {
      title: 'Import complete',
      message: 'Everyone in the fund can now see these entries.',
    },
    failed: {
      title_one: '{{count}} row wasn’t recorded',
      title_other: '{{count, number}} rows weren’t recorded',
      message:
        'A row that failed stays on this phone, with its reason, until you delete it.',
    },
    recordedCount: '{{recorded}} of {{total}} recorded',
    openTrail: 'See the trail',
  },
  problems: {
    empty: 'There is nothing to import. Paste a list or choose another file.',
    undecodable:
      'This file’s text can’t be read. In your spreadsheet, save it as CSV UTF-8 and try again.',
    tooLarge:
      'This is larger than {{sheetMegabytes}} MB. Split it and import each part.',
    tooManyRows:
      'This has more than {{sheetRows, number}} rows. Split it and import each part.',
    malformedQuotes:
      'Line {{line}} has a stray or unclosed quotation mark. Remove it and try again.',
    noAmountColumn:
      'It isn’t clear which column holds the amounts. Choose it, or name it “Amount”.',
    ambiguousDates:
      'The date {{text}} on line {{line}} can be read two ways. Does the day or the month come first?',
    noRows:
      'No row can be imported. Each needs a name and an amount, such as “Flat 1 - 50”.',
    tooManyPeople:
      'A fund holds at most {{peoplePerFund, number}} people. Untick some of the rows with new names.',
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
    ambiguousUnit:
      'The word after the number may change the amount. Write the amount in full, with any note in brackets.',
    ambiguousHeading:
      'The heading above leaves the type unclear. Change it to “Contributions”, “Pledges” or “Expenses”.',
    tooManyDecimals:
      'Too many decimals for this currency. If it means thousands, remove the separator.',
    amountTooLarge: 'The amount is too large',
    otherCurrency: 'Not in this fund’s currency',
    unknownType: 'The type is not pledge, contribution or spending',
    unknownStatus:
      'It isn’t clear whether this was paid. Mark it “paid” or “pledged”.',
    notPaid: 'Not marked as paid',
    reversed: 'Reversed or cancelled, so it adds nothing to the totals',
    invalidDate: 'The date can’t be read',
    missingName: 'No name',
    ambiguousName:
      'Several people have this name. Rename one, or add this entry by hand.',
    nameTooLong: 'The name is longer than {{displayName}} characters',
    recipientTooLong: 'The recipient is longer than {{recipient}} characters',
    memoTooLong: 'The memo is longer than {{memo}} characters',
    categoryTooLong: 'The category is longer than {{category}} characters',
    receiptNoteTooLong:
      'The receipt note is longer than {{receiptNote}} characters',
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
    types: trail.types,
    reversed: 'Reversed',
  },
} as const;
