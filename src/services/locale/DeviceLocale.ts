export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference, such as `es-MX`. */
  getLanguageTags(): string[];
  /** ISO 4217 codes of the device's regions, in the same order. */
  getCurrencies(): string[];
}
