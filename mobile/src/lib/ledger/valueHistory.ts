import { type Day, indexOnOrBefore } from '@stock-research/market/day';
import { rowsOf } from './replayOrder';
import type { Ledger, LedgerRow } from './types';
import { toFloat } from './units';

/** One symbol's daily closes. `factorOn` turns a close into the price of a share as the ledger counts it that day. */
export interface Closes {
  dates: readonly Day[];
  close: readonly number[];
  factorOn(day: Day): number;
}

/** Parallel arrays, oldest first. Floats: these are drawn and turned into returns, never booked. */
export interface ValueHistory {
  days: Day[];
  value: number[];
  cash: number[];
  /** Running total of deposits − withdrawals. */
  paidIn: number[];
  /** Each day's own. */
  deposits: number[];
  withdrawals: number[];
  /** Symbols that count at cost on some day, for want of a close. */
  atCost: string[];
}

/** The current period up to `today`: every trading day of `closes`, and every day with a transaction. */
export function valueOverTime(ledger: Ledger, closes: ReadonlyMap<string, Closes>, today: Day): ValueHistory {
  const rows = rowsOf(ledger).filter((row) => row.tx.type !== 'reset');
  const days = daysOf(rows, closes, today);
  const money = followCash(rows, days);
  const value = money.cash.slice();
  const atCost: string[] = [];
  for (const [symbol, symbolRows] of rowsByHolding(rows)) {
    if (!addHolding(value, days, symbolRows, closes.get(symbol))) atCost.push(symbol);
  }
  return { days, value, ...money, atCost: atCost.sort() };
}

/** Puts the live total in place of the last day's close, so that the line ends at the figure on screen. */
export function endingAt(history: ValueHistory, total: number): ValueHistory {
  return history.days.length === 0 ? history : { ...history, value: [...history.value.slice(0, -1), total] };
}

/** The rows that change each symbol's holding. */
export function rowsByHolding(rows: readonly LedgerRow[]): Map<string, LedgerRow[]> {
  const groups = new Map<string, LedgerRow[]>();
  for (const row of rows) {
    if (!row.position) continue;
    const group = groups.get(row.position.symbol);
    if (group) group.push(row);
    else if (row.tx.type === 'buy') groups.set(row.position.symbol, [row]);
  }
  return groups;
}

function daysOf(rows: readonly LedgerRow[], closes: ReadonlyMap<string, Closes>, today: Day): Day[] {
  const first = rows[0]?.tx.date;
  if (first === undefined) return [];
  const days = new Set([today, ...rows.map((row) => row.tx.date)]);
  for (const { dates } of closes.values()) {
    const last = indexOnOrBefore(dates, today);
    for (let index = indexOnOrBefore(dates, first) + 1; index <= last; index += 1) days.add(dates[index]!);
  }
  return [...days].filter((day) => day >= first).sort();
}

type CashHistory = Pick<ValueHistory, 'cash' | 'paidIn' | 'deposits' | 'withdrawals'>;

function followCash(rows: readonly LedgerRow[], days: readonly Day[]): CashHistory {
  const history: CashHistory = { cash: [], paidIn: [], deposits: [], withdrawals: [] };
  let next = 0;
  let cash = 0;
  let paidIn = 0;
  for (const day of days) {
    const flows = { deposit: 0, withdraw: 0 };
    const firstOfDay = next;
    for (; rows[next]?.tx.date === day; next += 1) {
      const { tx } = rows[next]!;
      if (tx.type === 'deposit' || tx.type === 'withdraw') flows[tx.type] += Number(tx.amount);
    }
    if (next > firstOfDay) cash = toFloat(rows[next - 1]!.cashUnits);
    paidIn += flows.deposit - flows.withdraw;
    history.cash.push(cash);
    history.paidIn.push(paidIn);
    history.deposits.push(flows.deposit);
    history.withdrawals.push(flows.withdraw);
  }
  return history;
}

/** Adds one symbol's worth to each day, carrying its last close over gaps. False if some day had to use its cost. */
function addHolding(
  value: number[],
  days: readonly Day[],
  rows: readonly LedgerRow[],
  closes?: Closes,
): boolean {
  const { dates = [], close = [] } = closes ?? {};
  let alwaysPriced = true;
  let closeIndex = -1;
  let dayIndex = indexOnOrBefore(days, rows[0]!.tx.date);

  for (let index = 0; index < rows.length; index += 1) {
    const { tx, position } = rows[index]!;
    const nextDate = rows[index + 1]?.tx.date;
    if (nextDate === tx.date) continue;
    const shares = toFloat(position!.qtyUnits) * (closes?.factorOn(tx.date) ?? 1);
    for (; dayIndex < days.length && days[dayIndex] !== nextDate; dayIndex += 1) {
      while (closeIndex + 1 < dates.length && dates[closeIndex + 1]! <= days[dayIndex]!) closeIndex += 1;
      if (closeIndex < 0 && shares > 0) alwaysPriced = false;
      value[dayIndex]! += closeIndex < 0 ? toFloat(position!.costUnits) : shares * close[closeIndex]!;
    }
  }
  return alwaysPriced;
}
