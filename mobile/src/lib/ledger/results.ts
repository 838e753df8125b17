import { type Day, daysBetween } from '@stock-research/market/day';
import { type Decimal, grossOf, ZERO } from '../money';
import { isTrade } from '../records/transactionTypes';
import type { Ledger, LedgerRow, Lot } from './types';
import { rowsOf } from './replayOrder';
import type { Holding } from './valuation';

/** What one symbol has brought so far, whether or not it is still held. */
export interface SymbolResult {
  symbol: string;
  firstDate: Day;
  lastTradeDate: Day | undefined;
  sells: number;
  /** Of its sells: gross, the cost of the shares that they matched, and their fees. */
  proceeds: Decimal;
  costSold: Decimal;
  sellFees: Decimal;
  buyFees: Decimal;
  realizedPnL: Decimal;
  dividends: Decimal;
}

const NOTHING_YET = {
  lastTradeDate: undefined,
  sells: 0,
  proceeds: ZERO,
  costSold: ZERO,
  sellFees: ZERO,
  buyFees: ZERO,
  realizedPnL: ZERO,
  dividends: ZERO,
};

export function resultsBySymbol(rows: readonly LedgerRow[]): SymbolResult[] {
  const results = new Map<string, SymbolResult>();
  for (const { tx, sale } of rows) {
    if (!isTrade(tx) && tx.type !== 'dividend') continue;
    const result = results.get(tx.symbol) ?? { symbol: tx.symbol, firstDate: tx.date, ...NOTHING_YET };
    results.set(tx.symbol, result);
    if (tx.type === 'dividend') result.dividends = result.dividends.plus(tx.amount);
    else result.lastTradeDate = tx.date;
    if (tx.type === 'buy') result.buyFees = result.buyFees.plus(tx.fee);
    if (sale) {
      result.sells += 1;
      result.proceeds = result.proceeds.plus(sale.gross);
      result.costSold = result.costSold.plus(sale.cost);
      result.sellFees = result.sellFees.plus(sale.fee);
    }
  }
  return [...results.values()].map((result) => ({
    ...result,
    realizedPnL: result.proceeds.minus(result.sellFees).minus(result.costSold),
  }));
}

/** Symbols sold out in the current period, the latest first. */
export function closedPositions(ledger: Ledger): SymbolResult[] {
  const isClosed = ({ tx }: LedgerRow): boolean => 'symbol' in tx && !ledger.current.positions.has(tx.symbol);
  return resultsBySymbol(rowsOf(ledger).filter(isClosed))
    .filter((result) => result.sells > 0)
    .sort((a, b) => daysBetween(a.lastTradeDate!, b.lastTradeDate!));
}

export interface ValuedLot {
  lot: Lot;
  value: Decimal;
  unrealizedPnL: Decimal;
}

/** Rounds the running total instead of each lot, so that the lots add up to the holding exactly. */
export function valueLots({ lots, pricing }: Holding, currency: string): ValuedLot[] {
  let qtySoFar = ZERO;
  let valueSoFar = ZERO;
  return lots.map((lot) => {
    if (pricing.status !== 'priced') return { lot, value: lot.cost, unrealizedPnL: ZERO };
    qtySoFar = qtySoFar.plus(lot.qty);
    const value = grossOf(qtySoFar, pricing.price, currency).minus(valueSoFar);
    valueSoFar = valueSoFar.plus(value);
    return { lot, value, unrealizedPnL: value.minus(lot.cost) };
  });
}

/** A gain as a fraction of what it was made on; null where that is not a positive amount. */
export function gainFraction(gain: Decimal, base: Decimal): number | null {
  return base.greaterThan(0) ? gain.div(base).toNumber() : null;
}
