import type {ReactElement} from 'react';
import type {CalendarDayMetadata} from '@marceloterreiro/flash-calendar';
import {useTranslation} from 'react-i18next';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {useFormatters} from '@hooks/useFormatters';
import {useStyles} from '@hooks/useStyles';
import {themedStyles} from './styles';

interface DayCellProps {
  day: CalendarDayMetadata;
  selected: boolean;
  onPress: () => void;
}

export function DayCell({day, selected, onPress}: DayCellProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(themedStyles);
  const dateText = useFormatters().formatCalendarDate(day.id);
  return (
    <Touchable
      testID={`calendar-day-${day.id}`}
      aria-label={day.isToday ? `${t('common.today')}, ${dateText}` : dateText}
      accessibilityState={{selected}}
      disabled={day.isDisabled}
      onPress={onPress}
      style={[
        styles.day,
        day.isToday && styles.today,
        selected && styles.selectedDay,
        day.isDisabled && styles.disabledDay,
      ]}>
      <Text
        variant={selected ? 'bodyStrong' : 'body'}
        color={selected ? 'onPrimary' : 'text'}>
        {day.displayLabel}
      </Text>
    </Touchable>
  );
}
