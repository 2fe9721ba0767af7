import {getDecimalCount, isCurrencyCode} from './currencies';

export type DecimalMark = '.' | ',';

const FALLBACK_LOCALE = 'en';
const MINUS_SIGN = '\u2212';

interface MoneyFormat {
  wholeFormatter: Intl.NumberFormat;
  fractionFormatter: Intl.NumberFormat;
  /** "00" for euros, in the locale's digits. */
  zeroFraction: string;
}

const formatCache = new Map<string, MoneyFormat>();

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

function createMoneyFormat(currency: string, locale: string): MoneyFormat {
  const decimalCount = getDecimalCount(currency);
  const fractionFormatter = createFormatter(locale, {
    minimumIntegerDigits: Math.max(decimalCount, 1),
    useGrouping: false,
  });
  return {
    wholeFormatter: createFormatter(locale, {
      ...(isCurrencyCode(currency) && {style: 'currency', currency}),
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    }),
    fractionFormatter,
    zeroFraction: fractionFormatter.format(0),
  };
}

function getMoneyFormat(currency: string, locale: string): MoneyFormat {
  const key = `${currency} ${locale}`;
  const format = formatCache.get(key) ?? createMoneyFormat(currency, locale);
  formatCache.set(key, format);
  return format;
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
  const {wholeFormatter} = getMoneyFormat('EUR', locale);
  return wholeFormatter.format(0).includes(',') ? ',' : '.';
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
  const {wholeFormatter, fractionFormatter, zeroFraction} = getMoneyFormat(
    currency,
    locale,
  );
  const wholeText = wholeFormatter.format(whole);
  if (fraction === 0) {
    return sign + wholeText;
  }

  // Intl laid out the whole units with a zero fraction; substitute the real one.
  const fractionIndex = wholeText.lastIndexOf(zeroFraction);
  return (
    sign +
    wholeText.slice(0, fractionIndex) +
    fractionFormatter.format(fraction) +
    wholeText.slice(fractionIndex + zeroFraction.length)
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
