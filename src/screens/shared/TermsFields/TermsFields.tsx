import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@components/molecules/FormTextField';
import {MAX_LENGTH} from '@ledger/limits';
import {CurrencyField} from './partials/CurrencyField';
import {DeadlineField} from './partials/DeadlineField';
import {TargetField} from './partials/TargetField';
import type {TermsControl} from './useTermsForm';

interface TermsFieldsProps {
  control: TermsControl;
  currencyDisabled?: boolean;
}

export function TermsFields({
  control,
  currencyDisabled = false,
}: TermsFieldsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('createFund.fields.name')}
        characterLimit={MAX_LENGTH.fundName}
        autoComplete="off"
        enterKeyHint="done"
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('createFund.fields.description')}
        placeholder={t('createFund.fields.descriptionPlaceholder')}
        characterLimit={MAX_LENGTH.description}
      />
      <TargetField control={control} />
      <CurrencyField control={control} disabled={currencyDisabled} />
      <DeadlineField control={control} />
    </>
  );
}
