import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Text} from '@components/atoms/Text';
import {EmptyState} from '@components/molecules/EmptyState';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useFormatters} from '@hooks/useFormatters';
import {useFund} from '@hooks/useFund';
import {useOpenFund} from '@hooks/useOpenFund';
import {useStyles} from '@hooks/useStyles';
import {EntryList} from '@screens/shared/EntryList';
import {FundScreen} from '@screens/shared/FundScreen';
import {themedStyles} from '../styles';
import {useImportProgress} from '../useImportProgress';

const APPEARANCE_BY_PHASE = {
  sending: {icon: 'arrowsRotate', tone: 'accent'},
  waiting: {icon: 'clock', tone: 'muted'},
  complete: {icon: 'check', tone: 'moneyIn'},
  failed: {icon: 'circleExclamation', tone: 'alarm'},
} as const;

export function ProgressStep({
  clientIds,
}: {
  clientIds: ReadonlySet<string>;
}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const styles = useStyles(themedStyles);
  const {fund} = useFund();
  const openFund = useOpenFund();
  const {phase, recordedCount, failedDrafts} = useImportProgress(clientIds);
  const unrecordedCount = clientIds.size - recordedCount;
  const title = t(`sheetImport.progress.${phase}.title`, {
    count: unrecordedCount,
  });
  const countText = t('sheetImport.progress.recordedCount', {
    recorded: formatNumber(recordedCount),
    total: formatNumber(clientIds.size),
  });
  useAnnouncement(title);

  return (
    <FundScreen
      title={t('sheetImport.title')}
      subtitle={t('sheetImport.subtitles.progress', {name: fund.name})}
      scrollable={false}
      footer={
        <Button
          label={t('sheetImport.progress.openTrail')}
          onPress={() => openFund(fund.id, 'Trail')}
        />
      }>
      <EntryList
        entries={[]}
        drafts={failedDrafts}
        header={
          <Card style={styles.progressCard}>
            <EmptyState
              {...APPEARANCE_BY_PHASE[phase]}
              title={title}
              message={t(`sheetImport.progress.${phase}.message`)}
            />
            <ProgressBar
              label={countText}
              progress={recordedCount / clientIds.size}
            />
            <Text variant="bodyStrong" align="center">
              {countText}
            </Text>
          </Card>
        }
      />
    </FundScreen>
  );
}
