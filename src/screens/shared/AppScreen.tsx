import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {DrawerActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/molecules/Banner';
import {
  ScreenTemplate,
  type ScreenTemplateProps,
} from '@components/templates/ScreenTemplate';
import {selectIsOnline} from '@store/app/appSlice';
import {useAppSelector} from '@store/hooks';

export interface AppScreenProps extends Omit<
  ScreenTemplateProps,
  'onBack' | 'onMenu'
> {
  leading?: 'back' | 'menu';
  /** Makes the offline banner say that the screen's action needs a connection. */
  requiresConnection?: boolean;
}

/** The frame of a signed-in screen: navigation button and offline banner. */
export function AppScreen({
  leading = 'back',
  requiresConnection = false,
  banners,
  ...templateProps
}: AppScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const offlineMessage = t(
    requiresConnection ? 'navigation.connectionRequired' : 'navigation.offline',
  );

  function openDrawer(): void {
    Keyboard.dismiss();
    navigation.dispatch(DrawerActions.openDrawer());
  }

  return (
    <ScreenTemplate
      {...templateProps}
      onBack={leading === 'back' ? () => navigation.goBack() : undefined}
      onMenu={leading === 'menu' ? openDrawer : undefined}
      banners={
        isOnline ? (
          banners
        ) : (
          <>
            {banners}
            <Banner variant="offline" message={offlineMessage} />
          </>
        )
      }
    />
  );
}
