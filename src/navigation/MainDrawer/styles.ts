import {defineStyles, RADIUS, SPACING} from '@constants/theme';

export const themedStyles = defineStyles(({colors}) => ({
  drawer: {flex: 1},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.lg,
  },
  section: {gap: SPACING.xs, padding: SPACING.md},
  footer: {borderTopWidth: 1, borderColor: colors.brandSelected},
  item: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  selectedItem: {backgroundColor: colors.brandSelected},
  itemLabel: {flex: 1},
}));
