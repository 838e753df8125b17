import DecimalJs from 'decimal.js';
import { minorUnits } from './currencies';

export { minorUnits };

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
const PRICE_DIGITS = 4;

export function roundMoney(amount: Decimal, currency: string): Decimal {
  return amount.toDecimalPlaces(minorUnits(currency));
}

/** A worked-out price: to the minor unit, or to four significant digits where that is finer. */
export function roundPrice(price: Decimal, currency: string): Decimal {
  const decimals = Math.max(minorUnits(currency), PRICE_DIGITS - 1 - price.e);
  return price.toDecimalPlaces(Math.min(decimals, QUANTITY_DECIMALS));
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
