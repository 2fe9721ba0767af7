import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import type {EntryFormProps} from '../types';
import {useAmountPreview} from '../useAmountPreview';

interface SaveButtonsProps extends EntryFormProps {
  isCorrection: boolean;
  disabled: boolean;
  onSave: () => void;
  onSaveAndContinue: () => void;
}

export function SaveButtons({
  form,
  isCorrection,
  disabled,
  onSave,
  onSaveAndContinue,
}: SaveButtonsProps): ReactElement {
  const {t} = useTranslation();
  const amount = useAmountPreview(form);
  if (isCorrection) {
    return (
      <Button
        label={t('entryForm.correction.save')}
        disabled={disabled}
        onPress={onSave}
      />
    );
  }
  return (
    <>
      <Button
        variant="text"
        compact
        label={t('entryForm.saveAndAddAnother')}
        disabled={disabled}
        onPress={onSaveAndContinue}
      />
      <Button
        label={
          amount ? t('entryForm.recordAmount', {amount}) : t('entryForm.record')
        }
        disabled={disabled}
        onPress={onSave}
      />
    </>
  );
}
