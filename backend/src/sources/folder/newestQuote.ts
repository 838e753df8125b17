import type { Quote, SymbolMatch } from '@stock-research/market/schemas';
import { quoteWithoutNoise } from '../../prices/repair/floatNoise';
import { changeFrom, lastYearsSplits } from '../../prices/replies';
import type { GivenQuote } from './jsonFiles';
import type { LastClose } from './lastClose';

/** Feeds are often a quarter of an hour late. */
const STILL_TRADING_MS = 25 * 60_000;
const HAS_OFFSET = /[-+]\d\d:\d\d$/;

interface Sources {
  daily?: LastClose;
  intraday: LastClose[];
  given?: GivenQuote;
}

interface Dated {
  last: LastClose;
  asOf: string;
  /** What it is compared by. */
  at: number;
  isFinal: boolean;
}

const inNewYork = ({ currency }: SymbolMatch): boolean => currency === 'USD';

/** A file gives no closing time, and one written during the day holds that day so far. */
function dailyDated(listing: SymbolMatch, last: LastClose): Dated {
  const { figures, newYorkSession, writtenAt } = last;
  const day = figures.exchangeDate;
  const [opens, closes] = inNewYork(listing)
    ? [newYorkSession.opens, newYorkSession.closes]
    : [`${day}T00:00:00Z`, `${day}T23:59:59Z`];
  const isPartDay = writtenAt >= Date.parse(opens) && writtenAt < Date.parse(closes);
  const at = isPartDay ? writtenAt : Date.parse(closes);
  // Midday UTC keeps the date the same in nearly every time zone.
  const closedAt = inNewYork(listing) ? closes : `${day}T12:00:00Z`;
  const asOf = at < Date.parse(closedAt) ? new Date(at).toISOString() : closedAt;
  return { last, asOf, at, isFinal: !isPartDay || !inNewYork(listing) };
}

function intradayDated(listing: SymbolMatch, last: LastClose): Dated {
  const assumedOffset = inNewYork(listing) ? last.newYorkSession.opens.slice(-6) : 'Z';
  const written = last.figures.exchangeDate + last.clock + (HAS_OFFSET.test(last.clock) ? '' : assumedOffset);
  const at = Math.min(Date.parse(written), last.writtenAt);
  return { last, asOf: at < Date.parse(written) ? new Date(at).toISOString() : written, at, isFinal: false };
}

function marketState(listing: SymbolMatch, { last, at, isFinal }: Dated, now: number): Quote['marketState'] {
  if (isFinal || now - at > STILL_TRADING_MS) return 'closed';
  if (!inNewYork(listing)) return 'open';
  if (at < Date.parse(last.newYorkSession.opens)) return 'pre';
  if (at > Date.parse(last.newYorkSession.closes)) return 'post';
  return now < Date.parse(last.newYorkSession.closes) ? 'open' : 'closed';
}

/** The close of the latest earlier day that a file has; the daily file's if several have it. */
function previousClose(day: string, files: LastClose[]): number | undefined {
  const earlier = files
    .flatMap(({ figures, previous }) =>
      [{ day: figures.exchangeDate, price: figures.price }, previous ?? []].flat(),
    )
    .filter((close) => close.day < day);
  return earlier.sort((a, b) => b.day.localeCompare(a.day))[0]?.price;
}

/** The newest of the given quote, the last intraday bar and the last close, dated as such. */
export function newestQuote(listing: SymbolMatch, sources: Sources, now: number): Quote | undefined {
  const { daily, intraday, given } = sources;
  const dated = intraday.map((last) => intradayDated(listing, last));
  if (daily) dated.unshift(dailyDated(listing, daily));
  const files = dated.map(({ last }) => last);
  const dayOf = ({ last }: Dated): string => last.figures.exchangeDate;
  const [newest] = dated.sort((a, b) => dayOf(b).localeCompare(dayOf(a)) || b.at - a.at);
  const splits = daily?.splits ?? { splits: null };

  if (given) {
    const exchangeDate = given.exchangeDate ?? given.asOf.slice(0, 10);
    // The time of a daily bar is only assumed, so within its day the given quote counts as the newer.
    const isOlder = (other: Dated): boolean =>
      exchangeDate < dayOf(other) || (other.last !== daily && Date.parse(given.asOf) < other.at);
    if (!dated.some(isOlder)) {
      const unknown = { dayHigh: null, dayLow: null, volume: null, marketState: 'closed' } as const;
      const known = { ...splits, splits: lastYearsSplits(splits.splits, exchangeDate), exchangeDate };
      return quoteWithoutNoise({ ...listing, ...unknown, ...known, ...given });
    }
  }
  if (!newest) return undefined;
  const { figures } = newest.last;
  return {
    ...listing,
    ...figures,
    ...splits,
    ...changeFrom(previousClose(figures.exchangeDate, files) ?? figures.price, figures.price),
    asOf: newest.asOf,
    marketState: marketState(listing, newest, now),
  };
}
