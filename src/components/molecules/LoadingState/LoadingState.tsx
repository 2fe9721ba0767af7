import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Text} from '@components/atoms/Text';
import {SPACING} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';

interface LoadingStateProps {
  message?: string;
  /** A ratio from 0 to 1; without it a spinner is shown. */
  progress?: number;
}

export function LoadingState({
  message,
  progress,
}: LoadingStateProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const label = message ?? t('common.loading');
  return (
    <View style={styles.container}>
      {progress === undefined ? (
        <ActivityIndicator
          accessibilityLabel={label}
          size="large"
          color={colors.primary}
        />
      ) : (
        <ProgressBar label={label} progress={progress} />
      )}
      <Text color="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
});
