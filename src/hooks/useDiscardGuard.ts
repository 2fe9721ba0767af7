import {useCallback, useRef} from 'react';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirm} from './useConfirm';

/**
 * Asks before the screen closes with unsaved input. Call the returned function
 * after a save, to leave without the dialog.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirm({
        title: t('navigation.discard.title'),
        message: t('navigation.discard.message'),
        confirmLabel: t('navigation.discard.confirm'),
        cancelLabel: t('navigation.discard.cancel'),
        destructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
