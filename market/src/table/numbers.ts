import { provenDecimalMark, readNumberText, type DecimalMark } from '../numberText';
import type { Cell } from './table';

/** No real number is longer, and it keeps the patterns' work small. */
const MAX_NUMBER_LENGTH = 48;
const PLAIN = /^-?\d+(\.\d+)?$/;
const SCIENTIFIC = /^(-?\d(?:[.,]\d+)?)[eE]([-+]?\d{1,2})$/;
/** The minus sign and the dashes that spreadsheets and word processors put for a hyphen. */
const MINUS = /[−–‒﹣－]/g;
const IN_BRACKETS = /^\((.*)\)$/;
const NO_VALUE = /^(|null|none|nan|n\/a|#n\/a|na|[-–—]+)$/i;

export function isNoValue(text: string): boolean {
  return NO_VALUE.test(text);
}

/** The decimal mark that a cell alone proves, in brackets or not. */
export function markProvenBy(text: string): DecimalMark | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  return provenDecimalMark(text.replace(MINUS, '-').replace(IN_BRACKETS, '$1'));
}

type MarkFinding = { mark: DecimalMark; provenBy?: Cell } | { mark: null; ambiguous: Cell };

/** One decimal mark for a whole file: the first that a cell proves. Null where it matters and none does. */
export function findDecimalMark(cells: Iterable<Cell>): MarkFinding {
  let ambiguous: Cell | undefined;
  for (const cell of cells) {
    if (cell.text.length > MAX_NUMBER_LENGTH || !/[.,]/.test(cell.text)) continue;
    const mark = markProvenBy(cell.text);
    if (mark) return { mark, provenBy: cell };
    if (readNumberCell(cell.text, '.') !== readNumberCell(cell.text, ',')) ambiguous ??= cell;
  }
  return ambiguous ? { mark: null, ambiguous } : { mark: '.' };
}

/** Text that both `Number` and a decimal library read exactly, or null if the cell is not a number. */
export function readNumberCell(text: string, mark: DecimalMark): string | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  if (mark === '.' && PLAIN.test(text)) return text;
  const hyphenated = text.replace(MINUS, '-');
  const scientific = SCIENTIFIC.exec(hyphenated);
  if (scientific) return `${scientific[1]!.replace(',', '.')}e${Number(scientific[2])}`;
  return readNumberText(hyphenated.replace(IN_BRACKETS, '-$1'), mark);
}
