const NAVY = '#010062';
const LIME = '#C7FF70';
const LEAF = '#8CC63F';
const WHITE = '#FFFFFF';
const RED = '#BC2424';

export const LIGHT_COLORS = {
  navy: NAVY,
  lime: LIME,
  leaf: LEAF,
  white: WHITE,

  page: '#FAFAFA',
  card: WHITE,
  divider: '#F5F5FA',
  track: '#ECECF4',
  border: '#8F8FA6',
  /** The tab bar, the drawer and the invite card. */
  brandSurface: NAVY,
  brandSelected: '#1D2560',
  alarmSurface: RED,

  text: '#373737',
  muted: '#66667A',
  /** Buttons, links and selected controls. */
  primary: NAVY,
  onPrimary: LIME,
  /** Pledges, neutral icons and the spent part of a chart. */
  accent: NAVY,
  moneyIn: '#3B7410',
  moneyOut: '#A84700',
  alarm: RED,

  chartBlue: '#4F7DF3',
  chartAmber: '#E8A317',
  chartTeal: '#0E7C7B',

  mutedTint: '#EDEDF0',
  accentTint: '#E0E0EC',
  moneyInTint: '#E7EEE2',
  moneyOutTint: '#F5E9E0',
  alarmTint: '#F8E7E7',

  pressed: 'rgba(128, 128, 168, 0.28)',
  shadow: 'rgba(20, 20, 60, 0.07)',
  backdrop: 'rgba(5, 5, 30, 0.5)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

/** A foreground colour that has a matching `${tone}Tint` background. */
export type Tone = 'muted' | 'accent' | 'moneyIn' | 'moneyOut' | 'alarm';

export const DARK_COLORS: Colors = {
  navy: NAVY,
  lime: LIME,
  leaf: LEAF,
  white: WHITE,

  page: '#0B0B24',
  card: '#17173A',
  divider: '#23234A',
  track: '#2B2B55',
  border: '#6F6F9A',
  brandSurface: '#1B1A66',
  brandSelected: '#323A70',
  alarmSurface: RED,

  text: '#F1F1F8',
  muted: '#ABABC6',
  primary: LIME,
  onPrimary: NAVY,
  accent: '#B4B3FF',
  moneyIn: '#9BD65A',
  moneyOut: '#FFAB66',
  alarm: '#FF8F8F',

  chartBlue: '#4F7DF3',
  chartAmber: '#F5BE4F',
  chartTeal: '#2FB5B2',

  mutedTint: '#29294B',
  accentTint: '#2C2C5E',
  moneyInTint: '#27353B',
  moneyOutTint: '#3A2D40',
  alarmTint: '#3F2240',

  pressed: 'rgba(128, 128, 168, 0.28)',
  shadow: 'rgba(0, 0, 0, 0.25)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};
