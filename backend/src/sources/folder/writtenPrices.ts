import type { Day } from '@stock-research/market/day';
import { cellsOf, datedRowsOnly, readTable } from '@stock-research/market/table/table';
import { refuseCutLine } from './cutOff';
import { FileError, tableError } from './fileError';
import { readPlainRows } from './plainRows';
import { layoutOf, PRICE_COLUMNS, type Layout, type PriceTable } from './priceColumns';
import { inOrder, readPriceRows, type Interval, type PriceRow } from './priceRows';

/** A file's figures as it has them, oldest first. */
export interface WrittenPrices {
  layout: Layout;
  rows: PriceRow[];
  /** Where the file has a column for it. */
  symbol?: string;
}

export function readAnyRows(
  text: string,
  interval: Interval,
  today: Day,
): { table: PriceTable; rows: PriceRow[] } {
  const result = readTable(text, PRICE_COLUMNS, ['date', 'close']);
  if (!result.ok) throw tableError(result.problem);
  const table = datedRowsOnly(result.table);
  return { table, rows: readPriceRows(table, interval, today) };
}

export function readWrittenPrices(text: string, interval: Interval, today: Day): WrittenPrices {
  const { table, rows } = (interval === 'daily' && readPlainRows(text)) || readAnyRows(text, interval, today);
  if (!rows.some(({ bar }) => bar)) throw new FileError('no row has a price');
  refuseCutLine(text, table, rows);
  const [symbol] = cellsOf(table, ['symbol']);
  return { layout: layoutOf(table), rows: inOrder(rows), symbol: symbol?.text };
}
