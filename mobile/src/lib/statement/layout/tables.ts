import {
  cutLine,
  firstLines,
  type GridProblem,
  type GridRow,
  isFilled,
  type Line,
  rowsBelow,
  SEPARATORS,
} from '@stock-research/market/table/grid';
import { MAX_TRANSACTIONS } from '../../ledger';
import type { Sliced } from '../../slices';
import { candidatesFor, GUESSED, type Role, SIZE_ROLES } from '../vocabulary/columns';
import { currencyNamed } from '../vocabulary/currencies';
import { cellText, isDate, isFigure } from './cells';

const MAX_LINES_ABOVE_HEADER = 2000;
const MAX_DATE_LENGTH = 64;
const TOTALS_LABEL =
  /^(\w+ )?(sub ?)?(totals?|totaal|totale|sum|summe|gesamt|summa|saldo|balance|average)( in \w+)?:?$|^totals? /i;
const VALUE = /^[-+−($€£\s]*\d[\d\s.,:/)TZ-]*$/;
const SENTENCE = /^[A-Za-z]{4,} [a-z]{2,} /;
const FOOTNOTE = /( [a-z]+){5}/;
const CURRENCY_IN_TITLE = /\b(?:[Cc]urrency|Währung|[Dd]evise)\W{1,4}([A-Z]{3})\b/;
/** With fewer, a table cannot say when, what and how much. */
const FEWEST_COLUMNS = 3;

export interface SourceTable {
  /** The same for every table with these headings, in any file. */
  key: string;
  headings: string[];
  /** Its headings name a date and a size or an action. Otherwise its cells alone gave it away. */
  isRecognised: boolean;
  rows: GridRow[];
}

export interface SourceTables {
  tables: SourceTable[];
  /** Totals, disclaimers, and the rows of tables without dates. */
  skippedLines: number[];
  /** As a line above the first table gives it. */
  currency?: string;
}

export type FileProblem = GridProblem | { code: 'empty' | 'notText' | 'noTable' | 'noRows' };

const columnsWhere = (cells: readonly string[], test: (cell: string) => boolean): number[] =>
  cells.flatMap((cell, column) => (test(cell) ? column : []));

const isListed = (cell: string): boolean => candidatesFor(cell).some(({ rank }) => rank < GUESSED);

function headsTransactions(cells: readonly string[]): boolean {
  if (cells.length < 2 || cells.some((cell) => VALUE.test(cell))) return false;
  const candidates = cells.flatMap(candidatesFor);
  const names = (roles: Role[]): boolean => candidates.some(({ role }) => roles.includes(role));
  // A title may have a telling word or two, but not two headings that are listed.
  return names(['date']) && names(['action', ...SIZE_ROLES]) && cells.filter(isListed).length >= 2;
}

function headsOtherTable(cells: readonly string[], above: SourceTable | undefined): boolean {
  const filled = cells.filter(isFilled);
  if (filled.length < 3 || filled.some((cell) => VALUE.test(cell))) return false;
  // Where each line starts with its table's name, a second cell tells headers from data.
  const isMarked = above !== undefined && cells[1] === above.headings[1] && cells[0] !== above.headings[0];
  return isMarked || filled.filter(isListed).length * 2 >= filled.length;
}

function isRemark({ cells }: GridRow, dateColumns: readonly number[]): boolean {
  if (cells[0]!.startsWith('# ')) return true;
  const filled = cells.filter(isFilled);
  const isDated = dateColumns.some((column) => /\d/.test(cellText(cells, column)));
  const isProse = dateColumns.every((column) => cellText(cells, column).length > MAX_DATE_LENGTH);
  if (isProse || (filled.length === 1 && FOOTNOTE.test(filled[0]!))) return true;
  if (isDated && filled.length > 2) return false;
  if (filled.some((cell) => TOTALS_LABEL.test(cell.trim()))) return true;
  if (!filled.some((cell) => /\d/.test(cell))) return true;
  return (
    filled.length <= 2 &&
    !/^\s*\d/.test(filled[0]!) &&
    (filled.length === 1 || !isDated || SENTENCE.test(filled[0]!))
  );
}

