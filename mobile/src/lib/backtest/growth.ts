import type { Step } from './types';

/** A move this small is float error, not a fall or a risk. */
export const NOISE = 1e-10;

export interface Growth {
  /** What 1 of capital has grown to by each day, deposits left out. */
  index: Float64Array;
  drawdown: Float64Array;
  maxDrawdown: number;
}

/** Chains (value − that day's deposit) ÷ the previous value, starting from the capital. */
export function growthOf(values: Float64Array, steps: readonly Step[]): Growth {
  const index = new Float64Array(values.length);
  const drawdown = new Float64Array(values.length);
  const inflows = steps.filter((step) => step.cashIn > 0);
  let perUnit = 1 / steps[0]!.cashIn;
  let peak = 1;
  let maxDrawdown = 0;
  for (const [position, { day: from, cashIn }] of inflows.entries()) {
    // Between deposits the chain collapses to one factor on the value.
    if (position > 0) perUnit *= (values[from]! - cashIn) / values[from]!;
    const until = inflows[position + 1]?.day ?? values.length;
    for (let day = from; day < until; day++) {
      const level = (index[day] = values[day]! * perUnit);
      if (level > peak) peak = level;
      else if (level / peak < 1 - NOISE) {
        const fall = (drawdown[day] = level / peak - 1);
        if (fall < maxDrawdown) maxDrawdown = fall;
      }
    }
  }
  return { index, drawdown, maxDrawdown };
}

/** The return from the close before `first` to the close of `last`. */
export function returnOver({ index }: Growth, first: number, last: number): number {
  return index[last]! / (index[first - 1] ?? 1) - 1;
}

export interface Episode {
  depth: number;
  /** −1 where the fall starts from the capital itself. */
  peak: number;
  trough: number;
  recovery: number | null;
}

/** Every fall from a peak until it is regained, the deepest first. */
export function drawdownEpisodes(drawdown: Float64Array): Episode[] {
  const episodes: Episode[] = [];
  let open: Episode | null = null;
  for (let day = 0; day < drawdown.length; day++) {
    const depth = drawdown[day]!;
    if (depth === 0) {
      if (open) open.recovery = day;
      open = null;
    } else if (!open) {
      open = { depth, peak: day - 1, trough: day, recovery: null };
      episodes.push(open);
    } else if (depth < open.depth) {
      open.depth = depth;
      open.trough = day;
    }
  }
  return episodes.sort((a, b) => a.depth - b.depth);
}
