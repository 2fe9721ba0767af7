import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Text} from '@components/atoms/Text';
import {
  selectSyncActivity,
  selectUnavailableReason,
} from '@store/funds/fundSelectors';
import {useAppSelector} from '@store/hooks';
import {styles} from '../styles';

export function DownloadCard({fundId}: {fundId: string}): ReactElement {
  const {t} = useTranslation();
  const progress = useAppSelector(
    state => selectSyncActivity(state, fundId).progress,
  );
  const isWaiting = useAppSelector(
    state => selectUnavailableReason(state, fundId) === 'waiting',
  );
  const label = t(
    isWaiting ? 'fundList.downloadWaiting' : 'fundList.downloading',
  );
  return (
    <Card style={styles.card}>
      <Text color="muted">{label}</Text>
      <ProgressBar color="accent" progress={progress} label={label} />
    </Card>
  );
}
