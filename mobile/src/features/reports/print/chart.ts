import { dayFromNumber, dayNumber } from '@stock-research/market/day';
import { seriesPaths } from '@/components/charts/geometry';
import { AXIS_FONT_SIZE, layOutChart } from '@/components/charts/layOutChart';
import type { ChartSeries } from '@/components/charts/types';
import { LIGHT, seriesColor } from '@/constants/palette';
import { space } from '@/constants/tokens';
import { TRACK_HUES } from '@/kits/results/charts';
import type { Timeline } from '@/kits/results/sections';
import { format } from '@/services/locale';
import { CHARACTER_EMS, type Drawing, type Shape, WIDTH, type Words } from './drawing';

const DATE_ANCHORS = ['start', 'middle', 'end'] as const;
const LEGEND_LINE = 18;

function legendOf(labels: readonly string[], colors: readonly string[], top: number): Drawing {
  let [x, y] = [0, top + LEGEND_LINE];
  const marks = labels.map((label, at): Words => {
    const width = (label.length + 2) * AXIS_FONT_SIZE * CHARACTER_EMS + space.md;
    if (x > 0 && x + width > WIDTH) [x, y] = [0, y + LEGEND_LINE];
    x += width;
    return { text: `● ${label}`, x: x - width, y, size: AXIS_FONT_SIZE, color: colors[at]! };
  });
  return { height: y + space.xs, marks };
}

/** The app's line chart, standing still. */
export function drawChart({ days, tracks, formatTick = format.compact }: Timeline): Drawing {
  const series = tracks.map((track, at): ChartSeries => ({
    ...track,
    color: track.quiet ? LIGHT.quiet : seriesColor(LIGHT, TRACK_HUES[at] ?? 0),
    shape: at === 0 ? 'area' : 'line',
  }));
  const panel = { series, formatValue: formatTick, formatAxis: formatTick };
  const { left, right, height, across, panels } = layOutChart(
    [panel],
    { positions: days.map(dayNumber) },
    WIDTH,
    LIGHT,
  );
  const { top, floor, up, tickLabels, colors } = panels[0]!;
  const [first, last] = across.span;
  const axis = { size: AXIS_FONT_SIZE, color: LIGHT.quiet };

  const grid = up.ticks.flatMap((tick, at): Drawing['marks'] => [
    { path: `M${left},${up.yOf(tick)}H${right}`, stroke: LIGHT.border, dashed: true },
    { ...axis, text: tickLabels[at]!, x: left - space.sm, y: up.yOf(tick) + space.xs, anchor: 'end' },
  ]);
  const dates = [first, Math.floor((first + last) / 2), last].map((day, at): Words => ({
    ...axis,
    text: format.day(dayFromNumber(day)),
    x: across.xOf(day),
    y: height - space.xs,
    anchor: DATE_ANCHORS[at],
  }));
  const lines = series.flatMap((line, at): Shape[] => {
    const { stroke, fill } = seriesPaths(line, across, up, top, floor);
    return [
      { path: stroke, stroke: colors[at]!, dashed: tracks[at]!.quiet },
      ...(fill ? [{ path: fill, fill: colors[at]!, opacity: 0.1 }] : []),
    ];
  });
  const legend =
    tracks.length > 1
      ? legendOf(
          tracks.map(({ label }) => label),
          colors,
          height,
        )
      : { height, marks: [] };
  return { height: legend.height, marks: [...grid, ...dates, ...lines.reverse(), ...legend.marks] };
}
