import type { Day } from '@stock-research/market/day';
import type { Transaction } from '../records/transaction';
import type { Ledger, LedgerRow, LedgerPeriod } from './types';

export type Slot = Pick<Transaction, 'date' | 'type' | 'seq' | 'id'>;

/** By date; within a date splits first, then entry order. Two tabs can take the same `seq`, so the id has the last word. */
export function compareReplayOrder(a: Slot, b: Slot): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  if ((a.type === 'split') !== (b.type === 'split')) return a.type === 'split' ? -1 : 1;
  return a.seq - b.seq || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);
}

/** The place of a row entered now and dated `date`: after all that the day already has. */
export function endOfDay(date: Day): Slot {
  return { date, type: 'buy', seq: Number.MAX_SAFE_INTEGER, id: '' };
}

/** How many rows replay no later than `slot`. */
export function rowsUpTo(rows: readonly LedgerRow[], slot: Slot): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareReplayOrder(rows[middle]!.tx, slot) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The period that is running once `rowCount` rows have been replayed. */
export function periodAfter(ledger: Ledger, rowCount: number): LedgerPeriod {
  return ledger.periods[ledger.rows[rowCount - 1]?.period ?? 0]!;
}

export function rowsOf(ledger: Ledger, period: LedgerPeriod = ledger.current): LedgerRow[] {
  return ledger.rows.slice(period.firstRow, period.endRow);
}

export function findRow(ledger: Ledger, id: string): LedgerRow | undefined {
  return ledger.rows.find((row) => row.tx.id === id);
}
