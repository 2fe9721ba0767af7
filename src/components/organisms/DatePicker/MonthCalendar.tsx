import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useCalendar} from '@marceloterreiro/flash-calendar';
import {Text} from '@components/atoms/Text';
import {useFormatters} from '@hooks/useFormatters';
import {useStyles} from '@hooks/useStyles';
import {
  isCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '@ledger/calendar';
import {DayCell} from './DayCell';
import {getFirstDayOfWeek} from './getFirstDayOfWeek';
import {MonthHeader} from './MonthHeader';
import {themedStyles} from './styles';

export interface MonthCalendarProps {
  /** Empty or null while no date is selected. */
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Inclusive. */
  min?: CalendarDate;
  /** Inclusive. */
  max?: CalendarDate;
}

export function MonthCalendar({
  value,
  onChange,
  min,
  max,
}: MonthCalendarProps): ReactElement {
  const styles = useStyles(themedStyles);
  const {locale, dateLocale} = useFormatters();
  const [visibleDate, setVisibleDate] = useState(() =>
    value && isCalendarDate(value) ? value : toCalendarDate(Date.now()),
  );
  const {calendarRowMonth, weekDaysList, weeksList} = useCalendar({
    calendarMonthId: visibleDate,
    calendarMinDateId: min,
    calendarMaxDateId: max,
    calendarFormatLocale: dateLocale,
    calendarFirstDayOfWeek: getFirstDayOfWeek(locale),
    // The default creates an Intl.DateTimeFormat for each day.
    getCalendarDayFormat: date => String(date.getDate()),
  });

  return (
    <ScrollView contentContainerStyle={styles.calendar}>
      <MonthHeader
        title={calendarRowMonth}
        visibleDate={visibleDate}
        onChange={setVisibleDate}
      />
      <View aria-hidden style={styles.row}>
        {weekDaysList.map((weekday, index) => (
          <Text
            key={index}
            variant="label"
            color="muted"
            align="center"
            style={styles.weekday}>
            {weekday}
          </Text>
        ))}
      </View>
      <View style={styles.weeks}>
        {weeksList.map((week, index) => (
          <View key={index} style={styles.row}>
            {week.map(day => (
              <View key={day.id} style={styles.cell}>
                {!day.isDifferentMonth && (
                  <DayCell
                    day={day}
                    selected={day.id === value}
                    onPress={() => onChange(day.id)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
