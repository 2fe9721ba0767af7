import {useTranslation} from 'react-i18next';
import {useAction} from '@hooks/useAction';
import {useConfirm} from '@hooks/useConfirm';
import {useFormatters} from '@hooks/useFormatters';
import {useFund} from '@hooks/useFund';
import type {ImportSummary} from '@ledger/sheets/planImport';
import {saveDrafts} from '@store/drafts/draftThunks';
import {useAppDispatch} from '@store/hooks';
import {joinParts} from '@utils/joinParts';
import {waitForPaint} from '@utils/timeSlicing';

interface ImportConfirmation {
  /** Asks, then queues the drafts. */
  confirmImport: () => Promise<void>;
  overspendWarning: string | null;
  isSaving: boolean;
  errorMessage: string | undefined;
}

export function useConfirmImport(
  {drafts, overspentBalance}: ImportSummary,
  onQueued: (clientIds: ReadonlySet<string>) => void,
): ImportConfirmation {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {fund} = useFund();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {run, isBusy, errorMessage} = useAction();

  const overspendWarning =
    overspentBalance === null
      ? null
      : t('sheetImport.preview.overspend', {
          amount: formatMoney(-overspentBalance, fund.currency),
        });

  async function queueDrafts(): Promise<void> {
    await waitForPaint();
    await dispatch(saveDrafts(fund, drafts));
    onQueued(new Set(drafts.map(({clientId}) => clientId)));
  }

  async function confirmImport(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sheetImport.preview.confirmTitle', {count: drafts.length}),
      message: joinParts(
        [
          overspendWarning,
          t('sheetImport.preview.confirmMessage', {name: fund.name}),
        ],
        '\n\n',
      ),
      confirmLabel: t('common.confirm'),
    });
    if (isConfirmed) {
      await run(queueDrafts);
    }
  }

  return {confirmImport, overspendWarning, isSaving: isBusy, errorMessage};
}
