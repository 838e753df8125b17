import { historiesFrom } from '@stock-research/market/historyMarks';
import type { MarketData } from '@stock-research/market/marketData';
import { setImmediate } from 'node:timers/promises';

/** What a source has to answer by itself. */
export type Source = Omit<MarketData, 'histories'>;

export function withHistories(source: Source): MarketData {
  // Making many histories must not hold up other requests.
  return { ...source, histories: historiesFrom((query) => setImmediate().then(() => source.history(query))) };
}
