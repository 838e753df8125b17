import { useMemo } from 'react';
import type { MarketResult } from '@/hooks/queries/client';
import { useLedgerHistories } from '@/hooks/queries/history';
import { rowsOf } from '@/lib/ledger';
import { closesOf, symbolsAtCost, usableHistories } from '@/lib/valuation/pricing';
import { endingAt, rowsByHolding, valueOverTime, type ValueHistory } from '@/lib/ledger/valueHistory';
import { useToday } from '@/hooks/useToday';
import { useRecords } from '@/store/records';
import type { ValuedPortfolio } from './useValuation';

/** Each history is a download. PortfolioHistory this many, the closed positions bought earliest count at cost. */
const MAX_CLOSED_HISTORIES = 200;

interface PortfolioHistory {
  /** Undefined while prices are loading. */
  history: ValueHistory | undefined;
  closes: MarketResult<unknown>;
}

/** What the daily closes of everything held in this period add to the valuation. */
export function usePortfolioHistory({ ledger, valuation, isLoading }: ValuedPortfolio): PortfolioHistory {
  const dismissals = useRecords((records) => records.dismissals);
  const day = useToday();
  const symbols = useMemo(() => {
    const { positions } = ledger.current;
    const closed = [...rowsByHolding(rowsOf(ledger)).keys()].filter((symbol) => !positions.has(symbol));
    return [...positions.keys(), ...closed.slice(-MAX_CLOSED_HISTORIES)];
  }, [ledger]);
  const closes = useLedgerHistories(symbols);

  // As text, so that a new price, which makes a new valuation, does not rebuild the past.
  const atCost = symbolsAtCost(valuation).join();
  const ready = !isLoading && !closes.isLoading;
  const past = useMemo(() => {
    if (!ready) return undefined;
    const usable = usableHistories(closes.data, atCost.split(','), ledger.currency);
    const records = { transactions: ledger.rows.map((row) => row.tx), dismissals };
    return {
      history: valueOverTime(ledger, closesOf(usable, records), day),
    };
  }, [ready, closes.data, atCost, ledger, dismissals, day]);

  const value = valuation.value.toNumber();
  const history = useMemo(() => past && endingAt(past.history, value), [past, value]);
  return { history, closes };
}
