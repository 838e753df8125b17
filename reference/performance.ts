import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import type { Day } from '@stock-research/market/day';
import { replay } from '@/lib/ledger';
import { accepted } from '@/lib/ledger/testing/build';
import { contributionsIn } from '@/lib/performance/contributions';
import { type Course, paidIn, portfolioCourse } from '@/lib/performance/course';
import { dailyDrift } from '@/lib/performance/dailyDrift';
import type { DailyValues } from '@/lib/performance/dailyValues';
import { windowOf } from '@/lib/performance/periods';
import { allIn, sameMoney, type Version } from '@/lib/performance/sameMoney';
import { dailyOf } from '@/lib/performance/testing/account';
import { transactionSchema } from '@/lib/records/transaction';
import { symbolOf } from '@/lib/records/transactionTypes';
import { openDataFolder } from '../backend/src/sources/folder/dataFolder';
import { createFolderSource } from '../backend/src/sources/folder/folderSource';
import { assertMatches, MONEY_TOLERANCE, RATIO_TOLERANCE } from './closeEnough';

type Fields = Record<string, unknown>;

interface Case {
  name: string;
  benchmark: string;
  transactions: object[];
  targets: { since: Day; weights: Record<string, number> }[];
  periods: { start: Day; end: Day; expected: Fields }[];
}

const RATIOS = ['timeWeighted', 'maxDrawdown', 'totalReturn', 'endDrift', 'maxDrift'];

const folder = process.env.REFERENCE_DIR!;
const market = createFolderSource(openDataFolder(path.join(folder, 'market')));
const { cases } = JSON.parse(readFileSync(path.join(folder, 'performance.json'), 'utf8')) as {
  cases: Case[];
};

async function dailyValuesOf({ transactions, benchmark, targets, periods }: Case): Promise<DailyValues> {
  const rows = transactions.map((tx, seq) => transactionSchema.parse({ ...tx, seq }));
  const named = [
    benchmark,
    ...rows.flatMap((tx) => symbolOf(tx) ?? []),
    ...targets.flatMap(({ weights }) => Object.keys(weights)),
  ];
  const histories = await Promise.all([...new Set(named)].map((symbol) => market.history({ symbol })));
  const lastDay = periods
    .map(({ end }) => end)
    .sort()
    .at(-1)!;
  return dailyOf(accepted(replay(rows, histories[0]!.currency)), lastDay, histories);
}

const returnOf = ({ growth }: Course): number | null => growth && growth.index.at(-1)! - 1;

function withoutZeros(amounts: Iterable<readonly [string, number | null]>): Fields {
  return Object.fromEntries([...amounts].filter(([, amount]) => amount === null || Math.abs(amount) > 1e-7));
}

function resultsOf(daily: DailyValues, { benchmark, targets }: Case, from: Day, to: Day): Fields {
  const versions = targets.map(({ since, weights }): Version => ({
    since,
    items: Object.entries(weights).map(([symbol, weight]) => ({ symbol, weightPct: String(weight) })),
  }));
  const window = windowOf(daily, { from, to })!;
  const own = portfolioCourse(daily, window);
  const inBenchmark = sameMoney(daily, window, own, allIn(benchmark));
  const onTarget = sameMoney(daily, window, own, versions);
  const drift = dailyDrift(daily, versions).subarray(window.first, window.last + 1);
  const { deposits, withdrawals } = paidIn(window);
  return {
    ...own,
    paidIn: deposits - withdrawals,
    timeWeighted: returnOf(own),
    maxDrawdown: own.growth?.maxDrawdown,
    contribution: withoutZeros(
      contributionsIn(daily, window).map(({ symbol, amount }) => [symbol ?? 'cash', amount]),
    ),
    benchmark: { totalReturn: returnOf(inBenchmark), gain: inBenchmark.gain },
    target: {
      totalReturn: returnOf(onTarget),
      gain: onTarget.gain,
      contribution: withoutZeros(onTarget.contributions ?? []),
      endDrift: drift.at(-1),
      maxDrift: drift.reduce((most, one) => (one > most ? one : most), 0),
    },
  };
}

function assertFields(actual: Fields, expected: Fields, prefix = ''): void {
  for (const [field, value] of Object.entries(expected)) {
    if (field === 'benchmark' || field === 'target')
      assertFields(actual[field] as Fields, value as Fields, `${field}.`);
    else
      assertMatches(
        actual[field],
        value,
        RATIOS.includes(field) ? RATIO_TOLERANCE : MONEY_TOLERANCE,
        prefix + field,
      );
  }
}

for (const one of cases) {
  assert.ok(one.periods.length > 0, `${one.name} has no period`);
  for (const { start, end, expected } of one.periods) {
    test(`${one.name}, ${start} to ${end}`, async () => {
      assertFields(resultsOf(await dailyValuesOf(one), one, start, end), expected);
    });
  }
}
