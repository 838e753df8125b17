import { minorUnits } from '../currencies';
import { RATIO_DECIMALS, roundTo, roundToTotal } from '../rounding';
import { flowsBy } from './contributions';
import { assetValuesOn, flowsAt } from './roundedFigures';
import { stepOn } from './schedule';
import { byTrack } from './tracks';
import { type RoundedTrade, tradesAt } from './trades';
import type { BacktestResult, Track } from './types';

export interface RoundedDay {
  values: Record<Track, number>;
  drawdown: Record<Track, number>;
  /** So far. */
  paidIn: number;
  withdrawn: number;
  /** On this day. */
  deposit: number;
  withdrawal: number;
  assets: { symbol: string; value: number; weight: number }[];
  trades: RoundedTrade[];
}

export function inspectDay(result: BacktestResult, day: number): RoundedDay {
  const decimals = minorUnits(result.currency);
  const step = stepOn(result.steps, day);
  const trading = result.steps[step]!.day === day;
  const values = byTrack((track) => roundTo(result.values[track][day]!, decimals));
  const assetValues = assetValuesOn(result, day);
  const weights = roundToTotal(
    assetValues.map((value) => (values.portfolio > 0 ? value / values.portfolio : 0)),
    RATIO_DECIMALS,
  );
  const { paidIn, withdrawn } = flowsBy(result.steps, step);
  const flows = trading && step > 0 ? flowsAt(result, step) : null;
  return {
    values,
    drawdown: byTrack((track) => roundTo(result.drawdown[track][day]!, RATIO_DECIMALS)),
    paidIn: roundTo(paidIn, decimals),
    withdrawn: roundTo(withdrawn, decimals),
    deposit: flows?.cashIn ?? 0,
    withdrawal: flows?.cashOut ?? 0,
    assets: result.assets.map(({ symbol }, asset) => ({
      symbol,
      value: assetValues[asset]!,
      weight: weights[asset]!,
    })),
    trades: trading ? tradesAt(result, step) : [],
  };
}
