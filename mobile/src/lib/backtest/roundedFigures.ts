import { minorUnits } from '../money';
import { roundTo, roundToTotal, toMinorUnit } from '../rounding';
import { flowsBy, holdingsOn } from './contributions';
import { stepOn } from './schedule';
import type { BacktestResult, Ending } from './types';

// Daily figures reach the screen only through this file. A frozen result keeps exactly what it returns.

/** Each asset's value on a day, adding up to the portfolio's. */
export function assetValuesOn(result: BacktestResult, day: number): number[] {
  return roundToTotal(holdingsOn(result, day), minorUnits(result.currency), result.values.portfolio[day]);
}

/** The net cash put into each asset after a step, adding up to what was paid in less what was withdrawn. */
export function investedAfter(result: BacktestResult, step: number): number[] {
  const decimals = minorUnits(result.currency);
  const { paidIn, withdrawn } = flowsBy(result.steps, step);
  const parts = result.trades.map(({ invested }) => invested[step]!);
  return roundToTotal(parts, decimals, roundTo(paidIn, decimals) - roundTo(withdrawn, decimals));
}

/** A step's deposit and withdrawal, rounded so that over the run they add up to their totals. */
export function flowsAt(
  { steps, currency }: BacktestResult,
  step: number,
): Record<'cashIn' | 'cashOut', number> {
  const round = toMinorUnit({ currency });
  const [before, after] = [flowsBy(steps, step - 1), flowsBy(steps, step)];
  return {
    cashIn: round(round(after.paidIn) - round(before.paidIn)),
    cashOut: round(round(after.withdrawn) - round(before.withdrawn)),
  };
}

/** Each asset's contribution from the start to a day's close, adding up to the profit by then. */
export function contributionsOn(result: BacktestResult, day: number): number[] {
  const decimals = minorUnits(result.currency);
  if (day === result.days.length - 1) {
    const parts = result.assets.map((asset) => asset.contribution);
    return roundToTotal(parts, decimals, profitOf(result));
  }
  const invested = investedAfter(result, stepOn(result.steps, day));
  return assetValuesOn(result, day).map((value, asset) => roundTo(value - invested[asset]!, decimals));
}

/** Final value + withdrawn − paid in, as the three are shown. It is the portfolio's unless another ending is given. */
export function profitOf(
  { metrics, paidIn, currency }: BacktestResult,
  { finalValue, withdrawn }: Omit<Ending, 'ranOutOn'> = metrics.portfolio,
): number {
  const round = toMinorUnit({ currency });
  return round(round(finalValue) + round(withdrawn) - round(paidIn));
}
