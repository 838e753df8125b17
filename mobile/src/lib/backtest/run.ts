import type { Day } from '@stock-research/market/day';
import { type BacktestParams, REBALANCE_PERIODS, type RebalancePeriod } from '../records/backtestParams';
import { returnsByYear, tradingMonths } from '../returns/calendarReturns';
import { datedFall, deepestFalls, type Growth, growthOf, returnOver } from '../returns/growth';
import { moneyWeightedReturn, periodsPerYear, returnsOf, riskOf } from '../returns/measures';
import { standingOn, totalTurnover, tradesOf } from './contributions';
import { correlationOf } from './correlation';
import { MAX_VALUE } from './limits';
import { type Histories, type PreparedRun, prepareRun } from './prepare';
import { monthNumber, scheduleOf } from './schedule';
import {
  type Basket,
  type CostRates,
  costRatesOf,
  endingOf,
  NO_COSTS,
  simulate,
  type Simulation,
} from './simulate';
import { byTrack } from './tracks';
import type { BacktestProblem, BacktestResult, Metrics, Standing } from './types';
import { averageWeights, dailyValues } from './valuation';

export type BacktestOutcome =
  { ok: true; result: BacktestResult; prepared: PreparedRun } | { ok: false; problem: BacktestProblem };

interface Path {
  simulation: Simulation;
  values: Float64Array;
  growth: Growth;
  /** Up to the day on which the money ran out, where returns and risk end. */
  days: readonly Day[];
}

function follow(basket: Basket, days: readonly Day[], simulation: Simulation): Path {
  const values = dailyValues(basket.prices, simulation);
  const { ranOut, steps } = simulation;
  return {
    simulation,
    values,
    growth: growthOf(values, steps),
    days: ranOut === null ? days : days.slice(0, ranOut + 1),
  };
}

function metricsOf({ simulation, growth, days }: Path, periods: number, riskFree: number): Metrics {
  const returns = returnsOf(growth, days);
  return {
    ...endingOf(simulation, days),
    ...returns,
    moneyWeightedReturn:
      returns.cagr === null ? null : moneyWeightedReturn(days, simulation.steps, simulation.finalValue),
    ...riskOf({ index: growth.index.subarray(0, days.length) }, periods, riskFree),
    maxDrawdown: growth.maxDrawdown,
  };
}

function buildResult(params: BacktestParams, prepared: PreparedRun): BacktestResult {
  const { days, assets: prices, benchmark, symbols, weights, carried, currency, priceOnly } = prepared;
  const months = tradingMonths(days);
  const lastDay = days.length - 1;
  const periods = periodsPerYear(days, months);
  const basket = { prices, weights };
  const rates = costRatesOf(params);
  const run = (held: Basket, rule: RebalancePeriod, costs: CostRates): Simulation =>
    simulate(held, scheduleOf({ days, months, lastDay }, params, rule), costs);
  const path = (held: Basket, rule: RebalancePeriod, costs: CostRates): Path =>
    follow(held, days, run(held, rule, costs));

  const portfolio = path(basket, params.rebalancePeriod, rates);
  const paths = {
    portfolio,
    buyAndHold: path(basket, 'none', NO_COSTS),
    benchmark: path({ prices: [benchmark], weights: [1] }, 'none', NO_COSTS),
  };
  const costFree = run(basket, params.rebalancePeriod, NO_COSTS);
  const { steps, shares, paidIn } = portfolio.simulation;

  const heldWeights = averageWeights(prices, portfolio.simulation, portfolio.values);
  const traded = prices.map((_, asset) => tradesOf(asset, prices, portfolio.simulation, rates));
  const trades = traded.map(({ columns }) => columns);
  const daily = {
    values: byTrack((track) => paths[track].values),
    unitValues: prices,
    units: shares,
    steps,
    trades,
  };
  const standing = (day: number): Standing => standingOn(daily, day);
  const { contributions } = standing(lastDay);
  const lastMonth = monthNumber(months.findLast(({ first }) => first < portfolio.days.length)!);
  const episodes = deepestFalls(portfolio.growth);

  return {
    ...daily,
    params,
    days,
    carried: carried.map(({ symbol, on }) => ({ symbol, days: on.length })),
    currency,
    priceOnly,
    drawdown: byTrack((track) => paths[track].growth.drawdown),
    paidIn,
    costFreeFinal: costFree.finalValue,
    costFreeWithdrawn: costFree.withdrawn,
    turnover: totalTurnover(steps, trades, portfolio.values),
    metrics: byTrack((track) => metricsOf(paths[track], periods, Number(params.riskFreePct ?? 0) / 100)),
    assets: symbols.map((symbol, asset) => ({
      symbol,
      weight: weights[asset]!,
      averageWeight: heldWeights[asset]!,
      ownReturn: prices[asset]![lastDay]! / prices[asset]![0]! - 1,
      contribution: contributions[asset]!,
      ...traded[asset]!.totals,
    })),
    correlation: correlationOf(prices, months),
    years: returnsByYear(portfolio.growth, days, months).map(({ year, partial, first, last, months }) => ({
      year,
      partial,
      months: months.map((rate, month) => (year * 12 + month > lastMonth ? null : rate)),
      returns: byTrack((track) =>
        first < paths[track].days.length ? returnOver(paths[track].growth, first, last) : null,
      ),
      atEnd: standing(last),
    })),
    drawdowns: episodes.map((episode) => datedFall(episode, days)),
    worstDrawdown: episodes[0]
      ? { atPeak: standing(episodes[0].peak), atTrough: standing(episodes[0].trough) }
      : null,
    periods: REBALANCE_PERIODS.map((period) => {
      const { simulation, growth, days } =
        period === params.rebalancePeriod ? portfolio : path(basket, period, rates);
      const { maxDrawdown } = growth;
      return {
        period,
        ...endingOf(simulation, days),
        costsPaid: simulation.costsPaid,
        maxDrawdown,
        ...returnsOf(growth, days),
      };
    }),
  };
}

export function runPrepared(params: BacktestParams, prepared: PreparedRun): BacktestOutcome {
  const result = buildResult(params, prepared);
  if (
    Object.values(result.metrics).some(({ finalValue, withdrawn }) => !(finalValue + withdrawn < MAX_VALUE))
  ) {
    return { ok: false, problem: { code: 'tooLarge' } };
  }
  // Where buying a deposit costs more than the portfolio was worth, returns fall below −100% and mean nothing.
  if (result.periods.some(({ maxDrawdown }) => maxDrawdown <= -1)) {
    return { ok: false, problem: { code: 'depositCostsTooHigh' } };
  }
  return { ok: true, result, prepared };
}

/** The whole backtest, from full price histories. `currency` is the one that every symbol must be quoted in. */
export function runBacktest(params: BacktestParams, histories: Histories, currency: string): BacktestOutcome {
  const prepared = prepareRun(params, histories, currency);
  return 'code' in prepared ? { ok: false, problem: prepared } : runPrepared(params, prepared);
}
