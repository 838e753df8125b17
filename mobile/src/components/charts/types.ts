import type { Tone } from '@/constants/palette';

export interface ChartSeries {
  label: string;
  /** One for each point; NaN leaves a gap. */
  values: ArrayLike<number>;
  /** A palette colour. An `area` without one is the violet-to-blue line; others take the series colours in turn. */
  color?: string;
  /** `line` unless given. `dots` is a line with a dot on each point, and `points` the dots alone. */
  shape?: 'area' | 'line' | 'dashed' | 'step' | 'bars' | 'dots' | 'points';
}

export interface ChartPanel {
  title?: string;
  series: readonly ChartSeries[];
  height?: number;
  log?: boolean;
  /** Its series have the colours of the panel above. */
  sharesLegend?: boolean;
  /** Values that the axis must reach, such as 0. */
  include?: readonly number[];
  /** A shaded range of values. */
  band?: { from: number; to: number; color: string };
  formatValue: (value: number, index: number, seriesOrder: number) => string;
  formatAxis?: (value: number) => string;
}

/** Where the points stand, left to right. */
export interface ChartAxis {
  /** Ascending, such as day numbers. Without it the points are evenly spaced, at 0, 1, 2… */
  positions?: ArrayLike<number>;
  /** The positions at the two edges, where they lie beyond the points. */
  span?: readonly [number, number];
}

export interface ChartMarks {
  shades?: readonly { from: number; to: number; color: string }[];
  /** A `rule` crosses the panel; a `tick` stands on its floor. */
  markers?: readonly { at: number; color: string; shape: 'rule' | 'tick' }[];
}

export interface Reading {
  label: string;
  value: string;
  color?: string;
  tone?: Tone;
}
