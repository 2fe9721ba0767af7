import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import type {ColorName} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';
import {ICONS, type IconName} from '@icons/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export const Icon = memo(function IconView({
  name,
  size = 18,
  color = 'accent',
  label,
}: IconProps): ReactElement {
  const {colors} = useTheme();
  const isDecorative = label === undefined;
  return (
    <View
      role="img"
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      aria-label={label}>
      <FontAwesomeIcon icon={ICONS[name]} size={size} color={colors[color]} />
    </View>
  );
});
