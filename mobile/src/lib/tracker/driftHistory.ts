import { type Day, dayNumber } from '@stock-research/market/day';
import type { Target } from '../records/target';
import type { EntryOf } from '../records/trackerEntry';
import type { DriftDays } from './driftDays';
import { eventsOfType, lastDayOf, pausesOf, type StrategyPeriod } from './log';
import { versionAt } from './versions';

/** Daily drift, the logged readings and what happened around them, on one axis of day numbers. */
export interface DriftHistory extends Omit<DriftDays, 'gaps'> {
  /** For each point. A day with several readings has a point for each. */
  readings: (EntryOf<'drift'> | undefined)[];
  span: [first: number, last: number];
  pauses: { from: number; to: number }[];
  marks: Record<'reset' | 'trade' | 'weights', number[]>;
}

type Points = Pick<DriftHistory, 'dayNumbers' | 'driftPct' | 'bandPct' | 'readings'>;

function withReadings(
  daily: DriftDays,
  logged: readonly EntryOf<'drift'>[],
  bandOf: (reading: EntryOf<'drift'>) => number,
): Points {
  const points: Points = { dayNumbers: [], driftPct: [], bandPct: [], readings: [] };
  function add(day: number, drift: number, band: number, reading?: EntryOf<'drift'>): void {
    points.dayNumbers.push(day);
    points.driftPct.push(drift);
    points.bandPct.push(band);
    points.readings.push(reading);
  }
  let next = 0;
  function addDaysBefore(day: number): void {
    for (; daily.dayNumbers[next]! < day; next++)
      add(daily.dayNumbers[next]!, daily.driftPct[next]!, daily.bandPct[next]!);
  }
  for (const reading of logged) {
    const day = dayNumber(reading.date);
    addDaysBefore(day);
    if (daily.dayNumbers[next] === day) next++;
    const isCovered = day <= daily.dayNumbers.at(-1)!;
    add(day, isCovered ? (daily.driftPct[next - 1] ?? NaN) : NaN, bandOf(reading), reading);
  }
  addDaysBefore(Infinity);
  return points;
}

/** `tradedOn` has the days of the portfolio's own trades, logged or not. */
export function driftHistory(
  target: Target,
  periods: readonly StrategyPeriod[],
  daily: DriftDays,
  tradedOn: readonly Day[],
  today: Day,
): DriftHistory {
  const lastDay = lastDayOf(periods.at(-1)!, today);
  const daysWith = (type: keyof DriftHistory['marks'], more: readonly Day[] = []): number[] =>
    [...new Set([...eventsOfType(periods, type).map((event) => event.date), ...more])]
      .filter((day) => day >= target.startDate)
      .map(dayNumber);
  return {
    ...withReadings(daily, eventsOfType(periods, 'drift'), (reading) =>
      Number(versionAt(target, reading).tolerancePct),
    ),
    span: [dayNumber(target.startDate), Math.max(dayNumber(lastDay), daily.dayNumbers.at(-1) ?? -Infinity)],
    pauses: periods
      .flatMap(pausesOf)
      .map(({ from, to }) => ({ from: dayNumber(from), to: dayNumber(to ?? lastDay) })),
    marks: { trade: daysWith('trade', tradedOn), weights: daysWith('weights'), reset: daysWith('reset') },
  };
}
