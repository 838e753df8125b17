import fc from 'fast-check';
import { decodeBacktest, encodeBacktest } from './frozen';
import { allTrades, contributionsOn, inspectDay } from './roundedFigures';
import { contributionsByYear, contributionTable, effectsTable } from './tables';
import { anySetup, SEEDED } from './testing/arbitrary';
import { resultOf, wanderingHistory, weekdays } from './testing/market';
import type { BacktestResult } from './types';

function everythingShown(result: BacktestResult): string {
  const { values, drawdown, assetValues, trades, ...summary } = result;
  const lengths = [...Object.values(values), ...Object.values(drawdown), ...assetValues, trades].map(
    (list) => list.length,
  );
  return JSON.stringify([
    lengths,
    Object.entries(summary).sort(),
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
    const thawed = decodeBacktest(JSON.parse(JSON.stringify(encodeBacktest(result))))!;
    expect(JSON.parse(everythingShown(thawed))).toEqual(JSON.parse(everythingShown(result)));
  });
  fc.assert(property, { ...SEEDED, numRuns: 20 });
});

test('ten assets over thirty years take under 150,000 characters', () => {
  const costs = { capital: '10000', feePct: '0.1', slippageBps: '5', rebalancePeriod: 'monthly' } as const;
  expect(encodeBacktest(resultOf(wandering(10, 30 * 252), costs)).length).toBeLessThan(150_000);
});

test('damaged text is refused, never misread', () => {
  const text = encodeBacktest(resultOf(wandering(2, 60), { feePct: '1', rebalancePeriod: 'monthly' }));
  for (let at = 0; at < text.length; at += 7) {
    const changed = text.slice(0, at) + String.fromCharCode(text.charCodeAt(at) ^ 1) + text.slice(at + 1);
    expect(decodeBacktest(changed)).toBeNull();
    expect(decodeBacktest(text.slice(0, at))).toBeNull();
  }
  expect(['0', '0 ', '{}'].map(decodeBacktest)).toEqual([null, null, null]);
});

test('a well-formed text whose parts disagree is refused', () => {
  const result = resultOf(wandering(2, 60));
  expect(decodeBacktest(encodeBacktest({ ...result, assets: result.assets.slice(1) }))).toBeNull();
  expect(decodeBacktest(encodeBacktest({ ...result, days: result.days.slice(1) }))).toBeNull();
});
