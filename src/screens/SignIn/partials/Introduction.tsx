import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {IconTile} from '@components/atoms/IconTile';
import {Logo} from '@components/atoms/Logo';
import {Text} from '@components/atoms/Text';
import {SPACING} from '@constants/theme';

const BENEFITS = [
  {key: 'shared', icon: 'users', tone: 'accent'},
  {key: 'tamperEvident', icon: 'shieldHalved', tone: 'moneyIn'},
  {key: 'noMoney', icon: 'wallet', tone: 'moneyOut'},
] as const;

export function Introduction(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.brand}>
        <Logo />
        <Text role="heading" variant="heading">
          {t('navigation.appName')}
        </Text>
        <Text variant="input" color="muted" align="center">
          {t('signIn.tagline')}
        </Text>
      </View>
      <Card style={styles.benefits}>
        {BENEFITS.map(({key, icon, tone}) => (
          <View key={key} style={styles.benefit}>
            <IconTile icon={icon} tone={tone} size={36} />
            <Text style={styles.benefitText}>
              {t(`signIn.benefits.${key}`)}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingTop: SPACING.lg,
  },
  brand: {alignItems: 'center', gap: SPACING.sm},
  benefits: {gap: SPACING.md},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  benefitText: {flex: 1},
});
