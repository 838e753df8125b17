import type { Day } from '@stock-research/market/day';
import { figureGrid, type FiguresProps, yearGrid } from '@/kits/results/grids';
import { partYearNotes } from '@/kits/results/Returns';
import type { ReportSection, Track } from '@/kits/results/sections';
import { t as resultText } from '@/kits/results/strings';
import { moneyWords, percentText, percentTick, spanText } from '@/kits/results/words';
import { type Comparison, onSharedDays } from '@/lib/backtest/comparison';
import { profitOf } from '@/lib/backtest/roundedFigures';
import { leadOver } from '@/lib/backtest/tables';
import type { BacktestResult } from '@/lib/backtest/types';
import { format } from '@/services/locale';
import { contributionGrids } from '../results/grids';
import { assumptions, priceOnlySentence } from '../results/sentences';
import { t } from '../results/strings';
import { outcomesOf, trackName } from '../results/tracks';

// A comparison as the plain series and sentences that the screen and the shared report both show.

export function comparedTracks(comparison: Comparison): { days: Day[]; tracks: Track[] } {
  const { days, values, drawdowns, benchmark } = onSharedDays(comparison);
  const tracks = comparison.params.mixes.map(({ name }, mix) => ({
    label: name,
    values: values[mix]!,
    drawdown: drawdowns[mix]!,
  }));
  return {
    days,
    tracks: [
      ...tracks,
      { label: trackName(comparison.results[0]!, 'benchmark'), values: benchmark, quiet: true },
    ],
  };
}

export function comparedOutcomes({ params, results }: Comparison): FiguresProps {
  const first = results[0]!;
  const { outcomes, ...rest } = outcomesOf(first);
  const mixes = results.map((result, mix) => {
    const own = outcomesOf(result).outcomes[0]!;
    // Where the mixes trade on different days, one may lack the first or the last year.
    const years = first.years.map(
      ({ year, partial }) =>
        own.years.find((other) => other.year === year) ?? { year, partial, change: null },
    );
    return { ...own, years, label: params.mixes[mix]!.name };
  });
  return { ...rest, outcomes: [...mixes, outcomes.at(-1)!] };
}

/** Which mix made the most, and which fell the least. */
export function comparisonVerdict({ params, results }: Comparison): string {
  const ranked = (score: (result: BacktestResult) => number): { name: string; result: BacktestResult }[] =>
    results
      .map((result, mix) => ({ name: params.mixes[mix]!.name, result }))
      .sort((a, b) => score(b.result) - score(a.result));
  const [first, second] = ranked((result) => profitOf(result));
  const [steadiest] = ranked(({ metrics }) => metrics.portfolio.maxDrawdown);
  const lead = leadOver(first!.result, second!.result.metrics.portfolio);
  return [
    t(lead === 0 ? 'mixesLevel' : 'mixAhead', {
      name: first!.name,
      other: second!.name,
      amount: moneyWords(first!.result).plain(lead),
    }),
    t('mixSteadiest', {
      name: steadiest!.name,
      depth: percentText(-steadiest!.result.metrics.portfolio.maxDrawdown),
    }),
  ].join(' ');
}

export function limitSentences({ params, limits }: Comparison): string[] {
  return limits.map(({ symbols, edge, day }) => {
    const holders = params.mixes.filter(({ assets }) =>
      assets.some((asset) => symbols.includes(asset.symbol) && Number(asset.weightPct) > 0),
    );
    const names = holders.map(({ name }) => name).join(', ') || t('theBenchmark');
    const ofAll = holders.length === params.mixes.length;
    return t(ofAll ? `${edge}OfAll` : `${edge}Limit`, { names, symbol: symbols[0]!, day: format.day(day) });
  });
}

export function comparedPriceOnly({ results }: Comparison): string | null {
  return priceOnlySentence({ priceOnly: [...new Set(results.flatMap((result) => result.priceOnly))] });
}

export function comparisonSections(comparison: Comparison): ReportSection[] {
  const { days, tracks } = comparedTracks(comparison);
  const figures = comparedOutcomes(comparison);
  const falls = tracks.flatMap(({ label, drawdown }) => (drawdown ? { label, values: drawdown } : []));
  const contributions = comparison.results.map((result, mix) => ({
    ...contributionGrids(result).gains,
    label: t('contributionsIn', { part: comparison.params.mixes[mix]!.name }),
  }));
  return [
    `${spanText({ days })}. ${comparisonVerdict(comparison)}`,
    ...limitSentences(comparison),
    { label: t('valueOverTime'), days, tracks },
    { label: resultText('drawdown'), days, tracks: falls, formatTick: percentTick },
    figureGrid(figures),
    yearGrid(figures.outcomes),
    ...partYearNotes(figures.outcomes),
    ...contributions,
    assumptions({ ...comparison.results[0]!, priceOnly: [], carried: [] }).join(' '),
    comparedPriceOnly(comparison),
  ].filter((section) => section !== null);
}
