import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import type { Day } from '@stock-research/market/day';
import { symbolsNeeded } from '@/lib/backtest/prepare';
import { runBacktest } from '@/lib/backtest/run';
import { effectsOf } from '@/lib/backtest/tables';
import type { BacktestResult } from '@/lib/backtest/types';
import { type BacktestParams, backtestParamsSchema } from '@/lib/records/backtestParams';
import { openDataFolder } from '../backend/src/sources/folder/dataFolder';
import { createFolderSource } from '../backend/src/sources/folder/folderSource';

interface Case {
  name: string;
  inputs: Omit<BacktestParams, 'assets' | 'capital' | 'feePct' | 'slippageBps' | 'deposit'> & {
    assets: Record<string, number>;
    capital: number;
    feePct: number;
    slippageBps: number;
    deposit: { amount: number; period: string } | null;
  };
  expected: Record<string, unknown> & { values?: Record<Day, number> };
}

const RELATIVE_TOLERANCE = 1e-9;
const MONEY_TOLERANCE = 1e-5;
const RATIO_TOLERANCE = 1e-9;

const folder = process.env.REFERENCE_DIR!;
const market = createFolderSource(openDataFolder(path.join(folder, 'market')));
const { cases } = JSON.parse(readFileSync(path.join(folder, 'backtests.json'), 'utf8')) as { cases: Case[] };

function paramsOf({
  assets,
  capital,
  feePct,
  slippageBps,
  deposit,
  ...rest
}: Case['inputs']): BacktestParams {
  return backtestParamsSchema.parse({
    ...rest,
    assets: Object.entries(assets).map(([symbol, weight]) => ({ symbol, weightPct: String(weight) })),
    capital: String(capital),
    feePct: String(feePct),
    slippageBps: String(slippageBps),
    deposit: deposit && { amount: String(deposit.amount), period: deposit.period },
  });
}

function moneyFields(result: BacktestResult, days: Day[]): Record<string, unknown> {
  const byAsset = (key: 'contribution' | 'fees' | 'slippage'): Record<string, number> =>
    Object.fromEntries(result.assets.map((asset) => [asset.symbol, asset[key]]));
  return {
    finalValue: result.metrics.portfolio.finalValue,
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

function otherFields({ days, metrics, drawdowns, years }: BacktestResult): Record<string, unknown> {
  return {
    ...metrics.portfolio,
    tradingDays: days.length,
    maxDrawdownDate: drawdowns[0]?.trough ?? days[0],
    yearlyReturns: Object.fromEntries(years.map(({ year, returns }) => [year, returns.portfolio])),
  };
}

function assertMatches(actual: unknown, expected: unknown, tolerance: number, field: string): void {
  if (typeof expected === 'number' && typeof actual === 'number') {
    const allowed = Math.max(tolerance, RELATIVE_TOLERANCE * Math.abs(expected));
    assert.ok(Math.abs(actual - expected) <= allowed, `${field} is ${actual}, not ${expected}`);
  } else if (expected && actual && typeof expected === 'object') {
    assert.deepEqual(Object.keys(actual).sort(), Object.keys(expected).sort(), field);
    for (const [key, value] of Object.entries(expected)) {
      assertMatches((actual as Record<string, unknown>)[key], value, tolerance, `${field}.${key}`);
    }
  } else {
    assert.equal(actual, expected, `${field} is ${actual}, not ${expected}`);
  }
}

for (const { name, inputs, expected } of cases) {
  test(name, async () => {
    const params = paramsOf(inputs);
    const loaded = await Promise.all(symbolsNeeded(params).map((symbol) => market.history({ symbol })));
    const histories = new Map(loaded.map((history) => [history.symbol, history]));
    const outcome = runBacktest(params, histories, loaded[0]!.currency);
    if (!outcome.ok) assert.fail(`Refused: ${JSON.stringify(outcome.problem)}`);

    const money = moneyFields(outcome.result, Object.keys(expected.values ?? {}));
    const others = otherFields(outcome.result);
    for (const [field, value] of Object.entries(expected)) {
      if (field in money) assertMatches(money[field], value, MONEY_TOLERANCE, field);
      else assertMatches(others[field], value, RATIO_TOLERANCE, field);
    }
  });
}
