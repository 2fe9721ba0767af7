import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@components/molecules/FormTextField';
import {MAX_LENGTH} from '@ledger/limits';
import type {DisplayNameForm} from './useDisplayNameForm';

interface DisplayNameFieldProps {
  form: DisplayNameForm;
  autoFocus?: boolean;
}

export function DisplayNameField({
  form,
  autoFocus,
}: DisplayNameFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FormTextField
      control={form.control}
      name="displayName"
      label={t('profile.displayName')}
      hint={t('profile.displayNameHint')}
      error={form.request.errorMessage}
      characterLimit={MAX_LENGTH.displayName}
      autoFocus={autoFocus}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={form.saveName}
    />
  );
}
