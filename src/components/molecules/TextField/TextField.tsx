import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type TextInput,
  type TextInputProps,
} from 'react-native';
import type {FieldMessageProps} from '@components/atoms/FieldMessage';
import {Input} from '@components/atoms/Input';
import {Text} from '@components/atoms/Text';
import {SPACING} from '@constants/theme';
import {useHasLargeText} from '@hooks/useHasLargeText';
import {useStyles} from '@hooks/useStyles';
import {countCharacters} from '@ledger/text';
import {FieldFrame, fieldStyles} from '../FieldFrame';

export interface TextFieldProps
  extends FieldMessageProps, Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** Shows a counter. Longer text is kept, so that a paste is never truncated. */
  characterLimit?: number;
  /** A unit after the value, such as a currency code. */
  suffix?: string;
  /** More height for a `multiline` field that holds many lines. */
  tall?: boolean;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  suffix,
  tall = false,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const frameStyles = useStyles(fieldStyles);
  const hasLargeText = useHasLargeText();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value.trim());
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({focus: focusInput}));

  return (
    <FieldFrame focused={isFocused} error={error} hint={hint}>
      <Pressable
        testID="text-field-frame"
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={frameStyles.content}>
        <View style={frameStyles.labelAndValue}>
          <View style={styles.labelRow}>
            <Text
              aria-hidden
              variant="caption"
              color="muted"
              style={styles.label}>
              {label}
            </Text>
            {characterLimit !== undefined && (
              <Text
                variant="caption"
                color={characterCount > characterLimit ? 'alarm' : 'muted'}>
                {characterCount}/{characterLimit}
              </Text>
            )}
          </View>
          <Input
            ref={inputRef}
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error ?? hint}
            {...inputProps}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              inputProps.multiline && styles.multiline,
              tall && (hasLargeText ? styles.tallWithLargeText : styles.tall),
            ]}
          />
        </View>
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  labelRow: {flexDirection: 'row', gap: SPACING.sm},
  label: {flex: 1},
  multiline: {minHeight: 64, maxHeight: 120, textAlignVertical: 'top'},
  tall: {minHeight: 132, maxHeight: 176},
  tallWithLargeText: {minHeight: 220, maxHeight: 264},
});
