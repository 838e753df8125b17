import { smooth, type Series } from './series';

/** Seeded with a simple mean, at index `first`. */
export function ema(values: readonly number[], period: number, first = period - 1): Series {
  return smooth(values, period, 2 / (period + 1), first);
}
