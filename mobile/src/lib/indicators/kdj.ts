import type { Bar } from '@stock-research/market/schemas';
import { emptySeries, windowAt, type Series } from './series';

const NEUTRAL = 50;

/** Starts on the first full window, from K = D = 50. J is not clamped. */
export function kdj(
  bars: readonly Pick<Bar, 'h' | 'l' | 'c'>[],
  period: number,
  kSmoothing: number,
  dSmoothing: number,
): Record<'k' | 'd' | 'j', Series> {
  const highs = bars.map((bar) => bar.h);
  const lows = bars.map((bar) => bar.l);
  const result = { k: emptySeries(bars.length), d: emptySeries(bars.length), j: emptySeries(bars.length) };
  let k = NEUTRAL;
  let d = NEUTRAL;

  for (let index = period - 1; index < bars.length; index++) {
    const high = Math.max(...windowAt(highs, index, period));
    const low = Math.min(...windowAt(lows, index, period));
    const placeInRange = high === low ? NEUTRAL : (100 * (bars[index]!.c - low)) / (high - low);
    k += (placeInRange - k) / kSmoothing;
    d += (k - d) / dSmoothing;
    result.k[index] = k;
    result.d[index] = d;
    result.j[index] = 3 * k - 2 * d;
  }
  return result;
}
