import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@components/molecules/FormTextField';
import {useFieldError} from '@hooks/useFieldError';
import {MAX_LENGTH} from '@ledger/limits';
import type {EntryFormProps} from '../types';

interface EntryTextFieldProps extends EntryFormProps {
  name: 'recipient' | 'memo' | 'category' | 'receiptNote';
  multiline?: boolean;
}

export function EntryTextField({
  form,
  name,
  multiline,
}: EntryTextFieldProps): ReactElement {
  const {t} = useTranslation();
  const formatError = useFieldError();
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`entryForm.fields.${name}`)}
      characterLimit={MAX_LENGTH[name]}
      formatError={formatError}
      multiline={multiline}
    />
  );
}
