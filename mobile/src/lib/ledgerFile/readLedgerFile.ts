import type { Day } from '@stock-research/market/day';
import type { DecimalMark } from '@stock-research/market/numberText';
import { currencySchema } from '@stock-research/market/schemas';
import { readNumberCell } from '@stock-research/market/table/numbers';
import {
  cellsOf,
  datedRowsOnly,
  readTable,
  type Table,
  type TableProblem,
} from '@stock-research/market/table/table';
import { MAX_TRANSACTIONS } from '../ledger';
import type { Dismissal, Transaction } from '../records/transaction';
import { LEDGER_COLUMNS, type LedgerColumn } from './columns';
import { examineSpelling, type Answers, type Questions } from './questions';
import { readEntry } from './readEntry';
import { RowReader, type Fault } from './rowReader';

export const MAX_FILE_BYTES = 40 * 1024 * 1024;

export type FileProblem = TableProblem<LedgerColumn> | { code: 'noRows' };

export interface LedgerFile {
  table: Table<LedgerColumn>;
  today: Day;
  settled: Answers;
  questions: Questions;
  /** The first that the file names. */
  currency: string | undefined;
  unreadHeadings: string[];
  /** It was not saved as UTF-8, so some letters are lost. */
  hasLostLetters: boolean;
}

export interface FileEntry {
  line: number;
  tx: Transaction;
}

export interface BadRow {
  line: number;
  faults: Fault[];
}

export interface FileContents {
  decimalMark: DecimalMark;
  currency: string;
  /** In the order in which they are to be entered. */
  entries: FileEntry[];
  dismissals: Dismissal[];
  badRows: BadRow[];
  /** The file runs newest first and gives no entry order, so a day's rows are taken from the bottom up. */
  reversed: boolean;
}

export function openLedgerFile(
  text: string,
  today: Day,
): { ok: true; file: LedgerFile } | { ok: false; problem: FileProblem } {
  const result = readTable(text, LEDGER_COLUMNS, ['date', 'type']);
  if (!result.ok) return result;
  const table = datedRowsOnly(result.table);
  if (table.rows.length === 0) return { ok: false, problem: { code: 'noRows' } };
  if (table.rows.length > MAX_TRANSACTIONS) {
    return { ok: false, problem: { code: 'tooManyRows', limit: MAX_TRANSACTIONS } };
  }

  const [currencyCell] = cellsOf(table, ['currency']);
  const columnsRead = Object.values(table.columns);
  const file = {
    table,
    today,
    ...examineSpelling(table, today),
    currency: currencySchema.safeParse(currencyCell?.text.toUpperCase()).data,
    unreadHeadings: table.headings.filter(
      (heading, column) => heading.trim() && !columnsRead.includes(column),
    ),
    hasLostLetters: text.includes('\uFFFD'),
  };
  return { ok: true, file };
}

/** Order matters within a day. It is the file's `entry_order` where given, which survives a sort in a spreadsheet. */
function inEntryOrder(
  entries: (FileEntry & { order: number })[],
): Pick<FileContents, 'entries' | 'reversed'> {
  const dateAt = (index: number): Day => entries[index]!.tx.date;
  const reversed =
    entries.every(
      ({ order, tx }, index) => order === Infinity && (index === 0 || tx.date <= dateAt(index - 1)),
    ) && entries.some(({ tx }) => tx.date < dateAt(0));
  const ordered = reversed ? entries.reverse() : entries.sort((a, b) => a.order - b.order || a.line - b.line);
  return { entries: ordered.map(({ line, tx }) => ({ line, tx })), reversed };
}

interface ReadContext {
  /** For a file that names none. */
  currency: string;
  newId: () => string;
}

/** Null until every question has an answer. */
export function readLedgerFile(
  file: LedgerFile,
  answers: Answers,
  context: ReadContext,
): FileContents | null {
  const { table, today, currency = context.currency } = file;
  const { dateOrder, decimalMark } = { ...answers, ...file.settled };
  if (!dateOrder || !decimalMark) return null;

  const entries: (FileEntry & { order: number })[] = [];
  const dismissals: Dismissal[] = [];
  const badRows: BadRow[] = [];
  const spelling = { dateOrder, decimalMark, currency, today };
  for (const row of table.rows) {
    const cells = new RowReader(table, row, spelling);
    if (row.overflows) cells.refuse('date', 'tooManyCells');
    const entry = row.overflows ? undefined : readEntry(cells, context.newId());
    const order = Number(readNumberCell(cells.text('entry_order'), decimalMark) ?? Infinity);
    if (!entry || cells.faults.length > 0) badRows.push({ line: row.line, faults: cells.faults });
    else if ('kind' in entry) dismissals.push(entry);
    else entries.push({ line: row.line, tx: entry, order });
  }
  return { decimalMark, currency, dismissals, badRows, ...inEntryOrder(entries) };
}
