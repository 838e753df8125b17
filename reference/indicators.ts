import { barAt } from '@stock-research/backend/prices/series';
import { readPriceFile } from '@stock-research/backend/sources/folder/priceFile';
import type { Day } from '@stock-research/market/day';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { indicatorLines } from '@/lib/indicators/indicatorLines';
import type { Series } from '@/lib/indicators/series';
import { INDICATOR_NAMES } from '@/lib/indicators/settings';
import { today } from '@/services/clock';

const TOLERANCE = 1e-6;

interface Cases {
  symbol: string;
  firstDate: Day;
  lastDate: Day;
  /** By a name with its periods, such as `macd(12,26,9)`. */
  expected: Record<string, Series | Record<string, Series>>;
}

const read = (...path: string[]): string =>
  readFileSync(join(process.env.REFERENCE_DIR ?? '', ...path), 'utf8');

const { symbol, firstDate, lastDate, expected } = JSON.parse(read('indicators.json')) as Cases;
const prices = readPriceFile(read('market', `${symbol}.csv`), 'daily', today());
const bars = prices.times
  .map((_, index) => barAt(prices, index))
  .filter(({ t }) => t >= firstDate && t <= lastDate);

function assertSameSeries(line: string, found: Series, wanted: Series): void {
  assert.equal(found.length, wanted.length, `the length of ${line}`);
  wanted.forEach((value, index) => {
    const actual = found[index] as number | null;
    const matches =
      value === null || actual === null ? actual === value : Math.abs(actual - value) <= TOLERANCE;
    assert.ok(matches, `${line} on ${bars[index]!.t} is ${actual}, not ${value}`);
  });
}

for (const [label, lines] of Object.entries(expected)) {
  test(`${label} of ${symbol}`, () => {
    const [word, ...periods] = label.match(/[^(),\s]+/g) ?? [];
    const name = INDICATOR_NAMES.find((known) => known === word);
    assert.ok(name, `there is no indicator called ${word}`);

    const found = indicatorLines(name, periods.map(Number), bars);
    for (const [line, wanted] of Object.entries(Array.isArray(lines) ? { [name]: lines } : lines)) {
      assertSameSeries(line, found.find((series) => series.name === line)?.values ?? [], wanted);
    }
  });
}
