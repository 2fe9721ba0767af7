import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/molecules/EmptyState';
import {useFund} from '@hooks/useFund';
import {FundScreen} from '@screens/shared/FundScreen';
import {PreviewStep} from './partials/PreviewStep';
import {ProgressStep} from './partials/ProgressStep';
import {SourceStep} from './partials/SourceStep';
import type {SheetSource} from './types';

export function Import(): ReactElement {
  const {t} = useTranslation();
  const {canManage, isArchived} = useFund();
  const [text, setText] = useState('');
  const [source, setSource] = useState<SheetSource | null>(null);
  const [queuedIds, setQueuedIds] = useState<ReadonlySet<string> | null>(null);

  if (queuedIds) {
    return <ProgressStep clientIds={queuedIds} />;
  }
  if (!canManage) {
    return (
      <FundScreen
        title={t('sheetImport.title')}
        subtitle={t('sheetImport.subtitles.source')}>
        <EmptyState
          icon="lock"
          title={t('sheetImport.notAllowed.title')}
          message={t(
            isArchived
              ? 'dashboard.archivedNotice'
              : 'sheetImport.notAllowed.message',
          )}
        />
      </FundScreen>
    );
  }
  return source ? (
    <PreviewStep
      source={source}
      onBack={() => setSource(null)}
      onQueued={setQueuedIds}
    />
  ) : (
    <SourceStep text={text} onChangeText={setText} onParsed={setSource} />
  );
}
