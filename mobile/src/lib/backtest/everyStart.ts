import { type Day, indexOnOrBefore } from '@stock-research/market/day';
import { minorUnits } from '../currencies';
import type { BacktestParams, BacktestPlan } from '../records/backtestParams';
import { tradingMonths } from '../returns/calendarReturns';
import { roundTo } from '../rounding';
import { eachSliced, type Sliced } from '../slices';
import type { PreparedRun } from './prepare';
import { type BacktestOutcome, runPrepared } from './run';
import { monthNumber, scheduleOf } from './schedule';
import { costRatesOf, endingOf, NO_COSTS, simulate, type Simulation } from './simulate';
import type { DayRange, EveryStart, Start } from './types';

const USUAL_YEARS = [10, 5, 3, 1];

/** The most whole years that fit after the range's first new month. */
export function mostStartYears(days: readonly Day[]): number {
  const months = tradingMonths(days);
  return months[1] ? Math.floor((monthNumber(months.at(-1)!) - monthNumber(months[1])) / 12) : 0;
}

/** A length that leaves at least a year of starts where the range allows; null where none fits. */
export function usualStartYears(days: readonly Day[]): number | null {
  const most = mostStartYears(days);
  return most === 0 ? null : (USUAL_YEARS.find((years) => years < most) ?? 1);
}

const profitOfRun = ({ finalValue, withdrawn, paidIn }: Simulation): number =>
  finalValue + withdrawn - paidIn;

/** The whole plan from the first trading day of each new month, to that of the same month `years` later. */
export function* everyStartOf(plan: BacktestPlan, prepared: PreparedRun, years: number): Sliced<EveryStart> {
  const { days, assets: prices, weights } = prepared;
  const benchmark = { prices: [prepared.benchmark], weights: [1] };
  const rates = costRatesOf(plan);
  const months = tradingMonths(days);
  const positions = new Map(months.map((month, at) => [monthNumber(month), at]));
  const windows = months.flatMap((month, first) => {
    const last = positions.get(monthNumber(month) + 12 * years);
    return first > 0 && last ? { first, last } : [];
  });

  const starts = yield* eachSliced(windows, ({ first, last }): Start => {
    const stretch = { days, months: months.slice(first, last + 1), lastDay: months[last]!.first };
    const run = simulate({ prices, weights }, scheduleOf(stretch, plan, plan.rebalancePeriod), rates);
    return {
      startDate: days[months[first]!.first]!,
      endDate: days[stretch.lastDay]!,
      ...endingOf(run, days),
      profit: profitOfRun(run),
      benchmarkProfit: profitOfRun(simulate(benchmark, scheduleOf(stretch, plan, 'none'), NO_COSTS)),
    };
  });
  return { years, starts };
}

export interface StartSummary {
  worst: Start;
  /** The middle final value, or the mean of the two in the middle. */
  median: number;
  /** The start in the middle, or the lower of the two. */
  middle: Start;
  best: Start;
  ranOut: number;
  beatBenchmark: number;
}

/** By final value; among those that ran out, the one that paid out least is the worst. */
export function summariseStarts({ starts }: EveryStart, currency: string): StartSummary {
  const ranked = [...starts].sort((a, b) => a.finalValue - b.finalValue || a.profit - b.profit);
  const middle = ranked[(ranked.length - 1) >> 1]!;
  return {
    worst: ranked[0]!,
    median: (middle.finalValue + ranked[ranked.length >> 1]!.finalValue) / 2,
    middle,
    best: ranked.at(-1)!,
    ranOut: starts.filter(({ ranOutOn }) => ranOutOn !== null).length,
    beatBenchmark: starts.filter(
      (start) => roundTo(start.profit - start.benchmarkProfit, minorUnits(currency)) > 0,
    ).length,
  };
}

/** The full results of one start, on the very prices that it was tried on. */
export function runStart(
  params: BacktestParams,
  prepared: PreparedRun,
  { startDate, endDate }: DayRange,
): Sliced<BacktestOutcome> {
  const from = indexOnOrBefore(prepared.days, startDate);
  const until = indexOnOrBefore(prepared.days, endDate) + 1;
  return runPrepared(
    { ...params, startDate, endDate },
    {
      ...prepared,
      days: prepared.days.slice(from, until),
      assets: prepared.assets.map((prices) => prices.slice(from, until)),
      benchmark: prepared.benchmark.slice(from, until),
      carried: prepared.carried
        .map(({ symbol, on }) => ({ symbol, on: on.filter((day) => day >= startDate && day <= endDate) }))
        .filter(({ on }) => on.length > 0),
    },
  );
}
