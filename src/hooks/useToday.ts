import {toCalendarDate, type CalendarDate} from '@ledger/calendar';
import {selectForegroundCount} from '@store/app/appSlice';
import {useAppSelector} from '@store/hooks';

/** Renders again on return to the foreground, when the date may have changed. */
export function useToday(): CalendarDate {
  useAppSelector(selectForegroundCount);
  return toCalendarDate(Date.now());
}
