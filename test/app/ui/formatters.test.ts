import {LANGUAGES} from '@constants/languages';
import {CURRENCY_CODES} from '@ledger/money/currencies';
import {createFormatters} from '@utils/formatters';

const english = createFormatters({language: 'en', deviceLocale: 'en-US'});
const spanish = createFormatters({language: 'es', deviceLocale: 'es-ES'});

const parseLocalTime = (text: string) => new Date(text).getTime();
const NOW = parseLocalTime('2027-01-08T00:10');

test.each([
  [15000, '+€150.00'],
  [-15000, '−€150.00'],
  [0, '€0.00'],
  [-0, '€0.00'],
])('formatSignedMoney formats %d as %s', (amountMinor, expected) => {
  expect(english.formatSignedMoney(amountMinor, 'EUR')).toBe(expected);
});

test.each([
  [0.29, '29%'],
  [0.9999, '99%'],
  [1 - 1e-14, '99%'],
  [1, '100%'],
  [1.5, '150%'],
  [16.08, '1,608%'],
])('formatPercent formats %d as %s', (ratio, expected) => {
  expect(english.formatPercent(ratio)).toBe(expected);
});

test('formatCalendarDate keeps the given day', () => {
  expect(english.formatCalendarDate('2027-01-01')).toBe('Jan 1, 2027');
});

test('formatTime shows the local time', () => {
  expect(spanish.formatTime(parseLocalTime('2027-07-04T18:05'))).toBe('18:05');
});

test('formatTime joins the time and its day period with a no-break space', () => {
  expect(english.formatTime(parseLocalTime('2027-07-04T18:05'))).toBe(
    '6:05\u00a0PM',
  );
});

test.each([
  ['2027-01-08T00:00', 'Today'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-04T12:00', 'Monday, January 4'],
  ['2026-12-31T12:00', 'Thursday, December 31, 2026'],
])('formatDayHeading formats %s as %s', (localTime, expected) => {
  expect(english.formatDayHeading(parseLocalTime(localTime), NOW)).toBe(
    expected,
  );
});

test.each([NaN, 1e20])(
  'the invalid timestamp %d is shown as a dash',
  timestamp => {
    expect(english.formatDayHeading(timestamp, NOW)).toBe('—');
  },
);

test('an invalid calendar date is shown as a dash', () => {
  expect(english.formatCalendarDate('soon')).toBe('—');
});

describe('when the language differs from the device locale', () => {
  const formatters = createFormatters({
    language: 'es',
    deviceLocale: 'zh-Hans-CN',
  });

  test('dates use the language', () => {
    expect(formatters.formatCalendarDate('2027-01-04')).toBe('4 ene 2027');
  });

  test('amounts use the device locale', () => {
    expect(formatters.formatMoney(150000, 'EUR')).toBe('€1,500.00');
  });
});

test.each(LANGUAGES)('every currency has a name in %s', language => {
  const {getCurrencyName} = createFormatters({
    language,
    deviceLocale: language,
  });
  expect(CURRENCY_CODES.filter(code => getCurrencyName(code) === code)).toEqual(
    [],
  );
});
