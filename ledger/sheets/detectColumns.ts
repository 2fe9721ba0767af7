import {isCurrencyCode} from '../money/currencies';
import {matchCurrencySign} from '../money/currencySigns';
import {
  hasLetter,
  isAmountLike,
  isPhoneOrAccountNumber,
  isTrueForMost,
} from './cells';
import {parseDate} from './parseDate';
import type {
  ColumnMeaning,
  SheetColumn,
  SheetContext,
  SheetRecord,
} from './types';
import {
  isSurnameHeader,
  matchHeader,
  matchMonth,
  matchStatus,
  matchType,
} from './vocabulary';

interface Candidate {
  header: string;
  /** The first non-empty values. */
  values: string[];
  meaning: ColumnMeaning | undefined;
  rank: number;
}

const SAMPLE_SIZE = 50;
const MAX_COLUMN_COUNT = 200;
const CURRENCY_IN_HEADER = /\b[A-Z]{3}\b|[A-Z]*\p{Sc}|\([^()]{2,}\)/gu;
/** An account number, a phone number or an e-mail address. */
const PRIVATE_DATA = /(?:\d[ -]?){6}|@.+\./;

export function isAmountColumn(meaning: ColumnMeaning | undefined): boolean {
  return (
    meaning === 'amount' ||
    meaning === 'pledge' ||
    meaning === 'contribution' ||
    meaning === 'spending'
  );
}

/** True for "Amount (USD)" in a fund of euros. */
export function hasOtherCurrency(
  header: string,
  {currency, locale}: SheetContext,
): boolean {
  return (header.match(CURRENCY_IN_HEADER) ?? []).some(
    sign =>
      matchCurrencySign(sign.replace(/[()]/g, ''), currency, locale) ===
      'other',
  );
}

function hasAmounts(values: string[], context: SheetContext): boolean {
  return values.some(value => isAmountLike(value, context));
}

/** Drops or corrects a header's meaning when the values contradict it. */
function confirmMeaning(
  meaning: ColumnMeaning | undefined,
  values: string[],
  context: SheetContext,
): ColumnMeaning | undefined {
  if (values.length === 0) {
    return 'ignored';
  }
  const isContradicted =
    (isAmountColumn(meaning) && !hasAmounts(values, context)) ||
    (meaning === 'type' && !values.some(matchType)) ||
    (meaning === 'status' && !values.some(matchStatus));
  if (!isContradicted) {
    return meaning;
  }
  if (isTrueForMost(values, value => matchStatus(value) !== undefined)) {
    return 'status';
  }
  return isAmountColumn(meaning) || values.some(matchType)
    ? undefined
    : 'ignored';
}

function createCandidate(
  header: string,
  values: string[],
  context: SheetContext,
): Candidate {
  const match = matchHeader(header);
  const isForeign = hasOtherCurrency(header, context);
  return {
    header,
    values,
    meaning: confirmMeaning(match?.meaning, values, context),
    rank: match && !isForeign ? match.rank : Number.MAX_SAFE_INTEGER,
  };
}

/** Keeps the best column of each meaning, so that no amount is counted twice. */
function ignoreDuplicates(candidates: Candidate[]): void {
  const usedMeanings = new Set<ColumnMeaning>();
  if (
    candidates.some(
      ({meaning}) => meaning === 'contribution' || meaning === 'spending',
    )
  ) {
    usedMeanings.add('amount');
  }
  for (const candidate of [...candidates].sort(
    (first, second) => first.rank - second.rank,
  )) {
    if (isSurnameHeader(candidate.header)) {
      candidate.meaning = 'name';
    } else if (candidate.meaning && usedMeanings.has(candidate.meaning)) {
      candidate.meaning = 'ignored';
    } else if (candidate.meaning) {
      usedMeanings.add(candidate.meaning);
    }
  }
}

function inferMeaning(
  {values}: Candidate,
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
  return isTrueForMost(values, hasLetter) &&
    !values.some(value => PRIVATE_DATA.test(value))
    ? 'name'
    : 'ignored';
}

/** Gives columns with no known header the meanings that are still missing. */
function inferMissingMeanings(
  candidates: Candidate[],
  context: SheetContext,
): void {
  const usedMeanings = new Set(candidates.map(({meaning}) => meaning));
  const hasAmountHeader = [...usedMeanings].some(isAmountColumn);
  if (hasAmountHeader) {
    usedMeanings.add('amount');
  }
  if (usedMeanings.has('recipient')) {
    usedMeanings.add('name');
  }
  for (const candidate of candidates.filter(
    ({meaning}) => meaning === undefined,
  )) {
    const inferred = inferMeaning(candidate, context);
    const isSecondText =
      inferred === 'name' &&
      usedMeanings.has('name') &&
      candidate.header === '';
    const meaning = isSecondText ? 'memo' : inferred;
    const isMonthlyAmount =
      meaning === 'amount' &&
      !hasAmountHeader &&
      matchMonth(candidate.header.replace(/\d/g, '')) !== undefined;
    // Under an unknown header, such as "Attending", yes and no are not about payment.
    const isUnrelatedStatus = meaning === 'status' && candidate.header !== '';
    candidate.meaning =
      isUnrelatedStatus || (usedMeanings.has(meaning) && !isMonthlyAmount)
        ? 'ignored'
        : meaning;
    usedMeanings.add(meaning);
  }
}

/** `headers` is empty when the table has no header row. */
export function detectColumns(
  headers: readonly string[],
  records: readonly SheetRecord[],
  context: SheetContext,
): SheetColumn[] {
  const columnCount =
    headers.length || Math.max(0, ...records.map(({cells}) => cells.length));
  const candidates = Array.from(
    {length: Math.min(columnCount, MAX_COLUMN_COUNT)},
    (_, index) =>
      createCandidate(
        headers[index] ?? '',
        records.flatMap(({cells}) => cells[index] || []).slice(0, SAMPLE_SIZE),
        context,
      ),
  );
  ignoreDuplicates(candidates);
  inferMissingMeanings(candidates, context);
  return candidates.map(({header, values, meaning}) => ({
    header,
    sample: values[0] ?? '',
    meaning: meaning ?? 'ignored',
  }));
}
