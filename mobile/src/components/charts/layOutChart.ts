import { seriesColor, type Palette } from '@/constants/palette';
import { size, space } from '@/constants/tokens';
import { format } from '@/services/locale';
import { horizontalScale, verticalScale, type Horizontal, type Vertical } from './geometry';
import type { ChartAxis, ChartPanel } from './types';

export const AXIS_FONT_SIZE = 11;
const AXIS_CHARACTER_WIDTH = AXIS_FONT_SIZE * 0.6;
const TITLE_HEIGHT = 22;
const DATES_HEIGHT = 22;

export interface PanelLayout {
  panel: ChartPanel;
  top: number;
  floor: number;
  up: Vertical;
  tickLabels: string[];
  colors: string[];
}

export interface ChartLayout {
  width: number;
  height: number;
  left: number;
  right: number;
  across: Horizontal;
  panels: PanelLayout[];
}

function panelColors(panel: ChartPanel, palette: Palette): string[] {
  return panel.series.map(
    (series, index) => series.color ?? seriesColor(palette, series.shape === 'area' ? 1 : index + 2),
  );
}

export function layOutChart(
  panels: readonly ChartPanel[],
  axis: ChartAxis,
  width: number,
  palette: Palette,
): ChartLayout {
  let y = 0;
  const placed = panels.map((panel, index): PanelLayout => {
    const top = y + space.sm + (panel.title ? TITLE_HEIGHT : 0);
    const floor = top + (panel.height ?? (index === 0 ? size.chart : size.subChart));
    y = floor + space.sm;
    const up = verticalScale(panel, top, floor);
    const tickLabels = up.ticks.map((tick) => (panel.formatAxis ?? format.compact)(tick));
    return { panel, top, floor, up, tickLabels, colors: panelColors(panel, palette) };
  });
  const longestLabel = Math.max(
    ...placed.flatMap(({ tickLabels }) => tickLabels.map((label) => label.length)),
  );
  const left = longestLabel * AXIS_CHARACTER_WIDTH + space.snug;
  const right = width - space.sm;
  const count = panels[0]?.series[0]?.values.length ?? 0;
  const across = horizontalScale(count, axis, left, right);
  return { width, height: y + DATES_HEIGHT - space.sm, left, right, across, panels: placed };
}
