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
  isPaidAmountHeader,
  isPayerHeader,
  isShareHeader,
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
/** "Payment 2" or "2nd payment". */
const INSTALMENT_HEADER = /^\d{1,2}\D|\D\d{1,2}$/;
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
  const isPaidFlag =
    matchStatus(header) === 'paid' &&
    values.some(matchStatus) &&
    values.every(value => /^(?:[01]|\D+)$/.test(value));
  const isForeign = hasOtherCurrency(header, context);
  return {
    header,
    values,
    meaning: isPaidFlag
      ? 'status'
      : confirmMeaning(match?.meaning, values, context),
    rank: match && !isForeign ? match.rank : Number.MAX_SAFE_INTEGER,
  };
}

/** Keeps the best column of each meaning, so that no amount is counted twice. */
function ignoreDuplicates(candidates: Candidate[]): void {
  const bestByMeaning = new Map<ColumnMeaning | undefined, Candidate>();
  for (const candidate of [...candidates].sort(
    (first, second) => first.rank - second.rank,
  )) {
    const {header, meaning} = candidate;
    const best = bestByMeaning.get(meaning);
    const isInstalment =
      isAmountColumn(meaning) &&
      INSTALMENT_HEADER.test(header) &&
      INSTALMENT_HEADER.test(best?.header ?? '');
    if (isSurnameHeader(header)) {
      candidate.meaning = 'name';
    } else if (best && !isInstalment) {
      candidate.meaning = 'ignored';
    } else if (meaning) {
      bestByMeaning.set(meaning, candidate);
    }
  }
}

/** In "Name, Cost, Paid", only the last column holds money that changed hands. */
function ignoreAmountsDue(candidates: Candidate[]): void {
  const amounts = candidates.filter(({meaning}) => isAmountColumn(meaning));
  const paid = amounts.find(({header}) => isPaidAmountHeader(header));
  const due = amounts.find(({header}) => isShareHeader(header));
  if (paid && due) {
    const hasNames = candidates.some(
      ({header, meaning}) => meaning === 'name' && !isPayerHeader(header),
    );
    paid.meaning = hasNames ? 'amount' : due.meaning;
    due.meaning = 'ignored';
  }
}

/** A credit or debit column supersedes a plain amount, and a payer is no recipient. */
function ignoreSuperseded(candidates: Candidate[]): void {
  const meanings = new Set(candidates.map(({meaning}) => meaning));
  const isOnlySpending =
    meanings.has('spending') && !meanings.has('contribution');
  for (const candidate of candidates) {
    if (
      (candidate.meaning === 'amount' &&
        (meanings.has('contribution') || meanings.has('spending'))) ||
      (isOnlySpending && isPayerHeader(candidate.header))
    ) {
      candidate.meaning = 'ignored';
    }
  }
}

function inferMeaning(
  {header, values}: Candidate,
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
  numericColumns: Candidate[],
  columnsAfterName: Candidate[],
  {currency, locale}: SheetContext,
): Candidate[] {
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
function inferMissingMeanings(
  candidates: Candidate[],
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

/** `headers` is empty when the table has no header row. */
export function detectColumns(
  headers: readonly string[],
  records: readonly SheetRecord[],
  context: SheetContext,
): SheetColumn[] {
  const columnCount =
    headers.length || Math.max(0, ...records.map(({cells}) => cells.length));
  const candidates = Array.from({length: columnCount}, (_, index) =>
    createCandidate(
      headers[index] ?? '',
      records.flatMap(({cells}) => cells[index] || []).slice(0, SAMPLE_SIZE),
      context,
    ),
  );
  ignoreAmountsDue(candidates);
  ignoreSuperseded(candidates);
  ignoreDuplicates(candidates);
  inferMissingMeanings(candidates, context);
  if (candidates.some(({meaning}) => meaning === 'pledge')) {
    // Beside a column of pledges, a plain amount is what was paid towards them.
    for (const candidate of candidates.filter(
      ({meaning}) => meaning === 'amount',
    )) {
      candidate.meaning = 'contribution';
    }
  }
  return candidates.map(({header, values, meaning}) => ({
    header,
    sample: values[0] ?? '',
    meaning: meaning ?? 'ignored',
  }));
}
