import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/molecules/Banner';
import {SPACING} from '@constants/theme';
import {selectNavigationIntent} from '@store/app/appSlice';
import {useAppSelector} from '@store/hooks';

export function InviteHint(): ReactElement | null {
  const {t} = useTranslation();
  const intent = useAppSelector(selectNavigationIntent);
  if (intent?.kind !== 'join') {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        variant="info"
        icon="userPlus"
        message={t('signIn.inviteWaiting')}
      />
    </View>
  );
}

const styles = StyleSheet.create({container: {paddingTop: SPACING.md}});
