import type {CalendarDate} from '../calendar';
import type {MoneyType} from '../documents/entries';

/** A `pledge`, `contribution` or `spending` column holds amounts of that type. */
export const COLUMN_MEANINGS = [
  'name',
  'amount',
  'date',
  'type',
  'memo',
  'pledge',
  'contribution',
  'spending',
  'recipient',
  'category',
  'receiptNote',
  'currency',
  'status',
  'entryId',
  'personId',
  'ignored',
] as const;

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type ColumnMeaning = (typeof COLUMN_MEANINGS)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Stops the whole import. */
export type SheetProblem =
  | 'empty'
  | 'undecodable'
  | 'tooLarge'
  | 'tooManyRows'
  | 'malformedQuotes'
  | 'noAmountColumn'
  | 'ambiguousDates'
  | 'noRows'
  | 'tooManyPeople'
  | 'fundFull';

/** Leaves out one row. */
export type SkipReason =
  | 'heading'
  | 'total'
  | 'paymentDetails'
  | 'outsideList'
  | 'otherTable'
  | 'extraCells'
  | 'noAmount'
  | 'invalidAmount'
  | 'ambiguousAmount'
  | 'ambiguousSign'
  | 'ambiguousUnit'
  | 'ambiguousHeading'
  | 'tooManyDecimals'
  | 'amountTooLarge'
  | 'otherCurrency'
  | 'unknownType'
  | 'unknownStatus'
  | 'notPaid'
  | 'reversed'
  | 'invalidDate'
  | 'missingName'
  | 'ambiguousName'
  | 'nameTooLong'
  | 'recipientTooLong'
  | 'memoTooLong'
  | 'categoryTooLong'
  | 'receiptNoteTooLong';

export interface SkippedRow {
  /** One-based line in the source text. */
  line: number;
  reason: SkipReason;
  /** For display in the preview only. */
  text: string;
}

export interface SheetContext {
  currency: string;
  locale: string;
  /** Supplies the year of a date that has none. */
  today: CalendarDate;
}

export interface SheetRecord {
  line: number;
  text: string;
  cells: string[];
  /** From a heading above the record, such as "Expenses". */
  sectionType?: MoneyType;
}

export interface SheetColumn {
  /** Empty when the sheet has no header row. */
  header: string;
  /** The column's first non-empty value. */
  sample: string;
  meaning: ColumnMeaning;
}

export interface Sheet {
  /** Null for a chat list, whose columns are fixed. */
  delimiter: string | null;
  columns: SheetColumn[];
  records: SheetRecord[];
  /** Lines that no choice of column meanings would make importable. */
  skipped: SkippedRow[];
}

export interface SheetRow {
  /** Not unique: a line with several amount columns yields a row for each. */
  line: number;
  /** Of the amount's cell. */
  columnIndex: number;
  type: MoneyType;
  /** The giver, or the recipient of spending. Empty for money from nobody. */
  name: string;
  amountMinor: number;
  memo: string | null;
  date: CalendarDate | null;
  isYearAssumed: boolean;
  category: string | null;
  receiptNote: string | null;
  /** The source entry's clientId and person id, in the app's own CSV. */
  entryId: string | null;
  personId: string | null;
}
