import {
  formatAmountInput,
  formatDecimal,
  formatMoney,
} from '@ledger/money/formatMoney';

describe('formatMoney', () => {
  test.each([
    [150000, 'EUR', 'en-US', '€1,500.00'],
    [5, 'EUR', 'en-US', '€0.05'],
    [10000001, 'EUR', 'de-DE', '100.000,01\u00A0€'],
    [10000, 'JPY', 'en-US', '¥10,000'],
    [1000005, 'KWD', 'en-US', 'KWD\u00A01,000.005'],
    [15000050, 'INR', 'en-IN', '₹1,50,000.50'],
  ])('formats %d %s in %s as %s', (amountMinor, currency, locale, expected) => {
    expect(formatMoney(amountMinor, currency, locale)).toBe(expected);
  });

  test('prefixes a negative amount with U+2212', () => {
    expect(formatMoney(-50, 'EUR', 'en-US')).toBe('\u2212€0.50');
  });

  test('takes the decimal count from ISO 4217 where Intl differs', () => {
    expect(formatMoney(250050, 'IDR', 'en-US')).toBe('IDR\u00A02,500.50');
  });

  test('is exact for the largest safe integer', () => {
    expect(formatMoney(Number.MAX_SAFE_INTEGER, 'EUR', 'en-US')).toBe(
      '€90,071,992,547,409.91',
    );
  });

  test("writes the fraction in the locale's digits", () => {
    expect(formatMoney(12050, 'KWD', 'ar-KW')).toContain('١٢٫٠٥٠');
  });

  test('omits the sign of an unknown currency', () => {
    expect(formatMoney(1250, 'not a code', 'en-US')).toBe('12.50');
  });

  test.each(['', 'en_US', '??'])(
    'falls back to English for locale %j',
    locale => {
      expect(formatMoney(1250, 'EUR', locale)).toBe('€12.50');
    },
  );
});

describe('formatDecimal', () => {
  test.each([
    [150000, 'EUR', '1500.00'],
    [-5, 'EUR', '-0.05'],
    [1500, 'JPY', '1500'],
    [1500, 'KWD', '1.500'],
  ])('formats %d %s as %s', (amountMinor, currency, expected) => {
    expect(formatDecimal(amountMinor, currency)).toBe(expected);
  });
});

describe('formatAmountInput', () => {
  test('omits a zero fraction', () => {
    expect(formatAmountInput(150000, 'EUR', 'en-US')).toBe('1500');
  });

  test("uses the locale's decimal mark", () => {
    expect(formatAmountInput(150050, 'EUR', 'es-ES')).toBe('1500,50');
  });
});
