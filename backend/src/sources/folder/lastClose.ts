import type { Day } from '@stock-research/market/day';
import type { Quote } from '@stock-research/market/schemas';
import { CLOSING_MINUTE, newYorkClock, OPENING_MINUTE } from '../../prices/calendar';
import { withoutNoise } from '../../prices/repair/floatNoise';
import { lastYearsSplits } from '../../prices/replies';
import { rowFrom } from '../../prices/series';
import type { FilePrices } from './priceFile';

/** All that a quote needs from a price file: small enough to keep for every symbol. */
export interface LastClose {
  figures: Pick<Quote, 'price' | 'dayHigh' | 'dayLow' | 'volume' | 'exchangeDate'>;
  splits: Pick<Quote, 'splits' | 'suspectedSplits'>;
  previous?: { day: Day; price: number };
  /** Of the last bar: `THH:MM:SS`, and its offset if one is written. Empty for a daily bar. */
  clock: string;
  newYorkSession: { opens: string; closes: string };
  writtenAt: number;
  notes: string[];
}

/** From the bars of the file's last day, be that one daily bar or many intraday ones. */
export function lastCloseOf(prices: FilePrices, writtenAt: number): LastClose {
  const { times, close, notes } = prices;
  const day: Day = times.at(-1)!.slice(0, 10);
  const start = rowFrom(times, day);
  const ofDay = (values: number[], combine: (a: number, b: number) => number): number =>
    values.slice(start).reduce((a, b) => combine(a, b));
  const dayHigh = withoutNoise(ofDay(prices.high, Math.max));
  const dayLow = withoutNoise(ofDay(prices.low, Math.min));
  const volume = ofDay(prices.volume, (a, b) => a + b);
  // A file of closes alone is read as flat bars without volume.
  const hasRange = dayHigh !== dayLow || volume > 0;
  const newYorkTime = newYorkClock(day);
  const suspectedSplits = lastYearsSplits(prices.suspectedSplits ?? null, day);
  return {
    figures: {
      price: withoutNoise(close.at(-1)!),
      dayHigh: hasRange ? dayHigh : null,
      dayLow: hasRange ? dayLow : null,
      volume: volume || null,
      exchangeDate: day,
    },
    splits: {
      splits: lastYearsSplits(prices.splits, day),
      ...(suspectedSplits?.length && { suspectedSplits }),
    },
    previous:
      start > 0 ? { day: times[start - 1]!.slice(0, 10), price: withoutNoise(close[start - 1]!) } : undefined,
    clock: times.at(-1)!.slice(10),
    newYorkSession: { opens: newYorkTime(OPENING_MINUTE), closes: newYorkTime(CLOSING_MINUTE) },
    writtenAt,
    notes,
  };
}
