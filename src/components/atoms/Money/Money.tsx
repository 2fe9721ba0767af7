import type {ReactElement} from 'react';
import {StyleSheet, type TextStyle} from 'react-native';
import {TYPOGRAPHY, type TextVariant} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {Text, type TextProps} from '../Text';

interface MoneyProps extends Omit<TextProps, 'children' | 'numberOfLines'> {
  amountMinor: number;
  currency: string;
  signed?: boolean;
  struckThrough?: boolean;
}

const MAX_FULL_SIZE_LENGTH = 10;
const MIN_FONT_SIZE = 11;
// Keeps a headline amount larger than the text around it.
const MIN_SCALE = 0.7;

function getFittedSize(variant: TextVariant, textLength: number): TextStyle {
  const {fontSize, lineHeight} = TYPOGRAPHY[variant];
  const lengthScale = MAX_FULL_SIZE_LENGTH / textLength;
  const scale = Math.max(lengthScale, MIN_SCALE, MIN_FONT_SIZE / fontSize);
  return {fontSize: fontSize * scale, lineHeight: lineHeight * scale};
}

/** A long amount shrinks and then wraps; it is never truncated. */
export function Money({
  amountMinor,
  currency,
  signed = false,
  struckThrough = false,
  variant = 'bodyStrong',
  style,
  ...textProps
}: MoneyProps): ReactElement {
  const {formatMoney, formatSignedMoney} = useFormatters();
  const text = signed
    ? formatSignedMoney(amountMinor, currency)
    : formatMoney(amountMinor, currency);
  return (
    <Text
      {...textProps}
      variant={variant}
      style={[
        styles.amount,
        text.length > MAX_FULL_SIZE_LENGTH &&
          getFittedSize(variant, text.length),
        struckThrough && styles.struckThrough,
        style,
      ]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: {
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.3,
    maxWidth: '100%',
    flexShrink: 1,
  },
  struckThrough: {textDecorationLine: 'line-through'},
});
