import {useTranslation} from 'react-i18next';
import {useConfirm} from '@hooks/useConfirm';
import type {Terms} from '@ledger/documents/funds';
import {computeFundId} from '@ledger/integrity/hash';
import {selectFundByNonce} from '@store/funds/fundSelectors';
import {useAppStore} from '@store/hooks';

/**
 * The fund id depends on the terms, so a retry with edited terms creates another
 * fund. The returned function asks first if a request with `nonce` has succeeded.
 */
export function useConfirmSecondFund(
  nonce: string,
): (terms: Terms) => Promise<boolean> {
  const {t} = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();

  return async terms => {
    const created = selectFundByNonce(store.getState(), nonce);
    if (
      !created ||
      created.id === computeFundId({...created.founding, ...terms})
    ) {
      return true;
    }
    return confirm({
      title: t('createFund.secondFund.title'),
      message: t('createFund.secondFund.message', {name: created.name}),
      confirmLabel: t('createFund.secondFund.confirm'),
    });
  };
}
