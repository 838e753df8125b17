import type { Day } from '@stock-research/market/day';
import { type Decimal, ZERO } from '../money';
import type { Transaction } from '../records/transaction';
import { Account } from './account';
import { endOfDay, findRow, periodAfter, rowsUpTo } from './replayOrder';
import type { Ledger, LedgerRow, Position } from './types';
import { toDecimal, toUnits, type Units } from './units';

export interface DayEnd {
  period: number;
  cash: Decimal;
  /** Open positions, in that day's shares. */
  positions: Map<string, Position>;
}

/** Cash and holdings at the end of `date`. */
export function positionsOn(ledger: Ledger, date: Day): DayEnd {
  const end = rowsUpTo(ledger.rows, endOfDay(date));
  const period = periodAfter(ledger, end);
  const positions = new Map<string, Position>();
  for (const { position } of ledger.rows.slice(period.firstRow, end)) {
    if (position?.qtyUnits === 0n) positions.delete(position.symbol);
    else if (position) positions.set(position.symbol, position);
  }
  return { period: period.index, cash: ledger.rows[end - 1]?.cash ?? ZERO, positions };
}

interface Surroundings {
  before: LedgerRow[];
  after: LedgerRow[];
  edited: LedgerRow | undefined;
}

/** The rows of its period on either side of an entry dated `date`. An edit keeps its entry order. */
function surroundings(ledger: Ledger, date: Day, editId: string | undefined): Surroundings {
  const edited = editId === undefined ? undefined : findRow(ledger, editId);
  const at = rowsUpTo(ledger.rows, edited ? { ...edited.tx, date } : endOfDay(date));
  const { firstRow, endRow } = periodAfter(ledger, at);
  return { before: ledger.rows.slice(firstRow, at), after: ledger.rows.slice(at, endRow), edited };
}

/** The most cash that an entry dated `date` can use without breaking a later row. `editId` is the row it replaces. */
export function spendableCash(ledger: Ledger, date: Day, editId?: string): Decimal {
  const { before, after, edited } = surroundings(ledger, date, editId);
  let undone = edited && before.includes(edited) ? edited.cashChangeUnits : 0n;
  let least = (before.at(-1)?.cashUnits ?? 0n) - undone;
  for (const row of after) {
    if (row === edited) undone = row.cashChangeUnits;
    if (row.cashUnits - undone < least) least = row.cashUnits - undone;
  }
  return least > 0n ? toDecimal(least) : ZERO;
}

/** The most shares, in that day's shares, that can be sold on `date` without breaking a later row. */
export function sellableQty(ledger: Ledger, symbol: string, date: Day, editId?: string): Decimal {
  const { before, after, edited } = surroundings(ledger, date, editId);
  const ofSymbol = (rows: LedgerRow[]): Transaction[] =>
    rows.filter((row) => row.position?.symbol === symbol && row !== edited).map((row) => row.tx);
  const account = new Account(symbol);
  if (followShares(account, ofSymbol(before)) === undefined) return ZERO;
  const later = ofSymbol(after);
  if (!later.some((tx) => tx.type === 'split')) return toDecimal(followShares(account, later) ?? 0n);

  // A split rounds lot by lot, so no formula gives the limit to the last decimal.
  const start = account.toOpenPosition();
  const fits = (qty: Units): boolean => {
    const trial = new Account(symbol, start);
    trial.sell(qty, 1n);
    return followShares(trial, later) !== undefined;
  };
  return toDecimal(largestThatFits(account.position.qtyUnits, fits));
}

/** Applies the quantities of `transactions`, and gives the least ever held; undefined where a sell falls short. */
function followShares(account: Account, transactions: Transaction[]): Units | undefined {
  let least = account.position.qtyUnits;
  for (const tx of transactions) {
    if (tx.type === 'split') account.split(tx.ratio);
    if (tx.type === 'buy') account.buy(tx, toUnits(tx.qty), 0n);
    if (tx.type === 'sell' && !account.sell(toUnits(tx.qty), 1n)) return undefined;
    if (account.position.qtyUnits < least) least = account.position.qtyUnits;
  }
  return least;
}

function largestThatFits(most: Units, fits: (qty: Units) => boolean): Units {
  if (fits(most)) return most;
  let low = 0n;
  let high = most;
  while (high - low > 1n) {
    const middle = (low + high) / 2n;
    if (fits(middle)) low = middle;
    else high = middle;
  }
  return low;
}
