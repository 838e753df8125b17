import type { Day } from '@stock-research/market/day';
import { countWhile } from '../countWhile';
import type { Transaction } from '../records/transaction';
import type { Ledger, LedgerRow, LedgerPeriod } from './types';

export type Slot = Pick<Transaction, 'date' | 'type' | 'seq' | 'id'>;

/** Two tabs can take the same `seq`, so the id has the last word. */
export function compareEntryOrder(a: Slot, b: Slot): number {
  return a.seq - b.seq || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);
}

/** By date; within a date splits first, then entry order. */
export function compareByDay(a: Slot, b: Slot): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  if ((a.type === 'split') !== (b.type === 'split')) return a.type === 'split' ? -1 : 1;
  return compareEntryOrder(a, b);
}

/** Within a period, whose reset comes first whatever its date. */
export function compareReplayOrder(a: Slot, b: Slot): number {
  return Number(b.type === 'reset') - Number(a.type === 'reset') || compareByDay(a, b);
}

/** A row belongs to the last reset that was entered before it, whatever their dates. */
function periodIndex(resetAt: (index: number) => Slot, resets: number, slot: Slot): number {
  return countWhile(resets, (index) => compareEntryOrder(resetAt(index), slot) <= 0);
}

/** The transactions of each period, in the order given. The last is the current one. */
export function byPeriod(transactions: readonly Transaction[]): Transaction[][] {
  const resets = transactions.filter((tx) => tx.type === 'reset').sort(compareEntryOrder);
  if (resets.length === 0) return [transactions.slice()];
  const periods = Array.from({ length: resets.length + 1 }, (): Transaction[] => []);
  for (const tx of transactions) periods[periodIndex((index) => resets[index]!, resets.length, tx)]!.push(tx);
  return periods;
}

export function periodOf({ rows, periods }: Ledger, slot: Slot): LedgerPeriod {
  return periods[periodIndex((index) => rows[periods[index + 1]!.firstRow]!.tx, periods.length - 1, slot)]!;
}

/** The place of a row entered now and dated `date`: in the current period, after all that the day already has. */
export function endOfDay(date: Day): Slot {
  return { date, type: 'buy', seq: Number.MAX_SAFE_INTEGER, id: '' };
}

/** The index after the last row of `period` that replays no later than `slot`. */
export function rowsUpTo({ rows }: Ledger, { firstRow, endRow }: LedgerPeriod, slot: Slot): number {
  const isBefore = (index: number): boolean => compareReplayOrder(rows[firstRow + index]!.tx, slot) <= 0;
  return firstRow + countWhile(endRow - firstRow, isBefore);
}

export function rowsOf(ledger: Ledger, period: LedgerPeriod = ledger.current): LedgerRow[] {
  return ledger.rows.slice(period.firstRow, period.endRow);
}

export function findRow(ledger: Ledger, id: string): LedgerRow | undefined {
  return ledger.rows.find((row) => row.tx.id === id);
}
