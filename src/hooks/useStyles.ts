import type {ThemedStyles} from '@constants/theme';
import {useTheme} from './useTheme';

/** Selects the current theme's styles from the result of `defineStyles`. */
export function useStyles<Styles>(themedStyles: ThemedStyles<Styles>): Styles {
  return themedStyles[useTheme().scheme];
}
