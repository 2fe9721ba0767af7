import {useTranslation} from 'react-i18next';
import {useConfirm} from '@hooks/useConfirm';
import {useFormatters} from '@hooks/useFormatters';
import {
  getDraftDate,
  getOverspentBalance,
  hasDuplicate,
  type DraftContext,
} from '@ledger/recording/draftChecks';
import type {MoneyDraft} from '@ledger/recording/drafts';
import {useDraftSummary} from './useDraftSummary';

type ConfirmDraft = (
  draft: MoneyDraft,
  context: DraftContext,
) => Promise<boolean>;

/** Returns a function that asks about a duplicate and an overspend, where they apply. */
export function useConfirmDraft(): ConfirmDraft {
  const {t} = useTranslation();
  const {formatMoney, formatCalendarDate} = useFormatters();
  const confirm = useConfirm();
  const summarizeDraft = useDraftSummary();

  const confirmDuplicate: ConfirmDraft = async (draft, context) => {
    if (!hasDuplicate(draft, context)) {
      return true;
    }
    return confirm({
      title: t('entryForm.duplicate.title'),
      message: t('entryForm.duplicate.message', {
        summary: summarizeDraft(draft),
        date: formatCalendarDate(getDraftDate(draft)),
      }),
      confirmLabel: t('entryForm.duplicate.confirm'),
    });
  };

  const confirmOverspend: ConfirmDraft = async (draft, context) => {
    const balance = getOverspentBalance(draft, context);
    if (balance === null) {
      return true;
    }
    const {currency} = context.fund;
    return confirm({
      title: t('entryForm.overspend.title'),
      message: t('entryForm.overspend.message', {
        before: formatMoney(context.remainingMinor, currency),
        after: formatMoney(balance, currency),
      }),
      confirmLabel: t('entryForm.overspend.confirm'),
    });
  };

  return async (draft, context) =>
    (await confirmDuplicate(draft, context)) &&
    confirmOverspend(draft, context);
}
