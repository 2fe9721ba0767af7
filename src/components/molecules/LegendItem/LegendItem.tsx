import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '@components/atoms/Text';
import {SPACING, type ColorName} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';

interface LegendItemProps {
  color: ColorName;
  label: string;
  /** The value, below the label. */
  children: ReactNode;
}

const SWATCH_SIZE = 10;

export function LegendItem({
  color,
  label,
  children,
}: LegendItemProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View accessible role="listitem">
      <View style={styles.heading}>
        <View style={[styles.swatch, {backgroundColor: colors[color]}]} />
        <Text variant="caption" color="muted" style={styles.label}>
          {label}
        </Text>
      </View>
      <View style={styles.value}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  swatch: {width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: 3},
  label: {flexShrink: 1},
  value: {paddingLeft: SWATCH_SIZE + SPACING.sm},
});
