import {defineStyles, RADIUS, SPACING} from '@constants/theme';

export const fieldStyles = defineStyles(({colors}) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 3px ${colors.accentTint}`,
  },
  invalid: {borderColor: colors.alarm},
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  labelAndValue: {flex: 1},
}));
