import { type BacktestParams, REBALANCE_PERIODS } from '../records/backtestParams';
import { returnsByYear, tradingMonths } from '../returns/calendarReturns';
import { datedFall, deepestFalls, returnOver } from '../returns/growth';
import { moneyWeightedReturn, periodsPerYear, returnsOf, riskOf } from '../returns/measures';
import { eachSliced, type Sliced, within } from '../slices';
import { standingOn, totalTurnover, tradesOf } from './contributions';
import { MAX_VALUE } from './limits';
import { follow, type Path, periodRow, roomFor, rowUnder } from './paths';
import { type Histories, type PreparedRun, prepareRun } from './prepare';
import { monthNumber, scheduleOf } from './schedule';
import { costRatesOf, endingOf, NO_COSTS, simulate } from './simulate';
import { byTrack } from './tracks';
import type { BacktestProblem, BacktestResult, Metrics, Standing } from './types';
import { averageWeights } from './valuation';

export type BacktestOutcome =
  { ok: true; result: BacktestResult; prepared: PreparedRun } | { ok: false; problem: BacktestProblem };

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

function* buildResult(params: BacktestParams, prepared: PreparedRun): Sliced<BacktestResult> {
  const { days, assets: prices, benchmark, symbols, weights, carried, currency, priceOnly } = prepared;
  const months = tradingMonths(days);
  const lastDay = days.length - 1;
  const periods = periodsPerYear(days, months);
  const basket = { prices, weights };
  const rates = costRatesOf(params);
  const stretch = { days, months, lastDay };
  const portfolio = follow(basket, stretch, params, params.rebalancePeriod, rates);
  yield 0.2;
  const buyAndHold = follow(basket, stretch, params, 'none', NO_COSTS);
  yield 0.4;
  const room = roomFor(days);
  const heldWeights = averageWeights(prices, portfolio.simulation, portfolio.values, room.values);
  const periodRows = yield* within(
    0.4,
    0.7,
    eachSliced(
      REBALANCE_PERIODS.filter((rule) => rule !== 'band' || rule === params.rebalancePeriod),
      (rule) =>
        rule === params.rebalancePeriod
          ? periodRow(rule, portfolio)
          : rowUnder(rule, basket, stretch, params, buyAndHold, room),
    ),
  );
  // The benchmark's days are kept, so it is the last to take the room.
  const paths = {
    portfolio,
    buyAndHold,
    benchmark: follow({ prices: [benchmark], weights: [1] }, stretch, params, 'none', NO_COSTS, room),
  };
  const costFree = simulate(basket, scheduleOf(stretch, params, params.rebalancePeriod), NO_COSTS);
  const { steps, shares, paidIn } = portfolio.simulation;
  yield 0.85;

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
    periods: periodRows,
  };
}

export function* runPrepared(params: BacktestParams, prepared: PreparedRun): Sliced<BacktestOutcome> {
  const result = yield* buildResult(params, prepared);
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
export function* runBacktest(
  params: BacktestParams,
  histories: Histories,
  currency: string,
): Sliced<BacktestOutcome> {
  const prepared = prepareRun(params, histories, currency);
  if ('code' in prepared) return { ok: false, problem: prepared };
  yield 0;
  return yield* runPrepared(params, prepared);
}
