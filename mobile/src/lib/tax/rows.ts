import type { Day } from '@stock-research/market/day';
import type { LedgerRow, Match } from '../ledger';
import { type Decimal, roundMoney, sum } from '../money';
import { movesShares } from '../records/transactionTypes';
import { termOf, type Term } from './term';

/** The part of one sell or write-off that has one term. Gain = proceeds − cost − fee. */
export interface TaxRow {
  txId: string;
  date: Day;
  symbol: string;
  qty: Decimal;
  /** Before the sell's fee. */
  proceeds: Decimal;
  /** Includes the buy's fee. */
  cost: Decimal;
  fee: Decimal;
  gain: Decimal;
  term: Term;
}

function rowsOfSell({ tx, sale }: LedgerRow, currency: string, longTermDays: number): TaxRow[] {
  if (!sale || !movesShares(tx)) return [];
  const { id: txId, date, symbol } = tx;

  function row(term: Term, matches: readonly Match[], proceeds: Decimal, fee: Decimal): TaxRow {
    const qty = sum(matches.map((match) => match.qty));
    const cost = sum(matches.map((match) => match.cost));
    return { txId, date, symbol, qty, proceeds, cost, fee, gain: proceeds.minus(cost).minus(fee), term };
  }

  const matchesOf = (term: Term): Match[] =>
    sale.matches.filter((match) => termOf(match.lot.openDate, date, longTermDays) === term);
  const long = matchesOf('long');
  if (long.length === 0) return [row('short', sale.matches, sale.gross, sale.fee)];
  if (long.length === sale.matches.length) return [row('long', long, sale.gross, sale.fee)];

  const longQty = sum(long.map((match) => match.qty));
  const longShare = (amount: Decimal): Decimal => roundMoney(amount.times(longQty).div(sale.qty), currency);
  const longRow = row('long', long, longShare(sale.gross), longShare(sale.fee));
  return [
    longRow,
    row('short', matchesOf('short'), sale.gross.minus(longRow.proceeds), sale.fee.minus(longRow.fee)),
  ];
}

/** One row for each sell and term, in replay order, a sell's long row first. */
export function taxRowsOf(rows: readonly LedgerRow[], currency: string, longTermDays: number): TaxRow[] {
  return rows.flatMap((row) => rowsOfSell(row, currency, longTermDays));
}
