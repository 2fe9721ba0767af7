import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';

/** `YYYY-MM-DD`: the same date in every time zone. */
export type CalendarDate = string;

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Returns the date of `time` in the local time zone. */
export function toCalendarDate(time: Date | number): CalendarDate {
  return formatISO(time, {representation: 'date'});
}

/** Returns the start of `date` in the local time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Zero on the day itself, negative after it. */
export function getDaysUntil(date: CalendarDate, now: Date | number): number {
  return differenceInCalendarDays(parseCalendarDate(date), now);
}
