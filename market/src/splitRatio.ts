/** The two sides of `new:old`. */
export function ratioParts(ratio: string): [newShares: number, oldShares: number] {
  const [newShares, oldShares] = ratio.split(':');
  return [Number(newShares), Number(oldShares)];
}

/** How many shares one share becomes: 4 for `4:1`, 0.1 for `1:10`. */
export function ratioFactor(ratio: string): number {
  const [newShares, oldShares] = ratioParts(ratio);
  return newShares / oldShares;
}

/** `4:1` and `8:2` are the same split. */
export function isSameRatio(a: string, b: string): boolean {
  return ratioFactor(a) === ratioFactor(b);
}

/** How far apart two positive numbers are, the same in both directions: about 0.05 for 5%. */
export function relativeGap(a: number, b: number): number {
  return Math.abs(Math.log(a / b));
}

export const MAX_RATIO_SIDE = 999_999_999;
const MAX_OLD_SHARES = 10_000;
const STATED_FACTOR_TOLERANCE = 2e-5;

function oriented(larger: number, smaller: number, factor: number): string {
  return factor >= 1 ? `${larger}:${smaller}` : `${smaller}:${larger}`;
}

/** The simplest ratio for a factor that a file states, such as 1.5, 0.333333 or 1.061. Null if it is no split. */
export function ratioOfFactor(factor: number): string | null {
  if (!(factor > 0) || !Number.isFinite(factor)) return null;
  const size = Math.max(factor, 1 / factor);
  // A small factor written with six decimals has few significant digits left.
  const tolerance = STATED_FACTOR_TOLERANCE + (factor < 1 ? 1e-6 * size : 0);
  for (let smaller = 1; smaller <= MAX_OLD_SHARES; smaller++) {
    const larger = Math.round(size * smaller);
    if (relativeGap(larger / smaller, size) > tolerance && smaller < MAX_OLD_SHARES) continue;
    return larger === smaller || larger > MAX_RATIO_SIDE ? null : oriented(larger, smaller, factor);
  }
  return null;
}

const COMMON_SPLITS: [number, number][] = [
  [5, 4],
  [4, 3],
  [3, 2],
  [5, 2],
  ...[2, 3, 4, 5, 6, 7, 8, 10, 12, 15, 20, 25, 30, 40, 50, 100].map((n): [number, number] => [n, 1]),
];
const LARGEST_SPLIT_LIKE = 10_000;
/** A whole number off the common list, as two splits in a row make, must fit this much better. */
const UNCOMMON_HANDICAP = 0.015;
/** Prices do move by a quarter, so the smaller a ratio, the more closely it must fit. */
const TOLERANCE_PER_SIZE = 1 / 6;

/**
 * The split that would explain an observed factor (old price ÷ new price), or null if none is within
 * `tolerance` (0.02 is 2%).
 */
export function nearestSplitRatio(factor: number, tolerance: number): string | null {
  const size = Math.max(factor, 1 / factor);
  if (!(factor > 0) || size > LARGEST_SPLIT_LIKE) return null;
  const candidates = [
    ...COMMON_SPLITS.map(([larger, smaller]) => ({ larger, smaller, handicap: 0 })),
    { larger: Math.max(2, Math.round(size)), smaller: 1, handicap: UNCOMMON_HANDICAP },
  ];
  let best: string | null = null;
  let bestScore = Infinity;
  for (const { larger, smaller, handicap } of candidates) {
    const gap = relativeGap(larger / smaller, size);
    const allowed = Math.min(tolerance, Math.log(larger / smaller) * TOLERANCE_PER_SIZE);
    if (gap <= allowed && gap + handicap < bestScore) {
      best = oriented(larger, smaller, factor);
      bestScore = gap + handicap;
    }
  }
  return best;
}
