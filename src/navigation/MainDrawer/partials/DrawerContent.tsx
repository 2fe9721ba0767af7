import {memo, type ReactElement} from 'react';
import {ScrollView, StatusBar, View} from 'react-native';
import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Logo} from '@components/atoms/Logo';
import {Text} from '@components/atoms/Text';
import {useOverlay} from '@hooks/useOverlay';
import {useSignOut} from '@hooks/useSignOut';
import {useStyles} from '@hooks/useStyles';
import {selectFunds} from '@store/funds/fundSelectors';
import {useAppSelector} from '@store/hooks';
import {themedStyles} from '../styles';
import {DrawerFundItem} from './DrawerFundItem';
import {DrawerItem} from './DrawerItem';
import {DrawerPanel} from './DrawerPanel';

interface DrawerContentProps {
  openFundId: string | null;
  drawerNavigation: DrawerContentComponentProps['navigation'];
}

export const DrawerContent = memo(function DrawerContentView({
  openFundId,
  drawerNavigation,
}: DrawerContentProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const signOut = useSignOut();
  const isOpen = useDrawerStatus() === 'open';
  useOverlay(isOpen, drawerNavigation.closeDrawer);

  const funds = useAppSelector(selectFunds).filter(
    ({id, status}) => status === 'active' || id === openFundId,
  );

  function closeAndRun(action: () => void): void {
    drawerNavigation.closeDrawer();
    action();
  }

  return (
    <DrawerPanel isOpen={isOpen}>
      {isOpen && <StatusBar barStyle="light-content" />}
      <View style={styles.brand}>
        <Logo size={52} />
        <Text variant="heading" color="white" maxFontSizeMultiplier={1.3}>
          {t('navigation.appName')}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.section}>
        <DrawerItem
          icon="list"
          label={t('navigation.drawer.allFunds')}
          selected={openFundId === null}
          onPress={() =>
            closeAndRun(() => drawerNavigation.navigate('FundList'))
          }
        />
        {funds.map(({id, name, status}) => (
          <DrawerFundItem
            key={id}
            id={id}
            name={name}
            status={status}
            selected={id === openFundId}
            closeDrawer={drawerNavigation.closeDrawer}
          />
        ))}
      </ScrollView>
      <View style={[styles.section, styles.footer]}>
        <DrawerItem
          icon="user"
          label={t('navigation.drawer.profile')}
          onPress={() => closeAndRun(() => navigation.navigate('Profile'))}
        />
        <DrawerItem
          icon="rightFromBracket"
          label={t('profile.signOut.action')}
          onPress={() => closeAndRun(signOut)}
        />
      </View>
    </DrawerPanel>
  );
});
