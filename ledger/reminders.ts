import {setHours} from 'date-fns/setHours';
import {subDays} from 'date-fns/subDays';
import {parseCalendarDate, type CalendarDate} from './calendar';
import type {FundHeader} from './documents/funds';

/** Days before the deadline. */
export const REMINDER_OFFSETS = [7, 1, 0] as const;

const REMINDER_HOUR = 9;

// Android holds 50 scheduled notifications for an app, and iOS 64.
const MAX_SCHEDULED_COUNT = 50;

interface Reminder {
  fundId: string;
  fundName: string;
  deadline: CalendarDate;
  offsetDays: number;
}

export interface PlannedReminder extends Reminder {
  /** Depends only on the fund, its deadline and the offset. */
  id: string;
  timestamp: number;
}

/** The enabled reminders of the active funds among `funds`. */
export function listReminders(
  funds: readonly Pick<FundHeader, 'id' | 'name' | 'deadline' | 'status'>[],
  offsetsByFundId: Readonly<Record<string, readonly number[]>>,
): Reminder[] {
  return funds
    .filter(({status}) => status === 'active')
    .flatMap(({id, name, deadline}) =>
      (offsetsByFundId[id] ?? []).map(offsetDays => ({
        fundId: id,
        fundName: name,
        deadline,
        offsetDays,
      })),
    );
}

/** 09:00 local time, `offsetDays` calendar days before `deadline`. */
export function getReminderTime(
  deadline: CalendarDate,
  offsetDays: number,
): number {
  const day = subDays(parseCalendarDate(deadline), offsetDays);
  return setHours(day, REMINDER_HOUR).getTime();
}

/** The reminders that are due after `now`, soonest first, as many as a device can hold. */
export function planReminders(
  reminders: readonly Reminder[],
  now: number,
): PlannedReminder[] {
  return reminders
    .map(reminder => ({
      ...reminder,
      id: `${reminder.fundId}:${reminder.deadline}:${reminder.offsetDays}`,
      timestamp: getReminderTime(reminder.deadline, reminder.offsetDays),
    }))
    .filter(({timestamp}) => timestamp > now)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_SCHEDULED_COUNT);
}
