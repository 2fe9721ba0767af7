import type {ReactElement} from 'react';
import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@components/molecules/FormTextField';
import {ConfirmDialog} from '@components/organisms/ConfirmDialog';
import {useAction} from '@hooks/useAction';
import {useConfirmDiscard} from '@hooks/useConfirmDiscard';
import {displayNameFormSchema} from '@ledger/forms/displayNameForm';
import {MAX_LENGTH} from '@ledger/limits';
import type {GuestActionProps} from '../types';
import {useSaveChange} from '../useSaveChange';

interface RenameDialogProps extends GuestActionProps {
  onClose: () => void;
}

export function RenameDialog({
  personId,
  name,
  onClose,
}: RenameDialogProps): ReactElement {
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const saveChange = useSaveChange();
  const {run, isBusy, errorMessage, clearError} = useAction();
  const {control, getValues, handleSubmit} = useForm({
    resolver: valibotResolver(displayNameFormSchema),
    defaultValues: {displayName: name},
  });

  const saveName = handleSubmit(
    ({displayName}) =>
      run(async () => {
        if (displayName !== name) {
          await saveChange({kind: 'rename', personId, displayName});
        }
        onClose();
      }),
    clearError,
  );

  async function dismissDialog(): Promise<void> {
    if (getValues('displayName') === name || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      title={t('person.rename.title')}
      confirmLabel={t('common.save')}
      busy={isBusy}
      onConfirm={saveName}
      onCancel={onClose}
      onDismiss={dismissDialog}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('person.rename.field')}
        hint={t('person.rename.hint')}
        error={errorMessage}
        characterLimit={MAX_LENGTH.displayName}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => saveName()}
      />
    </ConfirmDialog>
  );
}
