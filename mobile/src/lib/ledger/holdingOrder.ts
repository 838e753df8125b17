import { roundToTotal } from '../rounding';
import { gainFraction } from './results';
import type { Holding, Valuation } from './valuation';

const COMPARISONS = {
  value: (a, b) => b.value.comparedTo(a.value),
  gain: (a, b) => b.unrealizedPnL.comparedTo(a.unrealizedPnL),
  gainPct: (a, b) =>
    (gainFraction(b.unrealizedPnL, b.cost) ?? 0) - (gainFraction(a.unrealizedPnL, a.cost) ?? 0),
  symbol: (a, b) => (a.symbol < b.symbol ? -1 : 1),
} satisfies Record<string, (a: Holding, b: Holding) => number>;

export type HoldingOrder = keyof typeof COMPARISONS;
export const HOLDING_ORDERS = ['value', 'gain', 'gainPct', 'symbol'] as const satisfies HoldingOrder[];

/** Largest first, or from A to Z, unless `reversed`. */
export function orderHoldings(
  holdings: readonly Holding[],
  order: HoldingOrder,
  reversed: boolean,
): Holding[] {
  const ordered = holdings.slice().sort(COMPARISONS[order]);
  return reversed ? ordered.reverse() : ordered;
}

export const WEIGHT_DECIMALS = 1;

/** Weights as fractions, rounded for display so that holdings and cash add up to exactly 100%. */
export function roundedWeights({ holdings, cash, value }: Valuation): {
  bySymbol: Map<string, number>;
  cash: number;
} {
  const exact = [...holdings.map((holding) => holding.weight), gainFraction(cash, value) ?? 0];
  const rounded = roundToTotal(exact, WEIGHT_DECIMALS + 2);
  return {
    bySymbol: new Map(holdings.map((holding, index) => [holding.symbol, rounded[index]!])),
    cash: rounded.at(-1)!,
  };
}
