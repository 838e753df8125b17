import type { Day } from '@stock-research/market/day';
import type { MarketError } from '@stock-research/market/marketData';
import { ledgerStart, loadHistories } from '@/hooks/queries/history';
import { loadQuotes } from '@/hooks/queries/quotes';
import { getSourceInfo } from '@/hooks/queries/source';
import { priceSymbols } from '@/lib/valuation/pricing';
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

/** The portfolio of a day with its prices: fresh quotes today, closes before. It never rejects. */
export async function priceDay(date: Day): Promise<PricedDay> {
  const live = date >= today();
  const readPortfolio = (): PortfolioOnDay => portfolioOn(getLedger(), live ? undefined : date);
  const symbols = readPortfolio().holdings.map(({ symbol }) => symbol);
  const [{ quotes, error: quoteError }, { histories, error: historyError }] = await Promise.all([
    loadQuotes(live ? symbols : []),
    loadHistories(symbols, undefined, ledgerStart()),
  ]);

  // Read again: the replies may have brought a split, which is recorded at once.
  const portfolio = readPortfolio();
  return {
    date,
    portfolio,
    pricings: live
      ? priceSymbols(symbols, getRecords(), portfolio.currency, { quotes, histories })
      : priceAtClose(portfolio, date, getRecords(), histories),
    sample: symbols.length > 0 && getSourceInfo()?.sample === true,
    failure: live ? quoteError : historyError,
  };
}
