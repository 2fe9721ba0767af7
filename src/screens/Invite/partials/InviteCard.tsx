import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import {Text} from '@components/atoms/Text';
import {defineStyles, RADIUS, SPACING} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';
import {useTheme} from '@hooks/useTheme';

interface InviteCardProps {
  code: string;
  link: string;
}

const QR_CODE_SIZE = 160;

export function InviteCard({code, link}: InviteCardProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(themedStyles);
  // Spaces make a screen reader say each digit instead of one number.
  const spokenCode = [...code].join(' ');
  return (
    <View style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={`${t('invite.code')}: ${spokenCode}`}>
        <Text color="white" align="center">
          {t('invite.code')}
        </Text>
        <Text
          variant="display"
          color="lime"
          align="center"
          maxFontSizeMultiplier={1}
          style={styles.code}>
          {code.slice(0, 3)} {code.slice(3)}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('invite.qrCode')}
        style={styles.qrCode}>
        <QRCode
          value={link}
          size={QR_CODE_SIZE}
          color={colors.navy}
          backgroundColor={colors.white}
        />
      </View>
    </View>
  );
}

const themedStyles = defineStyles(({colors}) => ({
  card: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.brandSurface,
  },
  code: {fontVariant: ['tabular-nums'], letterSpacing: 2},
  qrCode: {
    padding: 20,
    borderRadius: RADIUS.card,
    backgroundColor: colors.white,
  },
}));
