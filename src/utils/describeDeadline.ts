import type {TFunction} from 'i18next';
import {
  getDaysUntil,
  parseCalendarDate,
  type CalendarDate,
} from '@ledger/calendar';

export function describeDeadline(
  deadline: CalendarDate,
  today: CalendarDate,
  t: TFunction,
): string {
  const dayCount = getDaysUntil(deadline, parseCalendarDate(today));
  if (dayCount > 0) {
    return t('common.daysLeft', {count: dayCount});
  }
  return t(dayCount === 0 ? 'common.deadlineToday' : 'common.deadlinePassed');
}
