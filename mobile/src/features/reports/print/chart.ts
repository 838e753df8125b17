import { dayFromNumber, dayNumber } from '@stock-research/market/day';
import { seriesPaths } from '@/components/charts/geometry';
import { AXIS_FONT_SIZE, layOutChart } from '@/components/charts/layOutChart';
import { LIGHT } from '@/constants/palette';
import { space } from '@/constants/tokens';
import type { Timeline } from '@/kits/results/sections';
import { format } from '@/services/locale';
import { markup, type Markup } from './markup';

const WIDTH = 700;
const DATE_ANCHORS = ['start', 'middle', 'end'];

const [blue, violet, pink, orange, green, cyan] = LIGHT.series;
/** Lines that run close together, as the first three often do, get hues far apart. */
const INKS = [violet, green, orange, blue, pink, cyan];

/** The app's line chart as a still picture. */
export function chartMarkup({ days, tracks, formatTick = format.compact }: Timeline): Markup {
  const panel = {
    series: tracks.map(
      (line, index) =>
        ({ ...line, color: INKS[index % INKS.length], shape: index === 0 ? 'area' : 'line' }) as const,
    ),
    formatValue: formatTick,
    formatAxis: formatTick,
  };
  const layout = layOutChart([panel], { positions: days.map(dayNumber) }, WIDTH, LIGHT);
  const { left, right, height, across } = layout;
  const { top, floor, up, tickLabels, colors } = layout.panels[0]!;
  const [first, last] = across.span;

  const grid = up.ticks.map(
    (tick, index) => markup`
      <path d="M${left},${up.yOf(tick)}H${right}" stroke="${LIGHT.border}" stroke-dasharray="4 4"/>
      <text x="${left - space.sm}" y="${up.yOf(tick) + space.xs}" text-anchor="end">${tickLabels[index]!}</text>`,
  );
  const dates = [first, Math.floor((first + last) / 2), last].map(
    (day, index) => markup`
      <text x="${across.xOf(day)}" y="${height - space.xs}" text-anchor="${DATE_ANCHORS[index]!}">
        ${format.day(dayFromNumber(day))}
      </text>`,
  );
  const lines = panel.series.map((line, index) => {
    const { stroke, fill = '' } = seriesPaths(line, across, up, top, floor);
    return markup`
      <path d="${fill}" fill="${colors[index]!}" opacity="0.1"/>
      <path d="${stroke}" fill="none" stroke="${colors[index]!}" stroke-width="1.25" stroke-linejoin="round"/>`;
  });
  const legend = tracks.map(
    ({ label }, index) => markup`<span><b style="color: ${colors[index]!}">●</b> ${label}</span>`,
  );

  return markup`
    <svg viewBox="0 0 ${WIDTH} ${height}" font-size="${AXIS_FONT_SIZE}" fill="${LIGHT.quiet}">
      ${grid}${dates}${lines.reverse()}
    </svg>
    <p class="legend">${tracks.length > 1 ? legend : []}</p>`;
}
