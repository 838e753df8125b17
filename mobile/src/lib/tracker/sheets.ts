import { dayFromNumber } from '@stock-research/market/day';
import { minorUnits } from '../money';
import { pricedValues } from '../performance/figures';
import { fixed } from '../rounding';
import { PERCENT_DECIMALS } from './drift';
import type { DriftDays } from './driftDays';
import type { StrategyResult } from './result';

// Rows for CSV files, header first. What is not known is empty.

export function valueSheet({
  currency,
  days,
  portfolio,
  onTarget,
  inBenchmark,
  benchmark,
}: StrategyResult): string[][] {
  const money = fixed(minorUnits(currency));
  const columns = [portfolio, onTarget, ...(inBenchmark ? [inBenchmark] : [])].map((figures) =>
    pricedValues(figures, days),
  );
  return [
    ['date', 'portfolio', 'on_target', ...(benchmark ? [`same_money_in_${benchmark.symbol}`] : [])],
    ...days.map((date, point) => [date, ...columns.map((column) => money(column?.[point]))]),
  ];
}

export function assetSheet({ currency, shares, portfolio, onTarget, lead }: StrategyResult): string[][] {
  const money = fixed(minorUnits(currency));
  return [
    ['asset', 'gain', 'target_gain', 'straying'],
    ...shares.map(({ symbol, own, there, gap }) => [symbol ?? 'Cash', ...[own, there, gap].map(money)]),
    ['Total', ...[portfolio.gain, onTarget.gain, lead].map(money)],
  ];
}

export function driftSheet({ dayNumbers, driftPct, bandPct }: DriftDays): string[][] {
  const percent = fixed(PERCENT_DECIMALS);
  return [
    ['date', 'drift_pct', 'band_pct'],
    ...dayNumbers.map((day, point) => [
      dayFromNumber(day),
      percent(driftPct[point]),
      percent(bandPct[point]),
    ]),
  ];
}
