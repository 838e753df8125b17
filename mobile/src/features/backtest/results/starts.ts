import type { Glyph } from '@/components/ui/Icon';
import type { ReportSection, Timeline } from '@/kits/results/sections';
import { t as resultText } from '@/kits/results/strings';
import { moneyWords } from '@/kits/results/words';
import { summariseStarts } from '@/lib/backtest/everyStart';
import type { BacktestResult, EveryStart, Start } from '@/lib/backtest/types';
import { format } from '@/services/locale';
import { endingText } from './grids';
import { t } from './strings';

// The words and figures of every start month, for the screen and the shared report.

const yearsText = ({ years }: EveryStart): { years: string } => ({ years: t('years', { count: years }) });

export function startsNote(everyStart: EveryStart): string {
  const { starts } = everyStart;
  const [from, to] = [starts[0]!, starts.at(-1)!].map(({ startDate }) => format.day(startDate, 'monthYear'));
  return t('startsNote', { count: starts.length, from: from!, to: to!, ...yearsText(everyStart) });
}

export interface StartFigure {
  label: string;
  icon: Glyph;
  value: string;
  detail: string;
  start?: Start;
}

export function startFigures(result: BacktestResult, everyStart: EveryStart): StartFigure[] {
  const { worst, median, middle, best, ranOut, beatBenchmark } = summariseStarts(everyStart, result.currency);
  const whole = everyStart.starts.length;
  const money = moneyWords(result).plain;
  function ofStart(start: Start): Omit<StartFigure, 'label' | 'icon'> {
    const ending = start.ranOutOn ? [endingText(start, result)] : [];
    return {
      start,
      value: money(start.finalValue),
      detail: [format.day(start.startDate), ...ending].join('\n'),
    };
  }
  const counted = (part: number): Pick<StartFigure, 'value' | 'detail'> => ({
    value: t('countOf', { part, whole }),
    detail: t('shareOfStarts', { percent: format.percent(part / whole, { decimals: 1 }) }),
  });
  return [
    { label: t('worstStart'), icon: 'arrow-down', ...ofStart(worst) },
    { label: t('bestStart'), icon: 'arrow-up', ...ofStart(best) },
    {
      label: t('medianStart'),
      icon: 'arrows-v',
      value: money(median),
      detail: t('medianDetail'),
      start: whole % 2 === 1 ? middle : undefined,
    },
    {
      label: t('beatBenchmark', { symbol: result.params.benchmark }),
      icon: 'flag-checkered',
      ...counted(beatBenchmark),
    },
    ...(result.params.withdrawal
      ? [{ label: t('ranOutCount'), icon: 'hourglass-end', ...counted(ranOut) } as const]
      : []),
  ];
}

export function startsTimeline(everyStart: EveryStart): Timeline {
  const { starts } = everyStart;
  return {
    label: t('startsChart', yearsText(everyStart)),
    days: starts.map(({ startDate }) => startDate),
    tracks: [{ label: resultText('finalValue'), values: starts.map(({ finalValue }) => finalValue) }],
  };
}

export function startSections(result: BacktestResult): ReportSection[] {
  const { everyStart } = result;
  if (!everyStart) return [];
  const facts = startFigures(result, everyStart).map(({ label, value, detail }) => ({
    label,
    value: `${value} (${detail.replace('\n', ', ')})`,
  }));
  return [
    { label: t('startsOver', yearsText(everyStart)), facts },
    startsTimeline(everyStart),
    startsNote(everyStart),
  ];
}
