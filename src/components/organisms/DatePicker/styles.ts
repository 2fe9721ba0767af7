import {defineStyles, MIN_TOUCH_SIZE, RADIUS, SPACING} from '@constants/theme';

const MAX_WEEKS_PER_MONTH = 6;

export const themedStyles = defineStyles(({colors}) => ({
  // Seven days of MIN_TOUCH_SIZE must fit a 320-point screen.
  calendar: {paddingHorizontal: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center'},
  monthTitle: {flex: 1},
  weekday: {flex: 1, paddingVertical: SPACING.sm},
  // A constant height keeps the arrows in position from month to month.
  weeks: {height: MAX_WEEKS_PER_MONTH * MIN_TOUCH_SIZE},
  cell: {flex: 1, alignItems: 'center'},
  day: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: {borderWidth: 1, borderColor: colors.primary},
  selectedDay: {backgroundColor: colors.primary},
  disabledDay: {opacity: 0.35},
}));
