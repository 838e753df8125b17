import { type Day, dayNumber, daysBetween } from '@stock-research/market/day';
import { annualIrr, DAYS_PER_YEAR } from '../irr';
import { type Growth, NOISE } from './growth';
import type { Metrics, Step } from './types';

const ANNUALISE = Math.sqrt(252);

export function yearsSpanned(days: readonly Day[]): number {
  return daysBetween(days[0]!, days[days.length - 1]!) / DAYS_PER_YEAR;
}

export function returnsOf({ index }: Growth, days: readonly Day[]): Pick<Metrics, 'totalReturn' | 'cagr'> {
  const grown = index[index.length - 1]!;
  const years = yearsSpanned(days);
  return { totalReturn: grown - 1, cagr: years < 1 ? null : grown ** (1 / years) - 1 };
}

/** From the second day on, at a risk-free rate of zero. */
function riskOf({ index }: Growth): Pick<Metrics, 'volatility' | 'sharpe' | 'sortino'> {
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

function moneyWeightedReturn(
  finalValue: number,
  steps: readonly Step[],
  days: readonly Day[],
): number | null {
  const paid = steps
    .filter((step) => step.cashIn > 0)
    .map((step) => ({ day: dayNumber(days[step.day]!), amount: -step.cashIn }));
  return annualIrr([...paid, { day: dayNumber(days[days.length - 1]!), amount: finalValue }]);
}

export function metricsOf(
  finalValue: number,
  growth: Growth,
  steps: readonly Step[],
  days: readonly Day[],
): Metrics {
  const returns = returnsOf(growth, days);
  return {
    finalValue,
    ...returns,
    moneyWeightedReturn: returns.cagr === null ? null : moneyWeightedReturn(finalValue, steps, days),
    ...riskOf(growth),
    maxDrawdown: growth.maxDrawdown,
  };
}
