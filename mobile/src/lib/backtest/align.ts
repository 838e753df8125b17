import { addDays, type Day, daysBetween } from '@stock-research/market/day';
import { EDGE_DAYS, MIN_TRADING_DAYS } from './limits';
import {
  assetPricesOn,
  datesWithin,
  firstPricedDay,
  type PriceSeries,
  pricesOn,
  tradingDays,
} from './prices';
import type { DayRange, HistoryProblem } from './types';

export interface AlignedPrices {
  days: Day[];
  assets: Float64Array[];
  benchmark: Float64Array;
  carried: { symbol: string; days: number }[];
}

function edgeProblem(series: PriceSeries, range: DayRange): HistoryProblem | null {
  const { symbol, dates } = series;
  const firstDay = dates[0]!;
  const lastDay = dates[dates.length - 1]!;
  if (daysBetween(range.startDate, firstDay) > EDGE_DAYS) return { code: 'startsLate', symbol, firstDay };
  if (daysBetween(lastDay, range.endDate) > EDGE_DAYS) return { code: 'endsEarly', symbol, lastDay };
  const pricedFrom = firstPricedDay(series, range.startDate);
  if (!pricedFrom) return { code: 'endsEarly', symbol, lastDay };
  if (daysBetween(range.startDate, pricedFrom) <= EDGE_DAYS) return null;
  return { code: 'gap', symbol, from: range.startDate, to: addDays(pricedFrom, -1) };
}

function tooShort(assets: readonly PriceSeries[], range: DayRange): HistoryProblem {
  const counts = assets.map(({ symbol, dates }) => ({ symbol, days: datesWithin(dates, range).length }));
  return { code: 'tooShort', ...counts.reduce((fewest, next) => (next.days < fewest.days ? next : fewest)) };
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

  const shared = { startDate, endDate: range.endDate };
  const days = tradingDays(assets, shared);
  if (days.length < MIN_TRADING_DAYS) return tooShort(assets, shared);

  const columns: Float64Array[] = [];
  const carried: AlignedPrices['carried'] = [];
  for (const series of all) {
    const { symbol } = series;
    const { prices, carriedDays, gaps } = (assets.includes(series) ? assetPricesOn : pricesOn)(days, series);
    if (gaps[0]) return { code: 'gap', symbol, from: days[gaps[0].from]!, to: days[gaps[0].to]! };
    if (carriedDays > 0) carried.push({ symbol, days: carriedDays });
    columns.push(prices);
  }
  return {
    days,
    assets: columns.slice(0, assets.length),
    benchmark: columns[all.indexOf(benchmark)]!,
    carried,
  };
}
