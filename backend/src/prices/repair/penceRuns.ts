import type { Day } from '@stock-research/market/day';
import { relativeGap } from '@stock-research/market/splitRatio';
import { rescaled } from '../numbers';

const PENCE_PER_POUND = 100;
/** Leaves room for the day's own move. */
const TOLERANCE = 0.3;
const MAX_JUMPS = 2000;

/** Rows `start` up to, not including, `end` have to be multiplied by `factor`. */
export interface PenceRun {
  start: number;
  end: number;
  factor: number;
}

interface Jump {
  index: number;
  falls: boolean;
}

function hundredfoldJumps(prices: readonly number[]): Jump[] {
  const jumps: Jump[] = [];
  for (let index = 1; index < prices.length && jumps.length < MAX_JUMPS; index++) {
    const move = prices[index]! / prices[index - 1]!;
    const size = move < 1 ? 1 / move : move;
    if (size > 2 && relativeGap(size, PENCE_PER_POUND) < TOLERANCE) jumps.push({ index, falls: move < 1 });
  }
  return jumps;
}

/** Runs of days about 100 times off from the days on both sides. A jump on one of `splitDays` is no such edge. */
export function findPenceRuns(
  times: readonly string[],
  prices: readonly number[],
  splitDays: readonly Day[],
): PenceRun[] {
  const jumps = hundredfoldJumps(prices).filter(({ index }) => !splitDays.includes(times[index]!));
  const lengthAt = (at: number): number =>
    jumps[at + 1] && jumps[at + 1]!.falls !== jumps[at]!.falls
      ? jumps[at + 1]!.index - jumps[at]!.index
      : Infinity;

  // A file that opens and closes in one unit is in that unit, however long its runs are.
  const isBalanced = jumps.filter(({ falls }) => falls).length * 2 === jumps.length;
  const runs: PenceRun[] = [];
  while (jumps.length > 1) {
    const lengths = jumps.map((_, at) => lengthAt(at));
    const shortest = Math.min(...lengths);
    if (shortest === Infinity) break;
    const at = isBalanced ? lengths.findIndex(Number.isFinite) : lengths.indexOf(shortest);
    const [first, second] = jumps.splice(at, 2) as [Jump, Jump];
    runs.push({
      start: first.index,
      end: second.index,
      factor: first.falls ? PENCE_PER_POUND : 1 / PENCE_PER_POUND,
    });
  }
  return runs.sort((a, b) => a.start - b.start);
}

/** For a figure beside a rescaled close, which may or may not share its mistake. */
export function rescaledIfNearer(value: number, factor: number, expected: number): number {
  return relativeGap(value * factor, expected) < relativeGap(value, expected)
    ? rescaled(value, factor)
    : value;
}
