import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useToast} from '@hooks/useToast';
import {
  DisplayNameField,
  useDisplayNameForm,
} from '@screens/shared/DisplayNameField';

export function NameSection(): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const form = useDisplayNameForm(() => showToast(t('profile.nameSaved')));
  useDiscardGuard(form.isDirty);
  return (
    <>
      <DisplayNameField form={form} />
      {form.isDirty && (
        <Button
          label={t('profile.saveName')}
          busy={form.request.isBusy}
          onPress={form.saveName}
        />
      )}
    </>
  );
}
