import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {scheme: 'light', colors: LIGHT_COLORS},
  dark: {scheme: 'dark', colors: DARK_COLORS},
};
