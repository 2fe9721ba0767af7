import {
  parseSignedAmount,
  type AmountOptions,
  type AmountResult,
} from '../money/parseAmount';
import {cleanText} from '../text';
import type {SheetContext} from './types';

const TERMINAL_COLOR_CODES = /\p{Cc}\[[\d;]*m/gu;
const INVISIBLE_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu;
/** Larger exponents are refused: spreadsheets drop digits when they write them. */
const SCIENTIFIC_NOTATION = /^(-?\d)(?:[.,](\d+))?e\+0?(\d)$/i;
const PHONE_OR_ACCOUNT_NUMBER = /^(?:0\d{5,}|\+\d{9,}|\d{11,})$/;

/** Reduces `text` to one line of NFC text with single spaces. */
export function cleanCell(text: string): string {
  return cleanText(
    text
      .replace(TERMINAL_COLOR_CODES, '')
      .replace(INVISIBLE_MARKS, '')
      .replace(SPACES_AND_CONTROLS, ' '),
  ).normalize('NFC');
}

function expandScientificNotation(text: string): string {
  const [, whole, fraction = '', exponent] =
    SCIENTIFIC_NOTATION.exec(text) ?? [];
  if (whole === undefined) {
    return text;
  }
  const shift = Number(exponent);
  // Four or more decimals cannot be mistaken for a thousands group.
  const digits = fraction.padEnd(shift + 4, '0');
  return `${whole}${digits.slice(0, shift)}.${digits.slice(shift)}`;
}

export function parseAmountCell(
  text: string,
  options: AmountOptions,
): AmountResult {
  return parseSignedAmount(expandScientificNotation(text), options);
}

/** True also for an amount that is refused, such as one in another currency. */
export function isAmountLike(text: string, context: SheetContext): boolean {
  const result = parseAmountCell(text, context);
  return result.ok || !['empty', 'notANumber'].includes(result.reason);
}

export function isPhoneOrAccountNumber(text: string): boolean {
  return PHONE_OR_ACCOUNT_NUMBER.test(text.replace(/[ -]/g, ''));
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

export function isTrueForMost<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): boolean {
  return items.filter(predicate).length * 2 > items.length;
}
