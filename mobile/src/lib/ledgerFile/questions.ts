import type { Day } from '@stock-research/market/day';
import type { DecimalMark } from '@stock-research/market/numberText';
import { findDateOrders, readDay, type DateOrder } from '@stock-research/market/table/dates';
import { findDecimalMark, readNumberCell } from '@stock-research/market/table/numbers';
import { cellsOf, type Cell, type Table } from '@stock-research/market/table/table';
import type { LedgerColumn } from './columns';

export interface Answers {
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

/** What the file settles by itself, and a question for what it does not. */
export function examineSpelling(
  table: Table<LedgerColumn>,
  today: Day,
): { settled: Answers; questions: Questions } {
  const settled: Answers = {};
  const questions: Questions = {};

  const { orders, example } = findDateOrders(cellsOf(table, ['date', 'market_date']), today);
  if (example) {
    const choices = orders.map((answer) => ({ answer, reading: readDay(example.text, answer, today) }));
    questions.dateOrder = { cell: example, choices };
  } else {
    settled.dateOrder = orders[0];
  }

  const finding = findDecimalMark(
    cellsOf(table, ['qty', 'price', 'fee', 'amount', 'market_price', 'entry_order']),
  );
  if (finding.mark) {
    settled.decimalMark = finding.mark;
  } else {
    const cell = finding.ambiguous;
    const choices = (['.', ','] as const).map((answer) => ({
      answer,
      reading: readNumberCell(cell.text, answer),
    }));
    questions.decimalMark = { cell, choices };
  }
  return { settled, questions };
}
