import { type Growth, growthOf } from '../returns/growth';
import type { DailyValues } from './dailyValues';
import { flowsFrom, type Window, within } from './periods';
import { clipSpans, endedBefore, type EndedPrices, isPricedOn, type PriceGap } from './prices';

/** How an account, or the same money elsewhere, did in a period. Null stands for what needs a missing price. */
export interface Course {
  /** For each point of the window. */
  values: Float64Array;
  startValue: number | null;
  endValue: number | null;
  /** End value − start value − paid in. */
  gain: number | null;
  /** Time-weighted, from 1 at the start. */
  growth: Growth | null;
  /** The prices that the period needs and lacks. */
  gaps: PriceGap[];
  ended: EndedPrices[];
}

export function paidIn({ flows }: Window): { deposits: number; withdrawals: number } {
  const total = (key: 'cashIn' | 'cashOut'): number => flows.reduce((sum, flow) => sum + flow[key], 0);
  return { deposits: total('cashIn'), withdrawals: total('cashOut') };
}

export function gainOf(window: Window, startValue: number | null, endValue: number | null): number | null {
  const { deposits, withdrawals } = paidIn(window);
  return startValue === null || endValue === null ? null : endValue - startValue - deposits + withdrawals;
}

/** The start value plus what has been paid in since, for each point: the line above which all is gain. */
export function paidInSoFar(window: Window, values: ArrayLike<number>): Float64Array {
  const line = new Float64Array(values.length);
  for (const { day, cashIn, cashOut = 0 } of flowsFrom(window, values)) line[day] = cashIn - cashOut;
  for (let point = 1; point < line.length; point++) line[point]! += line[point - 1]!;
  return line;
}

export function portfolioCourse(daily: DailyValues, window: Window): Course {
  const { days, to, hasOpening } = window;
  const values = within(window, daily.value);
  const earned = within(window, daily.earned);
  const gaps = daily.holdings.flatMap((holding) => clipSpans(holding.gaps, { from: days[0]!, to }));
  const startValue = !hasOpening ? 0 : isPricedOn(gaps, days[0]!) ? values[0]! : null;
  const endValue = isPricedOn(gaps, to) ? values[values.length - 1]! : null;
  const growth = gaps.length > 0 ? null : growthOf(earned, flowsFrom(window, earned));
  const ended = daily.holdings
    .filter((holding) => holding.values[window.last]! > 0 && isPricedOn(holding.gaps, to))
    .flatMap(({ symbol, lastClose }) => endedBefore(to, symbol, lastClose));
  return { values, startValue, endValue, gain: gainOf(window, startValue, endValue), growth, gaps, ended };
}
