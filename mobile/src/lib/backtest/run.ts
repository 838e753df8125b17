import type { Day } from '@stock-research/market/day';
import { type BacktestParams, REBALANCE_PERIODS, type RebalancePeriod } from '../records/backtestParams';
import { returnsByYear, tradingMonths } from '../returns/calendarReturns';
import { datedFall, deepestFalls, type Growth, growthOf, returnOver } from '../returns/growth';
import { moneyWeightedReturn, periodsPerYear, returnsOf, riskOf } from '../returns/measures';
import { paidInBy, standingOn, totalTurnover, tradesOf } from './contributions';
import { MAX_VALUE } from './limits';
import { type Histories, type PreparedRun, prepareRun, symbolsNeeded } from './prepare';
import { scheduleSteps } from './schedule';
import { type Basket, type CostRates, NO_COSTS, simulate, type Simulation } from './simulate';
import { byTrack } from './tracks';
import {
  type BacktestProblem,
  type BacktestResult,
  type Metrics,
  type Standing,
  type Step,
  TRACKS,
} from './types';
import { dailyValues, holdingOf } from './valuation';

export type BacktestOutcome = { ok: true; result: BacktestResult } | { ok: false; problem: BacktestProblem };

interface Path {
  simulation: Simulation;
  values: Float64Array;
  growth: Growth;
}

function follow(basket: Basket, steps: Step[], rates: CostRates): Path {
  const simulation = simulate(basket, steps, rates);
  const values = dailyValues(basket.prices, simulation);
  return { simulation, values, growth: growthOf(values, steps) };
}

/** Without rebalancing, costs take the same share of every purchase, so the path is buy-and-hold scaled down. */
function holdWithCosts(basket: Basket, buyAndHold: Path, rates: CostRates): Path {
  const simulation = simulate(basket, buyAndHold.simulation.steps, rates);
  const kept = simulation.finalValue / buyAndHold.simulation.finalValue;
  const values = buyAndHold.values.slice();
  for (let day = 0; day < values.length; day++) values[day]! *= kept;
  return { simulation, values, growth: growthOf(values, simulation.steps) };
}

function metricsOf(
  { simulation: { finalValue, steps }, growth }: Path,
  days: readonly Day[],
  periods: number,
): Metrics {
  const returns = returnsOf(growth, days);
  const byMoney = returns.cagr === null ? null : moneyWeightedReturn(days, steps, finalValue);
  return {
    finalValue,
    ...returns,
    moneyWeightedReturn: byMoney,
    ...riskOf(growth, periods),
    maxDrawdown: growth.maxDrawdown,
  };
}

function buildResult(
  params: BacktestParams,
  { days, assets: prices, benchmark, symbols, weights, carried }: PreparedRun,
): Omit<BacktestResult, 'currency' | 'priceOnly'> {
  const months = tradingMonths(days);
  const periods = periodsPerYear(days, months);
  const basket = { prices, weights };
  const rates = { fee: Number(params.feePct) / 100, slippage: Number(params.slippageBps) / 10_000 };
  // A single asset is always at its weight, so there is nothing to rebalance.
  const inEffect = (period: RebalancePeriod): RebalancePeriod => (symbols.length > 1 ? period : 'none');
  const stepsFor = (period: RebalancePeriod): Step[] => scheduleSteps(months, params, inEffect(period));

  const steps = stepsFor(params.rebalancePeriod);
  const paths = {
    portfolio: follow(basket, steps, rates),
    buyAndHold: follow(basket, stepsFor('none'), NO_COSTS),
    benchmark: follow({ prices: [benchmark], weights: [1] }, stepsFor('none'), NO_COSTS),
  };
  const { portfolio } = paths;

  function pathUnder(period: RebalancePeriod): Path {
    if (inEffect(period) === inEffect(params.rebalancePeriod)) return portfolio;
    return period === 'none'
      ? holdWithCosts(basket, paths.buyAndHold, rates)
      : follow(basket, stepsFor(period), rates);
  }

  const holdings = prices.map((_, asset) => holdingOf(asset, prices, portfolio.simulation, portfolio.values));
  const assetValues = holdings.map(({ values }) => values);
  const traded = prices.map((_, asset) => tradesOf(asset, prices, portfolio.simulation, rates));
  const trades = traded.map(({ columns }) => columns);
  const daily = { values: byTrack((track) => paths[track].values), assetValues, steps, trades };
  const standing = (day: number): Standing => standingOn(daily, day);
  const lastDay = days.length - 1;
  const { contributions } = standing(lastDay);
  const episodes = deepestFalls(portfolio.growth);

  return {
    ...daily,
    params,
    days,
    carried,
    drawdown: byTrack((track) => paths[track].growth.drawdown),
    paidIn: paidInBy(steps, steps.length - 1),
    costFreeFinal: simulate(basket, steps, NO_COSTS).finalValue,
    turnover: totalTurnover(steps, trades, portfolio.values),
    metrics: byTrack((track) => metricsOf(paths[track], days, periods)),
    assets: symbols.map((symbol, asset) => ({
      symbol,
      weight: weights[asset]!,
      averageWeight: holdings[asset]!.averageWeight,
      ownReturn: prices[asset]![lastDay]! / prices[asset]![0]! - 1,
      contribution: contributions[asset]!,
      ...traded[asset]!.totals,
    })),
    years: returnsByYear(portfolio.growth, days, months).map(({ first, last, rate: _, ...year }) => ({
      ...year,
      returns: byTrack((track) => returnOver(paths[track].growth, first, last)),
      atEnd: standing(last),
    })),
    drawdowns: episodes.map((episode) => datedFall(episode, days)),
    worstDrawdown: episodes[0]
      ? { atPeak: standing(episodes[0].peak), atTrough: standing(episodes[0].trough) }
      : null,
    periods: REBALANCE_PERIODS.map((period) => {
      const { simulation, growth } = pathUnder(period);
      const { finalValue, costsPaid } = simulation;
      return { period, finalValue, costsPaid, maxDrawdown: growth.maxDrawdown, ...returnsOf(growth, days) };
    }),
  };
}

/** The whole backtest, from full price histories. `currency` is the one that every symbol must be quoted in. */
export function runBacktest(params: BacktestParams, histories: Histories, currency: string): BacktestOutcome {
  const prepared = prepareRun(params, histories, currency);
  if ('code' in prepared) return { ok: false, problem: prepared };

  const result = buildResult(params, prepared);
  if (TRACKS.some((track) => !(result.metrics[track].finalValue < MAX_VALUE))) {
    return { ok: false, problem: { code: 'tooLarge' } };
  }
  // Where buying a deposit costs more than the portfolio was worth, returns fall below −100% and mean nothing.
  if (result.periods.some(({ maxDrawdown }) => maxDrawdown <= -1)) {
    return { ok: false, problem: { code: 'depositCostsTooHigh' } };
  }
  const priceOnly = symbolsNeeded(params).filter((symbol) => histories.get(symbol)!.adjClose === null);
  return { ok: true, result: { ...result, currency, priceOnly } };
}
