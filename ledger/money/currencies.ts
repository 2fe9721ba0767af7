// ISO 4217 without metals and fund codes. Intl is not a substitute: its digits
// differ from the standard for IDR, HUF, COP, PKR, IQD and others.
const CODES_BY_DECIMAL_COUNT = {
  0: `
    BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF`,
  2: `
    AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL
    BSD BTN BWP BYN BZD CAD CDF CHF CNY COP CRC CUC CUP CVE CZK DKK DOP DZD
    EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR
    ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA
    MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB
    PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS
    SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS
    VED VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: `
    BHD IQD JOD KWD LYD OMR TND`,
};

const DECIMAL_COUNT_BY_CODE = new Map(
  Object.entries(CODES_BY_DECIMAL_COUNT).flatMap(([decimalCount, codes]) =>
    codes
      .trim()
      .split(/\s+/)
      .map(code => [code, Number(decimalCount)] as const),
  ),
);

export const CURRENCY_CODES: readonly string[] = [
  ...DECIMAL_COUNT_BY_CODE.keys(),
].sort();

export function isCurrencyCode(code: string): boolean {
  return DECIMAL_COUNT_BY_CODE.has(code);
}

/** An unknown code, which only a tampered fund has, counts as two decimals. */
export function getDecimalCount(currency: string): number {
  return DECIMAL_COUNT_BY_CODE.get(currency) ?? 2;
}
