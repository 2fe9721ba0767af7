import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {TYPOGRAPHY} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {Text, type TextProps} from '../Text';

interface MoneyProps extends Omit<TextProps, 'children' | 'numberOfLines'> {
  amountMinor: number;
  currency: string;
  signed?: boolean;
  struckThrough?: boolean;
  /** The amount can take a whole line, so it shrinks only to fit the window. */
  fullWidth?: boolean;
}

const MAX_FULL_SIZE_LENGTH = 10;
const MIN_FONT_SIZE = 11;
// Keeps a headline amount larger than the text around it.
const MIN_SCALE = 0.7;
// The average over a formatted amount in Inter Bold.
const CHARACTER_WIDTH_EM = 0.58;
// The page margins, a card's padding and a legend's indent.
const HORIZONTAL_INSETS = 90;

/** The scale that leaves room for other content beside the amount. */
function getColumnScale(fontSize: number, textLength: number): number {
  const lengthScale = MAX_FULL_SIZE_LENGTH / textLength;
  return Math.max(lengthScale, MIN_SCALE, MIN_FONT_SIZE / fontSize);
}

/** The scale at which the amount fills one line of a card. */
function useWindowScale(fontSize: number, textLength: number): number {
  const {width, fontScale} = useWindowDimensions();
  const textWidth = textLength * CHARACTER_WIDTH_EM * fontSize * fontScale;
  return (width - HORIZONTAL_INSETS) / textWidth;
}

/** A long amount shrinks and then wraps; it is never truncated. */
export function Money({
  amountMinor,
  currency,
  signed = false,
  struckThrough = false,
  fullWidth = false,
  variant = 'bodyStrong',
  style,
  ...textProps
}: MoneyProps): ReactElement {
  const {formatMoney, formatSignedMoney} = useFormatters();
  const text = signed
    ? formatSignedMoney(amountMinor, currency)
    : formatMoney(amountMinor, currency);
  const {fontSize, lineHeight} = TYPOGRAPHY[variant];
  const windowScale = useWindowScale(fontSize, text.length);
  const columnScale = fullWidth ? 1 : getColumnScale(fontSize, text.length);
  const scale = Math.min(windowScale, columnScale);
  return (
    <Text
      {...textProps}
      variant={variant}
      style={[
        styles.amount,
        scale < 1 && {
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
        },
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
