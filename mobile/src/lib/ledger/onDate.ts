import type { Day } from '@stock-research/market/day';
import { Decimal, QUANTITY_DECIMALS, sum, ZERO } from '../money';
import { splitQuantity } from './lots';
import { endOfDay, findRow, periodAfter, rowsUpTo } from './order';
import type { Ledger, LedgerRow, Position } from './types';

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
    if (position?.qty.isZero()) positions.delete(position.symbol);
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
  let givenBack = edited && before.includes(edited) ? edited.cashChange : ZERO;
  let least = (before.at(-1)?.cash ?? ZERO).minus(givenBack);
  for (const row of after) {
    if (row === edited) givenBack = row.cashChange;
    const cash = givenBack.isZero() ? row.cash : row.cash.minus(givenBack);
    if (cash.lessThan(least)) least = cash;
  }
  return Decimal.max(least, ZERO);
}

type ShareMove = { change: Decimal } | { ratio: string };

/** The most shares, in that day's shares, that can be sold on `date` without breaking a later row. */
export function sellableQty(ledger: Ledger, symbol: string, date: Day, editId?: string): Decimal {
  const { before, after, edited } = surroundings(ledger, date, editId);
  const movesIn = (rows: LedgerRow[]): ShareMove[] =>
    rows.filter((row) => row.position?.symbol === symbol && row !== edited).flatMap(shareMove);
  const lots = moveShares([], movesIn(before))?.lots ?? [];
  const later = movesIn(after);
  const held = sum(lots);
  if (!later.some((move) => 'ratio' in move)) return moveShares(lots, later)?.least ?? ZERO;
  return largestThatFits(
    held,
    (qty) => moveShares(lots, [{ change: qty.negated() }, ...later]) !== undefined,
  );
}

function shareMove({ tx }: LedgerRow): ShareMove[] {
  if (tx.type === 'split') return [{ ratio: tx.ratio }];
  if (tx.type === 'buy') return [{ change: new Decimal(tx.qty) }];
  return tx.type === 'sell' ? [{ change: new Decimal(tx.qty).negated() }] : [];
}

/** Follows each lot's quantity, since a split rounds lot by lot. Undefined where a sell falls short. */
function moveShares(start: Decimal[], moves: ShareMove[]): { lots: Decimal[]; least: Decimal } | undefined {
  let lots = start.slice();
  let first = 0;
  let held = sum(lots);
  let least = held;
  for (const move of moves) {
    if ('ratio' in move) {
      lots = lots.slice(first).map((qty) => splitQuantity(qty, move.ratio));
      first = 0;
      held = sum(lots);
      continue;
    }
    held = held.plus(move.change);
    if (held.isNegative()) return undefined;
    if (held.lessThan(least)) least = held;
    if (move.change.isPositive()) lots.push(move.change);
    let owed = move.change;
    while (owed.lessThan(0)) {
      owed = owed.plus(lots[first]!);
      if (owed.greaterThan(0)) lots[first] = owed;
      else first += 1;
    }
  }
  return { lots: lots.slice(first), least };
}

function largestThatFits(most: Decimal, fits: (qty: Decimal) => boolean): Decimal {
  if (fits(most)) return most;
  let low = ZERO;
  let high = most;
  for (;;) {
    const middle = low.plus(high).div(2).toDecimalPlaces(QUANTITY_DECIMALS, Decimal.ROUND_DOWN);
    if (middle.equals(low)) return low;
    if (fits(middle)) low = middle;
    else high = middle;
  }
}
