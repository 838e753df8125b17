import Papa from 'papaparse';

const PLAIN_NUMBER = /^-?\d+(\.\d+)?$/;
/** Leading apostrophes count too, so that the one we add can always be told from the user's own. */
const FORMULA_START = /^'*(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
const OTHER_SEPARATORS = /[;\t|]/;

function spreadsheetWouldRun(cell: string): boolean {
  return FORMULA_START.test(cell) && !PLAIN_NUMBER.test(cell);
}

/**
 * Rows, header included, as comma-separated text. A cell that a spreadsheet would run as a formula gets a
 * leading apostrophe; plain numbers such as `-5.00` are left alone.
 */
export function writeCsv(rows: readonly (readonly string[])[]): string {
  const guarded = rows.map((row) => row.map((cell) => (spreadsheetWouldRun(cell) ? `'${cell}` : cell)));
  const text = Papa.unparse(guarded, { quotes: (cell: string) => OTHER_SEPARATORS.test(cell) });
  return `${text}\r\n`;
}

/** A text cell as it was given to `writeCsv`. */
export function readTextCell(cell: string): string {
  return cell.startsWith("'") && spreadsheetWouldRun(cell.slice(1)) ? cell.slice(1) : cell;
}
