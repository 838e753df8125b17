import { isDay, type Day } from '@stock-research/market/day';
import { readTable } from '@stock-research/market/table/table';
import { layoutOf, PRICE_COLUMNS, type PriceTable } from './priceColumns';
import { barOf, splitRatioOf, type PriceRow } from './priceRows';

const FIRST_LINES = /^(?:[^\n]{0,500}\n){2,5}/;
const MAX_PLAIN_ROWS = 50_000;

const USUAL_YEARS = /^(19|20)/;
const DAY_CELL = String.raw`(\d{4}-\d\d-\d\d)(?:[ T]\d\d:\d\d:\d\d(?:Z|[-+]\d\d:\d\d)?)?`;
const NUMBER_CELL = String.raw`(\d{1,20}(?:\.\d{1,24})?|null|)`;

/** Every file has the same days, so each is checked once and its text is held once. */
const knownDays = new Map<string, Day>();

function knownDay(text: string): Day | null {
  const known = knownDays.get(text);
  if (known) return known;
  if (!USUAL_YEARS.test(text) || !isDay(text)) return null;
  knownDays.set(text, text);
  return text;
}

function figureAt(cells: string[], column: number | undefined): number | null {
  return column === undefined ? null : Number(cells[column + 1]) || null;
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

  const cellPatterns = headings.map((_, column) => (column === columns.date ? DAY_CELL : NUMBER_CELL));
  const rowPattern = new RegExp(String.raw`${cellPatterns.join()}(?:\r?\n|$)`, 'y');
  const { splitColumn } = layoutOf(table);
  const { date, open, high, low, close, volume, adjClose, dividend } = columns;
  const split = splitColumn ? columns[splitColumn] : undefined;

  const rows: PriceRow[] = [];
  let { line } = result.table.rows[0];
  rowPattern.lastIndex = startOfLine(text, line);
  while (rowPattern.lastIndex < text.length) {
    const cells = rowPattern.exec(text);
    const time = cells && knownDay(cells[date! + 1]!);
    if (!time || rows.length === MAX_PLAIN_ROWS) return null;
    const price = figureAt(cells, close);
    rows.push({
      line: line++,
      time,
      bar:
        price === null
          ? null
          : barOf(
              time,
              figureAt(cells, open),
              figureAt(cells, high),
              figureAt(cells, low),
              price,
              figureAt(cells, volume),
            ),
      adjClose: figureAt(cells, adjClose),
      dividend: figureAt(cells, dividend),
      splitRatio: splitRatioOf(figureAt(cells, split)),
    });
  }
  return { table, rows };
}
