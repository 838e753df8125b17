import type { Day } from '@stock-research/market/day';
import type { LedgerRow } from '@/lib/ledger';
import type { Transaction } from '@/lib/records/transaction';

/** An empty text means any. */
export interface HistoryFilter {
  type: Transaction['type'] | '';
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
  return rows
    .filter(({ tx }) => {
      const own = 'symbol' in tx ? tx.symbol : '';
      if ((type && tx.type !== type) || (symbol && own !== symbol)) return false;
      if (tx.date < from || (to && tx.date > to)) return false;
      return !words || `${own} ${tx.note ?? ''}`.toLowerCase().includes(words);
    })
    .reverse();
}
