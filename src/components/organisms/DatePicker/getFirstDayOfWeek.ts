import {getWeekStartByLocale} from 'weekstart';

const MONDAY = 1;

/** flash-calendar has no Friday or Saturday start, so those regions get Sunday. */
export function getFirstDayOfWeek(locale: string): 'sunday' | 'monday' {
  return getWeekStartByLocale(locale) === MONDAY ? 'monday' : 'sunday';
}
