import fc from 'fast-check';
import {LIMITS} from '@ledger/limits';
import {CURRENCY_CODES} from '@ledger/money/currencies';
import {formatAmountInput, formatMoney} from '@ledger/money/formatMoney';
import {parseAmount, parseSignedAmount} from '@ledger/money/parseAmount';
import cases from '../../fixtures/amounts.json';

const EURO_OPTIONS = {currency: 'EUR', locale: 'en-US'};
const PROPERTY_OPTIONS = {seed: 4217, numRuns: 1500};
const LOCALES =
  `ar-EG ar-KW ar-MA bn-BD da-DK de-AT de-CH de-DE en-IN en-KE en-US en-ZA
   es-ES es-MX es-PA es-PE fa-IR fr-CH fr-FR he-IL hi-IN id-ID ja-JP my-MM
   ne-NP nl-NL pl-PL pt-BR ru-RU sv-SE sw-KE th-TH tr-TR vi-VN zh-CN`.split(
    /\s+/,
  );

describe('parseAmount', () => {
  test.each(cases)('reads $text as $minor $currency in $locale', testCase => {
    const result = parseAmount(testCase.text, testCase);
    expect(result.ok ? result.amountMinor : null).toBe(testCase.minor);
  });

  test.each([
    ['1,000/=', 'KES', 100000],
    ['Ksh.500', 'KES', 50000],
    ['Rs. 500/-', 'INR', 50000],
    ['S/.50', 'PEN', 5000],
    ['40,-', 'EUR', 4000],
    ['40 euros', 'EUR', 4000],
    ['$20', 'MXN', 2000],
    ['1.5k', 'KES', 150000],
    ['100.00', 'JPY', 100],
    ['0,500', 'EUR', 50],
    ['+12', 'EUR', 1200],
  ])('reads %s in %s as %d', (text, currency, amountMinor) => {
    expect(parseAmount(text, {currency, locale: 'en-US'})).toEqual({
      ok: true,
      amountMinor,
    });
  });

  test.each([
    ['  ', 'empty'],
    ['ten', 'notANumber'],
    ['12 50', 'notANumber'],
    ['1.234.56', 'notANumber'],
    ['10-20', 'notANumber'],
    ['50%', 'notANumber'],
    ['0.00', 'notPositive'],
    ['(5)', 'notPositive'],
    ['1.500', 'tooManyDecimals'],
    ['0.001', 'tooManyDecimals'],
    ['$40', 'otherCurrency'],
    ['40 usd', 'otherCurrency'],
    ['1000000000000.01', 'tooLarge'],
    ['9'.repeat(400), 'tooLarge'],
  ])('refuses %j as %s', (text, reason) => {
    expect(parseAmount(text, EURO_OPTIONS)).toEqual({ok: false, reason});
  });

  test("reads three decimals by the locale's monetary decimal mark", () => {
    expect(parseAmount('1.000', {currency: 'JOD', locale: 'fr-CH'})).toEqual({
      ok: true,
      amountMinor: 1000,
    });
  });

  test('refuses more decimals than maxDecimalCount', () => {
    expect(
      parseAmount('10.505', {
        currency: 'KWD',
        locale: 'en-US',
        maxDecimalCount: 2,
      }),
    ).toEqual({ok: false, reason: 'tooManyDecimals'});
  });

  test('ignores a trailing zero past maxDecimalCount', () => {
    expect(
      parseAmount('10.550', {
        currency: 'KWD',
        locale: 'en-US',
        maxDecimalCount: 2,
      }),
    ).toEqual({ok: true, amountMinor: 10550});
  });

  test.each([
    ['formatMoney', formatMoney],
    ['formatAmountInput', formatAmountInput],
  ])('reads back the output of %s', (_name, formatAmount) => {
    fc.assert(
      fc.property(
        fc.oneof(
          fc.integer({min: 1, max: 2_000_000}),
          fc.integer({min: 1, max: LIMITS.amountMinor}),
        ),
        fc.constantFrom(...CURRENCY_CODES),
        fc.constantFrom(...LOCALES),
        (amountMinor, currency, locale) => {
          const text = formatAmount(amountMinor, currency, locale);
          expect(parseAmount(text, {currency, locale})).toEqual({
            ok: true,
            amountMinor,
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseSignedAmount', () => {
  test.each(['-5', '\u2212€5.00', '€-5', '5-', '(5.00)', '(€5)'])(
    'reads %s as negative',
    text => {
      expect(parseSignedAmount(text, EURO_OPTIONS)).toEqual({
        ok: true,
        amountMinor: -500,
      });
    },
  );
});
