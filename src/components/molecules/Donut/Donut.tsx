import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {PieChart} from 'react-native-gifted-charts/dist/PieChart';
import type {ColorName} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';

export interface DonutSlice {
  value: number;
  color: ColorName;
}

interface DonutProps {
  /** The text alternative. */
  label: string;
  /** The chart is redrawn only when this array changes identity. */
  slices: readonly DonutSlice[];
  /** Shown in the centre. Cap its text at `DONUT_MAX_FONT_SCALE`. */
  children?: ReactNode;
}

export const DONUT_MAX_FONT_SCALE = 1.5;

const WINDOW_WIDTH_RATIO = 0.36;
const MAX_UNSCALED_DIAMETER = 160;
const INNER_RADIUS_RATIO = 0.76;
const EMPTY_SLICE: DonutSlice = {value: 1, color: 'track'};

/** Follows the window, and grows with the text in the centre. */
function useDiameter(): number {
  const {width, fontScale} = useWindowDimensions();
  const unscaledDiameter = Math.min(
    width * WINDOW_WIDTH_RATIO,
    MAX_UNSCALED_DIAMETER,
  );
  const scale = Math.min(Math.max(fontScale, 1), DONUT_MAX_FONT_SCALE);
  return Math.round(unscaledDiameter * scale);
}

export function Donut({label, slices, children}: DonutProps): ReactElement {
  const {colors} = useTheme();
  const diameter = useDiameter();
  // PieChart remounts its whole drawing on each render.
  const chart = useMemo(() => {
    const visibleSlices = slices.filter(({value}) => value > 0);
    const data = visibleSlices.length > 0 ? visibleSlices : [EMPTY_SLICE];
    return (
      <PieChart
        donut
        data={data.map(({value, color}) => ({value, color: colors[color]}))}
        radius={diameter / 2}
        innerRadius={(diameter / 2) * INNER_RADIUS_RATIO}
        innerCircleColor={colors.card}
      />
    );
  }, [colors, diameter, slices]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{width: diameter, height: diameter}}>
      {chart}
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {alignItems: 'center', justifyContent: 'center'},
});
