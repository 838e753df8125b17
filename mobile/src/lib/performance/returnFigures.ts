import { type Day, daysBetween } from '@stock-research/market/day';
import { z } from 'zod';
import { returnsByYear, tradingMonths } from '../returns/calendarReturns';
import { datedFall, deepestFalls, drawdownSchema, type Growth } from '../returns/growth';
import { moneyWeightedReturn, periodsPerYear, riskOf } from '../returns/measures';
import { DAYS_PER_YEAR } from '../returns/irr';
import type { DailyValues } from './dailyValues';
import { flowsFrom, type Window } from './periods';

/** A calendar year counts as one, though it is a little short of the 365.25 days that rates are scaled to. */
const DAYS_TO_ANNUALISE = 365;
const FEWEST_RETURNS_FOR_RISK = 2;

const rate = z.number();

/** All that follows from time-weighted growth over a period, but for the daily drawdown. */
export const returnsSchema = z.object({
  totalReturn: rate,
  /** Null under a year. */
  cagr: rate.nullable(),
  /** Null with fewer than two trading days' returns. */
  volatility: rate.nullable(),
  maxDrawdown: rate,
  drawdowns: z.array(drawdownSchema),
  years: z.array(
    z.object({ year: z.int(), partial: z.boolean(), rate, months: z.array(rate.nullable()).length(12) }),
  ),
});
export type ReturnFigures = z.infer<typeof returnsSchema>;

const lengthOf = ({ days, to }: { days: readonly Day[]; to: Day }): number => daysBetween(days[0]!, to);

/** A weekend with a deposit is no day without a move, so risk is measured from trading day to trading day. */
function volatilityOf({ tradingDays }: DailyValues, window: Window, growth: Growth): number | null {
  const { offset, last, days } = window;
  const points = [0, ...tradingDays.filter((day) => day > offset && day <= last).map((day) => day - offset)];
  if (points.length <= FEWEST_RETURNS_FOR_RISK) return null;
  const index = points.map((point) => growth.index[point]!);
  return riskOf({ index }, periodsPerYear(points.slice(1).map((point) => days[point]!))).volatility;
}

export function returnFigures(daily: DailyValues, window: Window, growth: Growth): ReturnFigures {
  const { days, hasOpening, from, to } = window;
  const grown = growth.index[days.length - 1]!;
  const length = lengthOf(window);
  const years = returnsByYear(growth, [from, to], tradingMonths(days, hasOpening ? 1 : 0));
  return {
    totalReturn: grown - 1,
    cagr: length < DAYS_TO_ANNUALISE || grown < 0 ? null : grown ** (DAYS_PER_YEAR / length) - 1,
    volatility: volatilityOf(daily, window, growth),
    maxDrawdown: growth.maxDrawdown,
    drawdowns: deepestFalls(growth).map((fall) => datedFall(fall, days)),
    years: years.map(({ first: _first, last: _last, ...year }) => year),
  };
}

export const isAYearOrMore = (span: { days: readonly Day[]; to: Day }): boolean =>
  lengthOf(span) >= DAYS_TO_ANNUALISE;

/** For a year, or under a year for the period itself, since compounding that misleads. Null where no rate fits. */
export function moneyWeighted(window: Window, values: ArrayLike<number>): number | null {
  const { days, to } = window;
  const length = lengthOf(window);
  if (length === 0) return null;
  const yearDays = isAYearOrMore(window) ? DAYS_PER_YEAR : length;
  return moneyWeightedReturn([...days, to], flowsFrom(window, values), values[days.length - 1]!, yearDays);
}
