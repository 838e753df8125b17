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

  function valueOn(day: number): number {
    let value = 0;
    for (let asset = 0; asset < count; asset++) value += held[asset] = current[asset]! * prices[asset]![day]!;
    return value;
  }

  let costsPaid = 0;
  steps.forEach(({ day, cashIn, rebalances }, step) => {
    const before = rebalances ? valueOn(day) + cashIn : cashIn;
    const after = rebalances
      ? valueAfterRebalance(held, weights, before, buyCost, sellCost)
      : before / (1 + buyCost);
    if (rebalances) current.fill(0);
    for (let asset = 0; asset < count; asset++)
      current[asset]! += (weights[asset]! * after) / prices[asset]![day]!;
    shares.set(current, step * count);
    costsPaid += before - after;
  });
  return { steps, shares, costsPaid, finalValue: valueOn(prices[0]!.length - 1) };
}

/** The value at each day's close. `assetValues`, if given, is filled with each asset's part of it. */
export function dailyValues(
  prices: readonly Float64Array[],
  { steps, shares }: Simulation,
  assetValues?: Float64Array[],
): Float64Array {
  const count = prices.length;
  const total = new Float64Array(prices[0]!.length);
  for (let step = 0; step < steps.length; step++) {
    const from = steps[step]!.day;
    const until = steps[step + 1]?.day ?? total.length;
    for (let asset = 0; asset < count; asset++) {
      const held = shares[step * count + asset]!;
      const price = prices[asset]!;
      const own = assetValues?.[asset];
      if (own) for (let day = from; day < until; day++) total[day]! += own[day] = held * price[day]!;
      else for (let day = from; day < until; day++) total[day]! += held * price[day]!;
    }
  }
  return total;
}
