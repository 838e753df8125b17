import { useMemo } from 'react';
import type { MarketResult } from '@/hooks/queries/client';
import { useLedgerHistories } from '@/hooks/queries/history';
import { useQuotes } from '@/hooks/queries/quotes';
import { useToday } from '@/hooks/useToday';
import { type Ledger, rowsOf } from '@/lib/ledger';
import { dailyValues, type DailyValues } from '@/lib/performance/dailyValues';
import { withDividends, withLivePrices } from '@/lib/performance/marketInputs';
import { closesOf, symbolsAtCost, usableHistories } from '@/lib/valuation/pricing';
import { useRecords } from '@/store/records';
import type { ValuedPortfolio } from './useValuation';

/** Each history is a download. Past this many, the closed positions last traded earliest have no prices. */
const MAX_CLOSED_HISTORIES = 200;
const NOTHING: readonly string[] = [];

/** Why a symbol lacks prices. `none` is where the source has none for the days in question. */
export type GapCause = 'notLoaded' | 'otherCurrency' | 'checkSplit' | 'noQuote' | 'none';

export interface AccountDays {
  /** Undefined while prices are loading, and null where the current period has no transaction. */
  daily: DailyValues | null | undefined;
  /** Every symbol held in the current period. */
  held: string[];
  /** For `MarketNotice` and Retry. */
  histories: MarketResult<unknown>;
  /** Holdings and compared symbols for which the source has no dividends. */
  priceOnly: string[];
  causeOf(symbol: string): GapCause;
}

function symbolsHeld(ledger: Ledger): string[] {
  const open = ledger.current.positions;
  const closed = new Set<string>();
  for (const { position } of rowsOf(ledger).reverse()) {
    if (position && !open.has(position.symbol) && closed.size < MAX_CLOSED_HISTORIES)
      closed.add(position.symbol);
  }
  return [...open.keys(), ...closed];
}

/** The current period day by day, up to the live total. `compare` lists the symbols of benchmarks and targets. */
export function useDailyValues(
  portfolio: ValuedPortfolio,
  compare: readonly string[] = NOTHING,
): AccountDays {
  const { ledger, valuation, pricings } = portfolio;
  const { currency } = ledger;
  const transactions = useRecords((records) => records.transactions);
  const dismissals = useRecords((records) => records.dismissals);
  const today = useToday();
  const held = useMemo(() => symbolsHeld(ledger), [ledger]);
  const histories = useLedgerHistories([...held, ...compare]);
  const quotes = useQuotes(compare);
  const ready = !portfolio.isLoading && !histories.isLoading && !quotes.isLoading;

  // Lists are keyed as text, so that a new price does not check every trade against the closes again.
  const atCost = symbolsAtCost(valuation).join();
  const compareList = compare.join();
  const closes = useMemo(
    () =>
      ready
        ? closesOf(usableHistories(histories.data, atCost.split(','), currency), { transactions, dismissals })
        : undefined,
    [ready, histories.data, atCost, currency, transactions, dismissals],
  );

  const daily = useMemo(() => {
    if (!closes) return undefined;
    const wanted = compareList.split(',');
    const series = usableHistories(histories.data, [], currency)
      .filter(({ symbol }) => wanted.includes(symbol))
      .map(
        (history) =>
          [history.symbol, withDividends(history, quotes.data.get(history.symbol), today)] as const,
      );
    return dailyValues(
      ledger,
      { closes: withLivePrices(closes, pricings, today), compared: new Map(series) },
      today,
    );
  }, [closes, compareList, histories.data, quotes.data, currency, ledger, pricings, today]);

  function causeOf(symbol: string): GapCause {
    const history = histories.data.get(symbol);
    const failure = histories.errors.get(symbol);
    if (!history) return failure && failure.code !== 'unknownSymbol' ? 'notLoaded' : 'none';
    if (history.currency !== currency) return 'otherCurrency';
    const status = pricings.get(symbol)?.status;
    return status === 'checkSplit' ? status : status === 'noPrice' ? 'noQuote' : 'none';
  }

  const priceOnly = useMemo(
    () =>
      [...histories.data.values()]
        .filter(({ symbol, adjClose, dividends }) =>
          compareList.split(',').includes(symbol) ? !adjClose : !dividends,
        )
        .map(({ symbol }) => symbol),
    [histories.data, compareList],
  );
  return { daily, held, histories, priceOnly, causeOf };
}
