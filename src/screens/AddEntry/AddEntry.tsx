import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/molecules/EmptyState';
import {LoadingState} from '@components/molecules/LoadingState';
import {FundScreen} from '@screens/shared/FundScreen';
import {EntryForm} from './partials/EntryForm';
import {useInitialValues} from './useInitialValues';

export function AddEntry(): ReactElement {
  const {t} = useTranslation();
  const initialValues = useInitialValues();

  if (initialValues !== 'loading' && initialValues !== 'missing') {
    return <EntryForm initialValues={initialValues} />;
  }
  return (
    <FundScreen title={t('entryForm.correction.title')}>
      {initialValues === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="circleQuestion"
          title={t('entryForm.correction.missingTitle')}
          message={t('entryForm.correction.missingMessage')}
        />
      )}
    </FundScreen>
  );
}
