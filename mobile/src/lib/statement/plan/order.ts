import { toUnits, type Units } from '../../ledger/units';
import type { RowDraft } from '../../records/collections';
import type { Reading } from '../rows/reading';

const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

function runsNewestFirst(rows: readonly Reading[]): boolean {
  let falls = 0;
  for (let at = 1; at < rows.length; at++) falls += compareText(rows[at - 1]!.date, rows[at]!.date);
  return falls > 0;
}

/** The rows of each day, oldest first. `entry_order` and `period` survive a sort in a spreadsheet, so they come before the file's order. */
export function byDay<Row extends Reading>(rows: readonly Row[]): Row[][] {
  const direction =
    rows.every(({ entryOrder }) => entryOrder === undefined) && runsNewestFirst(rows) ? -1 : 1;
  const hasClocks = rows.every(({ clock }) => clock);
  const lastPeriod = rows.reduce((last, { period = 0 }) => Math.max(last, period), 0);
  const periodOf = ({ period = lastPeriod }: Row): number => period;
  const is = (type: RowDraft['type'], row: Row): number => Number(row.entries[0]?.type === type);
  const sorted = rows
    .slice()
    .sort(
      (a, b) =>
        periodOf(a) - periodOf(b) ||
        (lastPeriod && is('reset', b) - is('reset', a)) ||
        compareText(a.date, b.date) ||
        is('split', b) - is('split', a) ||
        (a.entryOrder ?? Infinity) - (b.entryOrder ?? Infinity) ||
        (hasClocks ? compareText(a.clock, b.clock) : 0) ||
        (a.line - b.line) * direction,
    );
  const days: Row[][] = [];
  for (const row of sorted) {
    const day = days.at(-1);
    if (day?.[0]!.date === row.date) day.push(row);
    else days.push([row]);
  }
  return days;
}

type TradeDraft = Extract<RowDraft, { qty: string }>;

function tradeOf({ entries }: Reading): TradeDraft | undefined {
  const last = entries.at(-1);
  return last && 'qty' in last ? last : undefined;
}

/**
 * Rows of one day, with money coming in before money going out. A sale waits only for the buys whose shares it needs,
 * and the buys of a symbol keep their order, as do its sales.
 */
export function moneyInFirst<Row extends Reading>(
  rows: readonly Row[],
  heldOf: (symbol: string) => Units,
): Row[] {
  if (rows.length < 2) return [...rows];
  const ordered = new Set(rows.filter((row) => row.cash >= 0n && !tradeOf(row)));
  const books = new Map<string, { held: Units; waits: boolean; buys: Row[] }>();
  const bookOf = (symbol: string): NonNullable<ReturnType<typeof books.get>> => {
    if (!books.has(symbol)) books.set(symbol, { held: heldOf(symbol), waits: false, buys: [] });
    return books.get(symbol)!;
  };
  for (const row of rows.slice().reverse())
    if (tradeOf(row)?.type === 'buy') bookOf(tradeOf(row)!.symbol).buys.push(row);

  for (const mayBuy of [false, true]) {
    for (const row of rows) {
      const sale = tradeOf(row);
      if (sale?.type !== 'sell' || ordered.has(row)) continue;
      const book = bookOf(sale.symbol);
      const qty = toUnits(sale.qty);
      book.waits ||= book.held < qty;
      if (book.waits && !mayBuy) continue;
      while (book.held < qty && book.buys.length > 0) {
        const buy = book.buys.pop()!;
        book.held += toUnits(tradeOf(buy)!.qty);
        ordered.add(buy);
      }
      book.held -= qty;
      ordered.add(row);
    }
  }
  return [...new Set([...ordered, ...rows])];
}
