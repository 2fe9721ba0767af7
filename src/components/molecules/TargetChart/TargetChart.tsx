import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts/dist/LineChart';
import Svg, {Line} from 'react-native-svg';
import {Text} from '@components/atoms/Text';
import {SPACING} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';

interface TargetChartProps {
  /** Names the chart for screen readers. */
  label: string;
  /** At least two, evenly spaced. */
  values: readonly number[];
  target: number;
  targetLabel: string;
  startLabel: string;
  endLabel: string;
}

const PLOT_HEIGHT = 130;
const PLOT_MARGIN = 16;
const DASH = {thickness: 2, dashWidth: 6, dashGap: 5};
const LEGEND_LINE_WIDTH = 2 * DASH.dashWidth + DASH.dashGap;

// Values are normalised to this maximum, so the drawing is the same in any currency.
const AXIS_MAXIMUM = 100;

/** An area chart with a dashed line at `target`. */
export function TargetChart({
  label,
  values,
  target,
  targetLabel,
  startLabel,
  endLabel,
}: TargetChartProps): ReactElement {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const scale = AXIS_MAXIMUM / Math.max(target, ...values);
  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View accessible role="img" aria-label={label} style={styles.frame}>
        {width > 0 && (
          <LineChart
            areaChart
            data={values.map(value => ({value: value * scale}))}
            maxValue={AXIS_MAXIMUM}
            width={width}
            height={PLOT_HEIGHT}
            adjustToWidth
            initialSpacing={0}
            disableScroll
            hideDataPoints
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisColor={colors.border}
            color={colors.moneyIn}
            thickness={2.5}
            startFillColor={colors.leaf}
            endFillColor={colors.leaf}
            startOpacity={0.5}
            endOpacity={0.08}
            showReferenceLine1
            referenceLine1Position={target * scale}
            referenceLine1Config={{...DASH, width, color: colors.accent}}
          />
        )}
      </View>
      <View aria-hidden style={styles.axis}>
        <Text variant="caption" color="muted" style={styles.caption}>
          {startLabel}
        </Text>
        <Text
          variant="caption"
          color="muted"
          align="right"
          style={styles.caption}>
          {endLabel}
        </Text>
      </View>
      <View aria-hidden style={styles.legend}>
        <Svg width={LEGEND_LINE_WIDTH} height={DASH.thickness}>
          <Line
            x2={LEGEND_LINE_WIDTH}
            y1={DASH.thickness / 2}
            y2={DASH.thickness / 2}
            stroke={colors.accent}
            strokeWidth={DASH.thickness}
            strokeDasharray={[DASH.dashWidth, DASH.dashGap]}
          />
        </Svg>
        <Text variant="caption" color="muted" style={styles.caption}>
          {targetLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  caption: {flexShrink: 1},
  frame: {
    height: PLOT_HEIGHT + PLOT_MARGIN,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
