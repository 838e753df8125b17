import type { ReportedDividend, ReportedSplit } from '@stock-research/market/schemas';
import { rescaled } from '../../prices/numbers';
import { findPenceRuns, rescaledIfNearer, type PenceRun } from '../../prices/repair/penceRuns';
import { appendBar, emptySeries, type PriceSeries } from '../../prices/series';
import type { PriceRow } from './priceRows';

/** Only to tell a dividend in pence from one in pounds. */
const USUAL_YIELD = 0.01;
const RUNS_NAMED = 5;

/** A file's rows as columns. Splits and dividends can fall on days without a price. */
export interface WrittenColumns {
  series: PriceSeries;
  adjClose: (number | null)[];
  splits: ReportedSplit[];
  dividends: ReportedDividend[];
  notes: string[];
}

function columnsOf(rows: readonly PriceRow[]): WrittenColumns {
  const columns: WrittenColumns = {
    series: emptySeries(),
    adjClose: [],
    splits: [],
    dividends: [],
    notes: [],
  };
  for (const { time, bar, adjClose, dividend, splitRatio } of rows) {
    if (splitRatio) columns.splits.push({ date: time.slice(0, 10), ratio: splitRatio });
    if (dividend) columns.dividends.push({ date: time.slice(0, 10), amount: dividend });
    if (!bar) continue;
    appendBar(columns.series, bar);
    columns.adjClose.push(adjClose);
  }
  return columns;
}

function rescaleBars({ series, dividends }: WrittenColumns, { start, end, factor }: PenceRun): void {
  const { times, open, high, low, close } = series;
  for (let row = start; row < end; row++) {
    close[row] = rescaled(close[row]!, factor);
    for (const prices of [open, high, low]) prices[row] = rescaledIfNearer(prices[row]!, factor, close[row]!);
  }
  for (const dividend of dividends.filter(({ date }) => date >= times[start]! && date < times[end]!)) {
    dividend.amount = rescaledIfNearer(dividend.amount, factor, close[start]! * USUAL_YIELD);
  }
}

function describe(times: readonly string[], runs: readonly PenceRun[]): string {
  const spans = runs
    .slice(0, RUNS_NAMED)
    .map(({ start, end }) => (end - start === 1 ? times[start] : `${times[start]} to ${times[end - 1]}`));
  const more = runs.length > RUNS_NAMED ? ` and ${runs.length - RUNS_NAMED} more runs` : '';
  return `prices of ${spans.join(', ')}${more} are 100 times off from the days on both sides, as pence are from pounds`;
}

/** Rescales the runs of days on which a file gives pence for pounds, or pounds for pence. */
export function inOneUnit(
  rows: readonly PriceRow[],
  givenSplits: readonly ReportedSplit[] = [],
): WrittenColumns {
  const columns = columnsOf(rows);
  const { series, adjClose } = columns;
  const splitDays = [...columns.splits, ...givenSplits].map(({ date }) => date);

  const runs = findPenceRuns(series.times, series.close, splitDays);
  for (const run of runs) rescaleBars(columns, run);
  const adjustedRuns = adjClose.every((price) => price !== null)
    ? findPenceRuns(series.times, adjClose, splitDays)
    : [];
  for (const { start, end, factor } of adjustedRuns) {
    for (let row = start; row < end; row++) adjClose[row] = rescaled(adjClose[row]!, factor);
  }

  const listed = runs.length > 0 ? runs : adjustedRuns;
  return { ...columns, notes: listed.length > 0 ? [describe(series.times, listed)] : [] };
}
