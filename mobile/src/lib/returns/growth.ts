import type { Day } from '@stock-research/market/day';
import { daySchema } from '@stock-research/market/schemas';
import { z } from 'zod';

/** A move this small is float error, not a fall. */
const NOISE = 1e-10;
const LISTED_DRAWDOWNS = 5;

/** One day's deposits and withdrawals. What an account starts with is its first day's `cashIn`. */
export interface Flow {
  /** An index into the account's days. */
  day: number;
  cashIn: number;
  cashOut?: number;
  /** The previous close's account at this day's prices. Without it, the day's costs fall on the money already there. */
  carried?: number;
}

export interface Growth {
  /** What 1 has grown to by each day, cash flows left out. */
  index: Float64Array;
  drawdown: Float64Array;
  maxDrawdown: number;
}

const ratio = (to: number, from: number): number => (from > 0 ? to / from : 1);

function growthAcross({ cashIn, cashOut = 0, carried }: Flow, previous: number, value: number): number {
  carried ??= previous > 0 ? value + cashOut - cashIn : 0;
  return ratio(carried, previous) * ratio(value + cashOut, carried + cashIn);
}

function fillIndex(values: Float64Array, flows: readonly Flow[], index: Float64Array): void {
  const { length } = values;
  for (let day = 0, next = 0; day < length;) {
    const flow = next < flows.length && flows[next]!.day === day ? flows[next++] : null;
    const before = day > 0 ? index[day - 1]! : 1;
    index[day] = flow ? before * growthAcross(flow, day > 0 ? values[day - 1]! : 0, values[day]!) : before;
    // Until the next flow, or until it is empty, growth is in proportion to the value.
    const scale = index[day]! / values[day]!;
    const until = next < flows.length ? Math.min(flows[next]!.day, length) : length;
    for (day++; day < until && values[day - 1]! > 0; day++) index[day] = values[day]! * scale;
  }
}

/** Writes each day's fall from the peak, which starts at 1, and returns the deepest. */
function fillDrawdown(index: Float64Array, drawdown: Float64Array): number {
  let peak = 1;
  let deepest = 0;
  for (let day = 0; day < index.length; day++) {
    const level = index[day]!;
    if (level > peak) peak = level;
    const fall = level < peak * (1 - NOISE) ? level / peak - 1 : 0;
    if (fall < deepest) deepest = fall;
    drawdown[day] = fall;
  }
  return deepest;
}

/**
 * Chains each day's growth. `flows` are in order, at most one a day. An empty account stands still.
 * `index` and `drawdown` are written over.
 */
export function growthOf(
  values: Float64Array,
  flows: readonly Flow[],
  index: Float64Array = new Float64Array(values.length),
  drawdown: Float64Array = new Float64Array(values.length),
): Growth {
  fillIndex(values, flows, index);
  return { index, drawdown, maxDrawdown: fillDrawdown(index, drawdown) };
}

/** The return from the close before `first` to the close of `last`. */
export function returnOver({ index }: Growth, first: number, last: number): number {
  const opening = index[first - 1] ?? 1;
  return opening === 0 ? 0 : index[last]! / opening - 1;
}

export interface Episode {
  depth: number;
  /** −1 where the fall starts from the first money paid in. */
  peak: number;
  trough: number;
  recovery: number | null;
}

/** Falls from a peak until it is regained, the deepest first. */
export function deepestFalls({ drawdown }: Growth): Episode[] {
  const episodes: Episode[] = [];
  for (let day = 0; day < drawdown.length; day++) {
    if (drawdown[day] === 0) continue;
    const peak = day - 1;
    let trough = day;
    for (; day < drawdown.length && drawdown[day] !== 0; day++)
      if (drawdown[day]! < drawdown[trough]!) trough = day;
    const depth = drawdown[trough]!;
    if (episodes.length === LISTED_DRAWDOWNS && depth >= episodes.at(-1)!.depth) continue;
    episodes.push({ depth, peak, trough, recovery: day < drawdown.length ? day : null });
    episodes.sort((a, b) => a.depth - b.depth).splice(LISTED_DRAWDOWNS);
  }
  return episodes;
}

export const drawdownSchema = z.object({
  depth: z.number(),
  peak: daySchema,
  trough: daySchema,
  recovery: daySchema.nullable(),
});
export type Drawdown = z.infer<typeof drawdownSchema>;

export function datedFall({ depth, peak, trough, recovery }: Episode, days: readonly Day[]): Drawdown {
  return {
    depth,
    peak: days[Math.max(peak, 0)]!,
    trough: days[trough]!,
    recovery: recovery === null ? null : days[recovery]!,
  };
}
