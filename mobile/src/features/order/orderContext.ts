import { useMemo } from 'react';
import { useHistory } from '@/hooks/queries/history';
import { useQuotes } from '@/hooks/queries/quotes';
import { getSourceInfo, useSourceInfo } from '@/hooks/queries/source';
import { useToday } from '@/hooks/useToday';
import type { OrderContext } from '@/lib/order/plan';
import { today } from '@/services/clock';
import { newId } from '@/services/ids';
import { getLedger, getRecords, useLedger, useRecords } from '@/store/records';
import { cachedFacts } from '@/kits/ledgerChange/splits/joinSplits';

/** The records and market data of this moment, for use after a wait. */
export function currentOrderContext(): OrderContext {
  const sample = getSourceInfo()?.sample ?? false;
  return { records: getRecords(), ledger: getLedger(), factsOf: cachedFacts, newId, today: today(), sample };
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
  const ledger = useLedger();
  const transactions = useRecords((records) => records.transactions);
  const dismissals = useRecords((records) => records.dismissals);
  const sample = useSourceInfo()?.sample ?? false;
  const quotes = useQuotes(symbol ? [symbol] : []);
  const { data: history, isLoading: historyLoading, error } = useHistory(symbol);
  const quote = quotes.data.get(symbol ?? '');
  const day = useToday();

  const context = useMemo<OrderContext>(
    () => ({
      records: { transactions, dismissals },
      ledger,
      factsOf: (asked) => (asked === symbol ? { quote, history } : cachedFacts(asked)),
      newId,
      today: day,
      sample,
    }),
    [transactions, dismissals, ledger, symbol, quote, history, day, sample],
  );
  const historyFailed = !history && error !== null && error.code !== 'unknownSymbol';
  return { context, quoteLoading: quotes.isLoading, historyLoading, historyFailed };
}
