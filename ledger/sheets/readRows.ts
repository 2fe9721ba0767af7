import type {CalendarDate} from '../calendar';
import type {MoneyType} from '../documents/entries';
import {matchCurrencySign} from '../money/currencySigns';
import {isAmountColumn} from './amountColumns';
import {buildRow, type Fields} from './buildRow';
import {parseDate, type DateCandidates} from './parseDate';
import {createAmountReader, type CellAmount} from './readAmounts';
import {
  DATE_ORDERS,
  type ColumnMeaning,
  type DateOrder,
  type Sheet,
  type SheetContext,
  type SheetProblem,
  type SheetRecord,
  type SheetRow,
  type SkippedRow,
  type SkipReason,
} from './types';
import {
  isExactTotalLabel,
  isPaidAmountHeader,
  isSummaryLabel,
  matchStatus,
  matchType,
} from './vocabulary';

export interface ReadOptions extends SheetContext {
  /** One for each of `sheet.columns`; defaults to the detected meanings. */
  meanings?: readonly ColumnMeaning[];
  /** For rows that state no type; defaults to contribution. */
  defaultType?: MoneyType;
  /** The answer to `dateQuestion`. */
  dateOrder?: DateOrder;
}

/** The first date that the sheet leaves ambiguous, with both of its readings. */
export interface DateQuestion extends Record<DateOrder, CalendarDate> {
  line: number;
  text: string;
}

export interface SheetReading {
  rows: SheetRow[];
  skipped: SkippedRow[];
  /** Stays set once answered, so that the answer can be changed. */
  dateQuestion: DateQuestion | null;
  /** Set exactly when `rows` is empty. */
  problem: SheetProblem | null;
}

interface MappedRecord extends SheetRecord {
  fields: Fields;
  dates: DateCandidates | null;
}

const BLANK_DATE = /^(?:[?–—-]*|n\/a)$/i;
const SPLIT_AMOUNT = /^\D*(?:\d{1,3},\d{3}(?:\.\d+)?|[\d.]+,\d{2})$/;

function mapRecords(
  records: SheetRecord[],
  meanings: readonly ColumnMeaning[],
  today: CalendarDate,
): MappedRecord[] {
  // Many rows share a date, so each distinct text is parsed once.
  const datesByText = new Map<string, DateCandidates | null>();
  return records.map(record => {
    const fields: Fields = {};
    meanings.forEach((meaning, index) => {
      const cell = record.cells[index];
      if (cell && meaning !== 'ignored') {
        fields[meaning] = fields[meaning] ? `${fields[meaning]} ${cell}` : cell;
      }
    });
    const dateText = fields.date ?? '';
    const dates = datesByText.get(dateText) ?? parseDate(dateText, today);
    datesByText.set(dateText, dates);
    return {...record, fields, dates};
  });
}

/** The order under which every date is valid, if there is exactly one. */
function detectDateOrder(records: MappedRecord[]): DateOrder | undefined {
  const orders = DATE_ORDERS.filter(order =>
    records.every(({dates}) => dates === null || dates[order] !== null),
  );
  return orders.length === 1 ? orders[0] : undefined;
}

function findAmbiguousDate(records: MappedRecord[]): DateQuestion | null {
  for (const {line, fields, dates} of records) {
    const {dayFirst, monthFirst} = dates ?? {};
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      return {line, text: fields.date ?? '', dayFirst, monthFirst};
    }
  }
  return null;
}

/** Detects an unquoted delimiter inside a value, as in `Ana,1,250.00`. */
function hasExtraCells(
  {cells}: SheetRecord,
  sheet: Sheet,
  meanings: readonly ColumnMeaning[],
): boolean {
  const isSplitAmount = (meaning: ColumnMeaning, index: number): boolean =>
    isAmountColumn(meaning) &&
    SPLIT_AMOUNT.test(`${cells[index]}${sheet.delimiter}${cells[index + 1]}`) &&
    (cells.length > meanings.length ||
      meanings[index + 1] === 'memo' ||
      (meanings[index + 1] === 'ignored' && !sheet.columns[index + 1]?.header));
  return (
    cells.slice(meanings.length).some(Boolean) || meanings.some(isSplitAmount)
  );
}

function isTotalRow({cells, fields, dates}: MappedRecord): boolean {
  const name = fields.name || fields.recipient;
  const labels = name ? [name, fields.date ?? '', fields.type ?? ''] : cells;
  return dates === null
    ? labels.some(isSummaryLabel)
    : !fields.type && labels.some(isExactTotalLabel);
}

