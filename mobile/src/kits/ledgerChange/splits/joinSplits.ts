import { useMemo } from 'react';
import { cachedHistory, useHistories } from '@/hooks/queries/history';
import { cachedQuote } from '@/hooks/queries/quotes';
import type { Change } from '@/lib/records/collections';
import { type JoinedChange, joinSplits, symbolsTouched } from '@/lib/splits/joinSplits';
import type { MarketFacts } from '@/lib/splits/reported';
import { newId } from '@/services/ids';
import { useLedger, useRecords } from '@/store/records';

export function cachedFacts(symbol: string): MarketFacts {
  return { quote: cachedQuote(symbol)?.quote, history: cachedHistory(symbol) };
}

/** A change with its reported splits joined; offline, the cached ones. While `loading`, more splits may still join. */
export function useJoinedChange(change: Change | null): (JoinedChange & { loading: boolean }) | null {
  const transactions = useRecords((records) => records.transactions);
  const dismissals = useRecords((records) => records.dismissals);
  const ledger = useLedger();
  const symbols = useMemo(() => (change ? symbolsTouched(transactions, change) : []), [transactions, change]);
  const { data: histories, isLoading: loading } = useHistories(symbols);
  return useMemo(() => {
    if (!change) return null;
    const factsOf = (symbol: string): MarketFacts => ({
      quote: cachedQuote(symbol)?.quote,
      history: histories.get(symbol),
    });
    return {
      ...joinSplits(change, { records: { transactions, dismissals }, ledger, factsOf, newId }),
      loading,
    };
  }, [change, transactions, dismissals, ledger, histories, loading]);
}
