import { addDays, type Day, indexOnOrAfter, indexOnOrBefore } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import { MAX_CARRIED_DAYS } from '../tradingDays';
import { EDGE_DAYS } from './limits';
import type { DayRange } from './types';

/** A plain array: copying into a typed one took as long as valuing the portfolio three times. */
export type Closes = readonly number[];

export interface PriceSeries {
  symbol: string;
  dates: readonly Day[];
  closes: Closes;
}

/** Indexes of the first and last of a run of trading days without a price. */
interface Gap {
  from: number;
  to: number;
}

export function priceSeries({ symbol, dates, close, adjClose }: History): PriceSeries {
  return { symbol, dates, closes: adjClose ?? close };
}

/** The index of the first of `dates` in the range, and of the one after the last. */
function boundsWithin(dates: readonly Day[], { startDate, endDate }: DayRange): [number, number] {
  return [indexOnOrAfter(dates, startDate), indexOnOrBefore(dates, endDate) + 1];
}

export function datesWithin(dates: readonly Day[], range: DayRange): Day[] {
  return dates.slice(...boundsWithin(dates, range));
}

export function spanOf(days: readonly Day[]): DayRange {
  return { startDate: days[0]!, endDate: days[days.length - 1]! };
}

/** The day of a close that a run from `startDate` can start with. One from over a week before is too old to carry in. */
export function firstPricedDay({ dates }: PriceSeries, startDate: Day): Day | undefined {
  if (dates[indexOnOrBefore(dates, startDate)] === startDate) return startDate;
  return dates[indexOnOrAfter(dates, addDays(startDate, -EDGE_DAYS))];
}

function tradesOnExactly(days: readonly Day[], dates: readonly Day[], range: DayRange): boolean {
  const [from, until] = boundsWithin(dates, range);
  const { length } = days;
  if (until - from !== length) return false;
  // From both ends at once, which halves the turns of the loop.
  for (let low = 0, high = length - 1; low <= high; low++, high--)
    if (days[low] !== dates[from + low] || days[high] !== dates[from + high]) return false;
  return true;
}

function mergeDays(a: readonly Day[], b: readonly Day[]): Day[] {
  const merged: Day[] = [];
  let inB = 0;
  for (const day of a) {
    while (inB < b.length && b[inB]! < day) merged.push(b[inB++]!);
    if (b[inB] === day) inB++;
    merged.push(day);
  }
  return merged.concat(b.slice(inB));
}

/** Every day in the range on which at least one of the assets has a price. */
export function tradingDays(assets: readonly Pick<PriceSeries, 'dates'>[], range: DayRange): Day[] {
  let days = datesWithin(assets[0]!.dates, range);
  for (const { dates } of assets.slice(1)) {
    if (!tradesOnExactly(days, dates, range)) days = mergeDays(days, datesWithin(dates, range));
  }
  return days;
}

interface DailyPrices {
  prices: Closes;
  carriedOn: Day[];
  /** Only those too long to carry a price over. */
  gaps: Gap[];
}

/** The last close on or before each of `days`. The series must have one for the first of them. */
export function pricesOn(days: readonly Day[], { dates, closes }: PriceSeries): DailyPrices {
  const { length } = days;
  const prices: number[] = [];
  const gaps: Gap[] = [];
  const carriedOn: Day[] = [];
  let run: Gap = { from: 0, to: -2 };
  let [next] = boundsWithin(dates, spanOf(days));
  for (let index = 0; index < length; index++) {
    const day = days[index]!;
    const used = next;
    while (next < dates.length && dates[next]! <= day) next++;
    prices.push(closes[next - 1]!);
    if (dates[next - 1] === day) continue;
    carriedOn.push(day);
    // A benchmark's weekly or monthly prices may fall between the assets' days, and leave no gap.
    if (next > used) continue;
    if (run.to === index - 1) run.to = index;
    else run = { from: index, to: index };
    if (index - run.from === MAX_CARRIED_DAYS) gaps.push(run);
  }
  return { prices, carriedOn, gaps };
}

/** For a series that `days` were gathered from: having as many dates as there are days, it has them all. */
export function assetPricesOn(days: readonly Day[], series: PriceSeries): DailyPrices {
  const [from, until] = boundsWithin(series.dates, spanOf(days));
  if (until - from !== days.length) return pricesOn(days, series);
  const { closes } = series;
  return {
    prices: closes.length === days.length ? closes : closes.slice(from, until),
    carriedOn: [],
    gaps: [],
  };
}
