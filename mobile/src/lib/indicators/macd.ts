import { ema } from './ema';
import type { Series } from './series';

/** Both averages start on the slow one's first bar, and nothing is given until the signal line exists. */
export function macd(
  closes: readonly number[],
  fast: number,
  slow: number,
  signalPeriod: number,
): Record<'macd' | 'signal' | 'histogram', Series> {
  const first = slow - 1;
  const fastAverage = ema(closes, fast, first);
  const gap = ema(closes, slow).map((average, index) =>
    average === null ? 0 : fastAverage[index]! - average,
  );
  const signal = ema(gap, signalPeriod, first + signalPeriod - 1);

  return {
    macd: signal.map((value, index) => (value === null ? null : gap[index]!)),
    signal,
    histogram: signal.map((value, index) => (value === null ? null : gap[index]! - value)),
  };
}
