import type { Quote } from '@stock-research/market/schemas';

const MINUTE_MS = 60_000;
/** Feeds run up to twenty minutes behind. An older price says nothing of the market now. */
const LONGEST_DELAY_MINUTES = 30;

export interface QuoteStanding {
  kind: 'live' | 'delayed' | 'stale' | 'lastClose';
  /** Set where the source calls the market open, and the price is not live. */
  minutesOld?: number;
}

export function isOverAMinuteAgo(instant: number, now: number): boolean {
  return now - instant > MINUTE_MS;
}

/** What a quote may be called at `now`. Its age decides, whatever the source says of the market. */
export function standingOf({ marketState, asOf }: Quote, now: number): QuoteStanding {
  if (marketState !== 'open') return { kind: 'lastClose' };
  const quotedAt = Date.parse(asOf);
  if (!isOverAMinuteAgo(quotedAt, now)) return { kind: 'live' };
  const minutesOld = Math.floor((now - quotedAt) / MINUTE_MS);
  return { kind: minutesOld > LONGEST_DELAY_MINUTES ? 'stale' : 'delayed', minutesOld };
}

/** A quote of a closed market is asked for again too, since the market may have opened. */
export function needsRefresh(quote: Quote, fetchedAt: number, now: number): boolean {
  return isOverAMinuteAgo(fetchedAt, now) || standingOf(quote, now).minutesOld !== undefined;
}
