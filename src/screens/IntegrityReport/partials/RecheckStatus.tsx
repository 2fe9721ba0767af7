import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {FieldMessage} from '@components/atoms/FieldMessage';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {defineStyles, SPACING} from '@constants/theme';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useStyles} from '@hooks/useStyles';
import type {RecheckState} from '../useRecheck';

interface RecheckStatusProps {
  state: RecheckState;
  progress: number;
}

export function RecheckStatus({
  state,
  progress,
}: RecheckStatusProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles(themedStyles);
  const message =
    state === 'idle' ? undefined : t(`integrity.recheckState.${state}`);
  const hasFailed = state === 'failed';
  // `FieldMessage` announces an error.
  useAnnouncement(hasFailed ? undefined : message);
  if (message === undefined) {
    return null;
  }
  return (
    <View style={styles.status}>
      {state === 'running' && (
        <ProgressBar label={message} progress={progress} />
      )}
      {hasFailed ? (
        <FieldMessage error={message} />
      ) : (
        <FieldMessage hint={message} align="center" />
      )}
    </View>
  );
}

const themedStyles = defineStyles(({colors}) => ({
  // The border separates the message from the paragraphs that scroll above it.
  status: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.accentTint,
  },
}));
