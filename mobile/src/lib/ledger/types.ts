import type { Decimal } from '../money';
import type { Transaction } from '../records/transaction';
import type { Total } from '../records/transactionTypes';
import type { LedgerRow, Lot } from './rows';

export type { LedgerRow, Lot, Match, Position, Sale } from './rows';

export interface OpenPosition {
  readonly symbol: string;
  readonly qty: Decimal;
  readonly cost: Decimal;
  /** Oldest first, the order in which sells take them. */
  readonly lots: readonly Lot[];
}

/** The stretch between two resets, with its totals after its last row. */
export interface LedgerPeriod extends Readonly<Record<Total, Decimal>> {
  readonly index: number;
  /** Its rows are `rows.slice(firstRow, endRow)`. */
  readonly firstRow: number;
  readonly endRow: number;
  readonly cash: Decimal;
  /** Open positions only, by symbol. */
  readonly positions: ReadonlyMap<string, OpenPosition>;
}

export interface Ledger {
  readonly currency: string;
  /** In replay order. */
  readonly rows: readonly LedgerRow[];
  readonly periods: readonly LedgerPeriod[];
  /** The last of `periods`. */
  readonly current: LedgerPeriod;
}

export type LedgerRefusal =
  | { code: 'notEnoughCash' | 'notEnoughShares'; tx: Transaction; available: Decimal; shortfall: Decimal }
  /** Quantity × price rounds to nothing. */
  | { code: 'zeroGross'; tx: Transaction }
  /** An amount or a fee is finer than the currency's minor unit. */
  | { code: 'tooPrecise'; tx: Transaction; field: 'amount' | 'fee'; decimals: number }
  /** Cash or a holding would need more than `MAX_WHOLE_DIGITS` whole digits. */
  | { code: 'tooLarge'; tx: Transaction }
  /** A reverse split would round a lot that has a cost down to no shares. */
  | { code: 'splitErasesLot'; tx: Transaction }
  | { code: 'tooManyTransactions'; limit: number };

export type ReplayResult = { ok: true; ledger: Ledger } | { ok: false; refusal: LedgerRefusal };

export interface LedgerChange {
  /** Added, or replacing the transaction with the same id. */
  put?: readonly Transaction[];
  remove?: readonly string[];
}
