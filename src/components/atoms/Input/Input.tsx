import type {ReactElement, Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {defineStyles, TYPOGRAPHY, type TextVariant} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';
import {useTheme} from '@hooks/useTheme';

interface InputProps extends TextInputProps {
  'aria-label': string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed text input with no outline or visible label. */
export function Input({
  variant = 'input',
  style,
  ...inputProps
}: InputProps): ReactElement {
  const {colors, scheme} = useTheme();
  const styles = useStyles(themedStyles);
  // `lineHeight` shifts the baseline of an iOS input, so it only sets the height.
  const {lineHeight, ...font} = TYPOGRAPHY[variant];
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      {...inputProps}
      style={[styles.input, font, {minHeight: lineHeight}, style]}
    />
  );
}

const themedStyles = defineStyles(({colors}) => ({
  input: {minWidth: 0, padding: 0, color: colors.text},
}));
