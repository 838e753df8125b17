import { ONE, proportion, type Units } from '../ledger/units';
import { minorUnits, QUANTITY_DECIMALS } from '../money';

export const magnitude = (units: Units): Units => (units < 0n ? -units : units);

export function minorUnitOf(currency: string): Units {
  return ONE / BigInt(10 ** minorUnits(currency));
}

/** Half away from zero. */
export function roundTo(step: Units, units: Units): Units {
  const rounded = ((2n * magnitude(units) + step) / (2n * step)) * step;
  return units < 0n ? -rounded : rounded;
}

/** Quantity × price as the ledger rounds it, whatever their signs. */
export function worth(qty: Units, price: Units, step: Units): Units {
  return proportion(magnitude(price), magnitude(qty), ONE, step);
}

/** Plain decimal text, as records hold it. */
export function unitsText(units: Units): string {
  if (units === 0n) return '0';
  const digits = String(magnitude(units)).padStart(QUANTITY_DECIMALS + 1, '0');
  const fraction = digits.slice(-QUANTITY_DECIMALS).replace(/0+$/, '');
  return `${units < 0n ? '-' : ''}${digits.slice(0, -QUANTITY_DECIMALS)}${fraction && '.'}${fraction}`;
}
