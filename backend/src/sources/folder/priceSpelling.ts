import type { Day } from '@stock-research/market/day';
import { provenDecimalMark, type DecimalMark } from '@stock-research/market/numberText';
import { findDateOrders, readClock, readDay, type DateOrder } from '@stock-research/market/table/dates';
import { findDecimalMark, isNoValue, readNumberCell } from '@stock-research/market/table/numbers';
import { cellOf, cellsOf, type Cell, type Row } from '@stock-research/market/table/table';
import { cellError, quoted, type FileError } from './fileError';
import type { PriceColumn, PriceTable } from './priceColumns';

const NUMBER_COLUMNS = ['close', 'open', 'high', 'low', 'adjClose', 'volume', 'dividend'] as const;
const VOLUME_SCALES: Record<string, number> = { K: 1e3, M: 1e6, B: 1e9 };
const COMPACT_CLOCK = /^(\d\d?)(\d\d)(\d\d)$/;

/** Reads the cells of one file, with the date order and decimal mark that the file as a whole shows. */
export interface PriceSpelling {
  day(row: Row): Day;
  clock(row: Row): string;
  /** Null for an empty cell or a word such as `null`. */
  number(row: Row, column: PriceColumn): number | null;
}

function withoutScale(cell: Cell): { cell: Cell; scale: number } {
  const scale = VOLUME_SCALES[cell.text.slice(-1).toUpperCase()];
  return scale ? { cell: { ...cell, text: cell.text.slice(0, -1) }, scale } : { cell, scale: 1 };
}

function* numberCells(table: PriceTable): Generator<Cell> {
  for (const cell of cellsOf(table, NUMBER_COLUMNS)) {
    if (withoutScale(cell).scale === 1) yield cell;
  }
  for (const cell of cellsOf(table, ['volume'])) yield withoutScale(cell).cell;
}

function settleDecimalMark(table: PriceTable): { mark: DecimalMark; provenBy?: Cell } {
  const finding = findDecimalMark(numberCells(table));
  if (finding.mark) return finding;
  // Where commas separate the cells, points are not thousands marks.
  if (table.separator === ',' && finding.ambiguous.text.includes('.')) return { mark: '.' };
  throw cellError(
    finding.ambiguous,
    'could be decimals or thousands, and no other number settles it; write one price with two or four decimals',
  );
}

export function ambiguousDate(cell: Cell, orders: DateOrder[], today: Day): FileError {
  const readings = orders.map((order) => readDay(cell.text, order, today)).filter(Boolean);
  return cellError(
    cell,
    `could be ${readings.join(' or ')}, and no other date settles it; write the dates as YYYY-MM-DD`,
  );
}

function settleDateOrder(table: PriceTable, today: Day): DateOrder {
  const cells = [...cellsOf(table, ['date'])];
  const { orders, example } = findDateOrders(cells, today);
  if (!example) return orders[0]!;

  const isSortedIn = (order: DateOrder): boolean => {
    const days = cells.map(({ text }) => readDay(text, order, today) ?? '');
    const steps = days.slice(1).map((day, index) => day.localeCompare(days[index]!));
    return steps.every((step) => step >= 0) || steps.every((step) => step <= 0);
  };
  const sorted = orders.filter(isSortedIn);
  if (sorted.length === 1) return sorted[0]!;
  throw ambiguousDate(example, orders, today);
}

export function settleSpelling(table: PriceTable, today: Day): PriceSpelling {
  const order = settleDateOrder(table, today);
  const { mark, provenBy } = settleDecimalMark(table);
  const markHint = provenBy ? ` written like ${quoted(provenBy.text)} on line ${provenBy.line}` : '';

  return {
    day(row) {
      const cell = cellOf(table, row, 'date');
      const day = readDay(cell.text, order, today);
      if (!day) throw cellError(cell, 'is not a date in the form that the rest of the file has');
      return day;
    },
    clock(row) {
      const date = cellOf(table, row, 'date');
      const time = cellOf(table, row, 'time').text.replace(COMPACT_CLOCK, '$1:$2:$3');
      const clock = readClock(time) ?? readClock(date.text);
      if (!clock) throw cellError(date, 'has no time of day, which an intraday bar needs');
      return clock;
    },
    number(row, column) {
      const written = cellOf(table, row, column);
      if (written.text === '') return null;
      const { cell, scale } = column === 'volume' ? withoutScale(written) : { cell: written, scale: 1 };
      // A spreadsheet takes 51.86M for text, and leaves it as it was when it rewrites the other numbers.
      const text = readNumberCell(cell.text, scale === 1 ? mark : (provenDecimalMark(cell.text) ?? mark));
      if (text !== null) return Number(text) * scale;
      if (isNoValue(written.text)) return null;
      throw cellError(
        written,
        `under ${quoted(table.headings[table.columns[column]!]!)} is not a number${markHint}`,
      );
    },
  };
}
