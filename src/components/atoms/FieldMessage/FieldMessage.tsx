import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/theme';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {Icon} from '../Icon';
import {Text, type TextProps} from '../Text';

export interface FieldMessageProps {
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
}

export function FieldMessage({
  error,
  hint,
  align,
}: FieldMessageProps & Pick<TextProps, 'align'>): ReactElement | null {
  useAnnouncement(error);
  if (error) {
    return (
      <View role="alert" style={[styles.message, styles.error]}>
        <Icon name="circleExclamation" size={14} color="alarm" />
        <Text variant="caption" color="alarm" style={styles.errorText}>
          {error}
        </Text>
      </View>
    );
  }
  return hint ? (
    <Text variant="caption" color="muted" align={align} style={styles.message}>
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  message: {paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs},
  error: {flexDirection: 'row', alignItems: 'center', gap: 6},
  errorText: {flexShrink: 1},
});
