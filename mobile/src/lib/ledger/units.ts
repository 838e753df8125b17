import { ratioParts } from '@stock-research/market/splitRatio';
import { Decimal, QUANTITY_DECIMALS } from '../money';

/**
 * An exact count of hundred-millionths. A replay adds and compares these, because that is ten times
 * faster than Decimal; everything that leaves the ledger is a Decimal.
 */
export type Units = bigint;

const NO_FRACTION = '0'.repeat(QUANTITY_DECIMALS);

export const ONE: Units = BigInt(`1${NO_FRACTION}`);

/** Takes plain decimal text with at most eight decimals, as the record schemas guarantee. */
export function toUnits(text: string): Units {
  const point = text.indexOf('.');
  if (point < 0) return BigInt(text + NO_FRACTION);
  return BigInt(text.slice(0, point) + text.slice(point + 1).padEnd(QUANTITY_DECIMALS, '0'));
}

export function toDecimal(units: Units): Decimal {
  return new Decimal(`${units}e-${QUANTITY_DECIMALS}`);
}

/** For charts and rates, never for booking. */
export function toFloat(units: Units): number {
  return Number(units) / 10 ** QUANTITY_DECIMALS;
}

/** `amount` × `part` ÷ `whole`, none of them negative, rounded half up to a multiple of `step`. */
export function proportion(amount: Units, part: Units, whole: Units, step: Units): Units {
  const divisor = whole * step;
  return ((2n * amount * part + divisor) / (2n * divisor)) * step;
}

/** A quantity after a `new:old` split, rounded down. */
export function afterSplit(qty: Units, ratio: string): Units {
  const [newShares, oldShares] = ratioParts(ratio);
  return (qty * BigInt(newShares)) / BigInt(oldShares);
}
