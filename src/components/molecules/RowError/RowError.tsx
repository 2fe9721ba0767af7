import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FieldMessage} from '@components/atoms/FieldMessage';
import {SPACING} from '@constants/theme';

/** The error of the row above it in a card. */
export function RowError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  return message ? (
    <View style={styles.error}>
      <FieldMessage error={message} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  error: {padding: SPACING.md, paddingTop: SPACING.xs},
});
