import {matchCurrencySign} from '../money/currencySigns';
import {hasLetter, isAmountLike} from './cells';
import type {SheetContext} from './types';
import {isSummaryLabel, matchStatus, matchType} from './vocabulary';

interface SplitLine {
  amount: string;
  /** The text around the amount, in order. */
  phrases: string[];
}

type SplitResult = SplitLine | 'noAmount' | 'ambiguousAmount' | 'ambiguousUnit';

const SEPARATOR = / [-–—]+>? |[:：=|;→—]|, |\.{2,}|…/;
const ATTACHED_SEPARATOR =
  /(\p{L}\.?)[-–,]+(?=[ \d\p{Sc}])|(\d)[-–]+(?=[ \p{L}])/gu;
const PARENTHESES = /\(([^()]*)\)/g;
const PLAIN_NUMBER = /^[\d.,]+$/;
/** Currency codes and signs that are more often a name, an initial or a word. */
const WORD_LIKE_SIGN =
  /^(?:[a-z]{1,2}|all|bam|bob|cup|gel|mad|mop|pen|ron|rub|sos|top|try|yen|yuan|rand|franc)\.?$/i;
const PREPOSITION = /^(?:for|from|on|to|de|en|para|por)$/i;
/** A flat or room, such as "2R" or "N4". */
const UNIT_LABEL = /^(?:[a-z]\d{1,2}|\d{1,2}[a-jl-z])$/i;
/** A word that forms a name with the number after it, as in "Flat 12". */
const NUMBERED_NOUN =
  /^(?:flat|apt|apartment|unit|room|house|shop|class(?: of)?|piso|puerta|portal|casa|local)\.?$/i;
const UNIT_WORD =
  /^(?:k|m|hundred|thousand|million|lakh|mil|mill[oó]n|kgs?|kilos?|fils|cents)\.?$/i;
const PLURAL_NOUN = /^(?!thanks|gracias|this)\p{Ll}{3,}s$/u;
/** "Ana 1, 500" is 500 or 1,500. */
const SPACED_GROUPING = /(?:^|\P{L})(\p{L}+)[ :-]+\d{1,2}, \d{3}\b/u;
/** "Brian1000". A year or a shorter number is more often part of the name. */
const ATTACHED_AMOUNT = /^(\D*\p{L}{2})(?!20[2-4]\d\b)([1-9][\d.,]{2,}\D*)$/u;

function isCurrencyWord(
  word: string | undefined,
  {currency, locale}: SheetContext,
): boolean {
  if (word === undefined || /\d/.test(word)) {
    return false;
  }
  const match = matchCurrencySign(word, currency, locale);
  return match === 'same' || (match === 'other' && !WORD_LIKE_SIGN.test(word));
}

function isKnownWord(word: string, context: SheetContext): boolean {
  return Boolean(
    isCurrencyWord(word, context) ||
    PREPOSITION.test(word) ||
    matchType(word) ||
    matchStatus(word) ||
    isSummaryLabel(word),
  );
}

/** A digit that counts or labels the next word, as in "2 bags" or "Flat 2 A". */
function isQuantity(
  word: string,
  nextWord: string,
  context: SheetContext,
): boolean {
  return (
    /^\d$/.test(word) && hasLetter(nextWord) && !isKnownWord(nextWord, context)
  );
}

/** Takes the words from `first` to `last`, and a currency beside them, as the amount. */
function extractAmount(
  words: string[],
  first: number,
  last: number,
  context: SheetContext,
): SplitLine {
  const start = isCurrencyWord(words[first - 1], context) ? first - 1 : first;
  const end = isCurrencyWord(words[last + 1], context) ? last + 2 : last + 1;
  return {
    amount: words.slice(start, end).join(' '),
    phrases: [
      words.slice(0, start).join(' '),
      words.slice(end).join(' '),
    ].filter(Boolean),
  };
}

