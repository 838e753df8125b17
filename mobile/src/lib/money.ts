import DecimalJs from 'decimal.js';

/** Wide enough that a product of two 12.8-digit numbers is exact, and never printed with an exponent. */
export const Decimal = DecimalJs.clone({
  precision: 48,
  rounding: DecimalJs.ROUND_HALF_UP,
  toExpNeg: -64,
  toExpPos: 64,
});
export type Decimal = DecimalJs;

export const ZERO = new Decimal(0);
export const QUANTITY_DECIMALS = 8;
export const MAX_WHOLE_DIGITS = 12;

const minorUnitsByCurrency = new Map<string, number>();

/** Decimals of the currency's minor unit: 2 for USD, 0 for JPY, 3 for KWD. */
export function minorUnits(currency: string): number {
  let digits = minorUnitsByCurrency.get(currency);
  if (digits === undefined) {
    const options = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions();
    digits = options.maximumFractionDigits ?? 2;
    minorUnitsByCurrency.set(currency, digits);
  }
  return digits;
}

export function roundMoney(amount: Decimal, currency: string): Decimal {
  return amount.toDecimalPlaces(minorUnits(currency));
}

/** Quantity × price, rounded half up to the minor unit, once. */
export function grossOf(qty: Decimal | string, price: Decimal | string, currency: string): Decimal {
  return roundMoney(Decimal.mul(qty, price), currency);
}

export function sum(amounts: Iterable<Decimal>): Decimal {
  let total = ZERO;
  for (const amount of amounts) total = total.plus(amount);
  return total;
}
