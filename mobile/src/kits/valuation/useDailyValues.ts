import type { History } from '@stock-research/market/schemas';
import { useMemo } from 'react';
import { useQuotes } from '@/hooks/queries/quotes';
import { useToday } from '@/hooks/useToday';
import { dueDividends } from '@/lib/dividends/dueDividends';
import { dailyValues, type DailyValues } from '@/lib/performance/dailyValues';
import { withDividends } from '@/lib/performance/marketInputs';
import { asksAboutDividends } from '@/lib/records/settings';
import type { MarketFacts } from '@/lib/splits/reported';
import { usableHistories } from '@/lib/valuation/pricing';
import { useRecords } from '@/store/records';
import { type HeldCloses, useHeldCloses } from './useHeldCloses';
import type { ValuedPortfolio } from './useValuation';

export interface AccountDays extends Omit<HeldCloses, 'inputs'> {
  /** Undefined while prices are loading, and null where the current period has no transaction. */
  daily: DailyValues | null | undefined;
  /** Holdings and compared symbols for which the source has no dividends. */
  priceOnly: string[];
}

export function priceOnlyAmong(
  histories: ReadonlyMap<string, History>,
  compare: readonly string[],
): string[] {
  return [...histories.values()]
    .filter(({ symbol, adjClose, dividends }) => (compare.includes(symbol) ? !adjClose : !dividends))
    .map(({ symbol }) => symbol);
}

/** The current period day by day, up to the live total. `compare` lists the symbols of benchmarks and targets. */
export function useDailyValues(portfolio: ValuedPortfolio, compare: readonly string[]): AccountDays {
  const { ledger } = portfolio;
  const transactions = useRecords((records) => records.transactions);
  const dismissals = useRecords((records) => records.dismissals);
  const asks = useRecords(({ settings }) => asksAboutDividends(settings.dividends));
  const today = useToday();
  const { inputs, ...held } = useHeldCloses(portfolio, compare);
  const histories = held.histories.data;
  const quotes = useQuotes(compare);
  const ready = inputs !== undefined && !quotes.isLoading;
  const compareList = compare.join();

  const due = useMemo(() => {
    // Where dividends are recorded as they are seen, only a declined one can be due. That spares reading them all.
    const declined = dismissals.flatMap(({ kind, symbol }) => (kind === 'dividend' && symbol) || []);
    if (!ready || (!asks && declined.length === 0)) return [];
    const factsOf = (symbol: string): MarketFacts => ({ history: histories.get(symbol) });
    return dueDividends(
      { records: { transactions, dismissals }, ledger, factsOf },
      asks ? 'all' : declined,
    ).map(({ row }) => ({
      ...row,
      amount: Number(row.amount),
    }));
  }, [ready, asks, histories, transactions, dismissals, ledger]);

  const daily = useMemo(() => {
    if (!ready) return undefined;
    const series = usableHistories(histories, [], ledger.currency)
      .filter(({ symbol }) => compareList.split(',').includes(symbol))
      .map(
        (history) =>
          [history.symbol, withDividends(history, quotes.data.get(history.symbol), today)] as const,
      );
    return dailyValues(ledger, { ...inputs, compared: new Map(series), due }, today);
  }, [ready, inputs, due, compareList, histories, quotes.data, ledger, today]);

  const priceOnly = useMemo(
    () => priceOnlyAmong(histories, compareList.split(',')),
    [histories, compareList],
  );
  return { ...held, daily, priceOnly };
}
