import type {ReactElement} from 'react';
import {usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {ErrorBanner} from '@components/molecules/ErrorBanner';
import {LoadingState} from '@components/molecules/LoadingState';
import {describeSheetProblem} from '@utils/describeSheetProblem';
import {FundScreen} from '@screens/shared/FundScreen';
import type {SheetSource} from '../types';
import {useConfirmImport} from '../useConfirmImport';
import {useImportPlan} from '../useImportPlan';
import {useRowSelection} from '../useRowSelection';
import {PreviewHeader} from './PreviewHeader';
import {PreviewList} from './PreviewList';

interface PreviewStepProps {
  source: SheetSource;
  onBack: () => void;
  onQueued: (clientIds: ReadonlySet<string>) => void;
}

export function PreviewStep({
  source,
  onBack,
  onQueued,
}: PreviewStepProps): ReactElement {
  const {t} = useTranslation();
  const planState = useImportPlan(source.sheet);
  const selection = useRowSelection(planState.plan.newRows);
  const {drafts, problem, totals} = selection.summary;
  const {confirmImport, overspendWarning, isSaving, errorMessage} =
    useConfirmImport(selection.summary, onQueued);
  usePreventRemove(true, onBack);

  const heading = {
    title: t('sheetImport.title'),
    subtitle: t('sheetImport.subtitles.preview'),
  };
  if (planState.isLoading || isSaving) {
    return (
      <FundScreen {...heading}>
        <LoadingState
          message={t(
            isSaving
              ? 'sheetImport.preview.saving'
              : 'sheetImport.preview.reading',
          )}
        />
      </FundScreen>
    );
  }

  const error = problem ? describeSheetProblem(problem, t) : errorMessage;
  const buttonLabel =
    drafts.length === 0
      ? t('sheetImport.title')
      : t('sheetImport.preview.import', {count: drafts.length});
  return (
    <FundScreen
      {...heading}
      scrollable={false}
      footer={
        <>
          <ErrorBanner message={error} />
          <Button
            label={buttonLabel}
            busy={planState.isStale}
            disabled={drafts.length === 0 || problem !== null}
            onPress={confirmImport}
          />
        </>
      }>
      <PreviewList
        sheet={source.sheet}
        planState={planState}
        selection={selection}
        header={
          <PreviewHeader
            title={source.fileName ?? t('sheetImport.source.pastedList')}
            planState={planState}
            totals={totals}
            overspendWarning={overspendWarning}
          />
        }
      />
    </FundScreen>
  );
}
