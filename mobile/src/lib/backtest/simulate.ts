import type { Step } from './types';

/** As fractions. */
export interface CostRates {
  fee: number;
  slippage: number;
}

export const NO_COSTS: CostRates = { fee: 0, slippage: 0 };

export interface Basket {
  prices: readonly Float64Array[];
  /** They sum to 1. */
  weights: readonly number[];
}

export interface Simulation {
  steps: Step[];
  /** Shares held after each step: step by step, and within a step asset by asset. */
  shares: Float64Array;
  costsPaid: number;
  finalValue: number;
}

/**
 * The value after costs at which every holding is at its weight and no cash is left. Costs are linear in it
 * once it is known which assets are bought and which sold, so this solves that, and repeats until no side changes.
 */
function valueAfterRebalance(
  held: Float64Array,
  weights: readonly number[],
  valueBefore: number,
  buyCost: number,
  sellCost: number,
): number {
  const { length } = weights;
  let value = valueBefore;
  let lastBuyers = -1;
  for (let round = 0; round <= length; round++) {
    let available = valueBefore;
    let share = 1;
    let buyers = 0;
    for (let asset = 0; asset < length; asset++) {
      const weight = weights[asset]!;
      const holding = held[asset]!;
      const buys = weight * value > holding;
      const rate = buys ? buyCost : -sellCost;
      available += rate * holding;
      share += rate * weight;
      if (buys) buyers++;
    }
    if (buyers === lastBuyers) break;
    lastBuyers = buyers;
    value = available / share;
  }
  return value;
}

/** Fills `held` with each holding's value on a day, and returns their sum. */
function valueHoldings(
  prices: readonly Float64Array[],
  shares: Float64Array,
  day: number,
  held: Float64Array,
): number {
  let value = 0;
  for (let asset = 0; asset < prices.length; asset++)
    value += held[asset] = shares[asset]! * prices[asset]![day]!;
  return value;
}

/** Only the days that trade are visited: between them the shares stay as they are. */
export function simulate(
  { prices, weights }: Basket,
  steps: Step[],
  { fee, slippage }: CostRates,
): Simulation {
  const count = weights.length;
  const buyCost = (1 + slippage) * (1 + fee) - 1;
  const sellCost = 1 - (1 - slippage) * (1 - fee);
  const shares = new Float64Array(steps.length * count);
  const current = new Float64Array(count);
  const held = new Float64Array(count);
  let costsPaid = 0;
  for (let step = 0; step < steps.length; step++) {
    const { day, cashIn, rebalances } = steps[step]!;
    const before = rebalances ? valueHoldings(prices, current, day, held) + cashIn : cashIn;
    const after = rebalances
      ? valueAfterRebalance(held, weights, before, buyCost, sellCost)
      : before / (1 + buyCost);
    for (let asset = 0; asset < count; asset++) {
      const bought = (weights[asset]! * after) / prices[asset]![day]!;
      current[asset] = rebalances ? bought : current[asset]! + bought;
    }
    shares.set(current, step * count);
    costsPaid += before - after;
  }
  return {
    steps,
    shares,
    costsPaid,
    finalValue: valueHoldings(prices, current, prices[0]!.length - 1, held),
  };
}
