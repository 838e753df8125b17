import Papa from 'papaparse';

const PLAIN_NUMBER = /^-?\d+(\.\d+)?$/;
/** Leading apostrophes count too, so that the one we add can always be told from the user's own. */
const FORMULA_START = /^'*(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
const COULD_BE_A_VALUE =
  /^'*\s*(?:true|false|[($€£.,\d][\d\s.,:/%()$€£e+-]*|(?:\d+[ -])?[a-z]{3,9}[ -]\d+)$/i;
const OTHER_SEPARATORS = /[;\t|]/;

/** `{ text }` is for a cell that must come back unchanged even if it looks like a number or a date. */
type CsvCell = string | { text: string };

const isFormula = (text: string): boolean => FORMULA_START.test(text) && !PLAIN_NUMBER.test(text);
const spreadsheetWouldChange = (text: string): boolean =>
  FORMULA_START.test(text) || COULD_BE_A_VALUE.test(text);

function guarded(cell: CsvCell): string {
  if (typeof cell === 'string') return isFormula(cell) ? `'${cell}` : cell;
  return spreadsheetWouldChange(cell.text) ? `'${cell.text}` : cell.text;
}

/**
 * Rows, header included, as comma-separated text. A cell that a spreadsheet would run as a formula gets a
 * leading apostrophe; plain numbers such as `-5.00` are left alone.
 */
export function writeCsv(rows: readonly (readonly CsvCell[])[]): string {
  const cells = rows.map((row) => row.map(guarded));
  return `${Papa.unparse(cells, { quotes: (cell: string) => OTHER_SEPARATORS.test(cell) })}\r\n`;
}

/** The text of a `{ text }` cell as it was given to `writeCsv`. */
export function readTextCell(cell: string): string {
  return cell.startsWith("'") && spreadsheetWouldChange(cell.slice(1)) ? cell.slice(1) : cell;
}
