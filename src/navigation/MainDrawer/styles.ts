import {widthPercentageToDP} from 'react-native-responsive-screen';
import {defineStyles, RADIUS, SPACING} from '@constants/theme';

const MAX_DRAWER_WIDTH = 340;

export const DRAWER_WIDTH = Math.min(
  widthPercentageToDP('78%'),
  MAX_DRAWER_WIDTH,
);

export const themedStyles = defineStyles(({colors}) => ({
  drawer: {flex: 1},
  // A panel that is fading out still covers the screen.
  closedDrawer: {pointerEvents: 'none'},
  panel: {
    flex: 1,
    borderTopRightRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.brandSurface,
  },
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
