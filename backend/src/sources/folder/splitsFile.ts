import type { Day } from '@stock-research/market/day';
import { normalizeSymbol, type ReportedSplit } from '@stock-research/market/schemas';
import { isSameRatio, ratioOfFactor } from '@stock-research/market/splitRatio';
import { findDateOrders, readDay } from '@stock-research/market/table/dates';
import { cellOf, cellsOf, datedRowsOnly, readTable, type Row } from '@stock-research/market/table/table';
import { cellError, FileError, overflowError, tableError } from './fileError';
import { ambiguousDate } from './priceSpelling';

const COLUMNS = {
  symbol: ['symbol', 'ticker', 'code'],
  date: ['date', 'exdate', 'splitdate', 'effectivedate'],
  ratio: ['ratio', 'splitratio', 'split', 'factor', 'splitfactor', 'stocksplits'],
};

const SIDE = String.raw`(\d{1,9}(?:[.,]\d{1,9})?)`;
/** A spreadsheet takes 4:1 for a time of day, and saves it as 04:01:00. */
const RATIO = new RegExp(`^${SIDE}(?: ?(?::|/|-? ?for ?-?) ?${SIDE}(?::00)?)?$`, 'i');

/** By symbol. A bad row is kept as its error, so that it costs only its own symbol. */
export type GivenSplits = Map<string, ReportedSplit[] | FileError>;

function readRatio(text: string): string | null {
  const [, newShares = '', oldShares = '1'] = RATIO.exec(text) ?? [];
  // 1,000 could be a thousand or one.
  if (/,\d{3}\b/.test(text)) return null;
  return ratioOfFactor(Number(newShares.replace(',', '.')) / Number(oldShares.replace(',', '.')));
}

export function readSplitsFile(text: string, today: Day): GivenSplits {
  const result = readTable(text, COLUMNS, ['symbol', 'date', 'ratio']);
  if (!result.ok) throw tableError(result.problem);
  const table = datedRowsOnly(result.table);
  const { orders } = findDateOrders(cellsOf(table, ['date']), today);

  function withRow(earlier: ReportedSplit[], row: Row): ReportedSplit[] | FileError {
    if (row.overflows) return overflowError(row.line);
    const [dateCell, ratioCell] = [cellOf(table, row, 'date'), cellOf(table, row, 'ratio')];
    const [date, ...others] = new Set(orders.map((order) => readDay(dateCell.text, order, today)));
    const ratio = readRatio(ratioCell.text);
    if (others.length > 0) return ambiguousDate(dateCell, orders, today);
    if (!date) return cellError(dateCell, 'is not a date');
    if (!ratio) return cellError(ratioCell, 'is not a ratio of new shares to old, such as 4:1 or 1:10');
    const twin = earlier.find((split) => split.date === date);
    if (!twin) return [...earlier, { date, ratio }];
    return isSameRatio(twin.ratio, ratio) ? earlier : cellError(ratioCell, `is a second ratio for ${date}`);
  }

  const splits: GivenSplits = new Map();
  for (const row of table.rows) {
    const symbol = normalizeSymbol(cellOf(table, row, 'symbol').text);
    const earlier = splits.get(symbol) ?? [];
    if (!(earlier instanceof FileError)) splits.set(symbol, withRow(earlier, row));
  }
  return splits;
}
