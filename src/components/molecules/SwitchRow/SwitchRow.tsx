import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {Row} from '@components/atoms/Row';
import {Text} from '@components/atoms/Text';
import {MIN_TOUCH_SIZE, SPACING} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';

interface SwitchRowProps {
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
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Row>
      {/* Extends the touch target; screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        testID="switch-frame"
        style={styles.frame}>
        <View style={styles.labels}>
          <Text aria-hidden variant="bodyStrong">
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
