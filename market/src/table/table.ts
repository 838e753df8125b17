import { cutLine, firstLines, type GridProblem, isFilled, type Line, rowsBelow, SEPARATORS } from './grid';

const MAX_LINES_ABOVE_HEADER = 50;
const TOTALS_LABEL = /^(grand total|totals?|sum|summe|gesamt|average|highest)\b/i;

/** The headings that each column may have, best first, as `plainHeading` writes them. */
export type ColumnNames<Key extends string> = Record<Key, readonly string[]>;

/** `line` is the row's number as a spreadsheet shows it. */
export interface Cell {
  line: number;
  text: string;
}

export interface Row {
  line: number;
  cells: string[];
  /** It has more cells than the header, so its values are under the wrong headings. */
  overflows: boolean;
}

export interface Table<Key extends string> {
  separator: string;
  headings: string[];
  columns: Partial<Record<Key, number>>;
  rows: Row[];
  /** Comments, footnotes and totals below the header. */
  skippedLines: number[];
}

export type TableProblem<Key extends string> =
  | { code: 'empty' }
  | GridProblem
  | { code: 'missingColumns'; columns: Key[]; found: string[] }
  | { code: 'repeatedColumn'; line: number; heading: string };

type TableResult<Key extends string> =
  { ok: true; table: Table<Key> } | { ok: false; problem: TableProblem<Key> };

interface Header<Key extends string> extends Pick<Table<Key>, 'separator' | 'headings' | 'columns'> {
  lastLine: Line;
}

/** Lower case letters and digits only: `Adj. Close*` is `adjclose`. */
export function plainHeading(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9α-ωа-џ]/g, '');
}

function matchColumns<Key extends string>(
  headings: string[],
  names: ColumnNames<Key>,
): Table<Key>['columns'] {
  // pandas leaves the heading of its index empty, and reads it back as "Unnamed: 0".
  const plain = headings.map((heading, index) =>
    isFilled(heading) ? plainHeading(heading) : `unnamed${index}`,
  );
  const columns: Table<Key>['columns'] = {};
  for (const key of Object.keys(names) as Key[]) {
    const name = names[key].find((candidate) => plain.includes(candidate));
    if (name) columns[key] = plain.indexOf(name);
  }
  return columns;
}

/** Every line, cut by every separator, as a possible header. Each is read alone, so a title cannot upset it. */
function possibleHeaders<Key extends string>(lines: Line[], names: ColumnNames<Key>): Header<Key>[] {
  return lines.flatMap((line, index) =>
    SEPARATORS.flatMap((separator) => {
      const headerOf = (headings: string[], lastLine: Line): Header<Key> => {
        return { separator, headings, lastLine, columns: matchColumns(headings, names) };
      };
      const headings = cutLine(line, separator);
      if (headings.length < 2) return [];

      // pandas stacks a header over up to three lines, the last of which names only the date column.
      const stacked = lines.slice(index + 1, index + 3).flatMap((below) => {
        const cells = cutLine(below, separator);
        const merged = headings.map((heading, column) => cells[column]?.trim() || heading);
        return cells.filter(isFilled).length === 1 ? [headerOf(merged, below)] : [];
      });
      return [headerOf(headings, line), ...stacked];
    }),
  );
}

function repeatedHeading<Key extends string>({ headings, columns }: Header<Key>): string | undefined {
  const plain = headings.map(plainHeading);
  const used = Object.values(columns) as number[];
  const repeated = used.find((column) => plain[column] && plain.lastIndexOf(plain[column]) !== column);
  return repeated === undefined ? undefined : headings[repeated];
}

function readRows<Key extends string>(text: string, header: Header<Key>): TableResult<Key> {
  const { separator, headings, columns, lastLine } = header;
  const rows: Row[] = [];
  const skippedLines: number[] = [];
  for (const batch of rowsBelow(text, lastLine, separator)) {
    if ('code' in batch) return { ok: false, problem: batch };
    for (const { line, cells } of batch.rows) {
      if (headings.every((heading, column) => heading === cells[column])) continue;
      if (cells[0]!.startsWith('# ')) {
        skippedLines.push(line);
        continue;
      }
      const usualWidth = Math.max(headings.length, (rows[0]?.cells ?? cells).length);
      const overflows = cells.length > usualWidth || cells.slice(headings.length).some(isFilled);
      rows.push({ line, cells, overflows });
    }
  }
  return { ok: true, table: { separator, headings, columns, rows, skippedLines } };
}

/** Reads delimited text as spreadsheets save it: the header is the first line that names the required columns. */
export function readTable<Key extends string>(
  text: string,
  names: ColumnNames<Key>,
  required: readonly NoInfer<Key>[],
): TableResult<Key> {
  if (!isFilled(text)) return { ok: false, problem: { code: 'empty' } };

  let missing = [...required];
  let found: string[] = [];
  for (const header of possibleHeaders(firstLines(text, MAX_LINES_ABOVE_HEADER), names)) {
    const absent = required.filter((key) => header.columns[key] === undefined);
    const isLikelier = absent.length === missing.length && header.headings.length > found.length;
    if (isLikelier || absent.length < missing.length) [missing, found] = [absent, header.headings];
    if (absent.length > 0) continue;
    const heading = repeatedHeading(header);
    if (heading)
      return { ok: false, problem: { code: 'repeatedColumn', line: header.lastLine.number, heading } };
    return readRows(text, header);
  }
  return { ok: false, problem: { code: 'missingColumns', columns: missing, found } };
}

/** As written, bar a space that follows every separator. Empty where there is no such cell. */
export function rawCell<Key extends string>(table: Table<Key>, row: Row, key: Key): string {
  const column = table.columns[key];
  if (column === undefined) return '';
  const text = row.cells[column] ?? '';
  const isPadded = text.startsWith(' ') && table.headings[column]!.startsWith(' ');
  return isPadded ? text.slice(1) : text;
}

export function cellOf<Key extends string>(table: Table<Key>, row: Row, key: Key): Cell {
  return { line: row.line, text: rawCell(table, row, key).trim() };
}

/** The filled cells of some columns, row by row. */
export function* cellsOf<Key extends string>(table: Table<Key>, keys: readonly Key[]): Generator<Cell> {
  for (const row of table.rows) {
    for (const key of keys) {
      const cell = cellOf(table, row, key);
      if (cell.text && !row.overflows) yield cell;
    }
  }
}

/** Drops the totals and notes that end a table of dated rows, and a row of units that starts it. */
export function datedRowsOnly<Key extends string>(table: Table<Key | 'date'>): Table<Key | 'date'> {
  const isFootnote = (row: Row): boolean => {
    const [first = '', ...others] = row.cells.filter(isFilled).map((cell) => cell.trim());
    const date = cellOf(table, row, 'date').text;
    const isDated = date !== '' && date !== first;
    return !isDated && (TOTALS_LABEL.test(first) || (others.length === 0 && !/^\d/.test(first)));
  };
  const rows = [...table.rows];
  const skippedLines = [...table.skippedLines];
  while (rows.length > 0 && isFootnote(rows.at(-1)!)) skippedLines.push(rows.pop()!.line);
  if (rows[0] && !/\d/.test(rows[0].cells.join())) skippedLines.push(rows.shift()!.line);
  return { ...table, rows, skippedLines: skippedLines.sort((a, b) => a - b) };
}
