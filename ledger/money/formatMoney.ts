import {getDecimalCount, isCurrencyCode} from './currencies';

export type DecimalMark = '.' | ',';

const FALLBACK_LOCALE = 'en';
const MINUS_SIGN = '\u2212';

const formatterCache = new Map<string, Intl.NumberFormat>();

function createFormatter(
  locale: string,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  try {
    return new Intl.NumberFormat(locale, options);
  } catch {
    // `locale` is not a well-formed BCP 47 tag.
    return new Intl.NumberFormat(FALLBACK_LOCALE, options);
  }
}

function getFormatter(
  locale: string,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const key = JSON.stringify([locale, options]);
  const formatter = formatterCache.get(key) ?? createFormatter(locale, options);
  formatterCache.set(key, formatter);
  return formatter;
}

/** Splits the magnitude into two integers; dividing it directly would round. */
function splitAmount(
  amountMinor: number,
  decimalCount: number,
): {whole: number; fraction: number} {
  const scale = 10 ** decimalCount;
  const magnitude = Math.abs(Math.trunc(amountMinor));
  const fraction = magnitude % scale;
  return {whole: (magnitude - fraction) / scale, fraction};
}

/** The mark in amounts of money; fr-CH uses another in plain numbers. */
export function getDecimalMark(locale: string): DecimalMark {
  const formatter = getFormatter(locale, {style: 'currency', currency: 'EUR'});
  return formatter.format(0).includes(',') ? ',' : '.';
}

/** "€1,500.00" in en-US. Exact for every safe integer. */
export function formatMoney(
  amountMinor: number,
  currency: string,
  locale: string,
): string {
  const decimalCount = getDecimalCount(currency);
  const {whole, fraction} = splitAmount(amountMinor, decimalCount);
  const sign = amountMinor < 0 ? MINUS_SIGN : '';
  const wholeText = getFormatter(locale, {
    ...(isCurrencyCode(currency) && {style: 'currency', currency}),
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  }).format(whole);
  if (fraction === 0) {
    return sign + wholeText;
  }

  // Intl laid out the whole units with a zero fraction; substitute the real one.
  const fractionFormatter = getFormatter(locale, {
    minimumIntegerDigits: Math.max(decimalCount, 1),
    useGrouping: false,
  });
  const zeros = fractionFormatter.format(0);
  const fractionIndex = wholeText.lastIndexOf(zeros);
  return (
    sign +
    wholeText.slice(0, fractionIndex) +
    fractionFormatter.format(fraction) +
    wholeText.slice(fractionIndex + zeros.length)
  );
}

/** "1500.00": locale-independent, for files. */
export function formatDecimal(amountMinor: number, currency: string): string {
  const decimalCount = getDecimalCount(currency);
  const {whole, fraction} = splitAmount(amountMinor, decimalCount);
  const sign = amountMinor < 0 ? '-' : '';
  return decimalCount === 0
    ? `${sign}${whole}`
    : `${sign}${whole}.${String(fraction).padStart(decimalCount, '0')}`;
}

/** "1500" or "15,38": a field's initial text, which `parseAmount` reads back. */
export function formatAmountInput(
  amountMinor: number,
  currency: string,
  locale: string,
): string {
  return formatDecimal(amountMinor, currency)
    .replace(/\.0+$/, '')
    .replace('.', getDecimalMark(locale));
}
