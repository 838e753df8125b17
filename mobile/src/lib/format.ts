import type { Day } from '@stock-research/market/day';
import type { DecimalMark } from '@stock-research/market/numberText';
import { Decimal, minorUnits, QUANTITY_DECIMALS } from './money';

export type Amount = Decimal | string | number;

interface SignOption {
  /** Shows a plus on gains. */
  signed?: boolean;
}

const DAY_STYLES = {
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
  month: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Formatter {
  /** `$1,234.50`, to the minor unit. */
  money(amount: Amount, currency: string, options?: SignOption): string;
  /** Like money, but keeps up to eight decimals where the price has them. */
  price(amount: Amount, currency: string): string;
  /** Up to eight decimals, without trailing zeros. */
  quantity(amount: Amount): string;
  /** Exactly `decimals` decimals. */
  number(amount: Amount, decimals: number, options?: SignOption): string;
  /** Takes a fraction: 0.125 is `12.50%`. */
  percent(fraction: Amount, options?: SignOption & { decimals?: number }): string;
  /** `1.25M`, for axes and volumes. */
  compact(amount: number): string;
  /** Plain decimal text as a field should hold it: the locale's mark, no grouping. */
  editable(amount: Amount): string;
  day(day: Day, style?: keyof typeof DAY_STYLES): string;
  /** An instant, in the device's time zone. */
  moment(instant: string | number): string;
  time(instant: string | number): string;
}

const COMPACT_STEPS: [number, string][] = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
];

/** Dates are English, like the app's words, and day-first with a named month, which no reader can mistake. */
const DATE_LOCALE = 'en-GB';

function cached<Value>(create: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, create(key));
    return values.get(key)!;
  };
}

const RIGHT_TO_LEFT_MARK = /[\u200f\u061c]/;

/** The device's own way with numbers, if that reads left to right in Latin digits and with the keypad's `mark`. */
export function numberLocale(languageTag: string, mark: DecimalMark): string {
  const own = `${languageTag.split('-u-')[0]}-u-nu-latn`;
  // Hermes on iOS ignores the request for Latin digits, so the result is looked at.
  const sample = new Intl.NumberFormat(own, { style: 'currency', currency: 'USD' }).format(1.25);
  if (sample.includes(`1${mark}25`) && !RIGHT_TO_LEFT_MARK.test(sample)) return own;
  return mark === ',' ? 'de-DE' : 'en-US';
}

export function createFormatter(locale: string): Formatter {
  const numberFormat = cached((key) => {
    const [decimals, currency] = key.split(' ');
    return new Intl.NumberFormat(locale, {
      minimumFractionDigits: Number(decimals),
      maximumFractionDigits: Number(decimals),
      ...(currency ? { style: 'currency', currency } : {}),
    });
  });
  const dateFormat = cached((key) => new Intl.DateTimeFormat(DATE_LOCALE, JSON.parse(key)));

  function fixed(amount: Amount, decimals: number, currency = '', signed = false): string {
    const rounded = new Decimal(amount).toDecimalPlaces(decimals);
    const sign = rounded.isZero() ? '' : rounded.isNegative() ? '−' : signed ? '+' : '';
    return sign + numberFormat(`${decimals} ${currency}`).format(rounded.abs().toNumber());
  }

  const ownDecimals = (amount: Amount): number =>
    new Decimal(amount).toDecimalPlaces(QUANTITY_DECIMALS).decimalPlaces();
  const date = (options: Intl.DateTimeFormatOptions, instant: string | number): string =>
    dateFormat(JSON.stringify(options)).format(new Date(instant));
  const clock = { hour: '2-digit', minute: '2-digit' } as const;

  return {
    money: (amount, currency, options) => fixed(amount, minorUnits(currency), currency, options?.signed),
    price: (amount, currency) => fixed(amount, Math.max(minorUnits(currency), ownDecimals(amount)), currency),
    quantity: (amount) => fixed(amount, ownDecimals(amount)),
    number: (amount, decimals, options) => fixed(amount, decimals, '', options?.signed),
    percent: (fraction, options) =>
      `${fixed(Decimal.mul(fraction, 100), options?.decimals ?? 2, '', options?.signed)}%`,
    compact(amount) {
      const [size, suffix] = COMPACT_STEPS.find(([step]) => Math.abs(amount) >= step) ?? [1, ''];
      const short = new Decimal(amount / size).toSignificantDigits(4);
      return fixed(short, ownDecimals(short)) + suffix;
    },
    editable(amount) {
      const text = typeof amount === 'string' ? amount : new Decimal(amount).toString();
      return fixed(0.5, 1).includes(',') ? text.replace('.', ',') : text;
    },
    day: (day, style = 'medium') => date({ ...DAY_STYLES[style], timeZone: 'UTC' }, day),
    moment: (instant) => date({ ...DAY_STYLES.medium, ...clock }, instant),
    time: (instant) => date(clock, instant),
  };
}
