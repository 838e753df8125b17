import type { ReportedSplit } from '@stock-research/market/schemas';
import { relativeGap } from '@stock-research/market/splitRatio';
import { median } from '../numbers';

const ALWAYS_SUSPECT = 3;
const SUSPECT_WHEN_QUIET = 1.75;
const THREE_FOR_TWO = 1.5;
const THREE_FOR_TWO_TOLERANCE = 0.05;
const DAYS_COMPARED = 20;
/** News that moves a price this far brings a rush of trading. A split does not. */
const BUSY_TURNOVER = 2;
const MAX_RATIO_SIDE = 999_999_999;

interface Closes {
  times: readonly string[];
  close: readonly number[];
  volume?: readonly number[];
}

/** Null without volumes. */
function isBusyDay({ close, volume = [] }: Closes, index: number): boolean | null {
  const start = Math.max(0, index - DAYS_COMPARED);
  const usual = median(close.slice(start, index).map((price, day) => price * (volume[start + day] ?? 0)));
  return usual > 0 && volume[index] ? close[index]! * volume[index] > BUSY_TURNOVER * usual : null;
}

function estimatedRatio(fall: number): string {
  const size = Math.max(fall, 1 / fall);
  const whole = Math.min(Math.max(2, Math.round(size)), MAX_RATIO_SIDE);
  if (fall < 1) return `1:${whole}`;
  return Math.abs(size - THREE_FOR_TWO) < Math.abs(size - whole) ? '3:2' : `${whole}:1`;
}

/** Days on which the close moved as if by a split. `paid` holds the dividends that explain a fall, by row. */
export function findSuspectedSplits(closes: Closes, paid?: ReadonlyMap<number, number>): ReportedSplit[] {
  const { times, close } = closes;
  const suspects: ReportedSplit[] = [];
  for (let index = 1; index < close.length; index++) {
    const written = close[index - 1]! / close[index]!;
    if (written < Math.SQRT2 && written > 1 / Math.SQRT2) continue;
    const withDividend = close[index - 1]! / (close[index]! + (paid?.get(index) ?? 0));
    const fall = relativeGap(withDividend, 1) < relativeGap(written, 1) ? withDividend : written;
    const size = Math.max(fall, 1 / fall);
    const isBusy = isBusyDay(closes, index);
    const isThreeForTwo = Math.abs(fall / THREE_FOR_TWO - 1) <= THREE_FOR_TWO_TOLERANCE;
    if (
      size >= ALWAYS_SUSPECT ||
      (size >= SUSPECT_WHEN_QUIET && !isBusy) ||
      (isThreeForTwo && isBusy === false)
    ) {
      suspects.push({ date: times[index]!, ratio: estimatedRatio(fall) });
    }
  }
  return suspects;
}
