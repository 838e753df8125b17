import { minorUnits } from './currencies';

export const RATIO_DECIMALS = 4;

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale + 0;
}

/**
 * Rounds `parts` so that they add up to the rounded `total` (their own sum unless given).
 * The parts that rounding moved furthest take up the difference, one unit each.
 */
export function roundToTotal(parts: readonly number[], decimals: number, total?: number): number[] {
  const scale = 10 ** decimals;
  const units = parts.map((part) => Math.round(part * scale));
  const wanted = Math.round((total ?? parts.reduce((a, b) => a + b, 0)) * scale);
  const missing = wanted - units.reduce((a, b) => a + b, 0);
  if (missing !== 0 && parts.length > 0) {
    const step = Math.sign(missing);
    const lost = (index: number): number => (parts[index]! * scale - units[index]!) * step;
    const indexes = parts.map((_, index) => index);
    const nonZero = indexes.filter((index) => parts[index] !== 0);
    const takers = (nonZero.length > 0 ? nonZero : indexes).sort((a, b) => lost(b) - lost(a));
    const size = Math.abs(missing);
    takers.forEach((index, rank) => {
      units[index]! += step * (Math.floor(size / takers.length) + (rank < size % takers.length ? 1 : 0));
    });
  }
  return units.map((unit) => unit / scale + 0);
}

export function toMinorUnit({ currency }: { currency: string }): (amount: number) => number {
  const decimals = minorUnits(currency);
  return (amount) => roundTo(amount, decimals);
}

/** For a CSV cell: plain, with a decimal point, and empty where it is not known. */
export function fixed(decimals: number): (value: number | null | undefined) => string {
  return (value) => (Number.isFinite(value) ? roundTo(value!, decimals).toFixed(decimals) : '');
}
