import {LIMITS} from '../limits';
import {normalizeAmountText} from '../text';
import {getDecimalCount} from './currencies';
import {matchCurrencySign} from './currencySigns';
import {getDecimalMark, type DecimalMark} from './formatMoney';

export type AmountError =
  | 'empty'
  | 'notANumber'
  | 'notPositive'
  | 'tooManyDecimals'
  | 'otherCurrency'
  | 'tooLarge';

export type AmountResult =
  {ok: true; amountMinor: number} | {ok: false; reason: AmountError};

export interface AmountOptions {
  currency: string;
  locale: string;
  /** Lowers the currency's own decimal count, as for a fund's target. */
  maxDecimalCount?: number;
  /** Overrides the locale's decimal mark when the source is known to differ. */
  decimalMark?: DecimalMark;
}

interface Digits {
  whole: string;
  fraction: string;
}

const MAX_TEXT_LENGTH = 100;
/** "1,000/=", "500/-" and "40,-" all mean a whole amount. */
const WHOLE_AMOUNT_SUFFIX = /(\d)(?:\s*\/[=-]|[.,][-–]{1,2})/;
/** The point of "Rs.500" or "S/.500" is not a decimal mark. */
const ABBREVIATION_POINT = /([\p{L}/])\./gu;
const PREFIX_NUMBER_SUFFIX = /^(\D*?)([.,٫]?\d(?:.*\d)?[.,٫]?)(k\b)?(\D*)$/i;
const MINUS_SIGNS = /[-−–]/;
const GROUPED_DIGITS =
  /^[1-9]\d{0,2}([.,'’٬ ])(?:(?:\d{2}\1)*|(?:\d{3}\1)*)\d{3}$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

function refuseAmount(reason: AmountError): AmountResult {
  return {ok: false, reason};
}

function removeGrouping(text: string): string | null {
  return /^\d*$/.test(text) || GROUPED_DIGITS.test(text)
    ? text.replace(/\D/g, '')
    : null;
}

function splitAtDecimalMark(number: string): Digits | null {
  const [, groupedWhole, fraction = ''] = /^(.*)[.,٫](\d*)$/.exec(number) ?? [];
  if (groupedWhole === undefined) {
    return null;
  }
  const whole = removeGrouping(groupedWhole);
  const mark = number.charAt(groupedWhole.length);
  return whole === null || groupedWhole.includes(mark)
    ? null
    : {whole, fraction};
}

function parseMagnitude(
  number: string,
  exponent: number,
  options: AmountOptions,
): AmountResult {
  const ambiguousMark = AMBIGUOUS_NUMBER.exec(number)?.[1];
  const hasThreeDecimals =
    ambiguousMark !== undefined &&
    ambiguousMark === (options.decimalMark ?? getDecimalMark(options.locale));
  const integer = hasThreeDecimals ? null : removeGrouping(number);
  const digits =
    integer === null
      ? splitAtDecimalMark(number)
      : {whole: integer, fraction: ''};
  if (digits === null) {
    return refuseAmount('notANumber');
  }

  const decimalCount = getDecimalCount(options.currency);
  const allowedCount = Math.min(
    decimalCount,
    options.maxDecimalCount ?? Infinity,
  );
  const fraction = digits.fraction.replace(/0+$/, '');
  // "1.500" euros may mean 1500, so its trailing zero is not ignored.
  if (
    fraction.length > allowedCount + exponent ||
    (hasThreeDecimals && decimalCount < 3)
  ) {
    return refuseAmount('tooManyDecimals');
  }

  const amountMinor = Number(
    digits.whole + fraction.padEnd(decimalCount + exponent, '0'),
  );
  return amountMinor > LIMITS.amountMinor
    ? refuseAmount('tooLarge')
    : {ok: true, amountMinor};
}

/** Like `parseAmount`, but accepts zero and "-5", "5-" or "(5)". */
export function parseSignedAmount(
  text: string,
  options: AmountOptions,
): AmountResult {
  const normalized = normalizeAmountText(text);
  if (normalized === '') {
    return refuseAmount('empty');
  }
  if (normalized.length > MAX_TEXT_LENGTH) {
    return refuseAmount(/^\d+$/.test(normalized) ? 'tooLarge' : 'notANumber');
  }

  const match = PREFIX_NUMBER_SUFFIX.exec(
    normalized
      .replace(WHOLE_AMOUNT_SUFFIX, '$1')
      .replace(ABBREVIATION_POINT, '$1 ')
      .replace(/\((.*\d.*)\)/, '-$1'),
  );
  if (match === null) {
    return refuseAmount('notANumber');
  }
  const [, prefix = '', number = '', thousandsSuffix, suffix = ''] = match;
  const currencyMatches = [prefix, suffix]
    .map(affix => affix.replace(MINUS_SIGNS, '').replace('+', '').trim())
    .filter(sign => sign !== '')
    .map(sign => matchCurrencySign(sign, options.currency, options.locale));
  if (currencyMatches.includes('unknown')) {
    return refuseAmount('notANumber');
  }
  if (currencyMatches.includes('other')) {
    return refuseAmount('otherCurrency');
  }

  const magnitude = parseMagnitude(number, thousandsSuffix ? 3 : 0, options);
  return magnitude.ok && MINUS_SIGNS.test(prefix + suffix)
    ? {ok: true, amountMinor: 0 - magnitude.amountMinor}
    : magnitude;
}

/**
 * Reads a typed amount as positive minor units, with no floating-point step.
 * One mark followed by exactly three digits is read by `options.locale`.
 */
export function parseAmount(
  text: string,
  options: AmountOptions,
): AmountResult {
  const result = parseSignedAmount(text, options);
  return result.ok && result.amountMinor <= 0
    ? refuseAmount('notPositive')
    : result;
}