/** Takes `words[index]` as the amount, except in "Flat 12", "50 chairs" or "20 kg". */
function splitAtNumber(
  words: string[],
  index: number,
  context: SheetContext,
): SplitResult {
  const split = extractAmount(words, index, index, context);
  if (
    /^\d+$/.test(split.amount) &&
    NUMBERED_NOUN.test(words.slice(0, index).join(' '))
  ) {
    return 'noAmount';
  }
  const nextWord = words[index + 1] ?? '';
  const isCount =
    PLAIN_NUMBER.test(split.amount) &&
    PLURAL_NOUN.test(nextWord) &&
    !isKnownWord(nextWord, context);
  return isCount || UNIT_WORD.test(nextWord) ? 'ambiguousUnit' : split;
}

function splitSegment(segment: string, context: SheetContext): SplitResult {
  const words = segment.split(' ');
  const numberIndexes = words.flatMap((word, index) =>
    /\d/.test(word) &&
    !UNIT_LABEL.test(word) &&
    !isQuantity(word, words[index + 1] ?? '', context) &&
    isAmountLike(word, context)
      ? index
      : [],
  );
  const first = numberIndexes[0];
  const last = numberIndexes[numberIndexes.length - 1];
  if (first === undefined || last === undefined) {
    return 'noAmount';
  }

  if (first === last) {
    return splitAtNumber(words, first, context);
  }
  const joined = extractAmount(words, first, last, context);
  if (isAmountLike(joined.amount, context)) {
    // "Shop 14 500" is 500 or 14,500, whereas "Ana 2 000" has one reading.
    const isGrouped =
      joined.phrases.length === 0 || words[first + 1]?.startsWith('0');
    return isGrouped ? joined : 'ambiguousAmount';
  }
  const [withCurrency, ...others] = numberIndexes
    .map(index => extractAmount(words, index, index, context))
    .filter(({amount}) => !PLAIN_NUMBER.test(amount));
  if (withCurrency && others.length === 0) {
    return withCurrency;
  }
  // In "Flat 2 50" and "Flat 2 EUR 50", the first number ends the name.
  const isAfterNumberedName =
    first > 0 &&
    /^\d{1,3}$/.test(words[first] ?? '') &&
    words.slice(first + 1, last).every(word => isCurrencyWord(word, context));
  return isAfterNumberedName
    ? splitAtNumber(words, last, context)
    : 'ambiguousAmount';
}

function splitSegments(text: string, context: SheetContext): SplitResult {
  const segments = text
    .replace(ATTACHED_SEPARATOR, '$1$2:')
    .split(SEPARATOR)
    .map(segment => segment.trim().replace(/ +/g, ' '))
    .filter(Boolean);
  const results = segments.map(segment => splitSegment(segment, context));
  const withNumbers = results.filter(result => result !== 'noAmount');
  // A segment that holds only an amount outranks a number inside a name.
  const standalone = withNumbers.filter(
    result => typeof result !== 'string' && result.phrases.length === 0,
  );
  const [best = 'noAmount', ...others] =
    standalone.length > 0 ? standalone : withNumbers;
  if (others.length > 0) {
    return 'ambiguousAmount';
  }
  return typeof best === 'string'
    ? best
    : {
        amount: best.amount,
        phrases: segments.flatMap((segment, index) =>
          results[index] === best ? best.phrases : segment,
        ),
      };
}

/** Finds the one amount in a line of a chat list, or returns why there is none. */
export function splitListLine(
  text: string,
  context: SheetContext,
): SplitResult {
  const line = text.replace(/(\d) ?\/[=-]/g, '$1');
  const wordBeforeGrouping = SPACED_GROUPING.exec(line)?.[1];
  if (wordBeforeGrouping && !NUMBERED_NOUN.test(wordBeforeGrouping)) {
    return 'ambiguousAmount';
  }
  const result = splitSegments(line.replace(PARENTHESES, ':'), context);
  if (result === 'noAmount') {
    return splitSegments(
      line.replace(PARENTHESES, ':$1:').replace(ATTACHED_AMOUNT, '$1 $2'),
      context,
    );
  }
  const remarks = (line.match(PARENTHESES) ?? []).map(remark =>
    remark.slice(1, -1),
  );
  return typeof result === 'string'
    ? result
    : {...result, phrases: [...result.phrases, ...remarks]};
}
