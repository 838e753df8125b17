import type { Day } from '@stock-research/market/day';
import type { Bar } from '@stock-research/market/schemas';
import { ratioOfFactor } from '@stock-research/market/splitRatio';
import { cellOf, cellsOf, type Row } from '@stock-research/market/table/table';
import { cellError, FileError, overflowError, quoted } from './fileError';
import type { PriceColumn, PriceTable } from './priceColumns';
import { settleSpelling, type PriceSpelling } from './priceSpelling';

export type Interval = 'daily' | 'intraday';

export interface PriceRow {
  line: number;
  time: string;
  /** Null on a day without a price, which can still have a split or a dividend. */
  bar: Bar | null;
  adjClose: number | null;
  dividend: number | null;
  splitRatio: string | null;
}

const positive = (value: number | null): number | null => (value !== null && value > 0 ? value : null);

type Figure = number | null;

/** A price that the row lacks is taken from those that it has. */
export function barOf(t: string, open: Figure, high: Figure, low: Figure, c: number, volume: Figure): Bar {
  const o = positive(open) ?? c;
  const [h, l] = [positive(high) ?? Math.max(o, c), positive(low) ?? Math.min(o, c)];
  return { t, o, h, l, c, v: Math.round(volume ?? 0) };
}

export const splitRatioOf = (factor: number | null): string | null =>
  factor && factor !== 1 ? ratioOfFactor(factor) : null;

function readBar(table: PriceTable, spelling: PriceSpelling, row: Row, time: string): Bar | null {
  const close = spelling.number(row, 'close');
  if (!close) return null;
  if (close < 0) throw cellError(cellOf(table, row, 'close'), 'is a close below zero');
  const read = (column: PriceColumn): Figure => spelling.number(row, column);
  const bar = barOf(time, read('open'), read('high'), read('low'), close, read('volume'));

  // Spreadsheets drop empty cells from the end of a row, but so does a download that was cut off.
  const isShort = row.cells.length < table.headings.length;
  const lacksPrices = (['open', 'high', 'low', 'adjClose'] as const).some(
    (key) => (table.columns[key] ?? 0) >= row.cells.length,
  );
  if (isShort && (lacksPrices || close < bar.l || close > bar.h)) {
    throw new FileError('the row has fewer cells than the header, and looks cut off', row.line);
  }
  return bar;
}

function readSplit(table: PriceTable, spelling: PriceSpelling, row: Row): string | null {
  const column = table.columns.splitFactor === undefined ? 'stockSplits' : 'splitFactor';
  const cell = cellOf(table, row, column);
  const sides = /^(\d+) ?[:/] ?(\d+)$/.exec(cell.text);
  const factor = sides ? Number(sides[1]) / Number(sides[2]) : spelling.number(row, column);
  if (factor !== null && factor < 0) throw cellError(cell, 'is not a split ratio');
  return splitRatioOf(factor);
}

function refuseSeveralSymbols(table: PriceTable): void {
  const [first, ...others] = cellsOf(table, ['symbol']);
  const other = others.find(({ text }) => text.toUpperCase() !== first!.text.toUpperCase());
  if (other)
    throw cellError(other, `is a second symbol, after ${quoted(first!.text)}; give each its own file`);
}

/** Oldest first, one row for each time. */
export function inOrder(rows: PriceRow[]): PriceRow[] {
  const kept: PriceRow[] = [];
  for (const row of rows.sort((a, b) => (a.time < b.time ? -1 : Number(a.time > b.time)))) {
    const twin = kept.at(-1);
    if (twin?.time !== row.time) {
      kept.push(row);
      continue;
    }
    if (twin.bar && row.bar && twin.bar.c !== row.bar.c) {
      const advice = 'keep one row, or name a file of intraday bars SYMBOL.1m.csv or SYMBOL.5m.csv';
      throw new FileError(
        `${row.time} is also on line ${twin.line}, with another close; ${advice}`,
        row.line,
      );
    }
    twin.bar ??= row.bar;
    twin.adjClose ??= row.adjClose;
    twin.dividend ??= row.dividend;
    twin.splitRatio ??= row.splitRatio;
  }
  return kept;
}

export function readPriceRows(table: PriceTable, interval: Interval, today: Day): PriceRow[] {
  refuseSeveralSymbols(table);
  const spelling = settleSpelling(table, today);
  return table.rows.map((row): PriceRow => {
    if (row.overflows) throw overflowError(row.line);
    const time = interval === 'daily' ? spelling.day(row) : spelling.day(row) + spelling.clock(row);
    return {
      line: row.line,
      time,
      bar: readBar(table, spelling, row, time),
      adjClose: positive(spelling.number(row, 'adjClose')),
      dividend: positive(spelling.number(row, 'dividend')),
      splitRatio: readSplit(table, spelling, row),
    };
  });
}
