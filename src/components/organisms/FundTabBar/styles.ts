import {defineStyles, RADIUS, SPACING, TAB_BAR_OVERLAP} from '@constants/theme';

const ADD_BUTTON_SIZE = 56;
const RING_WIDTH = 5;

export const themedStyles = defineStyles(({colors}) => ({
  // The padding keeps the raised button within the container's touch bounds.
  container: {
    marginTop: -TAB_BAR_OVERLAP,
    paddingTop: TAB_BAR_OVERLAP,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.brandSurface,
  },
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  activeTab: {backgroundColor: colors.brandSelected},
  label: {fontSize: 11},
  addButtonGap: {width: ADD_BUTTON_SIZE + 2 * RING_WIDTH},
  addButtonRing: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    padding: RING_WIDTH,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.page,
  },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.lime,
  },
}));
