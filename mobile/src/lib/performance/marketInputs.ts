import { type Day, earliest } from '@stock-research/market/day';
import type { History, Quote } from '@stock-research/market/schemas';
import type { Pricing } from '../ledger/valuation';
import { type Closes, NO_PRICES, type PriceSeries, withLatest } from './prices';

/** How closely a quote's previous close must match the last close for the quote to be the next day's price. */
const SAME_CLOSE = 1e-3;

/** The holdings' closes up to their latest prices, so that the last day's value is the total on screen. */
export function withLivePrices(
  closes: ReadonlyMap<string, Closes>,
  pricings: ReadonlyMap<string, Pricing>,
  today: Day,
): Map<string, Closes> {
  const live = new Map(closes);
  for (const [symbol, pricing] of pricings) {
    if (pricing.status !== 'priced') continue;
    const own = closes.get(symbol) ?? { ...NO_PRICES, factorOn: () => 1 };
    live.set(
      symbol,
      withLatest(own, earliest(today, pricing.day), pricing.price.toNumber() / own.factorOn(today)),
    );
  }
  return live;
}

/** Prices with dividends where the source has them, up to the quote where it follows on from the last close. */
export function withDividends(history: History, quote: Quote | undefined, today: Day): PriceSeries {
  const jumps = history.suspectedSplits?.map(({ date }) => date);
  const series = { dates: history.dates, close: history.adjClose ?? history.close, jumps };
  const lastClose = history.close.at(-1);
  if (!quote || !lastClose) return series;
  const followsOn = Math.abs((quote.price - quote.change) / lastClose - 1) <= SAME_CLOSE;
  if (quote.exchangeDate !== history.dates.at(-1) && !followsOn) return series;
  return withLatest(
    series,
    earliest(today, quote.exchangeDate),
    (series.close.at(-1)! * quote.price) / lastClose,
  );
}
