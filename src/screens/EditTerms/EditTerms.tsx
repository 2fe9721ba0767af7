import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {FormNote} from '@components/atoms/FormNote';
import {Banner} from '@components/molecules/Banner';
import {ErrorBanner} from '@components/molecules/ErrorBanner';
import {useFund} from '@hooks/useFund';
import {FundScreen} from '@screens/shared/FundScreen';
import {TermsFields} from '@screens/shared/TermsFields';
import {useEditTerms} from './useEditTerms';

export function EditTerms(): ReactElement {
  const {t} = useTranslation();
  const {fund, canManage, isArchived} = useFund();
  const {control, saveAction, submitForm} = useEditTerms();
  return (
    <FundScreen
      title={t('createFund.edit.title')}
      subtitle={fund.name}
      banners={
        !canManage && (
          <Banner
            variant="error"
            message={t(
              isArchived
                ? 'createFund.edit.archived'
                : 'createFund.edit.organizersOnly',
            )}
          />
        )
      }
      footer={
        <>
          <ErrorBanner message={saveAction.errorMessage} />
          <Button
            label={t('createFund.edit.submit')}
            disabled={!canManage}
            busy={saveAction.isBusy}
            onPress={submitForm}
          />
        </>
      }>
      <TermsFields currencyDisabled control={control} />
      {canManage && <FormNote text={t('createFund.edit.notice')} />}
    </FundScreen>
  );
}
