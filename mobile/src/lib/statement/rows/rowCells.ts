import { readTextCell } from '@stock-research/market/csv';
import { addDays, type Day } from '@stock-research/market/day';
import type { DecimalMark } from '@stock-research/market/numberText';
import { type DateOrder, readDay } from '@stock-research/market/table/dates';
import { type GridRow, isFilled } from '@stock-research/market/table/grid';
import { toUnits, type Units } from '../../ledger/units';
import { Decimal, MAX_WHOLE_DIGITS, QUANTITY_DECIMALS } from '../../money';
import { bareDate, cellText, isBlank, markOfFigure, readFigure } from '../layout/cells';
import type { Layout } from '../layout/layout';
import type { Role } from '../vocabulary/columns';
import { currencyWithin, statedCurrency } from '../vocabulary/currencies';

const NO_COLUMNS: number[] = [];
const MONEY_ROLES: Role[] = ['price', 'amount', 'gross', 'moneyIn', 'moneyOut', 'fee'];
/** No transaction is made of these, so a word such as "Pending" in one is no fault. */
const ONLY_FOR_CHECKS: Role[] = ['rate', 'balance'];
const FITS_THE_LEDGER = /^-?\d{1,12}(\.\d{1,8})?$/;

export type FaultCode =
  | 'tooManyCells'
  | 'missing'
  | 'notADate'
  | 'futureDate'
  | 'notASymbol'
  | 'notANumber'
  | 'notPositive'
  | 'negative'
  | 'tooPrecise'
  | 'tooLarge'
  | 'rounded'
  | 'notARatio'
  | 'notACurrency'
  | 'otherCurrency'
  | 'noteTooLong'
  | 'unknownOrigin'
  | 'feeWithoutTrade'
  | 'amountDisagrees';

export interface Fault {
  code: FaultCode;
  role: Role;
  /** As the file spells it. Empty where the file has no such column. */
  heading: string;
  text: string;
  limit?: number;
}

/** How one table is read. */
export interface TableSpelling {
  layout: Layout;
  dateOrder: DateOrder;
  /** By column. */
  decimalMarks: (DecimalMark | null)[];
  today: Day;
  /** The portfolio's, which an old ledger may have though ISO 4217 no longer lists it. */
  currency: string;
  /** Dates read so far: most come many times. */
  days: Map<string, Day | null>;
}

/** Reads the cells of one row. A bad cell adds to `faults` and reads as empty, so that all are named at once. */
export class RowCells {
  readonly faults: Fault[] = [];
  readonly layout: Layout;

  constructor(
    private readonly spelling: TableSpelling,
    readonly row: GridRow,
  ) {
    this.layout = spelling.layout;
  }

  /** Its values are under the wrong headings. */
  overflows(): boolean {
    const { headings, rows } = this.layout.table;
    const { cells } = this.row;
    if (cells.length <= headings.length) return false;
    if (cells.slice(headings.length).some(isFilled)) return true;
    // One separator too many may have moved a figure, unless the row has no money in it.
    const hasMoney = this.layout.isOwn || MONEY_ROLES.some((role) => this.text(role));
    return hasMoney && cells.length > rows[0]!.cells.length;
  }

  text(role: Role, column = this.layout.columns[role]?.[0]): string {
    return cellText(this.row.cells, column);
  }

  /** The filled cells of a role that several columns may have. */
  texts(role: Role): string[] {
    const texts: string[] = [];
    for (const column of this.layout.columns[role] ?? NO_COLUMNS) {
      const text = this.text(role, column);
      if (text) texts.push(text);
    }
    return texts;
  }

  /** Exactly as written, bar a space that follows every separator. */
  note(): string {
    const column = this.layout.columns.note?.[0];
    if (column === undefined) return '';
    const text = this.row.cells[column] ?? '';
    const isPadded = text.startsWith(' ') && this.layout.table.headings[column]!.startsWith(' ');
    return readTextCell(isPadded ? text.slice(1) : text);
  }

  refuse(role: Role, code: FaultCode, limit?: number, column = this.layout.columns[role]?.[0]): undefined {
    if (this.faults.some((fault) => fault.role === role)) return;
    const text = this.text(role, column);
    const heading = this.layout.table.headings[column ?? -1]?.trim() ?? '';
    this.faults.push({
      code: text || code === 'tooManyCells' ? code : 'missing',
      role,
      heading,
      text,
      limit,
    });
  }

  /** With `orSpare`, an empty cell gives way to the role's next column, such as the day of settlement. */
  day(role: Role, orSpare = false): Day | undefined {
    const { dateOrder, today, days } = this.spelling;
    const column = this.layout.columns[role]?.find((each) => !orSpare || !isBlank(this.text(role, each)));
    const text = bareDate(this.text(role, column));
    let day = days.get(text);
    if (day === undefined) days.set(text, (day = readDay(text, dateOrder, today)));
    if (!day) return this.refuse(role, 'notADate', 0, column);
    // The file may come from a time zone where it is tomorrow already.
    return day > today && day > addDays(today, 1) ? this.refuse(role, 'futureDate', 0, column) : day;
  }

  /** Null where neither the column nor the row proves one. */
  markOf(column = 0): DecimalMark | null {
    const usual = this.spelling.decimalMarks[column];
    if (usual) return usual;
    const { cells } = this.row;
    const figures = cells.filter((_, other) => this.layout.roles[other] !== 'date');
    return [cells[column] ?? '', ...figures].map(markOfFigure).find(Boolean) ?? null;
  }

  /** With its sign. Undefined where the cell is empty. */
  figure(role: Role, column = this.layout.columns[role]?.[0]): Units | undefined {
    const cell = this.text(role, column);
    if (cell === '') return undefined;
    const mark = this.markOf(column) ?? (/[.,]/.test(cell) ? null : '.');
    const text = mark && readFigure(cell, mark);
    if (text === null)
      return isBlank(cell) || ONLY_FOR_CHECKS.includes(role)
        ? undefined
        : this.refuse(role, 'notANumber', 0, column);
    if (FITS_THE_LEDGER.test(text)) return toUnits(text);

    const value = new Decimal(text);
    if (value.e >= MAX_WHOLE_DIGITS) return this.refuse(role, 'tooLarge', MAX_WHOLE_DIGITS, column);
    // A spreadsheet shortens a long number to 1.23457E+11, and the digits are gone.
    if (text.includes('e') && value.precision() > 3 && value.precision() <= value.e)
      return this.refuse(role, 'rounded', 0, column);
    if (this.layout.isOwn && value.decimalPlaces() > QUANTITY_DECIMALS)
      return this.refuse(role, 'tooPrecise', QUANTITY_DECIMALS, column);
    return toUnits(value.toFixed(QUANTITY_DECIMALS));
  }

  /** The whole row's. */
  currency(): string | undefined {
    const text = this.text('currency');
    if (text === this.spelling.currency) return text;
    return isBlank(text) ? undefined : (statedCurrency(text) ?? this.refuse('currency', 'notACurrency'));
  }

  /** The currency that goes with one figure: in its cell, in its heading, or in a column of its own. */
  currencyOf(role: Role, column = this.layout.columns[role]?.[0]): string | undefined {
    if (column === undefined) return undefined;
    const named = this.layout.currencies[column];
    const beside = typeof named === 'number' ? statedCurrency(this.text(role, named)) : named;
    return currencyWithin(this.text(role, column)) ?? beside;
  }
}
