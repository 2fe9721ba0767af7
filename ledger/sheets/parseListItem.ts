import {parseDate} from './parseDate';
import {splitListLine} from './splitListLine';
import type {SheetContext, SkipReason} from './types';
import {
  isSummaryLabel,
  matchQualifier,
  matchStatus,
  MAX_QUALIFIER_WORD_COUNT,
  mentionsUnsettledPayment,
  toKeyword,
  type Qualifier,
} from './vocabulary';

export const LIST_COLUMNS = [
  'name',
  'amount',
  'type',
  'status',
  'date',
  'memo',
] as const;

export type ListItem = Partial<Record<(typeof LIST_COLUMNS)[number], string>>;

const EMOJI =
  /(?:[\p{Extended_Pictographic}\p{Emoji_Modifier}✓✗✘☐]\uFE0F?\u200D?)+/gu;
const PHONE_NUMBER =
  /\+\d{1,3}(?: ?\d){8,11}\b|(^|[^\d.,] |[(:-])0\d{2,4} ?\d{3} ?\d{3,4}\b|\b\d{12,}\b/g;
const DATE =
  /\b(?:\d{1,4}([/.-])\d{1,2}\1\d{2,4}|\d{1,2}\/\d{1,2}|\d{1,2}(?:st|nd|rd|th| de)? [a-z]{3,10}(?:(?: de)? 20[2-4]\d)?)\b/gi;
const TIME_OF_DAY =
  /\b\d{1,2}:\d{2} ?(?:[ap]m|h)\b|\b\d{1,2} ?[ap]m\b|\b(?:at|las) \d{1,2}:\d{2}\b/gi;
const IBAN = /\b[A-Z]{2}\d{2}(?: ?[A-Z\d]{4}){3,7}(?: ?\d{1,3}\b)?/g;
const PAYMENT_LABEL =
  /(?:\b(?:pay ?bill|account|acct?|cuenta)|^(?:m ?pesa )?(?:till|a c|phone|tel|telefono|bizum))(?: no| number| al?)?$|\bsend to\b/;
/** A number after one of these words is a time or a day, as in "We meet at 5". */
const TRAILING_PREPOSITION = / (?:at|by|on|before|until|las|el|hasta)$/;
const EDGE_PUNCTUATION = /^[\s,.!–-]+|[\s,!–-]+$/g;
const LEADING_PREPOSITION = /^(?:from|on|for|to|de|en|para) /;
/** A second figure that changes what the first means, as in "2000 (paid 500)". */
const SECOND_FIGURE =
  /\b(?:paid|gave|sent|bal|balance|remaining|pagado|pago|faltan?|quedan?) (?:\w{3} )?\d|\d (?:paid|bal|balance|remaining|pagados?)\b|^\d[\d ]+$|^x ?\d$/;

/** Splits "Ana pledged" into the text "Ana" and the type pledge. */
function extractQualifier(phrase: string): Qualifier & {text: string} {
  const words = phrase.split(' ');
  for (
    let count = Math.min(words.length, MAX_QUALIFIER_WORD_COUNT);
    count > 0;
    count--
  ) {
    const qualifier = matchQualifier(words.slice(-count).join(' '));
    // "Funeral expenses" may be what a contribution is for.
    if (
      qualifier &&
      (qualifier.type !== 'spending' || count === words.length)
    ) {
      return {...qualifier, text: words.slice(0, -count).join(' ')};
    }
  }
  return {text: phrase};
}

/** Reads one line of a chat list, without its numbering, into cells. */
export function parseListItem(
  text: string,
  context: SheetContext,
): ListItem | SkipReason {
  const date = text.match(DATE)?.find(match => parseDate(match, context.today));
  const split = splitListLine(
    (date ? text.replace(date, ':') : text)
      .replace(EMOJI, ' ')
      .replace(IBAN, ' ')
      .replace(PHONE_NUMBER, '$1 ')
      .replace(TIME_OF_DAY, ' '),
    context,
  );
  if (typeof split === 'string') {
    return split;
  }

  const phrases = split.phrases
    .map(phrase => phrase.replace(EDGE_PUNCTUATION, ''))
    .filter(Boolean);
  const label = phrases[0] ?? '';
  if (isSummaryLabel(label)) {
    return 'total';
  }
  if (PAYMENT_LABEL.test(toKeyword(label))) {
    return 'paymentDetails';
  }
  if (TRAILING_PREPOSITION.test(label)) {
    return 'noAmount';
  }

  const parts = phrases.map(extractQualifier);
  const [name, ...remarks] = parts.flatMap(part => part.text || []);
  if (name === undefined) {
    return 'missingName';
  }
  if (remarks.some(remark => SECOND_FIGURE.test(toKeyword(remark)))) {
    return 'ambiguousAmount';
  }
  const status = parts.find(part => part.status)?.status ?? matchStatus(text);
  const type = parts.find(part => part.type)?.type;
  if (type === 'pledge' && parts.some(part => part.status === 'paid')) {
    return 'unknownStatus';
  }
  return {
    name: name.replace(LEADING_PREPOSITION, ''),
    amount: split.amount,
    type,
    status: [name, ...remarks].some(mentionsUnsettledPayment)
      ? 'unknown'
      : status,
    date,
    memo: remarks.join(', '),
  };
}
