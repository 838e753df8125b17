import type { History, Quote } from '@stock-research/market/schemas';
import { Decimal } from '../money';
import { closeFactors, quoteInLedgerShares } from '../splits/ledgerShares';
import { ledgerQuestion } from '../splits/questions';
import { type SplitRecords, symbolBook } from '../splits/symbolBook';
import type { Pricing, Valuation } from '../ledger/valuation';
import type { Closes } from '../performance/prices';

export interface MarketView {
  quotes: ReadonlyMap<string, Quote>;
  histories: ReadonlyMap<string, History>;
}

/** Each symbol's quote in the ledger's shares, or why there is none to use. */
export function priceSymbols(
  symbols: readonly string[],
  records: SplitRecords,
  currency: string,
  { quotes, histories }: MarketView,
): Map<string, Pricing> {
  function pricingOf(symbol: string): Pricing {
    const quote = quotes.get(symbol);
    if (!quote) return { status: 'noPrice' };
    if (quote.currency !== currency) return { status: 'noPrice', currency: quote.currency };
    const book = symbolBook(records, symbol);
    const history = histories.get(symbol);
    if (ledgerQuestion(book, { quote, history })) return { status: 'checkSplit' };
    const { price, change, exchangeDate, asOf } = quoteInLedgerShares(quote, book, history);
    const previousClose = Decimal.sub(price, change);
    return { status: 'priced', price: new Decimal(price), previousClose, day: exchangeDate, asOf };
  }
  return new Map(symbols.map((symbol) => [symbol, pricingOf(symbol)]));
}

/** Leaves out the holdings that count at cost today, so that the line has no cliff at its end. */
export function usableHistories(
  histories: ReadonlyMap<string, History>,
  atCost: readonly string[],
  currency: string,
): History[] {
  const leftOut = new Set(atCost);
  return [...histories.values()].filter(
    (history) => history.currency === currency && !leftOut.has(history.symbol),
  );
}

export function symbolsAtCost({ holdings }: Valuation): string[] {
  return holdings
    .filter((holding) => holding.pricing.status !== 'priced')
    .map((holding) => holding.symbol)
    .sort();
}

export function closesOf(histories: readonly History[], records: SplitRecords): Map<string, Closes> {
  return new Map(
    histories.map((history) => {
      const { symbol, dates, close } = history;
      return [symbol, { dates, close, factorOn: closeFactors(history, symbolBook(records, symbol)) }];
    }),
  );
}
