import { type Day, indexOnOrBefore } from '@stock-research/market/day';
import type { BacktestParams, RebalancePeriod } from '../records/backtestParams';
import type { Step } from './types';

/** The trading days of one calendar month, as indexes. */
export interface TradingMonth {
  year: number;
  /** January is 0. */
  month: number;
  first: number;
  last: number;
}

const MONTHS_IN: Record<RebalancePeriod, number> = { none: Infinity, monthly: 1, quarterly: 3, yearly: 12 };

export function tradingMonths(days: readonly Day[]): TradingMonth[] {
  const months: TradingMonth[] = [];
  for (let first = 0; first < days.length;) {
    const day = days[first]!;
    const last = indexOnOrBefore(days, `${day.slice(0, 8)}31`);
    months.push({ year: Number(day.slice(0, 4)), month: Number(day.slice(5, 7)) - 1, first, last });
    first = last + 1;
  }
  return months;
}

function periodNumber({ year, month }: TradingMonth, period: RebalancePeriod): number {
  return Math.floor((year * 12 + month) / MONTHS_IN[period]);
}

/** The first purchase, then the first trading day of each period that brings a rebalance or a deposit. */
export function scheduleSteps(
  months: readonly TradingMonth[],
  { capital, deposit }: BacktestParams,
  rebalancePeriod: RebalancePeriod,
): Step[] {
  const steps: Step[] = [{ day: 0, cashIn: Number(capital), rebalances: false }];
  for (let index = 1; index < months.length; index++) {
    const opens = (period: RebalancePeriod): boolean =>
      periodNumber(months[index]!, period) !== periodNumber(months[index - 1]!, period);
    const rebalances = opens(rebalancePeriod);
    const cashIn = deposit && opens(deposit.period) ? Number(deposit.amount) : 0;
    if (rebalances || cashIn > 0) steps.push({ day: months[index]!.first, cashIn, rebalances });
  }
  return steps;
}

/** The index of the last step on or before a trading day. */
export function stepOn(steps: readonly Step[], day: number): number {
  return steps.findLastIndex((step) => step.day <= day);
}
