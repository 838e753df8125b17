import { tradingMonths } from '../returns/calendarReturns';
import { correlationOf } from './correlation';
import { follow, periodRow } from './paths';
import type { PreparedRun } from './prepare';
import { costRatesOf } from './simulate';
import type { BacktestResult } from './types';

// What only the Assets part, the Effects part and a report show is added to a result when they open.

export function withCorrelation(result: BacktestResult, { days, assets }: PreparedRun): BacktestResult {
  return { ...result, correlation: correlationOf(assets, tradingMonths(days)) };
}

/** The same plan under a band, beside the calendar periods. */
export function withBandRow(
  result: BacktestResult,
  { days, assets: prices, weights }: PreparedRun,
): BacktestResult {
  const { params, periods } = result;
  if (params.rebalancePeriod === 'band') return result;
  const stretch = { days, months: tradingMonths(days), lastDay: days.length - 1 };
  const banded = follow({ prices, weights }, stretch, params, 'band', costRatesOf(params));
  return { ...result, periods: [...periods, periodRow('band', banded)] };
}

export function withSideStudies(result: BacktestResult, prepared: PreparedRun): BacktestResult {
  return withBandRow(withCorrelation(result, prepared), prepared);
}
