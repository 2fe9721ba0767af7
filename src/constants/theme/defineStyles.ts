import {
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import {THEMES, type ColorScheme, type Theme} from './themes';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

export type ThemedStyles<Styles> = Record<ColorScheme, Styles>;

/** Evaluates `createStyles` once per theme; `useStyles` selects the current result. */
export function defineStyles<Styles extends NamedStyles>(
  createStyles: (theme: Theme) => Styles,
): ThemedStyles<Styles> {
  return {
    light: StyleSheet.create(createStyles(THEMES.light)),
    dark: StyleSheet.create(createStyles(THEMES.dark)),
  };
}
