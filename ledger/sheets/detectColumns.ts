import {hasOtherCurrency, isAmountColumn} from './amountColumns';
import {isAmountLike, isTrueForMost} from './cells';
import {
  inferMissingMeanings,
  type ColumnCandidate,
} from './inferMissingMeanings';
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
  matchStatus,
  matchType,
} from './vocabulary';

const SAMPLE_SIZE = 50;
/** "Payment 2" or "2nd payment". */
const INSTALMENT_HEADER = /^\d{1,2}\D|\D\d{1,2}$/;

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
): ColumnCandidate {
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
function ignoreDuplicates(candidates: ColumnCandidate[]): void {
  const bestByMeaning = new Map<ColumnMeaning | undefined, ColumnCandidate>();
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
function ignoreAmountsDue(candidates: ColumnCandidate[]): void {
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
function ignoreSuperseded(candidates: ColumnCandidate[]): void {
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
