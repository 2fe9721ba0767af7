import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '@constants/theme';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useTheme} from '@hooks/useTheme';
import type {IconName} from '@icons/icons';
import {joinParts} from '@utils/joinParts';

const APPEARANCE_BY_VARIANT = {
  info: {icon: 'circleInfo', color: 'accent', background: 'accentTint'},
  offline: {icon: 'wifi', color: 'muted', background: 'mutedTint'},
  success: {icon: 'circleCheck', color: 'moneyIn', background: 'moneyInTint'},
  warning: {
    icon: 'circleExclamation',
    color: 'moneyOut',
    background: 'moneyOutTint',
  },
  error: {icon: 'circleExclamation', color: 'alarm', background: 'alarmTint'},
  alarm: {
    icon: 'triangleExclamation',
    color: 'white',
    background: 'alarmSurface',
  },
} as const;

interface BannerProps {
  variant: keyof typeof APPEARANCE_BY_VARIANT;
  message: string;
  title?: string;
  icon?: IconName;
  /** Makes the whole banner a button. */
  onPress?: () => void;
  /** Says what `onPress` does, such as "Try again"; otherwise a chevron is shown. */
  actionLabel?: string;
}

export function Banner({
  variant,
  message,
  title,
  icon,
  onPress,
  actionLabel,
}: BannerProps): ReactElement {
  const {colors} = useTheme();
  const {icon: defaultIcon, color, background} = APPEARANCE_BY_VARIANT[variant];
  const isAlert = variant === 'error' || variant === 'alarm';
  useAnnouncement(isAlert ? joinParts([title, message], '. ') : undefined);

  const bannerStyle = [styles.banner, {backgroundColor: colors[background]}];
  const content = (
    <>
      <Icon name={icon ?? defaultIcon} size={title ? 28 : 18} color={color} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="title" color={color}>
            {title}
          </Text>
        ) : null}
        <Text color={color}>{message}</Text>
        {actionLabel ? (
          <Text variant="bodyStrong" color={color} style={styles.action}>
            {actionLabel}
          </Text>
        ) : null}
      </View>
      {onPress && !actionLabel && (
        <Icon name="chevronRight" size={14} color={color} />
      )}
    </>
  );
  return (
    <View role={isAlert ? 'alert' : 'status'}>
      {onPress ? (
        <Touchable onPress={onPress} style={bannerStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={bannerStyle}>
          {content}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: {flex: 1},
  action: {textDecorationLine: 'underline'},
});
