import type { Day } from '@stock-research/market/day';
import type { Decimal } from '../money';
import type { Trade, Transaction } from '../records/transaction';
import { toDecimal, type Units } from './units';

// A long ledger holds several of these for each transaction, so they make a Decimal only when one is read.

abstract class SharesAtCost {
  constructor(
    readonly qtyUnits: Units,
    readonly costUnits: Units,
  ) {}

  get qty(): Decimal {
    return toDecimal(this.qtyUnits);
  }

  get cost(): Decimal {
    return toDecimal(this.costUnits);
  }
}

/** What is left of one buy. `cost` is the remaining total, buy fee included, so rounding loses nothing. */
export class Lot extends SharesAtCost {
  constructor(
    readonly buy: Trade,
    qty: Units,
    cost: Units,
  ) {
    super(qty, cost);
  }

  get openTxId(): string {
    return this.buy.id;
  }

  get openDate(): Day {
    return this.buy.date;
  }
}

export class Position extends SharesAtCost {
  constructor(
    readonly symbol: string,
    qty: Units,
    cost: Units,
  ) {
    super(qty, cost);
  }
}

/** The shares and cost that a sell took from `lot`, which is as it stood just before. */
export interface Match<Amount = Decimal> {
  readonly lot: Lot;
  readonly qty: Amount;
  readonly cost: Amount;
}

export class Sale extends SharesAtCost {
  constructor(
    private readonly taken: readonly Match<Units>[],
    qty: Units,
    cost: Units,
    private readonly grossUnits: Units,
    private readonly feeUnits: Units,
  ) {
    super(qty, cost);
  }

  get matches(): Match[] {
    return this.taken.map(({ lot, qty, cost }) => ({ lot, qty: toDecimal(qty), cost: toDecimal(cost) }));
  }

  get gross(): Decimal {
    return toDecimal(this.grossUnits);
  }

  get fee(): Decimal {
    return toDecimal(this.feeUnits);
  }

  get realizedPnL(): Decimal {
    return toDecimal(this.grossUnits - this.feeUnits - this.costUnits);
  }
}

export class LedgerRow {
  constructor(
    readonly tx: Transaction,
    /** Index into `Ledger.periods`. A reset is the first row of the period that it starts. */
    readonly period: number,
    readonly cashChangeUnits: Units,
    readonly cashUnits: Units,
    /** The holding after a row that moves shares; after a rename, that of the new symbol. */
    readonly position: Position | undefined,
    readonly sale: Sale | undefined,
  ) {}

  /** Every holding that the row changed, as it left it. A rename changes two. */
  get positions(): Position[] {
    const { tx, position } = this;
    if (!position) return [];
    return tx.type === 'rename' ? [new Position(tx.symbol, 0n, 0n), position] : [position];
  }

  get cashChange(): Decimal {
    return toDecimal(this.cashChangeUnits);
  }

  /** Cash after this row. */
  get cash(): Decimal {
    return toDecimal(this.cashUnits);
  }
}
