import { isDay, type Day } from '@stock-research/market/day';
import { readTable } from '@stock-research/market/table/table';
import { readDigits } from './digits';
import { layoutOf, PRICE_COLUMNS, type PriceTable } from './priceColumns';
import { barOf, splitRatioOf, type PriceRow } from './priceRows';

const FIRST_LINES = /^(?:[^\n]{0,500}\n){2,5}/;
const MAX_PLAIN_ROWS = 50_000;

const DAY_CELL = /(?:19|20)\d\d-\d\d-\d\d(?:[ T]\d\d:\d\d:\d\d(?:Z|[-+]\d\d:\d\d)?)?/y;
const DAY_LENGTH = 10;

/** Every file has the same days, so each is checked once and its text is held once. */
const knownDays = new Map<number, Day>();

function dayAt(text: string, start: number): Day | undefined {
  let key = 0;
  for (let at = start; at < start + DAY_LENGTH; at++) {
    const digit = text.charCodeAt(at) - 48;
    if (digit >= 0) key = key * 10 + digit;
  }
  const known = knownDays.get(key);
  if (known) return known;
  const day = text.slice(start, start + DAY_LENGTH);
  return isDay(day) ? knownDays.set(key, day).get(key) : undefined;
}

function startOfLine(text: string, line: number): number {
  let start = 0;
  while (--line > 0) start = text.indexOf('\n', start) + 1;
  return start;
}

/**
 * Most files are commas, ISO days and plain numbers under a header. This reads those several times faster than
 * `readPriceRows`, to the same rows. Null for any file with a line of another kind.
 */
export function readPlainRows(text: string): { table: PriceTable; rows: PriceRow[] } | null {
  const head = FIRST_LINES.exec(text)?.[0] ?? '';
  const result = readTable(head, PRICE_COLUMNS, ['date', 'close']);
  if (!result.ok || !result.table.rows[0] || /\r[^\n]/.test(head)) return null;
  const { table } = result;
  const { columns, headings, separator } = table;
  if (separator !== ',' || columns.symbol !== undefined) return null;

  const { splitColumn } = layoutOf(table);
  const { date, open, high, low, close, volume, adjClose, dividend } = columns;
  const split = splitColumn ? columns[splitColumn] : undefined;
  const numbers = new Float64Array(headings.length);
  const figure = (column: number | undefined): number | null =>
    column === undefined ? null : numbers[column] || null;

  const rows: PriceRow[] = [];
  let { line } = result.table.rows[0];
  let at = startOfLine(text, line);
  while (at < text.length) {
    let time: Day | undefined;
    for (let column = 0; column < numbers.length; column++) {
      if (column > 0 && text[at++] !== ',') return null;
      if (column === date) {
        DAY_CELL.lastIndex = at;
        time = DAY_CELL.test(text) ? dayAt(text, at) : undefined;
        at = DAY_CELL.lastIndex;
      } else {
        const end = readDigits(text, at, numbers, column);
        if (Number.isNaN(numbers[column])) return null;
        at = end === at && text.startsWith('null', at) ? at + 'null'.length : end;
      }
    }
    if (text[at] === '\r') at++;
    if (!time || (at < text.length && text[at++] !== '\n') || rows.length === MAX_PLAIN_ROWS) return null;
    const price = figure(close);
    rows.push({
      line: line++,
      time,
      bar:
        price === null ? null : barOf(time, figure(open), figure(high), figure(low), price, figure(volume)),
      adjClose: figure(adjClose),
      dividend: figure(dividend),
      splitRatio: splitRatioOf(figure(split)),
    });
  }
  return { table, rows };
}
