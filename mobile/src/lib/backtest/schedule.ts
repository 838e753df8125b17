import type { BacktestParams, RebalancePeriod } from '../records/backtestParams';
import type { TradingMonth } from '../returns/calendarReturns';
import type { Step } from './types';

const MONTHS_IN: Record<RebalancePeriod, number> = { none: Infinity, monthly: 1, quarterly: 3, yearly: 12 };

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
