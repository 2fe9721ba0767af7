import type {ReactElement, ReactNode} from 'react';
import {
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {defineStyles, MIN_TOUCH_SIZE, RADIUS, SPACING} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';
import {Touchable} from '../Touchable';

export interface RowProps extends AccessibilityProps {
  onPress?: () => void;
  disabled?: boolean;
  /** Rounds the top corners, so that rows of a virtualised list form a card. */
  first?: boolean;
  /** Rounds the bottom corners and omits the divider. */
  last?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The surface, padding and divider shared by every kind of row. */
export function Row({
  onPress,
  disabled,
  first = false,
  last = false,
  style,
  ...viewProps
}: RowProps & {children: ReactNode}): ReactElement {
  const styles = useStyles(themedStyles);
  const rowStyle = [
    styles.row,
    first && styles.first,
    last && styles.last,
    style,
  ];
  return onPress ? (
    <Touchable
      {...viewProps}
      onPress={onPress}
      disabled={disabled}
      style={rowStyle}
    />
  ) : (
    <View {...viewProps} style={rowStyle} />
  );
}

const themedStyles = defineStyles(({colors}) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {
    // The height stays the same when a row is appended below this one.
    borderColor: colors.card,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
