import Papa from 'papaparse';

export const SEPARATORS = [',', ';', '\t', '|'];
const MAX_ROWS = 500_000;
const MAX_HEADER_LENGTH = 10_000;
const ROWS_PER_BATCH = 5000;

export interface Line {
  number: number;
  text: string;
  ending: string;
  /** Where the next line starts in the file. */
  end: number;
}

/** `line` is the row's number as a spreadsheet shows it. */
export interface GridRow {
  line: number;
  cells: string[];
}

export type GridProblem = { code: 'tooManyRows'; limit: number } | { code: 'brokenQuotes'; line: number };

export const isFilled = (cell: string): boolean => cell.trim() !== '';

/** Those of a file's first `count` lines that hold anything. */
export function firstLines(text: string, count: number): Line[] {
  const lines: Line[] = [];
  const pattern = /([^\r\n]*)(\r\n?|\n|$)/g;
  for (let number = 1; pattern.lastIndex < text.length && number <= count; number++) {
    const [, whole = '', ending = ''] = pattern.exec(text)!;
    const line = whole.slice(0, MAX_HEADER_LENGTH);
    if (/[^\s,;|"\uFEFF]/.test(line)) lines.push({ number, text: line, ending, end: pattern.lastIndex });
  }
  return lines;
}

export function cutLine({ text }: Pick<Line, 'text'>, separator: string): string[] {
  return Papa.parse<string[]>(text, { delimiter: separator }).data[0]!;
}

/** A last line such as `"Downloaded" 6 April` misplaces its quotes, but swallows no row. */
function isClosingRemark({ code, row = 0 }: Papa.ParseError, data: string[][]): boolean {
  const cells = data[row] ?? [];
  return (
    code === 'InvalidQuotes' &&
    row === data.length - 1 &&
    cells.length === 1 &&
    !/[\r\n]/.test(cells[0]!.trim())
  );
}

/** The filled rows below a header, some thousands at a time, with the share of the file read. A problem ends it. */
export function* rowsBelow(
  text: string,
  header: Line,
  separator: string,
): Generator<{ rows: GridRow[]; fraction: number } | GridProblem, void> {
  // Cutting at \n alone also reads a file whose line ends are mixed.
  const newline = header.ending === '\r' ? '\r' : '\n';
  // Fast mode would cut up the whole text for every batch.
  const options = { delimiter: separator, newline, preview: ROWS_PER_BATCH, fastMode: false } as const;
  let line = header.number + 1;
  for (let start = header.end; start < text.length;) {
    // The parser drops a byte-order mark, which two joined files may have here, without counting it.
    if (text[start] === '\uFEFF') start++;
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(start), options);
    if (errors[0] && !isClosingRemark(errors[0], data))
      return yield { code: 'brokenQuotes', line: line + (errors[0].row ?? 0) };
    const rows: GridRow[] = [];
    for (const cells of data) {
      if (cells.some(isFilled)) {
        cells.push(cells.pop()!.replace(/\r$/, ''));
        rows.push({ line, cells });
      }
      line++;
    }
    if (line - header.number > MAX_ROWS + 2) return yield { code: 'tooManyRows', limit: MAX_ROWS };
    start = data.length < ROWS_PER_BATCH ? text.length : start + meta.cursor;
    yield { rows, fraction: start / text.length };
  }
}
