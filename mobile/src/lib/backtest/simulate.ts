import type { Day } from '@stock-research/market/day';
import type { BacktestPlan } from '../records/backtestParams';
import type { Closes } from './prices';
import type { Appointment, Schedule } from './schedule';
import type { Ending } from './types';
import { firstDayOutside, type Holdings } from './valuation';

/** As fractions. */
export interface CostRates {
  fee: number;
  slippage: number;
}

export const NO_COSTS: CostRates = { fee: 0, slippage: 0 };

export function costRatesOf({ feePct, slippageBps }: BacktestPlan): CostRates {
  return { fee: Number(feePct) / 100, slippage: Number(slippageBps) / 10_000 };
}

export interface Basket {
  prices: readonly Closes[];
  /** They sum to 1. */
  weights: readonly number[];
}

export interface Simulation extends Holdings {
  paidIn: number;
  withdrawn: number;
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
  if (buyCost === 0) return valueBefore;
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
      const buys = Number(weight * value > holding);
      const rate = buys * (buyCost + sellCost) - sellCost;
      available += rate * holding;
      share += rate * weight;
      buyers += buys;
    }
    if (buyers === lastBuyers) break;
    lastBuyers = buyers;
    value = available / share;
  }
  return value;
}

/** Fills `held` with each holding's value on a day, and returns their sum. */
function valueHoldings(
  prices: readonly Closes[],
  shares: readonly number[],
  day: number,
  held: Float64Array,
): number {
  let value = 0;
  for (let asset = 0; asset < prices.length; asset++)
    value += held[asset] = shares[asset]! * prices[asset]![day]!;
  return value;
}

const NOTHING_DUE: Appointment = { day: -1, cashIn: 0, cashOut: 0, rebalances: false, share: 0 };

/** Only the days that trade are visited, unless a band is watched: between them the shares stay as they are. */
export function simulate(
  basket: Basket,
  { appointments, lastDay, band }: Schedule,
  { fee, slippage }: CostRates,
): Simulation {
  const { prices, weights } = basket;
  const count = weights.length;
  const buyCost = (1 + slippage) * (1 + fee) - 1;
  const sellCost = 1 - (1 - slippage) * (1 - fee);
  const held = new Float64Array(count);
  const run: Simulation = {
    steps: [],
    shares: [],
    paidIn: 0,
    withdrawn: 0,
    ranOut: null,
    costsPaid: 0,
    finalValue: 0,
  };
  let shares = Array.from(held);

  for (let next = 0, day = appointments[0]!.day; day <= lastDay && run.ranOut === null; day++) {
    const coming = appointments[next];
    const until = coming?.day ?? lastDay;
    // A single asset is always at its weight.
    const drifted =
      band === null || count === 1 ? null : firstDayOutside(band, prices, weights, shares, day, until);
    day = drifted ?? until;
    const due = day === coming?.day ? appointments[next++]! : NOTHING_DUE;

    const value = valueHoldings(prices, shares, day, held);
    const owed = due.cashOut + due.share * value;
    const proceeds = value * (1 - sellCost);
    if (owed > 0 && owed >= proceeds) run.ranOut = day;
    const { cashIn } = due;
    const cashOut = Math.min(owed, proceeds);
    const rebalances = (due.rebalances || drifted !== null) && count > 1 && run.ranOut === null;
    if (!rebalances && cashIn === cashOut) continue;

    // Every trade keeps a share of what is held, and puts a sum into the assets by their weights.
    let kept = 1;
    let placed = 0;
    if (rebalances) {
      kept = 0;
      placed = valueAfterRebalance(held, weights, value + cashIn - cashOut, buyCost, sellCost);
    } else if (cashOut > 0) kept = 1 - cashOut / proceeds;
    else placed = cashIn / (1 + buyCost);
    shares = shares.slice();
    for (let asset = 0; asset < count; asset++)
      shares[asset] = kept * shares[asset]! + (weights[asset]! * placed) / prices[asset]![day]!;

    run.steps.push({ day, cashIn, cashOut, rebalances });
    run.shares.push(shares);
    run.paidIn += cashIn;
    run.withdrawn += cashOut;
    run.costsPaid += value * (1 - kept) + cashIn - cashOut - placed;
  }
  run.finalValue = valueHoldings(prices, shares, lastDay, held);
  return run;
}

export function endingOf({ finalValue, withdrawn, ranOut }: Simulation, days: readonly Day[]): Ending {
  return { finalValue, withdrawn, ranOutOn: ranOut === null ? null : days[ranOut]! };
}
