import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, en, es, registerTranslation} from 'react-native-paper-dates';
import {useFormatters} from '@hooks/useFormatters';
import {
  isCalendarDate,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '@ledger/calendar';
import {BottomSheet} from '../BottomSheet';

export interface DatePickerProps {
  visible: boolean;
  label: string;
  /** Empty or null while no date is selected. */
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
  /** Inclusive. */
  min?: CalendarDate;
  /** Inclusive. */
  max?: CalendarDate;
}

const CALENDAR_TRANSLATIONS = {en, es};

function parseOptionalDate(
  date: CalendarDate | null | undefined,
): Date | undefined {
  return date && isCalendarDate(date) ? parseCalendarDate(date) : undefined;
}

/** A calendar in a sheet. Calls `onClose` itself after a selection. */
export function DatePicker({
  visible,
  label,
  value,
  onChange,
  onClose,
  min,
  max,
}: DatePickerProps): ReactElement {
  const {language, dateLocale} = useFormatters();
  // Calendar looks its text up by the full tag, whose region is not known in advance.
  registerTranslation(dateLocale, CALENDAR_TRANSLATIONS[language]);

  function selectDate({date}: {date: Date | undefined}): void {
    onClose();
    if (date) {
      onChange(toCalendarDate(date));
    }
  }

  return (
    <BottomSheet visible={visible} title={label} onClose={onClose}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={dateLocale}
          date={parseOptionalDate(value)}
          validRange={{
            startDate: parseOptionalDate(min),
            endDate: parseOptionalDate(max),
          }}
          onChange={selectDate}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Fits a month that spans six weeks.
  calendar: {height: 440, flexShrink: 1},
});
