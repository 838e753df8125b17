import { ratioParts } from '@stock-research/market/splitRatio';
import { Decimal, minorUnits, QUANTITY_DECIMALS } from '../money';

/**
 * An exact count of hundred-millionths. A replay adds and compares these, because that is ten times
 * faster than Decimal; everything that leaves the ledger is a Decimal.
 */
export type Units = bigint;

const NO_FRACTION = '0'.repeat(QUANTITY_DECIMALS);

export const ONE: Units = BigInt(`1${NO_FRACTION}`);

export const magnitude = (units: Units): Units => (units < 0n ? -units : units);

export function minorUnitOf(currency: string): Units {
  return ONE / BigInt(10 ** minorUnits(currency));
}

/** Takes plain decimal text with at most eight decimals, as the record schemas guarantee. */
export function toUnits(text: string): Units {
  if (text === '0') return 0n;
  const point = text.indexOf('.');
  if (point < 0) return BigInt(text + NO_FRACTION);
  return BigInt(text.slice(0, point) + text.slice(point + 1).padEnd(QUANTITY_DECIMALS, '0'));
}

/** Plain decimal text, as records hold it. */
export function unitsText(units: Units): string {
  if (units === 0n) return '0';
  const digits = String(magnitude(units)).padStart(QUANTITY_DECIMALS + 1, '0');
  const fraction = digits.slice(-QUANTITY_DECIMALS).replace(/0+$/, '');
  return `${units < 0n ? '-' : ''}${digits.slice(0, -QUANTITY_DECIMALS)}${fraction && '.'}${fraction}`;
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
  return ((amount * part + (divisor >> 1n)) / divisor) * step;
}

/** A quantity after a `new:old` split, rounded down. */
export function afterSplit(qty: Units, ratio: string): Units {
  const [newShares, oldShares] = ratioParts(ratio);
  return (qty * BigInt(newShares)) / BigInt(oldShares);
}
