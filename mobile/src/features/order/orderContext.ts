import { useMemo } from 'react';
import { useHistory } from '@/hooks/queries/history';
import { useQuotes } from '@/hooks/queries/quotes';
import { useSourceInfo } from '@/hooks/queries/source';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import type { OrderContext } from '@/lib/order/plan';
import { newId } from '@/services/ids';
import { useStoreState } from '@/store/records';
import { cachedFacts } from '@/kits/ledgerChange/changeContext';

interface WatchedContext {
  context: OrderContext;
  quoteLoading: boolean;
  historyLoading: boolean;
  /** The source failed, and no saved history stands in. */
  historyFailed: boolean;
}

/** The records and market data to draw with. It fetches the symbol's quote and history, against which a typed price is checked. */
export function useOrderContext(symbol: string | undefined): WatchedContext {
  const { records, ledger } = useStoreState();
  const sample = useSourceInfo()?.sample ?? false;
  const quotes = useQuotes(symbol ? [symbol] : []);
  const { data: history, isLoading: historyLoading, error } = useHistory(symbol);
  const quote = quotes.data.get(symbol ?? '');
  const day = useToday();
  const now = useNow();

  const context = useMemo<OrderContext>(
    () => ({
      records,
      ledger,
      factsOf: (asked) => (asked === symbol ? { quote, history } : cachedFacts(asked)),
      newId,
      today: day,
      now,
      sample,
    }),
    [records, ledger, symbol, quote, history, day, now, sample],
  );
  const historyFailed = !history && error !== null && error.code !== 'unknownSymbol';
  return { context, quoteLoading: quotes.isLoading, historyLoading, historyFailed };
}