/** Sorts rows into tables. A header starts one, and a header that comes again continues its table. */
class TableSorter implements SourceTables {
  readonly tables: SourceTable[] = [];
  readonly skippedLines: number[] = [];
  private current: SourceTable | undefined;
  private dateColumns: number[] = [];

  add(row: GridRow): void {
    const { cells } = row;
    const isDated = this.current && this.dateColumns.some((column) => /\d/.test(cells[column] ?? ''));
    if (!isDated && headsTransactions(cells)) return this.start(cells);
    if (!isDated && headsOtherTable(cells, this.current)) this.current = undefined;
    if (!this.current || isRemark(row, this.dateColumns)) this.skippedLines.push(row.line);
    else this.current.rows.push(row);
  }

  start(cells: string[], dateColumns?: number[]): void {
    const headings = cells.map((cell) => cell.replace('\uFEFF', ''));
    const key = headings.map((heading) => heading.trim().toLowerCase()).join('|');
    this.current = this.tables.find((table) => table.key === key);
    if (!this.current)
      this.tables.push((this.current = { key, headings, isRecognised: !dateColumns, rows: [] }));
    this.dateColumns =
      dateColumns ??
      columnsWhere(headings, (heading) => candidatesFor(heading).some(({ role }) => role === 'date'));
  }
}

interface Header {
  line: Line;
  separator: string;
  cells: string[];
  /** Where the headings do not tell them. */
  dateColumns?: number[];
}

/** Each line cut at each separator that it has. */
function* cuts(lines: readonly Line[]): Generator<Header> {
  for (const line of lines)
    for (const separator of SEPARATORS)
      if (line.text.includes(separator)) yield { line, separator, cells: cutLine(line, separator) };
}

function knownHeader(lines: readonly Line[]): Header | undefined {
  for (const cut of cuts(lines)) if (headsTransactions(cut.cells)) return cut;
  return undefined;
}

/** The line above the first that has a date and a figure, or blank headings where that line is no header. */
function unknownHeader(lines: readonly Line[]): Header | undefined {
  for (const { line, separator, cells } of cuts(lines)) {
    const texts = cells.map((cell) => cell.trim());
    const dateColumns = columnsWhere(texts, (text) => isDate(text) && !/^\d{5}\b/.test(text));
    const hasFigure = texts.some((text, column) => !dateColumns.includes(column) && isFigure(text));
    if (cells.length < FEWEST_COLUMNS || dateColumns.length === 0 || !hasFigure) continue;
    const above = lines[lines.indexOf(line) - 1];
    const headings = above ? cutLine(above, separator) : [];
    if (above && headings.length >= cells.length)
      return { line: above, separator, cells: headings, dateColumns };
    const before = {
      ...line,
      number: line.number - 1,
      end: line.end - line.ending.length - line.text.length,
    };
    return { line: before, separator, cells: cells.map(() => ''), dateColumns };
  }
  return undefined;
}

/** The tables of dated rows in a file, under any titles and above any disclaimers. */
export function* findTables(text: string): Sliced<SourceTables | FileProblem> {
  if (!isFilled(text)) return { code: 'empty' };
  if (text.slice(0, 1000).split('\0').length > 2 || text.startsWith('%PDF')) return { code: 'notText' };
  const lines = firstLines(text, MAX_LINES_ABOVE_HEADER);
  const header = knownHeader(lines) ?? unknownHeader(lines);
  if (!header) return { code: 'noTable' };

  const sorter = new TableSorter();
  sorter.start(header.cells, header.dateColumns);
  for (const batch of rowsBelow(text, header.line, header.separator)) {
    if ('code' in batch) return batch;
    for (const row of batch.rows) sorter.add(row);
    const count = sorter.tables.reduce((total, { rows }) => total + rows.length, 0);
    if (count > MAX_TRANSACTIONS) return { code: 'tooManyRows', limit: MAX_TRANSACTIONS };
    yield batch.fraction;
  }
  const tables = sorter.tables.filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) return { code: 'noRows' };
  const titles = lines.flatMap((line) => (line.number < header.line.number ? line.text : [])).join('\n');
  const currency = currencyNamed(CURRENCY_IN_TITLE.exec(titles)?.[1] ?? '');
  return { tables, skippedLines: sorter.skippedLines, currency };
}
