import { readTextCell } from '@stock-research/market/csv';
import { addDays, type Day } from '@stock-research/market/day';
import type { DecimalMark } from '@stock-research/market/numberText';
import { normalizeSymbol, ratioSchema, symbolSchema } from '@stock-research/market/schemas';
import { readDay, type DateOrder } from '@stock-research/market/table/dates';
import { readNumberCell } from '@stock-research/market/table/numbers';
import { rawCell, type Row, type Table } from '@stock-research/market/table/table';
import { Decimal, MAX_WHOLE_DIGITS, minorUnits, QUANTITY_DECIMALS } from '../money';
import { MAX_NOTE_LENGTH } from '../records/fields';
import type { LedgerColumn } from './columns';

const CURRENCY_OF_SIGN: Record<string, string> = { '€': 'EUR', '₹': 'INR', '₩': 'KRW', '£': 'GBP' };
/** Also `04:01:00`, which is what a spreadsheet makes of `4:1`. */
const RATIO = /^0?(\d+)(?: ?[:/] ?|[ -]for[ -])0?(\d+)(?::00)?$/i;

export type FaultCode =
  | 'tooManyCells'
  | 'missing'
  | 'notADate'
  | 'futureDate'
  | 'unknownType'
  | 'notASymbol'
  | 'notANumber'
  | 'notPositive'
  | 'negative'
  | 'tooPrecise'
  | 'tooLarge'
  | 'rounded'
  | 'notARatio'
  | 'otherCurrency'
  | 'noteTooLong'
  | 'unknownOrigin'
  | 'feeWithoutTrade'
  | 'amountDisagrees';

export interface Fault {
  code: FaultCode;
  /** As the file spells it. */
  heading: string;
  text: string;
  limit?: number;
}

export interface FileSpelling {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  currency: string;
  today: Day;
}

interface NumberRule {
  /** To the currency's minor unit. */
  money?: boolean;
  /** May be zero, and is where the cell is empty. */
  optional?: boolean;
  /** May be written with a minus, as statements write what leaves an account. */
  outgoing?: boolean;
}

/** Reads the cells of one row. A bad cell adds to `faults` and reads as empty, so that all are named at once. */
export class RowReader {
  readonly faults: Fault[] = [];

  constructor(
    private readonly table: Table<LedgerColumn>,
    private readonly row: Row,
    readonly spelling: FileSpelling,
  ) {}

  text(column: LedgerColumn): string {
    return rawCell(this.table, this.row, column).trim();
  }

  refuse(column: LedgerColumn, code: FaultCode, limit?: number): '' {
    const text = this.text(column);
    const heading = this.table.headings[this.table.columns[column] ?? -1]?.trim() ?? column;
    this.faults.push({
      code: text === '' && code !== 'tooManyCells' ? 'missing' : code,
      heading,
      text,
      limit,
    });
    return '';
  }

  day(column: LedgerColumn): Day {
    const { dateOrder, today } = this.spelling;
    const day = readDay(this.text(column), dateOrder, today);
    if (!day) return this.refuse(column, 'notADate');
    // The file may come from a time zone where it is tomorrow already.
    return day > today && day > addDays(today, 1) ? this.refuse(column, 'futureDate') : day;
  }

  symbol(): string {
    const symbol = normalizeSymbol(readTextCell(this.text('symbol')));
    return symbolSchema.safeParse(symbol).success ? symbol : this.refuse('symbol', 'notASymbol');
  }

  ratio(): string {
    const ratio = RATIO.exec(this.text('ratio'))?.slice(1).join(':') ?? '';
    return ratioSchema.safeParse(ratio).success ? ratio : this.refuse('ratio', 'notARatio');
  }

  note(): string {
    const note = readTextCell(rawCell(this.table, this.row, 'note'));
    return note.length > MAX_NOTE_LENGTH ? this.refuse('note', 'noteTooLong', MAX_NOTE_LENGTH) : note;
  }

  /** Plain decimal text, exactly as large as the cell says. */
  number(column: LedgerColumn, { money, optional, outgoing }: NumberRule = {}): string {
    const { decimalMark, currency } = this.spelling;
    const cell = this.text(column);
    if (optional && (cell === '' || cell === '-')) return '0';
    const text = readNumberCell(cell, decimalMark);
    if (text === null) return this.refuse(column, 'notANumber');
    const signedAs = CURRENCY_OF_SIGN[/[€₹₩£]/.exec(cell)?.[0] ?? ''];
    if (signedAs && signedAs !== currency) return this.refuse(column, 'otherCurrency');

    const value = new Decimal(text);
    const decimals = money ? minorUnits(currency) : QUANTITY_DECIMALS;
    if (value.isZero()) return optional ? '0' : this.refuse(column, 'notPositive');
    if (value.isNegative() && !outgoing) return this.refuse(column, 'negative');
    if (value.e >= MAX_WHOLE_DIGITS) return this.refuse(column, 'tooLarge', MAX_WHOLE_DIGITS);
    // A spreadsheet shortens a long number to 1.23457E+11, and the digits are gone.
    if (text.includes('e') && value.precision() > 3 && value.precision() <= value.e)
      return this.refuse(column, 'rounded');
    if (value.decimalPlaces() > decimals) return this.refuse(column, 'tooPrecise', decimals);
    return value.abs().toString();
  }
}
