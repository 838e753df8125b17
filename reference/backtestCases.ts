import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import type { Day } from '@stock-research/market/day';
import { everyStartOf, summariseStarts } from '@/lib/backtest/everyStart';
import { symbolsNeeded } from '@/lib/backtest/prepare';
import { runBacktest } from '@/lib/backtest/run';
import { withSideStudies } from '@/lib/backtest/sideStudies';
import { effectsOf } from '@/lib/backtest/tables';
import type { BacktestResult, EveryStart } from '@/lib/backtest/types';
import { type BacktestParams, backtestParamsSchema } from '@/lib/records/backtestParams';
import { finish } from '@/lib/slices';
import { openDataFolder } from '../backend/src/sources/folder/dataFolder';
import { createFolderSource } from '../backend/src/sources/folder/folderSource';
import { assertMatches, MONEY_TOLERANCE, RATIO_TOLERANCE } from './closeEnough';

interface Case {
  name: string;
  inputs: Record<string, unknown> & { assets: Record<string, number>; everyStartYears?: number };
  expected: Record<string, unknown> & { values?: Record<Day, number> };
}

const folder = process.env.REFERENCE_DIR!;
const market = createFolderSource(openDataFolder(path.join(folder, 'market')));

/** The files hold numbers where a setup holds decimal text. */
function paramsOf({ assets, ...inputs }: Case['inputs']): BacktestParams {
  const weights = Object.entries(assets).map(([symbol, weightPct]) => ({ symbol, weightPct }));
  const text = JSON.stringify({ ...inputs, assets: weights }, (_, value) =>
    typeof value === 'number' ? String(value) : (value ?? undefined),
  );
  return backtestParamsSchema.parse({ deposit: null, ...JSON.parse(text) });
}

function startFields(everyStart: EveryStart, currency: string): Record<string, unknown> {
  const { worst, median, best, ranOut } = summariseStarts(everyStart, currency);
  return {
    starts: everyStart.starts.length,
    firstStart: everyStart.starts[0]!.startDate,
    ranOut,
    worst: worst.finalValue,
    median,
    best: best.finalValue,
    bestStart: best.startDate,
  };
}

/** Each pair once, in the order of entry. */
function correlations({ params, assets, correlation }: BacktestResult): Record<string, unknown> {
  const symbols = params.assets.map(({ symbol }) => symbol);
  const at = (symbol: string): number => assets.findIndex((asset) => asset.symbol === symbol);
  return Object.fromEntries(
    symbols.flatMap((a, place) =>
      symbols.slice(place + 1).map((b) => [`${a} ${b}`, correlation?.[at(a)]?.[at(b)]]),
    ),
  );
}

function moneyFields(result: BacktestResult, days: Day[]): Record<string, unknown> {
  const byAsset = (key: 'contribution' | 'fees' | 'slippage'): Record<string, number> =>
    Object.fromEntries(result.assets.map((asset) => [asset.symbol, asset[key]]));
  const { finalValue, withdrawn } = result.metrics.portfolio;
  return {
    finalValue,
    withdrawn,
    deposited: result.paidIn - Number(result.params.capital),
    profit: finalValue + withdrawn - result.paidIn,
    everyStart: result.everyStart && startFields(result.everyStart, result.currency),
    buyAndHoldFinal: result.metrics.buyAndHold.finalValue,
    benchmarkFinal: result.metrics.benchmark.finalValue,
    paidIn: result.paidIn,
    values: Object.fromEntries(days.map((day) => [day, result.values.portfolio[result.days.indexOf(day)]])),
    contribution: byAsset('contribution'),
    fees: byAsset('fees'),
    slippage: byAsset('slippage'),
    effects: effectsOf(result),
  };
}

function otherFields(result: BacktestResult): Record<string, unknown> {
  const { days, metrics, drawdowns, years, steps } = result;
  return {
    ...metrics.portfolio,
    rebalances: steps.filter((step) => step.rebalances).length,
    correlation: correlations(result),
    tradingDays: days.length,
    maxDrawdownDate: drawdowns[0]?.trough ?? days[0],
    yearlyReturns: Object.fromEntries(years.map(({ year, returns }) => [year, returns.portfolio])),
  };
}

async function check({ inputs, expected }: Case): Promise<void> {
  const params = paramsOf(inputs);
  const loaded = await Promise.all(symbolsNeeded(params).map((symbol) => market.history({ symbol })));
  const histories = new Map(loaded.map((history) => [history.symbol, history]));
  const outcome = finish(runBacktest(params, histories, loaded[0]!.currency));
  if (!outcome.ok) assert.fail(`Refused: ${JSON.stringify(outcome.problem)}`);
  const years = inputs.everyStartYears;
  const everyStart = years ? finish(everyStartOf(params, outcome.prepared, years)) : undefined;

  const money = moneyFields({ ...outcome.result, everyStart }, Object.keys(expected.values ?? {}));
  const others = otherFields(withSideStudies(outcome.result, outcome.prepared));
  for (const [field, value] of Object.entries(expected)) {
    if (field in money) assertMatches(money[field], value, MONEY_TOLERANCE, field);
    else assertMatches(others[field], value, RATIO_TOLERANCE, field);
  }
}

export function testBacktests(file: string): void {
  const { cases } = JSON.parse(readFileSync(path.join(folder, file), 'utf8')) as { cases: Case[] };
  for (const each of cases) test(each.name, () => check(each));
}
