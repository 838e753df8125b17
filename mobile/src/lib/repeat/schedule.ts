import { addDays, type Day } from '@stock-research/market/day';
import { MONTHS_IN, shiftMonths } from '../calendar';
import type { Repeat } from '../records/repeat';

/** The dates from `next` up to `until`, and the one that follows them. */
export function datesOf(
  { anchor, next, period }: Pick<Repeat, 'anchor' | 'next' | 'period'>,
  until: Day,
): { due: Day[]; after: Day } {
  const due: Day[] = [];
  for (let step = 0; ; step++) {
    const day =
      period === 'weekly' ? addDays(anchor, 7 * step) : shiftMonths(anchor, MONTHS_IN[period] * step);
    if (day < next) continue;
    if (day > until) return { due, after: day };
    due.push(day);
  }
}

/** The first of a month from which exactly `years` of dates fall on or before `until`. */
export function startOfYears(years: number, until: Day): Day {
  return shiftMonths(`${until.slice(0, 8)}01`, 1 - 12 * years);
}
