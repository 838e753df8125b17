import { isCurrency } from '../../currencies';

/** Those that are looked for among other text, where a rarer code such as ALL or AMD is more likely a word or a ticker. */
const CODES = new Set(
  `AED ARS AUD BGN BHD BRL CAD CHF CLP CNY COP CZK DKK EGP EUR GBP GBX HKD HUF IDR ILS INR ISK JOD JPY KRW KWD MXN MYR
  NGN NOK NZD OMR PEN PHP PKR PLN QAR RON RSD RUB SAR SEK SGD THB TRY TWD UAH USD VND ZAR`.split(/\s+/),
);

/** `$` and `¥` are missing because several currencies share them. */
const SIGNS: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  '₹': 'INR',
  '₩': 'KRW',
  US$: 'USD',
  CA$: 'CAD',
  C$: 'CAD',
  A$: 'AUD',
  R$: 'BRL',
  HK$: 'HKD',
  zł: 'PLN',
  CAN: 'CAD',
  CNH: 'CNY',
  US: 'USD',
};

const EXCHANGE_SUFFIXES = {
  EUR: 'AS BR DE F HE IR LS MC MI PA VI',
  AUD: 'AX',
  CAD: 'TO V',
  CHF: 'SW',
  DKK: 'CO',
  HKD: 'HK',
  INR: 'BO NS',
  JPY: 'T',
  NOK: 'OL',
  SEK: 'ST',
};

/** A currency's code or sign, wherever it stands in a heading or beside a number. */
const CURRENCY_MARK = /(?:US|CA|C|A|R|HK)\$|[€£₹₩]|zł|(?:^|[^A-Za-z])[A-Z]{3}(?![A-Za-z])/;

/** The code that a cell such as `eur` or `€` stands for. */
export function currencyNamed(text: string): string | undefined {
  if (text === 'GBp') return 'GBX';
  if (CODES.has(text)) return text;
  const code = text.normalize('NFKC').toUpperCase().replace(/\.$/, '');
  return CODES.has(code) ? code : Object.hasOwn(SIGNS, text) ? SIGNS[text] : undefined;
}

/** In a column of currencies, any code of ISO 4217 counts. */
export function statedCurrency(text: string): string | undefined {
  return currencyNamed(text) ?? (isCurrency(text.toUpperCase()) ? text.toUpperCase() : undefined);
}

export function currencyWithin(text: string): string | undefined {
  if (!/[^\d\s.,()$-]/.test(text)) return undefined;
  if (/\((p|pence|GBp)\)/.test(text)) return 'GBX';
  const mark = CURRENCY_MARK.exec(text)?.[0];
  return mark
    ? currencyNamed(mark.length === 4 ? mark.slice(1) : mark)
    : /\beuro\b/i.test(text)
      ? 'EUR'
      : undefined;
}

/** The currency of the exchange that a symbol such as `NESN.SW` names. */
export function listingCurrency(symbol: string): string | undefined {
  const suffix = symbol.split('.')[1] ?? '';
  return Object.entries(EXCHANGE_SUFFIXES).find(([, suffixes]) => suffixes.split(' ').includes(suffix))?.[0];
}
