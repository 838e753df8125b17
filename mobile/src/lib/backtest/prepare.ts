import { addDays, daysBetween, earliest, indexOnOrBefore } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import { shiftMonths } from '../calendar';
import type { BacktestParams } from '../records/backtestParams';
import { MAX_ASSETS, type Weight } from '../records/target';
import { DAYS_PER_YEAR } from '../returns/irr';
import { type AlignedPrices, alignPrices } from './align';
import { MAX_YEARS } from './limits';
import { priceSeries, type PriceSeries } from './prices';
import type { BacktestProblem, DayRange } from './types';
import { commonSpan, workingRange } from './workingRange';

export type Histories = ReadonlyMap<string, History>;
export type Lineup = Pick<BacktestParams, 'assets' | 'benchmark'>;

export interface PreparedRun extends AlignedPrices {
  symbols: string[];
  weights: number[];
  currency: string;
  priceOnly: string[];
}

/** Largest first, then by symbol, so that the order of entry cannot change even a rounding. */
function heldAssets(assets: readonly Weight[]): Weight[] {
  return assets
    .filter((asset) => Number(asset.weightPct) > 0)
    .sort((a, b) => Number(b.weightPct) - Number(a.weightPct) || (a.symbol < b.symbol ? -1 : 1));
}

/** The symbols whose history a run needs. */
export function symbolsNeeded({ assets, benchmark }: Lineup): string[] {
  return [...new Set([...heldAssets(assets).map((asset) => asset.symbol), benchmark])];
}

export function seriesFor(
  lineup: Lineup,
  histories: Histories,
  currency: string,
): { assets: PriceSeries[]; benchmark: PriceSeries } | BacktestProblem {
  const held = heldAssets(lineup.assets);
  if (held.length === 0) return { code: 'noAssets' };
  const found = new Map<string, PriceSeries>();
  for (const symbol of symbolsNeeded(lineup)) {
    const history = histories.get(symbol);
    if (!history?.dates.length) return { code: 'noHistory', symbol, workingRange: null };
    if (history.currency !== currency)
      return { code: 'otherCurrency', symbol, currency: history.currency, workingRange: null };
    found.set(symbol, priceSeries(history));
  }
  const assets = held.map(({ symbol }) => found.get(symbol)!);
  return { assets, benchmark: found.get(lineup.benchmark)! };
}

/** Whole years up to the last price that the assets and the benchmark all have. */
export function lastYearsRange(
  years: number,
  lineup: Lineup,
  histories: Histories,
  currency: string,
): DayRange | BacktestProblem {
  const series = seriesFor(lineup, histories, currency);
  if ('code' in series) return series;
  const { endDate } = commonSpan([...series.assets, series.benchmark]);
  const { dates } = series.assets[0]!;
  const lastClose = dates[indexOnOrBefore(dates, endDate)] ?? endDate;
  // Returns are annualised from 365.25 days between two closes, which a calendar year can fall short of.
  const wanted = earliest(shiftMonths(endDate, -12 * years), addDays(lastClose, -Math.ceil(DAYS_PER_YEAR)));
  return { startDate: dates[indexOnOrBefore(dates, wanted)] ?? wanted, endDate };
}

export function longestCommonRange(
  lineup: Lineup,
  histories: Histories,
  currency: string,
): DayRange | BacktestProblem {
  const series = seriesFor(lineup, histories, currency);
  if ('code' in series) return series;
  return workingRange(series.assets, series.benchmark) ?? { code: 'nothingInCommon' };
}

export function prepareRun(
  params: BacktestParams,
  histories: Histories,
  currency: string,
): PreparedRun | BacktestProblem {
  const held = heldAssets(params.assets);
  if (held.length > MAX_ASSETS) return { code: 'tooManyAssets' };
  if (daysBetween(params.startDate, params.endDate) > MAX_YEARS * DAYS_PER_YEAR) return { code: 'tooLong' };

  const series = seriesFor(params, histories, currency);
  if ('code' in series) return series;
  const aligned = alignPrices(series.assets, series.benchmark, params);
  if ('code' in aligned)
    return { ...aligned, workingRange: workingRange(series.assets, series.benchmark, params) };

  const totalPct = held.reduce((total, asset) => total + Number(asset.weightPct), 0);
  return {
    ...aligned,
    currency,
    priceOnly: symbolsNeeded(params).filter((symbol) => histories.get(symbol)!.adjClose === null),
    symbols: held.map((asset) => asset.symbol),
    weights: held.map((asset) => Number(asset.weightPct) / totalPct),
  };
}
