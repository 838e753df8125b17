import type { MarketError } from '@stock-research/market/marketData';
import type { History } from '@stock-research/market/schemas';
import { cachedHistory, fetchHistory } from '@/hooks/queries/history';

const AT_ONCE = 4;
const ABOUT_ONE_SYMBOL: MarketError['code'][] = ['unknownSymbol', 'unreadableFile', 'badReply', 'badRequest'];

export interface LoadedHistories {
  histories: Map<string, History>;
  /** Symbols that could not be fetched and have no saved copy. One that the source does not know is not among them. */
  missing: string[];
  /** Why a symbol is missing, or else why a saved copy stands in. */
  error: MarketError | null;
}

/** Fetches each history, or takes its saved copy. Once the server fails, or `signal` aborts, nothing more is asked of it. */
export async function loadHistories(
  symbols: readonly string[],
  signal: AbortSignal,
  onProgress: (done: number) => void,
): Promise<LoadedHistories> {
  const histories = new Map<string, History>();
  const errors = new Map<string, MarketError>();
  const waiting = [...symbols];
  let outage: MarketError | undefined;
  let done = 0;

  async function load(symbol: string): Promise<void> {
    try {
      if (outage) throw outage;
      histories.set(symbol, await fetchHistory(symbol));
    } catch (failure) {
      const error = failure as MarketError;
      if (error.code === 'unknownSymbol') return;
      if (!ABOUT_ONE_SYMBOL.includes(error.code)) outage = error;
      errors.set(symbol, error);
      const saved = cachedHistory(symbol);
      if (saved) histories.set(symbol, saved);
    }
  }

  async function work(): Promise<void> {
    while (waiting.length > 0 && !signal.aborted) {
      await load(waiting.shift()!);
      onProgress(++done);
    }
  }

  await Promise.all(Array.from({ length: AT_ONCE }, work));
  const failed = symbols.filter((symbol) => errors.has(symbol));
  const missing = failed.filter((symbol) => !histories.has(symbol));
  return { histories, missing, error: errors.get(missing[0] ?? failed[0] ?? '') ?? null };
}