function checkRecord(
  record: MappedRecord,
  {currency, locale}: SheetContext,
): SkipReason | null {
  const {fields} = record;
  if (isTotalRow(record)) {
    return 'total';
  }
  if (
    matchType(fields.type ?? '') === 'reversal' ||
    matchStatus(fields.status ?? '') === 'reversed'
  ) {
    return 'reversed';
  }
  if (
    fields.currency &&
    matchCurrencySign(fields.currency, currency, locale) !== 'same'
  ) {
    return 'otherCurrency';
  }
  return null;
}

/** In a column that marks who has paid, a blank means unpaid. */
function markBlankStatusesUnpaid(records: MappedRecord[]): void {
  if (
    records.some(
      ({fields}) => fields.status && matchStatus(fields.status) === 'paid',
    )
  ) {
    for (const {fields} of records) {
      fields.status ||= 'unpaid';
    }
  }
}

/** Beside the amounts paid, "Partial" or "Pending" describes the rest of what is due. */
function clearBalanceStatuses(records: MappedRecord[]): void {
  for (const {fields} of records) {
    if (fields.status && matchStatus(fields.status) !== 'reversed') {
      delete fields.status;
    }
  }
}

function readRecord(
  {line, fields, dates}: MappedRecord,
  amounts: (CellAmount | SkipReason)[],
  dateOrder: DateOrder,
  defaultType: MoneyType,
): (SheetRow | SkipReason)[] {
  if (amounts.length === 0) {
    return ['noAmount'];
  }
  if (dates === null && !BLANK_DATE.test(fields.date ?? '')) {
    return ['invalidDate'];
  }
  const date =
    dates && (dates[dateOrder] ?? dates.dayFirst ?? dates.monthFirst);
  const isYearAssumed = dates?.isYearAssumed ?? false;
  return amounts.map(amount => {
    const row =
      typeof amount === 'string'
        ? amount
        : buildRow(fields, amount, defaultType);
    return typeof row === 'string' ? row : {...row, line, date, isYearAssumed};
  });
}

/** A bare figure that equals the sum of the rows of its type above it. */
function isUnlabeledTotal(
  row: SheetRow,
  sumMinor: number,
  previousRow: SheetRow | undefined,
): boolean {
  return (
    row.amountMinor === sumMinor &&
    row.amountMinor !== previousRow?.amountMinor &&
    !(row.name || row.memo || row.date)
  );
}

/** Interprets a parsed sheet under the user's choices. Ignored columns reach no row. */
export function readRows(sheet: Sheet, options: ReadOptions): SheetReading {
  const meanings =
    options.meanings ?? sheet.columns.map(({meaning}) => meaning);
  if (sheet.records.length > 0 && !meanings.some(isAmountColumn)) {
    return {
      rows: [],
      skipped: [],
      dateQuestion: null,
      problem: 'noAmountColumn',
    };
  }
  const records = mapRecords(sheet.records, meanings, options.today);
  const detectedOrder = detectDateOrder(records);
  const dateQuestion = detectedOrder ? null : findAmbiguousDate(records);
  if (dateQuestion && !options.dateOrder) {
    return {rows: [], skipped: [], dateQuestion, problem: 'ambiguousDates'};
  }
  const hasAmountsPaid = sheet.columns.some(
    ({header}, index) =>
      isAmountColumn(meanings[index]) && isPaidAmountHeader(header),
  );
  if (hasAmountsPaid) {
    clearBalanceStatuses(records);
  } else if (sheet.delimiter !== null) {
    markBlankStatusesUnpaid(records);
  }

  const dateOrder = detectedOrder ?? options.dateOrder ?? 'dayFirst';
  const readAmounts = createAmountReader(sheet, meanings, options);
  const rows: SheetRow[] = [];
  const skipped = [...sheet.skipped];
  const sums = {pledge: 0, contribution: 0, spending: 0};
  for (const record of records) {
    const reason = hasExtraCells(record, sheet, meanings)
      ? 'extraCells'
      : checkRecord(record, options);
    const results = reason
      ? [reason]
      : readRecord(
          record,
          readAmounts(record),
          dateOrder,
          record.sectionType ?? options.defaultType ?? 'contribution',
        );
    for (const result of results) {
      if (typeof result === 'string') {
        skipped.push({line: record.line, text: record.text, reason: result});
      } else if (
        isUnlabeledTotal(result, sums[result.type], rows[rows.length - 1])
      ) {
        skipped.push({line: record.line, text: record.text, reason: 'total'});
      } else {
        sums[result.type] += result.amountMinor;
        rows.push(result);
      }
    }
  }
  skipped.sort((first, second) => first.line - second.line);
  return {
    rows,
    skipped,
    dateQuestion,
    problem: rows.length === 0 ? 'noRows' : null,
  };
}
