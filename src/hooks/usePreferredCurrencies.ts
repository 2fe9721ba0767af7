import {useMemo} from 'react';
import {isCurrencyCode} from '@ledger/money/currencies';
import {selectFunds} from '@store/funds/fundSelectors';
import {useAppSelector} from '@store/hooks';
import {useServices} from './useServices';

/** The currencies of the user's funds, newest first, then those of the device's region. */
export function usePreferredCurrencies(): string[] {
  const {locale} = useServices();
  const funds = useAppSelector(selectFunds);
  return useMemo(
    () =>
      [...funds.map(fund => fund.currency), ...locale.getCurrencies()].filter(
        isCurrencyCode,
      ),
    [funds, locale],
  );
}
