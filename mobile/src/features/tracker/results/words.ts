import type { Fact } from '@/components/ui/Facts';
import type { Figure, Grid } from '@/components/ui/Table';
import {
  endedPricesNote,
  leadSentence,
  likeWithLikeNotes,
  outcomeOf,
  sideBySideOf,
} from '@/kits/performance/comparisons';
import { type FiguresProps, totalLine } from '@/kits/results/grids';
import { periodText } from '@/kits/results/periodText';
import type { Timeline } from '@/kits/results/sections';
import { moneyWords, percentChange, percentText as fractionText } from '@/kits/results/words';
import { type Figures, pricedValues } from '@/lib/performance/figures';
import type { DriftSummary } from '@/lib/tracker/driftDays';
import type { SavedResult } from '@/lib/tracker/frozen';
import type { StrategyResult } from '@/lib/tracker/result';
import { t as tracker } from '../strings';
import { percentText, weightText } from '../wording';
import { t } from './strings';

export function returnOf(figures: Figures | null): Figure {
  return percentChange(figures?.returns?.totalReturn ?? null);
}

export function changeOf(amount: number | null, result: StrategyResult): Figure {
  return amount === null ? { text: t('unknown'), tone: 'quiet' } : moneyWords(result).change(amount);
}

/** The one sentence that answers the question. */
export function verdictOf({ lead, currency }: StrategyResult): string {
  if (lead === null) return t('withheld');
  return t(lead > 0 ? 'gained' : lead < 0 ? 'cost' : 'level', {
    amount: moneyWords({ currency }).plain(Math.abs(lead)),
  });
}

export function benchmarkSentence({ benchmark, currency }: StrategyResult): string | undefined {
  return benchmark && benchmark.lead !== null
    ? leadSentence(benchmark.lead, benchmark.symbol, currency)
    : undefined;
}

export function resetNote(result: StrategyResult): string | undefined {
  return result.cutByReset ? t('cutByReset', { span: periodText(result) }) : undefined;
}

function sidesOf({
  portfolio,
  onTarget,
  inBenchmark,
  benchmark,
  due,
}: StrategyResult): [label: string, figures: Figures][] {
  const sides: [string, Figures][] = [
    [t(due === 0 ? 'you' : 'youWithDue'), portfolio],
    [t('onTarget'), onTarget],
  ];
  return benchmark && inBenchmark?.returns ? [...sides, [benchmark.symbol, inBenchmark]] : sides;
}

export function footnoteOf(result: StrategyResult): string {
  const ended = endedPricesNote(sidesOf(result).map(([, figures]) => figures));
  return [t('sameMoneyNote'), ...likeWithLikeNotes(result), ended].filter(Boolean).join(' ');
}

/** Null where there is no line to draw. */
export function timelineOf(result: StrategyResult): Timeline | null {
  const { days } = result;
  const tracks = sidesOf(result).flatMap(([label, figures]) => {
    const values = pricedValues(figures, days);
    return values ? { label, values } : [];
  });
  return tracks.length === 0 ? null : { label: t('valueChart', { span: periodText(result) }), days, tracks };
}

export function driftTimelineOf(result: SavedResult): Timeline | null {
  const { days, driftLine } = result;
  if (!driftLine) return null;
  const band = { label: t('band'), values: driftLine.bandPct, quiet: true };
  return {
    label: t('driftChart', { span: periodText(result) }),
    days,
    tracks: [
      { label: tracker('drift'), values: driftLine.driftPct },
      ...(result.drift.daysWithBand > 0 ? [band] : []),
    ],
    formatTick: weightText,
  };
}

export function figuresOf(result: StrategyResult): FiguresProps {
  return sideBySideOf(
    sidesOf(result).map(([label, figures]) => outcomeOf(label, figures)),
    result,
  );
}

/** Null where the gap cannot be worked out, or nothing has earned anything. */
export function assetGrid(result: StrategyResult): Grid | null {
  const { shares, portfolio, onTarget, lead } = result;
  if (shares.length === 0) return null;
  const plain = (amount: number | null): string => changeOf(amount, result).text;
  return {
    label: t('byAsset'),
    columns: [t('asset'), t('straying'), t('you'), t('onTarget')],
    lines: [
      ...shares.map(({ symbol, own, there, gap }) => ({
        cells: [symbol ?? t('cash'), changeOf(gap, result), plain(own), plain(there)],
        bar: gap,
      })),
      totalLine(changeOf(lead, result), plain(portfolio.gain), plain(onTarget.gain)),
    ],
  };
}

export function againstBacktest({
  backtest,
  portfolio,
  onTarget,
}: StrategyResult): { grid: Grid; note: string } | null {
  if (!backtest) return null;
  const sides = [backtest, portfolio.returns, onTarget.returns];
  const spread = (rate?: number | null): Figure =>
    typeof rate === 'number' ? { text: fractionText(rate) } : percentChange(null);
  const lines = [
    [t('yearlyReturn'), ...sides.map((side) => percentChange(side?.cagr ?? null))],
    [t('volatility'), ...sides.map((side) => spread(side?.volatility))],
    [t('deepestDrawdown'), ...sides.map((side) => percentChange(side?.maxDrawdown ?? null))],
  ].map((cells) => ({ cells }));
  return {
    grid: { label: t('againstBacktest'), columns: ['', t('backtest'), t('you'), t('onTarget')], lines },
    note: t('backtestNote', { span: periodText(backtest) }),
  };
}

export function driftFacts(
  drift: DriftSummary,
): Record<'outside' | 'longest' | 'average' | 'largest' | 'end', Fact> {
  const { daysWithBand, daysOutside, longestOutside: longest } = drift;
  const days = (count: number): string => tracker('days', { count });
  const percent = (pct: number | null): string => (pct === null ? t('unknown') : percentText(pct));
  const ifBanded = (label: string, count: number, note: string): Fact =>
    daysWithBand > 0
      ? { label, value: days(count), note }
      : { label, value: t('unknown'), note: t(drift.averagePct === null ? 'noDrift' : 'noBand') };
  return {
    outside: ifBanded(t('daysOutside'), daysOutside, t('ofDays', { days: days(daysWithBand) })),
    longest: ifBanded(t('longest'), longest?.days ?? 0, longest ? periodText(longest) : t('neverOutside')),
    average: { label: t('average'), value: percent(drift.averagePct) },
    largest: { label: t('largest'), value: percent(drift.largestPct) },
    end: { label: t('end'), value: percent(drift.endPct) },
  };
}
