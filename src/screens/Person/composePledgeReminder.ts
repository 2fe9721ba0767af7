import type {TFunction} from 'i18next';
import type {CalendarDate} from '@ledger/calendar';
import type {Terms} from '@ledger/documents/funds';
import type {PersonTotals} from '@ledger/queries/totals';
import type {Formatters} from '@utils/formatters';
import {joinParts} from '@utils/joinParts';

interface PledgeReminderInput {
  name: string;
  totals: PersonTotals;
  fund: Pick<Terms, 'name' | 'currency' | 'deadline'>;
  today: CalendarDate;
}

/** Mentions only this person's amounts, and the deadline only until it passes. */
export function composePledgeReminder(
  {name, totals, fund, today}: PledgeReminderInput,
  t: TFunction,
  {formatMoney, formatCalendarDate}: Formatters,
): string {
  const message = t('person.reminder.message', {
    name,
    fundName: fund.name,
    pledged: formatMoney(totals.pledged, fund.currency),
    outstanding: formatMoney(totals.outstanding, fund.currency),
  });
  const deadline =
    fund.deadline >= today &&
    t('person.reminder.deadline', {date: formatCalendarDate(fund.deadline)});
  return joinParts([message, deadline, t('person.reminder.closing')], ' ');
}
