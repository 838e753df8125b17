import { addDays, type Day, weekdaysBetween } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import type { BacktestParams } from '../../records/backtestParams';
import { finish } from '../../slices';
import { runBacktest } from '../run';
import { withSideStudies } from '../sideStudies';
import type { BacktestProblem, BacktestResult } from '../types';

export function weekdays(count: number, from: Day = '2020-01-01'): Day[] {
  const days: Day[] = [];
  for (let day = from; days.length < count; day = addDays(day, 1)) {
    if (weekdaysBetween(addDays(day, -1), day) === 1) days.push(day);
  }
  return days;
}

export function historyOf(
  symbol: string,
  dates: Day[],
  priceOn: (day: Day, index: number) => number = () => 100,
): History {
  const close = dates.map(priceOn);
  return { symbol, currency: 'USD', dates, close, adjClose: close, splits: null, dividends: null };
}

/** A random walk with about 1.4% of daily movement. */
export function wanderingHistory(symbol: string, dates: Day[], seed: number): History {
  let state = (Math.abs(seed) % 2147483646) + 1;
  let price = 20 + (state % 200);
  return historyOf(symbol, dates, () => {
    state = (state * 48271) % 2147483647;
    return (price *= 1.0004 + (state / 2147483647 - 0.5) * 0.05);
  });
}

/** Equal weights over the first history's days, with no costs, no rebalancing and that history as the benchmark. */
export function paramsFor(histories: History[], overrides: Partial<BacktestParams> = {}): BacktestParams {
  const { symbol, dates } = histories[0]!;
  return {
    assets: histories.map((history) => ({ symbol: history.symbol, weightPct: '10' })),
    startDate: dates[0]!,
    endDate: dates[dates.length - 1]!,
    capital: '1000',
    benchmark: symbol,
    feePct: '0',
    slippageBps: '0',
    rebalancePeriod: 'none',
    deposit: null,
    ...overrides,
  };
}

export const bySymbol = (histories: History[]) =>
  new Map(histories.map((history) => [history.symbol, history]));

export function resultOf(histories: History[], overrides?: Partial<BacktestParams>): BacktestResult {
  const outcome = finish(runBacktest(paramsFor(histories, overrides), bySymbol(histories), 'USD'));
  if (!outcome.ok) throw new Error(JSON.stringify(outcome.problem));
  return withSideStudies(outcome.result, outcome.prepared);
}

export function problemOf(histories: History[], overrides?: Partial<BacktestParams>): BacktestProblem | null {
  const outcome = finish(runBacktest(paramsFor(histories, overrides), bySymbol(histories), 'USD'));
  return outcome.ok ? null : outcome.problem;
}
