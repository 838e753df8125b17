import type { Decimal } from '../money';
import { afterSplit, toDecimal, toUnits } from './units';

/** A lot's quantity after a `new:old` split, rounded down as a replay rounds it. */
export function splitQuantity(qty: Decimal, ratio: string): Decimal {
  return toDecimal(afterSplit(toUnits(qty.toFixed()), ratio));
}
