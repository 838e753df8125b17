import {
  addDays,
  type Day,
  earliest,
  indexOnOrAfter,
  indexOnOrBefore,
  latest,
} from '@stock-research/market/day';
import { shiftMonths } from '../calendar';
import type { Flow } from '../returns/growth';
import type { DailyValues } from './dailyValues';
import type { Span } from './prices';

const BEFORE_ANY_DAY: Day = '0001-01-01';
const monthsBack =
  (months: number) =>
  (today: Day): Day =>
    addDays(shiftMonths(today, -months), 1);

const FIRST_DAYS = {
  MTD: (today: Day): Day => `${today.slice(0, 8)}01`,
  '1M': monthsBack(1),
  '6M': monthsBack(6),
  YTD: (today: Day): Day => `${today.slice(0, 5)}01-01`,
  '1Y': monthsBack(12),
  '3Y': monthsBack(36),
  '5Y': monthsBack(60),
  All: (): Day => BEFORE_ANY_DAY,
};

/** A period that ends today. */
export type Preset = keyof typeof FIRST_DAYS;

export function presetSpan(preset: Preset, today: Day): Span {
  return { from: FIRST_DAYS[preset](today), to: today };
}

/** The part of an account's days that a period covers. `from` and `to` are cut to the account's life. */
export interface Window extends Span {
  /** One for each point. The first is the eve of the period if `hasOpening`, and else the account's first day. */
  days: Day[];
  hasOpening: boolean;
  /** The first and the last point, as indexes into the account's days. */
  offset: number;
  last: number;
  /** The first of the account's days that is inside the period. */
  first: number;
  /** Those inside the period, by point. */
  flows: Required<Flow>[];
}

/** Null where the period ends before the account starts, or starts after its last day. */
export function windowOf({ days, flows }: DailyValues, span: Span): Window | null {
  const from = latest(span.from, days[0]!);
  const to = earliest(span.to, days.at(-1)!);
  if (from > to) return null;
  const first = indexOnOrAfter(days, from);
  const last = indexOnOrBefore(days, to);
  const hasOpening = first > 0;
  const offset = hasOpening ? first - 1 : 0;
  const points = days.slice(offset, last + 1);
  if (hasOpening) points[0] = addDays(from, -1);
  const inside = flows.filter(({ day }) => day >= first && day <= last);
  return {
    from,
    to,
    days: points,
    hasOpening,
    offset,
    first,
    last,
    flows: inside.map((flow) => ({ ...flow, day: flow.day - offset })),
  };
}

/** A series of the account's days, cut to the window's points. */
export function within({ offset, last }: Window, series: Float64Array): Float64Array {
  return series.subarray(offset, last + 1);
}

/** The window's flows, after the opening value of `values` as the first of them. */
export function flowsFrom({ hasOpening, flows }: Window, values: ArrayLike<number>): Flow[] {
  return hasOpening ? [{ day: 0, cashIn: values[0]! }, ...flows] : flows;
}
