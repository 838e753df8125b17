import { type Day, earliest } from '@stock-research/market/day';
import type { Rename, Transaction } from '../records/transaction';
import { compareReplayOrder, rowsOf } from './replayOrder';
import type { Ledger } from './types';

/** Of one period's transactions, oldest first. */
export function renamesIn(transactions: readonly Transaction[]): Rename[] {
  return transactions.filter((tx) => tx.type === 'rename').sort(compareReplayOrder);
}

export function renamesOf(ledger: Ledger, period = ledger.current): Rename[] {
  const renames: Rename[] = [];
  for (const { tx } of rowsOf(ledger, period)) if (tx.type === 'rename') renames.push(tx);
  return renames;
}

/** The names that shares held as `symbol` on `day` have had since, the latest first and `symbol` last. */
function namesSince(renames: readonly Rename[], symbol: string, day: Day): string[] {
  const names = [symbol];
  for (const rename of renames)
    if (rename.date >= day && rename.symbol === names[0]) names.unshift(rename.newSymbol);
  return names;
}

export function latestName(renames: readonly Rename[], symbol: string, day: Day): string {
  return namesSince(renames, symbol, day)[0]!;
}

/**
 * The latest name of what a target or a repeat of `day` calls `symbol`. Unlike a row of the ledger, a plan can
 * keep an old name past its rename, and means the same holding by it until that name is bought again.
 */
export function plannedNames(ledger: Ledger, period = ledger.current): (symbol: string, day: Day) => string {
  const renames: Rename[] = [];
  const givenUpOn = new Map<string, Day>();
  for (const { tx } of rowsOf(ledger, period)) {
    if (tx.type === 'buy') givenUpOn.delete(tx.symbol);
    if (tx.type !== 'rename') continue;
    renames.push(tx);
    givenUpOn.set(tx.symbol, tx.date).delete(tx.newSymbol);
  }
  return (symbol, day) => latestName(renames, symbol, earliest(day, givenUpOn.get(symbol) ?? day));
}

/**
 * Whose prices value shares held as `symbol` on `day`. Sources move a company's past to its new symbol and give
 * the old one away, so it is the latest name whose prices reach back to that day.
 */
export function priceSymbolOn(
  renames: readonly Rename[],
  symbol: string,
  day: Day,
  pricesOf: (symbol: string) => { dates: readonly Day[] } | undefined,
): string {
  const reachesBack = (name: string): boolean => (pricesOf(name)?.dates[0] ?? '9999') <= day;
  return namesSince(renames, symbol, day).find(reachesBack) ?? symbol;
}

/** `symbols`, and every symbol that renames join to one of them in either direction. */
export function linkedNames(renames: readonly Rename[], symbols: Iterable<string>): Set<string> {
  const names = new Set(symbols);
  for (const name of names) {
    for (const { symbol, newSymbol } of renames) {
      if (symbol === name || newSymbol === name) names.add(symbol).add(newSymbol);
    }
  }
  return names;
}
