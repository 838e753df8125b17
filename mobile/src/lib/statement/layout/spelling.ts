import { addDays, type Day } from '@stock-research/market/day';
import type { DecimalMark } from '@stock-research/market/numberText';
import { type DateOrder, findDateOrders, readDay } from '@stock-research/market/table/dates';
import { findDecimalMark, readNumberCell } from '@stock-research/market/table/numbers';
import type { Cell } from '@stock-research/market/table/table';
import type { Role } from '../vocabulary/columns';
import { bareDate, bareNumber, cellText, markOfFigure } from './cells';
import { FIGURE_ROLES, type Layout } from './layout';

const DATE_ROLES: readonly Role[] = ['date', 'marketDate', 'exDate', 'reinvests', 'until'];
/** With fewer, dates may fall into order by chance. */
const DATES_THAT_PROVE_ORDER = 7;
const EARLIEST_LIKELY_DAY = '1970-01-01';

export interface Spelling {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

/** A cell that the file leaves open, and what it means under each answer: a day, a number, or nothing. */
interface Question<Answer> {
  cell: Cell;
  choices: { answer: Answer; reading: string | null }[];
}

export interface Questions {
  dateOrder?: Question<DateOrder>;
  decimalMark?: Question<DecimalMark>;
}

function* cellsUnder({ table }: Layout, column: number, bare: (text: string) => string): Generator<Cell> {
  for (const { line, cells } of table.rows) {
    const text = cellText(cells, column);
    if (text) yield { line, text: bare(text) };
  }
}

function* cellsOf(
  layouts: Layout[],
  roles: readonly Role[],
  bare: (text: string) => string,
): Generator<Cell> {
  for (const layout of layouts)
    for (const role of roles)
      for (const column of layout.columns[role] ?? []) yield* cellsUnder(layout, column, bare);
}

function examineDates(layouts: Layout[], today: Day): DateOrder | Question<DateOrder> {
  const distinct = new Map<string, Cell>();
  for (const cell of cellsOf(layouts, DATE_ROLES, bareDate))
    if (!distinct.has(cell.text)) distinct.set(cell.text, cell);
  const cells = [...distinct.values()];
  const { orders, example } = findDateOrders(cells, today);
  if (!example) return orders[0]!;

  const tomorrow = addDays(today, 1);
  const readings = orders.map((order) => ({
    order,
    days: cells.flatMap(({ text }) => readDay(text, order, today) ?? []),
  }));
  const past = readings.filter(({ days }) =>
    days.every((day) => day >= EARLIEST_LIKELY_DAY && day <= tomorrow),
  );
  const likely = past.length > 0 ? past : readings;
  const sorted = likely.filter(({ days }) => {
    const rises = days.filter((day, at) => at > 0 && day > days[at - 1]!).length;
    return days.length >= DATES_THAT_PROVE_ORDER && (rises === 0 || rises === days.length - 1);
  });
  const [only, another] = sorted.length > 0 ? sorted : likely;
  if (!another) return only!.order;
  const choices = likely.map(({ order }) => ({
    answer: order,
    reading: readDay(example.text, order, today),
  }));
  return { cell: example, choices };
}

function examineNumbers(layouts: Layout[]): DecimalMark | Question<DecimalMark> {
  const finding = findDecimalMark(cellsOf(layouts, FIGURE_ROLES, bareNumber));
  if (finding.mark) return finding.mark;
  const cell = finding.ambiguous;
  const choices = (['.', ','] as const).map((answer) => ({
    answer,
    reading: readNumberCell(cell.text, answer),
  }));
  return { cell, choices };
}

/** What the file settles by itself, and a question for what it does not. */
export function examineSpelling(layouts: Layout[], today: Day): { settled: Spelling; questions: Questions } {
  const dateOrder = examineDates(layouts, today);
  const decimalMark = examineNumbers(layouts);
  return {
    settled: {
      ...(typeof dateOrder === 'string' && { dateOrder }),
      ...(typeof decimalMark === 'string' && { decimalMark }),
    },
    questions: {
      ...(typeof dateOrder !== 'string' && { dateOrder }),
      ...(typeof decimalMark !== 'string' && { decimalMark }),
    },
  };
}

/**
 * By column. Some files write prices with a point and amounts with a comma, so a column's own proof comes first.
 * Null where a column has both, as in two downloads joined: there each row must prove its own.
 */
export function decimalMarksOf(layout: Layout, usual: DecimalMark): (DecimalMark | null)[] {
  return layout.roles.map((role, column) => {
    if (layout.isOwn || !role || !FIGURE_ROLES.includes(role)) return usual;
    let proven: DecimalMark | null = null;
    for (const { cells } of layout.table.rows) {
      const text = cells[column] ?? '';
      if (proven && !text.includes(proven === '.' ? ',' : '.')) continue;
      const mark = markOfFigure(text);
      if (mark && proven && mark !== proven) return null;
      proven ??= mark;
    }
    return proven ?? usual;
  });
}
