import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {Row, type RowProps} from '@components/atoms/Row';
import {Text} from '@components/atoms/Text';
import {MIN_TOUCH_SIZE, SPACING} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';

interface SwitchRowProps extends Pick<RowProps, 'first' | 'last' | 'disabled'> {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Row {...rowProps}>
      {/* Extends the touch target; screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        testID="switch-frame"
        style={styles.frame}>
        <View style={styles.labels}>
          <Text
            aria-hidden
            variant="bodyStrong"
            color={disabled ? 'muted' : 'text'}>
            {label}
          </Text>
          {description ? (
            <Text variant="caption" color="muted">
              {description}
            </Text>
          ) : null}
        </View>
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          color={colors.moneyIn}
          style={styles.switch}
        />
      </Pressable>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  labels: {flex: 1},
  // On iOS the default is `flex-start`.
  switch: {alignSelf: 'center'},
});
