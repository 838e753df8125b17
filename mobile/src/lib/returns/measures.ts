import { type Day, dayNumber, daysBetween } from '@stock-research/market/day';
import { annualIrr, type CashFlow, DAYS_PER_YEAR } from './irr';
import { digitsAt, type TradingMonth, tradingMonths } from './calendarReturns';
import type { Flow, Growth } from './growth';

/** A yearly risk that shows as 0.00% is the rounding of the prices, and a ratio to it would mean nothing. */
const LEAST_RISK = 5e-5;
const WEEKLY_FROM_DAYS = 5;
const MONTHLY_FROM_DAYS = 20;
const SAMPLED_MONTHS = 24;
const FIRST_SATURDAY = dayNumber('1970-01-03');

export function yearsSpanned(days: readonly Day[]): number {
  return daysBetween(days[0]!, days[days.length - 1]!) / DAYS_PER_YEAR;
}

/** Under a year there is no CAGR. */
export function returnsOf(
  { index }: Growth,
  days: readonly Day[],
): { totalReturn: number; cagr: number | null } {
  const grown = index[index.length - 1]!;
  const years = yearsSpanned(days);
  return { totalReturn: grown - 1, cagr: years < 1 ? null : grown ** (1 / years) - 1 };
}

function weekendCount(days: readonly Day[], months: readonly TradingMonth[]): number {
  const dayOfMonth = (day: Day): number => digitsAt(day, 8);
  let count = 0;
  for (const { first, last } of months) {
    // Parsing one date a month is enough. Saturday comes out as 0 and Sunday as 1.
    const shift = (((dayNumber(days[first]!) - dayOfMonth(days[first]!) - FIRST_SATURDAY) % 7) + 7) % 7;
    for (let day = first; day <= last; day++) if ((shift + dayOfMonth(days[day]!)) % 7 < 2) count++;
  }
  return count;
}

/** 12 for monthly prices, 52 for weekly ones, 365 where a fifth of the days are weekends, and else 252. */
export function periodsPerYear(days: readonly Day[], months = tradingMonths(days)): number {
  const spacing = daysBetween(days[0]!, days.at(-1)!) / (days.length - 1);
  if (spacing >= MONTHLY_FROM_DAYS) return 12;
  if (spacing >= WEEKLY_FROM_DAYS) return 52;
  // Were a fifth of the days weekends, months spread evenly over the range would hold some.
  const stride = Math.ceil(months.length / SAMPLED_MONTHS);
  if (
    weekendCount(
      days,
      months.filter((_, at) => at % stride === 0),
    ) === 0
  )
    return 252;
  return weekendCount(days, months) * 5 >= days.length ? 365 : 252;
}

export interface Risk {
  volatility: number;
  /** Null where nothing moved, or nothing fell. */
  sharpe: number | null;
  sortino: number | null;
}

/** From the second point on, with `periods` of them a year. `riskFree` is a yearly rate, as a fraction. */
export function riskOf({ index }: { index: ArrayLike<number> }, periods: number, riskFree = 0): Risk {
  const hurdle = 1 + riskFree / periods;
  let count = 0;
  let sum = 0;
  let squares = 0;
  let squaredLosses = 0;
  // Once all is lost, there are no more returns.
  for (; count + 1 < index.length && index[count]! > 0; count++) {
    const excess = index[count + 1]! / index[count]! - hurdle;
    sum += excess;
    squares += excess * excess;
    // Without a branch, which would go either way by chance.
    const loss = (excess - Math.abs(excess)) / 2;
    squaredLosses += loss * loss;
  }
  if (count < 2) return { volatility: 0, sharpe: null, sortino: null };
  const mean = sum / count;
  const volatility = Math.sqrt((Math.max(squares - mean * sum, 0) / (count - 1)) * periods);
  const downside = Math.sqrt((squaredLosses / count) * periods);
  const perRisk = (risk: number): number | null =>
    Math.min(risk, volatility) < LEAST_RISK ? null : (mean * periods) / risk;
  return { volatility, sharpe: perRisk(volatility), sortino: perRisk(downside) };
}

/** The annual IRR of the flows and the last day's value, or with `yearDays` their rate over that many days. */
export function moneyWeightedReturn(
  days: readonly Day[],
  flows: readonly Flow[],
  finalValue: number,
  yearDays = DAYS_PER_YEAR,
): number | null {
  const dated = (day: number, amount: number): CashFlow => ({
    day: (dayNumber(days[day]!) * DAYS_PER_YEAR) / yearDays,
    amount,
  });
  const moves = flows.flatMap(({ day, cashIn, cashOut = 0 }) =>
    cashIn === cashOut ? [] : dated(day, cashOut - cashIn),
  );
  return annualIrr([...moves, dated(days.length - 1, finalValue)]);
}
