import {useWatch} from 'react-hook-form';
import {useFormatters} from '@hooks/useFormatters';
import {useFund} from '@hooks/useFund';
import {parseAmount} from '@ledger/money/parseAmount';
import type {EntryFormProps} from './types';

/** The typed amount as it will be recorded; null while it is invalid. */
export function useAmountPreview({
  control,
}: EntryFormProps['form']): string | null {
  const {currency} = useFund().fund;
  const {locale, formatMoney} = useFormatters();
  const text = useWatch({control, name: 'amount'});
  const result = parseAmount(text, {currency, locale});
  return result.ok ? formatMoney(result.amountMinor, currency) : null;
}
