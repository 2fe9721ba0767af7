/** Replaces each run of tags and white space in `markup` with one space. */
export function extractText(markup: string) {
  return markup.replace(/(?:<[^>]*>|\s)+/g, ' ');
}
