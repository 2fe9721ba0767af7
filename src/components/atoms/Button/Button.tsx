import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  type ColorName,
} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';
import type {IconName} from '@icons/icons';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

type ButtonVariant = 'primary' | 'outline' | 'text' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

interface ButtonColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const COLORS_BY_VARIANT: Record<ButtonVariant, ButtonColors> = {
  primary: {content: 'onPrimary', background: 'primary'},
  outline: {content: 'primary', border: 'primary'},
  text: {content: 'primary'},
  danger: {content: 'white', background: 'alarmSurface'},
};

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  compact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {content, background, border} = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        background && {backgroundColor: colors[background]},
        border && [styles.outlined, {borderColor: colors[border]}],
        compact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}>
      {busy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !busy && <Icon name={icon} size={16} color={content} />}
      <Text
        variant={compact ? 'label' : 'button'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  // The border replaces padding, so that all variants have the same height.
  outlined: {borderWidth: 1, paddingVertical: SPACING.sm - 1},
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10},
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
});
