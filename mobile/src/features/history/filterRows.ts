import type { Day } from '@stock-research/market/day';
import type { LedgerRow } from '@/lib/ledger';
import { linkedNames, renamesIn } from '@/lib/ledger/renames';
import type { Transaction } from '@/lib/records/transaction';
import { valuesOf } from '@/lib/records/transactionTypes';

/** An empty text means any. */
export interface HistoryFilter {
  type: Transaction['type'] | '';
  /** Also finds the rows under its earlier and later names. */
  symbol: string;
  from: Day;
  to: Day;
  /** Looked for in the note and the symbol, in any case. */
  text: string;
}

export const NO_FILTER: HistoryFilter = { type: '', symbol: '', from: '', to: '', text: '' };

/** Newest first. */
export function filterRows(
  rows: readonly LedgerRow[],
  { type, symbol, from, to, text }: HistoryFilter,
): LedgerRow[] {
  const words = text.trim().toLowerCase();
  const names = linkedNames(symbol ? renamesIn(rows.map((row) => row.tx)) : [], [symbol]);
  return rows
    .filter(({ tx }) => {
      const { symbol: own = '', newSymbol = '' } = valuesOf(tx);
      if ((type && tx.type !== type) || (symbol && !names.has(own))) return false;
      if (tx.date < from || (to && tx.date > to)) return false;
      return !words || `${own} ${newSymbol} ${tx.note ?? ''}`.toLowerCase().includes(words);
    })
    .reverse();
}
