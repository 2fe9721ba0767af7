import type {ReactElement} from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  defineStyles,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from '@constants/theme';
import {useStyles} from '@hooks/useStyles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useStyles(themedColorStyles);
  return (
    <NativeText
      {...textProps}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && {textAlign: align},
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const themedColorStyles = defineStyles(({colors}) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);
