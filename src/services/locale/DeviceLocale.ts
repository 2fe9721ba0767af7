export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference, such as `es-MX`. */
  getLanguageTags(): string[];
}
