import Papa from 'papaparse';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE_HEADER = 50;
const MAX_ROWS = 500_000;
const MAX_HEADER_LENGTH = 10_000;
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
  | { code: 'tooManyRows'; limit: number }
  | { code: 'missingColumns'; columns: Key[] }
  | { code: 'repeatedColumn'; line: number; heading: string }
  | { code: 'brokenQuotes'; line: number };

type TableResult<Key extends string> =
  { ok: true; table: Table<Key> } | { ok: false; problem: TableProblem<Key> };

interface Line {
  number: number;
  text: string;
  ending: string;
  /** Where the next line starts in the file. */
  end: number;
}

interface Header<Key extends string> extends Pick<Table<Key>, 'separator' | 'headings' | 'columns'> {
  lastLine: Line;
}

/** Lower case letters and digits only: `Adj. Close*` is `adjclose`. */
export function plainHeading(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

function firstLines(text: string): Line[] {
  const lines: Line[] = [];
  const pattern = /([^\r\n]*)(\r\n?|\n|$)/g;
  for (let number = 1; pattern.lastIndex < text.length && number <= MAX_LINES_ABOVE_HEADER; number++) {
    const [, whole = '', ending = ''] = pattern.exec(text)!;
    const line = whole.slice(0, MAX_HEADER_LENGTH);
    if (/[^\s,;|"]/.test(line)) lines.push({ number, text: line, ending, end: pattern.lastIndex });
  }
  return lines;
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
      const cut = ({ text }: Line): string[] => Papa.parse<string[]>(text, { delimiter: separator }).data[0]!;
      const headerOf = (headings: string[], lastLine: Line): Header<Key> => {
        return { separator, headings, lastLine, columns: matchColumns(headings, names) };
      };
      const headings = cut(line);
      if (headings.length < 2) return [];

      // pandas stacks a header over up to three lines, the last of which names only the date column.
      const stacked = lines.slice(index + 1, index + 3).flatMap((below) => {
        const cells = cut(below);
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

function readRows<Key extends string>(body: string, header: Header<Key>): TableResult<Key> {
  const { separator, headings, columns, lastLine } = header;
  const firstLine = lastLine.number + 1;
  // Cutting at \n alone also reads a file whose line ends are mixed.
  const newline = lastLine.ending === '\r' ? '\r' : '\n';
  // Fast mode would cut up the whole text before it counts the rows.
  const options = { delimiter: separator, newline, preview: MAX_ROWS + 2, fastMode: false } as const;
  const { data, errors } = Papa.parse<string[]>(body, options);
  if (data.length > MAX_ROWS + 1) return { ok: false, problem: { code: 'tooManyRows', limit: MAX_ROWS } };
  if (errors[0])
    return { ok: false, problem: { code: 'brokenQuotes', line: firstLine + (errors[0].row ?? 0) } };

  const rows: Row[] = [];
  const skippedLines: number[] = [];
  data.forEach((cells, index) => {
    if (!cells.some(isFilled)) return;
    cells.push(cells.pop()!.replace(/\r$/, ''));
    const isHeaderAgain = headings.every((heading, column) => heading === cells[column]);
    if (isHeaderAgain) return;
    if (cells[0]!.startsWith('# ')) return void skippedLines.push(firstLine + index);
    const usualWidth = Math.max(headings.length, (rows[0]?.cells ?? cells).length);
    const overflows = cells.length > usualWidth || cells.slice(headings.length).some(isFilled);
    rows.push({ line: firstLine + index, cells, overflows });
  });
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
  for (const header of possibleHeaders(firstLines(text), names)) {
    const absent = required.filter((key) => header.columns[key] === undefined);
    if (absent.length < missing.length) missing = absent;
    if (absent.length > 0) continue;
    const heading = repeatedHeading(header);
    if (heading)
      return { ok: false, problem: { code: 'repeatedColumn', line: header.lastLine.number, heading } };
    return readRows(text.slice(header.lastLine.end), header);
  }
  return { ok: false, problem: { code: 'missingColumns', columns: missing } };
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
