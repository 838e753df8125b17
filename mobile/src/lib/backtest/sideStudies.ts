import { tradingMonths } from '../returns/calendarReturns';
import { correlationOf } from './correlation';
import { follow, periodRow } from './paths';
import type { PreparedRun } from './prepare';
import { costRatesOf } from './simulate';
import type { BacktestResult } from './types';

/** Adds what only the Assets and Effects parts and a report show: the assets' correlation, and the plan under a band. */
export function withSideStudies(
  result: BacktestResult,
  { days, assets: prices, weights }: PreparedRun,
): BacktestResult {
  const { params, periods } = result;
  const stretch = { days, months: tradingMonths(days), lastDay: days.length - 1 };
  const banded =
    params.rebalancePeriod === 'band'
      ? []
      : [periodRow('band', follow({ prices, weights }, stretch, params, 'band', costRatesOf(params)))];
  return { ...result, periods: [...periods, ...banded], correlation: correlationOf(prices, stretch.months) };
}
