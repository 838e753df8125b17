import { addDays, type Day, daysBetween } from '@stock-research/market/day';
import { periodsPerYear } from '../returns/measures';
import { EDGE_DAYS, MIN_TRADING_DAYS, MONTHLY_EDGE_DAYS } from './limits';
import {
  assetPricesOn,
  type Closes,
  datesWithin,
  firstPricedDay,
  type PriceSeries,
  pricesOn,
  tradingDays,
} from './prices';
import type { DayRange, HistoryProblem } from './types';

export interface AlignedPrices {
  days: Day[];
  assets: Closes[];
  benchmark: Closes;
  carried: { symbol: string; on: Day[] }[];
}

function edgeProblem(series: PriceSeries, range: DayRange): HistoryProblem | null {
  const { symbol, dates } = series;
  const firstDay = dates[0]!;
  const lastDay = dates[dates.length - 1]!;
  const tooFar = (from: Day, to: Day): boolean =>
    from < to &&
    daysBetween(from, to) > EDGE_DAYS &&
    (daysBetween(from, to) > MONTHLY_EDGE_DAYS || periodsPerYear(dates.slice(-MIN_TRADING_DAYS)) !== 12);
  if (tooFar(range.startDate, firstDay)) return { code: 'startsLate', symbol, firstDay };
  if (tooFar(lastDay, range.endDate)) return { code: 'endsEarly', symbol, lastDay };
  const pricedFrom = firstPricedDay(series, range.startDate);
  if (!pricedFrom) return { code: 'endsEarly', symbol, lastDay };
  if (!tooFar(range.startDate, pricedFrom)) return null;
  return { code: 'gap', symbol, from: range.startDate, to: addDays(pricedFrom, -1) };
}

/** Names the series that has the fewest days of its own in the range. */
function tooShort(all: readonly PriceSeries[], range: DayRange, shared: number): HistoryProblem {
  const counts = all.map(({ symbol, dates }) => ({ symbol, days: datesWithin(dates, range).length }));
  const { symbol, days } = counts.reduce((fewest, next) => (next.days < fewest.days ? next : fewest));
  return { code: 'tooShort', symbol, days: Math.min(days, shared) };
}

/** Puts every series on the assets' trading days, starting on the first for which all have a price. */
export function alignPrices(
  assets: readonly PriceSeries[],
  benchmark: PriceSeries,
  range: DayRange,
): AlignedPrices | HistoryProblem {
  const all = assets.includes(benchmark) ? assets : [...assets, benchmark];
  let { startDate } = range;
  for (const series of all) {
    const problem = edgeProblem(series, range);
    if (problem) return problem;
    const pricedFrom = firstPricedDay(series, range.startDate)!;
    if (pricedFrom > startDate) startDate = pricedFrom;
  }

  const days = tradingDays(assets, { startDate, endDate: range.endDate });
  if (days.length < MIN_TRADING_DAYS) return tooShort(all, range, days.length);

  const columns: Closes[] = [];
  const carried: AlignedPrices['carried'] = [];
  for (const series of all) {
    const { symbol } = series;
    const { prices, carriedOn, gaps } = (assets.includes(series) ? assetPricesOn : pricesOn)(days, series);
    if (gaps[0]) return { code: 'gap', symbol, from: days[gaps[0].from]!, to: days[gaps[0].to]! };
    if (carriedOn.length > 0) carried.push({ symbol, on: carriedOn });
    columns.push(prices);
  }
  return {
    days,
    assets: columns.slice(0, assets.length),
    benchmark: columns[all.indexOf(benchmark)]!,
    carried,
  };
}
