import type { Bar } from '@stock-research/market/schemas';
import type { ChartPanel, ChartSeries } from '@/components/charts/types';
import { seriesColor, type Palette } from '@/constants/palette';
import { indicatorLines, type LineName } from '@/lib/indicators/indicatorLines';
import { INDICATOR_NAMES, type IndicatorName, type IndicatorSettings } from '@/lib/indicators/settings';
import { format } from '@/services/locale';
import { decimalsAt } from '../figures';
import { t } from './strings';

/** `color` is a place among the palette's series colours. */
const LINE_LOOKS: Record<LineName, { color: number; shape?: ChartSeries['shape'] }> = {
  ema: { color: 3 },
  upper: { color: 5 },
  middle: { color: 5, shape: 'dashed' },
  lower: { color: 5 },
  macd: { color: 0 },
  signal: { color: 3 },
  histogram: { color: 4, shape: 'bars' },
  rsi: { color: 2 },
  k: { color: 0 },
  d: { color: 3 },
  j: { color: 2 },
};

/** The range outside which an oscillator is read as stretched. */
const USUAL_RANGES: Partial<Record<IndicatorName, { from: number; to: number }>> = {
  rsi: { from: 30, to: 70 },
  kdj: { from: 20, to: 80 },
};

const isOverPrice = (name: IndicatorName): boolean => name === 'ema' || name === 'bollinger';

interface Drawn {
  name: IndicatorName;
  title: string;
  series: ChartSeries[];
}

function draw(name: IndicatorName, values: number[], bars: Bar[], palette: Palette): Drawn {
  const title = t('withValues', {
    name: t(name),
    values: values.map((value) => format.quantity(value)).join(', '),
  });
  const series = indicatorLines(name, values, bars).map((line) => ({
    label: name === 'ema' ? title : t(line.name),
    values: line.values.map((value) => value ?? NaN),
    color: seriesColor(palette, LINE_LOOKS[line.name].color),
    shape: LINE_LOOKS[line.name].shape,
  }));
  return { name, title, series };
}

/** The price with its overlays, then a panel for each other indicator. `tooShort` names those with no value yet. */
export function chartPanels(
  bars: Bar[],
  settings: IndicatorSettings,
  palette: Palette,
): { panels: ChartPanel[]; tooShort: string[] } {
  const closes = bars.filter((bar) => !bar.leadIn).map((bar) => bar.c);
  const decimals = decimalsAt(closes.at(-1)!);
  const chosen = INDICATOR_NAMES.filter((name) => settings[name].on).map((name) =>
    draw(name, settings[name].values, bars, palette),
  );
  const hasValues = ({ series }: Drawn): boolean => !Number.isNaN(series[0]!.values[closes.length - 1]);
  const drawn = chosen.filter(hasValues);

  const price: ChartPanel = {
    series: [
      { label: t('barClose'), values: closes, shape: closes.length > 1 ? 'area' : 'dots' },
      ...drawn.filter(({ name }) => isOverPrice(name)).flatMap(({ series }) => series),
    ],
    formatValue: (value) => format.number(value, decimals),
    formatAxis: format.quantity,
  };
  const below = drawn
    .filter(({ name }) => !isOverPrice(name))
    .map(({ name, title, series }): ChartPanel => {
      const range = USUAL_RANGES[name];
      if (!range)
        return { title, series, include: [0], formatValue: (value) => format.number(value, decimals + 1) };
      const band = { ...range, color: palette.quiet };
      return { title, series, band, include: [0, 100], formatValue: (value) => format.number(value, 2) };
    });
  return {
    panels: [price, ...below],
    tooShort: chosen.filter((one) => !hasValues(one)).map(({ title }) => title),
  };
}
