import type { BacktestResult } from './types';

export interface CumulativeLine {
  /** Indexes into the result's `assets`. */
  assets: number[];
  values: Float64Array;
}

function cumulativeOf(
  { days, steps, unitValues, units, trades }: BacktestResult,
  assets: number[],
): CumulativeLine {
  const values = new Float64Array(days.length);
  for (const asset of assets) {
    const unitValue = unitValues[asset]!;
    for (let step = 0; step < steps.length; step++) {
      const held = units[step]![asset]!;
      const invested = trades[asset]!.invested[step]!;
      const until = steps[step + 1]?.day ?? days.length;
      for (let day = steps[step]!.day; day < until; day++) values[day]! += held * unitValue[day]! - invested;
    }
  }
  return { assets, values };
}

/** Contributions so far, for drawing: one line for each asset that mattered most, and the last for all the rest. */
export function cumulativeLines(result: BacktestResult, mostLines: number): CumulativeLine[] {
  const size = (asset: number): number => Math.abs(result.assets[asset]!.contribution);
  const ranked = result.assets.map((_, asset) => asset).sort((a, b) => size(b) - size(a));
  const groups = ranked.slice(0, mostLines - 1).map((asset) => [asset]);
  if (ranked.length >= mostLines) groups.push(ranked.slice(mostLines - 1));
  return groups.map((assets) => cumulativeOf(result, assets));
}
