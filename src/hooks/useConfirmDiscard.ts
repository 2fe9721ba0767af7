import {useTranslation} from 'react-i18next';
import {useConfirm} from './useConfirm';

/** The returned function resolves to true if the user agrees to lose unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('navigation.discard.title'),
      message: t('navigation.discard.message'),
      confirmLabel: t('navigation.discard.confirm'),
      cancelLabel: t('navigation.discard.cancel'),
      destructive: true,
    });
}
