import { addDays, type Day, earliest, indexOnOrBefore, latest } from '@stock-research/market/day';
import { DAYS_PER_YEAR } from '../returns/irr';
import { MAX_YEARS, MIN_TRADING_DAYS } from './limits';
import {
  assetPricesOn,
  datesWithin,
  firstPricedDay,
  type PriceSeries,
  pricesOn,
  spanOf,
  tradingDays,
} from './prices';
import type { DayRange } from './types';

export function commonSpan(all: readonly PriceSeries[]): DayRange {
  const endDate = earliest(...all.map(({ dates }) => dates.at(-1)!));
  const earliestAllowed = addDays(endDate, -Math.floor(MAX_YEARS * DAYS_PER_YEAR));
  return { startDate: latest(earliestAllowed, ...all.map(({ dates }) => dates[0]!)), endDate };
}

function canStartOn(day: Day, all: readonly PriceSeries[]): boolean {
  return all.every((series) => {
    const priced = firstPricedDay(series, day);
    return priced !== undefined && priced <= day;
  });
}

/** The runs of trading days, long enough to test, in which no series has a long gap. */
function unbrokenStretches(assets: readonly PriceSeries[], benchmark: PriceSeries): Day[][] {
  const all = [...assets, benchmark];
  const days = tradingDays(assets, commonSpan(all));
  if (days.length === 0) return [];
  const gaps = [...assets.map((asset) => assetPricesOn(days, asset)), pricesOn(days, benchmark)]
    .flatMap(({ gaps }) => gaps)
    .sort((a, b) => a.from - b.from);
  const stretches: Day[][] = [];
  let from = 0;
  for (const gap of gaps) {
    stretches.push(days.slice(from, gap.from));
    from = Math.max(from, gap.to + 1);
  }
  stretches.push(days.slice(from));
  for (const stretch of stretches) while (stretch[0] && !canStartOn(stretch[0], all)) stretch.shift();
  return stretches.filter((stretch) => stretch.length >= MIN_TRADING_DAYS);
}

/** As much of the wanted range as the stretch covers, widened where that is too short to test. */
function fitInto(stretch: Day[], wanted: DayRange, all: readonly PriceSeries[]): DayRange {
  const overlap = datesWithin(stretch, wanted).length;
  if (overlap === 0) return spanOf(stretch);
  const end = Math.max(indexOnOrBefore(stretch, wanted.endDate) + 1, MIN_TRADING_DAYS);
  let start = end - Math.max(overlap, MIN_TRADING_DAYS);
  while (!canStartOn(stretch[start]!, all)) start--;
  return spanOf(stretch.slice(start, end));
}

/** The range that works and keeps most of the wanted one; without a wanted one, the longest. */
export function workingRange(
  assets: readonly PriceSeries[],
  benchmark: PriceSeries,
  wanted?: DayRange,
): DayRange | null {
  const kept = (stretch: Day[]): number => (wanted ? datesWithin(stretch, wanted).length : 0);
  const [best] = unbrokenStretches(assets, benchmark).sort(
    (a, b) => kept(b) - kept(a) || b.length - a.length,
  );
  if (!best) return null;
  return wanted ? fitInto(best, wanted, [...assets, benchmark]) : spanOf(best);
}
