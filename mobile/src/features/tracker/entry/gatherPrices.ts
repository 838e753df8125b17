import type { Day } from '@stock-research/market/day';
import type { MarketError } from '@stock-research/market/marketData';
import { cachedHistory, fetchHistory } from '@/hooks/queries/history';
import { cachedQuote, fetchQuotes } from '@/hooks/queries/quotes';
import { getSourceInfo } from '@/hooks/queries/source';
import { priceSymbols } from '@/lib/ledger/pricing';
import type { PortfolioOnDay } from '@/lib/tracker/measure';
import { type DayPricing, portfolioOn, priceAtClose } from '@/lib/tracker/prices';
import { today } from '@/services/clock';
import { getLedger, getRecords } from '@/store/records';

export interface PricedDay {
  date: Day;
  portfolio: PortfolioOnDay;
  pricings: ReadonlyMap<string, DayPricing>;
  sample: boolean;
  /** Set where the source failed, so that saved prices stand in. */
  failure: MarketError | null;
}

function failureOf(work: Promise<unknown>): Promise<MarketError | null> {
  return work.then(
    () => null,
    (error: MarketError) => error,
  );
}

/** Gives up at the first failure that is not about one symbol, so a dead source costs one timeout. */
function fetchHistories(symbols: readonly string[]): Promise<unknown> {
  const tolerate = (error: MarketError): void => {
    if (error.code !== 'unknownSymbol' && error.code !== 'unreadableFile') throw error;
  };
  return Promise.all(symbols.map((symbol) => fetchHistory(symbol).catch(tolerate)));
}

function known<Value>(
  symbols: readonly string[],
  read: (symbol: string) => Value | undefined,
): Map<string, Value> {
  const values = new Map<string, Value>();
  for (const symbol of symbols) {
    const value = read(symbol);
    if (value) values.set(symbol, value);
  }
  return values;
}

/** The portfolio of a day with its prices: fresh quotes today, closes before. It never rejects. */
export async function gatherPrices(date: Day): Promise<PricedDay> {
  const live = date >= today();
  const readPortfolio = (): PortfolioOnDay => portfolioOn(getLedger(), live ? undefined : date);
  const symbols = readPortfolio().holdings.map(({ symbol }) => symbol);
  const [quoteFailure, historyFailure] = await Promise.all([
    live ? failureOf(fetchQuotes(symbols)) : null,
    failureOf(fetchHistories(symbols)),
  ]);

  // Read again: the replies may have brought a split, which is recorded at once.
  const portfolio = readPortfolio();
  const histories = known(symbols, (symbol) => cachedHistory(symbol));
  const quotes = known(symbols, (symbol) => cachedQuote(symbol)?.quote);
  return {
    date,
    portfolio,
    pricings: live
      ? priceSymbols(symbols, getRecords(), portfolio.currency, { quotes, histories })
      : priceAtClose(portfolio, date, getRecords(), histories),
    sample: symbols.length > 0 && getSourceInfo()?.sample === true,
    failure: live ? quoteFailure : historyFailure,
  };
}
