import { indexOnOrAfter, indexOnOrBefore } from '@stock-research/market/day';
import type { DailyValues } from './dailyValues';
import type { Version } from './sameMoney';

/**
 * For each of the account's days, half the sum of |weight − target| over the assets and cash, as a fraction.
 * NaN where the account is empty or a holding has no price.
 */
export function dailyDrift(
  { days, value, holdings, nameOf }: DailyValues,
  versions: readonly Version[],
): Float64Array {
  const valuesOf = new Map(holdings.map(({ symbol, values }) => [symbol, values]));
  const drift = new Float64Array(days.length);

  versions.forEach(({ since, items }, index) => {
    const first = index === 0 ? 0 : indexOnOrAfter(days, since);
    const until =
      index + 1 < versions.length ? indexOnOrAfter(days, versions[index + 1]!.since) : days.length;
    // All that is not at its target is away from it, so only what the target's own assets cover is summed.
    let whole = 0;
    for (const { symbol, weightPct } of items) {
      const weight = Number(weightPct) / 100;
      const own = valuesOf.get(nameOf(symbol, since));
      whole += weight;
      for (let day = first; own && day < until; day++) {
        const wanted = weight * value[day]!;
        drift[day]! += own[day]! < wanted ? own[day]! : wanted;
      }
    }
    for (let day = first; day < until; day++) {
      drift[day] = Math.min(1, Math.max(0, (1 + whole) / 2 - drift[day]! / value[day]!));
    }
  });
  for (const { gaps } of holdings) {
    for (const { from, to } of gaps)
      drift.fill(NaN, indexOnOrAfter(days, from), indexOnOrBefore(days, to) + 1);
  }
  return drift;
}
