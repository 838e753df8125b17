import type { Day } from '@stock-research/market/day';
import type { History, Quote } from '@stock-research/market/schemas';
import { dailyValues } from '../../performance/dailyValues';
import { withLivePrices } from '../../performance/marketInputs';
import { closesOf, priceSymbols, symbolsAtCost, usableHistories } from '../../valuation/pricing';
import type { Ledger } from '../types';
import { valueLedger } from '../valuation';

export function quoteOf(symbol: string, day: Day, price: number, more: Partial<Quote> = {}): Quote {
  const noRange = { dayHigh: null, dayLow: null, volume: null };
  const time = { asOf: `${day}T12:00:00Z`, exchangeDate: day, marketState: 'open' } as const;
  return {
    symbol,
    name: symbol,
    price,
    change: 0,
    changePct: 0,
    currency: 'USD',
    splits: null,
    ...noRange,
    ...time,
    ...more,
  };
}

export function historyOf(symbol: string, closes: Record<Day, number>, more: Partial<History> = {}): History {
  const series = { dates: Object.keys(closes), close: Object.values(closes) };
  return { symbol, currency: 'USD', ...series, adjClose: null, splits: null, dividends: null, ...more };
}

/** Prices and values a ledger the way that the Portfolio tab does. */
export function appraise(ledger: Ledger, today: Day, quotes: Quote[] = [], histories: History[] = []) {
  const bySymbol = <Item extends { symbol: string }>(items: Item[]) =>
    new Map(items.map((item) => [item.symbol, item]));
  const market = { quotes: bySymbol(quotes), histories: bySymbol(histories) };
  const records = { transactions: ledger.rows.map((row) => row.tx), dismissals: [] };
  const symbols = [...ledger.current.positions.keys(), ...market.quotes.keys()];
  const pricings = priceSymbols(symbols, records, 'USD', market);
  const valuation = valueLedger(ledger, pricings);
  const closes = closesOf(usableHistories(market.histories, symbolsAtCost(valuation), 'USD'), records);
  const daily = dailyValues(ledger, { closes: withLivePrices(closes, pricings, today) }, today)!;
  return { pricings, valuation, daily };
}
