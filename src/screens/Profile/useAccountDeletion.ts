import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction, type Action} from '@hooks/useAction';
import {useConfirm} from '@hooks/useConfirm';
import {useToast} from '@hooks/useToast';
import type {Fund} from '@ledger/documents/funds';
import {selectUnsentDrafts} from '@store/drafts/draftSelectors';
import {selectLastOrganizerFunds} from '@store/funds/peopleSelectors';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {deleteAccount} from '@store/session/accountThunks';
import {joinParts} from '@utils/joinParts';

interface AccountDeletion {
  request: Action;
  blockingFunds: readonly Fund[];
  isSheetVisible: boolean;
  closeSheet(): void;
  /** Lists `blockingFunds` if there are any; otherwise deletes after confirmation. */
  startDeletion(): void;
}

export function useAccountDeletion(): AccountDeletion {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const request = useAction();
  const blockingFunds = useAppSelector(selectLastOrganizerFunds);
  const unsentCount = useAppSelector(state => selectUnsentDrafts(state).length);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function confirmDeletion(): Promise<boolean> {
    return confirm({
      title: t('profile.deletion.title'),
      message: joinParts(
        [
          t('profile.deletion.message'),
          unsentCount > 0 && t('profile.deletion.unsent', {count: unsentCount}),
        ],
        '\n\n',
      ),
      confirmLabel: t('profile.deletion.action'),
      destructive: true,
    });
  }

  async function startDeletion(): Promise<void> {
    if (blockingFunds.length > 0) {
      setIsSheetVisible(true);
    } else if (await confirmDeletion()) {
      await request.run(async () => {
        await dispatch(deleteAccount());
        showToast(t('profile.deletion.done'));
      });
    }
  }

  return {
    request,
    blockingFunds,
    isSheetVisible,
    closeSheet: () => setIsSheetVisible(false),
    startDeletion,
  };
}
