import { type Day, daysBetween } from '@stock-research/market/day';
import { type Decimal, grossOf, ZERO } from '../money';
import type { Transaction } from '../records/transaction';
import { isTrade, movesShares, symbolOf, TRANSACTION_TYPES } from '../records/transactionTypes';
import type { Ledger, Lot } from './types';
import { latestName, renamesOf } from './renames';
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
  /** Its `fee` and `tax` rows. */
  charges: Decimal;
  taxes: Decimal;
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
  charges: ZERO,
  taxes: ZERO,
};

/** Of the current period's rows that `wanted` keeps. What a holding brought before a rename is under its latest name. */
export function resultsBySymbol(
  ledger: Ledger,
  wanted: (symbol: string, tx: Transaction) => boolean = () => true,
): SymbolResult[] {
  const renames = renamesOf(ledger);
  const results = new Map<string, SymbolResult>();
  for (const { tx, sale } of rowsOf(ledger)) {
    const own = symbolOf(tx);
    if (own === undefined || (movesShares(tx) && !isTrade(tx) && !sale)) continue;
    const symbol = latestName(renames, own, tx.date);
    if (!wanted(symbol, tx)) continue;
    const result = results.get(symbol) ?? { symbol, firstDate: tx.date, ...NOTHING_YET };
    results.set(symbol, result);
    if (tx.type === 'dividend' || tx.type === 'fee' || tx.type === 'tax') {
      const { total } = TRANSACTION_TYPES[tx.type];
      result[total] = result[total].plus(tx.amount);
    } else result.lastTradeDate = tx.date;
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

/** Symbols sold out or written off in the current period, the latest first. */
export function closedPositions(ledger: Ledger): SymbolResult[] {
  return resultsBySymbol(ledger, (symbol) => !ledger.current.positions.has(symbol))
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
