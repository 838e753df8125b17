import type { Day } from '@stock-research/market/day';
import { type ReactElement, useState } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import type { ChartPanel, ChartSeries } from '@/components/charts/types';
import { Chips } from '@/components/ui/Chips';
import { usePalette } from '@/components/ui/theme';
import { seriesColor } from '@/constants/palette';
import { format } from '@/services/locale';
import type { Timeline, Track } from './sections';
import { t } from './strings';
import { moneyWords, percentText, percentTick, spanText } from './words';

const MOST_DAYS_WITH_DATES = 260;

/** Lines that run close together get hues far apart: violet, green, orange, pink, cyan, blue. */
export const TRACK_HUES = [1, 4, 3, 2, 5, 0];

function chartDates(days: readonly Day[]): Record<'titleAt' | 'formatPosition', (day: number) => string> {
  const style = days.length > MOST_DAYS_WITH_DATES ? 'monthYear' : 'medium';
  return { titleAt: (day) => format.day(days[day]!), formatPosition: (day) => format.day(days[day]!, style) };
}

interface ValueProps extends Timeline {
  currency: string;
  /** A day chosen away from the chart. */
  marked?: number | null;
  onInspect?: (day: number) => void;
  /** Draws the drawdown of each track that has one, and not only the first's. */
  everyDrawdown?: boolean;
}

/** The tracks' values, and beneath them the first one's drawdown if it has one. */
export function ValueChart({
  label,
  days,
  tracks,
  currency,
  marked = null,
  onInspect,
  everyDrawdown,
}: ValueProps): ReactElement {
  const palette = usePalette();
  const [log, setLog] = useState(false);
  const series = tracks.map((track, at): ChartSeries & Track => {
    if (track.quiet) return { ...track, shape: 'dashed', color: palette.quiet };
    if (at === 0 && !everyDrawdown) return { ...track, shape: 'area' };
    return { ...track, color: seriesColor(palette, TRACK_HUES[at] ?? 0) };
  });
  const panels: ChartPanel[] = [{ log, formatValue: moneyWords({ currency }).plain, series }];
  const falls = tracks[0]?.drawdown;
  if (falls) {
    panels.push({
      title: t('drawdown'),
      include: [0, -0.01],
      formatValue: percentText,
      formatAxis: percentTick,
      sharesLegend: true,
      series: everyDrawdown
        ? series.flatMap(({ label, color, drawdown }) =>
            drawdown ? { label: t('drawdownOf', { label }), values: drawdown, color } : [],
          )
        : [{ label: t('drawdown'), values: falls, shape: 'area', color: palette.loss }],
    });
  }
  const scales = [false, true].map((value) => ({ value, label: t(value ? 'logarithmic' : 'linear') }));
  return (
    <LineChart
      summary={label}
      panels={panels}
      markers={marked === null ? [] : [{ at: marked, color: palette.quiet, shape: 'rule' }]}
      onInspect={(day) => day !== null && onInspect?.(day)}
      {...chartDates(days)}
    >
      <Chips label={t('scale')} options={scales} value={log} onChange={setLog} />
    </LineChart>
  );
}

/** Tracks whose values are in percent, from zero up. */
export function PercentChart({ label, days, tracks, formatTick }: Timeline): ReactElement {
  const palette = usePalette();
  const panel: ChartPanel = {
    include: [0],
    formatValue: (pct) => percentText(pct / 100),
    formatAxis: formatTick,
    series: tracks.map((track, at) =>
      track.quiet
        ? { ...track, shape: 'dashed', color: palette.quiet }
        : { ...track, color: seriesColor(palette, TRACK_HUES[at] ?? 0) },
    ),
  };
  return <LineChart summary={label} panels={[panel]} {...chartDates(days)} />;
}

interface ContributionProps extends Omit<Timeline, 'label'> {
  currency: string;
  totalLabel: string;
  /** Each track's amount on a day, rounded so that they add up to the total. */
  amountsOn: (day: number) => number[];
}

/** What each track has contributed so far. */
export function ContributionChart({
  days,
  tracks,
  currency,
  totalLabel,
  amountsOn,
}: ContributionProps): ReactElement {
  const palette = usePalette();
  const signed = (amount: number): string => moneyWords({ currency }).change(amount).text;
  const panel: ChartPanel = {
    include: [0],
    formatValue: (_, day, track) => signed(amountsOn(day)[track]!),
    series: tracks.map((track, at) => ({ ...track, color: seriesColor(palette, at) })),
  };
  return (
    <LineChart
      summary={t('cumulativeChart', { span: spanText({ days }) })}
      panels={[panel]}
      moreReadings={(day) => [
        { label: totalLabel, value: signed(amountsOn(day).reduce((a, b) => a + b, 0)) },
      ]}
      {...chartDates(days)}
    />
  );
}
