import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  FieldMessage,
  type FieldMessageProps,
} from '@components/atoms/FieldMessage';
import {Input} from '@components/atoms/Input';
import {Text} from '@components/atoms/Text';
import {SPACING} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';
import {CODE_LENGTH} from '@ledger/fields';
import {normalizeCode} from '@ledger/text';
import {fieldStyles} from '../FieldFrame';

interface CodeFieldProps extends FieldMessageProps {
  label: string;
  value: string;
  /** Receives at most six ASCII digits. */
  onChangeText: (code: string) => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

/** One invisible input covers the digit cells, so paste and autofill fill them all. */
export function CodeField({
  label,
  value,
  onChangeText,
  error,
  hint,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const frameStyles = useStyles(fieldStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <View>
      <Text aria-hidden variant="caption" color="muted" style={styles.label}>
        {label}
      </Text>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                frameStyles.outline,
                styles.cell,
                isFocused && index === activeIndex && frameStyles.focused,
                Boolean(error) && frameStyles.invalid,
              ]}>
              <Text
                variant="heading"
                color="primary"
                maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <Input
          {...inputProps}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={text =>
            onChangeText(normalizeCode(text).slice(0, CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          // Hides the caret; `caretHidden` would also remove the paste menu.
          selectionColor="transparent"
          cursorColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {padding: SPACING.xs},
  cells: {flexDirection: 'row', gap: SPACING.sm},
  cell: {flex: 1, minHeight: 60, justifyContent: 'center'},
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {opacity: 0.02, color: 'transparent', fontSize: 1},
});
