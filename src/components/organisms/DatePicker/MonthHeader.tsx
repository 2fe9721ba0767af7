import type {ReactElement} from 'react';
import {View} from 'react-native';
import {addMonths} from 'date-fns/addMonths';
import {monthsInYear} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {Text} from '@components/atoms/Text';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useStyles} from '@hooks/useStyles';
import {
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '@ledger/calendar';
import {themedStyles} from './styles';

interface MonthHeaderProps {
  title: string;
  /** Any date in the visible month. */
  visibleDate: CalendarDate;
  onChange: (visibleDate: CalendarDate) => void;
}

const ARROWS = {
  previousYear: {icon: 'anglesLeft', monthOffset: -monthsInYear},
  previousMonth: {icon: 'chevronLeft', monthOffset: -1},
  nextMonth: {icon: 'chevronRight', monthOffset: 1},
  nextYear: {icon: 'anglesRight', monthOffset: monthsInYear},
} as const;

export function MonthHeader({
  title,
  visibleDate,
  onChange,
}: MonthHeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(themedStyles);
  useAnnouncement(title);

  function renderArrow(name: keyof typeof ARROWS): ReactElement {
    const {icon, monthOffset} = ARROWS[name];
    const targetDate = addMonths(parseCalendarDate(visibleDate), monthOffset);
    return (
      <IconButton
        icon={icon}
        size={16}
        label={t(`common.calendar.${name}`)}
        onPress={() => onChange(toCalendarDate(targetDate))}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderArrow('previousYear')}
      {renderArrow('previousMonth')}
      <Text variant="button" align="center" style={styles.monthTitle}>
        {title}
      </Text>
      {renderArrow('nextMonth')}
      {renderArrow('nextYear')}
    </View>
  );
}
