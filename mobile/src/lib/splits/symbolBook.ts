import { byPeriod, compareReplayOrder } from '../ledger/replayOrder';
import type { Records } from '../records/collections';
import type { Dismissal, Split, Transaction } from '../records/transaction';
import { isSplit, movesShares, type ShareMove } from '../records/transactionTypes';

/** All that the records say about one symbol's shares in one period. */
export interface SymbolBook {
  symbol: string;
  /** It and the symbols that were renamed to it. */
  names: readonly string[];
  /** What moved its shares, under an earlier name too, in replay order. */
  rows: readonly ShareMove[];
  splits: readonly Split[];
  dismissals: readonly Dismissal[];
}

export type SplitRecords = Pick<Records, 'transactions' | 'dismissals'>;

/** A rename is listed under both of its symbols. */
type BySymbol = Map<string, ShareMove[]>;

const groupings = new WeakMap<readonly Transaction[], BySymbol[]>();

function group(transactions: readonly Transaction[]): BySymbol {
  const bySymbol: BySymbol = new Map();
  const add = (symbol: string, tx: ShareMove): unknown =>
    bySymbol.get(symbol)?.push(tx) ?? bySymbol.set(symbol, [tx]);
  for (const tx of transactions) {
    if (movesShares(tx)) add(tx.symbol, tx);
    if (tx.type === 'rename') add(tx.newSymbol, tx);
  }
  return bySymbol;
}

function rowsLeadingTo(symbol: string, bySymbol: BySymbol): { names: string[]; rows: ShareMove[] } {
  const own = bySymbol.get(symbol) ?? [];
  if (!own.some((row) => row.type === 'rename'))
    return { names: [symbol], rows: own.sort(compareReplayOrder) };
  const names = new Set([symbol]);
  const rows = new Set(own);
  for (const row of rows) {
    if (row.type !== 'rename' || !names.has(row.newSymbol)) continue;
    names.add(row.symbol);
    for (const earlier of bySymbol.get(row.symbol)!)
      if (compareReplayOrder(earlier, row) < 0) rows.add(earlier);
  }
  return { names: [...names], rows: [...rows].sort(compareReplayOrder) };
}

/** Of the current period unless told. Transactions are grouped once for each array, so a call costs only the symbol's own rows. */
export function symbolBook(
  { transactions, dismissals }: SplitRecords,
  symbol: string,
  period = -1,
): SymbolBook {
  if (!groupings.has(transactions)) groupings.set(transactions, byPeriod(transactions).map(group));
  const { names, rows } = rowsLeadingTo(symbol, groupings.get(transactions)!.at(period)!);
  // Shares held under two names at once have the same split recorded for each.
  const isTwin = (a: Split, b: Split): boolean =>
    a.symbol !== b.symbol && a.date === b.date && a.ratio === b.ratio;
  return {
    symbol,
    names,
    rows,
    splits: rows
      .filter(isSplit)
      .filter((split, index, all) => !all.slice(0, index).some((other) => isTwin(split, other))),
    dismissals: dismissals.filter(
      (dismissal) => dismissal.kind === 'split' && names.includes(dismissal.symbol!),
    ),
  };
}
