import type { History } from '@stock-research/market/schemas';
import type { MarketFacts } from '@/lib/splits/reported';
import { cachedQuote } from './quotes';

/** Each symbol's history among these, with the quote that is at hand. */
export function factsAmong(histories: ReadonlyMap<string, History>): (symbol: string) => MarketFacts {
  return (symbol) => ({ quote: cachedQuote(symbol)?.quote, history: histories.get(symbol) });
}
