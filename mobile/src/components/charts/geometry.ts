import { scaleLinear, scaleLog } from 'd3-scale';
import { area, curveLinear, curveStepAfter, line } from 'd3-shape';
import { countWhile } from '@/lib/countWhile';
import type { ChartAxis, ChartPanel, ChartSeries } from './types';

const TICK_COUNT = 4;
const MOST_LOG_TICKS = 6;

export interface Horizontal {
  count: number;
  span: readonly [number, number];
  positionAt(index: number): number;
  xOf(position: number): number;
  /** The point nearest to a pixel. */
  indexAt(x: number): number;
}

export function horizontalScale(count: number, axis: ChartAxis, left: number, right: number): Horizontal {
  const positionAt = (index: number): number => axis.positions?.[index] ?? index;
  const span = axis.span ?? [positionAt(0), positionAt(Math.max(0, count - 1))];
  const scale = scaleLinear(span, [left, right]);
  return {
    count,
    span,
    positionAt,
    xOf: scale,
    indexAt(x) {
      const position = scale.invert(x);
      return countWhile(count - 1, (at) => (positionAt(at) + positionAt(at + 1)) / 2 <= position);
    },
  };
}

export interface Vertical {
  yOf(value: number): number;
  ticks: number[];
}

function extent(panel: ChartPanel): [number, number] {
  let low = Infinity;
  let high = -Infinity;
  const extras = [...(panel.include ?? []), ...(panel.band ? [panel.band.from, panel.band.to] : [])];
  for (const values of [extras, ...panel.series.map((series) => series.values)]) {
    for (let index = 0; index < values.length; index++) {
      const value = values[index]!;
      if (panel.log && value <= 0) continue;
      if (value < low) low = value;
      if (value > high) high = value;
    }
  }
  if (low > high) return [1, 2];
  if (high - low > Math.abs(high) * 1e-9) return [low, high];
  return high === 0 ? [0, 1] : [low - Math.abs(low) / 20, high + Math.abs(high) / 20];
}

/** 1, 2 and 5 times a power of ten, thinned until few enough remain. */
function roundLogTicks(low: number, high: number): number[] {
  const first = Math.floor(Math.log10(low));
  const powers = Array.from(
    { length: Math.ceil(Math.log10(high)) - first + 1 },
    (_, step) => 10 ** (first + step),
  );
  const within = (steps: number[]): number[] =>
    powers
      .flatMap((power) => steps.map((step) => step * power))
      .filter((tick) => tick >= low && tick <= high);
  const fitting = [[1, 2, 5], [1, 3], [1]].map(within).find((ticks) => ticks.length <= MOST_LOG_TICKS);
  const stride = Math.ceil(powers.length / MOST_LOG_TICKS);
  return fitting ?? within([1]).filter((_, index) => index % stride === 0);
}

export function verticalScale(panel: ChartPanel, top: number, bottom: number): Vertical {
  const [low, high] = extent(panel);
  if (!panel.log) {
    const scale = scaleLinear([low, high], [bottom, top]).nice(TICK_COUNT);
    return { yOf: scale, ticks: scale.ticks(TICK_COUNT) };
  }
  const ticks = roundLogTicks(low, high);
  return {
    yOf: scaleLog([low, high], [bottom, top]),
    ticks: ticks.length >= 3 ? ticks : scaleLinear([low, high], [0, 1]).ticks(TICK_COUNT),
  };
}

/** The points worth drawing: the lowest and highest of each pixel column, both ends, and the edges of gaps. */
export function thin(values: ArrayLike<number>, columns: number): number[] {
  const kept: number[] = [];
  const perColumn = Math.max(1, Math.floor(values.length / columns));
  for (let start = 0; start < values.length; start += perColumn) {
    const end = Math.min(values.length, start + perColumn);
    const column = new Set<number>();
    let lowest = start;
    let highest = start;
    for (let index = start; index < end; index++) {
      const value = values[index]!;
      if (index > 0 && Number.isNaN(value) !== Number.isNaN(values[index - 1]))
        column.add(index - 1).add(index);
      if (value < values[lowest]! || Number.isNaN(values[lowest])) lowest = index;
      if (value > values[highest]! || Number.isNaN(values[highest])) highest = index;
    }
    column.add(lowest).add(highest);
    if (start === 0) column.add(0);
    if (end === values.length) column.add(end - 1);
    for (const index of [...column].sort((a, b) => a - b)) {
      if (index !== kept.at(-1)) kept.push(index);
    }
  }
  return kept;
}

export interface SeriesPaths {
  stroke: string;
  /** Under an `area`, down to zero or the floor. */
  fill?: string;
  dots?: string;
}

const MOST_DOTS = 120;

export function seriesPaths(
  series: ChartSeries,
  across: Horizontal,
  up: Vertical,
  top: number,
  floor: number,
): SeriesPaths {
  const { values, shape } = series;
  const width = across.xOf(across.span[1]) - across.xOf(across.span[0]);
  const indexes = thin(values, Math.max(width, MOST_DOTS));
  const x = (index: number): number => across.xOf(across.positionAt(index));
  const y = (index: number): number => up.yOf(values[index]!);
  const drawable = (index: number): boolean => Number.isFinite(y(index));
  const zero = up.yOf(0);
  const base = Number.isFinite(zero) ? Math.min(floor, Math.max(top, zero)) : floor;
  const eachPoint = (rest: (index: number) => string): string =>
    indexes
      .map((index) => (drawable(index) ? `M${x(index).toFixed(1)},${y(index).toFixed(1)}${rest(index)}` : ''))
      .join('');

  if (shape === 'bars') return { stroke: eachPoint(() => `V${base.toFixed(1)}`) };
  if (shape === 'points') return { stroke: '', dots: eachPoint(() => 'h0.01') };
  const curve = shape === 'step' ? curveStepAfter : curveLinear;
  const dotted = values.length === 1 || (shape === 'dots' && values.length <= MOST_DOTS);
  return {
    stroke: line<number>(x, y).defined(drawable).curve(curve).digits(1)(indexes) ?? '',
    fill:
      shape === 'area' ? (area<number>(x, base, y).defined(drawable).digits(1)(indexes) ?? '') : undefined,
    dots: dotted ? eachPoint(() => 'h0.01') : undefined,
  };
}
