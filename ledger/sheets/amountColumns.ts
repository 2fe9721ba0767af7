import {matchCurrencySign} from '../money/currencySigns';
import type {ColumnMeaning, SheetContext} from './types';

const CURRENCY_IN_HEADER = /\b[A-Z]{3}\b|[A-Z]*\p{Sc}|\([^()]{2,}\)/gu;

export function isAmountColumn(meaning: ColumnMeaning | undefined): boolean {
  return (
    meaning === 'amount' ||
    meaning === 'pledge' ||
    meaning === 'contribution' ||
    meaning === 'spending'
  );
}

/** True for "Amount (USD)" in a fund of euros. */
export function hasOtherCurrency(
  header: string,
  {currency, locale}: SheetContext,
): boolean {
  return (header.match(CURRENCY_IN_HEADER) ?? []).some(
    sign =>
      matchCurrencySign(sign.replace(/[()]/g, ''), currency, locale) ===
      'other',
  );
}
