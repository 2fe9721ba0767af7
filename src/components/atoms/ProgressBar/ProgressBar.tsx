import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {defineStyles, RADIUS, type ColorName} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';
import {useTheme} from '@hooks/useTheme';

interface ProgressBarProps {
  /** A ratio, clamped to the range 0 to 1. */
  progress: number;
  label: string;
  color?: ColorName;
}

const TIMING = {duration: 500, reduceMotion: ReduceMotion.System};

export function ProgressBar({
  progress,
  label,
  color = 'leaf',
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles(themedStyles);
  const percent = progress > 0 ? Math.min(progress, 1) * 100 : 0;
  const animatedPercent = useDerivedValue(() => withTiming(percent, TIMING));
  const widthStyle = useAnimatedStyle(() => ({
    width: `${animatedPercent.value}%`,
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}>
      <Animated.View
        style={[styles.fill, {backgroundColor: colors[color]}, widthStyle]}
      />
    </View>
  );
}

const themedStyles = defineStyles(({colors}) => ({
  track: {
    height: 10,
    alignSelf: 'stretch',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: {height: '100%', borderRadius: RADIUS.pill},
}));
