import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteFailedDrafts} from '@store/drafts/draftThunks';
import {useAppDispatch} from '@store/hooks';
import {useAction} from './useAction';
import {useConfirm} from './useConfirm';

interface DraftDeletion {
  /** Asks for confirmation, then deletes the failed drafts with these ids. */
  deleteDrafts: (clientIds: readonly string[]) => Promise<void>;
  errorMessage: string | undefined;
}

export function useDeleteDrafts(): DraftDeletion {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {run, errorMessage} = useAction();

  const deleteDrafts = useCallback(
    async (clientIds: readonly string[]) => {
      const count = clientIds.length;
      const isConfirmed = await confirm({
        title: t('trail.drafts.deleteTitle', {count}),
        message: t('trail.drafts.deleteMessage', {count}),
        confirmLabel: t('trail.drafts.deleteConfirm'),
        destructive: true,
      });
      if (isConfirmed) {
        await run(() => dispatch(deleteFailedDrafts(clientIds)));
      }
    },
    [confirm, dispatch, run, t],
  );

  return {deleteDrafts, errorMessage};
}
