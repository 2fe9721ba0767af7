import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {CARD_SHADOW, defineStyles, RADIUS} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';

interface CardSegmentProps {
  first: boolean;
  last: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const SHADOW_EXTENT = 16;

// Moves the corners of a continuing edge outside the clipped area.
const CONTINUING_EDGE_OFFSET = -(RADIUS.card + SHADOW_EXTENT);

/**
 * Draws one row's part of a card's shadow in a virtualised list. The shadow is
 * clipped to the row's height, so that it never covers an adjacent row.
 */
export function CardSegment({
  first,
  last,
  style,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <View style={style}>
      <View
        style={[
          styles.clip,
          first && styles.firstClip,
          last && styles.lastClip,
        ]}>
        <View
          style={[
            styles.shadow,
            first && styles.firstShadow,
            last && styles.lastShadow,
          ]}
        />
      </View>
      {children}
    </View>
  );
}

const themedStyles = defineStyles(({colors}) => ({
  clip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SHADOW_EXTENT,
    right: -SHADOW_EXTENT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  firstClip: {top: -SHADOW_EXTENT},
  lastClip: {bottom: -SHADOW_EXTENT},
  shadow: {
    position: 'absolute',
    top: CONTINUING_EDGE_OFFSET,
    bottom: CONTINUING_EDGE_OFFSET,
    left: SHADOW_EXTENT,
    right: SHADOW_EXTENT,
    borderRadius: RADIUS.card,
    boxShadow: `${CARD_SHADOW} ${colors.shadow}`,
  },
  firstShadow: {top: SHADOW_EXTENT},
  lastShadow: {bottom: SHADOW_EXTENT},
}));
