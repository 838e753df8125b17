import type { Day } from '@stock-research/market/day';
import { type Growth, returnOver } from './growth';

/** The trading days of one calendar month, as indexes. */
export interface TradingMonth {
  year: number;
  /** January is 0. */
  month: number;
  first: number;
  last: number;
}

export interface YearReturn {
  year: number;
  /** The days start or end inside this year. */
  partial: boolean;
  first: number;
  last: number;
  rate: number;
  /** From January on; null outside the days. */
  months: (number | null)[];
}

/** Markets have opened by the first of these days in any year, and close for it no sooner than the second. */
const YEAR_OPENS_BY = '01-05';
const YEAR_CLOSES_FROM = '12-28';

/** Where the search for a month's end starts. */
const USUAL_MONTH_DAYS = 21;

export function tradingMonths(days: readonly Day[], start = 0): TradingMonth[] {
  const months: TradingMonth[] = [];
  for (let first = start; first < days.length;) {
    const day = days[first]!;
    const monthEnd = `${day.slice(0, 8)}31`;
    let last = Math.min(first + USUAL_MONTH_DAYS, days.length) - 1;
    while (days[last]! > monthEnd) last--;
    while (last + 1 < days.length && days[last + 1]! <= monthEnd) last++;
    months.push({ year: Number(day.slice(0, 4)), month: Number(day.slice(5, 7)) - 1, first, last });
    first = last + 1;
  }
  return months;
}

/** Chained, the months give their year, and the years the whole. */
export function returnsByYear(
  growth: Growth,
  days: readonly Day[],
  months = tradingMonths(days),
): YearReturn[] {
  const years: YearReturn[] = [];
  for (const { year, month, first, last } of months) {
    if (years.at(-1)?.year !== year) {
      const partial = days[0]! > `${year}-${YEAR_OPENS_BY}` || days.at(-1)! < `${year}-${YEAR_CLOSES_FROM}`;
      years.push({ year, partial, first, last, rate: 0, months: new Array(12).fill(null) });
    }
    const current = years.at(-1)!;
    current.last = last;
    current.rate = returnOver(growth, current.first, last);
    current.months[month] = returnOver(growth, first, last);
  }
  return years;
}
