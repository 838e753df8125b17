import { compareReplayOrder } from '../ledger/replayOrder';
import type { Records } from '../records/collections';
import type { Dismissal, Split, Trade, Transaction } from '../records/transaction';

export type BookRow = Trade | Split | Extract<Transaction, { type: 'reset' }>;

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

export function isTrade(tx: Transaction): tx is Trade {
  return tx.type === 'buy' || tx.type === 'sell';
}

export function isSplit(tx: Transaction): tx is Split {
  return tx.type === 'split';
}

export function movesShares(tx: Transaction): tx is Trade | Split {
  return isTrade(tx) || isSplit(tx);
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
