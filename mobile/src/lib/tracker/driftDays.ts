import {
  addDays,
  type Day,
  dayFromNumber,
  dayNumber,
  indexOnOrAfter,
  indexOnOrBefore,
} from '@stock-research/market/day';
import { daySchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { Decimal } from '../money';
import { dailyDrift } from '../performance/dailyDrift';
import { clipSpans, type PriceGap, type Span } from '../performance/prices';
import type { Target } from '../records/target';
import type { Account } from './accounts';
import { compareWeights, type WeightComparison } from './drift';
import { underNames, versionAt, versionsOf } from './versions';

/** A strategy's drift at each close since its start. Each point stands until the next, and the last for one day. */
export interface DriftDays {
  dayNumbers: number[];
  /** In percent, rounded as shown. NaN where the portfolio is empty or a holding has no price. */
  driftPct: number[];
  /** NaN where there is no band. */
  bandPct: number[];
  gaps: PriceGap[];
}

export function driftDays(accounts: readonly Account[], target: Target): DriftDays {
  const versions = versionsOf(target);
  const changes = versions.map(({ since }) => dayNumber(since));
  const bands = versions.map(({ tolerancePct }) => Number(tolerancePct));
  const all: DriftDays = { dayNumbers: [], driftPct: [], bandPct: [], gaps: [] };
  let version = 0;
  function add(day: number, drift: number): void {
    while (changes[version + 1]! <= day) version++;
    all.dayNumbers.push(day);
    all.driftPct.push(Math.round(drift * 10_000) / 100);
    all.bandPct.push(bands[version]!);
  }

  let previousEnd = NaN;
  for (const { daily, ...span } of accounts) {
    const [own] = clipSpans([span], { from: target.startDate, to: span.to });
    if (!own) continue;
    if (previousEnd + 1 < dayNumber(own.from)) add(previousEnd + 1, NaN);
    const drift = dailyDrift(daily, versions);
    const changedOn = versions.map(({ since }) => since).filter((day) => day > own.from && day < own.to);
    let next = indexOnOrAfter(daily.days, own.from);
    // These days need a point even where the market was closed.
    for (const day of new Set([own.from, ...changedOn, own.to])) {
      for (; daily.days[next]! <= day; next++) add(daily.dayNumbers[next]!, drift[next]!);
      if (daily.days[next - 1] !== day)
        add(dayNumber(day), Number(weightsOnDay(accounts, target, day)?.driftPct) / 100);
    }
    previousEnd = dayNumber(own.to);
    all.gaps.push(...daily.holdings.flatMap(({ gaps }) => clipSpans(gaps, own)));
  }
  return all;
}

export type DriftLine = Record<'driftPct' | 'bandPct', ArrayLike<number>>;

/** The drift and the band that stood on each of `days`. Undefined where none of them has a drift. */
export function driftOn(drift: DriftDays, days: readonly Day[]): DriftLine | undefined {
  let point = -1;
  const points = days.map((day) => {
    for (const wanted = dayNumber(day); drift.dayNumbers[point + 1]! <= wanted;) point++;
    return point;
  });
  const along = (column: number[]): number[] => points.map((at) => column[at] ?? NaN);
  const driftPct = along(drift.driftPct);
  return driftPct.some(Number.isFinite) ? { driftPct, bandPct: along(drift.bandPct) } : undefined;
}

export const driftSummarySchema = z.object({
  /** Calendar days that have both a drift and a band, and those of them outside it. */
  daysWithBand: z.int(),
  daysOutside: z.int(),
  longestOutside: z.object({ from: daySchema, to: daySchema, days: z.int() }).nullable(),
  averagePct: z.number().nullable(),
  largestPct: z.number().nullable(),
  endPct: z.number().nullable(),
});
export type DriftSummary = z.infer<typeof driftSummarySchema>;

/** A day without a close has the drift of the last one. A day without a drift counts as nothing, and ends a stretch. */
export function summariseDrift({ dayNumbers, driftPct, bandPct }: DriftDays, span: Span): DriftSummary {
  const [first, end] = [dayNumber(span.from), dayNumber(addDays(span.to, 1))];
  let [measured, total, daysWithBand, daysOutside, stretch, longest, longestEnd] = [0, 0, 0, 0, 0, 0, 0];
  let [largest, last] = [NaN, NaN];
  for (let point = 0; point < dayNumbers.length && dayNumbers[point]! < end; point++) {
    const day = dayNumbers[point]!;
    const until = Math.min(end, dayNumbers[point + 1] ?? day + 1);
    const length = until - Math.max(first, day);
    if (length <= 0) continue;
    const drift = (last = driftPct[point]!);
    stretch = drift > bandPct[point]! ? stretch + length : 0;
    if (Number.isNaN(drift)) continue;
    measured += length;
    total += drift * length;
    // A close from before the span belongs to the span before.
    if (day >= first && !(largest >= drift)) largest = drift;
    if (!Number.isNaN(bandPct[point])) daysWithBand += length;
    if (stretch > 0) daysOutside += length;
    if (stretch > longest) [longest, longestEnd] = [stretch, until];
  }
  const known = (pct: number): number | null => (Number.isNaN(pct) ? null : pct);
  return {
    daysWithBand,
    daysOutside,
    longestOutside:
      longest === 0
        ? null
        : { from: dayFromNumber(longestEnd - longest), to: dayFromNumber(longestEnd - 1), days: longest },
    averagePct: known(total / measured),
    largestPct: known(largest) ?? known(last),
    endPct: known(last),
  };
}

/** The weights at the end of `date`, beside that day's target. Null where the drift is not known. */
export function weightsOnDay(
  accounts: readonly Account[],
  target: Target,
  date: Day,
): WeightComparison | null {
  const day = { from: date, to: date };
  const daily = clipSpans(accounts, day)[0]?.daily;
  if (!daily || daily.holdings.some(({ gaps }) => clipSpans(gaps, day).length > 0)) return null;
  const at = indexOnOrBefore(daily.days, date);
  const holdings = daily.holdings
    .filter(({ values }) => values[at]! > 0)
    .map(({ symbol, values }) => ({ symbol, value: new Decimal(values[at]!) }));
  const items = underNames(versionAt(target, { date }), daily.nameOf);
  return compareWeights(holdings, new Decimal(daily.cash[at]!), items);
}
