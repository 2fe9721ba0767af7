import type {ReactElement, ReactNode} from 'react';
import {
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {CARD_SHADOW, defineStyles, RADIUS, SPACING} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';
import {Touchable} from '../Touchable';

interface CardProps extends AccessibilityProps {
  children: ReactNode;
  onPress?: () => void;
  /** Pass false for a card of rows, which have their own padding. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  onPress,
  padded = true,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles(themedStyles);
  const cardStyle = [
    styles.card,
    padded ? styles.padded : styles.clipped,
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const themedStyles = defineStyles(({colors}) => ({
  card: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: `${CARD_SHADOW} ${colors.shadow}`,
  },
  padded: {padding: SPACING.lg, gap: SPACING.sm},
  clipped: {overflow: 'hidden'},
}));
