import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUnsentDrafts} from '@store/drafts/draftSelectors';
import {useAppStore} from '@store/hooks';
import {signOut} from '@store/session/accountThunks';
import {useAction} from './useAction';
import {useConfirm} from './useConfirm';
import {useToast} from './useToast';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const {run, errorMessage} = useAction();

  useEffect(() => {
    if (errorMessage) {
      showToast(errorMessage);
    }
  }, [errorMessage, showToast]);

  return async () => {
    const unsentCount = selectUnsentDrafts(store.getState()).length;
    const isConfirmed = await confirm({
      title: t('profile.signOut.title'),
      message:
        unsentCount > 0
          ? t('profile.signOut.unsent', {count: unsentCount})
          : t('profile.signOut.message'),
      confirmLabel: t('profile.signOut.action'),
    });
    if (isConfirmed) {
      await run(() => store.dispatch(signOut()));
    }
  };
}
