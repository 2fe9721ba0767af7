import type {DrawerNavigationOptions} from '@react-navigation/drawer';
import {useTranslation} from 'react-i18next';
import {useTheme} from '@hooks/useTheme';
import {DRAWER_WIDTH} from './styles';

export function useDrawerOptions(): DrawerNavigationOptions {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return {
    headerShown: false,
    drawerType: 'front',
    drawerStyle: {width: DRAWER_WIDTH, backgroundColor: 'transparent'},
    overlayColor: colors.backdrop,
    overlayAccessibilityLabel: t('navigation.drawer.close'),
  };
}
