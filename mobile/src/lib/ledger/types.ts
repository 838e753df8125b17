import type { Day } from '@stock-research/market/day';
import type { Decimal } from '../money';
import type { Transaction } from '../records/transaction';

/** What is left of one buy. `cost` is the remaining total, buy fee included, so rounding loses nothing. */
export interface Lot {
  readonly openTxId: string;
  readonly openDate: Day;
  readonly qty: Decimal;
  readonly cost: Decimal;
}

export interface Position {
  readonly symbol: string;
  readonly qty: Decimal;
  readonly cost: Decimal;
}

export interface OpenPosition extends Position {
  /** Oldest first, the order in which sells take them. */
  readonly lots: readonly Lot[];
}

/** The shares and cost that a sell took from `lot`, which is as it stood just before. */
export interface Match {
  readonly lot: Lot;
  readonly qty: Decimal;
  readonly cost: Decimal;
}

export interface Sale {
  readonly matches: readonly Match[];
  readonly gross: Decimal;
  readonly fee: Decimal;
  readonly cost: Decimal;
  /** Gross − fee − cost. */
  readonly realizedPnL: Decimal;
}

export interface LedgerRow {
  readonly tx: Transaction;
  /** Index into `Ledger.periods`. A reset is the first row of the period that it starts. */
  readonly period: number;
  readonly cashChange: Decimal;
  /** Cash after this row. */
  readonly cash: Decimal;
  /** The holding after a buy, sell or split. */
  readonly position: Position | undefined;
  readonly sale: Sale | undefined;
}

/** The stretch between two resets, with its totals after its last row. */
export interface Period {
  readonly index: number;
  /** Its rows are `rows.slice(firstRow, endRow)`. */
  readonly firstRow: number;
  readonly endRow: number;
  readonly cash: Decimal;
  readonly deposits: Decimal;
  readonly withdrawals: Decimal;
  readonly realizedPnL: Decimal;
  /** Of buys and sells. */
  readonly fees: Decimal;
  readonly dividends: Decimal;
  /** Open positions only, by symbol. */
  readonly positions: ReadonlyMap<string, OpenPosition>;
}

export interface Ledger {
  readonly currency: string;
  /** In replay order. */
  readonly rows: readonly LedgerRow[];
  readonly periods: readonly Period[];
  /** The last of `periods`. */
  readonly current: Period;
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
