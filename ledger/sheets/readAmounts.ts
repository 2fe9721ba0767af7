import {MONEY_TYPES, type MoneyType} from '../documents/entries';
import {getDecimalCount} from '../money/currencies';
import type {DecimalMark} from '../money/formatMoney';
import type {AmountError} from '../money/parseAmount';
import {hasOtherCurrency, isAmountColumn} from './amountColumns';
import {isTrueForMost, parseAmountCell} from './cells';
import type {
  ColumnMeaning,
  Sheet,
  SheetContext,
  SheetRecord,
  SkipReason,
} from './types';

export interface CellAmount {
  /** Signed, and never zero. */
  amountMinor: number;
  columnIndex: number;
  /** The type that the column states, as a debit column does. */
  columnType: MoneyType | undefined;
}

const SKIP_REASONS: Record<AmountError, SkipReason> = {
  empty: 'noAmount',
  notPositive: 'noAmount',
  notANumber: 'invalidAmount',
  tooManyDecimals: 'tooManyDecimals',
  otherCurrency: 'otherCurrency',
  tooLarge: 'amountTooLarge',
};

/** Accounting formats show zero as a dash. */
const BLANK_AMOUNT = /^[\s\p{Sc}–—-]*$/u;
const NEGATIVE_SIGN = /[-−–(]/;
const DECIMAL_MARK_EVIDENCE: Record<DecimalMark, RegExp> = {
  '.': /\d\.\d{1,2}(?![\d.,])|,\d{3}[.,]\d|^\D*0\.\d/,
  ',': /\d,\d{1,2}(?![\d.,])|\.\d{3}[.,]\d|^\D*0,\d/,
};

/** The decimal mark that `values` agree on. A file may come from another locale. */
function detectDecimalMark(
  values: string[],
  isUngrouped: boolean,
): DecimalMark | undefined {
  const marks = (['.', ','] as const).filter(mark =>
    values.some(value =>
      isUngrouped
        ? value.includes(mark)
        : DECIMAL_MARK_EVIDENCE[mark].test(value),
    ),
  );
  return marks.length === 1 ? marks[0] : undefined;
}

/** Some banks write every debit with a minus sign. Elsewhere the sign marks a refund. */
function isNegativeColumn({records}: Sheet, columnIndex: number): boolean {
  const values = records
    .map(({cells}) => cells[columnIndex] ?? '')
    .filter(value => /[1-9]/.test(value));
  return isTrueForMost(values, value => NEGATIVE_SIGN.test(value));
}

/** Returns a function that reads each non-zero amount cell of a record. */
export function createAmountReader(
  sheet: Sheet,
  meanings: readonly ColumnMeaning[],
  context: SheetContext,
): (record: SheetRecord) => (CellAmount | SkipReason)[] {
  const columns = sheet.columns
    .map(({header}, index) => ({
      index,
      columnType: MONEY_TYPES.find(type => type === meanings[index]),
      isForeign: hasOtherCurrency(header, context),
      isUnsignedDebit:
        meanings[index] === 'spending' && !isNegativeColumn(sheet, index),
    }))
    .filter(({index}) => isAmountColumn(meanings[index]));
  const decimalMark = detectDecimalMark(
    sheet.records.flatMap(({cells}) =>
      columns.map(({index}) => cells[index] ?? ''),
    ),
    // In the app's own CSV, "1.500" dinars is never one thousand five hundred.
    meanings.includes('entryId') && getDecimalCount(context.currency) === 3,
  );
  const options = {
    currency: context.currency,
    locale: context.locale,
    decimalMark,
  };

  return ({cells}) =>
    columns.flatMap<CellAmount | SkipReason>(
      ({index, columnType, isForeign, isUnsignedDebit}) => {
        const text = cells[index] ?? '';
        if (BLANK_AMOUNT.test(text)) {
          return [];
        }
        const result = parseAmountCell(text, options);
        if (!result.ok) {
          return SKIP_REASONS[result.reason];
        }
        if (isForeign) {
          return 'otherCurrency';
        }
        if (isUnsignedDebit && result.amountMinor < 0) {
          return 'ambiguousSign';
        }
        return result.amountMinor === 0
          ? []
          : {amountMinor: result.amountMinor, columnIndex: index, columnType};
      },
    );
}
