import type { Ledger } from '../ledger/types';
import type { Transaction } from '../records/transaction';
import { isTrade, movesShares, symbolOf } from '../records/transactionTypes';

/**
 * Those of `rows` that are probably under the wrong symbol or date: a dividend, fee or tax of a symbol that
 * was not held by then, or a split, rename or write-off with no shares to act on. The replay accepts them.
 */
export function withoutHolding(ledger: Ledger, rows: readonly Transaction[]): Transaction[] {
  const asked = new Set(rows.filter((tx) => symbolOf(tx) && !isTrade(tx)).map((tx) => tx.id));
  if (asked.size === 0) return [];
  const found: Transaction[] = [];
  const [held, everHeld] = [new Set<string>(), new Set<string>()];
  for (const row of ledger.rows) {
    const { tx } = row;
    if (tx.type === 'reset') for (const symbols of [held, everHeld]) symbols.clear();
    if (asked.has(tx.id) && !(movesShares(tx) ? held : everHeld).has(symbolOf(tx)!)) found.push(tx);
    for (const { symbol, qtyUnits } of row.positions) {
      if (qtyUnits === 0n) held.delete(symbol);
      else for (const symbols of [held, everHeld]) symbols.add(symbol);
    }
  }
  return found;
}
