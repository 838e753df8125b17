import { type Day, dayNumber } from '@stock-research/market/day';
import type { EntryOf } from '../records/trackerEntry';
import { eventsOfType, lastDayOf, pausesOf, type StrategyPeriod } from './log';

/** The readings, and what happened around them, on an axis of day numbers. */
export interface DriftHistory {
  readings: EntryOf<'drift'>[];
  span: [first: number, last: number];
  pauses: { from: number; to: number }[];
  resetDays: number[];
  tradeDays: number[];
}

export function driftHistory(periods: readonly StrategyPeriod[], today: Day): DriftHistory {
  const lastDay = lastDayOf(periods.at(-1)!, today);
  const daysWith = (type: 'reset' | 'trade'): number[] =>
    [...new Set(eventsOfType(periods, type).map((event) => event.date))].map(dayNumber);
  return {
    readings: eventsOfType(periods, 'drift'),
    span: [dayNumber(periods[0]!.start), dayNumber(lastDay)],
    pauses: periods
      .flatMap(pausesOf)
      .map(({ from, to }) => ({ from: dayNumber(from), to: dayNumber(to ?? lastDay) })),
    resetDays: daysWith('reset'),
    tradeDays: daysWith('trade'),
  };
}
