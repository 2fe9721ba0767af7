/** Joins the non-empty `parts`. */
export function joinParts(
  parts: readonly (string | false | null | undefined)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}
