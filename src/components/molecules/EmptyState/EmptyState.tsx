import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconTile} from '@components/atoms/IconTile';
import {Text} from '@components/atoms/Text';
import {SPACING, type Tone} from '@constants/theme';
import type {IconName} from '@icons/icons';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} size={72} round />
      </View>
      <Text role="heading" aria-level={2} variant="figure" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  icon: {alignItems: 'center', marginBottom: SPACING.sm},
  actions: {gap: SPACING.sm, marginTop: SPACING.sm},
});
