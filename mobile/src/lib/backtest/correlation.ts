import type { TradingMonth } from '../returns/calendarReturns';
import type { Closes } from './prices';
import type { BacktestResult } from './types';

const LEAST_RETURNS = 3;
const NO_MOVEMENT = 1e-9;

/** The monthly returns less their mean, scaled to a length of 1; null where they never vary. */
function directionOf(prices: Closes, months: readonly TradingMonth[]): Float64Array | null {
  const count = months.length - 1;
  const returns = new Float64Array(count);
  let sum = 0;
  for (let at = 0; at < count; at++)
    sum += returns[at] = prices[months[at + 1]!.last]! / prices[months[at]!.last]!;
  for (let at = 0; at < count; at++) returns[at]! -= sum / count;
  const length = Math.sqrt(dot(returns, returns));
  if (length < NO_MOVEMENT) return null;
  for (let at = 0; at < count; at++) returns[at]! /= length;
  return returns;
}

function dot(a: Float64Array, b: Float64Array): number {
  // Two sums, so that neither addition waits for the other.
  let even = a.length % 2 === 1 ? a[0]! * b[0]! : 0;
  let odd = 0;
  for (let at = a.length % 2; at < a.length; at += 2) {
    even += a[at]! * b[at]!;
    odd += a[at + 1]! * b[at + 1]!;
  }
  return even + odd;
}

/** Pearson's, of the returns between the months' last trading days. */
export function correlationOf(
  prices: readonly Closes[],
  months: readonly TradingMonth[],
): BacktestResult['correlation'] {
  if (prices.length < 2 || months.length <= LEAST_RETURNS) return undefined;
  const directions = prices.map((asset) => directionOf(asset, months));
  const below = directions.map((a, row) => directions.slice(0, row + 1).map((b) => a && b && dot(a, b)));
  return below.map((cells, row) => [...cells, ...below.slice(row + 1).map((later) => later[row]!)]);
}
