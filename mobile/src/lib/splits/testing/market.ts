import { addDays, type Day, weekdaysBetween } from '@stock-research/market/day';
import type { History, Quote, ReportedSplit } from '@stock-research/market/schemas';
import { ledgerOf } from '../../ledger/testing/build';
import { applyChanges, NO_RECORDS } from '../../records/changes';
import type { Change, Records } from '../../records/collections';
import type { Dismissal, Trade, Transaction } from '../../records/transaction';
import { answerHistory, answerQuote, statementsBySymbol } from '../answers';
import type { JoinContext } from '../joinSplits';
import type { MarketFacts } from '../reported';
import { type SymbolBook, symbolBook } from '../symbolBook';

export const SYMBOL = 'ALFA';
export const LAST_DAY = '2024-06-28';
export const FOUR_FOR_ONE = { date: '2024-03-04', ratio: '4:1' };

/** The same close on every weekday of the first half of 2024. */
export function flatHistory(close: number, splits: ReportedSplit[] | null, lastDay: Day = LAST_DAY): History {
  const dates: Day[] = [];
  for (let day = '2024-01-02'; day <= lastDay; day = addDays(day, 1)) {
    if (weekdaysBetween(addDays(day, -1), day) === 1) dates.push(day);
  }
  const series = { dates, close: dates.map(() => close), adjClose: null };
  return { symbol: SYMBOL, currency: 'USD', ...series, splits, dividends: null };
}

/** As traded, from a source that only suspects the split: `before` until its day, and 100 from then. */
export function jumpingHistory(before = 400): History {
  const flat = flatHistory(100, null);
  const close = flat.dates.map((day) => (day < FOUR_FOR_ONE.date ? before : 100));
  return { ...flat, close, suspectedSplits: [FOUR_FOR_ONE] };
}

export function quoteOf(price: number, exchangeDate: Day = LAST_DAY, rest: Partial<Quote> = {}): Quote {
  return {
    symbol: SYMBOL,
    name: 'Alfa',
    price,
    change: 0,
    changePct: 0,
    currency: 'USD',
    asOf: `${exchangeDate}T20:00:00Z`,
    dayHigh: null,
    dayLow: null,
    volume: null,
    marketState: 'closed',
    exchangeDate,
    splits: null,
    ...rest,
  };
}

/** A trade made at that day's market price. */
export function atMarket(trade: Trade): Trade {
  return { ...trade, marketPrice: trade.price };
}

export function bookOf(transactions: Transaction[], dismissals: Dismissal[] = []): SymbolBook {
  return symbolBook({ transactions, dismissals }, SYMBOL);
}

let lastId = 0;

/** The facts are the source's; the records' answers are applied, as they are where prices are loaded. */
function contextFor(records: Records, { quote, history }: MarketFacts): JoinContext {
  const statements = statementsBySymbol(records).get(SYMBOL);
  const facts = {
    quote: quote && answerQuote(quote, statements),
    history: history && answerHistory(history, statements),
  };
  return {
    records,
    ledger: ledgerOf(...records.transactions),
    factsOf: (symbol) => (symbol === SYMBOL ? facts : {}),
    newId: () => `new-${++lastId}`,
  };
}

export function contextOf(
  transactions: Transaction[],
  facts: MarketFacts,
  dismissals: Dismissal[] = [],
): JoinContext {
  return contextFor({ ...NO_RECORDS, transactions, dismissals }, facts);
}

export function applied({ records, factsOf }: JoinContext, change: Change): JoinContext {
  return contextFor(applyChanges(records, [change]), factsOf(SYMBOL));
}

export function sharesHeld({ ledger }: JoinContext): string {
  return ledger.current.positions.get(SYMBOL)?.qty.toString() ?? '0';
}
