import {
  cutLine,
  firstLines,
  type GridProblem,
  type GridRow,
  isFilled,
  rowsBelow,
  SEPARATORS,
} from '@stock-research/market/table/grid';
import { MAX_TRANSACTIONS } from '../../ledger';
import type { Sliced } from '../../slices';
import { candidatesFor, GUESSED, type Role } from '../vocabulary/columns';
import { cellText } from './cells';

const MAX_LINES_ABOVE_HEADER = 2000;
const MAX_DATE_LENGTH = 64;
const TOTALS_LABEL =
  /^(\w+ )?(sub ?)?(totals?|totaal|totale|sum|summe|gesamt|summa|saldo|balance|average)( in \w+)?:?$|^totals? /i;
const VALUE = /^[-+−($€£\s]*\d[\d\s.,:/)TZ-]*$/;
const SENTENCE = /^[A-Za-z]{4,} [a-z]{2,} /;
const SUBSTANCE: Role[] = ['action', 'qty', 'amount', 'gross', 'moneyIn', 'moneyOut'];

export interface SourceTable {
  /** The same for every table with these headings, in any file. */
  key: string;
  headings: string[];
  rows: GridRow[];
}

export interface SourceTables {
  tables: SourceTable[];
  /** Totals, disclaimers, and the rows of tables without dates. */
  skippedLines: number[];
}

export type FileProblem = GridProblem | { code: 'empty' | 'notText' | 'noTable' | 'noRows' };

const isListed = (cell: string): boolean => candidatesFor(cell).some(({ rank }) => rank < GUESSED);

function headsTransactions(cells: readonly string[]): boolean {
  if (cells.length < 2 || cells.some((cell) => VALUE.test(cell))) return false;
  const candidates = cells.flatMap(candidatesFor);
  const names = (roles: Role[]): boolean => candidates.some(({ role }) => roles.includes(role));
  // A title may have a telling word or two, but not two headings that are listed.
  return names(['date']) && names(SUBSTANCE) && cells.filter(isListed).length >= 2;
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
  if (isProse) return true;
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

  private start(cells: string[]): void {
    const headings = cells.map((cell) => cell.replace('\uFEFF', ''));
    const key = headings.map((heading) => heading.trim().toLowerCase()).join('|');
    this.current = this.tables.find((table) => table.key === key);
    if (!this.current) this.tables.push((this.current = { key, headings, rows: [] }));
    this.dateColumns = headings.flatMap((heading, column) =>
      candidatesFor(heading).some(({ role }) => role === 'date') ? column : [],
    );
  }
}

type Header = { line: ReturnType<typeof firstLines>[number]; separator: string; cells: string[] };

function firstHeader(text: string): Header | undefined {
  for (const line of firstLines(text, MAX_LINES_ABOVE_HEADER)) {
    for (const separator of SEPARATORS.filter((mark) => line.text.includes(mark))) {
      const cells = cutLine(line, separator);
      if (headsTransactions(cells)) return { line, separator, cells };
    }
  }
  return undefined;
}

/** The tables of dated rows in a file, under any titles and above any disclaimers. */
export function* findTables(text: string): Sliced<SourceTables | FileProblem> {
  if (!isFilled(text)) return { code: 'empty' };
  if (text.slice(0, 1000).split('\0').length > 2 || text.startsWith('%PDF')) return { code: 'notText' };
  const header = firstHeader(text);
  if (!header) return { code: 'noTable' };

  const sorter = new TableSorter();
  sorter.add({ line: header.line.number, cells: header.cells });
  for (const batch of rowsBelow(text, header.line, header.separator)) {
    if ('code' in batch) return batch;
    for (const row of batch.rows) sorter.add(row);
    const count = sorter.tables.reduce((total, { rows }) => total + rows.length, 0);
    if (count > MAX_TRANSACTIONS) return { code: 'tooManyRows', limit: MAX_TRANSACTIONS };
    yield batch.fraction;
  }
  const tables = sorter.tables.filter(({ rows }) => rows.length > 0);
  return tables.length > 0 ? { tables, skippedLines: sorter.skippedLines } : { code: 'noRows' };
}
