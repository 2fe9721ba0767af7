import {defineStyles, RADIUS, SPACING} from '@constants/theme';

const INDICATOR_SIZE = 24;

export const themedStyles = defineStyles(({colors}) => ({
  header: {gap: SPACING.sm},
  cardStart: {marginTop: SPACING.md},
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
  },
  checkbox: {borderRadius: 7},
  radio: {borderRadius: RADIUS.pill},
  checked: {borderColor: colors.primary, backgroundColor: colors.primary},
  progressCard: {marginBottom: SPACING.sm, paddingTop: 0},
}));
