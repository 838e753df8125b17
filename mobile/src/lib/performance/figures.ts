import { type Day, indexOnOrAfter, indexOnOrBefore } from '@stock-research/market/day';
import { daySchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import type { Course } from './course';
import type { DailyValues } from './dailyValues';
import type { Window } from './periods';
import { moneyWeighted, returnFigures, returnsSchema } from './returnFigures';
import { moneyRounder, type Statement } from './statement';

export const figuresSchema = z.object({
  gain: z.number().nullable(),
  endValue: z.number().nullable(),
  moneyWeighted: z.number().nullable(),
  returns: returnsSchema.nullable(),
  gaps: z.array(z.object({ symbol: symbolSchema, from: daySchema, to: daySchema })),
  ended: z.array(z.object({ symbol: symbolSchema, lastClose: daySchema })),
});

/** A course as it is shown: money to the minor unit, and null for whatever needs a missing price. */
export interface Figures extends z.infer<typeof figuresSchema> {
  /** For each point of the window. */
  values: Float64Array | null;
  drawdown: Float64Array | null;
}

/** `gain` is rounded already. The end value follows from it, so that the statement adds up for every course. */
export function figuresOf(
  daily: DailyValues,
  window: Window,
  statement: Statement,
  course: Course,
  gain: number | null,
): Figures {
  const { startValue, deposits, withdrawals } = statement;
  const { growth, gaps, ended } = course;
  const endValue =
    gain === null || startValue === null ? course.endValue : startValue + deposits - withdrawals + gain;
  const values = Number.isNaN(course.values[0]) ? null : course.values.slice();
  if (values && window.hasOpening && startValue !== null) values[0] = startValue;
  if (values && endValue !== null) values[values.length - 1] = endValue;
  return {
    gain,
    endValue: endValue && moneyRounder(daily)(endValue),
    moneyWeighted: gain === null ? null : moneyWeighted(window, course.values),
    returns: growth && returnFigures(daily, window, growth),
    gaps,
    ended,
    values,
    drawdown: growth?.drawdown ?? null,
  };
}

/** The values that are known, with NaN on each day that lacks a price; null where fewer than two are. */
export function pricedValues({ values, gaps }: Figures, days: readonly Day[]): Float64Array | null {
  if (!values) return null;
  const priced = values.slice();
  for (const { from, to } of gaps)
    priced.fill(NaN, indexOnOrAfter(days, from), indexOnOrBefore(days, to) + 1);
  return priced.filter(Number.isFinite).length < 2 ? null : priced;
}
