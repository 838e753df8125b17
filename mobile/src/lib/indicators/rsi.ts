import { smooth, type Series } from './series';

/** Wilder's. As in TA-Lib, it is 0 while the price has never moved. */
export function rsi(closes: readonly number[], period: number): Series {
  const moves = closes.map((close, index) => close - (closes[index - 1] ?? close));
  const average = (sizes: number[]): Series => smooth(sizes, period, 1 / period, period);
  const gains = average(moves.map((move) => Math.max(move, 0)));
  const losses = average(moves.map((move) => Math.max(-move, 0)));

  return gains.map((gain, index) => {
    if (gain === null) return null;
    const movement = gain + losses[index]!;
    return movement === 0 ? 0 : 100 * (gain / movement);
  });
}
