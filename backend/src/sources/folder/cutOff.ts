import { cutLine } from '@stock-research/market/table/grid';
import { FileError } from './fileError';
import type { PriceTable } from './priceColumns';
import type { PriceRow } from './priceRows';

const LINES_COMPARED = 300;
/** After fewer lines a round price is no surprise: where they all have as many decimals, and where they differ. */
const FEWEST_LINES = { fixed: 20, varying: 250 };
/** A price that lost a whole digit is a tenth of itself. */
export const CUT_PRICE_RATIO = 5;

const decimalsOf = (cell = ''): number => /[.,](\d*)\D*$/.exec(cell)?.[1]!.length ?? 0;

/**
 * A file that is being written, or was cut off, ends without a line end, but so does many a whole one. So its last
 * line is refused only where it stops in a close and falls short of all the lines before. `rows` are in the file's order.
 */
export function refuseCutLine(text: string, { columns, separator }: PriceTable, rows: PriceRow[]): void {
  const [before, row] = rows.slice(-2);
  if (/\s$/.test(text) || !row?.bar || rows.length <= FEWEST_LINES.fixed) return;
  const lines = text.split(/\r\n?|\n/);
  if (row.line !== lines.length) return;
  const cellsOf = ({ line }: PriceRow): string[] => cutLine({ text: lines[line - 1]! }, separator);
  const cells = cellsOf(row);
  const column = cells.length - 1;
  if (column !== columns.close && column !== columns.adjClose) return;

  const earlier = rows
    .slice(-LINES_COMPARED, -1)
    .filter(({ bar }) => bar)
    .map(cellsOf);
  const priceOf = ({ bar, adjClose }: PriceRow): number =>
    (column === columns.close ? bar?.c : adjClose) ?? NaN;
  const decimals = decimalsOf(cells[column]);
  const usual = new Set(earlier.map((other) => decimalsOf(other[column])));
  const isCut =
    earlier.every((other) => other.length > cells.length) ||
    (decimals < Math.min(...usual) && (usual.size === 1 || earlier.length >= FEWEST_LINES.varying)) ||
    (decimals === 0 && priceOf(row) * CUT_PRICE_RATIO < priceOf(before!));
  if (isCut)
    throw new FileError('the last line looks cut off; if it is whole, end it with a line break', row.line);
}
