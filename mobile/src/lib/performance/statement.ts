import { minorUnits } from '../money';
import { roundTo } from '../rounding';
import { type Course, gainOf, paidIn } from './course';
import type { DailyValues } from './dailyValues';
import type { Window } from './periods';

/** A period's money to the minor unit: start value + deposits − withdrawals + gain = end value, as shown. */
export interface Statement {
  startValue: number | null;
  deposits: number;
  withdrawals: number;
  gain: number | null;
  endValue: number | null;
}

/** Drops float noise first, so that half a cent rounds up as it does in the ledger. */
export function moneyRounder({ currency }: { currency: string }): (amount: number) => number {
  const decimals = minorUnits(currency);
  return (amount) => roundTo(amount * (1 + 4 * Number.EPSILON), decimals);
}

/** Each holding is rounded by itself, as in the portfolio's total, so the two agree and the parts sum to the gain. */
export function statementOf(daily: DailyValues, window: Window, course: Course): Statement {
  const round = moneyRounder(daily);
  const valueOn = (day: number): number =>
    round(daily.holdings.reduce((total, { values }) => total + round(values[day]!), daily.cash[day]!));
  const startValue = course.startValue && valueOn(window.offset);
  const endValue = course.endValue && valueOn(window.last);
  const gain = gainOf(window, startValue, endValue);
  const { deposits, withdrawals } = paidIn(window);
  return {
    startValue,
    deposits: round(deposits),
    withdrawals: round(withdrawals),
    gain: gain && round(gain),
    endValue,
  };
}
