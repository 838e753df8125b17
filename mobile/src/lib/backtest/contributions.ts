import type { Closes } from './prices';
import { stepOn } from './schedule';
import type { CostRates, Simulation } from './simulate';
import type { AssetOutcome, BacktestResult, Standing, Step, TradeColumns } from './types';

type TradeTotals = Pick<AssetOutcome, 'purchases' | 'sales' | 'fees' | 'slippage'>;

/** One asset's trades, read from how its shares change at each step. */
export function tradesOf(
  asset: number,
  prices: readonly Closes[],
  { steps, shares }: Simulation,
  rates: CostRates,
): { columns: TradeColumns; totals: TradeTotals } {
  const column = (): Float64Array => new Float64Array(steps.length);
  const [quantity, fill, amount, fee, slippage, invested] = [
    column(),
    column(),
    column(),
    column(),
    column(),
    column(),
  ];
  const totals = { purchases: 0, sales: 0, fees: 0, slippage: 0 };
  let sharesBefore = 0;
  for (let step = 0; step < steps.length; step++) {
    const sharesAfter = shares[step]![asset]!;
    const traded = (quantity[step] = sharesAfter - sharesBefore);
    const close = prices[asset]![steps[step]!.day]!;
    const slip = traded < 0 ? -close * rates.slippage : close * rates.slippage;
    const gross = (amount[step] = traded * (fill[step] = close + slip));
    if (traded < 0) totals.sales -= gross;
    else totals.purchases += gross;
    totals.fees += fee[step] = Math.abs(gross) * rates.fee;
    totals.slippage += slippage[step] = traded * slip;
    invested[step] = totals.purchases + totals.fees - totals.sales;
    sharesBefore = sharesAfter;
  }
  return { columns: { quantity, fill, amount, fee, slippage, invested }, totals };
}

export function totalTurnover(
  steps: readonly Step[],
  trades: readonly TradeColumns[],
  total: Float64Array,
): number {
  let turnover = 0;
  steps.forEach(({ day, cashOut, rebalances }, step) => {
    if (!rebalances) return;
    let sold = 0;
    for (const { amount } of trades) if (amount[step]! < 0) sold -= amount[step]!;
    turnover += Math.max(0, sold - cashOut) / total[day]!;
  });
  return turnover;
}

/** Capital and deposits, and withdrawals, up to and including a step. */
export function flowsBy(steps: readonly Step[], step: number): { paidIn: number; withdrawn: number } {
  let paidIn = 0;
  let withdrawn = 0;
  for (let index = 0; index <= step; index++) {
    paidIn += steps[index]!.cashIn;
    withdrawn += steps[index]!.cashOut;
  }
  return { paidIn, withdrawn };
}

/** Each asset's value at a day's close, unrounded. */
export function holdingsOn(
  { unitValues, units, steps }: Pick<BacktestResult, 'unitValues' | 'units' | 'steps'>,
  day: number,
): number[] {
  return units[stepOn(steps, day)]!.map((held, asset) => held * unitValues[asset]![day]!);
}

/** Profit and each asset's part of it at a day's close. Day −1 is the moment before the first purchase. */
export function standingOn(
  daily: Pick<BacktestResult, 'values' | 'unitValues' | 'units' | 'steps' | 'trades'>,
  day: number,
): Standing {
  const { values, steps, trades } = daily;
  if (day < 0) return { profit: 0, contributions: trades.map(() => 0) };
  const step = stepOn(steps, day);
  const { paidIn, withdrawn } = flowsBy(steps, step);
  return {
    profit: values.portfolio[day]! + withdrawn - paidIn,
    contributions: holdingsOn(daily, day).map((value, asset) => value - trades[asset]!.invested[step]!),
  };
}
