import { magnitude, ONE, proportion, type Units } from '../ledger/units';

/** Half away from zero. */
export function roundTo(step: Units, units: Units): Units {
  const rounded = ((2n * magnitude(units) + step) / (2n * step)) * step;
  return units < 0n ? -rounded : rounded;
}

/** Quantity × price as the ledger rounds it, whatever their signs. */
export function worth(qty: Units, price: Units, step: Units): Units {
  return proportion(magnitude(price), magnitude(qty), ONE, step);
}
