import {useContext} from 'react';
import type {Theme} from '@constants/theme';
import {ThemeContext} from '@context/ThemeContext';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
