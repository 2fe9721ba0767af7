import {toCalendarDate, type CalendarDate} from '../calendar';
import {
  getEntryTime,
  type Entry,
  type EntryContent,
} from '../documents/entries';
import {getMoneyDetails} from '../documents/payloads';

/** The date of payment where given, otherwise the local date of recording. */
export function getEntryDate(entry: Entry | EntryContent): CalendarDate {
  return (
    getMoneyDetails(entry).paidOn ??
    toCalendarDate('seq' in entry ? getEntryTime(entry) : entry.createdAt)
  );
}
