import {useMemo} from 'react';
import type {Theme as NavigationTheme} from '@react-navigation/native';
import {FONTS} from '@constants/theme';
import {useTheme} from './useTheme';

/** The current theme in the form that `NavigationContainer` takes. */
export function useNavigationTheme(): NavigationTheme {
  const {scheme, colors} = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
        notification: colors.alarm,
      },
      fonts: {
        regular: {fontFamily: FONTS.regular, fontWeight: 'normal'},
        medium: {fontFamily: FONTS.semiBold, fontWeight: 'normal'},
        bold: {fontFamily: FONTS.semiBold, fontWeight: 'normal'},
        heavy: {fontFamily: FONTS.bold, fontWeight: 'normal'},
      },
    }),
    [scheme, colors],
  );
}
