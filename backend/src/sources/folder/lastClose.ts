import type { Day } from '@stock-research/market/day';
import type { Quote, SymbolMatch } from '@stock-research/market/schemas';
import { CLOSING_MINUTE, newYorkClock } from '../../prices/calendar';
import { changeFrom, lastYearsSplits } from '../../prices/replies';
import type { DailyPrices } from '../../prices/series';
import type { GivenQuote } from './jsonFiles';

/** All that a quote needs from a price file: small enough to keep for every symbol. */
export interface LastClose {
  figures: Omit<Quote, keyof SymbolMatch | 'asOf'>;
  newYorkClose: string;
}

/** From the bars of the file's last day, be that one daily bar or many intraday ones. */
export function lastCloseOf(prices: DailyPrices): LastClose {
  const day: Day = prices.times.at(-1)!.slice(0, 10);
  const start = prices.times.findIndex((time) => time >= day);
  const price = prices.close.at(-1)!;
  const ofDay = (values: number[], combine: (a: number, b: number) => number): number =>
    values.slice(start).reduce((a, b) => combine(a, b));
  const dayHigh = ofDay(prices.high, Math.max);
  const dayLow = ofDay(prices.low, Math.min);
  const volume = ofDay(prices.volume, (a, b) => a + b);
  // A file of closes alone is read as flat bars without volume.
  const hasRange = dayHigh !== dayLow || volume > 0;
  return {
    newYorkClose: newYorkClock(day)(CLOSING_MINUTE),
    figures: {
      price,
      ...changeFrom(prices.close[start - 1] ?? price, price),
      dayHigh: hasRange ? dayHigh : null,
      dayLow: hasRange ? dayLow : null,
      volume: volume || null,
      marketState: 'closed',
      exchangeDate: day,
      splits: lastYearsSplits(prices.splits, day),
    },
  };
}

/** The given quote unless it is older than the last close. */
export function newestQuote(listing: SymbolMatch, last?: LastClose, given?: GivenQuote): Quote | undefined {
  const exchangeDate = given?.exchangeDate ?? given?.asOf.slice(0, 10) ?? '';
  if (given && exchangeDate >= (last?.figures.exchangeDate ?? '')) {
    const splits = lastYearsSplits(last?.figures.splits ?? null, exchangeDate);
    const unknown = { dayHigh: null, dayLow: null, volume: null, marketState: 'closed' } as const;
    return { ...listing, ...unknown, exchangeDate, splits, ...given };
  }
  if (!last) return undefined;
  // A file gives no closing time. Midday UTC keeps the date the same in nearly every time zone.
  const asOf = listing.currency === 'USD' ? last.newYorkClose : `${last.figures.exchangeDate}T12:00:00Z`;
  return { ...listing, ...last.figures, asOf };
}
