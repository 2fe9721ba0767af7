const FORMULA = /^[=+\-@＝＋－＠]/;
/** A spreadsheet drops the zeros of "0012", rounds long numbers and makes "2-1" a date. */
const CONVERTIBLE_TEXT = /^(?:0\d+|\d{12,}|\d+(?:[-/:.,e]\d+)+)$/i;

/** Ignores leading apostrophes, so that `unescapeText` is an exact inverse. */
function needsEscaping(text: string): boolean {
  const bareText = text.replace(/^'+/, '');
  return FORMULA.test(bareText) || CONVERTIBLE_TEXT.test(bareText);
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. */
export function escapeText(text: string): string {
  return needsEscaping(text) ? `'${text}` : text;
}

export function unescapeText(text: string): string {
  return needsEscaping(text) ? text.replace(/^'/, '') : text;
}
