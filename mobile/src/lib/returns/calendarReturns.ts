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
const ZERO_CODE = '0'.charCodeAt(0);

/** The number that two digits of a day make. Cutting them out as text would take many times as long. */
export function digitsAt(day: Day, at: number): number {
  return (day.charCodeAt(at) - ZERO_CODE) * 10 + day.charCodeAt(at + 1) - ZERO_CODE;
}

const monthsSinceYear0 = (day: Day): number =>
  (digitsAt(day, 0) * 100 + digitsAt(day, 2)) * 12 + digitsAt(day, 5) - 1;

export function tradingMonths(days: readonly Day[], start = 0): TradingMonth[] {
  const months: TradingMonth[] = [];
  for (let first = start; first < days.length;) {
    const month = monthsSinceYear0(days[first]!);
    let last = Math.min(first + USUAL_MONTH_DAYS, days.length) - 1;
    while (monthsSinceYear0(days[last]!) > month) last--;
    while (last + 1 < days.length && monthsSinceYear0(days[last + 1]!) === month) last++;
    months.push({ year: Math.floor(month / 12), month: month % 12, first, last });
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
