import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {useHasLargeText} from '@hooks/useHasLargeText';
import {styles} from '../styles';
import type {EntryFormProps} from '../types';
import {useAmountPreview} from '../useAmountPreview';

interface SaveButtonsProps extends EntryFormProps {
  isCorrection: boolean;
  disabled: boolean;
  onSave: () => void;
  onSaveAndContinue: () => void;
}

// A longer amount does not fit in the button on a narrow screen.
const MAX_LABEL_AMOUNT_LENGTH = 14;

export function SaveButtons({
  form,
  isCorrection,
  disabled,
  onSave,
  onSaveAndContinue,
}: SaveButtonsProps): ReactElement {
  const {t} = useTranslation();
  const amount = useAmountPreview(form);
  const isStacked = useHasLargeText();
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
    <View style={isStacked ? styles.stackedSaveButtons : styles.saveButtons}>
      <Button
        variant="outline"
        compact
        label={t('entryForm.saveAndAddAnother')}
        disabled={disabled}
        onPress={onSaveAndContinue}
        style={!isStacked && styles.continueButton}
      />
      <Button
        label={
          amount && amount.length <= MAX_LABEL_AMOUNT_LENGTH
            ? t('entryForm.recordAmount', {amount})
            : t('entryForm.record')
        }
        disabled={disabled}
        onPress={onSave}
        style={!isStacked && styles.recordButton}
      />
    </View>
  );
}
