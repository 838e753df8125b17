import fc from 'fast-check';
import { backtestParamsSchema } from '../records/backtestParams';
import { finish } from '../slices';
import { freezeBacktest, thawBacktest } from './frozen';
import { inspectDay } from './inspectDay';
import { contributionsOn } from './roundedFigures';
import { contributionSheet, dailySheet, tradeSheet } from './sheets';
import { contributionsByYear, contributionTable, effectsTable } from './tables';
import { anySetup, SEEDED } from './testing/arbitrary';
import { resultOf, wanderingHistory, weekdays } from './testing/market';
import version1 from './testing/version1.json';
import { allTrades } from './trades';
import type { BacktestResult } from './types';

const freeze = (result: BacktestResult) => JSON.parse(JSON.stringify(finish(freezeBacktest(result))));
const thaw = (frozen: unknown) => finish(thawBacktest(frozen));
const lines = (rows: string[][]) => rows.map((row) => row.join());

function everythingShown(result: BacktestResult): string {
  const { values, drawdown, unitValues, units, trades, thawed, ...summary } = result;
  const lengths = [...Object.values(values), ...Object.values(drawdown), ...unitValues, units, trades].map(
    (list) => list.length,
  );
  return JSON.stringify([
    lengths,
    summary,
    result.days.map((_, day) => [inspectDay(result, day), contributionsOn(result, day)]),
    allTrades(result),
    contributionTable(result),
    contributionsByYear(result),
    effectsTable(result),
  ]);
}

const wandering = (count: number, days: number) =>
  Array.from({ length: count }, (_, at) => wanderingHistory(`S${at}`, weekdays(days, '1995-01-02'), at + 7));

test('a frozen result shows exactly what the live one did', () => {
  const property = fc.property(anySetup, ({ histories, params }) => {
    const result = resultOf(histories, params);
    const thawed = thaw(freeze(result))!;
    expect(JSON.parse(everythingShown(thawed))).toEqual(JSON.parse(everythingShown(result)));
  });
  fc.assert(property, { ...SEEDED, numRuns: 20 });
});

test('ten assets over thirty years take under 200,000 characters', () => {
  const costs = { capital: '10000', feePct: '0.1', slippageBps: '5', rebalancePeriod: 'monthly' } as const;
  expect(JSON.stringify(freeze(resultOf(wandering(10, 30 * 252), costs))).length).toBeLessThan(200_000);
});

test('a report of version 1 shows what it showed then, and its setup reads as it was', () => {
  const result = thaw(version1.frozen)!;
  expect(effectsTable(result)).toEqual({ ...version1.shown.effects, withdrawn: 0 });
  expect(lines(contributionSheet(result))).toEqual(version1.shown.contributions);
  expect(lines(tradeSheet(result))).toEqual(version1.shown.trades);
  expect(lines(dailySheet(result)).filter((_, day) => day % 90 === 0)).toEqual(version1.shown.days);
  expect(backtestParamsSchema.parse(version1.params)).toEqual(version1.params);
});

test('a report in HUF has the same values whether it was packed in whole units or with decimals', () => {
  const result = resultOf(wandering(2, 60));
  for (const packedAs of ['JPY', 'HUF']) {
    const frozen = freeze({ ...result, currency: packedAs });
    frozen.head.summary.currency = 'HUF';
    expect(thaw(frozen)!.values.portfolio[59]).toBeCloseTo(result.values.portfolio[59]!, -0.5);
  }
});

test('damaged text of version 1 is refused, never misread', () => {
  const text = version1.frozen;
  for (let at = 0; at < text.length; at += 7) {
    const changed = text.slice(0, at) + String.fromCharCode(text.charCodeAt(at) ^ 1) + text.slice(at + 1);
    expect(thaw(changed)).toBeNull();
    expect(thaw(text.slice(0, at))).toBeNull();
  }
  expect(['0', '0 ', '{}'].map(thaw)).toEqual([null, null, null]);
});

test('a well-formed report whose parts disagree is refused', () => {
  const result = resultOf(wandering(2, 60));
  expect(thaw(freeze({ ...result, assets: result.assets.slice(1) }))).toBeNull();
  expect(thaw(freeze({ ...result, days: result.days.slice(1) }))).toBeNull();
});
