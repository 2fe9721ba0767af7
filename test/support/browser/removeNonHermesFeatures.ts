/**
 * Removes what Chromium has and the app's JavaScript engine lacks, so that its
 * use fails in a test. Serialized into the page: it cannot use module scope.
 */
export function removeNonHermesFeatures() {
  const missingFeatures: [object, string[]][] = [
    [
      Intl,
      [
        'DisplayNames',
        'DurationFormat',
        'ListFormat',
        'Locale',
        'PluralRules',
        'RelativeTimeFormat',
        'Segmenter',
        'supportedValuesOf',
      ],
    ],
    [
      Intl.NumberFormat.prototype,
      ['formatToParts', 'formatRange', 'formatRangeToParts'],
    ],
    [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
    [Crypto.prototype, ['randomUUID', 'subtle']],
    // The Hermes of React Native 0.86 (250829098.0.17) has TextEncoder but no TextDecoder.
    [window, ['structuredClone', 'Temporal', 'TextDecoder']],
  ];
  for (const [owner, names] of missingFeatures) {
    names.forEach(name => Reflect.deleteProperty(owner, name));
  }

  Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
    construct(NumberFormat, [locales, options]) {
      if (options?.signDisplay || options?.notation === 'compact') {
        throw new RangeError(
          'Hermes on iOS supports neither signDisplay nor compact notation.',
        );
      }
      return new NumberFormat(locales, options);
    },
  });
}
