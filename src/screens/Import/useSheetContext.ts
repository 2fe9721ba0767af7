import {useMemo} from 'react';
import {useFormatters} from '@hooks/useFormatters';
import {useFund} from '@hooks/useFund';
import {useToday} from '@hooks/useToday';
import type {SheetContext} from '@ledger/sheets/types';

export function useSheetContext(): SheetContext {
  const {currency} = useFund().fund;
  const {locale} = useFormatters();
  const today = useToday();
  return useMemo(() => ({currency, locale, today}), [currency, locale, today]);
}
