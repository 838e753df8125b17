import type { Day } from '@stock-research/market/day';
import { type Growth, returnOver } from './growth';
import type { TradingMonth } from './schedule';
import { byTrack } from './tracks';
import type { Standing, Track, YearOutcome } from './types';

/** Markets have opened by the first of these days in any year, and close for it no sooner than the second. */
const YEAR_OPENS_BY = '01-05';
const YEAR_CLOSES_FROM = '12-28';

export function yearOutcomes(
  days: readonly Day[],
  months: readonly TradingMonth[],
  growth: Record<Track, Growth>,
  standingOn: (day: number) => Standing,
): YearOutcome[] {
  const monthsByYear = new Map<number, TradingMonth[]>();
  for (const month of months) monthsByYear.set(month.year, [...(monthsByYear.get(month.year) ?? []), month]);

  return [...monthsByYear].map(([year, own]) => {
    const { first } = own[0]!;
    const { last } = own[own.length - 1]!;
    const monthly = new Array<number | null>(12).fill(null);
    for (const month of own) monthly[month.month] = returnOver(growth.portfolio, month.first, month.last);
    return {
      year,
      partial:
        days[0]! > `${year}-${YEAR_OPENS_BY}` || days[days.length - 1]! < `${year}-${YEAR_CLOSES_FROM}`,
      returns: byTrack((track) => returnOver(growth[track], first, last)),
      months: monthly,
      atEnd: standingOn(last),
    };
  });
}
