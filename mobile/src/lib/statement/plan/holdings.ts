import type { Day } from '@stock-research/market/day';
import { Shares } from '../../ledger/shares';
import { toUnits, type Units } from '../../ledger/units';
import type { RowDraft } from '../../records/collections';
import type { Transaction } from '../../records/transaction';
import { movesShares } from '../../records/transactionTypes';

/** Shares by symbol as rows go by. Unlike a replay it carries on past a sale of too many, from zero. */
export class Holdings {
  private shares = new Shares();
  private next = 0;

  /** `known` are rows, oldest first, that `catchUp` posts as their days come. */
  constructor(private readonly known: readonly RowDraft[] = []) {}

  of(symbol: string): Units {
    return this.shares.of(symbol).position.qtyUnits;
  }

  catchUp(day: Day): void {
    while (this.next < this.known.length && this.known[this.next]!.date <= day)
      this.post(this.known[this.next++]!);
  }

  /** Returns the shares that a sale lacks. */
  post(row: RowDraft): Units {
    if (row.type === 'reset') this.shares = new Shares();
    const tx = row as Transaction;
    if (!movesShares(tx)) return 0n;
    const { taken } = this.shares.move(tx);
    return tx.type === 'sell' ? toUnits(tx.qty) - taken!.qty : 0n;
  }
}
