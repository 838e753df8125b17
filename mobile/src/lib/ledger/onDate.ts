import type { Day } from '@stock-research/market/day';
import { Decimal, ZERO } from '../money';
import { isTrade, movesShares, type ShareMove } from '../records/transactionTypes';
import { linkedNames, renamesIn } from './renames';
import { endOfDay, findRow, periodOf, rowsUpTo } from './replayOrder';
import { Shares } from './shares';
import type { Ledger, LedgerPeriod, LedgerRow, Position } from './types';
import { toDecimal, type Units } from './units';

export interface DayEnd {
  period: number;
  cash: Decimal;
  /** Open positions, in that day's shares. */
  positions: Map<string, Position>;
}

/** Cash and holdings at the end of `date`, in the latest period that had begun by then, by its reset or by a backdated row. */
export function positionsOn(ledger: Ledger, date: Day): DayEnd {
  const { rows, periods } = ledger;
  const hasBegun = ({ firstRow, endRow }: LedgerPeriod): boolean =>
    rows.slice(firstRow, Math.min(firstRow + 2, endRow)).some(({ tx }) => tx.date <= date);
  const period = periods.filter(hasBegun).at(-1) ?? periods[0]!;
  const upToDate = rows.slice(period.firstRow, rowsUpTo(ledger, period, endOfDay(date)));
  const positions = new Map<string, Position>();
  for (const position of upToDate.flatMap((row) => row.positions)) {
    if (position.qtyUnits === 0n) positions.delete(position.symbol);
    else positions.set(position.symbol, position);
  }
  return { period: period.index, cash: upToDate.at(-1)?.cash ?? ZERO, positions };
}

interface Surroundings {
  before: LedgerRow[];
  after: LedgerRow[];
  edited: LedgerRow | undefined;
}

/** The rows of its period on either side of an entry dated `date`. An edit keeps its entry order. */
function surroundings(ledger: Ledger, date: Day, editId: string | undefined): Surroundings {
  const edited = editId === undefined ? undefined : findRow(ledger, editId);
  const slot = edited ? { ...edited.tx, date } : endOfDay(date);
  const period = periodOf(ledger, slot);
  const { firstRow, endRow } = period;
  const at = rowsUpTo(ledger, period, slot);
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
  const names = linkedNames(renamesIn([...before, ...after].map((row) => row.tx)), [symbol]);
  const ofSymbol = (rows: LedgerRow[]): ShareMove[] =>
    rows.flatMap(({ tx }) => (movesShares(tx) && names.has(tx.symbol) && tx !== edited?.tx ? tx : []));
  const shares = new Shares();
  if (ofSymbol(before).some((tx) => shares.move(tx).fault)) return ZERO;
  const start = shares.toPositions();
  const later = ofSymbol(after);

  /** The least that is ever held after selling `qty`, or -1 where a later row then fails. */
  function leastLeft(qty: Units): Units {
    const trial = new Shares(start);
    const account = trial.of(symbol);
    account.take(qty, 1n);
    let least = account.position.qtyUnits;
    for (const tx of later) {
      if (trial.move(tx).fault) return -1n;
      if (account.position.qtyUnits < least) least = account.position.qtyUnits;
    }
    return least;
  }
  if (later.every(isTrade)) return Decimal.max(toDecimal(leastLeft(0n)), ZERO);
  // A split rounds and a rename merges, so no formula gives the limit to the last decimal.
  return toDecimal(largestThatFits(shares.of(symbol).position.qtyUnits, (qty) => leastLeft(qty) >= 0n));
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
