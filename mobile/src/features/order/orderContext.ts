import { useMemo } from 'react';
import { useHistory } from '@/hooks/queries/history';
import { useQuotes } from '@/hooks/queries/quotes';
import { getSourceInfo, useSourceInfo } from '@/hooks/queries/source';
import { useToday } from '@/hooks/useToday';
import type { OrderContext } from '@/lib/order/plan';
import { today } from '@/services/clock';
import { newId } from '@/services/ids';
import { useStoreState } from '@/store/records';
import { cachedFacts, currentContext } from '@/kits/ledgerChange/changeContext';

/** The records and market data of this moment, for use after a wait. */
export function currentOrderContext(): OrderContext {
  return { ...currentContext(), today: today(), sample: getSourceInfo()?.sample ?? false };
}

interface WatchedContext {
  context: OrderContext;
  quoteLoading: boolean;
  historyLoading: boolean;
  /** The source failed, and no saved history stands in. */
  historyFailed: boolean;
}

/** The same for drawing. It fetches the symbol's quote and history, against which a typed price is checked. */
export function useOrderContext(symbol: string | undefined): WatchedContext {
  const { records, ledger } = useStoreState();
  const sample = useSourceInfo()?.sample ?? false;
  const quotes = useQuotes(symbol ? [symbol] : []);
  const { data: history, isLoading: historyLoading, error } = useHistory(symbol);
  const quote = quotes.data.get(symbol ?? '');
  const day = useToday();

  const context = useMemo<OrderContext>(
    () => ({
      records,
      ledger,
      factsOf: (asked) => (asked === symbol ? { quote, history } : cachedFacts(asked)),
      newId,
      today: day,
      sample,
    }),
    [records, ledger, symbol, quote, history, day, sample],
  );
  const historyFailed = !history && error !== null && error.code !== 'unknownSymbol';
  return { context, quoteLoading: quotes.isLoading, historyLoading, historyFailed };
}
