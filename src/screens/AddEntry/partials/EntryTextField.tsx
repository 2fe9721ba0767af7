import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@components/molecules/FormTextField';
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
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`entryForm.fields.${name}`)}
      characterLimit={MAX_LENGTH[name]}
      multiline={multiline}
    />
  );
}
