import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Text} from '@components/atoms/Text';
import {useAnnouncement} from '@hooks/useAnnouncement';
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
  const message =
    state === 'idle' ? undefined : t(`integrity.recheckState.${state}`);
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <>
      {state === 'running' && (
        <ProgressBar label={message} progress={progress} />
      )}
      <Text
        variant="caption"
        color={state === 'failed' ? 'alarm' : 'muted'}
        align="center">
        {message}
      </Text>
    </>
  );
}
