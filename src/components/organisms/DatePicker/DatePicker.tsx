import type {ReactElement} from 'react';
import type {CalendarDate} from '@ledger/calendar';
import {BottomSheet} from '../BottomSheet';
import {MonthCalendar, type MonthCalendarProps} from './MonthCalendar';

export interface DatePickerProps extends MonthCalendarProps {
  visible: boolean;
  label: string;
  onClose: () => void;
}

/** A calendar in a sheet. Calls `onClose` itself after a selection. */
export function DatePicker({
  visible,
  label,
  onChange,
  onClose,
  ...calendarProps
}: DatePickerProps): ReactElement {
  function selectDate(date: CalendarDate): void {
    onClose();
    onChange(date);
  }

  return (
    <BottomSheet visible={visible} title={label} onClose={onClose}>
      <MonthCalendar {...calendarProps} onChange={selectDate} />
    </BottomSheet>
  );
}
