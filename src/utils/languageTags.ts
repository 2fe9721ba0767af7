export function getLanguageSubtag(languageTag: string): string {
  return languageTag.replace(/-.*/, '').toLowerCase();
}

export function getRegionSubtag(languageTag: string): string | undefined {
  return languageTag.match(/-([A-Z]{2}|\d{3})(?:-|$)/)?.[1];
}
