import {defineStyles, SPACING} from '@constants/theme';

const CHECKBOX_SIZE = 24;

export const themedStyles = defineStyles(({colors}) => ({
  header: {gap: SPACING.sm},
  cardStart: {marginTop: SPACING.md},
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 7,
    borderColor: colors.border,
  },
  checked: {borderColor: colors.primary, backgroundColor: colors.primary},
  progressCard: {marginBottom: SPACING.sm, paddingTop: 0},
}));
