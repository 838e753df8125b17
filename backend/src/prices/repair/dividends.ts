import type { ReportedDividend } from '@stock-research/market/schemas';
import { rowFrom } from '../series';

/** Dividends per share of the closes, by the row of their ex-date. */
export type Paid = Map<number, number>;

/** Downloads often pass through 32-bit floats, several times. */
const FLOAT_NOISE = 1e-6;
const SMALLEST_YIELD = 5 * FLOAT_NOISE;
const VALUES_SAMPLED = 100;
const ROWS_NEARBY = 30;
const MAX_NOISE = 0.02;
const MAX_LAST_ROW_YIELD = 0.1;

export function paidByRow(times: readonly string[], dividends: readonly ReportedDividend[]): Paid {
  const paid: Paid = new Map();
  for (const { date, amount } of dividends) {
    const row = rowFrom(times, date);
    paid.set(row, (paid.get(row) ?? 0) + amount);
  }
  return paid;
}

/** How far rounding may have moved a value of this column, which is cut to so many decimals or so many digits. */
function roundingOf(column: readonly number[]): (value: number) => number {
  let decimals = 2;
  let digits = 6;
  const stride = Math.ceil(column.length / VALUES_SAMPLED);
  for (let index = 0; index < column.length; index += stride) {
    const [mantissa = '', exponent] = column[index]!.toExponential().split('e');
    const written = mantissa.replace('.', '').length;
    digits = Math.max(digits, written);
    decimals = Math.max(decimals, written - 1 - Number(exponent));
  }
  return (value) => 10 ** Math.max(-decimals, Math.floor(Math.log10(value)) + 1 - digits) / 2;
}

/** No dividend lowers Adj Close ÷ Close, so its falls show noise that the digits hide. One fall may be a typo. */
function noiseNear(ratios: readonly number[], row: number): number {
  let [largest, second] = [0, 0];
  for (let at = Math.max(1, row - ROWS_NEARBY); at < Math.min(ratios.length, row + ROWS_NEARBY); at++) {
    const fall = 1 - ratios[at]! / ratios[at - 1]!;
    second = Math.max(second, Math.min(largest, fall));
    largest = Math.max(largest, fall);
  }
  return Math.min(MAX_NOISE, 2 * second);
}

/** The number with the fewest decimals that is within `error` of `amount`. */
function simplest(amount: number, error: number): number {
  for (let decimals = 2; decimals < 10; decimals++) {
    const rounded = Number(amount.toFixed(decimals));
    if (Math.abs(rounded - amount) <= error) return rounded;
  }
  return amount;
}

/**
 * Works dividends out where Adj Close ÷ Close steps up by more than the file's rounding, and stays up.
 * `writtenClose` is the close before any split was counted, whose digits show that rounding.
 */
export function deriveDividends(
  close: readonly number[],
  adjClose: readonly number[],
  writtenClose: readonly number[],
): Paid {
  const ratios = adjClose.map((adjusted, row) => adjusted / close[row]!);
  const [closeRounding, adjRounding] = [roundingOf(writtenClose), roundingOf(adjClose)];
  const roundingAt = (row: number): number =>
    closeRounding(writtenClose[row]!) / writtenClose[row]! + adjRounding(adjClose[row]!) / adjClose[row]!;

  const paid: Paid = new Map();
  for (let row = 1; row < close.length; row++) {
    const step = 1 - ratios[row - 1]! / ratios[row]!;
    if (step <= SMALLEST_YIELD || step <= roundingAt(row - 1) + roundingAt(row)) continue;
    const [earlier = 0, later] = [ratios[row - 2], ratios[row + 1]];
    const lasting = 1 - Math.max(earlier, ratios[row - 1]!) / Math.min(later ?? Infinity, ratios[row]!);
    // Adjusting leaves the last close as it is, and lowers all the earlier ones.
    const isBorneOut = later !== undefined || (adjClose[row] === close[row] && step < MAX_LAST_ROW_YIELD);
    if (!isBorneOut || lasting < step / 2) continue;
    const noise = noiseNear(ratios, row);
    if (step <= noise) continue;
    const before = close[row - 1]!;
    paid.set(row, simplest(before * step, (before * (noise + FLOAT_NOISE)) / 2));
  }
  return paid;
}

/** What each close is multiplied by to count the later dividends. `closeAt` gives a close from its own factor. */
function dividendFactors(
  length: number,
  paid: Paid,
  closeAt: (row: number, laterFactor: number, dividend: number) => number,
): number[] {
  const factors = new Array<number>(length).fill(1);
  for (let row = length - 2; row >= 0; row--) {
    const later = factors[row + 1]!;
    const dividend = paid.get(row + 1);
    factors[row] = dividend ? later * (1 - dividend / closeAt(row, later, dividend)) : later;
  }
  return factors;
}

/** Adj Close ÷ Close, from closes. */
export function factorsOfCloses(close: readonly number[], paid: Paid): number[] {
  return dividendFactors(close.length, paid, (row) => close[row]!);
}

/** Adj Close ÷ Close, from adjusted closes. */
export function factorsOfAdjCloses(adjClose: readonly number[], paid: Paid): number[] {
  return dividendFactors(adjClose.length, paid, (row, later, dividend) => adjClose[row]! / later + dividend);
}
