import type { Day } from '@stock-research/market/day';
import { afterSplit, toUnits, type Units } from '../../ledger/units';
import type { RowDraft } from '../../records/collections';

/** Shares by symbol as rows go by. Unlike a replay it carries on past a sale of too many, from zero. */
export class Holdings {
  private readonly shares = new Map<string, Units>();
  private next = 0;

  /** `known` are rows, oldest first, that `catchUp` posts as their days come. */
  constructor(private readonly known: readonly RowDraft[] = []) {}

  of(symbol: string): Units {
    return this.shares.get(symbol) ?? 0n;
  }

  catchUp(day: Day): void {
    while (this.next < this.known.length && this.known[this.next]!.date <= day)
      this.post(this.known[this.next++]!);
  }

  /** Returns the shares that a sale lacks. */
  post(row: RowDraft): Units {
    switch (row.type) {
      case 'buy':
      case 'sell': {
        const left = this.of(row.symbol) + (row.type === 'buy' ? toUnits(row.qty) : -toUnits(row.qty));
        this.shares.set(row.symbol, left < 0n ? 0n : left);
        return left < 0n ? -left : 0n;
      }
      case 'split':
        this.shares.set(row.symbol, afterSplit(this.of(row.symbol), row.ratio));
        break;
      case 'rename':
        this.shares.set(row.newSymbol, this.of(row.newSymbol) + this.of(row.symbol));
        this.shares.delete(row.symbol);
        break;
      case 'writeOff':
        this.shares.delete(row.symbol);
        break;
      case 'reset':
        this.shares.clear();
    }
    return 0n;
  }
}
