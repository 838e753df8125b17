import { emptySeries, mean, windowAt, type Series } from './series';

/** A simple mean with bands `deviations` population standard deviations away. */
export function bollinger(
  closes: readonly number[],
  period: number,
  deviations: number,
): Record<'upper' | 'middle' | 'lower', Series> {
  const upper = emptySeries(closes.length);
  const middle = emptySeries(closes.length);
  const lower = emptySeries(closes.length);

  // Each window is summed afresh: a running sum of squares cancels badly when the price hardly moves.
  for (let index = period - 1; index < closes.length; index++) {
    const window = windowAt(closes, index, period);
    const average = mean(window);
    const width = deviations * Math.sqrt(mean(window.map((close) => (close - average) ** 2)));
    upper[index] = average + width;
    middle[index] = average;
    lower[index] = average - width;
  }
  return { upper, middle, lower };
}
