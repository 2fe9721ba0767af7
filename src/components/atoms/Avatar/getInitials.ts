/** The first code point of each of the first two words, in upper case. */
export function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
