export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const RADIUS = {
  field: 10,
  button: 15,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

/** The offsets and blur radius of a `boxShadow`, without its colour. */
export const CARD_SHADOW = '0 3px 10px';

export const MIN_TOUCH_SIZE = 44;

/** Height by which the raised add button overlaps the screen above the tab bar. */
export const TAB_BAR_OVERLAP = 20;
