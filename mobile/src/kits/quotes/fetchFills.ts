import type { Day } from '@stock-research/market/day';
import type { MarketError } from '@stock-research/market/marketData';
import { loadHistories } from '@/hooks/queries/history';
import { fetchQuotes } from '@/hooks/queries/quotes';
import { getSourceInfo } from '@/hooks/queries/source';
import type { Fill, NoFill } from '@/lib/order/fill';
import { marketFill, type OrderContext } from '@/lib/order/plan';
import { today } from '@/services/clock';
import { currentContext } from '@/kits/ledgerChange/changeContext';

export type FillOutcome =
  | { status: 'filled'; fill: Fill }
  | { status: 'none'; reason: NoFill }
  /** Without an `error`, the source answered and left the symbol out. */
  | { status: 'failed'; error: MarketError | null; cached: Fill | undefined };

/** The records and market data of this moment, for use after a wait. */
export function currentOrderContext(): OrderContext {
  return { ...currentContext(), today: today(), now: Date.now(), sample: getSourceInfo()?.sample ?? false };
}

interface Reply {
  error: MarketError | null;
  isAnswered(symbol: string): boolean;
}

async function ask(symbols: readonly string[], wantsQuotes: boolean): Promise<Reply> {
  if (!wantsQuotes) {
    const { error } = await loadHistories(symbols);
    return { error, isAnswered: () => !error };
  }
  return fetchQuotes(symbols).then(
    (quotes) => ({ error: null, isAnswered: (symbol) => quotes.has(symbol) }),
    (error: MarketError) => ({ error, isAnswered: () => false }),
  );
}

/** Asks the source for each symbol's price on `date`. What it does not give just now is never passed off as fresh. */
export async function fetchFills(symbols: readonly string[], date: Day): Promise<FillOutcome[]> {
  const wantsQuotes = date >= today();
  const fetchedAt = Date.now();
  const { error, isAnswered } = await ask(symbols, wantsQuotes);
  const context = currentOrderContext();
  return symbols.map((symbol) => {
    const result = marketFill(symbol, date, context, !isAnswered(symbol));
    const fill = result?.ok ? result.fill : undefined;
    if (error || (fill && !isAnswered(symbol))) return { status: 'failed', error, cached: fill };
    if (fill) return { status: 'filled', fill: { ...fill, fetchedAt } };
    const reason: NoFill =
      result?.ok === false ? result.reason : { code: wantsQuotes ? 'noQuote' : 'noHistory' };
    return { status: 'none', reason };
  });
}
