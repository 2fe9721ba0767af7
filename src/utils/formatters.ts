import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isSameYear} from 'date-fns/isSameYear';
import {isValid} from 'date-fns/isValid';
import {subMinutes} from 'date-fns/subMinutes';
import {TRANSLATIONS, type Language} from '@constants/languages';
import {CURRENCY_NAMES} from '@constants/languages/currencyNames';
import {formatMoney} from '@ledger/money/formatMoney';
import {getRegionSubtag} from './languageTags';

interface FormatterOptions {
  language: Language;
  /** The device's first BCP 47 tag, such as `es-MX`. */
  deviceLocale: string;
}

/** Timestamps are in epoch milliseconds and are shown in the device's time zone. */
export interface Formatters {
  language: Language;
  /** The device's locale, by which amounts are both formatted and parsed. */
  locale: string;
  /** The app's language with the device's region, such as `en-DE`. */
  dateLocale: string;
  formatMoney(amountMinor: number, currency: string): string;
  /** Prefixes `+` or `−`; zero has no sign. */
  formatSignedMoney(amountMinor: number, currency: string): string;
  formatNumber(value: number): string;
  /** Takes a ratio (0.64 is 64%) and rounds down, so 100% means complete. */
  formatPercent(ratio: number): string;
  /** Takes `YYYY-MM-DD` and shows the same date in every time zone. */
  formatCalendarDate(calendarDate: string): string;
  /** "Today", "Yesterday", or the weekday and date, with the year if it differs. */
  formatDayHeading(timestamp: number, now?: number): string;
  /** Uses no-break spaces, so that "PM" wraps together with its time. */
  formatTime(timestamp: number): string;
  formatDateTime(timestamp: number): string;
  getCurrencyName(currency: string): string;
}

const DATE_OPTIONS = {day: 'numeric', month: 'short', year: 'numeric'} as const;
const TIME_OPTIONS = {hour: 'numeric', minute: '2-digit'} as const;
const DAY_OPTIONS = {weekday: 'long', day: 'numeric', month: 'long'} as const;

// A tampered record can hold an invalid date, on which Intl throws.
const INVALID_DATE_TEXT = '—';

const NO_BREAK_SPACE = '\u00a0';

function getDateLocale({language, deviceLocale}: FormatterOptions): string {
  const region = getRegionSubtag(deviceLocale);
  return region ? `${language}-${region}` : language;
}

function createUtcFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (date: Date) => string {
  const formatter = new Intl.DateTimeFormat(locale, {
    ...options,
    timeZone: 'UTC',
  });
  return date => (isValid(date) ? formatter.format(date) : INVALID_DATE_TEXT);
}

// A cached Intl instance keeps the time zone it was created in, so the device's
// current offset is applied on each call instead.
function createLocalFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (timestamp: number) => string {
  const formatUtc = createUtcFormatter(locale, options);
  return timestamp =>
    formatUtc(subMinutes(timestamp, new Date(timestamp).getTimezoneOffset()));
}

function toWholePercent(ratio: number): number {
  // 15 digits exclude binary rounding error: 0.29 * 100 is 28.999999999999996.
  return Math.floor(Number((ratio * 100).toPrecision(15)));
}

export function createFormatters(options: FormatterOptions): Formatters {
  const {language, deviceLocale: locale} = options;
  const {today, yesterday} = TRANSLATIONS[language].common;
  const dateLocale = getDateLocale(options);
  const numberFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, {style: 'percent'});
  const formatUtcDate = createUtcFormatter(dateLocale, DATE_OPTIONS);
  const formatLocalTime = createLocalFormatter(dateLocale, TIME_OPTIONS);
  const formatDay = createLocalFormatter(dateLocale, DAY_OPTIONS);
  const formatDayWithYear = createLocalFormatter(dateLocale, {
    ...DAY_OPTIONS,
    year: 'numeric',
  });

  function formatDayHeading(
    timestamp: number,
    now: number = Date.now(),
  ): string {
    switch (differenceInCalendarDays(now, timestamp)) {
      case 0:
        return today;
      case 1:
        return yesterday;
      default:
        return isSameYear(now, timestamp)
          ? formatDay(timestamp)
          : formatDayWithYear(timestamp);
    }
  }

  return {
    language,
    locale,
    dateLocale,
    formatMoney: (amountMinor, currency) =>
      formatMoney(amountMinor, currency, locale),
    formatSignedMoney: (amountMinor, currency) =>
      (amountMinor > 0 ? '+' : '') + formatMoney(amountMinor, currency, locale),
    formatNumber: value => numberFormat.format(value),
    formatPercent: ratio => percentFormat.format(toWholePercent(ratio) / 100),
    formatCalendarDate: calendarDate =>
      formatUtcDate(new Date(`${calendarDate}T00:00:00Z`)),
    formatDayHeading,
    formatTime: timestamp =>
      formatLocalTime(timestamp).replace(/\s/g, NO_BREAK_SPACE),
    formatDateTime: createLocalFormatter(dateLocale, {
      ...DATE_OPTIONS,
      ...TIME_OPTIONS,
    }),
    getCurrencyName: currency =>
      CURRENCY_NAMES[currency]?.[language] ?? currency,
  };
}
