import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {ErrorBanner} from '@components/molecules/ErrorBanner';
import {AppScreen} from '@screens/shared/AppScreen';
import {TermsFields} from '@screens/shared/TermsFields';
import {useCreateFund} from './useCreateFund';

export function CreateFund(): ReactElement {
  const {t} = useTranslation();
  const {control, request, submitForm} = useCreateFund();
  return (
    <AppScreen
      requiresConnection
      title={t('createFund.title')}
      subtitle={t('createFund.subtitle')}
      footer={
        <>
          <ErrorBanner message={request.errorMessage} />
          <Button
            label={t('createFund.submit')}
            busy={request.isBusy}
            onPress={submitForm}
          />
        </>
      }>
      <TermsFields control={control} />
    </AppScreen>
  );
}
