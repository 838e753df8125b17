import { addDays, indexOnOrBefore, type Day } from '@stock-research/market/day';
import type {
  Bar,
  History,
  Quote,
  ReportedSplit,
  SymbolMatch,
  Timeframe,
} from '@stock-research/market/schemas';
import { LRUCache } from 'lru-cache';
import { barAt, roundTo, rowFrom, type DailyCloses, type PriceSeries } from './series';

const SESSIONS: Partial<Record<Timeframe, number>> = { '1D': 1, '5D': 5 };
const CALENDAR_DAYS: Partial<Record<Timeframe, number>> = { '1M': 31, '6M': 183, '1Y': 365, '5Y': 1826 };

export function isIntraday(timeframe: Timeframe): boolean {
  return timeframe in SESSIONS;
}

function startOfLastSessions(times: string[], sessions: number): number {
  const days = new Set<Day>();
  for (let index = times.length - 1; index >= 0; index--) {
    days.add(times[index]!.slice(0, 10));
    if (days.size > sessions) return index + 1;
  }
  return 0;
}

function startOfTimeframe(times: string[], timeframe: Timeframe): number {
  const sessions = SESSIONS[timeframe];
  if (sessions) return startOfLastSessions(times, sessions);
  return indexOnOrBefore(times, addDays(times.at(-1)!, -CALENDAR_DAYS[timeframe]! - 1)) + 1;
}

/** The timeframe ends at the last bar, not today, so that an old file still draws a chart. */
export function barsReply(series: PriceSeries, timeframe: Timeframe, leadIn = 0): Bar[] {
  if (series.times.length === 0) return [];
  const start = startOfTimeframe(series.times, timeframe);
  const bars: Bar[] = [];
  for (let index = Math.max(0, start - leadIn); index < series.times.length; index++) {
    bars.push(index < start ? { ...barAt(series, index), leadIn: true } : barAt(series, index));
  }
  return bars;
}

/** Splits and dividends run past `to`: a close cannot be put in its day's shares without the later splits. */
function sliceHistory(listing: SymbolMatch, daily: DailyCloses, from?: Day, to?: Day): History {
  const start = from ? rowFrom(daily.times, from) : 0;
  const end = to ? indexOnOrBefore(daily.times, to) + 1 : daily.times.length;
  const isInRange = ({ date }: { date: Day }): boolean => !from || date >= from;
  return {
    symbol: listing.symbol,
    currency: listing.currency,
    dates: daily.times.slice(start, end),
    close: daily.close.slice(start, end),
    adjClose: daily.adjClose?.slice(start, end) ?? null,
    splits: daily.splits,
    suspectedSplits: daily.suspectedSplits ?? [],
    dividends: daily.dividends?.filter(isInRange) ?? null,
    dividendsDerived: daily.dividendsDerived ?? false,
    ...(daily.dividendsAdjusted && { dividendsAdjusted: true }),
  };
}

const latestHistories = new LRUCache<DailyCloses, { key: string; history: History }>({ max: 16 });

/** The same object for the same question, so that its JSON can be written once. */
export function historyReply(listing: SymbolMatch, daily: DailyCloses, from?: Day, to?: Day): History {
  const key = [listing.symbol, listing.currency, from, to].join();
  if (latestHistories.get(daily)?.key !== key) {
    latestHistories.set(daily, { key, history: sliceHistory(listing, daily, from, to) });
  }
  return latestHistories.get(daily)!.history;
}

export function changeFrom(previousClose: number, price: number): Pick<Quote, 'change' | 'changePct'> {
  return {
    change: roundTo(price - previousClose, 8),
    changePct: roundTo((price / previousClose - 1) * 100, 6),
  };
}

export function lastYearsSplits(splits: ReportedSplit[] | null, day: Day): ReportedSplit[] | null {
  if (!splits?.length) return splits;
  const yearAgo = addDays(day, -366);
  return splits.filter(({ date }) => date >= yearAgo);
}
