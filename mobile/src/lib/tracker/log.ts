import { addDays, type Day, latest } from '@stock-research/market/day';
import type { Span } from '../performance/prices';
import type { Target } from '../records/target';
import type { TrackerEntry } from '../records/trackerEntry';
import { byLogOrder, entriesOf } from './sequence';
import { type Revision, revisionsOf } from './versions';

export type LogEvent = TrackerEntry | Revision;

export interface StrategyPeriod {
  /** From 1. */
  number: number;
  start: Day;
  /** The day of the reset that ended it; null for the current period. */
  end: Day | null;
  /** Oldest first. A reset is the first event of the period that it starts. */
  events: LogEvent[];
}

/** One strategy's entries and changes of weights in order, cut at each reset. There is always a period. */
export function periodsOf(target: Target, entries: readonly TrackerEntry[]): StrategyPeriod[] {
  const events = [...entriesOf(target.id, entries), ...revisionsOf(target)].sort(byLogOrder);

  let current: StrategyPeriod = { number: 1, start: target.startDate, end: null, events: [] };
  const periods = [current];
  for (const event of events) {
    if (event.type === 'reset') {
      current.end = event.date;
      current = { number: current.number + 1, start: event.date, end: null, events: [] };
      periods.push(current);
    }
    current.events.push(event);
  }
  return periods;
}

/** Today, unless a journey west or a restored backup has left the last event dated later. */
export function lastDayOf(period: StrategyPeriod, today: Day): Day {
  const lastDate = period.events.at(-1)?.date ?? period.start;
  return latest(lastDate, today);
}

/** The days of these consecutive periods. The day of a reset is the next period's. */
export function spanOf(periods: readonly StrategyPeriod[], today: Day): Span {
  const last = periods.at(-1)!;
  return { from: periods[0]!.start, to: last.end === null ? lastDayOf(last, today) : addDays(last.end, -1) };
}

interface Pause {
  from: Day;
  /** The day of the resume or reset that ended it; null while it lasts. */
  to: Day | null;
}

export function pausesOf(period: StrategyPeriod): Pause[] {
  const pauses: Pause[] = [];
  for (const event of period.events) {
    if (event.type === 'pause') pauses.push({ from: event.date, to: period.end });
    if (event.type === 'resume') pauses.at(-1)!.to = event.date;
  }
  return pauses;
}

export function eventsOfType<Type extends LogEvent['type']>(
  periods: readonly StrategyPeriod[],
  type: Type,
): Extract<LogEvent, { type: Type }>[] {
  const isWanted = (event: LogEvent): event is Extract<LogEvent, { type: Type }> => event.type === type;
  return periods.flatMap((period) => period.events.filter(isWanted));
}
