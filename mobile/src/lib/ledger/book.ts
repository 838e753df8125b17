import { type Decimal, MAX_WHOLE_DIGITS, minorUnits, ZERO } from '../money';
import type { Trade, Transaction } from '../records/transaction';
import {
  movesShares,
  type ShareMove,
  type Total,
  TOTALS,
  TRANSACTION_TYPES,
  valuesOf,
} from '../records/transactionTypes';
import { LedgerRow, type Position, Sale } from './rows';
import { Shares } from './shares';
import type { Ledger, LedgerRefusal, LedgerPeriod } from './types';
import { minorUnitOf, ONE, proportion, toDecimal, toUnits, type Units } from './units';

const TOO_LARGE = toUnits(`1${'0'.repeat(MAX_WHOLE_DIGITS)}`);

function eachTotal<Value>(valueOf: (total: Total) => Value): Record<Total, Value> {
  return Object.fromEntries(TOTALS.map((total) => [total, valueOf(total)])) as Record<Total, Value>;
}

export function emptyPeriod(index: number, firstRow: number): LedgerPeriod {
  return { index, firstRow, endRow: firstRow, cash: ZERO, ...eachTotal(() => ZERO), positions: new Map() };
}

/** The working state of a replay. It never changes the ledger that it continues, and is spent once it refuses. */
export class Book {
  private readonly currency: string;
  private readonly minorUnit: Units;
  private readonly rows: LedgerRow[];
  private readonly earlier: LedgerPeriod[];
  private cash: Units;
  /** The running period as this replay found it. `added` holds what has happened since. */
  private start: LedgerPeriod;
  private added = eachTotal(() => 0n);
  private shares: Shares;

  constructor(from: Ledger) {
    this.currency = from.currency;
    this.minorUnit = minorUnitOf(from.currency);
    this.rows = from.rows.slice();
    this.earlier = from.periods.slice(0, -1);
    this.cash = from.rows.at(-1)?.cashUnits ?? 0n;
    this.start = from.current;
    this.shares = new Shares(from.current.positions, this.minorUnit);
  }

  post(tx: Transaction): LedgerRefusal | undefined {
    if (tx.type === 'buy' || tx.type === 'sell') return this.trade(tx);
    if (movesShares(tx)) return this.moveShares(tx, 0n, 0n, 0n, 0n);
    return tx.type === 'reset' ? this.reset(tx) : this.moveCash(tx);
  }

  /** Takes over a row that the change at hand leaves as it was, but for the cash after it. */
  carry(row: LedgerRow): LedgerRefusal | undefined {
    if (this.cash + row.cashChangeUnits !== row.cashUnits)
      return this.addRow(row.tx, row.cashChangeUnits, row.position, row.sale);
    this.cash = row.cashUnits;
    this.rows.push(row);
    return undefined;
  }

  /** Takes out of the period's totals what a row had added to them. */
  takeBack({ tx, sale, cashChangeUnits }: LedgerRow): void {
    const { total } = TRANSACTION_TYPES[tx.type];
    const { amount, fee } = valuesOf(tx);
    if (total) this.added[total] -= toUnits(amount ?? fee!);
    if (sale) this.added.realizedPnL -= cashChangeUnits - sale.costUnits;
  }

  toLedger(): Ledger {
    const current = this.period();
    return { currency: this.currency, rows: this.rows, periods: [...this.earlier, current], current };
  }

  private trade(tx: Trade): LedgerRefusal | undefined {
    const qty = toUnits(tx.qty);
    const fee = toUnits(tx.fee);
    const gross = proportion(toUnits(tx.price), qty, ONE, this.minorUnit);
    if (gross === 0n) return { code: 'zeroGross', tx };
    if (fee % this.minorUnit !== 0n) return this.tooPrecise(tx, 'fee');
    const { cashSign, total } = TRANSACTION_TYPES[tx.type];
    this.added[total] += fee;
    return this.moveShares(tx, qty, gross, fee, cashSign < 0 ? -(gross + fee) : gross - fee);
  }

  private moveShares(
    tx: ShareMove,
    qty: Units,
    gross: Units,
    fee: Units,
    change: Units,
  ): LedgerRefusal | undefined {
    const { taken, fault } = this.shares.move(tx, -change, qty);
    if (fault === 'notEnoughShares') {
      return { code: fault, tx, available: toDecimal(taken!.qty), shortfall: toDecimal(qty - taken!.qty) };
    }
    if (fault) return { code: fault, tx };
    if (taken) this.added.realizedPnL += change - taken.cost;
    const sale = taken && new Sale(taken.matches, taken.qty, taken.cost, gross, fee);
    const { position } = this.shares.of(tx.type === 'rename' ? tx.newSymbol : tx.symbol);
    return this.addRow(tx, change, position, sale);
  }

  private moveCash(tx: Extract<Transaction, { amount: string }>): LedgerRefusal | undefined {
    const { cashSign, total } = TRANSACTION_TYPES[tx.type];
    const amount = toUnits(tx.amount);
    if (amount % this.minorUnit !== 0n) return this.tooPrecise(tx, 'amount');
    this.added[total] += amount;
    return this.addRow(tx, cashSign < 0 ? -amount : amount);
  }

  private reset(tx: Transaction): LedgerRefusal | undefined {
    this.earlier.push(this.period());
    this.start = emptyPeriod(this.earlier.length, this.rows.length);
    this.added = eachTotal(() => 0n);
    this.shares = new Shares(this.start.positions, this.minorUnit);
    return this.addRow(tx, -this.cash);
  }

  private addRow(
    tx: Transaction,
    change: Units,
    position?: Position,
    sale?: Sale,
  ): LedgerRefusal | undefined {
    const cash = this.cash + change;
    if (cash < 0n) {
      return { code: 'notEnoughCash', tx, available: toDecimal(this.cash), shortfall: toDecimal(-cash) };
    }
    if (cash >= TOO_LARGE || (position && position.qtyUnits >= TOO_LARGE)) return { code: 'tooLarge', tx };
    this.cash = cash;
    this.rows.push(new LedgerRow(tx, this.start.index, change, cash, position, sale));
    return undefined;
  }

  private tooPrecise(tx: Transaction, field: 'amount' | 'fee'): LedgerRefusal {
    return { code: 'tooPrecise', tx, field, decimals: minorUnits(this.currency) };
  }

  private period(): LedgerPeriod {
    const { start, added } = this;
    return {
      ...start,
      ...eachTotal((total): Decimal => start[total].plus(toDecimal(added[total]))),
      endRow: this.rows.length,
      cash: toDecimal(this.cash),
      positions: this.shares.toPositions(),
    };
  }
}
