import type { Day } from '@stock-research/market/day';
import { MONTHS_IN } from '../calendar';
import { countWhile } from '../countWhile';
import { type BacktestPlan, type RebalancePeriod, USUAL_BAND_PCT } from '../records/backtestParams';
import type { TradingMonth } from '../returns/calendarReturns';
import type { Step } from './types';

/** A day on which the calendar calls for trades. */
export interface Appointment extends Step {
  /** The share of that day's value to withdraw, on top of `cashOut`. */
  share: number;
}

export interface Schedule {
  /** The first purchase comes first. */
  appointments: Appointment[];
  lastDay: number;
  /** Drift above this fraction rebalances, at any close. */
  band: number | null;
}

/** The months of a run, which starts on the first trading day of the first. */
export interface Stretch {
  days: readonly Day[];
  months: readonly TradingMonth[];
  lastDay: number;
}

function anniversariesBy(day: Day, start: Day): number {
  return Number(day.slice(0, 4)) - Number(start.slice(0, 4)) - (day.slice(5) < start.slice(5) ? 1 : 0);
}

/** The first purchase, then the first trading day of each period that brings a rebalance or a cash flow. */
export function scheduleOf(
  { days, months, lastDay }: Stretch,
  plan: BacktestPlan,
  rule: RebalancePeriod,
): Schedule {
  const { deposit, withdrawal } = plan;
  const flow = withdrawal ?? deposit;
  const flowMonths = flow ? MONTHS_IN[flow.period] : Infinity;
  const rebalanceMonths = rule === 'none' || rule === 'band' ? Infinity : MONTHS_IN[rule];
  const firstAmount = flow && 'amount' in flow ? Number(flow.amount) : 0;
  const share = flow && 'percent' in flow ? Number(flow.percent) / 100 / (12 / flowMonths) : 0;
  const increase = 1 + Number(plan.yearlyIncreasePct ?? 0) / 100;
  const start = months[0]!.first;

  const appointments = [
    { day: start, cashIn: Number(plan.capital), cashOut: 0, rebalances: false, share: 0 },
  ];
  let before = monthNumber(months[0]!);
  for (const month of months) {
    const now = monthNumber(month);
    const rebalances = Math.floor(now / rebalanceMonths) !== Math.floor(before / rebalanceMonths);
    const flows = Math.floor(now / flowMonths) !== Math.floor(before / flowMonths);
    before = now;
    if (!rebalances && !flows) continue;
    const day = month.first;
    const rise = increase === 1 ? 1 : increase ** anniversariesBy(days[day]!, days[start]!);
    const amount = flows ? firstAmount * rise : 0;
    appointments.push({
      day,
      cashIn: withdrawal ? 0 : amount,
      cashOut: withdrawal ? amount : 0,
      rebalances,
      share: flows ? share : 0,
    });
  }
  return {
    appointments,
    lastDay,
    band: rule === 'band' ? Number(plan.bandPct ?? USUAL_BAND_PCT) / 100 : null,
  };
}

export function monthNumber({ year, month }: TradingMonth): number {
  return year * 12 + month;
}

/** The index of the last step on or before a trading day. */
export function stepOn(steps: readonly Step[], day: number): number {
  return countWhile(steps.length, (step) => steps[step]!.day <= day) - 1;
}
