import {normalizeAmountText} from '../text';
import {isCurrencyCode} from './currencies';
import {formatMoney} from './formatMoney';

type CurrencyMatch = 'same' | 'other' | 'unknown';

const DOLLARS =
  'AUD BBD BMD BND BSD BZD CAD FJD GYD HKD JMD KYD LRD NAD NZD SBD SGD SRD TTD TWD USD XCD';
const PESOS = 'ARS CLP COP CUC CUP DOP MXN UYU';

/** Signs and names that people type, and the codes that each can stand for. */
const SIGN_TABLE: Record<string, string> = {
  $: `${DOLLARS} ${PESOS} BRL CVE NIO TOP WST`,
  'dollar dollars dolar dolares dólar dólares': DOLLARS,
  'peso pesos': `${PESOS} PHP`,
  '€ euro euros': 'EUR',
  '£ pound pounds libra libras': 'EGP FKP GBP GIP LBP SDG SHP SSP SYP',
  '¥': 'CNY JPY',
  '円 yen': 'JPY',
  元: 'CNY TWD',
  'rmb yuan cn¥': 'CNY',
  '₹': 'INR',
  'rs rupee rupees': 'INR LKR MUR NPR PKR SCR',
  'sh shs shilling shillings': 'KES SOS TZS UGX',
  'ksh kshs': 'KES',
  'tsh tshs': 'TZS',
  'ush ushs': 'UGX',
  'dinar dinars dinares دينار': 'BHD DZD IQD JOD KWD LYD RSD TND',
  'kd دك': 'KWD',
  bd: 'BHD',
  jd: 'JOD',
  kr: 'DKK ISK NOK SEK',
  'fr franc francs': 'BIF CDF CHF DJF GNF KMF RWF XAF XOF XPF',
  'cfa fcfa': 'XAF XOF',
  'us$ $us u$s': 'USD',
  'a$ au$': 'AUD',
  c$: 'CAD NIO',
  ca$: 'CAD',
  hk$: 'HKD',
  mx$: 'MXN',
  nz$: 'NZD',
  r$: 'BRL',
  rd$: 'DOP',
  s$: 'SGD',
  's/ soles': 'PEN',
  bs: 'BOB VED VES',
  'q quetzales': 'GTQ',
  '₦ n naira': 'NGN',
  '₵ gh₵ gh¢ ghc cedis': 'GHS',
  'r rand': 'ZAR',
  rm: 'MYR',
  rp: 'IDR',
  zł: 'PLN',
  kč: 'CZK',
  '₩ 원': 'KPW KRW',
  '₫ đ': 'VND',
  '₱': 'PHP',
  '₺ tl': 'TRY',
  '₽': 'RUB',
  '₴': 'UAH',
  '₪': 'ILS',
  '฿': 'THB',
  '৳ tk': 'BDT',
  '₡': 'CRC',
  '₲': 'PYG',
};

const CODES_BY_SIGN = new Map(
  Object.entries(SIGN_TABLE).flatMap(([signs, codes]) =>
    signs.split(' ').map(sign => [sign, codes.split(' ')] as const),
  ),
);

function normalizeSign(text: string): string {
  return normalizeAmountText(text)
    .replace(/[\d\s.,\u066B]/g, '')
    .toLowerCase();
}

/** Whether a sign, code or currency name stands for `currency`. */
export function matchCurrencySign(
  text: string,
  currency: string,
  locale: string,
): CurrencyMatch {
  const sign = normalizeSign(text);
  const code = sign.toUpperCase();
  const codes = isCurrencyCode(code) ? [code] : CODES_BY_SIGN.get(sign);
  if (
    codes?.includes(currency) ||
    sign === normalizeSign(formatMoney(0, currency, locale))
  ) {
    return 'same';
  }
  return codes ? 'other' : 'unknown';
}
