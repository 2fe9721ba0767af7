export const reports = {
  screen: {
    title: 'Share',
    subtitle: 'or export',
    files: 'Files',
    update: 'Update for your group chat',
    shareUpdate: 'Share update',
    preparing: 'Preparing…',
    omittedDrafts_one:
      '{{count}} entry hasn’t synced yet, so the files and the update leave it out.',
    omittedDrafts_other:
      '{{count, number}} entries haven’t synced yet, so the files and the update leave them out.',
  },
  files: {
    statement: {
      title: 'Statement (PDF)',
      hint: 'The full account, to print and sign',
      fileName: 'statement',
    },
    csv: {
      title: 'Spreadsheet (CSV)',
      hint: 'One row for each entry',
      fileName: 'entries',
    },
    record: {
      title: 'Record file',
      hint: 'Lets anyone check that nothing was altered',
      fileName: 'record',
    },
    verifiedRecord: {
      title: 'Last verified copy',
      hint: 'The record file as this phone saw it before the change',
      fileName: 'verified-copy',
    },
  },
  brokenWarning:
    'Broken: this fund’s record was altered. These figures are unverified.',
  verifiedCopyWarning:
    'Broken: this fund’s record was altered. This file is the last copy that one phone verified, and may lack later entries.',
  statuses: {
    verified: 'Verified',
    pending: 'Not yet verified',
    broken: 'Broken',
  },
  entryCount_one: '{{count}} entry',
  entryCount_other: '{{count, number}} entries',
  progress: '{{collected}} of {{target}}',
  totals: 'Totals',
  otherIncome: 'Other income',
  update: {
    givers: 'Contributions',
    spending: 'Spending',
    earlierGivers: 'Total of the first {{count, number}} people',
    earlierSpending: 'Total of the first {{count, number}} payments',
  },
  statement: {
    subtitle: 'Tallypot statement as of {{date}}',
    people: 'People',
    name: 'Name',
    total: 'Total',
    noSpending: 'Nothing was spent',
    trail: 'Money trail',
    date: 'Date',
    entry: 'Entry',
    balance: 'Balance',
    recordedBy: 'recorded by {{name}}',
    reversedBy: 'reversed by #{{seq}}',
    integrity: 'Integrity',
    status: 'Status',
    headHash: 'Head hash',
    signatures: 'Signatures',
    preparedBy: 'Prepared by',
    checkedBy: 'Checked by',
    signature: 'Signature',
  },
} as const;
