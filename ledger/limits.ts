export const LIMITS = {
  amountMinor: 1e14,
  entriesPerFund: 50_000,
  peoplePerFund: 1_000,
  activeFundsPerUser: 100,
  draftsPerCommit: 50,
  checkpointsPerCheck: 10,
  sheetRows: 5_000,
  sheetBytes: 2 * 1024 * 1024,
} as const;

export const MIN_FUND_NAME_LENGTH = 3;

/** In Unicode code points; see `countCharacters`. */
export const MAX_LENGTH = {
  fundName: 60,
  description: 500,
  displayName: 40,
  recipient: 80,
  receiptNote: 280,
  memo: 140,
  category: 40,
} as const;
