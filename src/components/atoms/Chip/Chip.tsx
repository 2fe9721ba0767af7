import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  defineStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  type Tone,
} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';
import {useTheme} from '@hooks/useTheme';
import type {IconName} from '@icons/icons';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  /** Outlined with a chevron, for a filter that opens a picker. */
  dropdown?: boolean;
  selected?: boolean;
  /** Replaces `label` as the name of a pressable chip. */
  'aria-label'?: string;
}

export function Chip({
  label,
  icon,
  tone = 'accent',
  onPress,
  dropdown = false,
  selected = false,
  'aria-label': ariaLabel,
}: ChipProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles(themedStyles);
  const color = selected ? 'onPrimary' : tone;
  const chip = (
    <View
      style={[
        styles.chip,
        {backgroundColor: colors[`${tone}Tint`]},
        dropdown && styles.dropdown,
        selected && styles.selected,
      ]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        variant={dropdown ? 'label' : 'captionStrong'}
        color={color}
        style={styles.label}>
        {label}
      </Text>
      {dropdown && <Icon name="chevronDown" size={11} color={color} />}
    </View>
  );
  return onPress ? (
    <Touchable
      aria-label={ariaLabel}
      onPress={onPress}
      style={styles.touchTarget}>
      {chip}
    </Touchable>
  ) : (
    chip
  );
}

const themedStyles = defineStyles(({colors}) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
  },
  dropdown: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.accentTint,
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  label: {flexShrink: 1},
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
}));
