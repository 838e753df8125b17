import type { MarketError } from '@stock-research/market/marketData';
import type { Quote } from '@stock-research/market/schemas';
import { cachedQuote, fetchQuotes } from '@/hooks/queries/quotes';
import { isStale } from '@/lib/order/fill';

interface RefreshedQuotes {
  /** Every given quote, fresh where it had to be and could be. */
  quotes: ReadonlyMap<string, Quote>;
  /** Symbols whose price moved. Show the new figures before saving. */
  changed: string[];
  /** Set where a stale quote could not be refreshed. */
  failed: MarketError | null;
}

export function needsRefresh(quote: Quote): boolean {
  const now = Date.now();
  return isStale(quote, cachedQuote(quote.symbol)?.fetchedAt ?? now, now);
}

/** Call before recording trades at quoted prices: it asks again for those over a minute old in an open market. */
export async function refreshStaleQuotes(given: Iterable<Quote>): Promise<RefreshedQuotes> {
  const quotes = new Map([...given].map((quote) => [quote.symbol, quote]));
  const stale = [...quotes.values()].filter(needsRefresh);
  try {
    const fresh = await fetchQuotes(stale.map((quote) => quote.symbol));
    const moved = stale.filter(({ symbol, price }) => (fresh.get(symbol)?.price ?? price) !== price);
    return {
      quotes: new Map([...quotes, ...fresh]),
      changed: moved.map(({ symbol }) => symbol),
      failed: null,
    };
  } catch (error) {
    return { quotes, changed: [], failed: error as MarketError };
  }
}
