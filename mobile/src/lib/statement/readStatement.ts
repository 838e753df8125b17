import type { Day } from '@stock-research/market/day';
import type { DecimalMark } from '@stock-research/market/numberText';
import { minorUnitOf, ONE } from '../ledger/units';
import { type ColumnChoices, lacksColumns, type Layout, layOut } from './layout/layout';
import { decimalMarksOf, examineSpelling, type Questions, type Spelling } from './layout/spelling';
import { type FileProblem, findTables, type SourceTables } from './layout/tables';
import { applyConversions } from './rows/conversions';
import { dropDoubles } from './rows/doubles';
import { type Doubt, findDoubts } from './rows/doubts';
import { habitsOf, isConverted } from './rows/habits';
import { type Line, readLine } from './rows/line';
import type { Reading } from './rows/reading';
import { readRow } from './rows/readRow';
import { RowActions } from './rows/rowAction';
import { RowCells } from './rows/rowCells';
import { Securities, type Security } from './rows/securities';
import { inBatches, type Sliced, within } from '../slices';
import type { Meaning } from './vocabulary/actions';
import { listingCurrency } from './vocabulary/currencies';

export const MAX_FILE_BYTES = 40 * 1024 * 1024;

export interface StatementFile extends SourceTables {
  /** Starts the id of every record made from it. */
  id: string;
  /** It was not saved as UTF-8, so some letters are lost. */
  hasLostLetters: boolean;
}

/** What the user said about a layout, which holds for every file with its header. */
export interface Corrections {
  /** By table key. */
  columns: Record<string, ColumnChoices>;
  /** By the action's label. */
  meanings: Record<string, Meaning>;
  /** The ticker for each symbol of the file that has another. */
  symbols: Record<string, string>;
}

export const NO_CORRECTIONS: Corrections = { columns: {}, meanings: {}, symbols: {} };

export interface ReadChoices extends Spelling {
  corrections: Corrections;
  /** The portfolio's. */
  currency: string;
  /** An empty portfolio takes the file's instead, unless the user has chosen. */
  isCurrencyFixed: boolean;
  omittedAccounts: readonly string[];
  today: Day;
}

interface Tally<Value> {
  value: Value;
  count: number;
}

export interface Contents {
  id: string;
  currency: string;
  decimalMark: DecimalMark;
  /** Those that the file names, the commonest first. */
  currencies: Tally<string>[];
  accounts: Tally<string>[];
  actions: (Tally<string> & { meaning: Meaning | undefined })[];
  /** Those that it trades. */
  securities: Security[];
  /** In the file's order. */
  readings: Reading[];
  doubts: Doubt[];
  /** Its first and last day. */
  span: [Day, Day] | undefined;
  /** Its figures have a dollar sign, which does not say whose dollar. */
  hasDollars: boolean;
  /** In the app's own columns. */
  isOwn: boolean;
}

export interface Statement {
  layouts: Layout[];
  questions: Questions;
  /** Null until every question has an answer. */
  contents: Contents | null;
}

export function* openStatement(text: string, id: string): Sliced<StatementFile | FileProblem> {
  const found = yield* findTables(text);
  return 'code' in found ? found : { ...found, id, hasLostLetters: text.includes('\uFFFD') };
}

/** The commonest first. */
function tally(values: readonly (string | undefined)[]): Tally<string>[] {
  const counts = new Map<string, number>();
  for (const value of values) if (value !== undefined) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].map(([value, count]) => ({ value, count })).sort((a, b) => b.count - a.count);
}

