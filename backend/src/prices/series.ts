import type { Bar, ReportedDividend, ReportedSplit } from '@stock-research/market/schemas';
import { ratioFactor } from '@stock-research/market/splitRatio';

/** Bars as parallel columns, oldest first. A time is a day, or for intraday bars a day and a clock time. */
export interface PriceSeries {
  times: string[];
  open: number[];
  high: number[];
  low: number[];
  close: number[];
  volume: number[];
}

/** Split-adjusted daily bars. Null means that the source cannot tell. */
export interface DailyPrices extends PriceSeries {
  adjClose: number[] | null;
  splits: ReportedSplit[] | null;
  dividends: ReportedDividend[] | null;
}

export function emptySeries(): PriceSeries {
  return { times: [], open: [], high: [], low: [], close: [], volume: [] };
}

export function appendBar(series: PriceSeries, bar: Bar): void {
  series.times.push(bar.t);
  series.open.push(bar.o);
  series.high.push(bar.h);
  series.low.push(bar.l);
  series.close.push(bar.c);
  series.volume.push(bar.v);
}

export function barAt(series: PriceSeries, index: number): Bar {
  return {
    t: series.times[index]!,
    o: series.open[index]!,
    h: series.high[index]!,
    l: series.low[index]!,
    c: series.close[index]!,
    v: series.volume[index]!,
  };
}

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

/** How many of today's shares one share of that time has become. */
export function laterSplitFactor(splits: readonly ReportedSplit[], time: string): number {
  return splits.reduce(
    (factor, split) => (split.date > time ? factor * ratioFactor(split.ratio) : factor),
    1,
  );
}

/** Turns bars as traded into bars in today's shares. */
export function adjustForSplits(traded: PriceSeries, splits: readonly ReportedSplit[]): PriceSeries {
  if (splits.length === 0) return traded;
  const factors = traded.times.map((time) => laterSplitFactor(splits, time));
  const divided = (prices: number[]): number[] => prices.map((price, index) => price / factors[index]!);
  return {
    times: traded.times,
    open: divided(traded.open),
    high: divided(traded.high),
    low: divided(traded.low),
    close: divided(traded.close),
    volume: traded.volume.map((shares, index) => Math.round(shares * factors[index]!)),
  };
}
