import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {defineStyles, MIN_TOUCH_SIZE, RADIUS, SPACING} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              variant="bodyStrong"
              align="center"
              color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const themedStyles = defineStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.button,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button - TRACK_PADDING,
  },
  selected: {backgroundColor: colors.primary},
}));
