import { minorUnits } from '../currencies';
import { roundTo, roundToTotal } from '../rounding';
import { type ContributionRow, contributionTable } from './tables';
import type { BacktestResult, TradeColumns } from './types';

export const SHARE_DECIMALS = 4;

export type TradeMoney = Record<'amount' | 'fee' | 'slippage', ArrayLike<number>>;

/** Spreads the rounding over the parts, none of which goes below zero. */
function addingUpTo(total: number, parts: number[], decimals: number): number[] {
  const plain = parts.map((part) => roundTo(part, decimals));
  const over = plain.reduce((a, b) => a + b) > total;
  return roundToTotal(over ? parts.map((part, at) => (plain[at] ? part : 0)) : parts, decimals, total);
}

/** One asset's trades, rounded so that purchases, sales, fees and slippage add up to its row of contributions. */
export function tradeMoneyOf(result: BacktestResult, row: ContributionRow): TradeMoney {
  const own = result.trades[row.asset]!;
  if (result.thawed) return own;
  const decimals = minorUnits(result.currency);
  const amounts = Array.from(own.amount, (amount) => (roundTo(amount, decimals) === 0 ? 0 : amount));
  const purchases = addingUpTo(
    row.purchases,
    amounts.map((amount) => Math.max(amount, 0)),
    decimals,
  );
  const sales = addingUpTo(
    row.sales,
    amounts.map((amount) => Math.max(-amount, 0)),
    decimals,
  );
  const amount = purchases.map((bought, step) => bought - sales[step]!);
  const listed = (costs: Float64Array): number[] => amount.map((traded, step) => traded && costs[step]!);
  return {
    amount,
    fee: addingUpTo(row.fees, listed(own.fee), decimals),
    slippage: addingUpTo(row.slippage, listed(own.slippage), decimals),
  };
}

/** The contribution rows in the order of the result's assets. */
export function rowsByAsset(result: BacktestResult): ContributionRow[] {
  return contributionTable(result).rows.sort((a, b) => a.asset - b.asset);
}

const known = new WeakMap<TradeColumns[], TradeMoney[]>();

/** Rounding one trade takes all of them, and inspecting a chart asks again for each day. */
function tradeMoney(result: BacktestResult): TradeMoney[] {
  if (!known.has(result.trades))
    known.set(
      result.trades,
      rowsByAsset(result).map((row) => tradeMoneyOf(result, row)),
    );
  return known.get(result.trades)!;
}

export interface RoundedTrade {
  /** An index into `days`. */
  day: number;
  symbol: string;
  side: 'buy' | 'sell';
  reason: 'start' | 'rebalance' | 'deposit' | 'withdrawal';
  quantity: number;
  fill: number;
  amount: number;
  fee: number;
  slippage: number;
}

/** Sells first, as they fund the buys. A trade of less than a minor unit is left out. */
export function tradesAt(result: BacktestResult, step: number): RoundedTrade[] {
  const { day, rebalances, cashOut } = result.steps[step]!;
  const reason = step === 0 ? 'start' : rebalances ? 'rebalance' : cashOut > 0 ? 'withdrawal' : 'deposit';
  const sells: RoundedTrade[] = [];
  const buys: RoundedTrade[] = [];
  tradeMoney(result).forEach((money, asset) => {
    const { quantity, fill } = result.trades[asset]!;
    const amount = money.amount[step]!;
    if (amount === 0) return;
    (amount < 0 ? sells : buys).push({
      day,
      symbol: result.assets[asset]!.symbol,
      side: amount < 0 ? 'sell' : 'buy',
      reason,
      quantity: Math.abs(roundTo(quantity[step]!, SHARE_DECIMALS)),
      fill: roundTo(fill[step]!, SHARE_DECIMALS),
      amount: Math.abs(amount),
      fee: money.fee[step]!,
      slippage: money.slippage[step]!,
    });
  });
  return [...sells, ...buys];
}

export function allTrades(result: BacktestResult): RoundedTrade[] {
  return result.steps.flatMap((_, step) => tradesAt(result, step));
}

export function tradeCount(result: BacktestResult): number {
  return tradeMoney(result).reduce(
    (count, { amount }) => count + Array.from(amount).filter(Boolean).length,
    0,
  );
}
