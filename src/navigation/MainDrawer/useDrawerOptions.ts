import type {DrawerNavigationOptions} from '@react-navigation/drawer';
import {useTranslation} from 'react-i18next';
import {widthPercentageToDP} from 'react-native-responsive-screen';
import {useTheme} from '@hooks/useTheme';

const MAX_DRAWER_WIDTH = 340;
const DRAWER_WIDTH = Math.min(widthPercentageToDP('78%'), MAX_DRAWER_WIDTH);

export function useDrawerOptions(): DrawerNavigationOptions {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return {
    headerShown: false,
    drawerType: 'front',
    drawerStyle: {width: DRAWER_WIDTH, backgroundColor: colors.brandSurface},
    overlayColor: colors.backdrop,
    overlayAccessibilityLabel: t('navigation.drawer.close'),
  };
}
