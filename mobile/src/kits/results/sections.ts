import type { Day } from '@stock-research/market/day';
import type { Fact } from '@/components/ui/Facts';
import type { Grid } from '@/components/ui/Table';

interface FactList {
  label: string;
  facts: readonly Fact[];
}

/** A labelled series, with one value for each day. */
export interface Track {
  label: string;
  values: ArrayLike<number>;
  drawdown?: ArrayLike<number>;
  /** Only there to measure the others by, so it is drawn quietly. */
  quiet?: boolean;
}

export interface Timeline {
  label: string;
  days: readonly Day[];
  tracks: readonly Track[];
  formatTick?: (value: number) => string;
}

/** A part of a shared report; a string is a note. All text is plain: the printer escapes it. */
export type ReportSection = FactList | Grid | Timeline | string;
