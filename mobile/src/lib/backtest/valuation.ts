import type { Closes } from './prices';
import type { Step } from './types';

// These loops are most of a run's time, and no engine unrolls them, so they take several assets at a time.

export interface Holdings {
  steps: Step[];
  /** Each asset's shares after each step. */
  shares: number[][];
  /** The day on which selling everything did not cover a withdrawal. */
  ranOut: number | null;
}

/** Adds five assets' values to each day from `from` up to `until`. Past the last asset, it adds nothing. */
function addFive(
  total: Float64Array,
  prices: readonly Closes[],
  first: number,
  { steps, shares }: Holdings,
): void {
  const a = prices[first]!;
  const [b = a, c = a, d = a, e = a] = prices.slice(first + 1, first + 5);
  for (let step = 0; step < steps.length; step++) {
    const held = shares[step]!;
    const ofA = held[first]!;
    const ofB = first + 1 < held.length ? held[first + 1]! : 0;
    const ofC = first + 2 < held.length ? held[first + 2]! : 0;
    const ofD = first + 3 < held.length ? held[first + 3]! : 0;
    const ofE = first + 4 < held.length ? held[first + 4]! : 0;
    const until = step + 1 < steps.length ? steps[step + 1]!.day : total.length;
    for (let day = steps[step]!.day; day < until; day++)
      total[day]! += ofA * a[day]! + ofB * b[day]! + (ofC * c[day]! + ofD * d[day]!) + ofE * e[day]!;
  }
}

/** The value at each day's close. */
export function dailyValues(
  prices: readonly Closes[],
  holdings: Holdings,
  total: Float64Array,
): Float64Array {
  total.fill(0);
  for (let first = 0; first < prices.length; first += 5) addFive(total, prices, first, holdings);
  return total;
}

/** Adds up four assets' values over the days, each day's times `perTotal`. `sums` has room past the last asset. */
function weighFour(
  sums: Float64Array,
  prices: readonly Closes[],
  first: number,
  { steps, shares }: Holdings,
  perTotal: Float64Array,
): void {
  const a = prices[first]!;
  const [b = a, c = a, d = a] = prices.slice(first + 1, first + 4);
  for (let step = 0; step < steps.length; step++) {
    const until = step + 1 < steps.length ? steps[step + 1]!.day : perTotal.length;
    let ofA = 0,
      ofB = 0,
      ofC = 0,
      ofD = 0;
    for (let day = steps[step]!.day; day < until; day++) {
      const share = perTotal[day]!;
      ofA += a[day]! * share;
      ofB += b[day]! * share;
      ofC += c[day]! * share;
      ofD += d[day]! * share;
    }
    const held = shares[step]!;
    sums[first]! += ofA * held[first]!;
    sums[first + 1]! += ofB * (held[first + 1] ?? 0);
    sums[first + 2]! += ofC * (held[first + 2] ?? 0);
    sums[first + 3]! += ofD * (held[first + 3] ?? 0);
  }
}

function invert(values: Float64Array, into: Float64Array): Float64Array {
  for (let day = 0; day < into.length; day++) into[day] = 1 / values[day]!;
  return into;
}

/** Each asset's mean share of `total`, while there was any. `scratch` is written over. */
export function averageWeights(
  prices: readonly Closes[],
  holdings: Holdings,
  total: Float64Array,
  scratch: Float64Array,
): number[] {
  const perTotal = invert(total, scratch.subarray(0, holdings.ranOut ?? total.length));
  const sums = new Float64Array(prices.length + 3);
  for (let first = 0; first < prices.length; first += 4) weighFour(sums, prices, first, holdings, perTotal);
  return prices.map((_, asset) => sums[asset]! / perTotal.length);
}

/** The first day from `from` up to `to` that closes with more drift than the band, if any. It looks at four days at a time. */
export function firstDayOutside(
  band: number,
  prices: readonly Closes[],
  weights: readonly number[],
  shares: readonly number[],
  from: number,
  to: number,
): number | null {
  const count = weights.length;
  for (let a = from; a <= to; a += 4) {
    const b = Math.min(a + 1, to);
    const c = Math.min(a + 2, to);
    const d = Math.min(a + 3, to);
    let onA = 0,
      onB = 0,
      onC = 0,
      onD = 0;
    for (let asset = 0; asset < count; asset++) {
      const price = prices[asset]!;
      const held = shares[asset]!;
      onA += held * price[a]!;
      onB += held * price[b]!;
      onC += held * price[c]!;
      onD += held * price[d]!;
    }
    let offA = 0,
      offB = 0,
      offC = 0,
      offD = 0;
    for (let asset = 0; asset < count; asset++) {
      const price = prices[asset]!;
      const held = shares[asset]!;
      const weight = weights[asset]!;
      offA += Math.abs(held * price[a]! - weight * onA);
      offB += Math.abs(held * price[b]! - weight * onB);
      offC += Math.abs(held * price[c]! - weight * onC);
      offD += Math.abs(held * price[d]! - weight * onD);
    }
    if (offA > 2 * band * onA) return a;
    if (offB > 2 * band * onB) return b;
    if (offC > 2 * band * onC) return c;
    if (offD > 2 * band * onD) return d;
  }
  return null;
}
