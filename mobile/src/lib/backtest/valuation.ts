import type { Closes } from './prices';
import type { Simulation } from './simulate';

/**
 * The value at each day's close. This loop is most of a run's time, and Hermes has no JIT to unroll it,
 * so it takes four assets at a time.
 */
export function dailyValues(prices: readonly Closes[], { steps, shares }: Simulation): Float64Array {
  const count = prices.length;
  const total = new Float64Array(prices[0]!.length);
  for (let asset = 0; asset < count; asset += count - asset >= 4 ? 4 : 1) {
    const [a, b, c, d] = prices.slice(asset, asset + 4);
    for (let step = 0; step < steps.length; step++) {
      const from = steps[step]!.day;
      const until = steps[step + 1]?.day ?? total.length;
      const held = shares[step]!;
      const ofA = held[asset]!;
      if (!d) {
        for (let day = from; day < until; day++) total[day]! += ofA * a![day]!;
        continue;
      }
      const ofB = held[asset + 1]!;
      const ofC = held[asset + 2]!;
      const ofD = held[asset + 3]!;
      for (let day = from; day < until; day++) {
        total[day]! += ofA * a![day]! + ofB * b![day]! + ofC * c![day]! + ofD * d[day]!;
      }
    }
  }
  return total;
}

/** Each asset's mean share of `total`, while there was any. */
export function averageWeights(
  prices: readonly Closes[],
  { steps, shares, ranOut }: Simulation,
  total: Float64Array,
): number[] {
  const end = ranOut ?? total.length;
  const perTotal = new Float64Array(end);
  for (let day = 0; day < end; day++) perTotal[day] = 1 / total[day]!;
  const sums = new Float64Array(prices.length);
  for (let asset = 0; asset < prices.length; asset++) {
    const price = prices[asset]!;
    for (let step = 0; step < steps.length; step++) {
      const until = steps[step + 1]?.day ?? end;
      let perShare = 0;
      for (let day = steps[step]!.day; day < until; day++) perShare += price[day]! * perTotal[day]!;
      sums[asset]! += shares[step]![asset]! * perShare;
    }
  }
  return Array.from(sums, (sum) => sum / end);
}
