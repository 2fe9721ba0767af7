import type {ReactElement, ReactNode} from 'react';
import type {AccessibilityProps, StyleProp, ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {useTheme} from '@hooks/useTheme';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A button with the platform's press feedback, clipped to its border radius. */
export function Touchable({
  onPress,
  children,
  ...rippleProps
}: TouchableProps): ReactElement {
  const {colors} = useTheme();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => onPress()}
      {...rippleProps}>
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
