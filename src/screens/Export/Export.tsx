import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {Text} from '@components/atoms/Text';
import {Banner} from '@components/molecules/Banner';
import {LoadingState} from '@components/molecules/LoadingState';
import {FundScreen} from '@screens/shared/FundScreen';
import {FileList} from './partials/FileList';
import {UpdateActions} from './partials/UpdateActions';
import {useExport} from './useExport';

export function Export(): ReactElement {
  const {t} = useTranslation();
  const content = useExport();
  const heading = {
    title: t('reports.screen.title'),
    subtitle: t('reports.screen.subtitle'),
  };
  if (content === null) {
    return (
      <FundScreen {...heading}>
        <LoadingState />
      </FundScreen>
    );
  }

  const {report, updateText, verifiedCopy, pendingCount} = content;
  return (
    <FundScreen {...heading} footer={<UpdateActions text={updateText} />}>
      {pendingCount > 0 && (
        <Banner
          variant="info"
          icon="clock"
          message={t('reports.screen.omittedDrafts', {count: pendingCount})}
        />
      )}
      <SectionHeading title={t('reports.screen.files')} />
      <FileList report={report} verifiedCopy={verifiedCopy} />
      <SectionHeading title={t('reports.screen.update')} />
      <Card role="group" aria-label={t('reports.screen.update')}>
        <Text selectable>{updateText}</Text>
      </Card>
    </FundScreen>
  );
}
