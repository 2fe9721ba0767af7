import {useTranslation} from 'react-i18next';
import {useFormatters} from '@hooks/useFormatters';
import {useFund} from '@hooks/useFund';
import {usePersonName} from '@hooks/usePersonName';
import type {MoneyDraft} from '@ledger/recording/drafts';

/** Returns a function that summarises a draft, such as "€20.00 from Ana". */
export function useDraftSummary(): (draft: MoneyDraft) => string {
  const {t} = useTranslation();
  const {fund} = useFund();
  const {formatMoney} = useFormatters();
  const getPersonName = usePersonName();
  return draft => {
    const amount = formatMoney(draft.amountMinor, fund.currency);
    if (draft.type === 'spending') {
      return t('entryForm.summary.spending', {amount, name: draft.recipient});
    }
    if (draft.memberId === null) {
      return t('entryForm.summary.nobody', {amount});
    }
    const name = draft.guestName ?? getPersonName(draft.memberId);
    return t(`entryForm.summary.${draft.type}`, {amount, name});
  };
}
