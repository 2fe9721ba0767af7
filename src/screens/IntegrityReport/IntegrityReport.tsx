import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Banner} from '@components/molecules/Banner';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {ErrorBanner} from '@components/molecules/ErrorBanner';
import {LoadingState} from '@components/molecules/LoadingState';
import {DetailCard} from '@components/organisms/DetailCard';
import {AppScreen} from '@screens/shared/AppScreen';
import {Advice} from './partials/Advice';
import {DifferenceSection} from './partials/DifferenceSection';
import {ForgetFundButton} from './partials/ForgetFundButton';
import {RecheckStatus} from './partials/RecheckStatus';
import {useIntegrityReport} from './useIntegrityReport';
import {useRecheck} from './useRecheck';

const BANNER_BY_STATUS = {
  verified: {variant: 'success', icon: 'shieldHalved'},
  pending: {variant: 'offline', icon: 'arrowsRotate'},
  broken: {variant: 'alarm'},
} as const;

/** Uses `AppScreen`, because its status card replaces the Broken banner of `FundScreen`. */
export function IntegrityReport(): ReactElement {
  const {t} = useTranslation();
  const {report, shareEvidence, shareErrorMessage} = useIntegrityReport();
  const {state, progress, canStart, startRecheck} = useRecheck();
  const heading = {
    title: t('integrity.title'),
    subtitle: t('integrity.subtitle'),
  };

  if (!report) {
    return (
      <AppScreen {...heading}>
        <LoadingState />
      </AppScreen>
    );
  }

  return (
    <AppScreen
      {...heading}
      footer={
        <>
          <ErrorBanner message={shareErrorMessage} />
          <RecheckStatus state={state} progress={progress} />
          <ButtonRow>
            <Button
              variant="outline"
              label={t('integrity.shareEvidence')}
              onPress={shareEvidence}
            />
            <Button
              label={t('integrity.recheck')}
              disabled={!canStart}
              onPress={startRecheck}
            />
          </ButtonRow>
        </>
      }>
      <Banner
        {...BANNER_BY_STATUS[report.status]}
        title={t(`common.integrityStatus.${report.status}`)}
        message={report.message}
      />
      <DetailCard rows={report.summary} />
      {report.differencesNote ? (
        <Banner variant="info" message={report.differencesNote} />
      ) : null}
      {report.differences.map((difference, index) => (
        <DifferenceSection key={index} difference={difference} />
      ))}
      <Advice report={report} />
      <ForgetFundButton />
    </AppScreen>
  );
}
