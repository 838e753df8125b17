import { Decimal, sum, ZERO } from '../money';
import type { Weight } from '../records/target';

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
