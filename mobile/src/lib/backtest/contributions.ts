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
  const { length } = steps;
  const all = new Float64Array(6 * length);
  const column = (place: number): Float64Array => all.subarray(place * length, (place + 1) * length);
  const columns = {
    quantity: column(0),
    fill: column(1),
    amount: column(2),
    fee: column(3),
    slippage: column(4),
    invested: column(5),
  };
  const { quantity, fill, amount, fee, slippage, invested } = columns;
  const closes = prices[asset]!;
  let sharesBefore = 0;
  let net = 0;
  let turned = 0;
  let slipped = 0;
  for (let step = 0; step < length; step++) {
    const sharesAfter = shares[step]![asset]!;
    const traded = (quantity[step] = sharesAfter - sharesBefore);
    const close = closes[steps[step]!.day]!;
    const slip = close * rates.slippage * (1 - 2 * Number(traded < 0));
    const gross = (amount[step] = traded * (fill[step] = close + slip));
    net += gross;
    turned += Math.abs(gross);
    fee[step] = Math.abs(gross) * rates.fee;
    slipped += slippage[step] = traded * slip;
    invested[step] = net + turned * rates.fee;
    sharesBefore = sharesAfter;
  }
  return {
    columns,
    totals: {
      purchases: (turned + net) / 2,
      sales: (turned - net) / 2,
      fees: turned * rates.fee,
      slippage: slipped,
    },
  };
}

export function totalTurnover(
  steps: readonly Step[],
  trades: readonly TradeColumns[],
  total: Float64Array,
): number {
  const sold = new Float64Array(steps.length);
  for (const { amount } of trades)
    for (let step = 0; step < steps.length; step++)
      sold[step]! += (Math.abs(amount[step]!) - amount[step]!) / 2;
  let turnover = 0;
  steps.forEach(({ day, cashOut, rebalances }, step) => {
    if (rebalances) turnover += Math.max(0, sold[step]! - cashOut) / total[day]!;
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
