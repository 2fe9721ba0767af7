const SURROGATE_PAIR_OR_HALF =
  /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLE_MARKS = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const NON_ASCII = /[\u0080-\uffff]/g;

// The code point of zero in each script that phone keyboards type digits in.
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6,
  0x0c66, 0x0ce6, 0x0d66, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x17e0, 0x1810,
  0xff10,
];

/**
 * Trims `text` and replaces lone surrogates. Firestore stores those as U+FFFD,
 * which would no longer match the hash.
 */
export function cleanText(text: string): string {
  return text
    .replace(SURROGATE_PAIR_OR_HALF, match =>
      match.length === 2 ? match : '\uFFFD',
    )
    .trim();
}

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns a comparison key that ignores case, accents and spacing. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a predicate for text that contains every word of `query`, compared by `foldText`. */
export function createWordMatcher(query: string): (text: string) => boolean {
  const words = foldText(query).split(' ');
  return text => {
    const foldedText = foldText(text);
    return words.every(word => foldedText.includes(word));
  };
}

export function toAsciiDigits(text: string): string {
  return text.replace(NON_ASCII, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(
      start => codePoint >= start && codePoint <= start + 9,
    );
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** NFKC text with ASCII digits, and without the direction marks that Intl adds. */
export function normalizeAmountText(text: string): string {
  return toAsciiDigits(text.normalize('NFKC'))
    .replace(INVISIBLE_MARKS, '')
    .trim();
}

/** Reduces a typed or pasted sign-in or invite code to its ASCII digits. */
export function normalizeCode(text: string): string {
  return toAsciiDigits(text).replace(/\D/g, '');
}

/** Orders by code unit. On Hermes, `localeCompare` calls into the platform each time. */
export function compareText(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
