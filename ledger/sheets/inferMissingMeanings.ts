import {isCurrencyCode} from '../money/currencies';
import {matchCurrencySign} from '../money/currencySigns';
import {isAmountColumn} from './amountColumns';
import {
  hasLetter,
  isAmountLike,
  isPhoneOrAccountNumber,
  isTrueForMost,
} from './cells';
import {parseDate} from './parseDate';
import type {ColumnMeaning, SheetContext} from './types';
import {matchMonth, matchStatus, matchType} from './vocabulary';

export interface ColumnCandidate {
  header: string;
  /** The first non-empty values. */
  values: string[];
  meaning: ColumnMeaning | undefined;
  rank: number;
}

/** An account number, a phone number or an e-mail address. */
const PRIVATE_DATA = /(?:\d[ -]?){6}|@.+\./;

function inferMeaning(
  {header, values}: ColumnCandidate,
  context: SheetContext,
): ColumnMeaning {
  const isRowNumbering = values.every(
    (value, index) =>
      !/\d/.test(value) || value.replace(/[.)]$/, '') === String(index + 1),
  );
  if (isTrueForMost(values, value => isAmountLike(value, context))) {
    return isRowNumbering || values.some(isPhoneOrAccountNumber)
      ? 'ignored'
      : 'amount';
  }
  if (
    isTrueForMost(values, value => parseDate(value, context.today) !== null)
  ) {
    return 'date';
  }
  if (isTrueForMost(values, value => matchStatus(value) !== undefined)) {
    return 'status';
  }
  if (isTrueForMost(values, value => matchType(value) !== undefined)) {
    return 'type';
  }
  if (values.every(isCurrencyCode)) {
    return 'currency';
  }
  const isConstant =
    header !== '' && values.length > 1 && new Set(values).size === 1;
  return !isConstant &&
    isTrueForMost(values, hasLetter) &&
    !values.some(value => PRIVATE_DATA.test(value))
    ? 'name'
    : 'ignored';
}

/** Returns none when several columns fit equally, so that the user chooses. */
function selectAmountColumns(
  numericColumns: ColumnCandidate[],
  columnsAfterName: ColumnCandidate[],
  {currency, locale}: SheetContext,
): ColumnCandidate[] {
  const monthly = numericColumns.filter(({header}) =>
    matchMonth(header.replace(/\d/g, '')),
  );
  if (monthly.length > 0) {
    return monthly;
  }
  const inCurrency = numericColumns.filter(
    ({header}) => matchCurrencySign(header, currency, locale) === 'same',
  );
  // A number left of the name is more often a flat or a serial than the amount.
  const afterName = numericColumns.filter(column =>
    columnsAfterName.includes(column),
  );
  return (
    [inCurrency, afterName, numericColumns].find(({length}) => length === 1) ??
    []
  );
}

/** Gives columns with no known header the meanings that are still missing. */
export function inferMissingMeanings(
  candidates: ColumnCandidate[],
  context: SheetContext,
): void {
  const usedMeanings = new Set(candidates.map(({meaning}) => meaning));
  const hasAmountHeader = [...usedMeanings].some(isAmountColumn);
  if (usedMeanings.has('recipient')) {
    usedMeanings.add('name');
  }
  const unknown = candidates
    .filter(({meaning}) => meaning === undefined)
    .map(candidate => ({
      candidate,
      inferred: inferMeaning(candidate, context),
    }));
  const nameIndex = Math.max(
    0,
    unknown.findIndex(({inferred}) => inferred === 'name'),
  );
  const amountColumns = hasAmountHeader
    ? []
    : selectAmountColumns(
        unknown.flatMap(({candidate, inferred}) =>
          inferred === 'amount' ? candidate : [],
        ),
        unknown.slice(nameIndex).map(({candidate}) => candidate),
        context,
      );
  for (const {candidate, inferred} of [
    ...unknown.slice(nameIndex),
    ...unknown.slice(0, nameIndex),
  ]) {
    const isSecondText =
      inferred === 'name' &&
      usedMeanings.has('name') &&
      candidate.header === '';
    const meaning = isSecondText ? 'memo' : inferred;
    const isAvailable =
      meaning === 'amount'
        ? amountColumns.includes(candidate)
        : !usedMeanings.has(meaning);
    // Under an unknown header, such as "Attending", yes and no are not about payment.
    const isUnrelatedStatus = meaning === 'status' && candidate.header !== '';
    candidate.meaning = isAvailable && !isUnrelatedStatus ? meaning : 'ignored';
    usedMeanings.add(meaning);
  }
}
