import type { Day } from '@stock-research/market/day';
import type { LogEvent, StrategyPeriod } from './log';
import { diffWeights } from './versions';

export interface TimelineFilter {
  /** None means all. */
  types: readonly LogEvent['type'][];
  /** Empty for an open end. */
  from: Day;
  to: Day;
  search: string;
}

export const NO_FILTER: TimelineFilter = { types: [], from: '', to: '', search: '' };

export type TimelineRow = { key: string } & (
  | { kind: 'period'; period: StrategyPeriod }
  | { kind: 'month'; day: Day }
  | { kind: 'event'; event: LogEvent }
);

export interface Timeline {
  rows: TimelineRow[];
  /** Events only, without the headings. */
  shown: number;
}

/** Newest first, under a heading for each period and each month that has a match. */
export function buildTimeline(periods: readonly StrategyPeriod[], filter: TimelineFilter): Timeline {
  const matches = matcherFor(filter);
  const rows: TimelineRow[] = [];
  let shown = 0;
  for (const period of [...periods].reverse()) {
    const events = period.events.filter(matches).reverse();
    if (events.length === 0) continue;
    shown += events.length;
    rows.push({ kind: 'period', key: `period ${period.number}`, period });
    let month: string | null = null;
    for (const event of events) {
      if (month === null || !event.date.startsWith(month)) {
        month = event.date.slice(0, 'YYYY-MM'.length);
        rows.push({ kind: 'month', key: `month ${period.number} ${month}`, day: event.date });
      }
      rows.push({ kind: 'event', key: event.id, event });
    }
  }
  return { rows, shown };
}

function matcherFor({ types, from, to, search }: TimelineFilter): (event: LogEvent) => boolean {
  const words = search.toLowerCase().split(/\s+/).filter(Boolean);
  return (event) => {
    if (types.length > 0 && !types.includes(event.type)) return false;
    if (event.date < from || (to !== '' && event.date > to)) return false;
    if (words.length === 0) return true;
    const text = `${event.type} ${searchableText(event)}`.toLowerCase();
    return words.every((word) => text.includes(word));
  };
}

function searchableText(event: LogEvent): string {
  switch (event.type) {
    case 'weights':
      return diffWeights(event.before.items, event.after.items)
        .map((edit) => edit.symbol)
        .join(' ');
    case 'trade':
      return `${event.side} ${event.symbol} ${event.text}`;
    default:
      return event.text;
  }
}
