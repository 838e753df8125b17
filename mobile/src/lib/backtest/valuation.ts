import type { Simulation } from './simulate';

/**
 * The value at each day's close. This loop is most of a run's time, and Hermes has no JIT to unroll it,
 * so it takes four assets at a time.
 */
export function dailyValues(prices: readonly Float64Array[], { steps, shares }: Simulation): Float64Array {
  const count = prices.length;
  const total = new Float64Array(prices[0]!.length);
  for (let asset = 0; asset < count; asset += count - asset >= 4 ? 4 : 1) {
    const [a, b, c, d] = prices.slice(asset, asset + 4);
    for (let step = 0; step < steps.length; step++) {
      const from = steps[step]!.day;
      const until = steps[step + 1]?.day ?? total.length;
      const at = step * count + asset;
      const ofA = shares[at]!;
      if (!d) {
        for (let day = from; day < until; day++) total[day]! += ofA * a![day]!;
        continue;
      }
      const ofB = shares[at + 1]!;
      const ofC = shares[at + 2]!;
      const ofD = shares[at + 3]!;
      for (let day = from; day < until; day++) {
        total[day]! += ofA * a![day]! + ofB * b![day]! + ofC * c![day]! + ofD * d[day]!;
      }
    }
  }
  return total;
}

/** One asset's value at each day's close, and its mean share of `total`. */
export function holdingOf(
  asset: number,
  prices: readonly Float64Array[],
  { steps, shares }: Simulation,
  total: Float64Array,
): { values: Float64Array; averageWeight: number } {
  const price = prices[asset]!;
  const values = new Float64Array(total.length);
  let weights = 0;
  for (let step = 0; step < steps.length; step++) {
    const held = shares[step * prices.length + asset]!;
    const until = steps[step + 1]?.day ?? total.length;
    for (let day = steps[step]!.day; day < until; day++)
      weights += (values[day] = held * price[day]!) / total[day]!;
  }
  return { values, averageWeight: weights / total.length };
}
