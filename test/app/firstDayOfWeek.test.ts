import {getFirstDayOfWeek} from '@components/organisms/DatePicker/getFirstDayOfWeek';

test.each([
  ['en-US', 'sunday'],
  ['en-GB', 'monday'],
  ['es-ES', 'monday'],
  ['es-MX', 'sunday'],
  ['zh-Hant-TW', 'sunday'],
])('the calendar of %s starts its weeks on %s', (locale, expected) => {
  expect(getFirstDayOfWeek(locale)).toBe(expected);
});
