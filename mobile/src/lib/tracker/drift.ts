import { Decimal, sum, ZERO } from '../money';
import type { Weight } from '../records/target';
import { roundToTotal } from '../rounding';

export const PERCENT_DECIMALS = 2;
const LEAST_SHOWN_PCT = 0.005;

export interface AssetWeight {
  symbol: string;
  currentPct: Decimal;
  targetPct: Decimal;
}

export interface WeightComparison {
  /** The target's assets in its order, then the holdings outside it, whose target is 0. */
  assets: AssetWeight[];
  cashPct: Decimal;
  /** Half the sum of |current − target| over the assets and cash: the share that would have to move. */
  driftPct: Decimal;
}

/** Weights are of holdings plus cash, and unrounded. Null when there is nothing to weigh. */
export function compareWeights(
  holdings: readonly { symbol: string; value: Decimal }[],
  cash: Decimal,
  target: readonly Weight[],
): WeightComparison | null {
  const total = sum(holdings.map((holding) => holding.value)).plus(cash);
  if (total.lte(0)) return null;

  const shareOf = (value: Decimal): Decimal => value.times(100).div(total);
  const values = new Map(holdings.map(({ symbol, value }) => [symbol, value]));
  const targets = new Map(target.map(({ symbol, weightPct }) => [symbol, new Decimal(weightPct)]));
  const assets = [...new Set([...targets.keys(), ...values.keys()])].map((symbol) => ({
    symbol,
    currentPct: shareOf(values.get(symbol) ?? ZERO),
    targetPct: targets.get(symbol) ?? ZERO,
  }));

  const cashPct = shareOf(cash);
  const gaps = sum(assets.map((asset) => asset.currentPct.minus(asset.targetPct).abs())).plus(cashPct.abs());
  // A target may sum to 100.01, which would put an all-cash portfolio just past 100%.
  return { assets, cashPct, driftPct: Decimal.min(gaps.div(2), 100) };
}

/** The assets' weights and then cash's, rounded so that they add up to 100, and their excess to the drift as shown. */
export function roundedPercents({ assets, cashPct, driftPct }: WeightComparison): number[] {
  const lines = [...assets, { currentPct: cashPct, targetPct: ZERO }];
  const over = lines.filter(({ currentPct, targetPct }) => currentPct.gt(targetPct));
  const under = lines.filter(({ currentPct, targetPct }) => currentPct.lte(targetPct));
  const wanted = sum(over.map((line) => line.targetPct)).plus(driftPct.toDecimalPlaces(PERCENT_DECIMALS));
  const holdsRest = under.some(({ currentPct }) => currentPct.gt(0));
  const overPct = holdsRest ? Math.min(100, wanted.toDecimalPlaces(PERCENT_DECIMALS).toNumber()) : 100;

  const shown = new Map<object, number>();
  for (const [side, total] of [
    [over, overPct],
    [under, 100 - overPct],
  ] as const) {
    // What rounds to nothing must not be rounded further down.
    const exact = side.map(({ currentPct }) => (currentPct.lt(LEAST_SHOWN_PCT) ? 0 : currentPct.toNumber()));
    roundToTotal(exact, PERCENT_DECIMALS, total).forEach((pct, at) => shown.set(side[at]!, pct));
  }
  return lines.map((line) => shown.get(line)!);
}
