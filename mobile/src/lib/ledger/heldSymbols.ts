import type { Ledger } from './types';

/** Each history is a download. Past this many, the closed positions bought earliest are not looked at again. */
const MAX_CLOSED = 200;

/** The symbols whose prices and dividends matter to the current period: those held, then those that were. */
export function heldSymbols({ rows, current }: Ledger): string[] {
  const closed = new Set<string>();
  for (const { tx, position } of rows.slice(current.firstRow)) {
    const symbol = position?.symbol ?? (tx.type === 'dividend' && tx.perShare && tx.symbol);
    if (symbol && !current.positions.has(symbol)) closed.add(symbol);
  }
  return [...current.positions.keys(), ...[...closed].slice(-MAX_CLOSED)];
}
