import { type Day, dayNumber, daysBetween } from '@stock-research/market/day';
import { annualIrr, type CashFlow, DAYS_PER_YEAR } from './irr';
import { type Flow, type Growth, NOISE } from './growth';

const ANNUALISE = Math.sqrt(252);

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

/** From the second day on, at a risk-free rate of zero. */
export function riskOf({
  index,
}: Growth): Record<'sharpe' | 'sortino', number | null> & { volatility: number } {
  const count = index.length - 1;
  let sum = 0;
  let squares = 0;
  let squaredLosses = 0;
  for (let day = 1; day <= count; day++) {
    const change = index[day]! / index[day - 1]! - 1;
    sum += change;
    squares += change * change;
    squaredLosses += change < 0 ? change * change : 0;
  }
  const mean = sum / count;
  const deviation = Math.sqrt(Math.max(squares - mean * sum, 0) / (count - 1));
  const downside = Math.sqrt(squaredLosses / count);
  const perRisk = (risk: number): number | null => (risk > NOISE ? (mean / risk) * ANNUALISE : null);
  return { volatility: deviation * ANNUALISE, sharpe: perRisk(deviation), sortino: perRisk(downside) };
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
