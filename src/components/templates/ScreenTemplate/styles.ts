import {defineStyles, SPACING, TAB_BAR_OVERLAP} from '@constants/theme';

/** The `contentContainerStyle` of a list: page margins and room for the add button. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.xs,
  paddingBottom: TAB_BAR_OVERLAP + SPACING.md,
} as const;

/** A `maintainVisibleContentPosition`. By default FlashList follows its first visible row, which hides a row inserted above it. */
export const KEEP_SCROLL_OFFSET = {disabled: true} as const;

export const themedStyles = defineStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.page},
  fill: {flex: 1},
  // With large text, several banners would leave no height for the body.
  bannerArea: {flexGrow: 0, flexShrink: 0, maxHeight: '35%'},
  banners: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  scrollContent: {...LIST_CONTENT_STYLE, flexGrow: 1, gap: 10},
  footer: {gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm},
  footerAboveTabBar: {paddingBottom: TAB_BAR_OVERLAP + SPACING.sm},
}));
