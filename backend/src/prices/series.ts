import { indexOnOrBefore } from '@stock-research/market/day';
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
  suspectedSplits?: ReportedSplit[];
  dividends: ReportedDividend[] | null;
  dividendsDerived?: boolean;
  dividendsAdjusted?: boolean;
}

/** All that a history needs. */
export type DailyCloses = Omit<DailyPrices, 'open' | 'high' | 'low' | 'volume'>;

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

/** The first row on or after the day; the number of rows if there is none. */
export function rowFrom(times: readonly string[], day: string): number {
  const before = indexOnOrBefore(times, day);
  return times[before] === day ? before : before + 1;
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

/** Each bar's prices divided by its own factor. */
export function dividedBy(series: PriceSeries, factors: readonly number[]): PriceSeries {
  const divided = (prices: number[]): number[] => prices.map((price, index) => price / factors[index]!);
  const { times, open, high, low, close, volume } = series;
  return {
    times,
    open: divided(open),
    high: divided(high),
    low: divided(low),
    close: divided(close),
    volume,
  };
}

/** Turns bars as traded into bars in today's shares. */
export function adjustForSplits(traded: PriceSeries, splits: readonly ReportedSplit[]): PriceSeries {
  if (splits.length === 0) return traded;
  const factorFrom = [...splits.map(({ date }) => date), '']
    .map((date) => ({ date, factor: laterSplitFactor(splits, date) }))
    .sort((a, b) => b.date.localeCompare(a.date));
  const factors = traded.times.map((time) => factorFrom.find(({ date }) => date <= time)!.factor);
  const volume = traded.volume.map((shares, index) => Math.round(shares * factors[index]!));
  return { ...dividedBy(traded, factors), volume };
}