/** Sets each row's currency to that of its cash, and finds the one that the portfolio is to have. */
function settleCurrency(lines: Line[], choices: ReadChoices): Pick<Contents, 'currency' | 'currencies'> {
  const converted = lines.filter(isConverted);
  const [home] = tally(lines.map(({ rate = ONE, currency }) => (rate === ONE ? currency : undefined)));
  // Where converted trades name another currency than the rest, the column is about their prices.
  if (home && converted.some(({ currency }) => currency !== home.value))
    for (const line of lines) if (line.rate !== undefined && line.amount) line.currency = home.value;

  const currencies = tally(lines.map(({ currency }) => currency));
  if (choices.isCurrencyFixed) return { currency: choices.currency, currencies };
  const symbols = new Set(lines.map(({ security }) => security.symbol).filter(Boolean));
  const [listed, ...others] = new Set([...symbols].map(listingCurrency));
  const implied = others.length === 0 && !lines[0]?.cells.layout.isOwn ? listed : undefined;
  return { currency: currencies[0]?.value ?? implied ?? choices.currency, currencies };
}

/** Works out what each row of a file does, with no regard yet to the ledger. */
export function* readStatement(file: StatementFile, choices: ReadChoices): Sliced<Statement> {
  const { corrections, today } = choices;
  const layouts = file.tables.map((table) => layOut(table, corrections.columns[table.key]));
  if (layouts.some(lacksColumns)) return { layouts, questions: {}, contents: null };
  const { settled, questions } = examineSpelling(layouts, today);
  const { dateOrder, decimalMark } = { ...choices, ...settled };
  if (!dateOrder || !decimalMark) return { layouts, questions, contents: null };

  yield 0.02;
  const rows = layouts.flatMap((layout) => {
    const spelling = {
      layout,
      dateOrder,
      decimalMarks: decimalMarksOf(layout, decimalMark),
      today,
      currency: choices.currency,
      days: new Map(),
    };
    return layout.table.rows.map((row) => new RowCells(spelling, row));
  });
  const securities = new Securities();
  const actions = new RowActions();
  const all = yield* within(
    0.05,
    0.55,
    inBatches(rows, (cells) => readLine(cells, securities, actions)),
  );
  securities.settle(corrections.symbols);
  const meanings = new Map<string, Meaning | undefined>();
  for (const line of all) {
    line.currency ??= file.currency;
    if (Object.hasOwn(corrections.meanings, line.label)) line.meaning = corrections.meanings[line.label];
    meanings.set(line.label, line.meaning);
  }

  const habits = habitsOf(all);
  yield 0.58;
  if (habits.isInverted) for (const line of all) line.amount &&= -line.amount;
  const lines = all.filter(({ account }) => !choices.omittedAccounts.includes(account));
  const { currency, currencies } = settleCurrency(lines, choices);
  applyConversions(lines, currency);
  const context = { habits, currency, minorUnit: minorUnitOf(currency) };
  const readings = yield* within(
    0.6,
    0.9,
    inBatches(lines, (line) => readRow(line, `${file.id}:${line.cells.row.line}`, context)),
  );

  dropDoubles(lines, readings);
  const isOwn = layouts.every((layout) => layout.isOwn);
  // The app's own columns have stricter rules, which refuse a row.
  const doubts = isOwn ? [] : yield* within(0.9, 1, findDoubts(lines, readings, context));

  const traded = lines.filter((_, at) => readings[at]!.entries.some((entry) => 'qty' in entry));
  const days = [...new Set(readings.map(({ date }) => date))].filter(Boolean).sort();
  const contents: Contents = {
    id: file.id,
    currency,
    currencies,
    decimalMark,
    accounts: tally(all.map(({ account }) => account)),
    actions: tally(lines.map(({ label }) => label)).map((action) => ({
      ...action,
      meaning: meanings.get(action.value),
    })),
    securities: [...new Map(traded.map(({ security }) => [security.inFile, security])).values()],
    readings: readings.sort((a, b) => a.line - b.line),
    span: days.length > 0 ? [days[0]!, days.at(-1)!] : undefined,
    hasDollars: lines.some(({ cells }) => cells.text('amount').includes('$')),
    doubts,
    isOwn,
  };
  return { layouts, questions, contents };
}
