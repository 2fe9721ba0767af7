import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@components/atoms/Text';
import {defineStyles, RADIUS, SPACING} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';

// The badge overlaps an icon tile, whose size is fixed.
const MAX_FONT_SCALE = 1.3;

export function NewBadge({label}: {label: string}): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.anchor}>
      <View style={styles.badge}>
        <Text
          variant="captionStrong"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const themedStyles = defineStyles(({colors}) => ({
  anchor: {
    position: 'absolute',
    top: -6,
    left: -SPACING.md,
    right: -SPACING.md,
    alignItems: 'center',
  },
  badge: {
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  label: {fontSize: 11, lineHeight: 15},
}));
