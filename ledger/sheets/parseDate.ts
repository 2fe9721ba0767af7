import {addDays} from 'date-fns/addDays';
import {
  getDaysUntil,
  isCalendarDate,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '../calendar';
import {foldText, toAsciiDigits} from '../text';
import type {DateOrder} from './types';
import {matchMonth} from './vocabulary';

/** The date under each order; null where that order gives no valid date. */
export interface DateCandidates extends Record<DateOrder, CalendarDate | null> {
  isYearAssumed: boolean;
}

const MAX_TEXT_LENGTH = 60;
/** A date without a year is the latest one at most this many days after today. */
const MAX_DAYS_AHEAD = 31;
const TIME_OF_DAY = /(?:t|\s)\d{1,2}:\d{2}.*$/;
const FILLER_WORD =
  /^(?:st|nd|rd|th|of|at|o|del?|(?:mon|tue|wed|thu|fri|sat|sun|lun|mie|jue|vie|sab|dom)[a-z]*|martes|[年月日])$/;
/** Days since 1899-12-30, as spreadsheets store dates; covers 1982 to 2064. */
const SERIAL_NUMBER = /^([345]\d{4})(?:[.,]\d+)?$/;
const COMPACT_DATE = /^(20\d{2})(\d{2})(\d{2})$/;
const YEAR = /^(?:19|20)?\d{2}$/;

function buildDate(
  year: string | undefined,
  month: string,
  day: string,
  today: CalendarDate,
): CalendarDate | null {
  const monthAndDay = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (year !== undefined) {
    const date = `${year.padStart(4, '20')}-${monthAndDay}`;
    return YEAR.test(year) && isCalendarDate(date) ? date : null;
  }
  return (
    [1, 0, -1]
      .map(offset => `${Number(today.slice(0, 4)) + offset}-${monthAndDay}`)
      .find(
        date =>
          isCalendarDate(date) &&
          getDaysUntil(date, parseCalendarDate(today)) <= MAX_DAYS_AHEAD,
      ) ?? null
  );
}

function toCandidates(
  date: CalendarDate | null,
  isYearAssumed = false,
): DateCandidates | null {
  return date === null
    ? null
    : {dayFirst: date, monthFirst: date, isYearAssumed};
}

function parseNumericDate(
  numbers: string[],
  today: CalendarDate,
): DateCandidates | null {
  const [first, second, third] = numbers;
  if (first === undefined || second === undefined || numbers.length > 3) {
    return null;
  }
  if (first.length === 4) {
    return toCandidates(buildDate(first, second, third ?? '', today));
  }
  const dayFirst = buildDate(third, second, first, today);
  const monthFirst = buildDate(third, first, second, today);
  return dayFirst || monthFirst
    ? {dayFirst, monthFirst, isYearAssumed: third === undefined}
    : null;
}

function parseNamedDate(
  words: string[],
  numbers: string[],
  today: CalendarDate,
): DateCandidates | null {
  const months = words.map(matchMonth);
  const [day, year] =
    numbers[0]?.length === 4 ? [...numbers].reverse() : numbers;
  if (months.includes(undefined) || day === undefined || numbers.length > 2) {
    return null;
  }
  // The last word is the month: a leading "mar" abbreviates "martes".
  const month = String(months[months.length - 1]);
  return toCandidates(buildDate(year, month, day, today), year === undefined);
}

/** Returns null when `text` is not a date. A time of day is ignored. */
export function parseDate(
  text: string,
  today: CalendarDate,
): DateCandidates | null {
  if (text === '' || text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const normalized = toAsciiDigits(foldText(text))
    .replace(TIME_OF_DAY, '')
    .replace(COMPACT_DATE, '$1-$2-$3');
  const serialNumber = SERIAL_NUMBER.exec(normalized)?.[1];
  if (serialNumber !== undefined) {
    return toCandidates(
      toCalendarDate(addDays(new Date(1899, 11, 30), Number(serialNumber))),
    );
  }
  const numbers = normalized.match(/\d+/g) ?? [];
  const words = (normalized.match(/\p{L}+/gu) ?? []).filter(
    word => !FILLER_WORD.test(word),
  );
  return words.length === 0
    ? parseNumericDate(numbers, today)
    : parseNamedDate(words, numbers, today);
}
