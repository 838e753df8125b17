import type { ReportedSplit } from '@stock-research/market/schemas';
import { nearestSplitRatio, ratioFactor, relativeGap } from '@stock-research/market/splitRatio';
import { rowFrom } from '../series';

/** Leaves room for an ordinary dividend on the day of the split. */
const SPLIT_TOLERANCE = 0.02;
/** A special dividend or a spin-off can take a quarter off a price, so a small ratio must fit almost exactly. */
const SMALL_SPLIT_TOLERANCE = 0.002;
const SMALL_SPLIT_GAP = Math.log(1.4);
/** Below this, an ordinary day's move can pass for the split or hide it. */
const VISIBLE_SPLIT_GAP = Math.log(1.2);

/**
 * Days on which Close ÷ Adj Close jumps by a simple ratio, and it is the close that jumped. A jump that a listed
 * dividend explains is none, and neither is one that no other row bears out.
 */
export function splitsShownByAdjClose(
  times: readonly string[],
  close: readonly number[],
  adjClose: readonly (number | null)[],
  paid: ReadonlyMap<number, number>,
): ReportedSplit[] {
  const rows = times.map((_, index) => index).filter((index) => adjClose[index]);
  const ratioAt = (at: number): number => close[rows[at]!]! / adjClose[rows[at]!]!;
  const splits: ReportedSplit[] = [];
  for (let at = 1; at < rows.length - 1; at++) {
    const jump = ratioAt(at - 1) / ratioAt(at);
    if (Math.abs(jump - 1) < SPLIT_TOLERANCE) continue;
    const [before, row] = [close[rows[at - 1]!]!, rows[at]!];
    const fall = before / close[row]!;
    const unexplained = jump * (1 - (paid.get(row) ?? 0) / before);
    const isHalfway = (other: number): boolean => Math.log(other) / Math.log(jump) > 0.5;
    const lasts =
      isHalfway(ratioAt(at - 1) / ratioAt(at + 1)) && isHalfway(ratioAt(Math.max(0, at - 2)) / ratioAt(at));
    if (!lasts || !isHalfway(fall) || !isHalfway(unexplained)) continue;
    const tolerance = relativeGap(jump, 1) < SMALL_SPLIT_GAP ? SMALL_SPLIT_TOLERANCE : SPLIT_TOLERANCE;
    const ratio = nearestSplitRatio(unexplained, tolerance) ?? nearestSplitRatio(jump, tolerance);
    if (ratio) splits.push({ date: times[row]!.slice(0, 10), ratio });
  }
  return splits;
}

/** Those of the splits that the prices do not count yet, because they jump by that ratio on that day. */
export function splitsStillToCount(
  times: readonly string[],
  prices: readonly number[],
  splits: readonly ReportedSplit[],
): ReportedSplit[] {
  const verdicts = splits.map(({ date, ratio }): boolean | null => {
    const row = rowFrom(times, date);
    const factor = ratioFactor(ratio);
    if (row === 0 || row === times.length || relativeGap(factor, 1) < VISIBLE_SPLIT_GAP) return null;
    const fall = prices[row - 1]! / prices[row]!;
    return relativeGap(fall, factor) < relativeGap(fall, 1);
  });
  // A split that cannot be seen either way is taken to be like those that can.
  const isAsTraded = verdicts.includes(true) && !verdicts.includes(false);
  return splits.filter((_, index) => verdicts[index] ?? isAsTraded);
}
