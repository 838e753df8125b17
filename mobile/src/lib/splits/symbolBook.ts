import { compareReplayOrder } from '../ledger/replayOrder';
import type { Records } from '../records/collections';
import type { Dismissal, Split, Transaction } from '../records/transaction';
import { isSplit, movesShares, type ShareMove, type TransactionOf } from '../records/transactionTypes';

export type BookRow = ShareMove | TransactionOf<'reset'>;

/** All that the records say about one symbol's shares. */
export interface SymbolBook {
  symbol: string;
  /** Its trades and splits, and every reset, in replay order. */
  rows: readonly BookRow[];
  splits: readonly Split[];
  dismissals: readonly Dismissal[];
}

export type SplitRecords = Pick<Records, 'transactions' | 'dismissals'>;

interface Grouped {
  bySymbol: Map<string, BookRow[]>;
  resets: BookRow[];
}

const groupings = new WeakMap<readonly Transaction[], Grouped>();

function group(transactions: readonly Transaction[]): Grouped {
  const grouped: Grouped = { bySymbol: new Map(), resets: [] };
  for (const tx of transactions) {
    if (tx.type === 'reset') grouped.resets.push(tx);
    if (!movesShares(tx)) continue;
    const rows = grouped.bySymbol.get(tx.symbol);
    if (rows) rows.push(tx);
    else grouped.bySymbol.set(tx.symbol, [tx]);
  }
  groupings.set(transactions, grouped);
  return grouped;
}

/** Transactions are grouped once for each array, so a call costs only the symbol's own rows. */
export function symbolBook({ transactions, dismissals }: SplitRecords, symbol: string): SymbolBook {
  const { bySymbol, resets } = groupings.get(transactions) ?? group(transactions);
  const rows = [...(bySymbol.get(symbol) ?? []), ...resets].sort(compareReplayOrder);
  return {
    symbol,
    rows,
    splits: rows.filter(isSplit),
    dismissals: dismissals.filter((dismissal) => dismissal.kind === 'split' && dismissal.symbol === symbol),
  };
}
