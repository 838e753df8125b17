import type { DecimalMark } from '@stock-research/market/numberText';
import { readDay } from '@stock-research/market/table/dates';
import { isNoValue, markProvenBy, readNumberCell } from '@stock-research/market/table/numbers';
import { currencyWithin } from '../vocabulary/currencies';

/** No figure or date is longer, and it keeps the patterns' work small. */
const MAX_CELL_LENGTH = 100;
const ANY_DAY = '2050-01-01';
const PLAIN_NUMBER = /^-?[\d.,]+$/;
const DOLLARS = /^(?:-?\$[\d.,]+|\(\$[\d.,]+\))$/;
const CURRENCY_TEXT = /(?:US|CA|C|A|R|HK)?\$|[€£¥₹₩]|zł|kr\.?|^@/g;
/** `S` marks shares that are surrendered. */
const TRAILING_SIGN = /^(.*\d)\s?([-−+S]|CR|DR)$/;
const NO_FIGURE = /^(not available|free|\$?-+|\.)$/i;
const QUOTED_FOR_EXCEL = /^="(.*)"$/;
/** What a spreadsheet makes of 20240115. */
const DATE_AS_NUMBER = /^(?:19|20)(?:\d{6}[.,]0{1,2}|[.,\s]\d{3}[.,\s]\d{3})$/;
const AS_OF = /^.* as of /i;
const TIME_ONWARD = /(?:T|[,;-]? +(?:um |at |à )?|[;_-])(?:\d\d?:\d\d.*|\d{6}|\d\d\.\d\d\.\d\d)$/;

export const ISIN = /^[A-Z]{2}[A-Z0-9]{9}\d$/;

export function cellText(cells: readonly string[], column: number | undefined): string {
  const text = column === undefined ? '' : (cells[column]?.trim() ?? '');
  return text[0] === '=' ? text.replace(QUOTED_FOR_EXCEL, '$1') : text;
}

export function isBlank(text: string): boolean {
  return text === '' || isNoValue(text) || NO_FIGURE.test(text);
}

/** A figure without its currency, and with its sign in front: `USD 12.50-` is `-12.50`. */
export function bareNumber(text: string): string {
  if (text.length > MAX_CELL_LENGTH || PLAIN_NUMBER.test(text)) return text;
  if (DOLLARS.test(text)) return text[0] === '(' ? `-${text.slice(2, -1)}` : text.replace('$', '');
  const code = currencyWithin(text);
  const bare = (code ? text.replace(code, '') : text).replace(CURRENCY_TEXT, '').trim();
  const [, digits, sign] = TRAILING_SIGN.exec(bare) ?? [];
  return digits ? `${sign === '+' || sign === 'CR' ? '' : '-'}${digits}` : bare;
}

export function readFigure(text: string, mark: DecimalMark): string | null {
  return readNumberCell(bareNumber(text), mark);
}

export function markOfFigure(text: string): DecimalMark | null {
  return markProvenBy(bareNumber(text.trim()));
}

export function isFigure(text: string): boolean {
  return readFigure(text, '.') !== null || readFigure(text, ',') !== null;
}

/** A date without its time. A row booked on one day "as of" another happened on the second. */
export function bareDate(text: string): string {
  if (DATE_AS_NUMBER.test(text)) return text.replace(/[.,]0{1,2}$|\D/g, '');
  return text.length <= 10 || text.length > MAX_CELL_LENGTH
    ? text
    : text.replace(AS_OF, '').replace(TIME_ONWARD, '');
}

export function isDate(text: string): boolean {
  return (['dmy', 'mdy', 'ymd'] as const).some((order) => readDay(bareDate(text), order, ANY_DAY));
}
