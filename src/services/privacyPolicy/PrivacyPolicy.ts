export interface PrivacyPolicy {
  url: string;
  /** Rejects if the device has no browser. */
  openInBrowser(): Promise<void>;
}
