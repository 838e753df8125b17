import { minorUnits } from '../money';
import { RATIO_DECIMALS, roundTo, roundToTotal } from '../rounding';
import { paidInBy } from './contributions';
import { stepOn } from './schedule';
import { byTrack } from './tracks';
import type { BacktestResult, Track } from './types';

// Daily figures and trades reach the screen only through this file. A frozen result keeps exactly what it returns.

export const SHARE_DECIMALS = 4;

/** Each asset's value on a day, adding up to the portfolio's. */
export function assetValuesOn(result: BacktestResult, day: number): number[] {
  const parts = result.assetValues.map((values) => values[day]!);
  return roundToTotal(parts, minorUnits(result.currency), result.values.portfolio[day]);
}

/** The net cash put into each asset after a step, adding up to what was paid in. */
export function investedAfter(result: BacktestResult, step: number): number[] {
  const parts = result.trades.map(({ invested }) => invested[step]!);
  return roundToTotal(parts, minorUnits(result.currency), paidInBy(result.steps, step));
}

/** Each asset's contribution from the start to a day's close, adding up to the profit by then. */
export function contributionsOn(result: BacktestResult, day: number): number[] {
  const decimals = minorUnits(result.currency);
  if (day === result.days.length - 1) {
    const parts = result.assets.map((asset) => asset.contribution);
    return roundToTotal(parts, decimals, profitOf(result));
  }
  const invested = investedAfter(result, stepOn(result.steps, day));
  return assetValuesOn(result, day).map((value, asset) => roundTo(value - invested[asset]!, decimals));
}

export function profitOf({ metrics, paidIn, currency }: BacktestResult): number {
  const decimals = minorUnits(currency);
  return roundTo(roundTo(metrics.portfolio.finalValue, decimals) - roundTo(paidIn, decimals), decimals);
}

export interface RoundedTrade {
  /** An index into `days`. */
  day: number;
  symbol: string;
  side: 'buy' | 'sell';
  reason: 'start' | 'rebalance' | 'deposit';
  quantity: number;
  fill: number;
  amount: number;
  fee: number;
  slippage: number;
}

/** Sells first, as they fund the buys. A trade of less than a minor unit is left out. */
function tradesAt(result: BacktestResult, step: number): RoundedTrade[] {
  const decimals = minorUnits(result.currency);
  const { day, rebalances } = result.steps[step]!;
  const reason = step === 0 ? 'start' : rebalances ? 'rebalance' : 'deposit';
  const sells: RoundedTrade[] = [];
  const buys: RoundedTrade[] = [];
  result.trades.forEach((columns, asset) => {
    const amount = roundTo(columns.amount[step]!, decimals);
    if (amount === 0) return;
    (amount < 0 ? sells : buys).push({
      day,
      symbol: result.assets[asset]!.symbol,
      side: amount < 0 ? 'sell' : 'buy',
      reason,
      quantity: Math.abs(roundTo(columns.quantity[step]!, SHARE_DECIMALS)),
      fill: roundTo(columns.fill[step]!, SHARE_DECIMALS),
      amount: Math.abs(amount),
      fee: roundTo(columns.fee[step]!, decimals),
      slippage: roundTo(columns.slippage[step]!, decimals),
    });
  });
  return [...sells, ...buys];
}

export function allTrades(result: BacktestResult): RoundedTrade[] {
  return result.steps.flatMap((_, step) => tradesAt(result, step));
}

export interface RoundedDay {
  values: Record<Track, number>;
  drawdown: Record<Track, number>;
  paidIn: number;
  deposit: number;
  assets: { symbol: string; value: number; weight: number }[];
  trades: RoundedTrade[];
}

export function inspectDay(result: BacktestResult, day: number): RoundedDay {
  const decimals = minorUnits(result.currency);
  const step = stepOn(result.steps, day);
  const trading = result.steps[step]!.day === day;
  const values = byTrack((track) => roundTo(result.values[track][day]!, decimals));
  const assetValues = assetValuesOn(result, day);
  const weights = roundToTotal(
    assetValues.map((value) => (values.portfolio > 0 ? value / values.portfolio : 0)),
    RATIO_DECIMALS,
  );
  return {
    values,
    drawdown: byTrack((track) => roundTo(result.drawdown[track][day]!, RATIO_DECIMALS)),
    paidIn: roundTo(paidInBy(result.steps, step), decimals),
    deposit: trading && step > 0 ? result.steps[step]!.cashIn : 0,
    assets: result.assets.map(({ symbol }, asset) => ({
      symbol,
      value: assetValues[asset]!,
      weight: weights[asset]!,
    })),
    trades: trading ? tradesAt(result, step) : [],
  };
}
