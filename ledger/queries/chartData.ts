import {addDays} from 'date-fns/addDays';
import {
  getDaysUntil,
  isCalendarDate,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '../calendar';
import {sumSpendingByCategory, type CategoryTotal} from './categories';
import type {Entry} from '../documents/entries';
import {getEntryDate} from './entryDates';
import {compareText} from '../text';
import {indexReversals, sumAmounts, type Totals} from './totals';

interface DatedAmount {
  date: CalendarDate;
  amountMinor: number;
}

export interface ChartData {
  /** Contributions net of reversals, in date order. */
  collectedByDate: DatedAmount[];
  spendingByCategory: CategoryTotal[];
}

const ENTRIES_PER_SLICE = 100;
const MAX_INTERVAL_COUNT = 48;

const dateCache = new WeakMap<Entry, CalendarDate>();

function getCachedDate(entry: Entry): CalendarDate {
  const date = dateCache.get(entry) ?? getEntryDate(entry);
  dateCache.set(entry, date);
  return date;
}

/** Awaits `pause` between slices, because the first call parses every payload. */
export async function computeChartData(
  entries: readonly Entry[],
  pause: () => Promise<void>,
): Promise<ChartData> {
  const reversals = indexReversals(entries);
  const amountsByDate = new Map<CalendarDate, number>();
  for (let start = 0; start < entries.length; start += ENTRIES_PER_SLICE) {
    for (const entry of entries.slice(start, start + ENTRIES_PER_SLICE)) {
      const date = getCachedDate(entry);
      if (entry.type === 'contribution' && !reversals.has(entry.seq)) {
        amountsByDate.set(
          date,
          (amountsByDate.get(date) ?? 0) + entry.amountMinor,
        );
      }
    }
    await pause();
  }
  return {
    // A tampered timestamp can lie beyond the year 9999.
    collectedByDate: [...amountsByDate]
      .map(([date, amountMinor]) => ({date, amountMinor}))
      .filter(({date}) => isCalendarDate(date))
      .sort((first, second) => compareText(first.date, second.date)),
    spendingByCategory: sumSpendingByCategory(entries),
  };
}

interface CollectedHistory {
  /** Of the first and the last contribution. */
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  /** The day before `firstDate`, so that the line starts at zero. */
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** The cumulative amount at evenly spaced dates from `startDate` to `endDate`. */
  samples: number[];
}

/** Ends at the later of the last contribution and `minEndDate`. Null if there is none. */
export function getCollectedHistory(
  collectedByDate: readonly DatedAmount[],
  minEndDate: CalendarDate,
): CollectedHistory | null {
  const firstDate = collectedByDate[0]?.date;
  const lastDate = collectedByDate.at(-1)?.date;
  if (firstDate === undefined || lastDate === undefined) {
    return null;
  }
  const start = addDays(parseCalendarDate(firstDate), -1);
  const startDate = toCalendarDate(start);
  const endDate = lastDate > minEndDate ? lastDate : minEndDate;
  const dayCount = getDaysUntil(endDate, start);
  const intervalCount = Math.min(dayCount, MAX_INTERVAL_COUNT);
  const samples = Array.from({length: intervalCount + 1}, (_, index) => {
    const dayOffset = Math.round((index * dayCount) / intervalCount);
    const sampleDate = toCalendarDate(addDays(start, dayOffset));
    return sumAmounts(collectedByDate.filter(({date}) => date <= sampleDate));
  });
  return {firstDate, lastDate, startDate, endDate, samples};
}

/**
 * The sizes of the progress donut's slices. Spending beyond what was collected
 * is left out, so that the filled part always equals the collected share.
 */
export function getProgressShares({
  collected,
  remaining,
  stillToRaise,
}: Totals): Pick<Totals, 'remaining' | 'spent' | 'stillToRaise'> {
  const cashOnHand = Math.max(0, remaining);
  return {
    remaining: cashOnHand,
    spent: Math.max(0, collected - cashOnHand),
    stillToRaise,
  };
}
