import type { History, Quote } from '@stock-research/market/schemas';
import { useMemo } from 'react';
import type { MarketResult } from '@/hooks/queries/client';
import { useLedgerHistories } from '@/hooks/queries/history';
import { useQuotes } from '@/hooks/queries/quotes';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { type Ledger, type Pricing, type Valuation, valueLedger } from '@/lib/ledger';
import { priceSymbols } from '@/lib/valuation/pricing';
import { tradesSince } from '@/lib/ledger/todaysChange';
import { useToday } from '@/hooks/useToday';
import { useLedger, useRecords } from '@/store/records';

export interface ValuedPortfolio {
  ledger: Ledger;
  valuation: Valuation;
  /** Of the holdings, and of what was sold out today. */
  pricings: ReadonlyMap<string, Pricing>;
  /** As the source gives them, for names and for `MarketNotice`. Prices to use are in `valuation`. */
  quotes: MarketResult<ReadonlyMap<string, Quote>>;
  histories: MarketResult<ReadonlyMap<string, History>>;
  /** True until every holding has had its quote and its split check, or failed to. */
  isLoading: boolean;
}

/** The current period at the latest prices. The histories behind "check split" are read once the total is on screen. */
export function useValuation(): ValuedPortfolio {
  const ledger = useLedger();
  const transactions = useRecords((records) => records.transactions);
  const dismissals = useRecords((records) => records.dismissals);
  const day = useToday();

  const symbols = useMemo(
    () => [...new Set([...ledger.current.positions.keys(), ...tradesSince(ledger, day).keys()])],
    [ledger, day],
  );
  const quotes = useQuotes(symbols);
  const painted = useAfterFirstPaint(!quotes.isLoading);
  const histories = useLedgerHistories(painted ? symbols : []);

  const pricings = useMemo(() => {
    const market = { quotes: quotes.data, histories: histories.data };
    return priceSymbols(symbols, { transactions, dismissals }, ledger.currency, market);
  }, [symbols, transactions, dismissals, ledger.currency, quotes.data, histories.data]);
  const valuation = useMemo(() => valueLedger(ledger, pricings), [ledger, pricings]);

  const isLoading = symbols.length > 0 && (!painted || quotes.isLoading || histories.isLoading);
  return { ledger, valuation, pricings, quotes, histories, isLoading };
}
